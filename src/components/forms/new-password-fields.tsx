import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import { useT } from '@/i18n/translate';

import { Field } from './field';

export function NewPasswordFields<Values extends Record<'password' | 'repeated', string>, Output>({
  control,
  label,
}: {
  label?: string;
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const t = useT();
  return (
    <>
      <Field
        control={control}
        name={'password' as Path<Values>}
        kind="newPassword"
        label={label ?? t('password')}
        hint={t('passwordHint')}
      />
      <Field
        control={control}
        name={'repeated' as Path<Values>}
        kind="newPassword"
        label={t('repeatPassword')}
      />
    </>
  );
}
