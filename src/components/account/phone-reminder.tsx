import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Phone } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { Profile } from '@contract/accounts';

import { LinkRow } from '../basics/link-row';
import { Text } from '../basics/text';

/** A code can let in someone whose record has neither. */
export function hasNoWayBack(profile: Profile | undefined): boolean {
  return profile?.phone === '' && profile.email === '';
}

export function PhoneReminder({ profile }: { profile: Profile | undefined }): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  if (!hasNoWayBack(profile)) return null;
  return (
    <LinkRow
      icon={Phone}
      label={t('addPhone')}
      isNew
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Text type="small">{t('addPhoneBody')}</Text>
    </LinkRow>
  );
}
