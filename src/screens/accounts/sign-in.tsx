import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useSignIn } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { useT } from '@/i18n/translate';
import { returnAfterSignIn } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';
import { credentialsInput } from '@contract/accounts';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const t = useT();
  const { status } = useSession();
  const signIn = useSignIn(returnAfterSignIn);
  const form = useForm({
    resolver: zodResolver(credentialsInput),
    defaultValues: { email: '', password: '' },
  });
  const submit = submitWith(form, signIn);
  return (
    <FormScreen
      title={t('signIn')}
      control={form.control}
      write={signIn}
      button={{ label: t('signIn'), onPress: submit }}
      triesOffline
    >
      {status === 'expired' && <Callout tone="plain" text={t('signInAgain')} spoken />}
      <Field control={form.control} name="email" kind="email" label={t('email')} />
      <Field
        control={form.control}
        name="password"
        kind="password"
        label={t('password')}
        onSubmit={submit}
      />
      <Button
        look="link"
        label={t('forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
      <Button
        look="outline"
        label={t('createAccount')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Button look="outline" label={t('haveCode')} onPress={() => navigation.navigate('Claim')} />
    </FormScreen>
  );
}
