import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useChangeProfile, useProfile } from '@/api/accounts';
import { submitWith, useEditing } from '@/api/forms';
import { Button } from '@/components/basics/button';
import { Loaded } from '@/components/basics/loaded';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { ProfileFields } from '@/components/forms/profile-fields';
import { Screen } from '@/components/frames/screen';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { profileDetails } from '@contract/accounts';
import { email, emailOrNone } from '@contract/fields';

const typedFields = profileDetails.omit({ language: true }).extend({ currentPassword: z.string() });

const EMPTY = { fullName: '', phone: '', nationality: '', email: '', currentPassword: '' };

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const t = useT();
  const profile = useProfile();
  const change = useChangeProfile();
  const stored = useMemo(() => profile.data && { ...EMPTY, ...profile.data }, [profile.data]);
  const hasEmail = profile.data?.email !== '';
  const schema = typedFields.extend({ email: hasEmail ? email : emailOrNone });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: stored ?? EMPTY });
  const { control } = form;
  const [typedEmail, typedPhone] = useWatch({ control, name: ['email', 'phone'] });
  const changesEmail = emailOrNone.safeParse(typedEmail).data !== profile.data?.email;
  const changesSignInPhone = !hasEmail && typedPhone !== profile.data?.phone;
  const submit = submitWith(form, useEditing(form, stored, change), () =>
    navigation.popTo('Tabs', { screen: 'Profile' }),
  );

  const title = t('editDetails');
  if (!profile.data) {
    return (
      <Screen hasBack title={title}>
        <Loaded remote={profile} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      control={control}
      write={change}
      button={{ label: t('save'), onPress: submit }}
      guardsLeaving
    >
      <ProfileFields control={control} emailHint={hasEmail ? undefined : t('emailIfAny')} />
      {(changesEmail || changesSignInPhone) && (
        <Field
          control={control}
          name="currentPassword"
          kind="password"
          label={t('currentPassword')}
          hint={t(changesEmail ? 'currentPasswordHint' : 'passwordForPhone')}
        />
      )}
      {form.formState.errors.currentPassword?.message === 'PASSWORD_TAKEN' && (
        <Button
          look="outline"
          label={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
    </FormScreen>
  );
}
