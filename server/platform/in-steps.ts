import { setImmediate } from 'node:timers/promises';

/** Gives a long list in parts, and lets other requests in between them. */
export async function* inSteps<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + size);
  }
}
