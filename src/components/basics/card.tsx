import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Touchable } from './touchable';

interface Props {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, ...props }: Props): ReactElement {
  const Surface = props.onPress ? Touchable : View;
  return <Surface {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: SIZE.line,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
});
