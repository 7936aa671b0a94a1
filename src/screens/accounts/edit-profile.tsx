import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useChangeProfile, useProfile } from '@/api/accounts';
import { submitWith, useEditing } from '@/api/forms';
import { Loaded } from '@/components/basics/loaded';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { ProfileFields } from '@/components/forms/profile-fields';
import { Screen } from '@/components/frames/screen';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { profileDetails } from '@contract/accounts';
import { email } from '@contract/fields';

const schema = profileDetails.omit({ language: true }).extend({ currentPassword: z.string() });

const EMPTY = { fullName: '', phone: '', nationality: '', email: '', currentPassword: '' };

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const t = useT();
  const profile = useProfile();
  const change = useChangeProfile();
  const stored = useMemo(() => profile.data && { ...EMPTY, ...profile.data }, [profile.data]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: stored ?? EMPTY });
  const { control } = form;
  const typedEmail = email.safeParse(useWatch({ control, name: 'email' })).data;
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
      <ProfileFields control={control} />
      {typedEmail !== profile.data.email && (
        <Field
          control={control}
          name="currentPassword"
          kind="password"
          label={t('currentPassword')}
          hint={t('currentPasswordHint')}
        />
      )}
    </FormScreen>
  );
}
