import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useChangeLanguage, useProfile } from '@/api/accounts';
import { useCharity } from '@/api/charity';
import { useMembership } from '@/api/membership';
import { usePast } from '@/api/past';
import { DetailFacts } from '@/components/account/detail-facts';
import { LanguagePicker } from '@/components/account/language-picker';
import { hasNoWayBack, PhoneReminder } from '@/components/account/phone-reminder';
import { Button } from '@/components/basics/button';
import { ErrorCallout } from '@/components/basics/callout';
import { Card } from '@/components/basics/card';
import { Fact } from '@/components/basics/fact';
import { LinkRow } from '@/components/basics/link-row';
import { Loaded } from '@/components/basics/loaded';
import { Text } from '@/components/basics/text';
import { FieldFrame } from '@/components/forms/field-frame';
import { Screen } from '@/components/frames/screen';
import { CompletedCourses } from '@/components/programme/completed-courses';
import { ExternalLink, IdCard, Lock, Mail, Pencil, Phone } from '@/constants/icons';
import { KeyRound, Smartphone, Trash } from '@/constants/rare-icons';
import { COLORS } from '@/constants/theme';
import { openOutside } from '@/device/platform';
import { useOnline } from '@/device/status';
import { useT } from '@/i18n/translate';
import type { Profile } from '@contract/accounts';

import { NewsPushSwitch, PushSwitch } from '../notices/push-switch';
import { DocumentRows, SignOutRow } from './profile-rows';

function Details({ profile }: { profile: Profile }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const changeLanguage = useChangeLanguage();
  const membership = useMembership().data;
  return (
    <>
      <PhoneReminder profile={profile} />
      <Card>
        <DetailFacts {...profile} />
        {profile.email !== '' && (
          <Fact icon={Mail} label={t('email')}>
            {profile.email}
          </Fact>
        )}
        <Button
          look="outline"
          icon={Pencil}
          label={t('editDetails')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <CompletedCourses courses={usePast().places.courses} />
      <FieldFrame label={t('language')}>
        <LanguagePicker disabled={!isOnline} onChange={changeLanguage.mutate} />
      </FieldFrame>
      {changeLanguage.variables !== profile.language && (
        <ErrorCallout error={changeLanguage.error} />
      )}
      <PushSwitch />
      <NewsPushSwitch profile={profile} />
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
      <LinkRow
        icon={Smartphone}
        label={t('signIns')}
        onPress={() => navigation.navigate('SignIns')}
      />
    </>
  );
}

export function OwnProfileScreen(): ReactElement {
  const t = useT();
  const profile = useProfile();
  const charity = useCharity();
  return (
    <Screen title={t('profile')} onRefresh={profile.refetch}>
      <Loaded remote={profile}>{(data) => <Details profile={data} />}</Loaded>
      <DocumentRows />
      <SignOutRow isFinal={hasNoWayBack(profile.data)} />
      {charity && (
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
