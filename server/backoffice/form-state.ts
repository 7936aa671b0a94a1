import { createContext } from 'react';

export type FormValues = Record<string, string | string[] | undefined>;

export interface FormState {
  values: FormValues;
  /** By field name; for a field that repeats, by `name.index`. */
  errors: Record<string, string>;
  notice?: string;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

export const CurrentForm = createContext(EMPTY_FORM);

/** Browsers send each line break as two characters, which would count twice against a limit. */
export function readForm(body: unknown): FormValues {
  return Object.fromEntries(
    Object.entries((body ?? {}) as FormValues).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value,
    ]),
  );
}

export function allValues(values: FormValues, name: string): string[] {
  return [values[name] ?? []].flat();
}
