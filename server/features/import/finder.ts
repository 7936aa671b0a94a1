import type { Expression, SqlBool } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { inSteps } from '../../platform/in-steps';
import { sha256 } from '../../platform/secrets';
import { type PersonRecord, selectRecords } from '../people/records';

const KEYS_PER_STEP = 1000;

/** It must give the same rows in the same order for as long as nothing changes. */
type Query<Row> = (db: Reader, keys: string[]) => Promise<Row[]>;

export function recordsWhere(
  isAmong: (keys: string[]) => Expression<SqlBool>,
): Query<PersonRecord> {
  return (db, keys) => selectRecords(db).where(isAmong(keys)).orderBy('profiles.id').execute();
}

/** Looks things up for a plan, and remembers what it saw. So a write need only check that, and not plan again. */
export class Finder {
  private readonly seen: { query: Query<unknown>; keys: string[]; digest: string }[] = [];

  constructor(readonly db: Reader) {}

  async lookUp<Row>(all: Iterable<string>, query: Query<Row>): Promise<Row[]> {
    const found: Row[][] = [];
    for await (const keys of inSteps([...all], KEYS_PER_STEP)) {
      const rows = await query(this.db, keys);
      this.seen.push({ query, keys, digest: sha256(JSON.stringify(rows)) });
      found.push(rows);
    }
    return found.flat();
  }

  async wouldSeeTheSame(db: Reader): Promise<boolean> {
    for await (const step of inSteps(this.seen, 1)) {
      for (const { query, keys, digest } of step)
        if (sha256(JSON.stringify(await query(db, keys))) !== digest) return false;
    }
    return true;
  }
}
