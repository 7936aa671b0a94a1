import { DAY, HOUR } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';

const server = serverForEachTest();

const NEWS = { kind: 'News', title: 'Beware of a scam', body: 'We never ask for money.' };

async function publish(fields = {}) {
  const id = await server.staff.must('/posts', { ...NEWS, ...fields });
  await server.catchUp();
  return id;
}
const titlesFor = async (reader, query = '') =>
  (await reader.get(`/posts${query}`)).body.map(({ title }) => title);
const newsOf = async (her) => (await her.notices()).filter(({ kind }) => kind === 'News');
const pushes = () => server.push.sent.splice(0).map(({ to, title }) => [to, title]);
const withPushes = async (details?) => (await server.worker(details)).allowPush();
const pageAt = async (path) => (await server.send('GET', path, {})).text;

test('news is listed, told and pushed once in her language, until its last day', async () => {
  const her = await withPushes({ language: 'id' });
  const listingId = await server.staff.course();
  const id = await publish({
    title_id: 'Awas penipuan',
    body_my: 'သတိ',
    until: '2027-06-13',
    listingId,
  });
  expect((await her.get('/posts?language=id')).body).toEqual([
    {
      ...NEWS,
      id,
      until: '2027-06-13',
      courseId: listingId,
      membersOnly: false,
      createdAt: START,
      translations: { id: { title: 'Awas penipuan' } },
    },
  ]);
  expect(pushes()).toEqual([[her.token, 'Awas penipuan']]);

  await server.staff.must(`/posts/${id}`, { title: 'Beware of two scams' });
  await server.travelTo('2027-06-13T15:59:59Z', her);
  await server.catchUp();
  expect([await newsOf(her), pushes()]).toMatchObject([
    [{ postId: id, title: 'Beware of two scams' }],
    [],
  ]);
  server.tick(1000);
  expect([await titlesFor(her), await newsOf(her)]).toEqual([[], []]);
});

test('a guide is for guests too, and tells nobody', async () => {
  const her = await withPushes();
  await server.staff.mustBare('/posts', { ...NEWS, kind: 'Guide' });
  await server.travelTo(Date.parse(START) + 400 * DAY, her);
  await server.catchUp();
  expect([await titlesFor(server.guest), await her.notices(), pushes()]).toEqual([
    [NEWS.title],
    [],
    [],
  ]);
});

test('news of the night is pushed in the morning, unless it is withdrawn, and a cancellation does not wait', async () => {
  const her = await withPushes();
  const activity = `/activities/${await server.staff.activity()}`;
  await her.post(`${activity}/bookings`);
  await server.travelTo('2027-06-12T15:00:00Z', her);
  const [, mistake] = [await publish(), await publish({ title: 'A mistake' })];
  await server.staff.must(`/posts/${mistake}/withdraw`);
  await server.staff.must(`${activity}/cancel`);
  await server.catchUp();
  expect([pushes(), (await newsOf(her)).length]).toEqual([
    [[her.token, expect.stringContaining('Cancelled')]],
    1,
  ]);
  server.tick(10 * HOUR - 1);
  await server.catchUp();
  expect(pushes()).toEqual([]);
  server.tick(1);
  await server.catchUp();
  expect(pushes()).toEqual([[her.token, NEWS.title]]);
});

test('a cancellation overtakes the pushes of news that wait, and each is still sent once', async () => {
  const her = await withPushes();
  await server.ctx.db.write(async (trx) => {
    const [[profile], [device]] = [await server.rows('profiles'), await server.rows('pushDevices')];
    for (let count = 0; count < 450; count++) {
      const id = `crowd ${count}`;
      await trx
        .insertInto('profiles')
        .values({ ...profile, id, email: null })
        .execute();
      const address = JSON.stringify({ token: `ExponentPushToken[${count}]` });
      await trx
        .insertInto('pushDevices')
        .values({ ...device, hash: id, profileId: id, sessionId: id, address })
        .execute();
    }
  });
  const activity = `/activities/${await server.staff.activity()}`;
  await her.post(`${activity}/bookings`);
  server.push.answer = () => 500;
  await publish();
  await server.staff.must(`${activity}/cancel`);
  await server.catchUp();
  server.push.answer = () => undefined;
  server.tick(HOUR);
  await server.catchUp();
  const [first, ...news] = pushes();
  expect(first).toEqual([her.token, expect.stringContaining('Cancelled')]);
  expect([news.length, new Set(news.map(([to]) => to)).size]).toEqual([451, 451]);
});

test('the form counts those with the app, and those with pushes, of everyone and of members', async () => {
  const [pushed, quiet, noPhone] = [await withPushes(), await withPushes(), await server.worker()];
  for (const her of [pushed, quiet, noPhone]) await server.staff.admit(her);
  await quiet.patch('/me/profile', { newsPushes: false });
  await withPushes();
  await server.staff.import('Name,Phone,Member no,Expiry\nSample Aye,+6590000009,0900,2028-01-31');
  expect(wordsOf((await server.staff.get('/posts/new')).text)).toContain(
    '4 with the app, 2 of them by push. For members only, 3 with the app, 1 of them by push',
  );
});

