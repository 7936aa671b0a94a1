import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ART } from '@/constants/categories';
import { CircleCheck } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { announce } from '@/device/platform';

import { Glyph } from '../basics/glyph';
import { Column, Row } from '../basics/layout';
import { Text } from '../basics/text';

interface Props {
  headline: string;
  /** What it is for, and whose it is. */
  details: string;
  children: ReactNode;
}

/** What she has in hand once a seat is hers. */
export function SeatStub({ headline, details, children }: Props): ReactElement {
  useEffect(() => announce(headline), [headline]);
  return (
    <View>
      <Row gap="md" style={styles.head}>
        <Glyph icon={CircleCheck} color={COLORS.flowerHeart} size={SIZE.logo} />
        <Column gap="xxs">
          <Text role="alert" type="heading" color={COLORS.onAccent}>
            {headline}
          </Text>
          <Text type="small" color={COLORS.onAccentQuiet}>
            {details}
          </Text>
        </Column>
      </Row>
      <View style={styles.tear}>
        {Array.from({ length: ART.stubHoles }, (_, hole) => (
          <View key={hole} style={styles.hole} />
        ))}
      </View>
      <Column style={styles.body}>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // Their rounded corners meet in the notches of a torn ticket.
  head: { padding: SPACE.lg, borderRadius: RADIUS.md, backgroundColor: COLORS.accent },
  body: { padding: SPACE.lg, borderRadius: RADIUS.md, backgroundColor: COLORS.accentSoft },
  tear: {
    marginHorizontal: RADIUS.md,
    marginVertical: -SIZE.bar / 2,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  hole: {
    width: SIZE.bar,
    height: SIZE.bar,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.page,
  },
});
