import { type ReactElement, type ReactNode, use, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { API_URL, APP_NAME } from '@/constants/app';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { logoPath } from '@contract/pictures';

import { Row } from '../basics/layout';
import { Text } from '../basics/text';
import { CurrentCharity } from './current-charity';
import { Flower } from './flower';

function Mark(): ReactElement {
  const logoId = use(CurrentCharity)?.logoId;
  const [failedId, setFailedId] = useState<string>();
  if (!logoId || logoId === failedId)
    return <Flower size={SIZE.logo} petals={COLORS.onAccent} heart={COLORS.flowerHeart} />;
  // On white, since a logo is seldom drawn for a dark ground.
  return (
    <View aria-hidden style={styles.logoTile}>
      <Image
        alt=""
        source={{ uri: API_URL + logoPath(logoId) }}
        resizeMode="contain"
        onError={() => setFailedId(logoId)}
        style={styles.logo}
      />
    </View>
  );
}

interface Props {
  fillsScreen?: boolean;
  /** Grey, for a card that has expired. */
  isLapsed?: boolean;
  children: ReactNode;
}

/** The charity's own surface: Welcome's banner and the membership card. */
export function BrandPanel({ fillsScreen, isLapsed, children }: Props): ReactElement {
  const petals = isLapsed ? COLORS.petalOnLapsed : COLORS.petalOnAccent;
  return (
    <View style={[styles.panel, fillsScreen && styles.filling, isLapsed && styles.lapsed]}>
      <View style={styles.watermarkWindow}>
        <Flower size={SIZE.cardFlower} petals={petals} heart={petals} style={styles.watermark} />
      </View>
      <Row>
        <Mark />
        <Text type="strong" color={COLORS.onAccent}>
          {use(CurrentCharity)?.name ?? APP_NAME}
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
  lapsed: { backgroundColor: COLORS.lapsed },
  logoTile: { padding: SPACE.xs, borderRadius: RADIUS.sm, backgroundColor: COLORS.card },
  logo: { width: SIZE.logo, height: SIZE.logo },
  watermarkWindow: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: RADIUS.lg },
  watermark: { position: 'absolute', top: -SIZE.touch, right: -SIZE.touch },
});
