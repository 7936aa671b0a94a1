import { randomUUID } from 'node:crypto';

import { keepDraft } from '../features/import/drafts';
import { APPLICATION, DAY, HOUR, PASSWORD, PIN, registration, TICKET } from '../testing/client';
import { serverForEachTest, START, startServer } from '../testing/harness';
import { smallPhoto } from '../testing/photos';
import { newSubscription } from '../testing/push-service';
import { sampleRecording } from '../testing/recordings';
import { oneOfEach, routeTable } from '../testing/route-table';

// Spoiling every field at once proves little, since the first check stops the request.
const server = serverForEachTest();

/** Or each page would list the thousands of records that the routes before it had made. */
async function startAfresh() {
  await server.stop();
  Object.assign(server, await startServer());
  server.staff = await server.staffAs('admin');
}

/** Thousands of requests, beside other tests. */
const WALK_MS = 900_000;

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '-1',
  '1e99',
  '9999-12-31',
  '0000-01-01T00:00',
  '__proto__',
  'x'.repeat(5000),
];
const ODD_FORM_VALUES = [...ODD_TEXTS, [], ['a', 'b']];
const ODD_JSON = [...ODD_FORM_VALUES, null, 1e99, true, { toString: 1 }];
const ODD_BODIES = ['', '{', 'null', '[]', '"text"', '{"__proto__":{}}'];
const ODD_IDS = ['%00', '%E0', '%20', '__proto__', 'a%2Fb', '%ED%A0%80', 'x'.repeat(500)];

// The rest need new records after each success.
const REPEATABLE =
  /(activities|courses)(\/:id)?$|login|check-reset|contact|register|refresh|me\/tickets|message|notices|push-token|reply|status|last-day|terms|member-no|note|triage|staff\/tickets$|on-call|settings|replies|old-records|backups|second-step|posts|slips|languages|hand-over|person$|people(\/:id(\/tickets)?)?$|team\/:id$|refused|attendance|paid|fee|waitlist/;

const API_QUERY = {
  from: START,
  to: START,
  category: 'Social',
  limit: '5',
  after: '',
  language: 'my',
  with: 'sessions',
  markRead: 'false',
};
const STAFF_QUERY = { q: 'sample', page: '1', tellPage: '1', view: '', copy: '' };

const SERIES = {
  repeatUntil: '2027-06-30',
  repeatEvery: 'week',
  repeatWeek: '4',
  drawing: 'food',
  keptDay: '',
  title_my: 'အက',
  pictureId: '',
  photo: '',
};
const REASON = { reason: 'Weather', reasonText: 'Rain' };

const PERSON = {
  fullName: 'Sample',
  phone: '+6580000001',
  email: '',
  nationality: 'Sample',
  language: 'id',
  dateOfBirth: '1990-01-01',
  employerDistrict: 'Sample',
  permitLast4: '000A',
  emergencyName: 'Sample',
  emergencyPhone: '+6580000002',
};

/** Starts from a file that is read already, since reading one takes a process of its own. */
async function previewed() {
  const _draft = await keepDraft(server.ctx, {
    headings: ['Name', 'Member no'],
    rows: [{ number: 2, cells: ['Sample', randomUUID()] }],
    notes: [],
  });
  const fields = { _draft, column: ['fullName', 'memberNo'], preview: 'on' };
  return {
    ...server.staff.formIn(await server.staff.postBare('/import', fields), '/import').fields,
    dates: '',
    leaveOut: '',
  };
}

/** Makes her activity, course and session start `ms` from now. */
async function moved(ids, ms, fields = {}) {
  const startAt = new Date(Date.parse(START) + ms).toISOString();
  await server.ctx.db.write(async (trx) => {
    await trx
      .updateTable('activities')
      .set({ startAt, bookingClosesAt: startAt })
      .where('id', '=', ids.activities)
      .execute();
    await trx
      .updateTable('courses')
      .set({ startAt, enrollClosesAt: startAt })
      .where('id', '=', ids.courses)
      .execute();
    await trx
      .updateTable('courseSessions')
      .set({ startAt })
      .where('id', '=', ids.sessions)
      .execute();
  });
  return fields;
}

async function hidden({ tickets }, fields = {}) {
  await server.ctx.db.write((trx) =>
    trx.updateTable('tickets').set({ hidden: 1 }).where('id', '=', tickets).execute(),
  );
  return fields;
}

