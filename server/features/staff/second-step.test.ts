import { codeAt } from '../../testing/authenticator';
import { DAY, MINUTE, PASSWORD, TICKET } from '../../testing/client';
import { serverForEachTest } from '../../testing/harness';
import { scanAll } from '../../testing/qr-codes';
import { oneOfEach, routeTable } from '../../testing/route-table';
import { addStaff } from '../team/service';

const server = serverForEachTest();

const EMAIL = 'caseworker@example.org';
const SECOND_STEP = '/staff/second-step';

/** As for a charity.json that does not name it. */
const turnOn = () => delete server.ctx.charity.staffTwoStep;
const isIn = async (browser) => (await browser.get('/account')).status === 200;
const give = (browser, code, more = {}) => browser.post('/second-step', { code, ...more });

async function signedIn(email = EMAIL, browser = server.browser()) {
  await browser.signIn(email);
  return browser;
}

async function setUp(browser, more?) {
  const [link] = await scanAll((await browser.get('/second-step')).text);
  const { text } = await browser.follow(await give(browser, codeAt(link, server.ctx.now()), more));
  const recovery = /id="recovery-codes"[^>]*>([^<]+)/.exec(text)[1].split('\n');
  const done = await browser.post('/recovery-codes');
  const next = () => (server.tick(30_000), codeAt(link, server.ctx.now()));
  return { link, recovery, done, next };
}

test('with the password alone, no page or form is reached, before or after setting up', async () => {
  const { ids } = await oneOfEach(server);
  const admin = await server.staffAs('admin');
  turnOn();
  const stored = () => Promise.all(['staffLog', 'tickets', 'profiles', 'staff'].map(server.rows));
  async function walk(browser) {
    const before = await stored();
    for (const { method, path, access } of routeTable(server, ids, '/staff')) {
      if (access === 'public') continue;
      const page = path.replace('/staff', '');
      const { location } = await (method === 'GET' ? browser.get(page) : browser.postBare(page));
      expect([path, location]).toEqual([path, SECOND_STEP]);
    }
    expect((await browser.get('/recovery-codes')).location).toBe(SECOND_STEP);
    expect(await stored()).toEqual(before);
  }
  await walk(admin);
  await setUp(admin);
  const thief = await signedIn('admin@example.org');
  await walk(thief);
  expect((await thief.get('/second-step')).text).not.toContain('otpauth');
});

test('a code works once, also with the password, as does each recovery code', async () => {
  turnOn();
  const { link, recovery, next } = await setUp(await signedIn());
  const other = await signedIn();
  expect((await give(other, codeAt(link, server.ctx.now()))).status).toBe(422);
  const code = next();
  const form = await other.form('/second-step');
  const twice = await Promise.all(
    [1, 2].map(() => form.send({ code: `${code.slice(0, 3)} ${code.slice(3)}` })),
  );
  expect([twice.map(({ location }) => location), await isIn(other)]).toEqual([
    ['/staff', '/staff'],
    true,
  ]);

  const inOneGo = async (typed) => {
    const browser = server.browser();
    await browser.postBare('/login', { email: EMAIL, password: PASSWORD, code: typed });
    return isIn(browser);
  };
  const tries = [code, next(), recovery[0].replaceAll(' ', ''), recovery[0], recovery[1]];
  const results = [];
  for (const typed of tries) results.push(await inOneGo(typed));
  expect(results).toEqual([false, true, true, false, true]);
  expect(recovery[0]).toMatch(/^\d{4} \d{4} \d{4}$/);
  expect((await other.get('/account')).text).toContain('8 recovery codes left');
  expect((await server.bytes()).includes(recovery[2].replaceAll(' ', ''))).toBe(false);
});

test('turned off while she is asked for a code, it lets her on and remembers no browser', async () => {
  turnOn();
  const form = await (await signedIn()).form('/second-step');
  server.ctx.charity.staffTwoStep = false;
  expect((await form.send({ code: '0', remember: 'on' })).location).toBe('/staff');
  expect(await server.rows('rememberedBrowsers')).toEqual([]);
});

