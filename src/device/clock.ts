import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { CLOCK_CHECK_MS } from '@/constants/timing';
import { type Instant, MINUTE_MS } from '@contract/dates';

import { correctionAfter } from './clock-error';

const listeners = new Set<() => void>();
let stopWatchingFocus: (() => void) | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let correction = 0;

function trueTime(): number {
  return Date.now() + correction;
}

/** Looks again just as the minute turns, since booking opens on the minute and seats go in seconds. */
function lookLater(): void {
  clearTimeout(timer);
  if (listeners.size > 0)
    timer = setTimeout(look, Math.min(CLOCK_CHECK_MS, MINUTE_MS - (trueTime() % MINUTE_MS)));
}

function look(): void {
  lookLater();
  listeners.forEach((listener) => listener());
}

/** Sets the screens' clock by an answer's Date header, since a cheap phone's own may be minutes off. */
export function learnServerTime(date: string, sentAt: number): void {
  const serverTime = Date.parse(date);
  correction = correctionAfter(correction, { sentAt, receivedAt: Date.now(), serverTime });
  look();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  if (listeners.size === 1) {
    lookLater();
    // No timer runs while the app is away.
    stopWatchingFocus = focusManager.subscribe(look);
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    stopWatchingFocus?.();
  };
}

/** Every start and deadline is a whole minute, so just after one stands for all of that minute. */
function thisMinute(): number {
  return Math.floor(trueTime() / MINUTE_MS) * MINUTE_MS + 1;
}

/** The only way for a screen to know the time, so that none can be left behind by it. */
export function useNow(): Instant {
  return new Date(useSyncExternalStore(subscribe, thisMinute)).toISOString();
}
