import { OWNERS, type QueryName } from '@/constants/storage';
import { getSession, viewerOf } from '@/session/store';

/** Names the owner first, so that one account's data cannot be read as another's. */
export type Key = readonly [owner: string, name: QueryName, ...rest: unknown[]];

export function sharedKey(name: QueryName, ...rest: unknown[]): Key {
  return [OWNERS.everyone, name, ...rest];
}

/** For what she has not sent, which is still hers while her session has expired. */
export function keptKey(name: QueryName, ...rest: unknown[]): Key {
  return [getSession().accountId ?? OWNERS.guest, name, ...rest];
}

export function ownKey(name: QueryName, ...rest: unknown[]): Key {
  return [viewerOf(getSession()), name, ...rest];
}
