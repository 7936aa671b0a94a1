import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { X } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE, TONES } from '@/constants/theme';
import { useT } from '@/i18n/translate';

import { Glyph } from '../basics/glyph';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

/** One tap, with no question. */
export function QuickExit({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.exit}>
      <Glyph icon={X} color={COLORS.text} size={SIZE.iconSmall} />
      <Text type="label">{useT()('quickExit')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  exit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    alignSelf: 'flex-start',
    maxWidth: SIZE.exitWidth,
    marginLeft: 'auto',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: TONES.plain.fill,
  },
});
