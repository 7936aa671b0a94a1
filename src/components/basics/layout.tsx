import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  ref?: Ref<View>;
}

export function Column({ gap = 'md', style, ...props }: Props): ReactElement {
  return <View {...props} style={[{ gap: SPACE[gap], flexShrink: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactElement {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View
      {...props}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          columnGap: SPACE[gap],
          rowGap: SPACE[gap],
          flexWrap,
        },
        style,
      ]}
    />
  );
}
