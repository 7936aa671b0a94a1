import { TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';
import { ask, storageOf } from '../../testing/storage';
import { herData } from './her-data';

const server = serverForEachTest();

test('a column that is not listed is not printed in her data', async () => {
  const storage = await storageOf(server.folder);
  for (const table of [
    'profiles',
    'memberships',
    'membershipDecisions',
    'tickets',
    'ticketMessages',
  ])
    await ask(storage, `alter table "${table}" add column "recoveryWord" text default 'Unlisted'`);
  const her = await server.worker();
  await server.staff.admit(her);
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await her.post(`/tickets/${id}/messages`, { body: 'Her own words' });
  const { text } = await server.staff.get(`/people/${her.id}/data`);
  expect([text.includes('Her own words'), /Unlisted|recovery/i.test(text)]).toEqual([true, false]);
});

test('her data is made as it is sent, a photo at a time, and is whole', async () => {
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  for (let count = 0; count < 3; count++)
    await her.post(`/tickets/${id}/photos`, await smallPhoto());
  const { text } = await server.staff.get(`/people/${her.id}/data`);
  expect([text.match(/<img/g).length, text.endsWith('</html>')]).toEqual([3, true]);

  const photos = [];
  for await (const piece of herData(server.ctx, her.id, 'hers')) {
    if (!piece.includes('<img')) continue;
    photos.push(/base64,([^"]*)/.exec(piece)[1].slice(0, 4));
    await server.ctx.db.write((trx) =>
      trx
        .updateTable('attachments')
        .set({ bytes: Buffer.from('new') })
        .execute(),
    );
  }
  expect(photos).toEqual(['/9j/', btoa('new'), btoa('new')]);
});

test('her copy has her tickets, and nothing that caseworkers keep from her app', async () => {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { body: 'We will help', note: 'Her story varies' });
  await server.staff.must(`${ticket}/triage`, { title: 'Our own title', referredTo: 'A lawyer' });
  await server.staff.must(`/people/${her.id}/tickets`, {
    ...TICKET,
    description: 'Her neighbour rang us.',
  });
  const words = [TICKET.description, 'We will help'];
  const ours = ['story varies', 'own title', 'lawyer', 'neighbour', 'private note', 'caseworker'];
  async function found(query) {
    const { text } = await server.staff.get(`/people/${her.id}/data${query}`);
    return [...words, ...ours].filter((each) => text.includes(each));
  }
  expect([await found('?view=hers'), await found('')]).toEqual([words, [...words, ...ours]]);
});

test('the data of nobody is not found, and is not logged', async () => {
  expect((await server.staff.get('/people/nobody/data')).status).toBe(404);
  expect(await server.rows('staffLog')).not.toMatchObject([{ action: 'person.export' }]);
});
