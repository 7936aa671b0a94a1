import { MINUTE, PASSWORD, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const tickIn = ({ text }) => ({
  holderChecked: /name="holderChecked" value="([^"]*)"/.exec(text)[1],
});
const hidden = async () => (await server.rows('tickets')).map((ticket) => ticket.hidden);

async function claimWithCodeOf(staff, id, email) {
  const claim = { code: await staff.codeFor(id), email, password: PASSWORD, consent: true };
  expect((await server.guest.post('/auth/claim', claim)).status).toBe(200);
}

test('a caseworker is told who gave the code, and confirms who has the account before showing a case', async () => {
  const id = await server.staff.addPerson();
  const path = `/tickets/${await server.staff.must(`/people/${id}/tickets`, TICKET)}`;
  await claimWithCodeOf(await server.staffAs('coordinator'), id, 'not-hers@example.org');
  const page = await server.staff.get(path);
  expect(wordsOf(page.text)).toMatch(
    /not-hers@example.org.*Sample coordinator gave a code for it on Sat 12 Jun 2027, 12:00/,
  );
  const form = server.staff.formIn(page, `${path}/show`);
  expect([(await form.send()).status, await hidden()]).toEqual([409, [1]]);

  server.tick(MINUTE);
  await claimWithCodeOf(server.staff, id, 'hers@example.org');
  const overtaken = await form.send(tickIn(page));
  expect([overtaken.status, await hidden()]).toEqual([409, [1]]);
  await server.staff.formIn(overtaken, `${path}/show`).send(tickIn(overtaken));
  expect(await hidden()).toEqual([0]);
});

test('so she does for an account that was opened by a mailed link, also when she opens a case', async () => {
  const id = await server.staff.addPerson({ email: 'typed-by-staff@example.org' });
  server.tick(MINUTE);
  await server.guest.post('/auth/forgot-password', { email: 'typed-by-staff@example.org' });
  await server.catchUp();
  const [, token] = /token=(\S+)/.exec(
    (await server.inbox.take('typed-by-staff@example.org')).text,
  );
  await server.guest.post('/auth/reset-password', { token, password: PASSWORD, consent: true });

  const opening = { ...TICKET, showInApp: 'on' };
  const refused = await server.staff.post(`/people/${id}/tickets`, opening);
  expect([refused.status, await hidden()]).toEqual([409, []]);
  expect(wordsOf(refused.text)).toContain('by a link mailed to the email on it');
  await server.staff.formIn(refused, `/people/${id}/tickets`).send(tickIn(refused));
  expect(await hidden()).toEqual([0]);
});

test('and for an account in her name that was joined to her record', async () => {
  const recordId = await server.staff.addPerson();
  const path = `/tickets/${await server.staff.must(`/people/${recordId}/tickets`, TICKET)}`;
  await server.staff.must(`/people/${(await server.worker()).id}/join`, { recordId });
  const refused = await server.staff.post(`${path}/show`);
  expect([refused.status, await hidden()]).toEqual([409, [1]]);
  expect(wordsOf(refused.text)).toContain('Sample caseworker joined another record to it');
});
