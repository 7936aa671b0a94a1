import { z } from 'zod';

import { invalid } from '../platform/errors';
import type { FormValues } from './form-state';

/** Reads a form in steps and gathers what is wrong, so that all of it shows at once. */
export class FormCheck {
  private readonly errors: Record<string, string> = {};

  constructor(readonly values: FormValues) {}

  /** Undefined if the field is bad. */
  read<Output>(
    name: string,
    schema: z.ZodType<Output>,
    typed = this.values[name],
  ): Output | undefined {
    const { data, error } = schema.safeParse(typed);
    for (const { message } of error?.issues ?? []) this.refuse(name, message);
    return data;
  }

  refuse(name: string, message: string): void {
    this.errors[name] ??= message;
  }

  /** With nothing refused, nothing that was read is missing. */
  finish<Fields>(fields: Unchecked<Fields>): Fields {
    if (Object.keys(this.errors).length > 0) throw invalid(this.errors);
    return fields as Fields;
  }
}

export type Unchecked<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends (infer Item)[]
    ? Unchecked<Item>[]
    : Fields[Name] | undefined;
};
