import { PASSWORD } from '../server/testing/client';
import { newSubscription } from '../server/testing/push-service';
import { expect, signInAsStaff, test } from './fixtures';

test('a caseworker turns on alerts, and goes from a push to a sent question in three taps', async ({
  server,
  page,
  context,
}) => {
  const subscription = newSubscription();
  await context.grantPermissions(['notifications']);
  // Only the browser maker's part is stood in for: the subscription, and carrying the bytes.
  await page.addInitScript(({ token, keys }) => {
    PushManager.prototype.subscribe = async () => ({ toJSON: () => ({ endpoint: token, keys }) });
  }, subscription.address);
  const browser = await context.newCDPSession(page);
  const registrations = [];
  browser.on('ServiceWorker.workerRegistrationUpdated', (event) =>
    registrations.push(...event.registrations),
  );
  await browser.send('ServiceWorker.enable');

  await signInAsStaff(page, server.url);
  await page.getByRole('link', { name: 'Go on call' }).click();
  await page.getByRole('button', { name: 'Turn on alerts on this phone' }).click();
  await expect(page.getByText('Alerts are on for this phone.')).toBeVisible();
  await page.getByRole('button', { name: 'Go on call' }).click();
  await expect(page.getByText('On call: caseworker@example.org, until')).toBeVisible();
  expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([
    expect.objectContaining({ errorId: 'in-incognito' }),
  ]);

  const her = await server.worker({ language: 'my' });
  const { id } = (await her.post('/me/tickets', { problems: ['Hurt'], safe: 'No' })).body;
  await server.push.until(() => server.push.webPushes.length > 0);
  const [worker] = context.serviceWorkers();
  // Chromium forgets a notification if it is asked for the list while that one is on its way.
  await worker.evaluate(() => {
    const show = self.registration.showNotification.bind(self.registration);
    self.shown = new Promise((resolve) => {
      self.registration.showNotification = (...content) => show(...content).then(resolve);
    });
  });
  await browser.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: registrations[0].registrationId,
    data: JSON.stringify(subscription.decrypt(server.push.webPushes[0])),
  });
  await worker.evaluate(() => self.shown);
  await expect
    .poll(() => worker.evaluate(async () => (await self.registration.getNotifications()).length))
    .toBe(1);

  // A browser opens a window only for a real tap, so the test goes where the worker asks to.
  const opened = await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    return new Promise((resolve) => {
      self.clients.openWindow = resolve;
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(server.url + opened);
  for (const fact of ['Not safe', 'In the app only', /^Someone hits me\sAre you safe/])
    await expect(page.getByText(fact).first()).toBeInViewport();
  await expect(page.locator('a[href^="tel:"]')).toHaveCount(0);
  await page.getByLabel('Are you hurt').check();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Your reply is sent.')).toBeVisible();
  expect((await her.get(`/tickets/${id}/messages`)).body).toMatchObject([{ phrase: 'AreYouHurt' }]);
  await expect(page.getByRole('button', { name: 'I have this' })).toHaveCount(0);

  await context.clearCookies();
  await page.goto(server.url + opened);
  await page.getByLabel('Email').fill('caseworker@example.org');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).toHaveURL(server.url + opened);
});

test('a caseworker records a voice note, discards it, and sends another', async ({
  server,
  office: { page, press },
}) => {
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', { problems: ['Sad'] })).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await page.getByText('Voice note or photo').click();
  for (const then of ['Discard', 'Send']) {
    await press('Record');
    await page.getByRole('button', { name: /^Stop \([1-9]/ }).click();
    await expect(page.getByLabel('Your recording')).toBeVisible();
    await press(then);
  }
  await expect(page.getByText('Your reply is sent.')).toBeVisible();
  const [note, ...others] = (await her.get(`/tickets/${id}/messages`)).body;
  expect([note.seconds > 0, others]).toEqual([true, []]);
  const { headers } = await her.get(`/tickets/${id}/voice/${note.voiceId}`);
  expect(headers.get('content-type')).toMatch(/^audio\//);
});
