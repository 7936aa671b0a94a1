import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FLOWER } from '@/constants/theme';

interface Props {
  size: number;
  petals: string;
  heart: string;
  style?: StyleProp<ViewStyle>;
}

/** The app's mark. */
export function Flower({ size, petals, heart, style }: Props): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={FLOWER.viewBox}>
        {FLOWER.angles.map((angle) => (
          <Path key={angle} d={FLOWER.petal} fill={petals} transform={`rotate(${angle})`} />
        ))}
        <Circle r={FLOWER.heartRadius} fill={heart} />
      </Svg>
    </View>
  );
}
