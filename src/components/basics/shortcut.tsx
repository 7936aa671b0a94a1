import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

export function Shortcut(props: { icon: Icon; label: string; onPress(): void }): ReactElement {
  return (
    <Touchable onPress={props.onPress} style={styles.pill}>
      <Glyph icon={props.icon} size={SIZE.iconSmall} />
      <Text type="label" color={COLORS.accent}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.accentSoft,
  },
});
