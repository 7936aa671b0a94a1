import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { INVITATION_PICTURE } from '@/constants/categories';
import { CalendarDays, IdCard } from '@/constants/icons';
import { COLORS, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Card } from '../basics/card';
import { Column } from '../basics/layout';
import { LinkRow } from '../basics/link-row';
import { Text } from '../basics/text';
import { Cover } from '../programme/cover';

/** Stands where her next day out will be. */
export function InvitationToBook({ hasCover }: { hasCover: boolean }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {hasCover && <Cover listing={INVITATION_PICTURE} style={styles.cover} />}
      <Column style={styles.words}>
        <Column gap="xxs">
          <Text type="heading">{t('bookInvitation')}</Text>
          <Text color={COLORS.quiet}>{t('nothingBooked')}</Text>
        </Column>
        <Button
          icon={CalendarDays}
          label={t('findActivities')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Activities' })}
        />
      </Column>
    </Card>
  );
}

export function InvitationToJoin(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={IdCard}
      label={t('joinInvitation')}
      onPress={() => navigation.navigate('Membership')}
    >
      <Text type="small" color={COLORS.quiet}>
        {t('joinInvitationBody')}
      </Text>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { borderRadius: 0 },
  words: { padding: SPACE.md },
});
