import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useChangeProfile, useProfile } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Field } from '@/components/field';
import { LeaveGuard } from '@/components/leave-guard';
import { Loaded } from '@/components/loaded';
import { ProfileFields } from '@/components/profile-fields';
import { Screen } from '@/components/screen';
import { SignInFirst } from '@/components/sign-in-invitation';
import { SubmitBar } from '@/components/submit-bar';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';
import { profileDetails } from '@contract/accounts';
import { email } from '@contract/fields';

const schema = profileDetails.omit({ language: true }).extend({ currentPassword: z.string() });

const EMPTY = { fullName: '', phone: '', nationality: '', email: '', currentPassword: '' };

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const t = useT();
  const { status } = useSession();
  const profile = useProfile();
  const change = useChangeProfile();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: EMPTY,
    values: profile.data && { ...EMPTY, ...profile.data },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;
  const typedEmail = email.safeParse(useWatch({ control, name: 'email' })).data;
  const submit = submitWith(form, change, () => navigation.popTo('Tabs', { screen: 'Profile' }));

  if (status !== 'signedIn') return <SignInFirst hasBack title={t('editDetails')} />;
  return (
    <Screen
      hasBack
      title={t('editDetails')}
      footer={
        profile.data && (
          <SubmitBar control={control} label={t('save')} write={change} onPress={submit} />
        )
      }
    >
      <Loaded remote={profile}>
        {(saved) => (
          <>
            <ProfileFields control={control} />
            {typedEmail !== saved.email && (
              <Field
                control={control}
                name="currentPassword"
                kind="password"
                label={t('currentPassword')}
                hint={t('currentPasswordHint')}
              />
            )}
          </>
        )}
      </Loaded>
      <LeaveGuard when={hasChanges} />
    </Screen>
  );
}
