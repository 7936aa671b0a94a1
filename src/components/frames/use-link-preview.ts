import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { endLinkPreview } from '@/device/opening-link';
import { useOnline } from '@/device/status';
import type { Remote } from '@/types/remote';

/** A shared link's plain text covers the screen until that has something to show, or is left. */
export function useLinkPreviewUntil({ data, error }: Remote<unknown>): void {
  const [isFocused, isOnline] = [useIsFocused(), useOnline()];
  const isWaiting = isFocused && isOnline && data === undefined && !error;
  useEffect(() => (isWaiting ? endLinkPreview : endLinkPreview()), [isWaiting]);
}
