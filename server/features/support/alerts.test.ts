import { MINUTE, TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const raise = async (her) =>
  (await her.post('/me/tickets', { ...TICKET, urgency: 'Urgent' })).body.id;
const people = (count) => Promise.all(Array.from({ length: count }, () => server.worker()));
const linksIn = ({ text }) => text.match(/(?<=\/staff\/tickets\/)[\w-]+/g);

async function mailsAfter(ms) {
  server.tick(ms);
  await server.catchUp();
  return server.inbox.mails.splice(0);
}

test('600 urgent tickets from ten accounts are ten alerts, and hide no newcomer', async () => {
  for (const her of await people(10))
    await Promise.all(Array.from({ length: 60 }, () => raise(her)));
  expect((await mailsAfter(0)).flatMap(linksIn)).toHaveLength(10);

  server.tick(MINUTE);
  const id = await raise(await server.worker());
  expect((await mailsAfter(0)).map(linksIn)).toEqual([[id]]);

  const [reminder, ...others] = await mailsAfter(4 * MINUTE);
  expect([linksIn(reminder).length, linksIn(reminder).at(-1), others]).toEqual([11, id, []]);
  expect(reminder.text).toContain('and 59 more from the same person');
});

test('alerts that wait together go as one mail, and the reminder has them all', async () => {
  server.inbox.answer = () => 451;
  const ids = await Promise.all((await people(25)).map(raise));
  await mailsAfter(0);
  server.inbox.answer = () => undefined;
  const mails = [...(await mailsAfter(MINUTE)), ...(await mailsAfter(4 * MINUTE))];
  expect(mails.map((mail) => [mail.subject, linksIn(mail).sort()])).toEqual([
    ['25 urgent tickets are waiting', ids.sort()],
    ['25 urgent tickets are still waiting', ids.sort()],
  ]);
});

test('her second ticket alerts once her first is taken, and a third alerts anew', async () => {
  const her = await server.worker();
  const [first, second] = [await raise(her), await raise(her)];
  expect((await mailsAfter(0)).map(linksIn)).toEqual([[first]]);
  await server.staff.must(`/tickets/${first}/take`);
  expect((await mailsAfter(0)).map(linksIn)).toEqual([[second]]);
  await server.staff.must(`/tickets/${second}/take`);
  const third = await raise(her);
  expect((await mailsAfter(0)).map(linksIn)).toEqual([[third]]);
});

test('alerts of two accounts both go, though they are joined before the mail does', async () => {
  const [her, other] = await people(2);
  const ids = [await raise(her), await raise(other)];
  await server.staff.must(`/people/${her.id}/join`, { recordId: other.id });
  expect((await mailsAfter(0)).flatMap(linksIn).sort()).toEqual(ids.sort());
});
