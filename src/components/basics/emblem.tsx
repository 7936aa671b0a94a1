import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '@/constants/icons';
import { RADIUS, SIZE, type Tone, TONES } from '@/constants/theme';

import { Glyph } from './glyph';

/** An icon on a tinted disc, at the start of a row. */
export function Emblem({ icon, tone = 'accent' }: { icon: Icon; tone?: Tone }): ReactElement {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Glyph icon={icon} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.badge,
    height: SIZE.badge,
    borderRadius: RADIUS.round,
  },
});
