import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { LOCK_AFTER_IDLE_MS } from '@/constants/timing';

import { trackChanges } from './changes';
import { onSessionChange } from './store';

// The unlock is held only here, in memory, so a restart always finds Support locked.

interface Lock {
  token?: string;
  /** Goes up each time that she leaves, even if Support was locked already. */
  round: number;
}

let lock: Lock = { round: 0 };
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let lastUsed = 0;
let isPicking = false;
let wasAway = false;
const changed = trackChanges();

function set(next: Lock): void {
  lock = next;
  changed.announce();
}

export function getLock(): Lock {
  return lock;
}

export const onLockChange = changed.subscribe;

export function useLock(): Lock {
  return useSyncExternalStore(onLockChange, getLock);
}

export function lockSupport(): void {
  clearTimeout(idleTimer);
  set({ round: lock.round + 1 });
}

/** Call it for whatever she touches or types in Support. */
export function noteUse(): void {
  lastUsed = Date.now();
  clearTimeout(idleTimer);
  idleTimer = setTimeout(lockSupport, LOCK_AFTER_IDLE_MS);
}

export function holdUnlock(token: string): void {
  noteUse();
  set({ ...lock, token });
}

/** The camera and the gallery are other apps. Going there is leaving only if no photo comes back. */
export async function whilePicking(
  pick: () => Promise<string | undefined>,
): Promise<string | undefined> {
  [isPicking, wasAway] = [true, false];
  let photo: string | undefined;
  try {
    photo = await pick();
    return photo;
  } finally {
    isPicking = false;
    if (wasAway && !photo) lockSupport();
  }
}

export function watchLeaving(): () => void {
  lockSupport();
  const appState = AppState.addEventListener('change', (state) => {
    wasAway ||= state === 'background';
    if (state === 'background' && !isPicking) lockSupport();
    if (state !== 'active') return;
    isPicking = false;
    // No timer runs while the app is away.
    if (Date.now() - lastUsed > LOCK_AFTER_IDLE_MS) lockSupport();
  });
  const stopWatchingSession = onSessionChange(lockSupport);
  return () => {
    clearTimeout(idleTimer);
    appState.remove();
    stopWatchingSession();
  };
}
