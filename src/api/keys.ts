import { OWNERS } from '@/constants/storage';
import { getSession, viewerOf } from '@/session/store';

/** Names the owner first, so that one account's data cannot be read as another's. */
export type Key = readonly [owner: string, name: string, ...rest: unknown[]];

export function sharedKey(name: string, ...rest: unknown[]): Key {
  return [OWNERS.everyone, name, ...rest];
}

export function ownKey(name: string, ...rest: unknown[]): Key {
  return [viewerOf(getSession()), name, ...rest];
}
