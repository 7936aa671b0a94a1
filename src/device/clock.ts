import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { CLOCK_CHECK_MS } from '@/constants/timing';
import { type Instant, MINUTE_MS } from '@contract/dates';

const listeners = new Set<() => void>();
let stopWatching: (() => void) | undefined;

function watch(): () => void {
  const look = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(look, CLOCK_CHECK_MS);
  // No timer runs while the app is away.
  const stopWatchingFocus = focusManager.subscribe(look);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopWatching = watch();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

/** Every start and deadline is a whole minute, so just after one stands for all of that minute. */
function thisMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS + 1;
}

/** The only way for a screen to know the time, so that none can be left behind by it. */
export function useNow(): Instant {
  return new Date(useSyncExternalStore(subscribe, thisMinute)).toISOString();
}
