import { type ReactElement, useState } from 'react';

import { useCharity } from '@/api/charity';
import type { Draft } from '@/api/drafts';
import { useOutbox } from '@/api/outbox';
import { useRecorder } from '@/api/recording';
import { Button, WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { TapGuard } from '@/components/basics/tap-guard';
import { Heading, Text } from '@/components/basics/text';
import { Choices } from '@/components/forms/choices';
import { FieldFrame } from '@/components/forms/field-frame';
import { CurrentForm } from '@/components/forms/form-status';
import { Input } from '@/components/forms/input';
import { Screen } from '@/components/frames/screen';
import { SmallPicture } from '@/components/programme/category-art';
import { DangerCallout } from '@/components/support/danger-callout';
import { ReplyHours } from '@/components/support/helplines';
import { Tiles, toggled } from '@/components/support/tiles';
import { RecorderBar } from '@/components/support/voice';
import { PRIVATE_TYPING } from '@/constants/fields';
import { Mic, Send } from '@/constants/rare-icons';
import { CONTACT_PICTURES, SAFE_PICTURES, SAFE_TIME_PICTURES } from '@/constants/ticket-pictures';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { fieldText } from '@/i18n/problems';
import { usePhraseBook, useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';
import { isUrgent, SAFE_ANSWERS, SAFE_TIMES } from '@contract/problems';
import { CONTACT_METHODS, type PicturedTicket, picturedTicketInput } from '@contract/support';

import { AddPhoto } from './add-photo';
import { AfterClosing } from './after-closing';
import { Outbox } from './outbox';

interface Props {
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
  write: { error: Failure | null; isPending: boolean };
  onSend(ticket: PicturedTicket): void;
}

export function PictureQuestions({ draft, onChange, write, onSend }: Props): ReactElement {
  const { requestKey: id, problems = [], safe, safeTimes = [], contactMethod, description } = draft;
  const t = useT();
  const { phrases } = usePhraseBook();
  const charity = useCharity();
  const kinds = useOutbox(id).map(({ kind }) => kind);
  const recorder = useRecorder(id, kinds.filter((kind) => kind === 'voice').length);
  const [tries, setTries] = useState(0);
  const [isTyping, setTyping] = useState(false);
  const { seconds } = recorder;
  const isRecording = seconds !== undefined;

  const checked = picturedTicketInput.safeParse({
    problems,
    safe,
    safeTimes,
    contactMethod,
    description,
  });
  const wordsCode = tries > 0 ? checked.error?.issues[0]?.message : undefined;
  const wordsProblem = wordsCode && fieldText(t, 'description', wordsCode);
  const send = (): void => {
    setTries(tries + 1);
    if (checked.success) onSend(checked.data);
  };
  const footer = isRecording ? (
    <RecorderBar {...recorder} seconds={seconds} />
  ) : (
    <TapGuard style={{ gap: SPACE.sm }}>
      {recorder.problem && <Callout tone="danger" text={t(recorder.problem)} spoken />}
      <ErrorCallout error={write.error} />
      <WriteButton icon={Send} label={t('send')} busy={write.isPending} onPress={send} />
    </TapGuard>
  );

  return (
    <Screen hasBack title={phrases.AreYouSafe} footer={footer}>
      <CurrentForm value={{ isSending: write.isPending, tries }}>
        <Tiles
          single
          label={phrases.AreYouSafe}
          options={SAFE_ANSWERS}
          labelOf={(answer) => phrases[answer]}
          pictureOf={(answer) => <SmallPicture {...SAFE_PICTURES[answer]} />}
          chosen={[safe]}
          onPress={(answer) => onChange({ safe: answer })}
        />
        {isUrgent({ problems, safe }) && <DangerCallout number={charity?.emergencyNumber} />}
        <Heading>{phrases.WhenToReach}</Heading>
        <Tiles
          label={phrases.WhenToReach}
          options={SAFE_TIMES}
          labelOf={(time) => phrases[time]}
          pictureOf={(time) => <SmallPicture {...SAFE_TIME_PICTURES[time]} />}
          chosen={safeTimes}
          onPress={(time) => onChange({ safeTimes: toggled(SAFE_TIMES, safeTimes, time) })}
        />
        <Heading>{t('contactMethod')}</Heading>
        <Choices
          label={t('contactMethod')}
          options={CONTACT_METHODS}
          labelOf={(method) => t(`contact${method}`)}
          pictureOf={(method) => CONTACT_PICTURES[method]}
          value={contactMethod}
          onChange={(method) => onChange({ contactMethod: method })}
        />
        <Heading>{t('addMore')}</Heading>
        <Outbox id={id} isDraft />
        <AfterClosing />
        {!isRecording && !write.isPending && (
          <>
            <Button look="outline" icon={Mic} label={t('recordVoice')} onPress={recorder.start} />
            <AddPhoto
              target={{ id, isDraft: true }}
              count={kinds.filter((kind) => kind === 'photo').length}
            />
          </>
        )}
        <FieldFrame label={t('yourWords')} problem={wordsProblem} isBeingTyped={isTyping}>
          <Input
            {...PRIVATE_TYPING}
            multiline
            aria-label={t('yourWords')}
            value={description}
            problem={wordsProblem}
            onChangeText={(words) => onChange({ description: words })}
            onFocus={() => setTyping(true)}
            onBlur={() => setTyping(false)}
            style={{ minHeight: SIZE.composer, maxHeight: SIZE.textAreaTallest }}
          />
        </FieldFrame>
        <ReplyHours />
        <Text color={COLORS.quiet}>{t('draftNote')}</Text>
      </CurrentForm>
    </Screen>
  );
}
