import type { FastifyRequest } from 'fastify';
import { createContext } from 'react';

import { Refusal } from '../platform/errors';

export type FormValues = Record<string, string | string[] | undefined>;

/** Room for a course with the most sessions. Each field of a form that comes back is drawn again. */
export const MAX_FIELDS = 5000;

export interface FormState {
  values: FormValues;
  /** By field name; for a field that repeats, by `name.index`. */
  errors: Record<string, string>;
}

/** A form that was posted and not carried out, on its way back to whoever typed it. */
export interface ReturnedForm extends FormState {
  /** The address of the form, which is not always that of the button. */
  action: string;
  /** Set if it was refused. */
  code?: Refusal['code'];
  notice?: { tone: 'danger' | 'waiting'; text: string };
  /** What is no longer as her page showed it, by the fact's key. */
  changes?: Record<string, { label: string; text: string }>;
}

/** The fields that every form on a page carries unseen. */
export const HIDDEN = {
  action: '_form',
  /** Random for each page that is shown, so that a repeat can be told from a new post. */
  key: '_key',
  page: '_page',
  shown: '_shown',
  /** Followed by a field's name. It names what was typed once the form is no longer there. */
  label: '_label.',
} as const;

export const CurrentForm = createContext<FormState>({ values: {}, errors: {} });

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

export function firstValue(values: FormValues, name: string): string | undefined {
  return allValues(values, name)[0];
}

export type FormRow = Record<string, string>;

/** Fields that repeat, as one record for each time. */
export function rowsOf(values: FormValues, names: readonly string[]): FormRow[] {
  const columns = names.map((name) => allValues(values, name));
  return Array.from({ length: Math.max(0, ...columns.map(({ length }) => length)) }, (_, row) =>
    Object.fromEntries(names.map((name, column) => [name, columns[column]?.[row] ?? ''])),
  );
}

export function columnsOf(rows: FormRow[]): FormValues {
  const names = Object.keys(rows[0] ?? {});
  return Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name] ?? '')]));
}

/** Anything else in a form or cookie could lead off the staff pages. */
export function ifStaffPage(address: string | undefined): string | undefined {
  return /^\/staff(\/[\w-]+)*(\?[\w=&-]*)?$/.test(address ?? '') ? address : undefined;
}

/** For a form that is given back or kept: no page, and no row, ever holds a password. */
export function withoutPasswords(values: FormValues): FormValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !/password/i.test(name)));
}

/** What a request posted, with why it comes back. */
export function returnedForm({ body, url }: FastifyRequest, refusal?: Refusal): ReturnedForm {
  const values = withoutPasswords(readForm(body));
  return {
    action: firstValue(values, HIDDEN.action) ?? url,
    values,
    errors: refusal?.details.fields ?? {},
    code: refusal?.code,
    notice: refusal && { tone: 'danger', text: refusal.message },
  };
}
