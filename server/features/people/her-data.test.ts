import { TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';
import { ask, storageOf } from '../../testing/storage';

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
