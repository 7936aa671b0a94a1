import type { Expression, SqlBool } from 'kysely';

import type { Reader } from '../../platform/db/database';
import { inSteps } from '../../platform/in-steps';
import { sha256 } from '../../platform/secrets';
import { type PersonRecord, selectRecords } from '../people/records';

const KEYS_PER_STEP = 2000;

/** Looks people up for a plan, and remembers what it saw. So a write need only check that, and not plan again. */
export class Finder {
  private readonly seen: { condition: Expression<SqlBool>; digest: string }[] = [];

  constructor(readonly db: Reader) {}

  async lookUp(
    keys: Iterable<string>,
    isAmong: (keys: string[]) => Expression<SqlBool>,
  ): Promise<PersonRecord[]> {
    const found: PersonRecord[] = [];
    for await (const step of inSteps([...keys].sort(), KEYS_PER_STEP)) {
      const condition = isAmong(step);
      const records = await read(this.db, condition);
      this.seen.push({ condition, digest: sha256(JSON.stringify(records)) });
      found.push(...records);
    }
    return found;
  }

  async wouldSeeTheSame(db: Reader): Promise<boolean> {
    for (const { condition, digest } of this.seen) {
      if (sha256(JSON.stringify(await read(db, condition))) !== digest) return false;
    }
    return true;
  }
}

function read(db: Reader, condition: Expression<SqlBool>): Promise<PersonRecord[]> {
  return selectRecords(db).where(condition).orderBy('profiles.id').execute();
}
