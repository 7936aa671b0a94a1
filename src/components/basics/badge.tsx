import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '@/constants/theme';

import { Text } from './text';

/** Marks what is new. `label` is what a screen reader says for a bare number. */
export function Badge({ label, children }: { label?: string; children: string }): ReactElement {
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={styles.badge}>
      <Text type="label" color={COLORS.onAccent}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.sm, backgroundColor: COLORS.accent },
});
