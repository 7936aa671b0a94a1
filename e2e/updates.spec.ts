import { DAY, HOUR, TICKET } from '../server/testing/client';
import { newSubscription } from '../server/testing/push-service';
import { expect, test } from './fixtures';

async function booked(server, her, fields) {
  const path = `/activities/${await server.staff.activity(fields)}`;
  await her.post(`${path}/bookings`);
  return path;
}

test('a web push is delivered to the service worker and shown, and a tap opens its screen', async ({
  phone,
  server,
  page,
  context,
}) => {
  const subscription = newSubscription();
  await context.grantPermissions(['notifications']);
  // Only the browser maker's part is stood in for: the subscription, and carrying the bytes.
  await page.addInitScript(({ token, keys }) => {
    PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
      window.serverKey = applicationServerKey;
      return { endpoint: token, toJSON: () => ({ keys }) };
    };
  }, subscription.address);
  const browser = await context.newCDPSession(page);
  const registrations = [];
  browser.on('ServiceWorker.workerRegistrationUpdated', (event) =>
    registrations.push(...event.registrations),
  );
  await browser.send('ServiceWorker.enable');

  const her = await server.worker();
  const path = `/activities/${await server.staff.activity()}`;
  await phone.signIn(her);
  await phone.open(path);
  await phone.book();
  const registered = page.waitForResponse('**/api/me/push-token');
  await phone.tap('Yes, tell me');
  expect((await registered).status()).toBe(204);
  expect(await page.evaluate(() => window.serverKey)).toBe(
    (await her.get('/me/push-key')).body.publicKey,
  );
  await phone.tap('Back');

  await server.staff.must(`${path}/cancel`, { reason: 'Weather' });
  await server.push.until(() => server.push.webPushes.length > 0);
  const content = subscription.decrypt(server.push.webPushes[0]);
  await browser.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: registrations[0].registrationId,
    data: JSON.stringify(content),
  });
  // Home hears of it from the worker, once it is shown.
  await expect(phone.card(/Because of the weather/)).toBeVisible();
  const [worker] = context.serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title, body, data }) => ({
        title,
        body,
        data,
      })),
    );
  await expect
    .poll(shown)
    .toEqual([{ ...content, title: 'Cancelled by organiser: Sample activity' }]);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(page).toHaveURL(server.url + path);
  await expect.poll(shown).toEqual([]);

  // Where the worker sends her when the app is closed.
  await phone.open(`/updates?open=${content.data.noticeId}`);
  await expect(page).toHaveURL(server.url + path);
  await phone.tap('Back');
  await phone.sees('Updates');
});

test('with no pushes, Home, My Schedule and Updates tell her everything, offline too', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  for (const day of [2, 3, 4]) {
    const path = await booked(server, her, { title: `Rained off ${day}`, startsIn: day * DAY });
    await server.staff.must(`${path}/cancel`, { reason: 'Weather' });
  }
  const moved = await booked(server, her, { title: 'Dance', startsIn: 5 * DAY });
  await (await server.staff.form(moved)).send({ venue: 'Garden' });
  const course = await server.staff.course({ startsIn: 6 * DAY });
  await server.staff.must(
    `/enrollments/${(await her.post(`/courses/${course}/enrollments`)).body.id}/remove`,
  );

  await phone.signIn(her);
  await expect(phone.card(/Updates.*5 new/)).toBeVisible();
  await expect(phone.card(/Dance.*Changed.*Garden/)).toBeVisible();
  await phone.loseSignal();
  await phone.open('/updates');
  await expect(phone.card(/Cancelled by organiser.*Rained off.*weather/s)).toHaveCount(3);
  await phone.regainSignal();
  await phone.card(/Sample course/).click();
  await phone.sees('Your place was cancelled, not the course.');
  const unread = async () => (await her.notices()).filter(({ read }) => !read).length;
  await expect.poll(unread).toBe(4);

  await phone.open('/schedule');
  await expect(phone.card(/Sample course.*Cancelled by organiser.*not the course/s)).toHaveCount(2);
  await phone.card(/Dance.*Changed/).click();
  await expect(page.getByText(/Now: Garden\s+Before: Hall/).last()).toBeVisible();
  await phone.tap('Back');
  await expect(phone.card(/Dance/)).not.toContainText('Changed');
  await expect.poll(unread).toBe(3);

  await phone.open('/updates');
  await phone.tap('Mark all as read');
  await expect.poll(unread).toBe(0);
  await phone.tap('Back');
  await phone.signOut();
  expect(await phone.storage()).not.toContain('notices');
});

