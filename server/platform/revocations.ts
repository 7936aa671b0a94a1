// What a restore must not bring back. Each is noted in the write that causes it, and copied to a
// file beside the backups, which outlasts the database. It holds only kinds, hashed ids and times.

import { appendFile, mkdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { Instant } from '@contract/dates';

import { systemClock } from './context';
import type { Database, Storage, Trx } from './db/database';
import { PRIVATE_FILE, PRIVATE_FOLDER } from './db/sqlite/connection';
import { sha256 } from './secrets';

export const REVOCATIONS_FILE = 'revocations.txt';

const HEADING = '# Keep this file beside the backups. A restore reads it, so as to reopen nothing.';

export type RevocationKind =
  | 'erased'
  | 'caseErased'
  /** Its subject is the record that went, and then the one that stayed. */
  | 'joined'
  | 'password'
  | 'pin'
  | 'email'
  | 'disabled'
  | 'demoted'
  | 'staffPassword'
  | 'recoveryCode'
  | 'secondStep';

export interface Revocation {
  kind: string;
  subject: string;
  at: Instant;
}

export function backupFolder({ DATA_DIR, BACKUP_DIR }: Storage): string {
  return BACKUP_DIR ?? join(DATA_DIR, 'backups');
}

/** So that not even her id outlasts an erasure. */
export function subjectOf(...ids: string[]): string {
  return ids.map((id) => sha256(`revoked ${id}`).slice(0, 22)).join('+');
}

export async function storeRevocation(trx: Trx, revocation: Revocation): Promise<void> {
  const sequence = sql<number>`(select coalesce(max("sequence"), 0) + 1 from "revocations")`;
  await trx
    .insertInto('revocations')
    .values({ ...revocation, sequence })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'subject']).doUpdateSet({ at: revocation.at, sequence }),
    )
    .execute();
}

export function noteRevocation(trx: Trx, kind: RevocationKind, ...ids: string[]): Promise<void> {
  return storeRevocation(trx, { kind, subject: subjectOf(...ids), at: systemClock() });
}

const toLine = ({ at, kind, subject }: Revocation): string => `${at} ${kind} ${subject}`;

/** A line that a crash cut short is passed over. */
export async function readRevocations(file: string): Promise<Revocation[]> {
  const lines = (await readFile(file, 'utf8')).matchAll(
    /^(\S+Z) (\w+) ([\w-]{22}(?:\+[\w-]{22})?)\r?$/gm,
  );
  return [...lines].map(([, at = '', kind = '', subject = '']) => ({ at, kind, subject }));
}

const copiedUpTo = new WeakMap<Database, number>();
const oneAtATime = pLimit(1);

/** It only adds, so that a hub which is served from an older database takes nothing from the file. */
export function copyRevocations(
  db: Database,
  storage: Storage,
  { evenIfNone = false } = {},
): Promise<void> {
  const folder = backupFolder(storage);
  const file = join(folder, REVOCATIONS_FILE);
  return oneAtATime(async () => {
    const isNew = !(await stat(file).catch(() => undefined));
    const from = (!isNew && copiedUpTo.get(db)) || 0;
    const rows = await db.read
      .selectFrom('revocations')
      .selectAll()
      .where('sequence', '>', from)
      .orderBy('sequence')
      .execute();
    const mayOverlap = !isNew && from === 0 && rows.length > 0;
    const there = new Set(mayOverlap ? (await readRevocations(file)).map(toLine) : []);
    const lines = rows.map(toLine).filter((line) => !there.has(line));
    if (lines.length > 0 || (isNew && evenIfNone)) {
      await mkdir(folder, { recursive: true, mode: PRIVATE_FOLDER });
      // From a new line, in case the last was cut short.
      await appendFile(file, [isNew ? HEADING : '', ...lines].join('\n'), {
        mode: PRIVATE_FILE,
        flush: true,
      });
    }
    copiedUpTo.set(db, rows.at(-1)?.sequence ?? from);
  });
}
