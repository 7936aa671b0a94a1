import { CHARITY, DAY, HOUR, PASSWORD, TICKET } from '../testing/client';
import { startServer } from '../testing/harness';
import { startDrippingServer, startInbox } from '../testing/inbox';
import { freePort, removeFolders } from '../testing/machine';

const MINUTE = 60_000;
const DUTY = CHARITY.dutyEmail;
let server;
let dripping;
afterEach(async () => {
  dripping?.stop();
  await server.stop();
  removeFolders();
});

const raiseUrgent = async (her) =>
  (await her.post('/me/tickets', { ...TICKET, urgency: 'Urgent' })).body.id;
const askForReset = ({ email }) => server.guest.post('/auth/forgot-password', { email });
const recipients = (inbox = server.inbox) => inbox.mails.map(({ to }) => to);
const overview = async () => (await server.staff.get('')).text;

async function after(ms) {
  server.tick(ms);
  await server.catchUp();
}

test('mail refused with 451 is logged and shown, and arrives after recovery, alerts first', async () => {
  server = await startServer();
  const her = await server.worker();
  server.inbox.answer = () => 451;
  await raiseUrgent(her);
  await takeEveryTicket();
  for (let tries = 0; tries < 7; tries++) await after(MINUTE);
  // The reset's pause is now far shorter than the alert's.
  await askForReset(her);
  await after(0);
  expect(await overview()).toMatch(/Mail is not going out.*refuses the mail \(451\)/s);
  expect(server.logs.join()).toMatch(/dutyMail failed.*451.*resetMail failed.*451/s);
  expect(server.logs.join() + JSON.stringify(await server.rows('jobs'))).not.toContain(her.email);

  server.inbox.answer = () => undefined;
  await after(1000);
  expect(recipients()).toEqual([DUTY, her.email]);
  expect(await overview()).not.toContain('Mail is not going out');
});

test('an alert does not wait out its pause behind a long run of resets', async () => {
  server = await startServer();
  const her = await server.worker();
  server.inbox.answer = () => 451;
  await raiseUrgent(her);
  for (let count = 0; count < 6; count++) await askForReset(her);
  await after(0);
  let refused = 0;
  server.inbox.answer = () => (++refused <= 3 ? 451 : undefined);
  await after(MINUTE);
  expect(recipients().slice(0, 2)).toContain(DUTY);
});

/** So that no alert repeats, and the first is the only mail. */
async function takeEveryTicket() {
  for (const { id } of await server.rows('tickets')) await server.staff.must(`/tickets/${id}/take`);
}

test('pauses grow to a minute, and an alert is never given up', async () => {
  server = await startServer();
  server.inbox.answer = () => 550;
  await raiseUrgent(await server.worker());
  await takeEveryTicket();
  const pauses = [];
  for (let tries = 0; tries < 8; tries++) {
    await after(tries && 30 * DAY);
    const [job] = await server.rows('jobs');
    pauses.push((Date.parse(job.runAt) - Date.parse(server.ctx.now())) / 1000);
  }
  expect(pauses).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a link that was held up for hours still works for an hour, and after a day none is sent', async () => {
  const port = await freePort();
  server = await startServer({ smtpUrl: `smtp://127.0.0.1:${port}` });
  const [early, late] = [await server.worker(), await server.worker()];
  await askForReset(early);
  await after(20 * HOUR);
  await askForReset(late);
  await after(4 * HOUR);
  expect(server.logs.join()).toMatch(/Mail cannot be sent.*cannot be reached.*is given up/s);

  const inbox = await startInbox({ port });
  await after(MINUTE).finally(inbox.stop);
  expect(recipients(inbox)).toEqual([late.email]);
  const [, token] = /#token=(\S+)/.exec(inbox.mails[0].text);
  expect((await server.bytes()).includes(token)).toBe(false);
  server.tick(HOUR - 1);
  expect(
    (await server.guest.post('/auth/reset-password', { token, password: PASSWORD })).status,
  ).toBe(204);
});

test('an address that is refused holds up no other mail', async () => {
  server = await startServer();
  const [mistyped, her] = [await server.worker(), await server.worker()];
  server.inbox.answer = (address) => (address === her.email ? undefined : 550);
  await raiseUrgent(her);
  for (const person of [mistyped, her]) await askForReset(person);
  await after(0);
  expect(recipients()).toEqual([her.email]);
  expect(await server.rows('jobs')).toMatchObject([{ kind: 'dutyMail' }]);
});

test('20 reset mails get past a provider that allows 3 connections', async () => {
  server = await startServer({ smtp: { maxClients: 3 } });
  const people = await Promise.all(Array.from({ length: 20 }, () => server.worker()));
  await Promise.all(people.map(askForReset));
  await after(0);
  expect(recipients().sort()).toEqual(people.map(({ email }) => email).sort());
});

test('a mail server that never finishes holds up neither the scrub nor a stop, and the mail is kept', async () => {
  dripping = await startDrippingServer();
  server = await startServer({ smtpUrl: dripping.url });
  const [her, erased] = [await server.worker(), await server.worker()];
  await raiseUrgent(her);
  await takeEveryTicket();
  await dripping.connections(2);
  await server.staff.must(`/people/${erased.id}/erase`, { confirmEmail: erased.email });
  server.tick(DAY);
  while ((await server.rows('jobs')).length > 1) await server.guest.get('/health');
  expect((await server.bytes()).includes(erased.email)).toBe(false);

  await server.stop();
  server = await startServer({ folder: server.folder });
  await after(2 * DAY);
  expect(recipients()).toEqual([DUTY]);
});

test('an idle runner writes nothing', async () => {
  server = await startServer();
  await askForReset(await server.worker());
  await after(0);
  await after(DAY);
  const write = jest.spyOn(server.ctx.db, 'write');
  await after(HOUR);
  expect([recipients().length, write.mock.calls]).toEqual([1, []]);
});
