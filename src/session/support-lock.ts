import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { HANDOVER_MS, LOCK_AFTER_IDLE_MS } from '@/constants/timing';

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
/** Set while the phone asks her for a permission or a photo. */
let errand: { wasAway: boolean; cameBackAt?: number } | undefined;
let errandEndedAwayAt: number | undefined;
let isAway = false;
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

/**
 * The camera, the gallery and Android's question about a permission each put the app in the
 * background. That is leaving only if `work` gives undefined, as when someone backs out of the camera.
 */
export async function withoutLocking<Result>(work: () => Promise<Result>): Promise<Result> {
  const own = (errand = { wasAway: false });
  try {
    const result = await work();
    if (own.wasAway && result === undefined) lockSupport();
    return result;
  } finally {
    if (errand === own) errand = undefined;
    if (isAway) errandEndedAwayAt = Date.now();
  }
}

function isLongAgo(time: number | undefined): boolean {
  return time !== undefined && Date.now() - time > HANDOVER_MS;
}

function onBackground(): void {
  isAway = true;
  // An errand's steps follow one another at once. An old browser never tells of one that she gave up.
  if (!errand || isLongAgo(errand.cameBackAt)) lockSupport();
  else errand.wasAway = true;
}

function onActive(): void {
  // No timer runs while the app is away.
  if (Date.now() - lastUsed > LOCK_AFTER_IDLE_MS || isLongAgo(errandEndedAwayAt)) lockSupport();
  if (errand && isAway) errand.cameBackAt = Date.now();
  [isAway, errandEndedAwayAt] = [false, undefined];
}

export function watchLeaving(): () => void {
  lockSupport();
  [errand, isAway] = [undefined, false];
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') onBackground();
    if (state === 'active') onActive();
  });
  const stopWatchingSession = onSessionChange(lockSupport);
  return () => {
    clearTimeout(idleTimer);
    appState.remove();
    stopWatchingSession();
  };
}
