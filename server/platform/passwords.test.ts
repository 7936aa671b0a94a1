import { addMs } from '@contract/dates';

import { PASSWORD, registration } from '../testing/client';
import { serverForEachTest, START } from '../testing/harness';
import { sha256 } from './secrets';

const server = serverForEachTest();
const [DESK, ELSEWHERE, STRANGER] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];
const browserAt = (address) => server.browser(server.url, address);
const callApi = (browser, path, body) =>
  browser.visit('POST', `/api/auth/${path}`, {}, JSON.stringify(body));

const DOORS = {
  staff: {
    account: async () => 'caseworker@example.org',
    enter: (browser, email, password) => browser.signIn(email, password),
    statuses: { in: 303, wrong: 422 },
    limits: { overall: ['allWrongStaffPasswords', 300], address: ['staffAddress', 300] },
  },
  workers: {
    account: async () => (await server.worker()).email,
    enter: (browser, email, password) => callApi(browser, 'login', { email, password }),
    statuses: { in: 200, wrong: 401 },
    limits: { overall: ['allWrongPasswords', 10_000], address: ['address', 3000] },
  },
};

/** Stands for thousands of earlier requests, whose hashing would take minutes. */
function countEarlier(limit, subject, count) {
  const row = { key: sha256(`${limit}:${subject}`), expiresAt: addMs(START, 600_000) };
  return server.ctx.db.write((trx) =>
    trx.insertInto('attempts').values(Array(count).fill(row)).execute(),
  );
}

describe.each(Object.keys(DOORS))('guessing the passwords of %s', (who) => {
  const { account, enter, statuses, limits } = DOORS[who];
  let email;
  let hers;
  const right = async (browser) => (await enter(browser, email, PASSWORD)).status;
  const wrong = async (browser, target = email) =>
    (await enter(browser, target, 'wrong 1234')).status;
  const guessesAllowed = async (browserFor) =>
    (await Promise.all(Array.from({ length: 14 }, (_, index) => wrong(browserFor(index))))).filter(
      (status) => status === statuses.wrong,
    ).length;

  beforeEach(async () => {
    email = await account();
    hers = browserAt(DESK);
    await right(hers);
  });

  test('strangers share ten tries, and shut out neither her address nor her browser', async () => {
    expect(await guessesAllowed((index) => browserAt(`198.51.100.${index}`))).toBe(10);
    expect(await right(browserAt(STRANGER))).toBe(429);
    expect(await right(browserAt(DESK))).toBe(statuses.in);
    hers.address = ELSEWHERE;
    expect(await right(hers)).toBe(statuses.in);
  });

  test('someone at her own address gets ten too, and does not shut out her browser', async () => {
    expect(await guessesAllowed(() => browserAt(DESK))).toBe(10);
    expect(await right(hers)).toBe(statuses.in);
    expect(await guessesAllowed(() => hers)).toBe(10);
  });

  test('guesses at many emails are limited overall, except where she has signed in', async () => {
    const [limit, max] = limits.overall;
    await countEarlier(limit, '', max - 1);
    expect(await wrong(browserAt(STRANGER), 'a@example.org')).toBe(statuses.wrong);
    expect(await wrong(browserAt(ELSEWHERE), 'b@example.org')).toBe(429);
    expect(await right(browserAt(DESK))).toBe(statuses.in);
  });

  test('an address that has used up its tries still lets her own browser in', async () => {
    const [limit, max] = limits.address;
    await countEarlier(limit, DESK, max - 2);
    expect(await wrong(browserAt(DESK), 'a@example.org')).toBe(statuses.wrong);
    expect(await wrong(browserAt(DESK), 'b@example.org')).toBe(429);
    expect(await right(hers)).toBe(statuses.in);
  });
});

test('a browser known for one account is a stranger to another', async () => {
  const [her, other] = [await server.worker(), await server.worker()];
  const browser = browserAt(STRANGER);
  await callApi(browser, 'login', { email: other.email, password: PASSWORD });
  await countEarlier('wrongPassword', her.email, 10);
  expect((await callApi(browser, 'login', { email: her.email, password: PASSWORD })).status).toBe(
    429,
  );
});

test('an account is known at its ten latest addresses', async () => {
  const { email } = await server.worker();
  const from = async (index) =>
    (await callApi(browserAt(`192.0.2.${index}`), 'login', { email, password: PASSWORD })).status;
  for (let index = 0; index < 11; index++) {
    server.tick(1);
    await from(index);
  }
  await countEarlier('wrongPassword', email, 10);
  expect([await from(0), await from(1)]).toEqual([429, 200]);
});

test('after 300 people on one Wi-Fi have tried four times each, more get in, and staff count apart', async () => {
  const signUp = async () => (await callApi(browserAt(DESK), 'register', registration())).status;
  await countEarlier('address', DESK, 1200);
  expect(await signUp()).toBe(201);
  await countEarlier('address', DESK, 1799);
  expect(await signUp()).toBe(429);
  expect((await browserAt(DESK).signIn('caseworker@example.org')).status).toBe(303);
});

test('one address cannot ask for reset mails without end', async () => {
  const ask = async (address, email) =>
    (await callApi(browserAt(address), 'forgot-password', { email })).status;
  await countEarlier('resetAddress', STRANGER, 1199);
  expect([
    await ask(STRANGER, 'a@example.org'),
    await ask(STRANGER, 'b@example.org'),
    await ask(DESK, 'b@example.org'),
  ]).toEqual([204, 429, 204]);
});
