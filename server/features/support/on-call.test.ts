import { addCaseworker, turnOnAlerts } from '../../testing/casework';
import { HOUR, MINUTE, TICKET } from '../../testing/client';
import { startCharity, startCommand } from '../../testing/command';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { ask } from '../../testing/storage';
import { alertPushJob } from './alert-pushes';

const server = serverForEachTest({ charity: { escalationEmail: 'manager@example.org' } });

const URGENT = { problems: ['Hurt', 'LockedIn'], safe: 'No', description: 'He took my passport' };

let ann, bea, phones, her;

beforeEach(async () => {
  [ann, bea] = [await addCaseworker(server, 'ann'), await addCaseworker(server, 'bea')];
  phones = { ann: await turnOnAlerts(ann, server.push), bea: await turnOnAlerts(bea, server.push) };
  await ann.must('/on-call', { until: server.typed(8 * HOUR) });
  her = await server.worker({ fullName: 'Sample Thida' });
});

const raise = async () => `/tickets/${(await her.post('/me/tickets', URGENT)).body.id}`;

/** Who is pushed, and who is mailed, in the next `minutes`. */
async function reachedAfter(minutes) {
  server.tick(minutes * MINUTE);
  await server.catchUp();
  const mails = server.inbox.mails.splice(0);
  const pushes = Object.entries(phones).map(([name, take]) => [name, take()]);
  expect(JSON.stringify([mails, pushes])).not.toMatch(/Thida|passport|hurt|locked|6500000000/i);
  return {
    pushed: pushes.flatMap(([name, each]) => each.map(() => name)),
    mailed: mails.map(({ to }) => to.split('@')[0]).sort(),
  };
}

const NOBODY = { pushed: [], mailed: [] };
const ON_CALL = { pushed: ['ann'], mailed: ['duty'] };
const EVERYONE = { pushed: ['ann', 'bea'], mailed: ['ann', 'bea', 'caseworker', 'duty'] };

test('an alert climbs the ladder, goes on after being opened, and stops once it is taken', async () => {
  const ticket = await raise();
  expect(await reachedAfter(0)).toEqual(ON_CALL);
  expect(await reachedAfter(4)).toEqual(NOBODY);
  await ann.get(ticket);
  expect(await reachedAfter(1)).toEqual(ON_CALL);
  expect(await reachedAfter(5)).toEqual(ON_CALL);
  expect(await reachedAfter(5)).toEqual(EVERYONE);
  expect(await reachedAfter(14)).toEqual(EVERYONE);
  expect(await reachedAfter(1)).toEqual({ ...EVERYONE, mailed: [...EVERYONE.mailed, 'manager'] });
  await bea.must(`${ticket}/take`);
  expect(await reachedAfter(60)).toEqual(NOBODY);

  await her.signInAgain();
  await her.post(`${ticket}/messages`, { phrase: 'ItIsWorse' });
  expect(await reachedAfter(0)).toEqual(ON_CALL);
  await ann.must(`${ticket}/reply`, { phrase: 'AreYouSafe' });
  expect(await reachedAfter(60)).toEqual(NOBODY);
});

test.each(['bea', 'duty'])(
  '%s gets each repeat once, though it is the escalation address too',
  async (name) => {
    await (
      await server.staffAs('admin')
    ).mustBare('/settings', { escalationEmail: `${name}@example.org` });
    await raise();
    await reachedAfter(0);
    expect((await reachedAfter(30)).mailed).toEqual(['admin', ...EVERYONE.mailed]);
  },
);

test('a push holds only a fixed sentence and the case’s address, which opens after signing in', async () => {
  const ticket = await raise();
  await server.catchUp();
  expect(phones.ann()).toEqual([
    {
      title: 'An urgent ticket is waiting',
      body: 'Open it, then reply or press “I have this”.',
      data: { path: `/staff${ticket}` },
    },
  ]);
  const phone = server.browser();
  const login = await phone.follow(await phone.get(ticket));
  const signedIn = await phone
    .formIn(login, '/login')
    .send({ email: ann.email, password: 'correct horse 1' });
  expect(signedIn.location).toBe(`/staff${ticket}`);
});

