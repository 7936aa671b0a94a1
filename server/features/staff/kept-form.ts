import { z } from 'zod';

import {
  firstValue,
  type FormValues,
  HIDDEN,
  ifStaffPage,
  MAX_FIELDS,
  type ReturnedForm,
  withoutPasswords,
} from '../../backoffice/form-state';

// A form that is posted after the session has ended travels inside the sign-in form. It is stored
// only once she has signed in, and only until the page that it came from is shown again.

const NOT_SENT_YET = 'You are signed in again. This has not been sent yet: check it, and send it.';

const formValues = z.record(z.string(), z.string().or(z.string().array()));

interface KeptForm {
  page: string;
  form: ReturnedForm;
}

/** Undefined for a post that did not come from one of our pages. */
export function keepForm(values: FormValues): string | undefined {
  return HIDDEN.key in values
    ? Buffer.from(JSON.stringify(withoutPasswords(values))).toString('base64url')
    : undefined;
}

/** Undefined if there is none, or it is damaged. */
export function readKeptForm(kept: string | null | undefined): KeptForm | undefined {
  if (!kept) return undefined;
  try {
    const parsed = JSON.parse(Buffer.from(kept, 'base64url').toString()) as object;
    // Anyone can post one, so it is held to the limit of the form that it claims to be.
    if (Object.values(parsed).flat().length > MAX_FIELDS) return undefined;
    const values = formValues.parse(parsed);
    const action = firstValue(values, HIDDEN.action) ?? '';
    return {
      page: ifStaffPage(firstValue(values, HIDDEN.page)) ?? '/staff',
      form: { action, values, errors: {}, notice: { tone: 'waiting', text: NOT_SENT_YET } },
    };
  } catch {
    return undefined;
  }
}
