import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Icon } from '@/constants/icons';
import { COLORS, SIZE } from '@/constants/theme';

interface Props {
  icon: Icon;
  color?: string;
  size?: number;
}

/** An icon always stands beside a word, so screen readers skip it. */
export function Glyph({
  icon: Shape,
  color = COLORS.accent,
  size = SIZE.icon,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Shape color={color} size={size} />
    </View>
  );
}
