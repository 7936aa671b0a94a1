import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZE } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...props }: Props): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        { minHeight: SIZE.touch, minWidth: SIZE.touch },
        style,
        pressed && { opacity: OPACITY.pressed },
      ]}
    />
  );
}
