import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { Client } from 'pg';

import { bytesOf } from './machine';

let postgres;
const made = new Set();

/** From now on, each data folder has a database on this server. */
export const usePostgres = (server) => void (postgres = server);
export const isOnPostgres = () => postgres !== undefined;

/** For what only one engine has, such as a file that can be damaged. */
export const onSqlite = (...args) => (postgres ? undefined : test(...args));

export async function askPostgres(url, sql) {
  const client = new Client(url);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

export async function storageOf(DATA_DIR) {
  if (!postgres) return { DATA_DIR };
  const name = basename(DATA_DIR);
  // Sorted by a language, as most hosted databases are, and not by bytes.
  const create = `create database "${name}" template template0 locale_provider icu icu_locale 'en'`;
  if (!made.has(name)) await askPostgres(`${postgres.url}/postgres`, create);
  made.add(name);
  return { DATA_DIR, DATABASE_URL: `${postgres.url}/${name}` };
}

export async function dropDatabases() {
  for (const name of made)
    await askPostgres(`${postgres.url}/postgres`, `drop database "${name}" with (force)`);
  made.clear();
}

/** All that is on the disk for this data folder, apart from PostgreSQL's write-ahead log. */
export async function storedBytes(folder) {
  if (!postgres) return bytesOf(folder);
  const { DATABASE_URL } = await storageOf(folder);
  await askPostgres(DATABASE_URL, 'checkpoint');
  const [{ oid }] = await askPostgres(
    DATABASE_URL,
    'select oid from pg_database where datname = current_database()',
  );
  const files = join(postgres.folder, 'base', String(oid));
  return Buffer.concat(readdirSync(files).map((name) => readFileSync(join(files, name))));
}