test('of two who press “I have this”, the second is told who has it', async () => {
  const ticket = await raise();
  const forms = [
    await ann.form(ticket, `${ticket}/take`),
    await bea.form(ticket, `${ticket}/take`),
  ];
  expect((await forms[0].send()).status).toBe(303);
  expect(wordsOf((await forms[1].send()).text)).toMatch(/changed while.*Owner.*ann Sample/);
});

test('a turn ends by itself, and the overview then warns', async () => {
  const overview = async () => wordsOf((await server.staff.get('')).text);
  expect(await overview()).toContain('On call: ann Sample, until');
  await server.travelTo(Date.parse(server.ctx.now()) + 8 * HOUR, her);
  expect(await overview()).toContain('Nobody is on call.');
  await raise();
  expect(await reachedAfter(0)).toEqual({ pushed: [], mailed: ['duty'] });
});

test.each([
  ['is disabled', (admin) => admin.must(`/team/${ann.id}/disable`)],
  ['becomes a coordinator', (admin) => admin.must(`/team/${ann.id}`, { role: 'coordinator' })],
])('a phone gets nothing once its owner %s', async (_, change) => {
  await change(await server.staffAs('admin'));
  await raise();
  expect((await reachedAfter(0)).pushed).toEqual([]);
  expect((await reachedAfter(15)).pushed).toEqual(['bea']);
});

test('a test alert reaches her phones alone, and a failure is shown and tried again', async () => {
  server.push.answer = () => 500;
  await bea.must('/on-call/test');
  await server.catchUp();
  expect(wordsOf((await bea.get('/on-call')).text)).toContain('The last alert failed');
  server.push.answer = () => undefined;
  expect(await reachedAfter(1)).toEqual({ pushed: ['bea'], mailed: [] });
});

test('a push job that runs twice costs her no later alert', async () => {
  await server.ctx.db.write((trx) => trx.updateTable('alertPhones').set({ owed: 1 }).execute());
  const run = () => alertPushJob.run(server.ctx, {}, new AbortController().signal);
  await Promise.all([run(), run()]);
  await raise();
  expect(await reachedAfter(0)).toEqual(ON_CALL);
});

test('a phone that its maker says is gone is forgotten, and no longer counts as cover', async () => {
  server.push.answer = () => 410;
  await raise();
  await server.catchUp();
  expect(wordsOf((await bea.get('')).text)).toContain('ann Sample, with no phone for alerts');
});

test('a server that is killed with an alert unsent sends it, and climbs on, when it starts again', async () => {
  const { push, inbox } = server;
  const hub = await startCharity({ SMTP_URL: inbox.url, ...push.env });
  const pushes = await turnOnAlerts(hub.staff, push);
  await hub.staff.must('/on-call');
  const asked = push.asked;
  push.answer = () => 'hang';
  const { id } = (await (await hub.worker()).post('/me/tickets', { ...TICKET, urgency: 'Urgent' }))
    .body;
  await push.until(() => push.asked > asked);
  await hub.stop('SIGKILL');

  const ago = new Date(Date.now() - 16 * MINUTE).toISOString();
  await ask(hub.env, `update tickets set "alertingSince" = '${ago}', "alertedAt" = '${ago}'`);
  await ask(hub.env, `update jobs set "runAt" = '${ago}'`);
  push.answer = () => undefined;
  const again = await startCommand('serve', hub.env);
  try {
    await push.until(() => push.webPushes.length > 0);
    expect(pushes()[0].data.path).toBe(`/staff/tickets/${id}`);
    expect((await inbox.take('caseworker@example.org')).text).toContain(id);
  } finally {
    await again.stop('SIGKILL');
  }
});
