import { randomUUID } from 'node:crypto';

import { wordAction } from '../features/staff/log-words';
import { STAFF_ROLES } from '../platform/db/tables';
import { DAY, PIN, TICKET } from '../testing/client';
import { withoutIds } from '../testing/forms';
import { refusal, serverForEachTest } from '../testing/harness';
import { smallPhoto } from '../testing/photos';
import { sampleRecording } from '../testing/recordings';
import { oneOfEach, routeTable } from '../testing/route-table';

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
  'POST /api/auth/claim',
  'POST /api/auth/refresh',
  'POST /api/auth/logout',
  'POST /api/auth/forgot-password',
  'POST /api/auth/reset-password',
  'POST /api/auth/check-reset',
  'GET /api/activities',
  'GET /api/activities/:id',
  'GET /api/activities/:id/calendar',
  'GET /api/activities/:id/dates',
  'GET /api/activity-days',
  'GET /api/courses/:id/calendar',
  'GET /api/pictures/:id/thumbnail',
  'GET /api/pictures/:id/cover',
  'GET /api/logos/:id',
  'GET /api/courses',
  'GET /api/posts',
  'GET /api/courses/:id',
  'GET /staff/login',
  'POST /staff/login',
  'GET /staff/forgot-password',
  'POST /staff/forgot-password',
  'GET /staff/new-password',
  'POST /staff/new-password',
  'GET /staff/second-step',
  'POST /staff/second-step',
  'GET /staff/recovery-codes',
  'POST /staff/recovery-codes',
];

/** The lowest role for each staff route. It is written out here, and not read from the routes. */
function lowestRoleFor(url) {
  if (/^\/staff\/help\/(start|door)/.test(url)) return 'volunteer';
  if (/^\/staff\/help\/(casework|on-call|her-data)/.test(url)) return 'caseworker';
  if (/^\/staff\/help\/director/.test(url)) return 'admin';
  if (/^\/staff\/(team|log|settings|backups|old-records)\b/.test(url)) return 'admin';
  if (/tickets|on-call|saved-replies|people\/:id\/(erase|clear-pin|code|join|data)/.test(url))
    return 'caseworker';
  if (/today|door|rest-absent|attendance|paid|take-back|:id\/(add|bookings|enrollments)$/.test(url))
    return 'volunteer';
  return /^\/staff(\/|\/account.*|\/log(in|out)|\/second-step|\/recovery-codes|\/\w+-password)?$/.test(
    url,
  )
    ? 'volunteer'
    : 'coordinator';
}

const HER_WORDS = [TICKET.subject, TICKET.description, 'PapersKept', 'passport', 'Passport'];

let owner;
let ids;

beforeEach(async () => void ({ owner, ids } = await oneOfEach(server)));

const table = (prefix?) => routeTable(server, ids, prefix);

async function callApi({ method, path }, person, body?) {
  if (path.endsWith('/photos')) body ??= await smallPhoto();
  if (path.endsWith('/voice')) body ??= sampleRecording();
  body ??= JSON.stringify({ body: 'Hello', messageId: ids.messages });
  const headers = {
    'content-type': 'application/json',
    ...(person && { authorization: `Bearer ${person.accessToken}` }),
  };
  return server.send(method, path, headers, /GET|HEAD/.test(method) ? undefined : body);
}

function callStaff({ method, path }, browser, fields = {}, headers?) {
  const page = path.replace('/staff', '');
  return method === 'GET' ? browser.get(page) : browser.postBare(page, fields, headers);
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
    if (/pictures|logos/.test(route.url)) continue;
    expect(headers.get('cache-control')).toBe('no-store');
    if (route.url.includes(':') && !/^\/api\/(activities|courses)\//.test(route.url)) {
      expect([route.name, status]).toEqual([route.name, 404]);
      expect(`${route.name} ${(await callApi(route, owner)).status}`).toMatch(
        / 20\d$|cannot-come 409$/,
      );
    }
  }
});

test('with a PIN and no unlock, no route gives a word of a ticket, or that there is one', async () => {
  const other = await server.worker();
  await server.staff.must(`/tickets/${ids.tickets}/reply`, {
    body: 'We can help',
    phrase: 'AreYouSafe',
  });
  for (const person of [owner, other]) await person.put('/me/pin', { pin: PIN });
  const stored = () => Promise.all(['tickets', 'ticketMessages'].map(server.rows));
  const before = await stored();
  for (const route of table('/api')) {
    const [hers, theirs] = [await callApi(route, owner), await callApi(route, other)];
    for (const secret of [ids.tickets, ...HER_WORDS, 'We can', 'AreYouSafe', 'TicketReply'])
      expect([route.name, hers.text.includes(secret)]).toEqual([route.name, false]);
    if (!route.url.includes('tickets')) continue;
    expect([route.name, hers.status, hers.text]).toEqual([route.name, theirs.status, theirs.text]);
    if (route.name !== 'POST /api/me/tickets')
      expect([route.name, ...refusal(hers)]).toEqual([route.name, 403, 'PIN_REQUIRED']);
  }
  expect(await stored()).toEqual(before);
  const notices = await owner.get('/me/notices', undefined, await owner.unlock());
  expect(notices.body[0]).toMatchObject({ kind: 'TicketReply', read: false });
});

