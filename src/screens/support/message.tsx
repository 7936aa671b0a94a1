import { type ReactElement, useState } from 'react';

import { fetchVoice, usePhoto } from '@/api/attachments';
import { useOutbox } from '@/api/outbox';
import type { Thread } from '@/api/ticket-requests';
import { Button } from '@/components/basics/button';
import { Loaded } from '@/components/basics/loaded';
import { AnswerButtons } from '@/components/support/answer-buttons';
import { MessageBubble } from '@/components/support/message-bubble';
import { TicketPhoto } from '@/components/support/photo-bubble';
import { Images } from '@/constants/rare-icons';
import { usePhraseBook, useT } from '@/i18n/translate';
import { type Answer, answersTo } from '@contract/phrases';
import type { TicketMessage } from '@contract/support';

import { VoiceNote } from './voice-note';

interface PhotoProps {
  ticketId: string;
  photoId: string;
}

function FetchedPhoto({ ticketId, photoId }: PhotoProps): ReactElement {
  return (
    <Loaded remote={usePhoto(ticketId, photoId)}>{(photo) => <TicketPhoto photo={photo} />}</Loaded>
  );
}

function Photo(props: PhotoProps): ReactElement {
  const t = useT();
  const [isShown, setShown] = useState(false);
  if (isShown) return <FetchedPhoto {...props} />;
  return (
    <Button look="outline" icon={Images} label={t('showPhoto')} onPress={() => setShown(true)} />
  );
}

interface Props {
  message: TicketMessage;
  thread: Thread;
  onAnswer(answer: Answer): void;
}

export function Message({ message, thread: { ticket, messages }, onAnswer }: Props): ReactElement {
  const { id, ticketId, photoId, voiceId, questionId } = message;
  const phrases: Record<string, string> = usePhraseBook().phrases;
  // The body is English, for a phrase that is newer than this app.
  const wordsOf = ({ phrase = '', body }: TicketMessage): string => phrases[phrase] ?? body;
  const question = messages.find((other) => other.id === questionId);
  const answers = ticket.status === 'Closed' ? [] : answersTo(message.phrase);
  const unsent = useOutbox(ticketId).findLast(
    (item) => item.kind === 'phrase' && item.questionId === id,
  );
  return (
    <MessageBubble
      {...message}
      quote={question && wordsOf(question)}
      body={wordsOf(message)}
      isWide={Boolean(photoId ?? voiceId) || answers.length > 0}
    >
      {photoId && <Photo ticketId={ticketId} photoId={photoId} />}
      {voiceId && (
        <VoiceNote
          source={(signal) => fetchVoice(ticketId, voiceId, signal)}
          seconds={message.seconds}
        />
      )}
      {answers.length > 0 && (
        <AnswerButtons
          question={wordsOf(message)}
          answers={answers}
          given={messages.findLast((other) => other.questionId === id)?.phrase}
          unsent={unsent}
          onAnswer={onAnswer}
        />
      )}
    </MessageBubble>
  );
}
