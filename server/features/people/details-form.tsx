import type { ReactElement } from 'react';

import { Input, Select } from '../../backoffice/fields';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import { type Context, today } from '../../platform/context';
import { invalid } from '../../platform/errors';
import { signInField } from '../accounts/service';
import {
  FIELDS,
  fieldsIn,
  PERSON_FIELDS,
  type PersonField,
  type PersonFields,
  readFields,
  showField,
} from './fields';
import { implausible } from './plausible';
import type { PersonRecord } from './records';

const DETAIL_FIELDS = fieldsIn('profiles', 'memberships');
const MAIN_FIELDS: PersonField[] = ['fullName', 'phone', 'language'];

export function detailFacts(person: PersonRecord): Shown {
  const facts = DETAIL_FIELDS.map((field) =>
    editable(field, FIELDS[field].label, showField(field, person[field]), person[field] ?? ''),
  );
  return Object.assign({}, ...facts);
}

/** A field that was emptied becomes null, and one that was not sent or not edited is left out. */
export function readChanges(
  ctx: Context,
  values: FormValues,
  before?: PersonRecord,
): Partial<PersonFields> {
  const edited = (before ? DETAIL_FIELDS : PERSON_FIELDS).filter(
    (field) => field in values && firstValue(values, field) !== (before?.[field] ?? ''),
  );
  const typed = Object.fromEntries(edited.map((field) => [field, firstValue(values, field)]));
  const { fields, problems } = readFields(typed, ctx.charity.callingCode);
  const changes: Partial<PersonFields> = Object.fromEntries(
    edited
      .map((field) => [field, fields[field] ?? null])
      .filter(([field, value]) => value !== (before?.[field as PersonField] ?? null)),
  );

  const after = { ...before, ...changes };
  const wrong = Object.entries({
    ...implausible(changes, before, today(ctx), ctx.charity.callingCode),
    ...problems,
  });
  const errors = Object.fromEntries(wrong.map(([field, problem]) => [field, `This ${problem}.`]));
  if (!after.fullName) errors.fullName ??= 'REQUIRED';
  if (before && !after.language) errors.language ??= 'REQUIRED';
  if (before?.usesApp && !after.email && !after.phone && signInField(before) in changes)
    errors[signInField(before)] ??= 'She needs an email or a phone to sign in with.';
  if (!after.phone && !after.email && !after.memberNo && !errors.email)
    errors.phone ??= 'Give her phone, or at least an email or a member number.';
  if (Object.keys(errors).length > 0) throw invalid(errors);
  return changes;
}

interface DetailsProps {
  callingCode: string | undefined;
  /** Those that only a caseworker can change. */
  locked?: PersonField[];
}

function Detail({
  field,
  callingCode,
  locked,
}: DetailsProps & { field: PersonField }): ReactElement {
  const { label, type, hint } = FIELDS[field];
  const isLocked = locked?.includes(field);
  const phoneHint = callingCode
    ? `Outside ${callingCode}, start with + and the country code.`
    : 'With + and the country code.';
  const usualHint = type === 'tel' ? phoneHint : hint;
  return (
    <Input
      name={field}
      label={label}
      type={type}
      hint={
        isLocked ? 'It is a way into her account, so only a caseworker can change it.' : usualHint
      }
      readOnly={isLocked}
      required={field === 'fullName'}
      // So that a whole permit number is not even sent.
      pattern={field === 'permitLast4' ? '[A-Za-z0-9]{4}' : undefined}
      autoComplete="off"
    />
  );
}

export function MainDetails(props: DetailsProps): ReactElement {
  return (
    <>
      <Detail field="fullName" {...props} />
      <div className="grid">
        <Detail field="phone" {...props} />
        <Select name="language" label={FIELDS.language.label} options={LANGUAGE_NAMES} />
      </div>
    </>
  );
}

export function OtherDetails(props: DetailsProps): ReactElement {
  return (
    <div className="details-grid">
      {DETAIL_FIELDS.filter((field) => !MAIN_FIELDS.includes(field)).map((field) => (
        <Detail key={field} field={field} {...props} />
      ))}
    </div>
  );
}
