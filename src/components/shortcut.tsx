import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  icon?: Icon;
  label: string;
  onPress(): void;
  /** Stands after the label. */
  children?: ReactNode;
}

export function Shortcut({ icon, label, onPress, children }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.pill}>
      {icon && <Glyph icon={icon} size={SIZE.iconSmall} />}
      <Text type="label" color={COLORS.accent}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
