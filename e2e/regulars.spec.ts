import { PAST_PAGE_SIZE } from '../contract/limits';
import { CHARITY, DAY, HOUR } from '../server/testing/client';
import { expect, test } from './fixtures';

// For someone who comes every week: the list, other dates, her past and her certificate.

const earlier = (column, days) =>
  `${column} = strftime('%Y-%m-%dT%H:%M:%fZ', ${column}, '-${days} days')`;

function turnBack(server, days) {
  const times = `${earlier('startAt', days)}, ${earlier('endAt', days)}`;
  server.sql(`update activities set ${times}, ${earlier('bookingClosesAt', days)};
    update bookings set ${earlier('endsAt', days)};
    update courses set ${times}, ${earlier('enrollClosesAt', days)};
    update courseSessions set ${times}`);
}

test('five activities fit 360 by 740, each with its every fact', async ({
  phone,
  server,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  for (let index = 0; index < 7; index++) {
    const day = server.typed((2 + index) * DAY).slice(0, 10);
    await server.staff.activity({
      title: `Morning dance ${index}`,
      venue: 'Main hall, level 2',
      fee: '12',
      startAt: `${day}T10:00`,
      endAt: `${day}T12:00`,
      ...(index === 1 && { membersOnly: 'on' }),
    });
  }
  await phone.open('/activities');
  const rows = phone.card('Morning dance');
  await expect(rows).toHaveCount(7);
  const { y: fold } = await page.getByRole('tablist').boundingBox();
  for (const row of (await rows.all()).slice(0, 5)) {
    await expect(row).toContainText(
      /SGD 12\w{3} \d+\s\w{3}.*10:00\sam\s– 12:00\spmMain hall, level 220 seats left/,
    );
    const { y, height } = await row.boundingBox();
    expect(y + height).toBeLessThanOrEqual(fold);
  }
  await expect(rows.nth(1)).toContainText('Members only');
});

test('a chosen drawing takes the place of the category’s, on a course too', async ({
  phone,
  server,
}) => {
  const drawingOf = (title) => phone.card(title).locator('svg').last().innerHTML();
  await server.staff.activity({ title: 'Plain' });
  await server.staff.activity({ title: 'Chosen', drawing: 'food' });
  await server.staff.course({ title: 'Cooking', drawing: 'food' });
  await phone.open('/activities');
  const [plain, chosen] = [await drawingOf('Plain'), await drawingOf('Chosen')];
  expect(chosen).not.toBe(plain);
  await phone.open('/courses');
  expect(await phone.card('Cooking').locator('svg').nth(1).innerHTML()).toBe(chosen);
});

test('a past activity has Book again, which leads to the next date that she lacks', async ({
  phone,
  server,
  page,
}) => {
  await server.staff.activity({ repeatUntil: server.typed(40 * DAY).slice(0, 10) });
  const [her, weeks] = [await server.worker(), (await server.guest.get('/activities')).body];
  for (const { id } of weeks.slice(0, 2)) await her.post(`/activities/${id}/bookings`);
  turnBack(server, 5);
  await phone.signIn(her);
  await phone.tap('My Schedule');
  await phone.choose('Past');
  await phone.card('Sample activity').click();
  await expect(phone.card(/Booked|seats left/)).toHaveText([/Booked/, /20 seats/, /20 seats/]);
  await phone.tap('Show more');
  await expect(phone.card(/Booked|seats left/)).toHaveCount(5);
  await phone.tap('Book again');
  await expect(page).toHaveURL(new RegExp(weeks[2].id));
  await phone.book();
  await phone.sees('You are booked');
});

test('her places leave out what is long over, and Past comes in pages whose first is saved', async ({
  phone,
  server,
}) => {
  const count = PAST_PAGE_SIZE + 3;
  const her = await server.worker();
  for (let index = 0; index < count; index++) {
    const form = server.activityForm({ title: `Number ${index}.`, startsIn: (2 + index) * DAY });
    await her.post(`/activities/${await server.staff.mustBare('/activities', form)}/bookings`);
  }
  turnBack(server, 100);
  await phone.signIn(her);
  expect(await phone.storage()).not.toMatch(/Number \d/);
  await phone.tap('My Schedule');
  await phone.choose('Past');
  await expect(async () => {
    await phone.card('Number').last().scrollIntoViewIfNeeded();
    await expect(phone.card('Number').last()).toContainText('Number 0.', { timeout: 200 });
  }).toPass();
  expect(await phone.storage()).not.toContain('Number 0.');

  await phone.loseSignal();
  await phone.open('/schedule');
  await phone.choose('Past');
  await phone.card(`Number ${count - 1}.`).click();
  await phone.sees('This is over.');
});

test('her certificate for an old course is there offline, and nobody else has one', async ({
  phone,
  otherPhone,
  server,
}) => {
  const [her, id] = [await server.worker(), await server.staff.course()];
  await her.post(`/courses/${id}/enrollments`);
  turnBack(server, 100);
  server.sql('update enrollments set completed = 1');
  await phone.signIn(her);
  await phone.tab('Profile');
  await expect.poll(phone.storage).toContain('/past"');
  await phone.loseSignal();
  await phone.open('/profile');
  await phone.card('Sample course').click();
  await phone.tap('My certificate');
  for (const text of [CHARITY.name, 'Sample Worker', 'has completed the course', 'Sample course'])
    await phone.sees(text);

  await otherPhone.signIn(await server.worker());
  await otherPhone.open(`/certificates/${id}`);
  await otherPhone.sees('You have no certificate for this course.');
});

test('removed from a course, she keeps the session that was held', async ({ phone, server }) => {
  const [her, id] = [await server.worker(), await server.staff.course({ startsIn: DAY + HOUR })];
  const enrollment = (await her.post(`/courses/${id}/enrollments`)).body;
  turnBack(server, 3);
  await server.staff.must(`/enrollments/${enrollment.id}/remove`);
  await phone.signIn(her);
  await phone.tap('My Schedule');
  await expect(phone.card('Room 2')).toContainText('Cancelled by organiser');
  await phone.choose('Past');
  await expect(phone.card('Room 1')).not.toContainText('Cancelled');
  await phone.card('Room 1').click();
  await phone.sees('Sessions');
  expect(await phone.words()).not.toContain('Enrolled');
});

test('the form for membership gives its fee', async ({ phone, server, page }) => {
  await page.route('**/api/charity', (route) =>
    route.fulfill({ json: { ...CHARITY, membershipFee: 10 } }),
  );
  await phone.signIn(await server.worker());
  await phone.open('/membership');
  for (const text of ['Membership fee: SGD 10', 'Pay in cash when you visit us.'])
    await phone.sees(text);
});

test('places that release 0.2.0 saved open with no signal', async ({ phone, server, page }) => {
  const her = await server.worker();
  await her.post(`/activities/${await server.staff.activity()}/bookings`);
  await phone.signIn(her);
  await phone.loseSignal();
  await page.addInitScript(() => {
    const name = Object.keys(localStorage).find((key) => key.endsWith('/schedule'));
    const entry = JSON.parse(localStorage[name]);
    delete entry.data.activities[0].myWaitlistPos;
    entry.data.activities[0].myBooking.seatGiven = false;
    localStorage[name] = JSON.stringify(entry);
  });
  await phone.open('/schedule');
  await phone.card('Sample activity').click();
  await phone.sees('You are booked');
});
