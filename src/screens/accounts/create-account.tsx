import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRegister } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { submitWith } from '@/api/forms';
import { AgreementField } from '@/components/agreement-field';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FieldFrame } from '@/components/field-frame';
import { FormScreen } from '@/components/form-screen';
import { LanguagePicker } from '@/components/language-picker';
import { Row } from '@/components/layout';
import { ProfileFields } from '@/components/profile-fields';
import { ChooseLanguage } from '@/i18n/chosen-language';
import { useLanguage, useT } from '@/i18n/translate';
import { returnAfterSignIn } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { passwordsMatch, registrationInput } from '@contract/accounts';

const typedFields = registrationInput
  .omit({ language: true })
  .extend({ repeated: z.string() })
  .check(passwordsMatch);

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
  const language = useLanguage();
  const charity = useCharity();
  const register = useRegister((replacedAccount) =>
    returnAfterSignIn(replacedAccount, ['Activity', 'Course']),
  );
  const schema = typedFields.transform(({ repeated: _, ...details }) => ({ ...details, language }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY });
  const { control } = form;
  const isTaken = form.formState.errors.email?.message === 'EMAIL_TAKEN';
  return (
    <FormScreen
      title={t('createAccount')}
      control={control}
      write={register}
      button={{ label: t('createAccount'), onPress: submitWith(form, register) }}
      guardsLeaving
    >
      <ProfileFields control={control} />
      {isTaken && (
        <Row wrap gap="lg">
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
        </Row>
      )}
      <Field
        control={control}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
      />
      <Field control={control} name="repeated" kind="newPassword" label={t('repeatPassword')} />
      <FieldFrame label={t('preferredLanguage')}>
        <LanguagePicker onChange={use(ChooseLanguage)} />
      </FieldFrame>
      <AgreementField
        control={control}
        name="consent"
        label={t('consent')}
        documentLabel={t('readPrivacy')}
        documentUrl={charity?.privacyUrl}
      />
    </FormScreen>
  );
}
