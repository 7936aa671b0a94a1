import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';

import { signOut, useChangeLanguage, useProfile } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { useMembership } from '@/api/membership';
import { useSchedule } from '@/api/schedule';
import { DetailFacts } from '@/components/account/detail-facts';
import { LanguagePicker } from '@/components/account/language-picker';
import { SignInInvitation } from '@/components/account/sign-in-invitation';
import { Button } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { Card } from '@/components/basics/card';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { Fact } from '@/components/basics/fact';
import { LinkRow } from '@/components/basics/link-row';
import { Loaded } from '@/components/basics/loaded';
import { Text } from '@/components/basics/text';
import { FieldFrame } from '@/components/forms/field-frame';
import { Screen } from '@/components/frames/screen';
import { CompletedCourses } from '@/components/programme/completed-courses';
import {
  ExternalLink,
  FileText,
  IdCard,
  KeyRound,
  Lock,
  LogOut,
  Mail,
  Pencil,
  Phone,
  Trash,
} from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { openOutside } from '@/device/platform';
import { useOnline } from '@/device/status';
import { LanguageWish } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import { useSession } from '@/session/store';
import type { Profile } from '@contract/accounts';

import { PushSwitch } from '../notices/push-switch';

function Details({ profile }: { profile: Profile }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const changeLanguage = useChangeLanguage();
  const membership = useMembership().data;
  return (
    <>
      <Card>
        <DetailFacts {...profile} />
        <Fact icon={Mail} label={t('email')}>
          {profile.email}
        </Fact>
        <Button
          look="outline"
          icon={Pencil}
          label={t('editDetails')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <CompletedCourses courses={useSchedule().places.courses} />
      <FieldFrame label={t('language')}>
        <LanguagePicker disabled={!isOnline} onChange={changeLanguage.mutate} />
      </FieldFrame>
      {changeLanguage.variables !== profile.language && (
        <ErrorCallout error={changeLanguage.error} />
      )}
      <PushSwitch />
      <LinkRow
        icon={IdCard}
        label={t('membership')}
        onPress={() => navigation.navigate('Membership')}
      />
      {membership && membership.status !== 'None' && (
        <LinkRow
          icon={Phone}
          label={t('emergencyContact')}
          onPress={() => navigation.navigate('EmergencyContact')}
        />
      )}
      <LinkRow icon={Lock} label={t('supportPin')} onPress={() => navigation.navigate('Pin')} />
      <LinkRow
        icon={KeyRound}
        label={t('changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </>
  );
}

function SignOutRow(): ReactElement {
  const t = useT();
  const leave = (): void => {
    signOut();
    startOver('Welcome');
  };
  return (
    <ConfirmedAction
      trigger={(ask) => <LinkRow icon={LogOut} label={t('signOut')} onPress={ask} />}
      title={t('signOutTitle')}
      confirmLabel={t('signOut')}
      onConfirm={leave}
      worksOffline
    >
      <Text>{t('signOutBody')}</Text>
    </ConfirmedAction>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useT();
  const { status } = useSession();
  const profile = useProfile();
  const charity = useCharity();
  const chooseLanguage = use(LanguageWish).choose;
  const isSignedIn = status === 'signedIn';
  return (
    <Screen title={t('profile')} onRefresh={isSignedIn ? profile.refetch : undefined}>
      {isSignedIn ? (
        <Loaded remote={profile}>{(data) => <Details profile={data} />}</Loaded>
      ) : (
        <>
          <SignInInvitation />
          <FieldFrame label={t('language')}>
            <LanguagePicker onChange={chooseLanguage} />
          </FieldFrame>
        </>
      )}
      {charity &&
        (['privacy', 'terms'] as const).map((name) => (
          <LinkRow
            key={name}
            icon={FileText}
            endIcon={ExternalLink}
            label={t(name)}
            onPress={() => openOutside(charity[`${name}Url`])}
          />
        ))}
      {/* Also after an expiry, when her draft is still on the phone. */}
      {status !== 'guest' && <SignOutRow />}
      {isSignedIn && charity && (
        <LinkRow
          icon={Trash}
          endIcon={ExternalLink}
          label={t('deleteAccount')}
          onPress={() => openOutside(charity.accountDeletionUrl)}
        >
          <Text color={COLORS.quiet}>{t('deleteAccountBody')}</Text>
        </LinkRow>
      )}
    </Screen>
  );
}
