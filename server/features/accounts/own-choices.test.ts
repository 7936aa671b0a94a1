import { readResetToken, resetTokenFor } from '@contract/reset-token';

import { DAY, PASSWORD, registration, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

const email = 'hers@example.org';
const HELD = { fullName: 'Sample Held', phone: '+6580000001', nationality: 'Indian' };
const TYPED = { fullName: 'နွယ်နွယ်', phone: '+959421234567', nationality: 'Myanmar' };

const hold = (language = 'en') => server.staff.addPerson({ ...HELD, email, language });
async function mailAfter(path, fields = {}) {
  await server.guest.post(path, registration({ email, ...TYPED, ...fields }));
  const mail = await server.inbox.take(email);
  return { ...mail, token: /#token=(\S+)/.exec(mail.text)[1] };
}
const use = ({ token }, fields = {}) =>
  server.guest.post('/auth/reset-password', {
    token,
    password: PASSWORD,
    consent: true,
    ...fields,
  });
const stored = async () => (await server.rows('profiles'))[0];

test('what she typed becomes hers when she uses its link, and not before', async () => {
  const id = await hold();
  const mail = await mailAfter('/auth/register', { language: 'my' });
  expect(mail.subject).toMatch(/အကောင့်/);
  expect(await stored()).toMatchObject({ ...HELD, language: 'en' });
  expect((await use(mail)).status).toBe(204);
  expect(await stored()).toMatchObject({ ...TYPED, language: 'my' });
  expect((await server.staff.get(`/people?q=${TYPED.fullName}`)).text).toContain(TYPED.phone);
  const opened = await server.staff.must(`/people/${id}/tickets`, TICKET);
  expect((await server.staff.get(`/tickets/${opened}`)).text).toContain(
    'This number was put in the app',
  );
});

test('what a stranger typed reaches no other link, and dies with her first password', async () => {
  await hold('id');
  const strangers = await mailAfter('/auth/register', { language: 'ta' });
  await use(await mailAfter('/auth/forgot-password', { language: undefined }));
  expect(refusal(await use(strangers))).toEqual([422, { token: 'LINK_EXPIRED' }]);
  expect(await stored()).toMatchObject({ ...HELD, language: 'id' });
});

test('she can use a stranger’s link and disown its details', async () => {
  await hold('id');
  await use(await mailAfter('/auth/register', { language: 'ta' }), { notMyDetails: true });
  expect(await stored()).toMatchObject({ ...HELD, language: 'id', consentedAt: server.ctx.now() });
});

test('a link whose details were altered does not work', async () => {
  await hold();
  const { token } = await mailAfter('/auth/register');
  const secret = /first-([^.]+)/.exec(token)[1];
  const link = readResetToken(token);
  expect(resetTokenFor(link, secret)).toBe(token);
  const altered = resetTokenFor({ ...link, typed: HELD }, secret);
  expect(refusal(await use({ token: altered }))).toEqual([422, { token: 'LINK_EXPIRED' }]);
});

test('erasing her removes details that still wait to be mailed', async () => {
  const id = await hold();
  server.inbox.answer = () => 451;
  await server.guest.post('/auth/register', registration({ email, ...TYPED }));
  await server.catchUp();
  expect((await server.bytes()).includes(TYPED.phone)).toBe(true);
  await server.staff.must(`/people/${id}/erase`, { confirmEmail: email });
  server.tick(DAY);
  await server.catchUp();
  expect((await server.bytes()).includes(TYPED.phone)).toBe(false);
});

describe.each([
  ['my', 'en', true, 'my'],
  ['my', 'id', true, 'my'],
  ['en', 'id', true, 'id'],
  ['my', 'en', false, 'en'],
  ['en', 'my', undefined, 'my'],
])('held as %s, in an app in %s (by default: %s)', (held, language, languageIsDefault, kept) => {
  const inUse = { language, languageIsDefault };

  test.each(['/auth/register', '/auth/forgot-password'])(`%s leads to ${kept}`, async (path) => {
    await hold(held);
    const mail = await mailAfter(path, inUse);
    await use(mail);
    expect([readResetToken(mail.token).language, (await stored()).language]).toEqual([kept, kept]);
  });

  test(`a code leads to ${kept}`, async () => {
    const code = await server.staff.codeFor(await hold(held));
    const { body } = await server.guest.post('/auth/claim', registration({ code, ...inUse }));
    expect(body.profile.language).toBe(kept);
  });
});

test('the English of an account is a choice, which neither a default nor a stranger replaces', async () => {
  const { id } = await server.worker({ email });
  expect((await mailAfter('/auth/forgot-password', { language: 'ta' })).token).toMatch(/^en-/);
  const code = await server.staff.codeFor(id);
  const claim = registration({ code, language: 'id', languageIsDefault: true });
  expect((await server.guest.post('/auth/claim', claim)).body.profile.language).toBe('en');
});
