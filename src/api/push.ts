import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { PUSH_CHOICES, PUSH_TOKEN_TIMEOUT_MS, type PushChoice } from '@/constants/push';
import { STORAGE_KEYS } from '@/constants/storage';
import {
  askPushPermission,
  readPushPermission,
  subscribeToPush,
  unsubscribeFromPush,
} from '@/device/push';
import { ifStorageWorks } from '@/device/stored-json';
import { trackChanges } from '@/session/changes';
import type { Session } from '@/session/reducer';
import { getSession, onSessionChange } from '@/session/store';
import type { PushPermission } from '@/types/push';

import { api } from './client';

export interface PushState {
  /** Undefined until it has been read. */
  permission?: PushPermission;
  choice?: PushChoice;
  /** She wants them, and the server could not be given a token. */
  hasFailed?: boolean;
}

let state: PushState = {};
const changed = trackChanges();
/** What the server is known to hold, so that it is told once a launch. */
let settled: { session: Session; isOn: boolean } | undefined;
let lastStep: Promise<unknown> = Promise.resolve();

function update(changes: PushState): void {
  state = { ...state, ...changes };
  changed.announce();
}

function inTime(work: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PUSH_TOKEN_TIMEOUT_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** In turn, so that ending one account's subscription cannot undo the next account's. */
function step(work: () => Promise<unknown>): void {
  lastStep = lastStep.then(() => inTime(work())).catch(() => update({ hasFailed: true }));
}

async function serverKey(): Promise<string> {
  return (await api.get<{ publicKey: string }>('/me/push-key')).data.publicKey;
}

/** Brings the server in line with her choice and the phone's permission, whichever has changed. */
async function settle(): Promise<void> {
  // Read each time, since another tab may have changed it.
  const stored = await ifStorageWorks(AsyncStorage.getItem(STORAGE_KEYS.push));
  if (stored !== undefined) update({ choice: PUSH_CHOICES.find((choice) => choice === stored) });
  update({ permission: await readPushPermission() });
  const [session, isOn] = [getSession(), isPushOn(state)];
  if (session.status !== 'signedIn' || !state.choice) return;
  if (settled?.session === session && settled.isOn === isOn) return;
  settled = undefined;
  if (isOn) {
    const address = await subscribeToPush(serverKey);
    if (session !== getSession() || !isPushOn(state)) return;
    await api.post('/me/push-token', address);
  } else await api.delete('/me/push-token');
  settled = { session, isOn };
  update({ hasFailed: false });
}

export function isPushOn({ choice, permission }: PushState): boolean {
  return choice === 'on' && permission === 'granted';
}

/** Whether to offer them: once, and only if a yes could work. */
export function mayOfferPush({ choice, permission }: PushState): boolean {
  return !choice && (permission === 'askable' || permission === 'granted');
}

function choose(choice: PushChoice | undefined, permission = state.permission): void {
  update({ choice, permission, hasFailed: false });
  const { push } = STORAGE_KEYS;
  void ifStorageWorks(choice ? AsyncStorage.setItem(push, choice) : AsyncStorage.removeItem(push));
  step(settle);
}

/** The server may not be in reach for days, so the phone stops listening by itself. */
function stopListening(): void {
  if (state.choice !== 'on') return;
  settled = undefined;
  step(() => unsubscribeFromPush().catch(() => undefined));
}

/** Her yes stands if the phone says no, and takes effect once she allows it in its settings. */
export async function turnPushOn(channelName: string): Promise<void> {
  choose('on', await askPushPermission(channelName).catch(() => undefined));
}

export function turnPushOff(): void {
  stopListening();
  choose('off');
}

/** Tries at each launch and sign-in, on coming back to the app, and when the signal returns. */
export function keepPushRegistered(): () => void {
  [state, settled] = [{}, undefined];
  step(settle);
  const stops = [
    onSessionChange(() => {
      stopListening();
      // One person's no is not the next one's, who is asked for herself.
      if (state.choice === 'off' && getSession().status === 'guest') choose(undefined);
      else step(settle);
    }),
    ...[focusManager, onlineManager].map((manager) =>
      manager.subscribe((isBack) => isBack && step(settle)),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

export function usePush(): PushState {
  return useSyncExternalStore(changed.subscribe, () => state);
}
