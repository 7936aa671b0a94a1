import { DAY, HOUR, TICKET } from '../server/testing/client';
import { expect, test } from './fixtures';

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
  await office.press('Send reply');
  await expect(page.getByRole('status')).toBeVisible();
  await page.goBack();
  await office.press('Mark resolved');
  await expect(page.getByRole('status')).toHaveText('The ticket is marked resolved.');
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

test('a half-typed reply outlasts saving a note and the triage', async ({ server, office }) => {
  const { page } = office;
  const { id } = (await (await server.worker()).post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await office.fill({ Reply: 'We can', 'Private note': 'Ask the agency' });
  await office.press('Save private note');
  await expect(page.getByRole('status')).toContainText('Your note is saved');
  await office.press('Save triage');
  await expect(page.getByRole('status')).toHaveText('The triage is saved.');
  await expect(page.getByLabel('Reply')).toHaveValue('We can');
  await expect(page.getByLabel('Private note')).toHaveValue('');
  await office.press('Send reply');
  await expect(page.getByRole('status')).toHaveText('Your reply is sent.');
  await expect(page.getByLabel('Reply')).toHaveValue('');
});
