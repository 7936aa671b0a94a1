import { type ReactElement, useState } from 'react';

import { sendPhrase, useOutbox } from '@/api/outbox';
import { useRecorder } from '@/api/recording';
import { keepUnsentReply, useReply, useUnsentReply } from '@/api/thread';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { LeaveGuard } from '@/components/forms/leave-guard';
import { Composer } from '@/components/support/composer';
import { PhrasePicker } from '@/components/support/phrase-picker';
import { RecorderBar } from '@/components/support/voice';
import { fieldText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import { noteUse } from '@/session/support-lock';
import type { AttachmentKind } from '@contract/limits';
import { replyInput, type TicketMessage } from '@contract/support';

import { AddPhoto } from './add-photo';

interface Props {
  id: string;
  /** Undefined until the thread has loaded. */
  messages: TicketMessage[] | undefined;
  onSend(): void;
}

/** Every way to reply: words, a phrase, a photo or her voice. */
export function Reply({ id, messages, onSend }: Props): ReactElement {
  const t = useT();
  const text = useUnsentReply(id);
  const [badText, setBadText] = useState<string>();
  const outbox = useOutbox(id);
  const count = (kind: AttachmentKind): number =>
    [
      ...outbox.filter((item) => item.kind === kind),
      ...(messages ?? []).filter((message) => message.author === 'User' && message[`${kind}Id`]),
    ].length;
  const recorder = useRecorder(id, count('voice'));
  const reply = useReply(id, messages);
  const { seconds } = recorder;

  const type = (typed: string): void => {
    noteUse();
    setBadText(undefined);
    keepUnsentReply(id, typed);
  };
  const send = (): void => {
    const { data, error } = replyInput.safeParse({ body: text });
    setBadText(error?.issues[0]?.message);
    if (!data || reply.isPending) return;
    onSend();
    reply.mutate(data);
  };

  if (seconds !== undefined) return <RecorderBar {...recorder} seconds={seconds} />;
  return (
    <>
      <ErrorCallout error={reply.error} />
      {recorder.problem && text === '' && (
        <Callout tone="danger" text={t(recorder.problem)} spoken />
      )}
      <Composer
        text={text}
        problem={badText && fieldText(t, 'body', badText)}
        isSending={reply.isPending}
        onChange={type}
        onSend={send}
        onRecord={recorder.start}
        phraseButton={
          <PhrasePicker
            onSend={(phrase) => {
              onSend();
              sendPhrase(id, { phrase });
            }}
          />
        }
        photoButton={<AddPhoto target={{ id, isDraft: false }} count={count('photo')} />}
      />
      <LeaveGuard when={text !== ''} onLeave={() => keepUnsentReply(id, '')} />
    </>
  );
}