test('she can turn off pushes for news alone', async () => {
  const her = await withPushes();
  expect((await her.patch('/me/profile', { newsPushes: false })).body.newsPushes).toBe(false);
  expect(wordsOf((await server.staff.get('/posts/new')).text)).toContain(
    '1 with the app, 0 of them by push',
  );
  await publish();
  expect([pushes(), (await newsOf(her)).length]).toEqual([[], 1]);
  await server.staff.admit(her);
  await server.catchUp();
  expect(pushes()).toHaveLength(1);
});

test('a members-only post is in no answer or page for a guest or a non-member, also once it is made so', async () => {
  const [member, other] = [await server.worker(), await withPushes()];
  await server.staff.admit(member);
  const ids = [
    await publish({ title: 'Secret one', membersOnly: 'on' }),
    await publish({ title: 'Secret two' }),
  ];
  expect(pushes()).toEqual([[other.token, 'Secret two']]);
  await server.staff.must(`/posts/${ids[1]}`, { membersOnly: 'on' });
  await server.staff.mustBare(`/posts/${ids[1]}`, { body: 'Secret text' });
  const seenBy = async (her) =>
    JSON.stringify([(await her.get('/posts')).body, (await her.get('/me/notices')).body]);
  expect((await seenBy(member)).match(/Secret (one|two)/g)).toHaveLength(4);
  await server.staff.must(`/people/${member.id}/end-membership`, { reason: 'Sample' });
  for (const reader of [server.guest, other, member])
    expect(await seenBy(reader)).not.toContain('Secret');
  for (const id of ids) expect(await pageAt(`/posts/${id}`)).toBe(await pageAt('/posts/none'));
});

test('a withdrawn post leaves everywhere, and can be shown again without a second push', async () => {
  const her = await withPushes();
  const id = await publish();
  await server.staff.must(`/posts/${id}/withdraw`);
  expect([await titlesFor(her), await newsOf(her)]).toEqual([[], []]);
  expect(await pageAt(`/posts/${id}`)).not.toContain(NEWS.title);
  await server.staff.must(`/posts/${id}/restore`);
  await server.catchUp();
  expect([await titlesFor(her), (await newsOf(her)).length, pushes().length]).toEqual([
    [NEWS.title],
    1,
    1,
  ]);
});

test('a preview publishes nothing, a mistyped year loses nothing, and a photo is kept', async () => {
  const previewed = await server.staff.upload(
    '/posts',
    { ...NEWS, title_ta: 'எச்சரிக்கை', preview: 'on' },
    await smallPhoto(),
  );
  expect(previewed.text).toMatch(/class="phone" lang="ta".*<img.*எச்சரிக்கை.*We never ask/s);
  const form = server.staff.formIn(previewed, '/posts');
  for (const until of ['2026-06-20', '2072-06-20'])
    expect((await form.send({ until })).text).toMatch(/We never ask.*Check the year/s);
  expect(await titlesFor(server.guest)).toEqual([]);
  await form.send();
  server.tick(2 * DAY);
  await server.catchUp();
  const [{ pictureId }] = (await server.guest.get('/posts')).body;
  expect((await server.guest.get(`/pictures/${pictureId}/cover`)).status).toBe(200);
});

test('a post outlasts the activity that it points to', async () => {
  const listingId = await server.staff.activity();
  const id = await publish({ listingId });
  await server.staff.must(`/activities/${listingId}/delete`);
  expect((await server.guest.get('/posts')).body[0]).not.toHaveProperty('activityId');
  await server.staff.must(`/posts/${id}`, { title: 'Mended' });
});

test('a shared link carries its title, day, place and picture, and all text stays text', async () => {
  const title = `<script>alert(1)</script> "$&" $' </title><body>`;
  const paths = [
    `/activities/${await server.staff.activity({ title, title_my: 'အက' })}`,
    `/courses/${await server.staff.course({ title })}`,
    `/posts/${await publish({ title, body: title })}`,
  ];
  const escaped =
    '&lt;script&gt;alert(1)&lt;/script&gt; &quot;$&amp;&quot; $&#x27; &lt;/title&gt;&lt;body&gt;';
  for (const path of paths) {
    const [page, staffPage] = [await pageAt(path), (await server.staff.get(path)).text];
    expect(page).toContain(`<meta property="og:title" content="${escaped}"/>`);
    expect(page).toContain(`>${escaped}</h1>`);
    expect(page).toContain(`property="og:image" content="${server.url}/`);
    expect(staffPage).toContain(`data-copy="${server.url}${path}"`);
    expect(page + staffPage).not.toContain('<script>alert');
  }
  expect(await pageAt(paths[0])).toMatch(
    /og:description" content="Tue, 15 Jun, 12:00.*2:00.*Hall"/,
  );
  expect(await pageAt(paths[1])).toMatch(/og:description" content="Tue, 15 Jun.*Room 1"/);
  expect(await pageAt(`${paths[0]}?language=my`)).toContain('og:title" content="အက"');
  await server.staff.must(`${paths[0]}/cancel`);
  expect(await pageAt(paths[0])).toContain('og:description" content="Cancelled by organiser');
});

test('Copy for WhatsApp has its text and link in each language that it has', async () => {
  const id = await publish({ title_id: 'Awas', body_id: 'Hati-hati.' });
  const { text } = await server.staff.get(`/posts/${id}`);
  expect(text).toContain(`data-copy="Awas\n\nHati-hati.\n\n${server.url}/posts/${id}?language=id"`);
});
