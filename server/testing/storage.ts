import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { connectPool } from '../platform/db/postgres/connection';
import { connect, databaseFile, PRIVATE_FILE } from '../platform/db/sqlite/connection';
import { bytesOf, dataFolder } from './machine';
import { sqliteTemplates } from './templates';

const EMPTY = 'template0';

let postgres;
const made = new Set();

/** From now on, each data folder has a database on this server. */
export const storeOnPostgres = (server) => void (postgres = server);
export const isOnPostgres = () => postgres !== undefined;

/** For what only one engine has, such as a file that can be damaged. */
export const onSqlite = (...args) => (postgres ? undefined : test(...args));

export async function askPostgres(url, sql) {
  const pool = connectPool(url);
  return (await pool.query(sql).finally(() => pool.end())).rows;
}

// A connection costs PostgreSQL more than most statements do.
let serverPool;
const askServer = async (sql) =>
  (await (serverPool ??= connectPool(`${postgres.url}/postgres`)).query(sql)).rows;

/** Sorted by a language, as most hosted databases are, and not by bytes. */
const createDatabase = (name, template) =>
  askServer(
    `create database "${name}" template "${template}" strategy file_copy locale_provider icu icu_locale 'en'`,
  );

/** Runs one statement on the database that these settings name. */
export async function ask({ DATA_DIR, DATABASE_URL }, sql) {
  if (DATABASE_URL) return askPostgres(DATABASE_URL, sql);
  const sqlite = connect(DATA_DIR);
  const statement = sqlite.prepare(sql);
  const rows = statement.reader ? statement.all() : statement.run();
  sqlite.close();
  return rows;
}

/** Reads as a slow backup does, until the result is called. */
export async function holdSnapshot({ DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL) {
    const pool = connectPool(DATABASE_URL);
    await pool.query('begin isolation level repeatable read; select * from profiles');
    return () => pool.end();
  }
  const sqlite = connect(DATA_DIR);
  sqlite.exec('begin').prepare('select * from profiles').all();
  return () => sqlite.close();
}

/** A folder with no database gets a copy of `template`. Without one, PostgreSQL makes it an empty database. */
export async function storageOf(DATA_DIR, template?) {
  if (!postgres) {
    const file = databaseFile(DATA_DIR);
    if (template && !existsSync(file)) writeFileSync(file, template, { mode: PRIVATE_FILE });
    return { DATA_DIR };
  }
  const name = basename(DATA_DIR);
  if (!made.has(name)) await createDatabase(name, template ?? EMPTY);
  made.add(name);
  return { DATA_DIR, DATABASE_URL: `${postgres.url}/${name}` };
}

/** A database that `prepare` fills once, for `storageOf` to copy: SQLite's bytes, or PostgreSQL's name. */
export async function templateMadeBy(purpose, prepare) {
  const DATA_DIR = dataFolder();
  if (!postgres) {
    if (!sqliteTemplates.has(purpose)) {
      await prepare({ DATA_DIR });
      sqliteTemplates.set(purpose, readFileSync(databaseFile(DATA_DIR)));
    }
    return sqliteTemplates.get(purpose);
  }
  // Each process has its own, so none waits for another.
  const name = `${purpose}-${process.pid}`;
  if ((await askServer(`select from pg_database where datname = '${name}'`)).length === 0) {
    await createDatabase(name, EMPTY);
    await prepare({ DATA_DIR, DATABASE_URL: `${postgres.url}/${name}` });
  }
  return name;
}

export async function dropDatabases() {
  for (const name of made) await askServer(`drop database "${name}" with (force)`);
  made.clear();
  await serverPool?.end();
  serverPool = undefined;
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
  // PostgreSQL's cache of its catalogue holds no rows of ours, and an autovacuum may delete it at any moment.
  const names = readdirSync(files).filter((name) => !name.startsWith('pg_internal.init'));
  return Buffer.concat(names.map((name) => readFileSync(join(files, name))));
}

/** By table, in an order that both engines agree on. */
export async function everyRow(storage) {
  const tables = await ask(
    storage,
    storage.DATABASE_URL
      ? `select tablename as name from pg_tables where schemaname = 'public'`
      : `select name from sqlite_schema where type = 'table'`,
  );
  const all = {};
  for (const { name } of tables) {
    const order = name === 'erasedPeople' ? '1' : '1, 2';
    all[name] = await ask(storage, `select * from "${name}" order by ${order}`);
  }
  return all;
}

/** Each of these bookings and tickets is there, and each activity's count is right and within its capacity. */
export async function expectKept(storage, ids) {
  const rows = await ask(storage, 'select id from bookings union select id from tickets');
  const stored = new Set(rows.map(({ id }) => id));
  expect(ids.filter((id) => !stored.has(id))).toEqual([]);
  const miscounted = `select id from activities where "bookedCount" > capacity or "bookedCount" <>
    (select count(*) from bookings where "activityId" = activities.id and status = 'Booked' and "cannotCome" = 0)`;
  expect(await ask(storage, miscounted)).toEqual([]);
}
