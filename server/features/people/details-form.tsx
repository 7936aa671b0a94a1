import type { ReactElement } from 'react';

import { Input, Select } from '../../backoffice/fields';
import { firstValue, type FormValues } from '../../backoffice/form-state';
import { LANGUAGE_NAMES } from '../../backoffice/parts';
import { editable, type Shown } from '../../backoffice/shown';
import { type Context, today } from '../../platform/context';
import { invalid } from '../../platform/errors';
import {
  FIELD_LABELS,
  implausible,
  PERSON_FIELDS,
  type PersonField,
  type PersonFields,
  readFields,
  showField,
  TERM_FIELDS,
} from './fields';
import type { PersonRecord } from './records';

const DETAIL_FIELDS = PERSON_FIELDS.filter((field) => !TERM_FIELDS.includes(field));

export function detailFacts(person: PersonRecord): Shown {
  const facts = DETAIL_FIELDS.map((field) =>
    editable(field, FIELD_LABELS[field], showField(field, person[field]), person[field] ?? ''),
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
  if (before?.usesApp && !after.email)
    errors.email ??= 'She signs in with her email, so she needs one.';
  if (!after.phone && !after.email && !after.memberNo && !errors.email)
    errors.phone ??= 'Give her phone, or at least an email or a member number.';
  if (Object.keys(errors).length > 0) throw invalid(errors);
  return changes;
}

function Detail({
  field,
  ...props
}: { field: PersonField } & Omit<Parameters<typeof Input>[0], 'name' | 'label'>): ReactElement {
  return <Input name={field} label={FIELD_LABELS[field]} autoComplete="off" {...props} />;
}

function phoneHint(callingCode: string | undefined): string {
  return callingCode
    ? `Outside ${callingCode}, start with + and the country code.`
    : 'With + and the country code.';
}

export function MainDetails({ callingCode }: { callingCode: string | undefined }): ReactElement {
  return (
    <>
      <Detail field="fullName" required />
      <div className="grid">
        <Detail field="phone" type="tel" hint={phoneHint(callingCode)} />
        <Select name="language" label={FIELD_LABELS.language} options={LANGUAGE_NAMES} />
      </div>
    </>
  );
}

export function OtherDetails({
  callingCode,
  isEmailLocked,
}: {
  callingCode: string | undefined;
  isEmailLocked?: boolean;
}): ReactElement {
  return (
    <>
      <div className="grid">
        <Detail
          field="email"
          type="email"
          readOnly={isEmailLocked}
          hint={
            isEmailLocked
              ? 'She signs in with it, so only a caseworker can change it.'
              : 'Hers alone: whoever reads it can sign in as her.'
          }
        />
        <Detail field="nationality" />
      </div>
      <div className="grid">
        <Detail field="dateOfBirth" type="date" />
        <Detail field="employerDistrict" />
        <Detail field="permitLast4" pattern="[A-Za-z0-9]{4}" hint="Its last 4 characters only." />
      </div>
      <div className="grid">
        <Detail field="emergencyName" />
        <Detail field="emergencyPhone" type="tel" hint={phoneHint(callingCode)} />
      </div>
    </>
  );
}
