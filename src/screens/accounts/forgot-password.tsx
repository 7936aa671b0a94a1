import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useForgotPassword } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Callout } from '@/components/callout';
import { Field } from '@/components/field';
import { Screen } from '@/components/screen';
import { SubmitBar } from '@/components/submit-bar';
import { Text } from '@/components/text';
import { useT } from '@/i18n/translate';
import { forgotPasswordInput } from '@contract/accounts';

export function ForgotPasswordScreen(): ReactElement {
  const t = useT();
  const request = useForgotPassword();
  const form = useForm({
    resolver: zodResolver(forgotPasswordInput),
    defaultValues: { email: '' },
  });
  const submit = submitWith(form, request);
  return (
    <Screen
      hasBack
      title={t('forgotPassword')}
      footer={
        <SubmitBar control={form.control} label={t('sendLink')} write={request} onPress={submit} />
      }
    >
      <Text>{t('forgotPasswordBody')}</Text>
      <Field
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={submit}
      />
      {request.isSuccess && <Callout tone="good" text={t('linkSent')} spoken />}
    </Screen>
  );
}