test('no answer of the API holds a private note, an outcome or a hidden case', async () => {
  const words = { subject: 'Secret subject', description: 'Secret description' };
  const hidden = await server.staff.must(`/people/${owner.id}/tickets`, { ...TICKET, ...words });
  await server.staff.must(`/tickets/${hidden}/reply`, { note: 'Secret note' });
  await server.staff.must(`/tickets/${ids.tickets}/reply`, { note: 'Secret note' });
  const resolved = { status: 'Resolved', outcome: 'Sheltered' };
  await server.staff.must(`/tickets/${ids.tickets}/status`, resolved);
  expect((await server.staff.get(`/tickets/${ids.tickets}`)).text).toContain('Secret note');
  for (const route of table('/api')) {
    const { text } = await callApi(route, owner);
    expect(`${route.name} ${text}`).not.toMatch(new RegExp(`Secret|Sheltered|${hidden}`));
    if (!route.url.startsWith('/api/tickets/')) continue;
    const path = route.path.replace(ids.tickets, hidden);
    expect([route.name, (await callApi({ ...route, path }, owner)).status]).toEqual([
      route.name,
      404,
    ]);
  }
});

test.each(STAFF_ROLES)('a %s reaches what her role allows, and no more', async (role) => {
  await server.staff.must(`/tickets/${ids.tickets}/reply`, { note: 'Secret note' });
  await owner.put('/me/pin', { pin: PIN });
  // To the day of the activity and the first session, so that only her role can stand in the way.
  server.tick(3 * DAY);
  ids.sessions = (await server.guest.get(`/courses/${ids.courses}`)).body.sessions[0].id;
  const colleague = await server.staffAs(role);
  const isBelow = (other) => STAFF_ROLES.indexOf(role) < STAFF_ROLES.indexOf(other);
  const crashes = [];
  for (const route of table('/staff')) {
    const { status, text } = await callStaff(route, colleague);
    if (status >= 500) crashes.push(`${route.name} ${status}`);
    expect([route.name, status === 403]).toEqual([route.name, isBelow(lowestRoleFor(route.url))]);
    // A picture's bytes can spell any short word.
    if (!isBelow('caseworker') || route.url.endsWith('.png')) continue;
    for (const secret of [ids.tickets, ...HER_WORDS, 'Secret note'])
      expect(text).not.toContain(secret);
    expect(`${status === 403 || route.name} ${withoutIds(text)}`).not.toMatch(/ticket|\bPIN\b/i);
    if (isBelow('coordinator'))
      expect(text).not.toMatch(/6500000000|Apr 1990|1990-04|staff\/people|\.csv/);
  }
  expect(crashes).toEqual([]);
});

test('every staff form refuses a missing or foreign Origin', async () => {
  server.staff = await server.staffAs('admin');
  for (const route of table('/staff').filter(({ method }) => method === 'POST')) {
    for (const headers of [{}, { origin: 'null' }, { origin: 'https://other.example' }]) {
      expect([route.name, (await callStaff(route, server.staff, {}, headers)).status]).toEqual([
        route.name,
        403,
      ]);
    }
  }
});

test('every staff form goes through the staff action', () => {
  const apart = table('/staff').filter(
    ({ method, isStaffAction }) => method !== 'GET' && !isStaffAction,
  );
  // These change no record, and write their own lines in the log.
  expect(apart.map(({ url }) => url.replace('/staff/', ''))).toEqual([
    'login',
    'second-step',
    'recovery-codes',
    'forgot-password',
    'new-password',
    'import/refused.csv',
    'logout',
  ]);
});

test('every form on every staff page says which it is, and is not stale when fresh', async () => {
  server.staff = await server.staffAs('admin');
  const member = await server.worker();
  await server.staff.admit(member);
  const pages = table('/staff')
    .filter(({ method }) => method === 'GET')
    .map(({ path }) => path.replace('/staff', ''));
  const posted = new Set();
  for (const page of [
    ...pages,
    `/people/${member.id}`,
    `/courses/${await server.staff.course()}`,
  ]) {
    const actions = async () =>
      [
        ...(await server.staff.get(page)).text.matchAll(
          /<form action="\/staff([^"]+)"[^>]* method="post"/g,
        ),
      ].map(([, action]) => action);
    for (const action of await actions()) {
      if (/log(in|out)|attendance$|phones$/.test(action) || !(await actions()).includes(action))
        continue;
      const form = await server.staff.form(page, action);
      expect(form.fields._form).toBe(`/staff${action}`);
      expect(`${action} ${(await form.send()).status}`).toMatch(/ (200|303|422)$/);
      posted.add(action);
    }
  }
  expect(posted.size).toBeGreaterThan(10);
  for (const { action } of await server.rows('staffLog'))
    expect(wordAction(action)).not.toBe(action);
});

test('an unknown id is a 404 on every route', async () => {
  server.staff = await server.staffAs('admin');
  for (const route of table().filter(({ url }) => url.includes(':id'))) {
    const unknown = { ...route, path: route.url.replace(':id', randomUUID()) };
    const { status } = await (route.url.startsWith('/staff')
      ? callStaff(unknown, server.staff)
      : callApi(unknown, owner));
    expect([route.name, status]).toEqual([route.name, 404]);
  }
});

test('unreadable, oversized and misdirected requests get their codes', async () => {
  const post = (body) => callApi({ method: 'POST', path: '/api/me/tickets' }, owner, body);
  expect(refusal(await post('subject=x'))).toEqual([400, 'BAD_REQUEST']);
  expect(refusal(await post(JSON.stringify({ subject: 'x'.repeat(65_536) })))).toEqual([
    413,
    'TOO_LARGE',
  ]);
  expect(refusal(await owner.get('/nothing'))).toEqual([404, 'NOT_FOUND']);
});

test('the charity’s settings for staff are not given to the app', async () => {
  const forStaff = { escalationEmail: 'manager@example.org', savedReplies: [{ en: 'Saved' }] };
  Object.assign(server.ctx.charity, forStaff);
  expect((await server.guest.get('/charity')).text).not.toMatch(/@example|Saved/);
});
