import { type ReactElement, use } from 'react';
import { z } from 'zod';

import type { Activity } from '@contract/activities';
import { oneOf, text } from '@contract/fields';
import { LANGUAGES } from '@contract/languages';
import { TRANSLATED, type Translations } from '@contract/translations';

import { Input, TextArea } from '../../backoffice/fields';
import { FormCheck, type Unchecked } from '../../backoffice/form-check';
import { CurrentForm } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import type { ActivityRow } from '../../platform/db/tables';
import { optional } from '../../platform/optional-field';

// The title and text of an activity, a course or a post, in English and in the languages that staff give.

export const MAX_DESCRIPTION = 4000;
const MAX_LINE = 200;

export const line = text({ min: 1, max: MAX_LINE });
export const LINE_HINT = `Up to ${MAX_LINE} characters.`;

const description = text({ min: 0, max: MAX_DESCRIPTION });

type TextPart = 'description' | 'body';

const PARTS = { title: text({ min: 0, max: MAX_LINE }), description, body: description };

interface TranslationField {
  language: (typeof TRANSLATED)[number];
  part: keyof typeof PARTS;
  name: string;
  label: string;
}

export function translationFields(textPart: TextPart = 'description'): TranslationField[] {
  return TRANSLATED.flatMap((language) =>
    (['title', textPart] as const).map((part) => ({
      language,
      part,
      name: `${part}_${language}`,
      label: `${LANGUAGE_NAMES[language]} ${part === 'body' ? 'text' : part}`,
    })),
  );
}

export const languageQuery = z.object({ language: optional(oneOf(LANGUAGES)) });

export interface Words {
  title: string;
  description: string;
  translations?: Translations;
}

/** A form without a translation's field keeps the translation that is stored. */
export function readTranslations(
  form: FormCheck,
  stored: Translations | undefined,
  textPart?: TextPart,
): string | null {
  const translations: Translations = {};
  for (const { language, part, name } of translationFields(textPart)) {
    const words = form.read(name, PARTS[part].default(stored?.[language]?.[part] ?? ''));
    translations[language] = { ...translations[language], [part]: words };
  }
  return storedTranslations(translations, textPart);
}

export function readWords(
  form: FormCheck,
  stored?: Words,
): Unchecked<Pick<ActivityRow, keyof Words>> {
  return {
    title: form.read('title', line),
    description: form.read('description', description.default('')),
    translations: readTranslations(form, stored?.translations),
  };
}

/** Without what is empty, and in one order, so that the same words are always the same text. */
export function storedTranslations(given: Translations, textPart?: TextPart): string | null {
  const translations: Translations = {};
  for (const { language, part } of translationFields(textPart)) {
    const words = given[language]?.[part];
    if (words) translations[language] = { ...translations[language], [part]: words };
  }
  return Object.keys(translations).length > 0 ? JSON.stringify(translations) : null;
}

export function presentationOf(row: {
  translations: string | null;
  pictureId?: string | null;
}): Pick<Activity, 'translations' | 'pictureId'> {
  return {
    translations: row.translations ? (JSON.parse(row.translations) as Translations) : undefined,
    pictureId: row.pictureId ?? undefined,
  };
}

export function translationFacts(given: Translations | undefined, textPart?: TextPart): Shown {
  const facts = translationFields(textPart).map(({ language, part, name, label }) =>
    editable(name, label, given?.[language]?.[part] ?? ''),
  );
  return Object.assign({}, ...facts);
}

export function wordFacts({ title, description, translations }: Words): Shown {
  return {
    ...editable('title', 'Title', title),
    ...editable('description', 'Description', description),
    ...translationFacts(translations),
  };
}

export function TitleFields(): ReactElement {
  return (
    <>
      <Input name="title" label="Title" hint={`Short, easy words. ${LINE_HINT}`} required />
      <TextArea
        name="description"
        label="Description"
        rows={4}
        hint={`Up to ${MAX_DESCRIPTION} characters.`}
      />
    </>
  );
}

/** Open if there are any, since they must not be forgotten when the English changes. */
export function TranslationFields({ textPart }: { textPart?: TextPart }): ReactElement {
  const [{ values }, fields] = [use(CurrentForm), translationFields(textPart)];
  const given = TRANSLATED.filter((each) =>
    fields.some(({ language, name }) => language === each && values[name]),
  );
  return (
    <details className="more" open={given.length > 0}>
      <summary>
        Translations{' '}
        <small>{given.map((language) => LANGUAGE_NAMES[language]).join(', ') || 'Optional'}</small>
      </summary>
      <p className="quiet">
        She sees English wherever you leave one empty. Mend these too when you change the English.
      </p>
      {fields.map(({ language, part, name, label }) =>
        part === 'title' ? (
          <Input key={name} name={name} label={label} lang={language} />
        ) : (
          <TextArea key={name} name={name} label={label} lang={language} rows={2} />
        ),
      )}
    </details>
  );
}
