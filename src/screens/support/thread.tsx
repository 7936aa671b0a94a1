import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';

import { sendPhrase, useOutbox } from '@/api/outbox';
import { unreadIds } from '@/api/thread';
import type { Thread } from '@/api/ticket-requests';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { type ChatControl, ChatItem, ChatScroll } from '@/components/support/chat-scroll';
import { FirstMessage } from '@/components/support/first-message';
import { ReplyHours } from '@/components/support/helplines';
import { Lock } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';
import { type Answer, answersTo } from '@contract/phrases';
import { isSettled } from '@contract/support';

import { AfterClosing } from './after-closing';
import { Message } from './message';
import { Offers } from './offers';
import { Outbox } from './outbox';

interface Props {
  thread: Thread;
  error: Failure | null;
  seenIds: string[];
  onSeen(id: string): void;
  onRefresh(): Promise<unknown>;
  chat: RefObject<ChatControl | null>;
}

export function Messages({ thread, error, seenIds, onSeen, onRefresh, chat }: Props): ReactElement {
  const { ticket, messages } = thread;
  const { id, status } = ticket;
  const t = useT();
  const unread = unreadIds(thread);
  const unseenIds = unread.filter((each) => !seenIds.includes(each));
  const [firstUnread] = useState(unread[0]);
  const isUnanswered = messages.every(({ author }) => author === 'User') && !isSettled(ticket);

  const outbox = useOutbox(id);
  const isWaiting = outbox.length === 0 && (status === 'Open' || status === 'InProgress');
  // A photo or a voice note that she has just added waits at the end.
  const held = outbox.filter(({ isSending, error: failure }) => !isSending && !failure).length;
  const heldBefore = useRef(held);
  useEffect(() => {
    if (held > heldBefore.current) chat.current?.showEnd();
    heldBefore.current = held;
  }, [held, chat]);

  const answer = (questionId: string, phrase: Answer): void => {
    const hasNextQuestion = messages
      .slice(messages.findIndex((message) => message.id === questionId) + 1)
      .some((next) => answersTo(next.phrase).length > 0);
    // The next question's buttons must not move from under her finger.
    if (hasNextQuestion) chat.current?.holdStill();
    else if (unseenIds.every((each) => each === questionId)) chat.current?.showEnd();
    onSeen(questionId);
    sendPhrase(id, { phrase, questionId });
  };

  return (
    <ChatScroll ref={chat} unseenIds={unseenIds} onSeen={onSeen} onRefresh={onRefresh}>
      <FirstMessage ticket={ticket} />
      {messages.map((message) => (
        <ChatItem key={message.id} id={message.id} startsUnread={message.id === firstUnread}>
          <Message
            message={message}
            thread={thread}
            onAnswer={(phrase) => answer(message.id, phrase)}
          />
        </ChatItem>
      ))}
      {isUnanswered && <Callout tone="good" text={t('ticketReceived')} />}
      {isWaiting && <ReplyHours />}
      {isUnanswered && <Offers />}
      {status === 'Resolved' && <Callout tone="plain" text={t('replyReopens')} />}
      {status === 'Closed' && <Callout tone="plain" icon={Lock} text={t('closedNote')} />}
      <Outbox id={id} />
      <AfterClosing />
      {error?.code !== 'NO_CONNECTION' && <ErrorCallout error={error} />}
    </ChatScroll>
  );
}
