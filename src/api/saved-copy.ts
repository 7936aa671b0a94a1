import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { OWNERS, type QueryName, STORAGE_KEYS } from '@/constants/storage';
import { SAVED_DATA_MS } from '@/constants/timing';
import { ifStorageWorks, parseStored } from '@/device/stored-json';
import { getSession, onSessionChange, viewerOf } from '@/session/store';
import { profileRecord } from '@contract/accounts';
import { activityDetailRecord, activityRecord } from '@contract/activities';
import { charityRecord } from '@contract/charity';
import { courseDetailRecord, courseRecord } from '@contract/courses';
import { membershipCardRecord } from '@contract/membership';
import { scheduleItemRecord } from '@contract/schedule';
import { ticketSummaryRecord } from '@contract/support';

import { draftRecord } from './draft';
import { queryClient } from './query-client';

function pagesOf(record: z.ZodType): z.ZodType {
  return z.object({ pages: record.array().array(), pageParams: z.string().array() });
}

/** Only these queries reach the phone's storage, and of each only the fields named here. */
const SAVED: Record<string, z.ZodType> = {
  charity: charityRecord,
  activities: pagesOf(activityRecord),
  activity: activityDetailRecord,
  courses: pagesOf(courseRecord),
  course: courseDetailRecord,
  schedule: scheduleItemRecord.array(),
  profile: profileRecord,
  membership: membershipCardRecord,
  tickets: ticketSummaryRecord.array(),
  draft: draftRecord,
} satisfies Partial<Record<QueryName, z.ZodType>>;

const entryRecord = z.object({ key: z.string().array(), savedAt: z.number(), data: z.unknown() });

function storageKey(key: QueryKey): string {
  return STORAGE_KEYS.savedPrefix + key.join('/');
}

function mayKeep([owner, name]: QueryKey): boolean {
  const session = getSession();
  if (owner === OWNERS.everyone || owner === viewerOf(session)) return true;
  return name === 'draft' && owner === session.accountId;
}

function savablePart(key: QueryKey, data: unknown): unknown {
  return mayKeep(key) ? SAVED[String(key[1])]?.safeParse(data).data : undefined;
}

function mirrorToStorage(event: QueryCacheNotifyEvent): void {
  const key: QueryKey = event.query.queryKey;
  if (event.type === 'removed') void ifStorageWorks(AsyncStorage.removeItem(storageKey(key)));
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const data = savablePart(key, event.query.state.data);
  if (data === undefined) return;
  const entry = JSON.stringify({ key, savedAt: event.query.state.dataUpdatedAt, data });
  void ifStorageWorks(AsyncStorage.setItem(storageKey(key), entry));
}

function restoreEntry(text: string | null): boolean {
  const entry = parseStored(entryRecord, text);
  const data = entry && savablePart(entry.key, entry.data);
  if (!entry || data === undefined) return false;
  // The charity's settings hold the emergency number, and so never expire.
  if (entry.key[1] !== 'charity' && Date.now() - entry.savedAt > SAVED_DATA_MS) return false;
  queryClient.setQueryData(entry.key, data, { updatedAt: entry.savedAt });
  return true;
}

/** Loads what is sound, recent and hers into the cache, and deletes the rest. */
export async function restoreSavedCopy(): Promise<void> {
  const names = (await ifStorageWorks(AsyncStorage.getAllKeys())) ?? [];
  const saved = names.filter((name) => name.startsWith(STORAGE_KEYS.savedPrefix));
  await Promise.all(
    saved.map(async (name) => {
      const text = await ifStorageWorks(AsyncStorage.getItem(name));
      if (!restoreEntry(text)) await ifStorageWorks(AsyncStorage.removeItem(name));
    }),
  );
}

/** Keeps storage in step with the cache, and both in step with who is signed in. */
export function keepSavedCopy(): () => void {
  const stopMirroring = queryClient.getQueryCache().subscribe(mirrorToStorage);
  const stopWiping = onSessionChange(() =>
    queryClient.removeQueries({ predicate: ({ queryKey }) => !mayKeep(queryKey) }),
  );
  return () => {
    stopMirroring();
    stopWiping();
  };
}
