import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useForgotPassword } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { useLanguageInUse } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { forgotPasswordInput } from '@contract/accounts';

export function ForgotPasswordScreen(): ReactElement {
  const t = useT();
  const inUse = useLanguageInUse();
  const request = useForgotPassword();
  const form = useForm({
    resolver: zodResolver(forgotPasswordInput.transform((typed) => ({ ...typed, ...inUse }))),
    defaultValues: { email: '' },
  });
  const submit = submitWith(form, request);
  return (
    <FormScreen
      title={t('forgotPassword')}
      control={form.control}
      write={request}
      button={{ label: t('sendLink'), onPress: submit }}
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
    </FormScreen>
  );
}
