// How each kind of setting is drawn in a form, and read from one.

import { type ReactElement, use } from 'react';
import type { z } from 'zod';

import { anyText, plainCharacters, text } from '@contract/fields';
import { type Language, LANGUAGES } from '@contract/languages';

import { Input, Radios, Select, TextArea } from '../../backoffice/fields';
import type { FormCheck } from '../../backoffice/form-check';
import { CurrentForm, type FormValues } from '../../backoffice/form-state';
import { amount } from '../../backoffice/money';
import { LANGUAGE_NAMES } from '../../backoffice/parts';

/** Every phone downloads these. */
const LONGEST = 2000;

const typedText = text({ min: 0, max: LONGEST });

export interface Labelled {
  label: string;
  hint?: string;
}

export interface Control extends Labelled {
  toForm(name: string, value: unknown): FormValues;
  /** What was typed, in the shape that charity.json would have. A field that is left out keeps `stored`. */
  fromForm(name: string, form: FormCheck, stored: unknown): unknown;
  draw(name: string): ReactElement;
}

function single(
  labelled: Labelled,
  schema: z.ZodType<unknown>,
  draw: Control['draw'],
  show = (value: unknown): string => String(value ?? ''),
): Control {
  return {
    ...labelled,
    draw,
    toForm: (name, value) => ({ [name]: show(value) }),
    fromForm: (name, form, stored) =>
      form.values[name] === undefined ? stored : form.read(name, schema),
  };
}

const orNothing = typedText.transform((typed) => typed || undefined);

export function line(labelled: Labelled): Control {
  return single(labelled, orNothing, (name) => <Input name={name} {...labelled} />);
}

/** For a number or an address, where a pasted one may hold marks that cannot be seen. */
export function code(labelled: Labelled, tidy = (typed: string): string => typed): Control {
  const schema = typedText.transform((typed) => tidy(plainCharacters(typed)) || undefined);
  return single(labelled, schema, (name) => <Input name={name} {...labelled} />);
}

export function wholeNumber(labelled: Labelled): Control {
  const schema = anyText
    .transform(plainCharacters)
    .transform((typed) => (/^\d+$/.test(typed) ? Number(typed) : typed || undefined));
  return single(labelled, schema, (name) => (
    <Input name={name} {...labelled} inputMode="numeric" />
  ));
}

export function money(labelled: Labelled): Control {
  const schema = amount.transform((cents) => (cents ? cents / 100 : undefined));
  return single(labelled, schema, (name) => (
    <Input name={name} {...labelled} inputMode="decimal" />
  ));
}

export function choice(labelled: Labelled, options: Record<string, string>): Control {
  return single(labelled, orNothing, (name) => (
    <Select name={name} {...labelled} options={options} />
  ));
}

const SWITCH_WORDS: Record<string, boolean> = {
  on: true,
  true: true,
  off: false,
  false: false,
  '': false,
};

/** On unless it is turned off. */
export function onOrOff(labelled: Labelled): Control {
  return single(
    labelled,
    anyText.transform((typed) => SWITCH_WORDS[typed] ?? typed),
    (name) => <Radios name={name} {...labelled} options={{ on: 'On', off: 'Off' }} />,
    (value) => (value === false ? 'off' : 'on'),
  );
}

const nameIn = (name: string, language: Language): string =>
  language === 'en' ? name : `${name}_${language}`;

function InLanguages({
  name,
  label,
  hint,
  rows,
}: Labelled & { name: string; rows?: number }): ReactElement {
  const { values, errors } = use(CurrentForm);
  const [english, ...others] = LANGUAGES.map((language) => {
    const field = {
      name: nameIn(name, language),
      lang: language,
      ...(language === 'en'
        ? { label, hint }
        : { label: `${label}, in ${LANGUAGE_NAMES[language]}` }),
    };
    return rows ? (
      <TextArea key={language} {...field} rows={rows} />
    ) : (
      <Input key={language} {...field} />
    );
  });
  const given = LANGUAGES.filter((each) => each !== 'en' && values[nameIn(name, each)]);
  return (
    <>
      {english}
      <details
        className="more"
        open={LANGUAGES.some((each) => each !== 'en' && errors[nameIn(name, each)])}
      >
        <summary>
          Translations{' '}
          <small>{given.map((each) => LANGUAGE_NAMES[each]).join(', ') || 'Optional'}</small>
        </summary>
        {others}
      </details>
    </>
  );
}

type ByLanguage = Partial<Record<Language, string | string[]>> | undefined;

/** With `isList`, each line is an item. */
export function inLanguages(
  labelled: Labelled,
  { rows, isList }: { rows?: number; isList?: true } = {},
): Control {
  const parse = (typed: string): string | string[] =>
    isList ? typed.split('\n').flatMap((item) => item.trim() || []) : typed;
  return {
    ...labelled,
    draw: (name) => <InLanguages name={name} {...labelled} rows={rows} />,
    toForm: (name, value) =>
      Object.fromEntries(
        LANGUAGES.map((each) => [
          nameIn(name, each),
          [(value as ByLanguage)?.[each] ?? []].flat().join('\n'),
        ]),
      ),
    fromForm(name, form, stored) {
      const before = this.toForm(name, stored);
      const given = LANGUAGES.flatMap((language) => {
        const field = nameIn(name, language);
        const typed = form.read(field, typedText, form.values[field] ?? before[field]);
        return typed || (isList && language === 'en') ? [[language, parse(typed ?? '')]] : [];
      });
      return given.length > 0 ? Object.fromEntries(given) : undefined;
    },
  };
}

export type Controls = Record<string, Control>;

export function drawAll(controls: Controls): ReactElement[] {
  return Object.entries(controls).map(([name, control]) => (
    <div key={name} className="setting">
      {control.draw(name)}
    </div>
  ));
}
