import { ifStorageWorks } from '@/device/stored-json';

let last: Promise<unknown> = Promise.resolve();

/** Uses storage after all that was asked before, so that an earlier save cannot land after a wipe. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result | undefined> {
  const result = last.then(() => ifStorageWorks(work()));
  last = result;
  return result;
}
