import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import pLimit from 'p-limit';

import type { Context } from '../context';
import type { Lane, Sweep } from './jobs';
import { drain } from './lane';

const LOOK_EVERY_MS = 250;
const SWEEP_EVERY_MS = 20_000;
const PAUSE_AFTER_FAULT_MS = 5_000;
const LAST_JOB_MS = 3_000;

export interface Runner {
  start(): void;
  /** Does at once whatever is due, and resolves when nothing is. */
  catchUp(): Promise<void>;
  /** Gives the jobs in hand a moment to finish. What is left waits for the next start. */
  stop(): Promise<void>;
}

export function jobRunner(ctx: Context, lanes: Lane[], sweeps: Sweep[]): Runner {
  const [soon, now] = [new AbortController(), new AbortController()];
  // Every chore listens, which is no leak.
  setMaxListeners(0, soon.signal, now.signal);
  const stopping = { soon: soon.signal, now: now.signal };
  const chores = [
    ...sweeps.map((sweep) => ({
      everyMs: sweep.everyMs ?? SWEEP_EVERY_MS,
      work: () => sweep(ctx),
    })),
    ...lanes.map((lane) => ({ everyMs: LOOK_EVERY_MS, work: () => drain(ctx, lane, stopping) })),
  ].map((chore) => ({ ...chore, alone: pLimit(1) }));
  let loops: Promise<void>[] = [];

  async function repeat({ everyMs, work, alone }: (typeof chores)[number]): Promise<void> {
    while (!soon.signal.aborted) {
      const waitMs = await alone(work).then(
        () => everyMs,
        (error: Error) => {
          ctx.log.error(error.message);
          return Math.max(everyMs, PAUSE_AFTER_FAULT_MS);
        },
      );
      await pause(waitMs, undefined, { signal: soon.signal }).catch(() => undefined);
    }
  }

  return {
    start: () => void (loops = chores.map(repeat)),
    async catchUp() {
      for (const { work, alone } of chores) await alone(work);
    },
    async stop() {
      soon.abort();
      const deadline = setTimeout(() => now.abort(), LAST_JOB_MS);
      await Promise.all(loops);
      clearTimeout(deadline);
    },
  };
}
