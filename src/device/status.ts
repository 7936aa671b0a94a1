import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the phone has no network, or the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useAppInView(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
