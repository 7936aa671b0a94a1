import { APPLICATION } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();
let her;
beforeEach(async () => void (her = await server.worker()));

const apply = (changes = {}) => her.post('/me/membership', { ...APPLICATION, ...changes });
const mine = async () => (await her.get('/me/membership')).body;
const decide = (action, fields = {}) => server.staff.post(`/people/${her.id}/${action}`, fields);
const herPage = async () => wordsOf((await server.staff.get(`/people/${her.id}`)).text);
const startOf = (date) => server.travelTo(`${date}T00:00:00+08:00`, her);
const endOf = (date) => server.travelTo(`${date}T23:59:59.999+08:00`, her);

test('an application waits, cannot be sent twice, and is approved for 12 months', async () => {
  expect(await mine()).toMatchObject({ status: 'None', renewalPending: false, memberNo: null });
  const { status, body } = await apply({ permitLast4: '567a' });
  expect([status, body]).toMatchObject([
    201,
    { status: 'Pending', permitLast4: '567A', renewalPending: false },
  ]);
  expect(
    await server.ctx.db.read.selectFrom('memberships').select('termsAgreedAt').execute(),
  ).toEqual([{ termsAgreedAt: START }]);
  expect(refusal(await apply())).toEqual([409, 'NOT_ALLOWED']);
  expect((await server.staff.get('')).text).toContain(`/staff/people/${her.id}`);

  await decide('approve', { expiresAt: '' });
  expect(await mine()).toMatchObject({
    status: 'Active',
    memberNo: 'M00001',
    startsAt: '2027-06-12',
    expiresAt: '2028-06-11',
  });
  expect((await server.staff.postBare(`/people/${her.id}/approve`)).status).toBe(409);
  expect((await server.staff.get('')).text).not.toContain(her.id);
});

test('a whole permit number is refused, and is never echoed, stored or logged', async () => {
  const answer = await apply({ permitLast4: 'G7654321X' });
  expect(refusal(answer)).toEqual([422, { permitLast4: 'INVALID_PERMIT' }]);
  expect(answer.text + server.logs + (await server.bytes())).not.toContain('7654321');
});

test('she sees why she was rejected, and applying again clears it for her but not for staff', async () => {
  await apply();
  expect((await decide('reject', { rejectReason: ' ' })).status).toBe(422);
  await decide('reject', { rejectReason: 'Check the permit' });
  expect(await mine()).toMatchObject({ status: 'Rejected', rejectReason: 'Check the permit' });
  expect((await apply()).body).toMatchObject({ status: 'Pending', rejectReason: null });
  expect(await herPage()).toContain(
    'Rejected: Check the permit Sample caseworker, Sat 12 Jun 2027, 12:00',
  );
});

test('she changes her emergency contact once she has applied, and an approval keeps it', async () => {
  const change = () =>
    her.patch('/me/emergency-contact', {
      emergencyName: 'Other Contact',
      emergencyPhone: '+65 0000 0002',
    });
  expect(refusal(await change())).toEqual([409, 'NOT_ALLOWED']);
  await apply();
  await change();
  await decide('approve');
  expect(await mine()).toMatchObject({
    emergencyName: 'Other Contact',
    emergencyPhone: '+6500000002',
  });
});

test('she must be 16', async () => {
  expect(refusal(await apply({ dateOfBirth: '2027-06-11' }))).toEqual([
    422,
    { dateOfBirth: 'TOO_YOUNG' },
  ]);
});

test('staff may give another expiry, but not before the term starts or over five years later', async () => {
  await apply();
  expect((await decide('approve', { expiresAt: '2027-06-11' })).status).toBe(422);
  for (const expiresAt of ['2032-06-13', '2208-06-11']) {
    expect((await decide('approve', { expiresAt })).text).toContain('over 5 years');
  }
  await decide('approve', { expiresAt: '2027-12-31' });
  expect((await mine()).expiresAt).toBe('2027-12-31');
});

