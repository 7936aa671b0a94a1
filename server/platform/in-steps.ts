import { setImmediate } from 'node:timers/promises';

/** Gives a long list in parts, and lets other requests in between them. */
export async function* inSteps<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}

const ITEMS_PER_TURN = 1000;

/** As `map`, for a list that is long enough to keep other requests waiting. */
export async function mapInSteps<Item, Result>(
  items: Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const step of inSteps(items, ITEMS_PER_TURN)) results.push(...step.map(work));
  return results;
}