/** Input that each route accepts, given her and her records. */
const GOOD = {
  'POST /api/auth/register': () => registration(),
  'POST /api/auth/login': (her) => ({ email: her.email, phone: her.phone, password: PASSWORD }),
  'POST /api/auth/claim': async ({ id, email }) => ({
    code: await server.staff.codeFor(id),
    email,
    password: PASSWORD,
    consent: true,
    language: 'en',
  }),
  'GET /staff/log': () => ({
    q: '',
    person: '',
    colleague: '',
    from: '2027-06-01',
    to: '2027-06-30',
  }),
  'GET /staff/people/:id/join': () => ({ q: 'nobody' }),
  'GET /staff/weeks': () => ({ startAt: '2027-06-20T10:00', repeatUntil: '2027-07-20' }),
  'POST /staff/forgot-password': () => ({ email: `${randomUUID()}@example.org` }),
  async 'POST /staff/new-password'({ email }, { team }) {
    await server.staff.must(`/team/${team}/link`);
    await server.catchUp();
    const token = /token=(\S+)/.exec((await server.inbox.take(email)).text)[1];
    return { token, password: PASSWORD, repeatedPassword: PASSWORD };
  },
  'POST /staff/account': () => ({
    currentPassword: PASSWORD,
    password: PASSWORD,
    repeatedPassword: PASSWORD,
  }),
  'POST /staff/team': () => ({
    email: `${randomUUID()}@example.org`,
    name: 'Sample',
    role: 'volunteer',
  }),
  'POST /staff/team/:id': () => ({ name: 'Sample', role: 'volunteer' }),
  'POST /staff/people': () => ({ ...PERSON, memberNo: '', expiresAt: '', isMember: 'on' }),
  'POST /staff/people/:id': ({ email }) => ({ ...PERSON, email }),
  'POST /staff/people/:id/join': async () => ({ recordId: await server.staff.addPerson() }),
  async 'POST /staff/people/:id/admit'({ id }) {
    await server.staff.must(`/people/${id}/reject`, { rejectReason: 'No' });
    return { expiresAt: '2028-01-01' };
  },
  'GET /staff/today': () => ({ day: '2027-06-15' }),
  'GET /staff/reports': () => ({ from: '2027-01-01', to: '2027-12-31' }),
  'GET /staff/reports.csv': () => ({ from: '2027-01-01', to: '2027-12-31' }),
  'GET /staff/activities/:id/add': (_, ids) => ({ q: 'nobody', door: ids.activities }),
  'GET /staff/courses/:id/add': (_, ids) => ({ q: 'nobody', door: ids.sessions }),
  'POST /api/bookings/:id/cannot-come': (_, ids) => moved(ids, HOUR),
  'POST /staff/bookings/:id/attendance': () => ({
    status: 'Booked',
    was: '',
    listId: 'a',
    tap: '1',
  }),
  'POST /staff/bookings/:id/paid': () => ({ paid: 'on', wasPaid: '' }),
  'POST /staff/people/:id/fee': () => ({ paid: 'on', waive: '' }),
  'GET /staff/cash': () => ({ day: '2027-06-12' }),
  'GET /staff/cash.csv': () => ({ from: '2027-01-01', to: '2027-12-31' }),
  'POST /staff/days/:id/cancel': (_, ids) => ({ ...REASON, ticked: ids.activities }),
  'POST /staff/days/:id/message': (_, ids) => ({ body: 'Hello', ticked: ids.activities }),
  async 'POST /api/activities/:id/waitlist'(her, ids) {
    await her.delete(`/bookings/${ids.bookings}`);
    await server.ctx.db.write((trx) =>
      trx.updateTable('activities').set({ capacity: 0 }).where('id', '=', ids.activities).execute(),
    );
    return { version: 1 };
  },
  async 'POST /staff/bookings/:id/take-back'(her, ids) {
    await her.delete(`/bookings/${ids.bookings}`);
    return {};
  },
  'POST /staff/sessions/:id/attendance': (_, ids) => ({
    enrollmentId: ids.enrollments,
    status: 'Booked',
  }),
  'POST /staff/sessions/:id/paid': (_, ids) => ({ enrollmentId: ids.enrollments, paid: 'on' }),
  'POST /staff/activities/:id/rest-absent': (_, ids) => moved(ids, -HOUR),
  'POST /staff/sessions/:id/rest-absent': (_, ids) => moved(ids, -HOUR),
  'POST /staff/activities/:id/bookings': (_, ids) => ({
    fullName: 'Sample',
    phone: '+6580000001',
    language: 'en',
    doorId: ids.activities,
  }),
  'POST /staff/courses/:id/enrollments': ({ id }, ids) => ({ profileId: id, doorId: ids.sessions }),
  'POST /staff/courses/:id/complete': (_, ids) =>
    moved(ids, -HOUR, { enrollmentId: ids.enrollments }),
  'POST /staff/enrollments/:id/complete': (_, ids) => moved(ids, -HOUR),
  'POST /staff/import': previewed,
  'POST /staff/import/refused.csv': previewed,
  'POST /api/auth/refresh': ({ refreshToken }) => ({ refreshToken }),
  'POST /api/auth/logout': ({ refreshToken }) => ({ refreshToken }),
  'POST /api/auth/forgot-password': ({ email }) => ({ email }),
  async 'POST /api/auth/reset-password'({ email }) {
    await server.guest.post('/auth/forgot-password', { email });
    await server.catchUp();
    return {
      token: /token=(\S+)/.exec((await server.inbox.take(email)).text)[1],
      password: PASSWORD,
    };
  },
  'POST /api/auth/check-reset': (her) => GOOD['POST /api/auth/reset-password'](her),
  'POST /api/me/password': () => ({ currentPassword: PASSWORD, password: PASSWORD }),
  'PATCH /api/me/emergency-contact': () => ({
    emergencyName: 'Sample',
    emergencyPhone: '+6500000002',
  }),
  'POST /api/activities/:id/bookings': () => ({ version: 1 }),
  'POST /api/courses/:id/enrollments': () => ({ version: 1 }),
  'POST /api/tickets/:id/read': (_, ids) => ({ messageId: ids.messages }),
  'PATCH /api/me/profile': () => ({
    ...registration(),
    newsPushes: false,
    currentPassword: PASSWORD,
  }),
  async 'POST /api/me/membership'(her) {
    await server.staff.must(`/people/${her.id}/reject`, { rejectReason: 'No' });
    return APPLICATION;
  },
  'POST /api/me/tickets': () => ({
    ...TICKET,
    contactMethod: 'App',
    amend: true,
    problems: ['Hurt'],
    safe: 'No',
    safeTimes: ['Night'],
  }),
  'POST /api/tickets/:id/messages': () => ({
    body: 'Hello',
    phrase: undefined,
    questionId: undefined,
  }),
  'PUT /api/me/pin': () => ({ pin: PIN }),
  'POST /api/me/pin/unlock': (her) => her.put('/me/pin', { pin: PIN }).then(() => ({ pin: PIN })),
  'POST /api/me/notices/read': (_, ids) => ({ ids: [ids.notices] }),
  'POST /api/me/push-token': () => newSubscription().address,
  async 'POST /staff/activities/:id/delete'(her, ids) {
    await her.delete(`/bookings/${ids.bookings}`);
    return {};
  },
  'POST /staff/activities/:id/cancel': () => REASON,
  'POST /staff/courses/:id/cancel': () => REASON,
  'POST /staff/sessions/:id/cancel': () => REASON,
  'POST /staff/activities/:id/message': () => ({ body: 'Hello' }),
  'POST /staff/courses/:id/message': () => ({ body: 'Hello' }),
  'POST /staff/login': () => ({ email: 'admin@example.org', password: PASSWORD, kept: '' }),
  'POST /staff/activities': () =>
    server.activityForm({
      opensDaysBefore: '7',
      membersOnly: 'on',
      bookingClosesAt: server.typed(DAY),
      applyTo: 'later',
      ...SERIES,
    }),
  'POST /staff/activities/:id': () => GOOD['POST /staff/activities'](),
  'POST /staff/courses': () =>
    server.courseForm({
      prerequisites: '',
      enrollClosesAt: server.typed(DAY),
      sessionId: ['', ''],
      ...SERIES,
    }),
  'POST /staff/courses/:id': () => GOOD['POST /staff/courses'](),
  async 'POST /staff/courses/:id/delete'(_, ids) {
    await server.staff.must(`/enrollments/${ids.enrollments}/remove`);
    return {};
  },
  'POST /staff/people/:id/approve': () => ({ expiresAt: '2028-01-01' }),
  'POST /staff/people/:id/reject': () => ({ rejectReason: 'No' }),
  'POST /staff/people/:id/last-day': (her) =>
    server.staff.admit(her).then(() => ({ expiresAt: '2028-01-01' })),
  'POST /staff/people/:id/terms/:part': (her) =>
    server.staff.admit(her).then(() => ({ startsAt: '2027-01-01', expiresAt: '2028-01-01' })),
  'POST /staff/people/:id/member-no': ({ id }) => ({ memberNo: id.slice(0, 8) }),
  'POST /staff/people/:id/undo': (her) => server.staff.admit(her).then(() => ({})),
  'POST /staff/people/:id/end-membership': (her) =>
    server.staff.admit(her).then(() => ({ reason: 'No' })),
  'POST /staff/people/:id/erase': ({ email }) => ({ confirmEmail: email }),
  'POST /staff/people/:id/tickets': () => ({ ...TICKET, contactMethod: 'App', showInApp: 'on' }),
  'POST /staff/tickets/:id/reply': () => ({
    body: 'Hello',
    phrase: 'AreYouSafe',
    note: 'Hello',
    ownerId: '',
    followUpOn: '',
    pictureId: '',
    voiceId: '',
    savedReply: [],
  }),
  'POST /staff/tickets': () => ({ ...TICKET, about: 'Sample', phone: '', problems: 'Hurt' }),
  'GET /staff/tickets/new': () => ({ q: 'nobody', person: '' }),
  'POST /staff/tickets/:id/hand-over': async () => ({
    recordId: (await server.rows('staff')).find(({ role }) => role === 'caseworker').id,
  }),
  'POST /staff/tickets/:id/person': (her, ids) => hidden(ids, { profileId: her.id }),
  'POST /staff/posts': (_, ids) => ({
    kind: 'News',
    title: 'Sample',
    body: 'Sample',
    body_my: 'အက',
    until: '2027-06-30',
    membersOnly: 'on',
    listingId: ids.courses,
    pictureId: '',
    preview: [],
  }),
  'POST /staff/posts/:id': (her, ids) => GOOD['POST /staff/posts'](her, ids),
  'POST /staff/people/slips': async () => ({ person: await server.staff.addPerson() }),
  'POST /staff/settings': () => ({
    name: 'Sample',
    address: 'Sample',
    address_my: '',
    benefits: 'One',
    membershipFee: '1',
    keepCasesYears: '1',
    timeZone: 'Asia/Singapore',
    section: '',
  }),
  'POST /staff/settings/helplines': () => ({
    name: 'Sample',
    number: '1',
    kind: 'sms',
    at: '',
    remove: '',
  }),
  'POST /staff/saved-replies': () => ({ reply: 'Sample', reply_ta: '', at: '' }),
  'POST /staff/settings/categories': () => ({ category: randomUUID() }),
  'POST /staff/settings/categories/edit': () => ({
    category: 'Sport',
    picture: 'dance',
    name_id: 'Tari',
  }),
  async 'POST /staff/settings/categories/rename'() {
    const from = randomUUID();
    await server.staff.mustBare('/settings/categories', { category: from });
    return { from, to: randomUUID() };
  },
  'POST /staff/settings/logo': () => ({ remove: 'on', _picture: '' }),
  async 'POST /staff/backups/key'() {
    const page = await server.staff.get('/backups/key');
    const { publicHalf, endingHash } = server.staff.formIn(page, '/backups/key').fields;
    return { publicHalf, endingHash, ending: /AGE-SECRET-KEY-\w+/.exec(page.text)[0].slice(-6) };
  },
  async 'GET /staff/backups/latest'() {
    await server.staff.mustBare('/backups/key', await GOOD['POST /staff/backups/key']());
    await server.catchUp();
    return {};
  },
  'POST /staff/old-records/hold': ({ id }) => ({ kind: 'people', recordId: id }),
  'POST /staff/old-records/release': (_, ids) => ({ kind: 'cases', recordId: ids.tickets }),
  'POST /staff/old-records/erase': ({ id }) => ({ kind: 'people', due: id }),
  'POST /staff/second-step': () => ({ code: '123456', remember: 'on' }),
  'POST /staff/tickets/:id/erase': async (_, ids) => ({
    confirmNumber: (await server.rows('tickets')).find(({ id }) => id === ids.tickets).number,
  }),
  'POST /staff/on-call': () => ({ until: server.typed(HOUR) }),
  async 'POST /staff/on-call/phones'() {
    await server.ctx.db.write((trx) => trx.deleteFrom('alertPhones').execute());
    const { token, keys } = newSubscription().address;
    return { token, ...keys };
  },
  'POST /staff/on-call/phones/remove': () => ({ recordId: 'none' }),
  async 'POST /staff/on-call/test'() {
    await server.staff.must('/on-call/phones', await GOOD['POST /staff/on-call/phones']());
    return {};
  },
  'POST /staff/account/languages': () => ({ languages: ['my', 'ta'] }),
  'POST /staff/tickets/:id/status': () => ({ status: 'Resolved', body: 'Hello', outcome: 'Other' }),
  'POST /staff/tickets/:id/note': () => ({ body: 'Hello' }),
  'POST /staff/tickets/:id/triage': () => ({
    urgency: 'Urgent',
    category: 'Health',
    ownerId: '',
    followUpOn: '2027-06-20',
    title: 'Sample',
    problems: 'Hurt',
    referredTo: 'Sample',
    claimed: '1',
    recovered: '1',
    outcome: 'Other',
  }),
  'POST /staff/tickets/:id/show': (_, ids) => hidden(ids),
};

