import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useChangePassword } from '@/api/credentials';
import { submitWith } from '@/api/forms';
import { Callout } from '@/components/basics/callout';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { NewPasswordFields } from '@/components/forms/new-password-fields';
import { Screen } from '@/components/frames/screen';
import { useT } from '@/i18n/translate';
import { passwordChangeInput, passwordsMatch } from '@contract/accounts';

const schema = passwordChangeInput.extend({ repeated: z.string() }).check(passwordsMatch);

export function ChangePasswordScreen(): ReactElement {
  const t = useT();
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(schema.transform(({ repeated: _, ...passwords }) => passwords)),
    defaultValues: { currentPassword: '', password: '', repeated: '' },
  });
  const { control } = form;
  const title = t('changePassword');
  if (change.isSuccess) {
    return (
      <Screen hasBack title={title}>
        <Callout tone="good" text={t('passwordSaved')} spoken />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      control={control}
      write={change}
      button={{ label: t('save'), onPress: submitWith(form, change) }}
      guardsLeaving
    >
      <Field
        control={control}
        name="currentPassword"
        kind="password"
        label={t('currentPassword')}
      />
      <NewPasswordFields control={control} label={t('newPassword')} />
    </FormScreen>
  );
}
