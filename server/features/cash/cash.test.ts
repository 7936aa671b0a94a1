import { parse } from 'csv-parse/sync';

import { APPLICATION, DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest({ charity: { membershipFee: 10 } });

const words = async (path, staff = server.staff) => wordsOf((await staff.get(path)).text);
const table = async (path) =>
  parse((await server.staff.get(path)).text, { bom: true, columns: true });

async function lunch(names) {
  const path = `/activities/${await server.staff.activity({ title: 'Lunch', fee: '2.50', startsIn: HOUR })}`;
  const people = [];
  for (const name of names) {
    const her = await server.worker({ fullName: `Sample ${name}` });
    const { id } = (await her.post(`${path}/bookings`)).body;
    const pay = (paid = 'on', staff = server.staff) =>
      staff.mustBare(`/bookings/${id}/paid`, { paid });
    people.push(Object.assign(her, { pay, bookingId: id }));
  }
  return { path, people };
}

test('a day’s cash adds up, through a waiver, an undo, a changed fee and an erasure', async () => {
  const volunteer = await server.staffAs('volunteer');
  const {
    path,
    people: [a, b, c, d, e],
  } = await lunch('ABCDE');
  await a.pay('on', volunteer);
  await a.pay();
  await b.pay('on', volunteer);
  await c.pay('waived', volunteer);
  await d.pay('on', volunteer);
  await d.pay('');
  await server.staff.must(path, { fee: '4' });
  await e.pay();
  const courseId = await server.staff.course({ title: 'English', fee: '30', startsIn: HOUR });
  const enrollmentId = (await a.post(`/courses/${courseId}/enrollments`)).body.id;
  for (const { id } of (await a.get(`/courses/${courseId}`)).body.sessions)
    await server.staff.mustBare(`/sessions/${id}/paid`, { enrollmentId, paid: 'on' });
  await e.post('/me/membership', APPLICATION);
  await server.staff.must(`/people/${e.id}/fee`);
  await server.staff.must(`/people/${e.id}/approve`);
  await server.staff.must(`/people/${b.id}/erase`, { confirmEmail: b.email });

  // Lunch is 2.50 + 2.50 + 4. The volunteer took 2.50 twice, and the caseworker 4 + 30 + 10.
  const sheet = await words('/cash');
  expect(sheet).toContain('Lunch 3 1 SGD 9.00');
  expect(sheet).toContain('English 1 0 SGD 30.00');
  expect(sheet).toContain('Membership 1 0 SGD 10.00');
  expect(sheet).toContain('Sample volunteer 2 1 SGD 5.00');
  expect(sheet).toContain('Sample caseworker 3 0 SGD 44.00');
  expect(sheet.match(/Total 5 1 SGD 49.00/g)).toHaveLength(2);
  expect(sheet).not.toContain('Sample B');
  expect(await words('/today', volunteer)).toContain('Cash that you have taken today: SGD 5.00');
  expect(await words(`/people/${e.id}`)).toContain('Fee for her latest term Paid SGD 10.00');
  expect(await words('/reports')).toMatch(
    /Cash taken \(SGD\) 49 .*Fees paid 5 .*Fees waived 1 .*Activities 9 Courses 30 Membership 10/,
  );
  expect(
    (await table('/cash.csv?from=2027-06-12&to=2027-06-12')).map(({ amount }) => Number(amount)),
  ).toEqual([2.5, 2.5, 0, 4, 30, 10]);
  expect(
    (await table(`${path}/list.csv`)).map(({ paid, amount, takenBy }) =>
      `${paid} ${amount} ${takenBy}`.trim(),
    ),
  ).toEqual([
    'Paid 2.5 Sample volunteer',
    'Waived 0 Sample volunteer',
    '',
    'Paid 4 Sample caseworker',
  ]);
  expect(await words(`/people/${a.id}/data`)).toMatch(/Payments.*Lunch.*SGD 2.50.*English/);
});

test('an undo on a later day is given back that day, and a slip of the thumb changes nothing', async () => {
  const {
    path,
    people: [her, other],
  } = await lunch('AB');
  await her.pay();
  await other.pay();
  await server.staff.must(`/bookings/${other.bookingId}/cancel`);
  await server.staff.must(path, { fee: '9' });
  await server.travelTo(Date.parse(START) + DAY);
  const entries = async () =>
    (await table('/cash.csv')).map(
      ({ at, entry, amount }) => `${at.slice(8, 10)} ${entry} ${amount}`,
    );
  await her.pay('');
  await her.pay();
  expect(await entries()).toEqual(['12 Paid 2.5', '12 Paid 2.5']);

  const { id } = (await server.rows('payments')).find(({ profileId }) => profileId === other.id);
  await (await server.staff.form('/cash?day=2027-06-12', `/payments/${id}/undo`)).send();
  expect(await entries()).toEqual(['12 Paid 2.5', '12 Paid 2.5', '13 Given back -2.5']);
  expect(await words('/cash?day=2027-06-12')).toContain('Total 2 0 SGD 5.00');
  expect(await words('/cash')).toContain('Total -1 0 SGD -2.50');
});

test('a list that has not shown a colleague’s Paid cannot undo or waive it', async () => {
  const {
    people: [her],
  } = await lunch('A');
  await her.pay();
  for (const paid of ['', 'waived'])
    expect(
      (await server.staff.postBare(`/bookings/${her.bookingId}/paid`, { paid, wasPaid: '' }))
        .status,
    ).toBe(409);
  expect(await server.rows('payments')).toMatchObject([{ cents: 250 }]);
});

test('a renewal has a fee of its own, and a bad range names its fault', async () => {
  const her = await server.worker();
  await server.staff.admit(her, { expiresAt: '2027-06-20' });
  await server.staff.must(`/people/${her.id}/fee`, { waive: 'on' });
  expect(await words(`/people/${her.id}`)).toContain('Fee for her latest term Waived');
  await her.post('/me/membership', APPLICATION);
  expect(await words(`/people/${her.id}`)).toContain('She has paid SGD 10.00');
  expect(await server.staff.get('/cash.csv?from=2027-06-12&to=2027-06-01')).toMatchObject({
    status: 422,
    text: expect.stringContaining('before the first day'),
  });
});

test('cancelling says how much cash is held, until it is given back', async () => {
  const {
    path,
    people: [a, b, c],
  } = await lunch('ABC');
  for (const her of [a, b]) await her.pay();
  await c.pay('waived');
  const course = `/courses/${await server.staff.course({ fee: '30', startsIn: HOUR })}`;
  const enrollmentId = (await a.post(`${course}/enrollments`)).body.id;
  const [session] = (await a.get(course)).body.sessions;
  await server.staff.mustBare(`/sessions/${session.id}/paid`, { enrollmentId, paid: 'on' });
  const day = '/days/2027-06-12';
  const held = () =>
    Promise.all(
      [path, day, course].map(
        async (page) => /SGD (\S+) in cash is held/.exec(await words(page))?.[1],
      ),
    );
  // The course goes on without that day's session, so its fee is not the day's to give back.
  expect(await held()).toEqual(['5.00', '5.00', '30.00']);
  await server.staff.must(`${day}/cancel`);
  expect(await held()).toEqual(['5.00', '5.00', '30.00']);
  expect((await server.staff.get(path)).text).toContain('/staff/cash?day=2027-06-12');
  await server.staff.must(`${course}/cancel`);
  expect(await words(course)).toContain('SGD 30.00 in cash is held');
  for (const { id } of await server.rows('payments'))
    await server.staff.mustBare(`/payments/${id}/undo`);
  expect(await held()).toEqual([undefined, undefined, undefined]);
});

async function paidApplicant() {
  const her = await server.worker();
  await her.post('/me/membership', APPLICATION);
  await server.staff.must(`/people/${her.id}/fee`);
  return `/people/${her.id}`;
}

test('her payment stays on her page after a rejection', async () => {
  const page = await paidApplicant();
  await server.staff.must(`${page}/reject`, { rejectReason: 'No' });
  expect(await words(page)).toContain('Her membership payments SGD 10.00');
});

test.each([
  ['waits', 'Fee for this application Paid'],
  ['is approved', 'Fee for her latest term Paid'],
])(
  'a join with a lapsed record leaves her payment with an application that %s',
  async (state, fee) => {
    const page = await paidApplicant();
    if (state !== 'waits') await server.staff.must(`${page}/approve`);
    await server.staff.import(
      'Name,Phone,Member no,Expiry\nSample Old,+6590000009,0900,2025-01-31',
    );
    const old = (await server.rows('profiles')).find(({ fullName }) => fullName === 'Sample Old');
    await server.staff.must(`${page}/join`, { recordId: old.id });
    expect(await words(page)).toContain(fee);
  },
);