test('whoever has only her password is never shown the key that she takes', async () => {
  turnOn();
  const [thief, hers] = [await signedIn(), await signedIn()];
  const [his] = await scanAll((await thief.get('/second-step')).text);
  expect((await setUp(hers)).link).not.toBe(his);
  await thief.postBare('/second-step', { code: codeAt(his, server.ctx.now()) });
  expect(await isIn(thief)).toBe(false);
});

test('guesses are limited, and a remembered browser is let in for 30 days all the same', async () => {
  turnOn();
  const own = await signedIn();
  const { next } = await setUp(own, { remember: 'on' });
  const thief = await signedIn();
  const guesses = await Promise.all(
    Array.from({ length: 15 }, () => thief.postBare('/second-step', { code: 'x' })),
  );
  expect(guesses.filter(({ status }) => status === 422)).toHaveLength(10);
  expect((await give(thief, next())).status).toBe(429);
  expect(await isIn(await signedIn(EMAIL, own))).toBe(true);
  server.tick(30 * DAY - MINUTE);
  expect(await isIn(await signedIn(EMAIL, own))).toBe(true);
  expect(
    await isIn(await signedIn((await server.staffAs('admin'), 'admin@example.org'), own)),
  ).toBe(false);
  server.tick(MINUTE);
  expect(await isIn(await signedIn(EMAIL, own))).toBe(false);
});

test('a reset link, a new invitation and a promotion each lead to it', async () => {
  const [admin, coordinator] = [await server.staffAs('admin'), await server.staffAs('coordinator')];
  turnOn();
  const own = await signedIn();
  await setUp(own, { remember: 'on' });
  await setUp(admin);
  const idOf = async (role) =>
    (await server.rows('staff')).find(({ email }) => email.startsWith(role)).id;
  async function followLink() {
    await server.catchUp();
    const token = /token=(\S+)/.exec((await server.inbox.take(EMAIL)).text)[1];
    expect((await own.postBare('/new-password', { token, password: PASSWORD })).location).toBe(
      SECOND_STEP,
    );
    expect((await own.get('/second-step')).text).not.toContain('otpauth');
  }
  await own.postBare('/forgot-password', { email: EMAIL });
  await followLink();
  for (const verb of ['disable', 'link'])
    await admin.must(`/team/${await idOf('caseworker')}/${verb}`);
  await followLink();

  expect(await isIn(coordinator)).toBe(true);
  await admin.must(`/team/${await idOf('coordinator')}`, { role: 'caseworker' });
  expect((await coordinator.get('/tickets')).location).toBe(SECOND_STEP);
});

test('an admin removes a colleague’s, and the command an admin’s', async () => {
  const admin = await server.staffAs('admin');
  turnOn();
  const lostPhone = await signedIn();
  const { recovery } = await setUp(lostPhone, { remember: 'on' });
  await setUp(admin);
  const { id } = (await server.rows('staff')).find(({ email }) => email === EMAIL);
  await admin.must(`/team/${id}/second-step`);
  expect([await isIn(lostPhone), await isIn(await signedIn(EMAIL, lostPhone))]).toEqual([
    false,
    false,
  ]);
  expect((await give(lostPhone, recovery[0])).status).toBe(422);

  await addStaff(server.ctx.db, { email: 'admin@example.org', role: 'admin', password: PASSWORD });
  await setUp(await signedIn('admin@example.org', admin));
  expect(await isIn(admin)).toBe(true);
});

test('a kept form, and the page that an alert opened, survive both steps', async () => {
  const ticket = `/tickets/${(await (await server.worker()).post('/me/tickets', TICKET)).body.id}`;
  const { staff } = server;
  const form = await staff.form(ticket, `${ticket}/reply`);
  turnOn();
  expect((await form.send({ body: 'Typed before' })).status).toBe(401);
  const { done, next } = await setUp(staff);
  expect((await staff.follow(done)).text).toContain('Typed before');

  staff.cookies.delete('staff_session');
  await staff
    .formIn(await form.send({ body: 'Typed after' }), '/login')
    .send({ email: EMAIL, password: PASSWORD });
  await give(staff, 'wrong');
  expect((await staff.follow(await give(staff, next()))).text).toContain('Typed after');

  const phone = server.browser();
  await phone.get(ticket);
  expect((await give(await signedIn(EMAIL, phone), next())).location).toBe(`/staff${ticket}`);
});
