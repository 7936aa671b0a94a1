import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IdCard } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Button } from './button';
import { Callout } from './callout';

export function MembersOnlyCallout(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Callout tone="accent" text={t('errorMEMBERS_ONLY')} spoken>
      <Button
        icon={IdCard}
        label={t('membership')}
        onPress={() => navigation.navigate('Membership')}
      />
    </Callout>
  );
}
