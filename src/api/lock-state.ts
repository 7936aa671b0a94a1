import type { InfiniteData } from '@tanstack/react-query';

import type { QueryName } from '@/constants/storage';
import { getLock, lockSupport, onLockChange, watchLeaving } from '@/session/support-lock';
import type { Profile } from '@contract/accounts';
import { showsWithoutPin } from '@contract/notice-kinds';
import type { Notice } from '@contract/notices';

import { ownKey } from './keys';
import { queryClient } from './query-client';

export function hasPin(): boolean {
  return queryClient.getQueryData<Profile>(ownKey('profile'))?.hasPin ?? false;
}

export function isLocked(): boolean {
  return hasPin() && !getLock().token;
}

export function setHasPin(value: boolean): void {
  // An answer that is on its way may be from before.
  void queryClient.cancelQueries({ queryKey: ownKey('profile') });
  queryClient.setQueryData<Profile>(
    ownKey('profile'),
    (profile) => profile && { ...profile, hasPin: value },
  );
}

/** The server wants a PIN: it was set on another phone, or the unlock has run out. */
export function learnOfPin(): void {
  setHasPin(true);
  lockSupport();
}

const OF_TICKETS: unknown[] = ['tickets', 'thread', 'photo'] satisfies QueryName[];

function forgetTickets(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => OF_TICKETS.includes(queryKey[1]) });
  const notices = queryClient.getQueryData<InfiniteData<Notice[]>>(ownKey('notices'));
  if (!notices || notices.pages.flat().every(showsWithoutPin)) return;
  const pages = notices.pages.map((page) => page.filter(showsWithoutPin));
  queryClient.setQueryData(ownKey('notices'), { ...notices, pages });
}

/** Drops all that the phone holds of her tickets when Support locks, and when it first gets a PIN. */
export function keepTicketsBehindLock(): () => void {
  let [hadPin, wasLocked] = [false, false];
  const check = (): void => {
    const isDue = (hasPin() && !hadPin) || (isLocked() && !wasLocked);
    [hadPin, wasLocked] = [hasPin(), isLocked()];
    if (isDue) forgetTickets();
  };
  check();
  const stops = [watchLeaving(), onLockChange(check), queryClient.getQueryCache().subscribe(check)];
  return () => stops.forEach((stop) => stop());
}
