import { casesOn } from '../../testing/casework';
import { DAY, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';
import { RECORD_KINDS } from './due';

const server = serverForEachTest();

const YEAR = 366 * DAY;

let admin;
beforeEach(async () => void (admin = await server.staffAs('admin')));

async function after(ms, ...people) {
  await server.travelTo(Date.parse(START) + ms, ...people);
  await admin.signIn('admin@example.org');
  await server.catchUp();
}

async function answered(her, words = {}) {
  const ticket = `/tickets/${(await her.post('/me/tickets', { ...TICKET, ...words })).body.id}`;
  await server.staff.must(`${ticket}/reply`, { body: 'Hello' });
  return ticket;
}
const resolve = (ticket) =>
  server.staff.must(`${ticket}/status`, { status: 'Resolved', outcome: 'Other' });
const duePeople = async () =>
  wordsOf((await admin.get('/old-records?view=people')).text).match(
    /Sample [A-Z]\w+(?= On record)/g,
  ) ?? [];
const report = async (from = '2027-06-01', to = '2027-12-31') =>
  (await admin.get(`/reports.csv?from=${from}&to=${to}`)).text;

test('nothing is due until an admin sets a time, and nothing goes until she confirms it', async () => {
  const her = await server.worker();
  const [old, held, noted, open] = [
    await answered(her),
    await answered(her),
    await answered(her),
    await answered(her),
  ];
  for (const ticket of [old, held, noted]) await resolve(ticket);
  await after(2 * YEAR);
  await server.staff.must(`${noted}/reply`, { note: 'The claim goes on' });
  expect(await casesOn(admin, '/old-records')).toEqual([]);
  await admin.mustBare('/settings', { keepCasesYears: '2', keepPeopleYears: '1' });
  await server.catchUp();
  expect([(await casesOn(admin, '/old-records')).sort(), await duePeople()]).toEqual([
    [old, held].sort(),
    [],
  ]);

  const [before, erasure] = [
    await report(),
    await admin.form('/old-records', '/old-records/erase'),
  ];
  await admin.must('/old-records/hold', { recordId: held.split('/')[2] });
  expect((await admin.follow(await erasure.send())).text).toContain(
    'Erased: 1. Kept, as no longer due: 1.',
  );
  expect((await casesOn(admin, `/people/${her.id}`)).sort()).toEqual([held, noted, open].sort());
  expect([await casesOn(admin, '/old-records?view=heldCases'), await report()]).toEqual([
    [held],
    before,
  ]);
});

test('any contact keeps her, also one that comes while the list is open', async () => {
  const [gone, back, member, user] = await Promise.all(
    ['Gone', 'Back', 'Member', 'User'].map((name) => server.worker({ fullName: `Sample ${name}` })),
  );
  await server.staff.admit(member);
  const visitor = await server.staff.addPerson({ fullName: 'Sample Visitor' });
  const activity = await server.staff.activity();
  await gone.post(`/activities/${activity}/bookings`);
  await after(YEAR / 2, user);
  await server.staff.mustBare(`/activities/${await server.staff.activity()}/bookings`, {
    profileId: visitor,
  });
  await after(YEAR + 10 * DAY);
  await admin.mustBare('/settings', { keepPeopleYears: '1' });
  expect((await duePeople()).sort()).toEqual(['Sample Back', 'Sample Gone']);

  const [before, erasure] = [
    await report(),
    await admin.form('/old-records?view=people', '/old-records/erase'),
  ];
  await back.signInAgain();
  await erasure.send();
  expect((await server.rows('profiles')).map(({ id }) => id).sort()).toEqual(
    [back.id, member.id, user.id, visitor].sort(),
  );
  expect(await report()).toBe(before);
});

test('a long list is erased a few to a write, each logged, and a double click counts it once', async () => {
  const rows = Array.from({ length: 25 }, (_, index) => `Sample Old,${index + 1}`);
  await server.staff.import(['Name,Member no', ...rows].join('\n'));
  await after(2 * YEAR);
  await admin.mustBare('/settings', { keepPeopleYears: '1' });
  const erasure = await admin.form('/old-records?view=people', '/old-records/erase');
  await admin.mustBare('/old-records/hold', {
    kind: 'people',
    recordId: erasure.fields.due.at(-1),
  });
  const [answer] = await Promise.all([erasure.send(), erasure.send()]);
  expect((await admin.follow(answer)).text).toContain('Erased: 24. Kept, as no longer due: 1.');
  const logged = (await server.rows('staffLog')).filter(({ action }) => action === 'records.erase');
  expect(logged.map(({ summary }) => summary).sort()).toEqual([
    'People: 10',
    'People: 10',
    'People: 4',
  ]);
});

test('a long list stops at the lot where its admin loses the role', async () => {
  const rows = Array.from({ length: 25 }, (_, index) => `Sample Old,${index + 1}`);
  await server.staff.import(['Name,Member no', ...rows].join('\n'));
  await after(2 * YEAR);
  await admin.mustBare('/settings', { keepPeopleYears: '1' });
  const erasure = await admin.form('/old-records?view=people', '/old-records/erase');
  const { erase } = RECORD_KINDS.people;
  jest.spyOn(RECORD_KINDS.people, 'erase').mockImplementationOnce(async (ctx, trx, id) => {
    await trx.updateTable('staff').set({ role: 'coordinator' }).execute();
    return erase(ctx, trx, id);
  });
  expect([(await erasure.send()).status, (await server.rows('profiles')).length]).toEqual([
    403, 15,
  ]);
});

test('one case is erased without the person, leaves no trace, and changes no figure for any range', async () => {
  const people = await Promise.all([1, 2, 3, 4, 5].map(() => server.worker()));
  const [her] = people;
  const hers = [];
  for (const month of [0, 1, 2]) {
    await after(month * 31 * DAY, ...people);
    for (const other of people.slice(1)) await answered(other);
    hers.push(await answered(her, { description: `Secret of month ${month}` }));
  }
  await her.post(`${hers[1]}/photos`, await smallPhoto());
  const ranges = [
    ['06-01', '12-31'],
    ['07-01', '12-31'],
    ['07-01', '07-31'],
    ['08-01', '08-31'],
    ['06-01', '07-31'],
  ];
  const reports = () =>
    Promise.all(ranges.map(([from, to]) => report(`2027-${from}`, `2027-${to}`)));
  const before = await reports();
  expect(before[0]).toContain('People helped,,,5,');

  expect((await server.staff.post(`${hers[1]}/erase`, { confirmNumber: '1' })).status).toBe(422);
  await server.staff.must(`${hers[1]}/erase`, { confirmNumber: '10' });
  expect([await reports(), (await her.get('/me/tickets')).body.length]).toEqual([before, 2]);
  await after(70 * DAY);
  const bytes = await server.bytes();
  expect(
    ['Secret of month 1', hers[1].split('/')[2], 'Secret of month 2'].map((each) =>
      bytes.includes(each),
    ),
  ).toEqual([false, false, true]);
  await server.staff.must(`${hers[0]}/erase`, { confirmNumber: '5' });
  await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
  expect(await reports()).toEqual(before);
});

test('a case is not erased from a page that was shown before she wrote again', async () => {
  const her = await server.worker();
  const ticket = await answered(her);
  const erasure = await server.staff.form(ticket, `${ticket}/erase`);
  await her.post(`${ticket}/messages`, { body: 'I did not ask for this' });
  expect((await erasure.send({ confirmNumber: '1' })).status).toBe(409);
});

test('notices go after a year', async () => {
  const her = await server.worker();
  const ticket = await answered(her);
  await after(DAY);
  await server.staff.must(`${ticket}/reply`, { body: 'Again' });
  await after(YEAR, her);
  expect([(await her.notices()).length, (await server.rows('events')).length]).toEqual([1, 1]);
});
