import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

import { OWNERS, STORAGE_KEYS } from '@/constants/storage';
import { readSecret, writeSecret } from '@/device/keychain';
import { ifStorageWorks, parseStored } from '@/device/stored-json';
import { type Tokens, tokensRecord } from '@contract/accounts';

import { trackChanges } from './changes';
import { inTurn } from './in-turn';
import { noteLeftSession } from './left-sessions';
import { GUEST, reduceSession, type Session, type SessionEvent } from './reducer';

let session = GUEST;
let tokens: Tokens | undefined;
const changed = trackChanges();

/** Each sign-in is a new object, so `===` tells whether it is still the same one. */
export function getSession(): Session {
  return session;
}

export function getTokens(): Tokens | undefined {
  return tokens;
}

export const onSessionChange = changed.subscribe;

export function useSession(): Session {
  return useSyncExternalStore(onSessionChange, getSession);
}

/** Whose data may be shown. */
export function viewerOf({ status, accountId }: Session): string {
  return status === 'signedIn' && accountId ? accountId : OWNERS.guest;
}

export function replaceTokens(next: Tokens | undefined): Promise<unknown> {
  tokens = next;
  return inTurn(() => writeSecret(STORAGE_KEYS.tokens, next ? JSON.stringify(next) : null));
}

function dispatch(event: SessionEvent): void {
  const { accountId } = (session = reduceSession(session, event));
  void inTurn(() =>
    accountId
      ? AsyncStorage.setItem(STORAGE_KEYS.account, accountId)
      : AsyncStorage.removeItem(STORAGE_KEYS.account),
  );
  if (session.status !== 'signedIn') void replaceTokens(undefined);
  changed.announce();
}

/** False if it could not be read whose phone this is. She is then a guest, and nothing is deleted. */
export async function restoreSession(): Promise<boolean> {
  const [accountId, stored] = await Promise.all([
    ifStorageWorks(AsyncStorage.getItem(STORAGE_KEYS.account)),
    ifStorageWorks(readSecret(STORAGE_KEYS.tokens)),
  ]);
  [session, tokens] = [GUEST, undefined];
  if (accountId === undefined) return false;
  tokens = parseStored(tokensRecord, stored);
  // A keychain that fails has not said that her tokens are gone.
  dispatch({
    type: 'restored',
    accountId,
    hasTokens: tokens !== undefined || stored === undefined,
  });
  return true;
}

/** For a session that started without its tokens. False if the keychain still fails. */
export async function readTokensAgain(): Promise<boolean> {
  const asked = session;
  const stored = await ifStorageWorks(readSecret(STORAGE_KEYS.tokens));
  if (stored === undefined) return false;
  if (session !== asked) return true;
  tokens ??= parseStored(tokensRecord, stored);
  if (!tokens) expireSession();
  return true;
}

/** Another tab of this browser may have replaced a token that the server now rejects. */
export async function storedTokensOtherThan(refreshToken: string): Promise<Tokens | undefined> {
  const stored = parseStored(tokensRecord, await inTurn(() => readSecret(STORAGE_KEYS.tokens)));
  return stored?.refreshToken === refreshToken ? undefined : stored;
}

function leave(): void {
  if (tokens) void noteLeftSession(tokens.refreshToken);
}

export function startSession(accountId: string, issued: Tokens): void {
  leave();
  void replaceTokens(issued);
  dispatch({ type: 'signedIn', accountId });
}

export function expireSession(): void {
  dispatch({ type: 'expired' });
}

export function endSession(): void {
  leave();
  dispatch({ type: 'signedOut' });
}