async function call({ method, path }, her, fields) {
  const isRead = /GET|HEAD/.test(method);
  const address = isRead
    ? `${path}?${new URLSearchParams(Object.entries(fields).flatMap(([name, value]) => [value].flat().map((each) => [name, each])))}`
    : path;
  if (path.startsWith('/staff'))
    // Choosing a password would sign the admin's browser in as someone else.
    return (path.endsWith('/new-password') ? server.browser() : server.staff)[
      isRead ? 'get' : 'postBare'
    ](address.slice('/staff'.length), fields);
  const body =
    typeof fields === 'string'
      ? fields
      : path.endsWith('/photos')
        ? await smallPhoto()
        : path.endsWith('/voice')
          ? sampleRecording()
          : JSON.stringify(fields);
  return server.send(
    method,
    address,
    { authorization: `Bearer ${her.accessToken}` },
    isRead ? undefined : body,
  );
}

// Signing out would end the walk, and the manual's pages are files that read no input.
const NOT_WALKED = /^POST \/staff\/logout$| \/staff\/help\/[^:*]+$/;

async function tryOddIds({ route: { name, url }, good, send }) {
  for (const id of url.includes(':id') ? ODD_IDS : []) {
    const { status } = await send(good, url.replace(':id', id));
    expect(`${name} ${id} ${status}`).toMatch(/ 40[04]$/);
  }
}

