import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  icon: Icon;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function Shortcut({ icon, label, disabled, onPress }: Props): ReactElement {
  const ink = disabled ? COLORS.quiet : COLORS.accent;
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.pill, disabled && styles.disabled]}
    >
      <Glyph icon={icon} color={ink} size={SIZE.iconSmall} />
      <Text type="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.accentSoft,
  },
  disabled: { backgroundColor: COLORS.disabled },
});
