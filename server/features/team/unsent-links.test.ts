import { DAY, MINUTE, PASSWORD } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { addStaff } from './service';

const server = serverForEachTest();

const email = 'new@example.org';
let admin;
beforeEach(async () => void (admin = await server.staffAs('admin')));

async function read(path = '/team') {
  await server.catchUp();
  await admin.signIn('admin@example.org');
  return wordsOf((await admin.get(path)).text);
}

async function inviteRefusedWith(code) {
  server.inbox.answer = (address) => (address === email ? code : undefined);
  await admin.must('/team', { email, name: 'Sample Newcomer', role: 'coordinator' });
  await server.catchUp();
  return (await server.rows('staff')).find((row) => row.email === email).id;
}

test('a refused invitation says why, until it is mailed again and goes out', async () => {
  const id = await inviteRefusedWith(550);
  const why = /invitation to new@example.org failed.*refuses mail to this address \(550\)/;
  expect(await read(`/team/${id}`)).toMatch(why);

  // Other mail going out does not bring it back to life.
  server.inbox.answer = () => undefined;
  server.tick(30 * DAY);
  await server.guest.post('/auth/forgot-password', await server.worker());
  expect(await read()).toMatch(why);
  expect(await read('')).not.toContain('Mail is not going out');
  expect(server.inbox.mails.map(({ to }) => to)).not.toContain(email);

  await admin.must(`/team/${id}/link`);
  await server.inbox.take(email);
  expect(await read()).toMatch(/Sample Newcomer.*Invited/);
  expect(await read()).not.toContain('failed');
});

test('one that is put off says so until a later try gets through', async () => {
  await inviteRefusedWith(451);
  expect(await read()).toMatch(/failed.*\(451\)\. It is tried again/);
  server.inbox.answer = () => undefined;
  server.tick(MINUTE);
  expect(await read()).not.toContain('failed');
  expect(server.inbox.mails).toMatchObject([{ to: email }]);
});

test('after a day it no longer promises another try', async () => {
  await inviteRefusedWith(451);
  server.tick(DAY);
  expect(await read()).toMatch(/failed.*\(451\)\. Mail it again/);
});

test.each([
  ['is disabled', (id) => admin.must(`/team/${id}/disable`)],
  ['gets a password', () => addStaff(server.ctx.db, { email, role: 'admin', password: PASSWORD })],
])('the failure goes when she %s', async (_name, settle) => {
  await settle(await inviteRefusedWith(550));
  expect(await read()).not.toContain('failed');
});

test('a refused password link is shown too', async () => {
  server.inbox.answer = () => 550;
  await server.browser().post('/forgot-password', { email: 'caseworker@example.org' });
  expect(await read()).toContain('The password link to caseworker@example.org failed.');
});
