import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRegister } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { submitWith } from '@/api/forms';
import { AgreementField } from '@/components/agreement-field';
import { Field } from '@/components/field';
import { FieldFrame } from '@/components/field-frame';
import { LanguagePicker } from '@/components/language-picker';
import { LeaveGuard } from '@/components/leave-guard';
import { ProfileFields } from '@/components/profile-fields';
import { Screen } from '@/components/screen';
import { SubmitBar } from '@/components/submit-bar';
import { ChooseLanguage } from '@/i18n/chosen-language';
import { useLanguage, useT } from '@/i18n/translate';
import { returnAfterSignIn } from '@/navigation/moves';
import { registrationInput } from '@contract/accounts';
import { problem } from '@contract/fields';

const typedFields = registrationInput
  .omit({ language: true })
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    ...problem('PASSWORDS_DIFFER'),
  });

const EMPTY = {
  fullName: '',
  phone: '',
  nationality: '',
  email: '',
  password: '',
  repeated: '',
  consent: false,
};

export function CreateAccountScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const charity = useCharity();
  const register = useRegister();
  const schema = typedFields.transform(({ repeated: _, ...details }) => ({ ...details, language }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY });
  const { control } = form;
  const submit = submitWith(form, register, ({ replacedAccount }) =>
    returnAfterSignIn(replacedAccount, ['Activity', 'Course']),
  );
  return (
    <Screen
      hasBack
      title={t('createAccount')}
      footer={
        <SubmitBar control={control} label={t('createAccount')} write={register} onPress={submit} />
      }
    >
      <ProfileFields control={control} />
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
      <LeaveGuard when={form.formState.isDirty} />
    </Screen>
  );
}
