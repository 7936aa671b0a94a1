import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { RECONNECT_MS } from '@/constants/timing';
import { recheckNetwork, watchNetwork } from '@/device/network';

import { endLeftSessionsOnServer, publicApi } from './client';

/** Any answer from the server ends the offline state, which makes the screens fetch again. */
export function watchConnection(): () => void {
  let isConnected = true;
  let isProbing = false;

  async function probe(): Promise<void> {
    if (isProbing || !isConnected || onlineManager.isOnline() || !focusManager.isFocused()) return;
    isProbing = true;
    await publicApi.get('/health').catch(() => undefined);
    isProbing = false;
  }

  // Replaces the library's own listener, which believes a device that says it is online.
  onlineManager.setEventListener(() => undefined);
  const timer = setInterval(() => void probe(), RECONNECT_MS);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') recheckNetwork();
  });
  const stopEndingSessions = onlineManager.subscribe(
    (isOnline) => isOnline && endLeftSessionsOnServer(),
  );
  endLeftSessionsOnServer();
  const stopWatchingNetwork = watchNetwork((connected) => {
    isConnected = connected;
    if (connected) void probe();
    else onlineManager.setOnline(false);
  });

  return () => {
    clearInterval(timer);
    appState.remove();
    stopEndingSessions();
    stopWatchingNetwork();
  };
}
