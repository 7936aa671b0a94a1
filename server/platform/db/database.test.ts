import { sql } from 'kysely';

import { dataFolder, removeFolders } from '../../testing/machine';
import { isOnPostgres, storageOf } from '../../testing/storage';
import { increment } from './counters';
import { openDatabase } from './open';

afterEach(removeFolders);

const newDatabase = async () => openDatabase(await storageOf(dataFolder()), { create: true });

test.each([false, true])(
  'a write that fails is undone, and those beside it are kept (large: %s)',
  async (isLarge) => {
    const db = await newDatabase();
    const count = (trx) => increment(trx, 'memberNo');
    const failing = (trx) => count(trx).then(() => Promise.reject(new Error('refused')));
    const results = await Promise.allSettled([
      db.write(count),
      db.write(failing, { isLarge }),
      db.write(count),
    ]);
    expect(results.map((result) => result.value ?? result.reason.message)).toEqual([
      1,
      'refused',
      2,
    ]);
    expect(await db.write(count)).toBe(3);
    await db.close();
  },
);

test('when a commit fails, none of its writes is acknowledged or kept', async () => {
  const db = await newDatabase();
  const failsAtCommit = async (trx) => {
    const defer = isOnPostgres()
      ? 'alter table "staffSessions" alter constraint "staffSessions_staffId_fkey" deferrable initially deferred'
      : 'pragma defer_foreign_keys = on';
    await sql.raw(defer).execute(trx);
    await trx
      .insertInto('staffSessions')
      .values({ hash: 'a', staffId: 'nobody', expiresAt: '' })
      .execute();
  };
  const results = await Promise.allSettled([
    db.write((trx) => increment(trx, 'memberNo')),
    db.write(failsAtCommit),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await db.write((trx) => increment(trx, 'memberNo'))).toBe(1);
  await db.close();
});

test('a read beside a long write neither waits for it nor sees its changes', async () => {
  const db = await newDatabase();
  const read = () =>
    db.read
      .selectFrom('counters')
      .select('value')
      .where('name', '=', 'memberNo')
      .executeTakeFirst();
  const during = await db.write((trx) => increment(trx, 'memberNo').then(read));
  expect([during, await read()]).toEqual([{ value: 0 }, { value: 1 }]);
  await db.close();
});
