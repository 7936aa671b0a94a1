import { APPLICATION, DAY, HOUR, PASSWORD, TICKET } from '../server/testing/client';
import { smallPhoto } from '../server/testing/photos';
import { command } from '../server/testing/command';
import { expect, test } from './fixtures';

async function openDetails(page) {
  await page.getByText('Edit the title and details').click();
}

test('Back keeps a half-typed reply, and does not bring back one that was sent', async ({
  server,
  office,
}) => {
  const { page } = office;
  await (await server.worker()).post('/me/tickets', TICKET);
  await page.reload();
  await office.follow(TICKET.subject);
  await office.fill({ Reply: 'Half typed' });
  await office.follow('Sample Worker');
  await page.goBack();
  await expect(page.getByLabel('Reply')).toHaveValue('Half typed');
  await office.press('Send');
  await expect(page.getByRole('status')).toBeVisible();
  await page.goBack();
  await page.getByText('Resolve this case').click();
  await page.getByLabel('Outcome').selectOption('Other');
  await office.press('Send, and mark resolved');
  await expect(page.getByRole('status').first()).toHaveText('The ticket is marked resolved.');
});

test('Back after saving neither publishes twice nor undoes a colleague’s change', async ({
  server,
  office,
}) => {
  const { page } = office;
  await office.follow('Activities');
  await office.follow('New activity');
  await office.fill({
    Title: 'Picnic',
    Venue: 'Hall',
    Capacity: '5',
    Starts: server.typed(DAY),
    Ends: server.typed(DAY + HOUR),
  });
  await office.press('Publish');
  await expect(page.getByRole('status')).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('');

  await page.goForward();
  const path = new URL(page.url()).pathname.replace('/staff', '');
  await office.follow('Edit');
  await office.fill({ Venue: 'Mine' });
  await office.follow('Courses');
  await (await server.staff.form(path)).send({ venue: 'Theirs' });
  await page.goBack();
  await office.fill({ Capacity: '9' });
  await office.press('Save changes');
  await expect(page.getByRole('status')).toBeVisible();
  expect((await server.guest.get('/activities')).body).toMatchObject([
    { venue: 'Theirs', capacity: 9 },
  ]);
});

test('a half-typed reply and note outlast saving the details', async ({ server, office }) => {
  const { page } = office;
  const { id } = (await (await server.worker()).post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await office.fill({ Reply: 'We can', 'Private note': 'Ask the agency' });
  await openDetails(page);
  await office.press('Save details');
  await expect(page.getByRole('status')).toHaveText('The details are saved.');
  await expect(page.getByLabel('Reply')).toHaveValue('We can');
  await expect(page.getByLabel('Private note')).toHaveValue('Ask the agency');
  await office.press('Send');
  await expect(page.getByRole('status')).toHaveText('Your reply is sent.');
  await expect(page.getByLabel('Reply')).toHaveValue('');
});

test('a double click on Approve and next approves one, and names her', async ({
  server,
  office,
}) => {
  const { page } = office;
  const people = [
    await server.worker({ fullName: 'Sample Ann' }),
    await server.worker({ fullName: 'Sample Bea' }),
  ];
  for (const her of people) await her.post('/me/membership', APPLICATION);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`${server.url}/staff/people/${people[0].id}`);
  // Held 200 ms in, however slow this machine is.
  await page.addInitScript(() => {
    const held = new CSSStyleSheet();
    held.replaceSync(`html main[data-settling] {
      animation-delay: -200ms !important;
      animation-play-state: paused !important;
    }`);
    document.adoptedStyleSheets = [held];
  });
  await office.press('Approve and next');
  await expect(page.getByRole('status')).toContainText('Sample Ann is approved');
  // A forced click does not wait for the style sheet.
  await page.waitForLoadState();
  const next = page.getByRole('button', { name: 'Approve and next' });
  await next.click({ force: true });
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  expect((await people[1].get('/me/membership')).body.status).toBe('Pending');
  await next.click();
  await expect(page.getByRole('status')).toContainText('Sample Bea is approved');
});

