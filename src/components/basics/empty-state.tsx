import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, RADIUS, SIZE, SPACE } from '@/constants/theme';

import { Glyph } from './glyph';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  icon: Icon;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, text, children }: Props): ReactElement {
  return (
    <Column style={styles.state}>
      <View style={styles.emblem}>
        <Glyph icon={icon} size={SIZE.iconLarge} />
      </View>
      <Text centered>{text}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.lg },
  emblem: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.emblem,
    height: SIZE.emblem,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.accentSoft,
  },
});
