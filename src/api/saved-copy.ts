import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';

import { OWNERS, type QueryName, STORAGE_KEYS } from '@/constants/storage';
import { SAVED_DATA_MS } from '@/constants/timing';
import { onSavedElsewhere } from '@/device/platform';
import { ifStorageWorks, parseStored } from '@/device/stored-json';
import { getSession, onSessionChange, viewerOf } from '@/session/store';
import { profileRecord } from '@contract/accounts';
import { addDays } from '@contract/dates';
import { membershipCardRecord, statusOn } from '@contract/membership';

import { hasPin, learnOfPin } from './lock-state';
import { learnFromCache } from './newest';
import { queryClient } from './query-client';
import { type Entry, entryRecord, inTodaysFormat, SAVED } from './saved-formats';

function storageKey(key: QueryKey): string {
  return STORAGE_KEYS.savedPrefix + key.join('/');
}

const OUTLASTS_EXPIRY: unknown[] = [
  'draft',
  'unsentReply',
  'outbox',
  'tally',
] satisfies QueryName[];

function mayKeep([owner, name]: QueryKey): boolean {
  const session = getSession();
  if (owner === OWNERS.everyone || owner === viewerOf(session)) return true;
  return OUTLASTS_EXPIRY.includes(name) && owner === session.accountId;
}

function savablePart(key: QueryKey, data: unknown): unknown {
  return mayKeep(key) ? SAVED[String(key[1])]?.safeParse(data).data : undefined;
}

function save({ queryKey: key, state }: Query): void {
  const data = savablePart(key, state.data);
  if (data === undefined || (key[1] === 'tickets' && hasPin())) return;
  const entry = JSON.stringify({ key, savedAt: state.dataUpdatedAt, data });
  void ifStorageWorks(AsyncStorage.setItem(storageKey(key), entry));
}

// What came from storage is not written back: by then the other tab may have typed on.
let isFollowing = false;

function mirrorToStorage(event: QueryCacheNotifyEvent): void {
  if (isFollowing) return;
  const isNewData = event.type === 'updated' && event.action.type === 'success';
  // Null stands for a record that the server no longer has.
  if (event.type === 'removed' || (isNewData && event.query.state.data === null)) {
    void ifStorageWorks(AsyncStorage.removeItem(storageKey(event.query.queryKey)));
  } else if (isNewData) save(event.query);
}

function hasValidCard(entries: Entry[]): boolean {
  const saved = entries.find(({ key }) => key[1] === 'membership' && mayKeep(key));
  const card = membershipCardRecord.safeParse(saved?.data).data;
  // By yesterday's date, which is safe in any zone. The screen itself goes by the charity's.
  return (
    card !== undefined &&
    statusOn(card, addDays(new Date().toISOString().slice(0, 10), -1)) === 'Active'
  );
}

function isProfileWithPin(key: readonly unknown[], data: unknown): boolean {
  return key[1] === 'profile' && Boolean(profileRecord.safeParse(data).data?.hasPin);
}

/** What is kept however old it is. */
function ageless(entries: Entry[]): string[] {
  // The charity's settings hold the emergency number, and her profile the name on her card.
  const names: QueryName[] = ['charity'];
  if (getSession().status === 'signedIn') names.push('draft');
  // Without it, the phone would not know to keep her drafts behind the PIN.
  if (entries.some(({ key, data }) => isProfileWithPin(key, data))) names.push('profile');
  if (hasValidCard(entries)) names.push('membership', 'profile');
  return names;
}

/** Loads what is sound, recent and hers into the cache, and deletes the rest if it may. */
export async function restoreSavedCopy(mayDelete: boolean): Promise<void> {
  const names = ((await ifStorageWorks(AsyncStorage.getAllKeys())) ?? []).filter((name) =>
    name.startsWith(STORAGE_KEYS.savedPrefix),
  );
  const texts = await Promise.all(names.map((name) => ifStorageWorks(AsyncStorage.getItem(name))));
  const entries = texts.flatMap((text) => parseStored(entryRecord, text) ?? []);
  const keptForGood = ageless(entries);

  const restored = new Set<string>();
  for (const entry of entries) {
    const { key, savedAt, data: stored } = inTodaysFormat(entry, entries);
    const data = savablePart(key, stored);
    const isTooOld = Date.now() - savedAt > SAVED_DATA_MS && !keptForGood.includes(key[1] ?? '');
    if (data === undefined || isTooOld) continue;
    queryClient.setQueryData(key, data, { updatedAt: savedAt });
    restored.add(storageKey(key));
  }
  learnFromCache();

  // What could not be read may be sound, and readable next time.
  const unwanted = names.filter((name, index) => texts[index] !== undefined && !restored.has(name));
  if (mayDelete && unwanted.length > 0) await ifStorageWorks(AsyncStorage.multiRemove(unwanted));
}

/** A draft, or this tab would save its older text over the other's, and a new PIN. The server settles the rest. */
function followOtherTab(name: string, text: string | null): void {
  const key = name.slice(STORAGE_KEYS.savedPrefix.length).split('/');
  const entry = parseStored(entryRecord, text);
  if (!hasPin() && isProfileWithPin(key, entry?.data)) learnOfPin();
  if (key[1] !== 'draft') return;
  const data = entry && savablePart(key, entry.data);
  isFollowing = true;
  if (data) queryClient.setQueryData(key, data);
  else if (text === null) queryClient.removeQueries({ queryKey: key, exact: true });
  isFollowing = false;
}

/** Keeps storage in step with the cache, and both in step with who is signed in. */
export function keepSavedCopy(): () => void {
  const stopMirroring = queryClient.getQueryCache().subscribe(mirrorToStorage);
  const stopWiping = onSessionChange(() =>
    queryClient.removeQueries({ predicate: ({ queryKey }) => !mayKeep(queryKey) }),
  );
  const stopFollowing = onSavedElsewhere(followOtherTab);
  return () => {
    stopFollowing();
    stopMirroring();
    stopWiping();
  };
}
