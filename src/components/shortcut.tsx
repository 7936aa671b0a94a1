import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

export function Shortcut(props: { icon: Icon; label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={props.onPress} style={styles.tile}>
      <Glyph icon={props.icon} size={SIZE.iconLarge} />
      <Text type="label" color={COLORS.accent} centered>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    minWidth: SIZE.tile,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.accentSoft,
  },
});
