import { LANGUAGES } from '../contract/languages';
import { DAY, PIN, TICKET } from '../server/testing/client';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

// The charity's news and guides, and what a shared link shows.

const { en } = TEXTS;
const NEWS = { kind: 'News', title: 'Beware of a scam', body: 'We <b>never</b> ask for money.' };
const GUIDE = { kind: 'Guide', title: 'Keep a record', body: 'Write down what you are paid.' };

const publish = (server, fields = {}) => server.staff.mustBare('/posts', { ...NEWS, ...fields });

async function comeBack(phone) {
  await phone.setHidden(true);
  await phone.setHidden(false);
}

test('news leads Home until it is read, points to its course, and goes when it is withdrawn', async ({
  phone,
  server,
}) => {
  const her = await server.worker();
  const id = await publish(server, { listingId: await server.staff.course() });
  await expect.poll(her.notices).toHaveLength(1);
  await phone.signIn(her);
  await expect(phone.card(/^News Beware/)).toHaveCount(1);
  await phone.card(NEWS.title).dblclick();
  await phone.sees(NEWS.body);
  await expect.poll(her.notices).toMatchObject([{ read: true }]);
  await phone.tap('See the course');
  await phone.sees('Sample course');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Updates');
  // Coming back asks nothing while an older answer is on its way.
  await Promise.all([
    phone.page.waitForResponse('**/api/posts?*').then((answer) => answer.finished()),
    phone.card(NEWS.title).click(),
  ]);
  await phone.sees(NEWS.body);
  await server.staff.mustBare(`/posts/${id}/withdraw`);
  await comeBack(phone);
  await phone.sees(en.postIsGone);
  await phone.tap('Back');
  await phone.sees(en.noUpdates);
});

test('members’ news follows her membership and her session', async ({ phone, server }) => {
  const her = await server.worker();
  const id = await publish(server, { membersOnly: 'on' });
  await publish(server, { title: 'For everyone', body: 'Hello all.' });
  await phone.signIn(her);
  await phone.sees('For everyone');
  expect(await phone.storage()).not.toContain(NEWS.title);
  await server.staff.admit(her);
  await comeBack(phone);
  await phone.sees(NEWS.title);

  await phone.signOut();
  await expect.poll(phone.storage).not.toContain(NEWS.title);
  await phone.open(`/posts/${id}`);
  await phone.sees(en.postIsGone);
  await phone.tap('Sign in');
  await phone.enterAs(her);
  await phone.sees(NEWS.body);
  server.expireAccessTokens();
  await phone.page.reload();
  await phone.tap('Back');
  await phone.sees('Active');
  await phone.sees(NEWS.title);

  await server.staff.must(`/people/${her.id}/undo`);
  await comeBack(phone);
  await expect(phone.text(NEWS.title)).toHaveCount(0);
  await expect.poll(phone.storage).not.toContain(NEWS.body);
});

test('with no signal, a guest keeps her guides, and news ends after its last day', async ({
  phone,
  page,
  server,
}) => {
  await publish(server, GUIDE);
  await publish(server, { until: server.typed(DAY).slice(0, 10) });
  await phone.open('/home');
  await phone.sees(NEWS.title);
  await expect(phone.text(GUIDE.title)).toHaveCount(0);
  await expect.poll(phone.storage).toContain(GUIDE.body);
  await phone.loseSignal();
  await page.clock.setSystemTime(Date.now() + 3 * DAY);
  await page.reload();
  await phone.sees(en.offlineBanner);
  await expect(phone.text(NEWS.title)).toHaveCount(0);
  await phone.tab('Support');
  await phone.tap(GUIDE.title);
  await phone.sees(GUIDE.body);
  await phone.tap('Ask us');
  await phone.sees('Call · 999');
});

test('a guide opens from its link and behind no PIN, and Back does not undo the quick exit', async ({
  phone,
  page,
  server,
}) => {
  const id = await publish(server, GUIDE);
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open('/support/pin');
  await phone.enterPin('Continue', PIN);
  await phone.enterPin('Continue', PIN);
  await phone.sees(en.pinIsSet);
  await phone.open('/support');
  await phone.sees(en.enterPin);
  await phone.tap(GUIDE.title);
  await phone.tap('Ask us');
  await expect(phone.field('Subject')).toBeVisible();
  await phone.open(`/posts/${id}`);
  await phone.tap('Quick exit');
  await phone.sees('No upcoming activities');
  await page.goBack();
  await phone.sees('No upcoming activities');
});

for (const kind of ['activities', 'courses', 'posts']) {
  test(`a link to one of the ${kind} shows its text before the script, and until the app has it`, async ({
    phone,
    page,
    server,
  }) => {
    const words = { title_id: 'Judul contoh' };
    const id = await {
      activities: () => server.staff.activity(words),
      courses: () => server.staff.course(words),
      posts: () => publish(server, words),
    }[kind]();
    const scripts = [];
    await page.route('**/index-*.js', (route) => scripts.push(route), { times: 1 });
    const answered = await phone.delayAnswerFrom(kind === 'posts' ? 'posts?*' : `${kind}/${id}`);
    await page.goto(`${server.url}/${kind}/${id}?language=id`, { waitUntil: 'commit' });
    await phone.sees('Judul contoh');
    await expect.poll(() => scripts).toHaveLength(1);
    await scripts[0].continue();
    const letThrough = await answered();
    await expect(page.locator('body > main').getByText('Judul contoh')).toBeInViewport();
    await letThrough();
    await expect(page.locator('body > main')).toHaveCount(0);
    await phone.sees('Judul contoh');
    await phone.tap(TEXTS.id.back);
  });
}

test('a link does not change a language that she has picked', async ({ phone, server }) => {
  const id = await publish(server);
  await phone.open();
  await phone.choose('Tagalog');
  await phone.sees(TEXTS.tl.welcomeTitle);
  await phone.open(`/posts/${id}?language=id`);
  await phone.tap(TEXTS.tl.back);
});

test('with two changes and a reply waiting, her next day out is whole on the first screen', async ({
  phone,
  page,
  server,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const her = await server.worker();
  for (const [index, title] of ['Morning dance', 'Picnic by the sea'].entries()) {
    const day = server.typed((3 + index) * DAY).slice(0, 10);
    const from = (hour) => ({ startAt: `${day}T${hour}:30`, endAt: `${day}T${hour + 2}:30` });
    const path = `/activities/${await server.staff.activity({ title, ...from(11) })}`;
    await her.post(`${path}/bookings`);
    await server.staff.must(path, { ...from(10), venue: 'Community hall, level 2' });
  }
  const ticket = (await her.post('/me/tickets', TICKET)).body;
  await server.staff.must(`/tickets/${ticket.id}/reply`, { body: 'We will call you.' });
  await publish(server);
  await phone.signIn(her);
  await phone.sees(en.newReply);
  await expect(phone.card(/^Changed/)).toHaveCount(2);
  for (const language of LANGUAGES) {
    await her.patch('/me/profile', { language });
    await page.reload();
    const day = phone.card(TEXTS[language].inDays.replace('%{days}', '3'));
    await expect.soft(day, language).toBeInViewport({ ratio: 1 });
  }
});

test('a newcomer is invited to book and to join', async ({ phone, server }) => {
  await phone.signIn(await server.worker());
  await expect(phone.button('Find activities')).toBeInViewport({ ratio: 1 });
  await expect(phone.card('Become a member')).toBeInViewport({ ratio: 1 });
  await phone.card('Become a member').click();
  await phone.sees('Date of birth');
});
