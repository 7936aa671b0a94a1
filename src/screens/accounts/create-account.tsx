import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRegister } from '@/api/credentials';
import { submitWith } from '@/api/forms';
import { EmailOrPhoneLink } from '@/components/account/email-or-phone-link';
import { LanguagePicker } from '@/components/account/language-picker';
import { Button, ButtonRow } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { askedIf } from '@/components/forms/asked-if';
import { ConsentField } from '@/components/forms/consent-field';
import { FieldFrame } from '@/components/forms/field-frame';
import { FormScreen } from '@/components/forms/form-screen';
import { NewPasswordFields } from '@/components/forms/new-password-fields';
import { ProfileFields } from '@/components/forms/profile-fields';
import { Screen } from '@/components/frames/screen';
import { Mail } from '@/constants/icons';
import { Smartphone } from '@/constants/rare-icons';
import { LanguageWish, useLanguageInUse } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { returnAfterSignIn } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { passwordsMatch, registrationInput } from '@contract/accounts';
import { email } from '@contract/fields';

const typedFields = registrationInput.omit({ language: true }).extend({ repeated: z.string() });

const EMPTY = {
  fullName: '',
  phone: '',
  nationality: '',
  email: '',
  password: '',
  repeated: '',
  consent: false,
};

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactElement {
  const t = useT();
  const inUse = useLanguageInUse();
  const register = useRegister((replacedAccount) =>
    returnAfterSignIn(replacedAccount, ['Activity', 'Course']),
  );
  const [hasEmail, setHasEmail] = useState(true);
  const schema = typedFields
    .extend({ email: askedIf(hasEmail, email) })
    .check(passwordsMatch)
    .transform(({ repeated: _, ...details }) => ({ ...details, ...inUse }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY });
  const { control } = form;
  const { errors } = form.formState;
  const isTaken = errors.email?.message === 'EMAIL_TAKEN';
  const switchWay = (): void => {
    form.clearErrors('email');
    setHasEmail(!hasEmail);
  };
  if (register.error?.fields.email === 'LINK_SENT') {
    return (
      <Screen
        hasBack
        title={t('createAccount')}
        footer={
          <>
            <Button label={t('signIn')} onPress={() => navigation.replace('SignIn')} />
            <Button
              look="outline"
              label={t('haveCode')}
              onPress={() => navigation.replace('Claim')}
            />
            <Button look="link" label={t('editDetails')} onPress={register.reset} />
          </>
        }
      >
        <Callout tone="good" icon={Mail} text={t('fieldLINK_SENT')} spoken>
          <Text>{form.getValues('email')}</Text>
        </Callout>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('createAccount')}
      control={control}
      write={register}
      button={{ label: t('createAccount'), onPress: submitWith(form, register) }}
      guardsLeaving
    >
      <ProfileFields control={control} hidesEmail={!hasEmail} />
      {!hasEmail && <Callout tone="accent" icon={Smartphone} text={t('noEmailNote')} spoken />}
      <EmailOrPhoneLink isByPhone={!hasEmail} toPhone="noEmail" onPress={switchWay} />
      {isTaken && (
        <ButtonRow>
          <Button
            look="outline"
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            look="link"
            label={t('forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </ButtonRow>
      )}
      <NewPasswordFields control={control} />
      {errors.password?.message === 'PASSWORD_TAKEN' && (
        <Button
          look="outline"
          label={t('signIn')}
          onPress={() => navigation.navigate('SignIn', { by: 'phone' })}
        />
      )}
      <FieldFrame label={t('preferredLanguage')}>
        <LanguagePicker onChange={use(LanguageWish).choose} />
      </FieldFrame>
      <ConsentField control={control} />
    </FormScreen>
  );
}
