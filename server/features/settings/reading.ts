import type { z } from 'zod';

import { FormCheck } from '../../backoffice/form-check';
import type { FormValues } from '../../backoffice/form-state';
import type { Shown } from '../../backoffice/shown';
import type { Controls } from './fields';

type Values = Record<string, unknown>;

export function factsOf(controls: Controls, values: Values = {}): Shown {
  const facts = Object.entries(controls).map(([name, control]) => {
    const fields = control.toForm(name, values[name]);
    return [name, { label: control.label, text: String(fields[name]), fields }];
  });
  return Object.fromEntries(facts);
}

/** Checks what was typed by `schema`, which is part of the one that checks charity.json. */
export function readControls<Output>(
  controls: Controls,
  typed: FormValues,
  stored: Values = {},
  schema: z.ZodType<Output>,
): Output {
  const form = new FormCheck(typed);
  const given = Object.entries(controls).map(([name, control]) => [
    name,
    control.fromForm(name, form, stored[name]),
  ]);
  const { data, error } = schema.safeParse(
    { ...stored, ...Object.fromEntries(given) },
    { error: ({ input }) => (input === undefined ? 'must be filled in' : undefined) },
  );
  for (const { path, message } of error?.issues ?? [])
    form.refuse(String(path[0]), `This ${message.replace(' in quotes', '')}.`);
  form.finish({});
  return data as Output;
}
