import { createHash } from 'node:crypto';
import { closeSync, openSync, writeSync } from 'node:fs';

import { sql } from 'kysely';

import { bytesOf, dataFolder, removeFolders } from '../../../testing/machine';
import { ask } from '../../../testing/storage';
import { databaseFile } from './connection';
import { openSqlite } from './open';

let db;
let storage;
beforeEach(() => {
  storage = { DATA_DIR: dataFolder() };
  db = openSqlite(storage.DATA_DIR, { create: true });
});
afterEach(async () => {
  await db.close();
  removeFolders();
});

const ROWS = 4000;
const digestOf = (number) => createHash('sha256').update(String(number)).digest();
const write = (statement) => db.write((trx) => statement.execute(trx));

/** Rows of all sizes come in no order, so pages split and merge. Each is its own mark, repeated. */
async function churn() {
  await write(sql`create table samples (id integer primary key, mark text unique, body text)`);
  await write(sql`create table keyed (mark text primary key, body text) without rowid`);
  await db.write(async (trx) => {
    for (let number = 0; number < ROWS; number++) {
      const digest = digestOf(number);
      const mark = `<${number % 2 ? 'gone' : 'kept'} ${digest.toString('hex', 0, 4)}>`;
      const body = mark.repeat(number % 50 < 2 ? 2000 : digest[9] % 40);
      await sql`insert into samples values (${digest.readUInt32BE(4)}, ${mark}, ${body})`.execute(
        trx,
      );
      await sql`insert into keyed values (${mark}, ${body})`.execute(trx);
    }
  });
  await write(sql`delete from samples where mark like '<gone%'`);
  await write(sql`delete from keyed where mark like '<gone%'`);
}

const isOnDisk = () => bytesOf(storage.DATA_DIR).includes('<gone');
const samples = () => ask(storage, 'select * from samples join keyed using (mark, body)');

test('it removes the copies that secure_delete leaves, for good, and changes no row', async () => {
  await churn();
  await ask(storage, 'pragma wal_checkpoint(TRUNCATE)');
  expect(isOnDisk()).toBe(true);
  const before = await samples();
  expect(before).toHaveLength(ROWS / 2);

  await db.scrub();
  expect(isOnDisk()).toBe(false);
  expect(await samples()).toEqual(before);
  expect(await ask(storage, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);

  // The writer had the pages in its cache as they were before.
  await write(sql`update samples set body = upper(body)`);
  await write(sql`update keyed set body = upper(body)`);
  expect(isOnDisk()).toBe(false);
});

test('writes go on meanwhile, and are kept', async () => {
  await churn();
  let isScrubbing = true;
  const scrubbed = db.scrub().finally(() => (isScrubbing = false));
  let written = 0;
  for (; isScrubbing; written++) {
    const mark = `<new ${digestOf(written).toString('hex')}>`;
    await write(sql`insert into samples (mark, body) values (${mark}, ${mark})`);
    await write(sql`insert into keyed values (${mark}, ${mark})`);
  }
  await scrubbed;
  expect(written).toBeGreaterThan(10);
  expect(await samples()).toHaveLength(ROWS / 2 + written);
  expect(await ask(storage, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(isOnDisk()).toBe(false);
});

test('it stops at a damaged page', async () => {
  await churn();
  await ask(storage, 'pragma wal_checkpoint(TRUNCATE)');
  const [{ rootpage }] = await ask(storage, `select * from sqlite_schema where name = 'samples'`);
  const file = openSync(databaseFile(storage.DATA_DIR), 'r+');
  // Its cells are said to start at its very end, so that all of them would count as unused.
  writeSync(file, Buffer.from([0x10, 0]), 0, 2, (rootpage - 1) * 4096 + 5);
  closeSync(file);
  await expect(db.scrub()).rejects.toThrow('damaged');
});
