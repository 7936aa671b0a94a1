import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Flower } from './flower';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  name: string;
  fillsScreen?: boolean;
  children: ReactNode;
}

/** The charity's own surface: Welcome's banner and the membership card. */
export function BrandPanel({ name, fillsScreen, children }: Props): ReactElement {
  return (
    <View style={[styles.panel, fillsScreen && styles.filling]}>
      <View style={styles.watermarkWindow}>
        <Flower
          size={SIZE.cardFlower}
          petals={COLORS.petalOnAccent}
          heart={COLORS.petalOnAccent}
          style={styles.watermark}
        />
      </View>
      <Row>
        <Flower size={SIZE.logo} petals={COLORS.onAccent} heart={COLORS.flowerHeart} />
        <Text type="strong" color={COLORS.onAccent}>
          {name}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-between',
    gap: SPACE.md,
    minHeight: SIZE.membershipCard,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.accent,
  },
  filling: { flexGrow: 1 },
  watermarkWindow: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADIUS.lg },
  watermark: { position: 'absolute', top: -SIZE.touch, right: -SIZE.touch },
});