test('choices and a photo outlast another form, a lost signal and the end of the session', async ({
  server,
  office,
}) => {
  const { page } = office;
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await page.getByText('Voice note or photo').click();
  await page
    .getByLabel('Photo', { exact: true })
    .setInputFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await smallPhoto() });
  await page.getByLabel('Are you safe now?').check();
  await openDetails(page);
  await page.getByLabel('Urgency').selectOption('Urgent');
  await page.context().setOffline(true);
  await office.press('Save details');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await page.context().setOffline(false);
  await page.context().clearCookies();
  await office.press('Save details');
  await office.fill({ Email: 'caseworker@example.org', Password: PASSWORD });
  await office.press('Sign in');
  await office.press('Save details');
  await expect(page.getByText('The details are saved.')).toBeVisible();
  await office.press('Send');
  await expect(page.getByText('Your reply is sent.')).toBeVisible();
  expect((await her.get(`/tickets/${id}`)).body.urgency).toBe('Urgent');
  expect((await her.get(`/tickets/${id}/messages`)).body).toMatchObject([
    { photoId: expect.any(String) },
    { phrase: 'AreYouSafe' },
  ]);
});

test('an edit outlasts a message and a cancelled session, and is listed once its form has gone', async ({
  server,
  office,
}) => {
  const { page } = office;
  const path = `/courses/${await server.staff.course({ repeatUntil: server.typed(17 * DAY).slice(0, 10) })}`;
  await (await server.worker()).post(`${path}/enrollments`);
  await page.goto(`${server.url}/staff${path}#edit`);
  await office.fill({ 'Session 3 venue': 'Garden' });
  await page.getByLabel('Members only').check();
  await office.follow('Messages');
  await office.fill({ 'Message to everyone with a seat': 'Bring a pen' });
  await office.press('Send to 1 person');
  await expect(page.getByRole('status')).toContainText('Your message is sent');
  await office.follow('Sessions');
  await page.getByText('Cancel session', { exact: true }).first().click();
  await page.getByRole('button', { name: 'Yes, cancel this session' }).first().click();
  await expect(page.getByRole('status')).toContainText('The session is cancelled');
  await office.follow('Edit');
  await office.press('Save changes');
  await expect(page.getByRole('alert')).toContainText('Cancelled');
  await office.press('Save changes');
  await expect(page.getByRole('status')).toContainText('Your changes are saved');
  expect((await server.guest.get(path)).body).toMatchObject({
    membersOnly: true,
    sessions: [{ cancelled: true }, { venue: 'Room 2' }, { venue: 'Garden' }],
  });

  await office.follow('Edit');
  await office.fill({ Prerequisites: 'A notebook' });
  await page.getByText('Cancel this course').click();
  await office.press('Yes, cancel the course');
  await expect(page.locator('.typed')).toHaveText('PrerequisitesA notebook');
});

test('a draft is not shown to someone else who signs in', async ({ server, office }) => {
  const { page } = office;
  const { id } = (await (await server.worker()).post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await office.fill({ Reply: 'Go to the shelter', 'Private note': 'Ask the agency' });
  await page.context().clearCookies();
  await openDetails(page);
  await office.press('Save details');
  const add = ['staff', 'add', 'coordinator@example.org', '--role', 'coordinator'];
  await command(add, server.env, PASSWORD);
  await office.fill({ Email: 'coordinator@example.org', Password: PASSWORD });
  await office.press('Sign in');
  await expect(page.getByText('needs the role')).toBeVisible();
  await expect(page.getByText(/shelter|agency/)).toHaveCount(0);
});

test('a reply whose answer was lost goes once, though details are saved in between', async ({
  server,
  office,
}) => {
  const { page } = office;
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await openDetails(page);
  await office.fill({ Reply: 'We will call you', 'Referred to': 'The agency' });
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/staff/tickets/*/*', loseAnswer, { times: 1 });
  await office.press('Send');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await office.press('Save details');
  await expect(page.getByRole('status')).toHaveText('The details are saved.');
  await office.press('Send');
  await expect(page.getByLabel('Reply')).toHaveValue('');
  expect((await her.get(`/tickets/${id}/messages`)).body).toHaveLength(1);
});

test('what was typed for one applicant is named as hers on the next one’s page', async ({
  server,
  office,
}) => {
  const { page } = office;
  for (const fullName of ['Sample Ann', 'Sample Bea']) {
    await (await server.worker({ fullName })).post('/me/membership', APPLICATION);
  }
  await page.goto(`${server.url}/staff/people?view=applicants`);
  await office.follow('Sample Ann');
  await office.fill({ 'Reason for rejecting': 'Unreadable' });
  await office.press('Approve and next');
  await expect(page.getByRole('heading', { name: /on the page “Sample Ann”/ })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sample Ann');
});
