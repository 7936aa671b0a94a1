import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

import { OWNERS, STORAGE_KEYS } from '@/constants/storage';
import { ifStorageWorks, parseStored } from '@/device/stored-json';
import { deleteTokens, readTokens, writeTokens } from '@/device/token-storage';
import { type Tokens, tokensRecord } from '@contract/accounts';

import { GUEST, reduceSession, type Session, type SessionEvent } from './reducer';

let session = GUEST;
let tokens: Tokens | undefined;
let saving: Promise<unknown> = Promise.resolve();
const listeners = new Set<() => void>();

/** Each sign-in is a new object, so `===` tells whether it is still the same one. */
export function getSession(): Session {
  return session;
}

export function getTokens(): Tokens | undefined {
  return tokens;
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSession(): Session {
  return useSyncExternalStore(onSessionChange, getSession);
}

/** Whose data may be shown. */
export function viewerOf({ status, accountId }: Session): string {
  return status === 'signedIn' && accountId ? accountId : OWNERS.guest;
}

// In turn, so that an earlier save cannot land after a sign-out's wipe.
function save(work: () => Promise<void>): Promise<unknown> {
  return (saving = saving.then(() => ifStorageWorks(work())));
}

export function replaceTokens(next: Tokens | undefined): Promise<unknown> {
  tokens = next;
  return save(() => (next ? writeTokens(JSON.stringify(next)) : deleteTokens()));
}

function dispatch(event: SessionEvent): void {
  const { accountId } = (session = reduceSession(session, event));
  void save(() =>
    accountId
      ? AsyncStorage.setItem(STORAGE_KEYS.account, accountId)
      : AsyncStorage.removeItem(STORAGE_KEYS.account),
  );
  if (session.status !== 'signedIn') void replaceTokens(undefined);
  for (const listener of listeners) listener();
}

export async function restoreSession(): Promise<void> {
  const [accountId, stored] = await Promise.all([
    ifStorageWorks(AsyncStorage.getItem(STORAGE_KEYS.account)),
    ifStorageWorks(readTokens()),
  ]);
  tokens = parseStored(tokensRecord, stored);
  dispatch({ type: 'restored', accountId, hasTokens: tokens !== undefined });
}

export function startSession(accountId: string, issued: Tokens): void {
  void replaceTokens(issued);
  dispatch({ type: 'signedIn', accountId });
}

export function expireSession(): void {
  dispatch({ type: 'expired' });
}

export function endSession(): void {
  dispatch({ type: 'signedOut' });
}