/** Tries one route with its good input, and then with each part of that spoilt in turn. */
async function tryRoute(name, prepare, odd, unseen) {
  const [isRead, isRepeatable] = [/^(GET|HEAD)/.test(name), REPEATABLE.test(name)];
  let target = await prepare();
  let isUsedUp = false;
  async function statusOf(inputFrom) {
    if (isUsedUp) target = await prepare();
    const { status } = await target.send(inputFrom(target.good));
    isUsedUp = !isRead && !isRepeatable && status < 400;
    return status;
  }

  await tryOddIds(target);
  expect([name, (await statusOf((good) => good)) < 400]).toEqual([name, true]);
  // Or the odd values would meet a record that this has changed already.
  isUsedUp = !isRead;
  for (const field of Object.keys({ ...target.good, ...(!isRead && isRepeatable && unseen) })) {
    for (const value of isRead ? ODD_FORM_VALUES : odd) {
      const status = await statusOf((good) => ({
        ...good,
        ...(field.startsWith('_') && { _key: 'key' }),
        [field]:
          good[field]?.[0] && Array.isArray(good[field]) ? [good[field][0], value].flat() : value,
      }));
      expect([name, field, value, status < 500]).toEqual([name, field, value, true]);
    }
  }
  for (const body of !isRead && name.includes(' /api') ? ODD_BODIES : [])
    expect([name, body, (await statusOf(() => body)) < 500]).toEqual([name, body, true]);
}

