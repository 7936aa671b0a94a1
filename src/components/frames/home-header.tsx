import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bell } from '@/constants/icons';
import { COLORS, SIZE, SPACE } from '@/constants/theme';
import { useT } from '@/i18n/translate';
import type { MembershipStatus } from '@contract/membership';

import { Badge } from '../basics/badge';
import { Glyph } from '../basics/glyph';
import { Row } from '../basics/layout';
import { MembershipChip } from '../basics/status-chips';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { ScreenTitle } from './screen';

interface Props {
  greeting: string;
  status: MembershipStatus | undefined;
  unread: number;
}

export function HomeHeader({ greeting, status, unread }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View>
      <ScreenTitle>{greeting}</ScreenTitle>
      <Row wrap style={styles.links}>
        <Touchable onPress={() => navigation.navigate('Membership')} style={styles.link}>
          <Text type="label" color={COLORS.quiet}>
            {t('membership')}
          </Text>
          {status && <MembershipChip status={status} />}
        </Touchable>
        <Touchable onPress={() => navigation.navigate('Updates')} style={styles.link}>
          <Glyph icon={Bell} size={SIZE.iconSmall} />
          <Text type="label" color={COLORS.accent}>
            {t('updates')}
          </Text>
          {unread > 0 && <Badge label={t('unread', { count: unread })}>{String(unread)}</Badge>}
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', rowGap: 0, marginBottom: -SPACE.sm },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
});
