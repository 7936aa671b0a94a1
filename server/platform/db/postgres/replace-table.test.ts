import { TICKET } from '../../../testing/client';
import { serverForEachTest } from '../../../testing/harness';
import { phonePhoto } from '../../../testing/photos';
import { ask, everyRow, storageOf } from '../../../testing/storage';
import { connected } from './connection';
import { replaceTable } from './replace-table';

const server = serverForEachTest();

let storage;
beforeEach(async () => void (storage = await storageOf(server.folder)));

const replacePhotos = (meanwhile) =>
  connected(storage.DATABASE_URL, (session) => replaceTable(session, 'attachments', meanwhile));

async function sendPhoto(width) {
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  const sent = await her.post(`/tickets/${id}/photos`, await phonePhoto(width, 200));
  expect(sent.status).toBe(201);
  return { her, id: sent.body.photoId };
}

const erase = ({ her }) =>
  server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
const photos = () => ask(storage, 'select * from "attachments" order by id');

test('tickets and photos are stored while the photos are copied, and every change is kept', async () => {
  const [kept, changed, erased] = [
    await sendPhoto(201),
    await sendPhoto(202),
    await sendPhoto(203),
  ];
  let expected;
  await replacePhotos(async () => {
    await sendPhoto(204);
    await erase(erased);
    await ask(storage, `update "attachments" set "unsentSince" = '9' where id = '${changed.id}'`);
    expected = await photos();
  });
  expect([expected.length, await photos()]).toEqual([3, expected]);
  await sendPhoto(205);
  await erase(kept);
  expect((await photos()).map(({ id }) => id)).not.toContain(kept.id);
});

test('the table keeps its columns, keys, indexes, owner and grants', async () => {
  await ask(
    storage,
    'alter table "attachments" owner to pg_monitor; grant select on "attachments" to pg_read_all_stats',
  );
  const table = `cast('"attachments"' as regclass)`;
  const shape = () =>
    ask(
      storage,
      `select indexdef as line from pg_indexes where tablename = 'attachments'
      union all select conname || pg_get_constraintdef(oid) from pg_constraint where conrelid = ${table}
      union all select concat(relowner, relacl) from pg_class where oid = ${table}
      union all select concat(attname, atttypid, attnotnull, attcollation) from pg_attribute where attrelid = ${table}
      order by 1`,
    );
  const before = await shape();
  await server.ctx.db.scrub();
  expect(await shape()).toEqual(before);
});

test('a failure leaves no copy, and the next scrub drops one that a crash left', async () => {
  await sendPhoto(201);
  const before = await everyRow(storage);
  await expect(replacePhotos(() => Promise.reject(new Error('Lost')))).rejects.toThrow('Lost');
  expect(await everyRow(storage)).toEqual(before);
  await ask(storage, 'create table "attachmentsCopy" as table "attachments"');
  await server.ctx.db.scrub();
  expect(await everyRow(storage)).toEqual(before);
});
