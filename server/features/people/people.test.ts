import { APPLICATION, DAY, TICKET } from '../../testing/client';
import { serverForEachTest, START } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';
import { holdSnapshot, storageOf } from '../../testing/storage';

const server = serverForEachTest();

async function search(term, page = 1) {
  const { text } = await server.staff.get(`/people?${new URLSearchParams({ q: term, page })}`);
  return [...text.matchAll(/href="\/staff\/people\/(?!new)([\w-]+)"/g)].map(([, id]) => id);
}

test('staff find her by name, email, phone or member number, as people type them', async () => {
  const her = await server.worker({
    fullName: 'Sample Peña Émile',
    email: 'find_me@example.org',
    phone: '+628123456789',
  });
  const other = await server.worker({ fullName: 'နမူနာ', email: 'other@example.org' });
  await server.staff.admit(her);
  for (const term of [
    'pena',
    'ÉMILE, sample',
    ' FIND_ME@',
    '0812-3456-789',
    '+62 812 3456',
    'm00001',
    'M-1',
  ]) {
    expect([term, await search(term)]).toEqual([term, [her.id]]);
  }
  expect(await search('မူနာ')).toEqual([other.id]);
  for (const term of ['%', 'o_her', "'; --", '\\'])
    expect([term, await search(term)]).toEqual([term, []]);
  await other.patch('/me/profile', { fullName: 'Renamed' });
  expect(await search('renamed')).toEqual([other.id]);
});

test('a search reaches everyone in a large charity, page by page', async () => {
  const { id } = await server.worker();
  const model = await server.ctx.db.read
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const people = Array.from({ length: 12_000 }, (_, index) => ({
    ...model,
    id: String(index).padStart(5, '0'),
    email: `${index % 200 === 0 ? 'wanted' : 'other'}${index}@example.org`,
  }));
  await server.ctx.db.write(async (trx) => {
    while (people.length > 0)
      await trx.insertInto('profiles').values(people.splice(0, 500)).execute();
  });
  const found = [...(await search('wanted')), ...(await search('wanted', 2))];
  expect(found.map(Number)).toEqual(Array.from({ length: 60 }, (_, index) => index * 200));
});

describe('erasure', () => {
  const FOUR_AM = '2027-06-13T04:00:00+08:00';
  const erase = (her, confirmEmail = her.email) =>
    server.staff.post(`/people/${her.id}/erase`, { confirmEmail });

  test('the page shows her open tickets and asks staff to confirm with her', async () => {
    const her = await server.worker();
    await her.post('/me/tickets', TICKET);
    expect((await server.staff.get(`/people/${her.id}`)).text).toMatch(
      /My salary is late.*Confirm the request with her first.*Tickets still open: 1/s,
    );
    expect((await erase(her, 'other@example.org')).status).toBe(422);
    expect((await her.get('/me/profile')).status).toBe(200);
  });

  test('nothing of hers is left in the bytes of the data folder, and her number is not reused', async () => {
    const her = await server.worker({
      fullName: 'Erasable Name',
      phone: '+6500007777',
      nationality: 'Erasable nation',
    });
    await her.post('/me/membership', {
      ...APPLICATION,
      dateOfBirth: '1971-03-04',
      employerDistrict: 'Erasable district',
      emergencyPhone: '+6500008888',
    });
    await server.staff.must(`/people/${her.id}/approve`);
    await her.patch('/me/profile', { fullName: 'Erasable Second Name' });
    await her.post(`/activities/${await server.staff.activity()}/bookings`);
    await her.post(`/courses/${await server.staff.course()}/enrollments`);
    await server.guest.post('/auth/forgot-password', { email: her.email });
    const ticket = (
      await her.post('/me/tickets', { ...TICKET, description: 'Erasable story '.repeat(100) })
    ).body;
    await server.staff.must(`/tickets/${ticket.id}/reply`, { body: 'Erasable answer' });
    await server.staff.must(`/tickets/${ticket.id}/note`, { body: 'Erasable note' });
    await server.staff.must(`/people/${her.id}/tickets`, { ...TICKET, subject: 'Erasable case' });
    await her.post(`/tickets/${ticket.id}/photos`, await smallPhoto());
    const [photo] = await server.rows('attachments');
    const traces = [
      Buffer.from(photo.bytes).subarray(-40),
      'Erasable',
      'erasable',
      her.email,
      her.id,
      ticket.id,
      '00007777',
      '00008888',
      '1971-03-04',
    ];
    const left = () =>
      server.bytes().then((bytes) => traces.filter((trace) => bytes.includes(trace)));
    expect(await left()).toEqual(traces);

    expect((await erase(her, her.email.toUpperCase())).location).toBe('/staff/people');
    expect((await her.get('/me/profile')).status).toBe(401);
    await server.travelTo(FOUR_AM);
    await server.catchUp();
    expect(await left()).toEqual([]);
    const next = await server.worker({ email: her.email });
    await server.staff.admit(next);
    expect((await next.get('/me/membership')).body.memberNo).toBe('M00002');
  });

  test('only her future seats are freed', async () => {
    const her = await server.worker();
    const paths = [];
    for (const startsIn of [DAY, 40 * DAY]) {
      paths.push(
        `/activities/${await server.staff.activity({ startsIn })}`,
        `/courses/${await server.staff.course({ startsIn })}`,
      );
    }
    for (const path of paths)
      await her.post(`${path}/${path.includes('courses') ? 'enrollments' : 'bookings'}`);
    await server.travelTo(Date.parse(START) + 30 * DAY);
    await erase(her);
    const listings = await Promise.all(paths.map((path) => server.guest.get(path)));
    expect(listings.map(({ body }) => body.bookedCount ?? body.enrolledCount)).toEqual([
      1, 1, 0, 0,
    ]);
  });

  test('a day’s erasures share one scrub at 4 am, which the overview shows until it is done', async () => {
    for (const her of [await server.worker(), await server.worker()]) await erase(her);
    await server.travelTo(Date.parse(FOUR_AM) - 1);
    await server.catchUp();
    expect(await server.rows('jobs')).toHaveLength(1);
    expect((await server.staff.get('')).text).toMatch(/from the disk on.*Sun 13 Jun 2027, 04:00/);
    server.tick(1);
    await server.catchUp();
    expect((await server.staff.get('')).text).not.toContain('from the disk');
  });

  test('beside a slow backup she goes at once, and the scrub is tried until it is done', async () => {
    const her = await server.worker();
    const endBackup = await holdSnapshot(await storageOf(server.folder));
    expect((await erase(her)).status).toBe(303);
    await server.travelTo(FOUR_AM);
    await server.catchUp();
    expect((await server.staff.get('')).text).toMatch(/could not yet be removed.*such as a backup/);
    expect((await server.bytes()).includes(her.email)).toBe(true);

    await endBackup();
    server.tick(60_000);
    await server.catchUp();
    expect((await server.bytes()).includes(her.email)).toBe(false);
  });
});
