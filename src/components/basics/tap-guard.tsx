import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { TAP_GUARD_MS } from '@/constants/timing';

import { useHasPassed } from './use-has-passed';

/** For what appears under her finger. It ignores taps for a moment, and so the second of a double tap. */
export function TapGuard({
  restartOn,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { restartOn?: unknown }): ReactElement {
  const takesTaps = useHasPassed(TAP_GUARD_MS, restartOn);
  return <View style={[style, { pointerEvents: takesTaps ? 'auto' : 'none' }]}>{children}</View>;
}
