import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { coveredStyle, TAB_BAR_ROLE, TAB_ROLE } from '@/device/platform';

import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';

/** Each tab is as wide as its word, and the bar wraps, so no label is ever cut. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View
      {...TAB_BAR_ROLE}
      style={[styles.bar, { paddingBottom: insets.bottom }, isCovered && coveredStyle]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title = name, tabBarIcon } = descriptors[key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? COLORS.accent : COLORS.quiet;
        const open = (): void => {
          // The event takes a tab that is already open back to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!focused) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={focused}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.pill, focused && styles.focused]}>
              {tabBarIcon?.({ focused, color, size: SIZE.iconLarge })}
            </View>
            <Text type="tab" color={color}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: SIZE.line,
    borderTopColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', padding: SPACE.xxs, paddingVertical: SPACE.xs },
  pill: {
    alignItems: 'center',
    width: SIZE.tabPill,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  focused: { backgroundColor: COLORS.accentSoft },
});
