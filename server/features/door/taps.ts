// Runs in the browser. Taps outlast their tab, so they hold ids alone, and are kept for whoever made
// them: on a shared phone, cash must not be recorded as taken by the next person to sign in.

import { TAP_KEPT_MS } from '@contract/back-office-storage';

const PREFIX = 'doorTaps ';

/** A tap that the server has not answered yet. */
export interface Tap {
  lineId: string;
  action: string;
  /** `was` and `wasPaid` are what her line showed before the tap. */
  fields: Record<string, string>;
}

interface Kept {
  /** By these two the server knows which taps are this list's, and their order. */
  listId: string;
  count: number;
  lastTapAt: number;
  taps: Tap[];
}

export interface TapQueue {
  /** Oldest first. */
  list(): Tap[];
  /** The oldest, also if another tab of this list has made it. */
  next(): Tap | undefined;
  add(tap: Tap): void;
  remove(tap: Tap): void;
}

/**
 * Keeps only the last tap on each button, with what the line showed before the first. Even a tap
 * and its undo are sent, since the tap may have arrived although its answer did not.
 */
function withTap(waiting: Tap[], tap: Tap): Tap[] {
  const earlier = waiting.find(
    ({ lineId, action }) => lineId === tap.lineId && action === tap.action,
  );
  if (!earlier) return [...waiting, tap];
  const others = waiting.filter((other) => other !== earlier);
  const { was = '', wasPaid = '' } = earlier.fields;
  return [...others, { ...tap, fields: { ...tap.fields, was, wasPaid } }];
}

function read(key: string): Kept | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null') as Kept | null;
}

function forgetOldTaps(): void {
  for (const key of Object.keys(localStorage).filter((each) => each.startsWith(PREFIX)))
    if ((read(key)?.lastTapAt ?? 0) < Date.now() - TAP_KEPT_MS) localStorage.removeItem(key);
}

export function openTaps(staffId: string, path: string): TapQueue {
  const key = `${PREFIX}${staffId} ${path}`;
  const listId = crypto.getRandomValues(new Uint32Array(2)).join('-');
  let kept: Kept = { listId, count: 0, lastTapAt: 0, taps: [] };
  let canStore = true;

  /** If the storage is full or blocked, taps last as long as the page. */
  function withStorage(work: () => void): void {
    try {
      if (canStore) work();
    } catch {
      canStore = false;
    }
  }

  function latest(): Kept {
    withStorage(() => (kept = read(key) ?? kept));
    return kept;
  }

  function save(changes: Partial<Kept>): void {
    kept = { ...kept, ...changes };
    withStorage(() => localStorage.setItem(key, JSON.stringify(kept)));
  }

  withStorage(forgetOldTaps);
  latest();
  return {
    list: () => kept.taps,
    next: () => latest().taps[0],
    add(tap) {
      const count = latest().count + 1;
      const fields = { ...tap.fields, listId: kept.listId, tap: String(count) };
      save({ count, lastTapAt: Date.now(), taps: withTap(kept.taps, { ...tap, fields }) });
    },
    remove: (tap) =>
      save({ taps: latest().taps.filter(({ fields }) => fields.tap !== tap.fields.tap) }),
  };
}
