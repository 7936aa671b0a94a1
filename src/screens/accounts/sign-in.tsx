import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSignIn } from '@/api/credentials';
import { submitWith } from '@/api/forms';
import { EmailOrPhoneLink } from '@/components/account/email-or-phone-link';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { askedIf } from '@/components/forms/asked-if';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { PhoneField } from '@/components/forms/phone-field';
import { useT } from '@/i18n/translate';
import { returnAfterSignIn } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';
import { credentialsInput } from '@contract/accounts';
import { email, phone } from '@contract/fields';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const t = useT();
  const { status } = useSession();
  const signIn = useSignIn(returnAfterSignIn);
  const [isByPhone, setByPhone] = useState(route.params?.by === 'phone');
  const form = useForm({
    resolver: zodResolver(
      credentialsInput.extend({
        email: askedIf(!isByPhone, email),
        phone: askedIf(isByPhone, phone),
      }),
    ),
    defaultValues: { email: '', phone: '', password: '' },
  });
  const submit = submitWith(form, signIn);
  const switchWay = (): void => {
    form.clearErrors();
    signIn.reset();
    setByPhone(!isByPhone);
  };
  const isWrongPhone = isByPhone && signIn.error?.code === 'INVALID_CREDENTIALS';
  return (
    <FormScreen
      title={t('signIn')}
      control={form.control}
      write={isWrongPhone ? { ...signIn, error: { code: 'WRONG_PHONE_OR_PASSWORD' } } : signIn}
      button={{ label: t('signIn'), onPress: submit }}
      triesOffline
    >
      {status === 'expired' && <Callout tone="plain" text={t('signInAgain')} spoken />}
      <EmailOrPhoneLink isByPhone={isByPhone} onPress={switchWay} />
      {isByPhone ? (
        <PhoneField control={form.control} name="phone" label={t('phone')} />
      ) : (
        <Field control={form.control} name="email" kind="email" label={t('email')} />
      )}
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
        onPress={() =>
          navigation.navigate('ForgotPassword', isByPhone ? { by: 'phone' } : undefined)
        }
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