test('only the session that moved is marked, and a cancelled course offers nothing to tap', async ({
  phone,
  server,
}) => {
  // Made once, or the turn of a minute would move both sessions.
  const form = server.courseForm();
  const [her, id] = [await server.worker(), await server.staff.course(form)];
  await her.post(`/courses/${id}/enrollments`);
  await server.staff.must(`/courses/${id}`, { ...form, sessionVenue: ['Room 1', 'Room 9'] });
  await phone.signIn(her);
  await phone.tap('My Schedule');
  await expect(phone.card(/Sample course.*Changed/)).toHaveText(/Room 9/);
  await server.staff.must(`/courses/${id}/cancel`, { reasonText: 'The room is flooded' });
  await phone.card(/Room 1/).click();
  await phone.sees('The room is flooded');
  await expect(phone.button('Withdraw')).toHaveCount(0);
});

test('staff tick whom they have called, and keep their place in a long list', async ({
  server,
  office,
}) => {
  const path = `/activities/${await server.staff.activity({ startsIn: 30 * HOUR })}`;
  for (const letter of 'ABCDEFGHIJKL')
    await (await server.worker({ fullName: `Sample ${letter}` })).post(`${path}/bookings`);
  await office.page.goto(`${server.url}/staff${path}`);
  await office.page.getByText('Cancel this activity').click();
  await office.page.getByLabel('Reason', { exact: true }).selectOption('Weather');
  await office.page.getByRole('button', { name: 'Yes, cancel the activity' }).dblclick();
  await expect(office.page.getByText('Not yet seen or told: 12 people')).toBeVisible();
  const row = office.page.getByRole('listitem').filter({ hasText: 'Sample K' }).first();
  await row.getByRole('button', { name: 'Told' }).click();
  await expect(row.getByRole('button', { name: 'Told (undo)' })).toBeInViewport();
  await expect(office.page.getByText('Not yet seen or told: 11 people')).toBeAttached();
});

test('news counts as seen only once it is in front of her', async ({ phone, server, page }) => {
  const [her, other] = [await server.worker(), await server.worker()];
  const id = await server.staff.course({
    capacity: '1',
    repeatUntil: server.typed(100 * DAY).slice(0, 10),
  });
  await other.post(`/courses/${id}/enrollments`);
  const waiting = (await her.post(`/courses/${id}/enrollments`)).body.id;
  await phone.signIn(her);
  await phone.open(`/courses/${id}`);
  await phone.button('Withdraw').scrollIntoViewIfNeeded();
  await server.staff.must(`/enrollments/${waiting}/remove`);
  // Her places are not to be had, so the notice alone must say it.
  await page.route('**/api/me/places*', () => {});
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(phone.text('Your place was cancelled, not the course.')).toBeInViewport();
  await expect.poll(her.notices).toMatchObject([{ read: true }]);
});

test('a cancellation leads Home however many messages follow, and a read reply leaves no trace', async ({
  phone,
  server,
}) => {
  const her = await server.worker();
  await server.staff.must(`${await booked(server, her, { title: 'Outing' })}/cancel`);
  const later = await booked(server, her, { startsIn: 9 * DAY });
  for (const body of ['One', 'Two', 'Three']) await server.staff.must(`${later}/message`, { body });
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { body: 'Hello' });
  await her.get(`${ticket}/messages`);
  await phone.signIn(her);
  await expect(phone.card(/^Cancelled by organiser Outing/)).toBeInViewport();
  await phone.card('Updates').click();
  await phone.sees('One');
  await expect(phone.text('New reply')).toHaveCount(0);
});
