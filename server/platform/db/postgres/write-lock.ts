import type { Session } from './connection';

/** Any number, as long as every server uses the same. */
const WRITE_LOCK = 20_270_001;
const LOOK_EVERY_MS = 500;

/**
 * PostgreSQL's own timeout covers only a holder that is between two statements. One whose link was
 * lost partway through a statement or its answer would keep the lock until TCP gave up, hours later.
 */
function endSilentHolder(silentMs: number): string {
  return `select pg_terminate_backend(pid) from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and granted and (classid, objid, objsubid) = (0, ${WRITE_LOCK}, 1)
      and datname = current_database() and wait_event_type = 'Client'
      and state_change < clock_timestamp() - interval '${silentMs} ms'`;
}

/**
 * Begins, and takes the lock that every write takes. A server that goes silent with it loses it,
 * and its transaction, before the app stops waiting for another.
 */
export async function beginAlone(
  { execute, executeAside }: Session,
  { waitMs, silentMs = 4000 }: { waitMs: number; silentMs?: number },
): Promise<void> {
  const looking = setInterval(
    // If this fails, so does the wait, and that is reported.
    () => void executeAside(endSilentHolder(silentMs)).catch(() => undefined),
    LOOK_EVERY_MS,
  );
  await execute(
    'begin isolation level read committed',
    `set local idle_in_transaction_session_timeout = ${silentMs}`,
    `set local lock_timeout = ${waitMs}`,
    `select pg_advisory_xact_lock(${WRITE_LOCK})`,
  ).finally(() => clearInterval(looking));
}

/** For `copy`, whose statements are long, and for whatever may find it at work on an empty database. */
export const WHILE_COPYING = { waitMs: 70_000, silentMs: 60_000 };
