import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the phone has no network, or the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** True while the app is in front and this screen is on top. */
export function useScreenInView(): boolean {
  const isOnTop = useIsFocused();
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused()) && isOnTop;
}
