import { randomUUID } from 'node:crypto';

import { APPLICATION, registration, TICKET } from '../testing/client';
import { refusal, serverForEachTest } from '../testing/harness';

// These tests walk the server's own route table, so a new route cannot escape them.
const server = serverForEachTest();

const OPEN_TO_GUESTS = [
  'GET /*',
  'HEAD /*',
  'GET /api/health',
  'HEAD /api/health',
  'GET /api/charity',
  'POST /api/auth/register',
  'POST /api/auth/login',
  'POST /api/auth/refresh',
  'POST /api/auth/logout',
  'POST /api/auth/forgot-password',
  'POST /api/auth/reset-password',
  'GET /api/activities',
  'GET /api/activities/:id',
  'GET /api/courses',
  'GET /api/courses/:id',
  'GET /staff/login',
  'POST /staff/login',
];

let owner;
let ids;

beforeEach(async () => {
  owner = await server.worker();
  const activities = await server.staff.activity();
  const courses = await server.staff.course();
  await owner.post('/me/membership', APPLICATION);
  ids = {
    activities,
    courses,
    people: owner.id,
    bookings: (await owner.post(`/activities/${activities}/bookings`)).body.id,
    enrollments: (await owner.post(`/courses/${courses}/enrollments`)).body.id,
    tickets: (await owner.post('/me/tickets', TICKET)).body.id,
  };
});

function table(prefix = '/') {
  const routes = server.routes
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ method, url, config }) => ({
      method,
      url,
      name: `${method} ${url}`,
      access: config?.access,
      path: url.replace(/(\w+)\/:\w+/, (_, kind) => {
        if (!ids[kind]) throw new Error(`Add a record for ${url} to this test.`);
        return `${kind}/${ids[kind]}`;
      }),
    }));
  expect(routes.length).toBeGreaterThan(20);
  // Last, or it would end the session that the other requests use.
  return routes.sort((a, b) => a.url.endsWith('/logout') - b.url.endsWith('/logout'));
}

function callApi({ method, path }, person, body = '{"body":"Hello"}') {
  const headers = {
    'content-type': 'application/json',
    ...(person && { authorization: `Bearer ${person.accessToken}` }),
  };
  return server.send(method, path, headers, /GET|HEAD/.test(method) ? undefined : body);
}

function callStaff({ method, path }, browser, fields = {}, headers?) {
  const page = path.replace('/staff', '');
  return method === 'GET' ? browser.get(page) : browser.post(page, fields, headers);
}

test('every route that is not declared public refuses a guest', async () => {
  const declared = table().filter(({ access }) => access === 'public' || access === 'guestsToo');
  expect(declared.map(({ name }) => name).sort()).toEqual([...OPEN_TO_GUESTS].sort());
  for (const route of table().filter(({ name }) => !OPEN_TO_GUESTS.includes(name))) {
    if (route.url.startsWith('/staff')) {
      const { status, location } = await callStaff(route, server.browser());
      expect([route.name, status, location]).toEqual([route.name, 303, '/staff/login']);
    } else {
      expect([route.name, ...refusal(await callApi(route))]).toEqual([
        route.name,
        401,
        'UNAUTHORIZED',
      ]);
    }
  }
});

test('every record of hers is a 404 to another user, and appears in none of that user’s answers', async () => {
  const other = await server.worker();
  for (const route of table('/api')) {
    const { status, text, headers } = await callApi(route, other);
    for (const id of [ids.people, ids.bookings, ids.enrollments, ids.tickets])
      expect(text).not.toContain(id);
    expect(headers.get('cache-control')).toBe('no-store');
    if (route.url.includes(':') && !/^\/api\/(activities|courses)\//.test(route.url)) {
      expect([route.name, status]).toEqual([route.name, 404]);
      expect([route.name, (await callApi(route, owner)).status < 300]).toEqual([route.name, true]);
    }
  }
});

test('a coordinator reaches no ticket and cannot erase', async () => {
  const coordinator = await server.staffAs('coordinator');
  for (const route of table('/staff')) {
    const { status, text } = await callStaff(route, coordinator);
    expect([route.name, status === 403]).toEqual([route.name, /tickets|erase/.test(route.url)]);
    for (const secret of [ids.tickets, TICKET.subject, TICKET.description])
      expect(text).not.toContain(secret);
  }
});

test('every staff form refuses a missing or foreign Origin', async () => {
  for (const route of table('/staff').filter(({ method }) => method === 'POST')) {
    for (const headers of [{}, { origin: 'null' }, { origin: 'https://other.example' }]) {
      expect([route.name, (await callStaff(route, server.staff, {}, headers)).status]).toEqual([
        route.name,
        403,
      ]);
    }
  }
});

test('an unknown id is a 404 on every route', async () => {
  for (const route of table().filter(({ url }) => url.includes(':id'))) {
    const unknown = { ...route, path: route.url.replace(':id', randomUUID()) };
    const { status } = await (route.url.startsWith('/staff')
      ? callStaff(unknown, server.staff)
      : callApi(unknown, owner));
    expect([route.name, status]).toEqual([route.name, 404]);
  }
});

test('nothing a client sends gives a 500', async () => {
  const valid = {
    ...registration(),
    ...APPLICATION,
    ...TICKET,
    ...server.activityForm(),
    ...server.courseForm(),
  };
  const names = [
    ...Object.keys(valid),
    'token',
    'refreshToken',
    'body',
    'status',
    'expiresAt',
    'rejectReason',
    'confirmEmail',
    'q',
    'page',
    'view',
    'from',
    'after',
    'limit',
  ];
  const odd = [null, 1e99, [], ['a', 'b'], { toString: 1 }, '', '\0', '\ud800', 'x'.repeat(300)];
  const fill = (value) => Object.fromEntries(names.map((name) => [name, value]));
  const bodies = [
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '{"__proto__":{}}',
    ...odd.map((value) => JSON.stringify(fill(value))),
  ];
  const forms = odd.filter((value) => typeof value === 'string' || Array.isArray(value)).map(fill);
  const statuses = new Set();
  for (const route of table('/api'))
    for (const body of bodies) statuses.add((await callApi(route, owner, body)).status);
  for (const route of table()) {
    for (const fields of forms) {
      const asked = {
        ...route,
        path: `${route.path}?${new URLSearchParams(Object.entries(fields).slice(-6))}`,
      };
      const answer = route.url.startsWith('/staff')
        ? callStaff(asked, server.staff, fields)
        : callApi(asked, owner);
      statuses.add((await answer).status);
    }
  }
  for (const path of [
    '/%',
    '/%00',
    '/a%00.js',
    '/..%2f..%2fpackage.json',
    '/.built',
    '/api/activities/%E0',
    `/api/courses/${'x'.repeat(500)}`,
    `/${'x'.repeat(500)}.js`,
    '/staff/%E0',
  ]) {
    statuses.add((await server.send('GET', path, {})).status);
  }
  expect(Math.max(...statuses)).toBeLessThan(500);
});

test('unreadable, oversized and misdirected requests get their codes', async () => {
  const post = (body) => callApi({ method: 'POST', path: '/api/me/tickets' }, owner, body);
  expect(refusal(await post('subject=x'))).toEqual([400, 'BAD_REQUEST']);
  expect(refusal(await post(JSON.stringify({ subject: 'x'.repeat(65_536) })))).toEqual([
    413,
    'TOO_LARGE',
  ]);
  expect(refusal(await owner.get('/nothing'))).toEqual([404, 'NOT_FOUND']);
  expect((await server.guest.get('/charity')).body).not.toHaveProperty('dutyEmail');
});
