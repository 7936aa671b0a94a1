import { DAY, HOUR, TICKET } from '../server/testing/client';
import { smallPhoto } from '../server/testing/photos';
import { expect, test } from './fixtures';

// Her screens keep up with the records and with the clock.

/** At `hour` o'clock, so many days from today. */
function on(server, days, hour = 10) {
  const day = server.typed(days * DAY).slice(0, 10);
  return { startAt: `${day}T${hour}:00`, endAt: `${day}T${hour + 2}:00` };
}

async function booked(server, her, fields) {
  const path = `/activities/${await server.staff.activity(fields)}`;
  return { path, id: (await her.post(`${path}/bookings`)).body.id };
}

/** As when the phone wakes: no timer has run meanwhile. */
async function wakeAt(page, time) {
  await page.clock.setSystemTime(new Date(`${time}+08:00`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('screens that are left open follow the clock, with no signal', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await booked(server, her, on(server, 3));
  await phone.signIn(her);
  await phone.tap('My Schedule');
  await phone.card(/Sample activity/).click();
  await phone.sees('Cancel booking');
  await phone.loseSignal();
  await wakeAt(page, on(server, 2, 20).startAt);
  await expect(phone.button('I can’t come')).toBeVisible();
  await expect(phone.button('Cancel booking')).toHaveCount(0);
  await phone.tap('Back');
  await phone.sees('Tomorrow');
  await page.clock.setSystemTime(new Date(`${on(server, 3).startAt}+08:00`).getTime() - HOUR);
  await page.clock.runFor(5000);
  await phone.sees('Today');
  await phone.tab('Activities');
  await phone.sees('Today');
  await wakeAt(page, on(server, 3).endAt);
  await phone.sees('No upcoming activities');
});

test('Home drops news whose day is over, and notices a cancellation and a reply while open', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  for (const days of [1, 2]) {
    const { path } = await booked(server, her, on(server, days));
    await (await server.staff.form(path)).send({ venue: 'Garden' });
  }
  const { path } = await booked(server, her, { title: 'Outing', ...on(server, 4) });
  const ticket = (await her.post('/me/tickets', TICKET)).body.id;
  await page.clock.install();
  await phone.signIn(her);
  await expect(phone.card(/^Changed/)).toHaveCount(2);
  await wakeAt(page, on(server, 3).startAt);
  await expect(phone.card(/^Changed/)).toHaveCount(0);

  await server.staff.must(`${path}/cancel`);
  await server.staff.must(`/tickets/${ticket}/reply`, { body: 'We can help' });
  await page.clock.fastForward(15_000);
  await expect(phone.card(/^Cancelled by organiser Outing/)).toBeInViewport();
  await phone.sees('New reply');
  await phone.card(/Updates.*1 new/).click();
  await expect(phone.card(/^Changed/)).toHaveCount(2);
});

test('booked again by staff, she reads that she has a seat, and the cancellation only in Updates', async ({
  phone,
  server,
  office,
}) => {
  const her = await server.worker();
  const { path, id } = await booked(server, her, { fee: '5' });
  await server.staff.must(`/bookings/${id}/cancel`);
  await office.page.goto(`${server.url}/staff${path}/add?q=Sample`);
  await office.press('Book her');
  await expect(office.page.getByRole('status')).toHaveText('She is booked.');
  await phone.signIn(her);
  await expect(phone.card(/^You have a seat now.*Hall.*SGD 5/s)).toBeVisible();
  expect(await phone.words()).not.toMatch(/cancelled/i);
  await phone.card(/^You have a seat now/).click();
  await phone.sees('Cancel booking');
  expect(await phone.words()).not.toMatch(/cancelled/i);
  await phone.open('/updates');
  await expect(phone.card(/Your booking was cancelled/)).toBeVisible();
});

test('a camp is listed under its second day', async ({ phone, server, page }) => {
  await server.staff.activity({ title: 'Camp', ...on(server, 3), endAt: on(server, 5).endAt });
  await server.staff.activity({ title: 'Picnic', ...on(server, 3) });
  await phone.open('/activities');
  const days = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  await expect(days).toHaveCount(3);
  const answered = page.waitForResponse(/endsAfter/);
  await days.nth(1).click();
  await answered;
  await expect(phone.card(/Camp|Picnic/)).toHaveText([/Camp/]);
});

test('every week of a series has its photo once its category is chosen', async ({
  phone,
  server,
  page,
}) => {
  for (const days of [1, 2, 3, 4, 5, 6]) await server.staff.activity(on(server, days));
  const series = {
    category: 'Sport',
    ...on(server, 1, 13),
    repeatUntil: on(server, 50).startAt.slice(0, 10),
  };
  const { fields } = await server.staff.form('/activities/new', '/activities');
  await server.staff.upload(
    '/activities',
    { ...fields, ...server.activityForm(series) },
    await smallPhoto(),
  );
  await phone.open('/activities');
  const photos = page.locator('img[src*=thumbnail]');
  await expect(photos).toHaveCount(1);
  await phone.choose('Sport');
  await expect.poll(() => photos.count()).toBeGreaterThanOrEqual(3);
});

test('Courses, first opened with no signal, shows her own', async ({ phone, server }) => {
  const her = await server.worker();
  await her.post(`/courses/${await server.staff.course()}/enrollments`);
  await phone.signIn(her);
  await phone.loseSignal();
  await phone.tab('Courses');
  await expect(phone.card(/Sample course.*Enrolled/s)).toBeVisible();
});

test('many edits of a long series do not push tomorrow’s cancellation off Home', async ({
  phone,
  server,
}) => {
  const her = await server.worker();
  const repeatUntil = server.typed(190 * DAY).slice(0, 10);
  const series = `/activities/${await server.staff.activity({ ...on(server, 3), repeatUntil })}`;
  for (const { id } of (await her.get('/activities')).body)
    await her.post(`/activities/${id}/bookings`);
  const { path } = await booked(server, her, { ...on(server, 1), title: 'Sample outing' });
  await server.staff.must(`${path}/cancel`);
  for (const fee of [5, 8]) await (await server.staff.form(series)).send({ fee, applyTo: 'later' });
  await phone.signIn(her);
  await expect(phone.card(/^Cancelled by organiser Sample outing/)).toBeVisible();
});