describe('a member through 2028-06-11', () => {
  beforeEach(() => server.staff.admit(her));

  test('is active to the end of that day in the charity’s zone, and keeps what she booked', async () => {
    await endOf('2028-06-11');
    const [first, second] = [
      await server.staff.activity({ membersOnly: 'on' }),
      await server.staff.activity({ membersOnly: 'on' }),
    ];
    expect((await her.post(`/activities/${first}/bookings`)).status).toBe(201);
    server.tick(1);
    expect((await mine()).status).toBe('Expired');
    expect((await her.post(`/activities/${second}/bookings`)).status).toBe(403);
    expect((await her.post(`/activities/${first}/bookings`)).status).toBe(200);
    expect((await apply()).body).toMatchObject({ status: 'Pending', memberNo: 'M00001' });
  });

  test('renews from 30 days before, stays active, and gets the next term under the same number', async () => {
    await endOf('2028-05-11');
    expect(refusal(await apply())).toEqual([409, 'NOT_ALLOWED']);
    server.tick(1);
    expect((await apply()).body).toMatchObject({ status: 'Active', renewalPending: true });
    expect((await apply()).status).toBe(409);
    await decide('approve');
    expect(await mine()).toMatchObject({
      status: 'Active',
      renewalPending: false,
      memberNo: 'M00001',
      startsAt: '2028-06-12',
      expiresAt: '2029-06-11',
    });
  });

  test('expires while her renewal waits, and then starts again on approval', async () => {
    await startOf('2028-06-01');
    await apply();
    await startOf('2028-07-01');
    expect(await mine()).toMatchObject({ status: 'Expired', renewalPending: true });
    expect((await apply()).status).toBe(409);
    await decide('approve');
    expect(await mine()).toMatchObject({
      status: 'Active',
      startsAt: '2028-07-01',
      expiresAt: '2029-06-30',
    });
  });

  test('keeps her approved details until a renewal is approved, and staff see what differs', async () => {
    const other = { dateOfBirth: '1985-01-02', permitLast4: '999Z' };
    const approved = { dateOfBirth: '1990-04-15', permitLast4: '567A' };
    await startOf('2028-06-01');
    expect((await apply(other)).body).toMatchObject(approved);
    expect((await herPage()).match(/\S+ Changed from \S+/g)).toEqual([
      '1985 Changed from 15',
      '999Z Changed from 567A',
    ]);
    await decide('reject', { rejectReason: 'Is this you?' });
    expect(await mine()).toMatchObject(approved);

    await startOf('2028-07-01');
    expect((await apply(other)).body).toMatchObject({ ...approved, status: 'Pending' });
    await decide('approve');
    expect(await mine()).toMatchObject(other);
  });

  test('can have her last day corrected, also to take back a renewal', async () => {
    for (const expiresAt of ['', '2027-06-11', '2208-06-11'])
      expect((await decide('last-day', { expiresAt })).status).toBe(422);
    await decide('last-day', { expiresAt: '2027-06-30' });
    await apply();
    await decide('approve');
    expect(await mine()).toMatchObject({ startsAt: '2027-07-01', expiresAt: '2028-06-30' });
    await decide('last-day', { expiresAt: '2027-06-30' });
    expect(await mine()).toMatchObject({
      status: 'Active',
      startsAt: '2027-06-12',
      expiresAt: '2027-06-30',
    });
  });

  test('can have her membership ended with a reason, and given back', async () => {
    const book = async () =>
      (await her.post(`/activities/${await server.staff.activity({ membersOnly: 'on' })}/bookings`))
        .status;
    expect((await decide('end-membership', { reason: ' ' })).status).toBe(422);
    await decide('end-membership', { reason: 'Approved by mistake' });
    expect([await mine(), await book()]).toMatchObject([
      { status: 'Expired', memberNo: 'M00001', rejectReason: 'Approved by mistake' },
      403,
    ]);
    const again = await server.staff.postBare(`/people/${her.id}/end-membership`, {
      reason: 'Again',
    });
    expect(again.status).toBe(409);

    await decide('last-day', { expiresAt: '2028-06-11' });
    expect([await mine(), await book()]).toMatchObject([
      { status: 'Active', rejectReason: null },
      201,
    ]);
    expect(await herPage()).toMatch(
      /corrected to 12 Jun 2027 through 11 Jun 2028.*Ended: Approved by mistake.*Approved, 12 Jun 2027/,
    );
  });

  test('keeps her term when a renewal is rejected', async () => {
    await startOf('2028-06-01');
    await apply();
    await decide('reject', { rejectReason: 'Not now' });
    expect(await mine()).toMatchObject({
      status: 'Active',
      renewalPending: false,
      expiresAt: '2028-06-11',
      rejectReason: 'Not now',
    });
  });
});
