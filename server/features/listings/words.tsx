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

// A listing's title and description, in English and in the languages that staff give.

const MAX_DESCRIPTION = 4000;
const MAX_LINE = 200;

export const line = text({ min: 1, max: MAX_LINE });
export const LINE_HINT = `Up to ${MAX_LINE} characters.`;

const description = text({ min: 0, max: MAX_DESCRIPTION });
const PARTS = { title: text({ min: 0, max: MAX_LINE }), description };

export const TRANSLATION_FIELDS = TRANSLATED.flatMap((language) =>
  (['title', 'description'] as const).map((part) => ({
    language,
    part,
    name: `${part}_${language}`,
    label: `${LANGUAGE_NAMES[language]} ${part}`,
  })),
);

export const languageQuery = z.object({ language: optional(oneOf(LANGUAGES)) });

export interface Words {
  title: string;
  description: string;
  translations?: Translations;
}

/** A post without a translation's field keeps the translation that is stored. */
export function readWords(
  form: FormCheck,
  stored?: Words,
): Unchecked<Pick<ActivityRow, keyof Words>> {
  const translations: Translations = {};
  for (const { language, part, name } of TRANSLATION_FIELDS) {
    const words = form.read(
      name,
      PARTS[part].default(stored?.translations?.[language]?.[part] ?? ''),
    );
    translations[language] = { ...translations[language], [part]: words };
  }
  return {
    title: form.read('title', line),
    description: form.read('description', description.default('')),
    translations: storedTranslations(translations),
  };
}

/** Without what is empty, and in one order, so that the same words are always the same text. */
export function storedTranslations(given: Translations): string | null {
  const translations: Translations = {};
  for (const { language, part } of TRANSLATION_FIELDS) {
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

export function wordFacts({ title, description, translations }: Words): Shown {
  return Object.assign(
    {
      ...editable('title', 'Title', title),
      ...editable('description', 'Description', description),
    },
    ...TRANSLATION_FIELDS.map(({ language, part, name, label }) =>
      editable(name, label, translations?.[language]?.[part] ?? ''),
    ),
  );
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
export function TranslationFields(): ReactElement {
  const { values } = use(CurrentForm);
  const given = TRANSLATED.filter((each) =>
    TRANSLATION_FIELDS.some(({ language, name }) => language === each && values[name]),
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
      {TRANSLATION_FIELDS.map(({ language, part, name, label }) =>
        part === 'title' ? (
          <Input key={name} name={name} label={label} lang={language} />
        ) : (
          <TextArea key={name} name={name} label={label} lang={language} rows={2} />
        ),
      )}
    </details>
  );
}
