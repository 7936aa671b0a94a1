import type { Trx } from './database';
import { Unavailable } from './unavailable';

/** What a trial must find room for once a write has failed. */
export const ROOM_BYTES = 256 * 1024;

export interface Patience {
  /** How long a write waits for the lock. */
  lockMs: number;
  /** A write that takes longer than this is of no use to the app, which gives up at 10 seconds. */
  trialMs: number;
  /** How long a trial that passed is believed. Anyone may ask for a check. */
  trustMs: number;
}

export const PATIENCE: Patience = { lockMs: 10_000, trialMs: 8000, trustMs: 10_000 };

/** While the cause is known already, the staff's overview should not wait long to say it. */
const RETRIAL_MS = 1000;

interface Options extends Patience {
  /** Commits a real write that leaves nothing behind. */
  trial(hasFailed: boolean): Promise<void>;
  /** What to say of a trial that does not end. */
  stalled: string;
  report?(message: string): void;
}

export interface WriteCheck {
  check(): Promise<void>;
  /** Takes note of why a write failed, and throws it. */
  failed(error: unknown): never;
}

/** Changes no row, but needs the same rights and locks as a new ticket. */
export async function touchTickets(trx: Trx): Promise<void> {
  await trx.updateTable('tickets').set({ status: 'Open' }).where('id', '=', '').execute();
}

/** Only a real write shows a quota, a held lock or a commit that hangs. One is tried at a time. */
export function writeCheck({ trial, stalled, report, trialMs, trustMs }: Options): WriteCheck {
  let failure: Unavailable | undefined;
  let trustedUntil = 0;
  let underWay: Promise<void> | undefined;

  function failed(error: unknown): never {
    if (error instanceof Unavailable) failure = error;
    throw error;
  }

  function passed(): void {
    // Said again, because a log on the same disk could not take it at the time.
    if (failure) report?.(`Writing works again. Until now: ${failure.message}`);
    failure = undefined;
    trustedUntil = performance.now() + trustMs;
  }

  async function check(): Promise<void> {
    if (!failure && performance.now() < trustedUntil) return;
    underWay ??= trial(failure !== undefined)
      .then(passed, failed)
      .finally(() => (underWay = undefined));
    let timer: NodeJS.Timeout | undefined;
    const overdue = new Promise<never>((_, reject) => {
      const giveUp = (): void => reject((failure ??= new Unavailable(stalled)));
      timer = setTimeout(giveUp, failure ? Math.min(RETRIAL_MS, trialMs) : trialMs);
    });
    await Promise.race([underWay, overdue]).finally(() => clearTimeout(timer));
  }

  return { check, failed };
}
