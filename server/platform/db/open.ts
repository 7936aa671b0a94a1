import type { Database, OpenOptions, Storage } from './database';
import { claimFolder } from './sqlite/connection';
import { openSqlite } from './sqlite/open';

export async function openDatabase(
  { DATA_DIR, DATABASE_URL }: Storage,
  options: OpenOptions = {},
): Promise<Database> {
  if (!DATABASE_URL) {
    if (options.toServe) claimFolder(DATA_DIR);
    return openSqlite(DATA_DIR, options);
  }
  // Loaded only here, so that a hub on SQLite does not hold the driver in memory.
  const { openPostgres } = await import('./postgres/open');
  return openPostgres(DATABASE_URL, DATA_DIR, options);
}

/** After `copy` there are two, and the operator must be able to see which is in use. */
export function describeStorage({ DATA_DIR, DATABASE_URL }: Storage): string {
  return DATABASE_URL ? 'PostgreSQL' : `SQLite in ${DATA_DIR}`;
}
