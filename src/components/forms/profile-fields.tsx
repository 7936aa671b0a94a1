import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import { useT } from '@/i18n/translate';

import { Field } from './field';
import { NationalityField } from './nationality-field';
import { PhoneField } from './phone-field';
import type { Bound } from './use-bound-field';

type Detail = 'fullName' | 'phone' | 'nationality' | 'email';

export function ProfileFields<Values extends Record<Detail, string>, Output>({
  control,
  hidesEmail,
  emailHint,
}: {
  hidesEmail?: boolean;
  emailHint?: string;
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const t = useT();
  const bind = (name: Detail): Bound<Values, Output> => ({
    control,
    name: name as Path<Values>,
    label: t(name),
  });
  return (
    <>
      <Field {...bind('fullName')} kind="name" />
      <PhoneField {...bind('phone')} />
      <NationalityField {...bind('nationality')} />
      {!hidesEmail && <Field {...bind('email')} kind="email" hint={emailHint} />}
    </>
  );
}
