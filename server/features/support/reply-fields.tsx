// The parts of a caseworker's reply: words, phrases, a photo and a voice note.

import { type ReactElement, use } from 'react';
import { z } from 'zod';

import { anyText, text } from '@contract/fields';
import type { Language } from '@contract/languages';
import { type AttachmentKind, LENGTHS, VOICE_NOTE } from '@contract/limits';
import { answersTo, STAFF_PHRASES, type StaffPhrase } from '@contract/phrases';

import type { StaffAction } from '../../backoffice/action';
import { Checkbox, Checkboxes, Hidden, Input } from '../../backoffice/fields';
import type { FormCheck } from '../../backoffice/form-check';
import { allValues, CurrentForm, firstValue, type FormValues } from '../../backoffice/form-state';
import type { Upload } from '../../backoffice/uploads';
import type { Context } from '../../platform/context';
import { UnusableFile } from '../../platform/errors';
import { photoUpload, readPhoto } from '../pictures/photo-field';
import { ATTACHMENT_KINDS, attachmentPath } from './attachment-kinds';
import { keepAttachment } from './attachments';
import { PHRASE_BOOK, saying } from './phrase-book';
import { type Content, getTicketRow } from './tickets';

export function attachmentAddress(ticketId: string, kind: AttachmentKind, id: string): string {
  return `/staff${attachmentPath(ticketId, kind, id)}`;
}

/** Each is stored before the form is checked, so that a form which comes back still has it. */
export function replyUploads(ctx: Context): NonNullable<StaffAction['upload']> {
  async function store(kind: AttachmentKind, sent: Buffer, ticketId: string): Promise<string> {
    const file = await ATTACHMENT_KINDS[kind].accept(sent);
    return ctx.db.write(async (trx) => {
      await getTicketRow(trx, ticketId);
      return keepAttachment(trx, ticketId, file, ctx.now());
    });
  }
  async function storeVoice(file: Upload, ticketId: string): Promise<FormValues> {
    try {
      if (file === 'tooLarge' || file.length > VOICE_NOTE.bytes)
        throw new UnusableFile('This recording is too large: the limit is 1 MB.');
      return { voiceId: await store('voice', file, ticketId), voice: '', removeVoice: '' };
    } catch (error) {
      if (error instanceof UnusableFile) return { voice: '', _voiceProblem: error.message };
      throw error;
    }
  }
  const storePhoto = photoUpload((photo, ticketId) => store('photo', photo, ticketId));
  return (file, id, field) =>
    field === 'voice' ? storeVoice(file, id) : storePhoto(file, id, field);
}

function readVoice(form: FormCheck): Content[] {
  const problem = firstValue(form.values, '_voiceProblem');
  if (problem) form.refuse('voice', problem);
  const attachmentId = form.read('voiceId', anyText.default(''));
  const seconds = z.coerce
    .number()
    .int()
    .min(1)
    .max(VOICE_NOTE.seconds)
    .safeParse(form.values.seconds).data;
  return attachmentId && !form.values.removeVoice
    ? [{ attachmentId, attachmentKind: 'voice', seconds }]
    : [];
}

const isQuestion = (phrase: StaffPhrase): boolean => answersTo(phrase).length > 0;

/** The messages that it makes, which may be none. Questions come last, nearest to her thumb. */
export function readReply(form: FormCheck): Content[] {
  const body = form.read('body', text({ ...LENGTHS.body, min: 0 }).default(''));
  const attachmentId = readPhoto(form, undefined);
  const ticked = allValues(form.values, 'phrase').filter(Boolean);
  const phrases = STAFF_PHRASES.filter((phrase) => ticked.includes(phrase));
  if (phrases.length < new Set(ticked).size) form.refuse('phrase', 'Choose from these phrases.');
  const written: Content = attachmentId
    ? { body, attachmentId, attachmentKind: 'photo' }
    : { body };
  return [
    ...phrases.filter((phrase) => !isQuestion(phrase)).map(saying),
    ...(body || attachmentId ? [written] : []),
    ...readVoice(form),
    ...phrases.filter(isQuestion).map(saying),
  ];
}

/** What a caseworker asks first. They are in view, so that one tap chooses them. */
const FIRST_PHRASES: StaffPhrase[] = ['WeHaveRead', 'AreYouSafe', 'AreYouHurt', 'MayWeCall'];

export function PhraseFields({ language }: { language: Language }): ReactElement {
  const { values } = use(CurrentForm);
  const optionsOf = (phrases: StaffPhrase[]): Record<string, string> =>
    Object.fromEntries(phrases.map((phrase) => [phrase, PHRASE_BOOK.en.phrases[phrase]]));
  const others = STAFF_PHRASES.filter((phrase) => !FIRST_PHRASES.includes(phrase));
  const isOpen = others.some((phrase) => allValues(values, 'phrase').includes(phrase));
  return (
    <>
      <Checkboxes
        name="phrase"
        label={language === 'en' ? 'Phrases' : 'Phrases, which she reads in her language'}
        options={optionsOf(FIRST_PHRASES)}
      />
      <details className="more" open={isOpen}>
        <summary>More phrases</summary>
        <CurrentForm value={{ values, errors: {} }}>
          <Checkboxes
            name="phrase"
            label="Ask her"
            options={optionsOf(others.filter(isQuestion))}
          />
          <Checkboxes
            name="phrase"
            label="Tell her"
            options={optionsOf(others.filter((each) => !isQuestion(each)))}
          />
        </CurrentForm>
      </details>
    </>
  );
}

export function VoiceField({ ticketId }: { ticketId: string }): ReactElement {
  const { values, errors } = use(CurrentForm);
  const voiceId = firstValue(values, 'voiceId');
  const lost = firstValue(values, 'voice') && {
    voice: 'It did not arrive. Record or choose it again.',
  };
  return (
    <div className="recorder" data-recorder>
      <Hidden name="voiceId" />
      <Hidden name="seconds" />
      {voiceId && (
        <>
          <audio
            controls
            preload="none"
            aria-label="Your voice note"
            src={attachmentAddress(ticketId, 'voice', encodeURIComponent(voiceId))}
          />
          <Checkbox name="removeVoice" label="Remove this voice note" />
        </>
      )}
      <CurrentForm value={{ values: {}, errors: lost || errors }}>
        <Input
          name="voice"
          label={voiceId ? 'Another voice note' : 'Voice note'}
          type="file"
          accept="audio/*"
          hint="Optional, up to two minutes and 1 MB. Others may hear it when she plays it."
        />
      </CurrentForm>
      <div className="buttons">
        <button type="button" className="outline" data-record hidden>
          Record
        </button>
        <audio controls aria-label="Your recording" data-player hidden />
        <button type="button" className="outline" data-discard hidden>
          Discard
        </button>
      </div>
      <small role="status" />
    </div>
  );
}
