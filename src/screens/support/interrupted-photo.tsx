import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { dismissInterruptedPhoto, useInterruptedPhoto } from '@/api/picking';
import { useIsLocked } from '@/api/pin';
import { Callout } from '@/components/basics/callout';
import { Camera } from '@/constants/icons';
import { useT } from '@/i18n/translate';

/** Says what became of the photo that she was adding when the app was killed, until she moves on. */
export function InterruptedPhoto(): ReactElement | null {
  const t = useT();
  const text = useInterruptedPhoto();
  const isShown = !useIsLocked() && text !== undefined;
  useFocusEffect(useCallback(() => (isShown ? dismissInterruptedPhoto : undefined), [isShown]));
  return isShown ? <Callout tone="waiting" icon={Camera} text={t(text)} spoken /> : null;
}
