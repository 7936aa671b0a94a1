import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IdCard } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Callout } from '../basics/callout';
import { Text } from '../basics/text';

export function MembersOnlyCallout({ hasApplied }: { hasApplied: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Callout tone="accent" text={t('errorMEMBERS_ONLY')} spoken>
      {hasApplied && <Text>{t('applicationWaiting')}</Text>}
      <Button
        icon={IdCard}
        label={t('membership')}
        onPress={() => navigation.navigate('Membership')}
      />
    </Callout>
  );
}