test.each([
  ['/api', ODD_JSON, {}],
  ['/staff', ODD_FORM_VALUES, { _form: [], _key: [], _page: [], _shown: [], moreSessions: [] }],
])(
  'no single field, id or body under %s gives a 500',
  async (prefix, odd, unseen) => {
    const routes = routeTable(server, (await oneOfEach(server)).ids, prefix);
    // A read leaves its records as they were, so the next can use them.
    let unchanged;
    for (const { name } of routes.filter((each) => !NOT_WALKED.test(each.name))) {
      if (!unchanged) await startAfresh();
      const isRead = /^(GET|HEAD)/.test(name);
      async function prepare() {
        const records = unchanged ?? (await oneOfEach(server));
        unchanged = isRead ? records : undefined;
        const { owner, ids } = records;
        const route = routeTable(server, ids).find((each) => each.name === name);
        const query = prefix === '/staff' ? STAFF_QUERY : API_QUERY;
        return {
          route,
          good: (await GOOD[name]?.(owner, ids)) ?? (isRead ? query : {}),
          send: (fields, path = route.path) => call({ ...route, path }, owner, fields),
        };
      }
      await tryRoute(name, prepare, odd, unseen);
    }
  },
  WALK_MS,
);

test.each([
  '/%',
  '/%00',
  '/a%00.js',
  '/..%2f..%2fpackage.json',
  '/.built',
  `/${'x'.repeat(500)}.js`,
  '/staff/%E0',
])('the address %# gives no 500', async (path) =>
  expect((await server.send('GET', path, {})).status).toBeLessThan(500),
);
