import { codeAt } from '../server/testing/authenticator';
import { PASSWORD, TICKET } from '../server/testing/client';
import { CHARITY_FRESH_MS } from '../src/constants/timing';
import { accessFaults } from './access';
import { test as demoTest } from './demo';
import { expect, signInAsStaff, test } from './fixtures';

test.use({ viewport: { width: 320, height: 640 } });

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function inspect(page, name) {
  const faults = await accessFaults(page);
  if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
    faults.push('Wider than the screen');
  expect.soft(faults, name).toEqual([]);
}

test('an admin adds and corrects a helpline, and a worker sees it with no restart', async ({
  server,
  office,
  phone,
}) => {
  const { page } = office;
  server.sql(`update staff set role = 'admin'`);
  await phone.signIn(await server.worker());
  await page.reload();
  await office.follow('Add your helplines');
  const open = page.locator('.setting-list > details[open]');
  await page.getByText('Add a helpline').click();
  await open.getByLabel('Name', { exact: true }).fill('Night line');
  await open.getByLabel('Number').fill('1800 111');
  await office.press('Add it');
  await page.getByText('Night line: 1800 111').click();
  await open.getByLabel('Number').fill('1800 222');
  await open.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Night line: 1800 222')).toBeVisible();

  await phone.page.clock.setSystemTime(Date.now() + CHARITY_FRESH_MS);
  await phone.open('/support');
  await phone.tap('More numbers');
  await expect(phone.page.getByText('1800 222').filter({ visible: true })).toBeVisible();
});

test('a reply outlasts setting up the second step, and then both steps', async ({
  server,
  office,
}) => {
  const { page } = office;
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  await page.goto(`${server.url}/staff/tickets/${id}`);
  await office.fill({ Reply: 'Go to the shelter' });
  server.sql(`update staff set role = 'admin'`);
  await server.staff.mustBare('/settings', { staffTwoStep: 'on' });
  await office.press('Send');

  await expect(page.getByText('Your form is kept.')).toBeVisible();
  await inspect(page, 'set-up');
  const link = await page.getByRole('link', { name: 'open it in the app' }).getAttribute('href');
  await office.fill({ Code: codeAt(link, Date.now()) });
  await office.press('Sign in');
  const [recoveryCode] = (await page.locator('#recovery-codes').innerText()).split('\n');
  await inspect(page, 'recovery codes');
  await office.press('I have saved them');
  await expect(page.getByLabel('Reply', { exact: true })).toHaveValue('Go to the shelter');

  await page.context().clearCookies();
  await office.press('Send');
  await office.fill({ Email: 'caseworker@example.org', Password: PASSWORD });
  await office.press('Sign in');
  await office.fill({ Code: '0' });
  await office.press('Sign in');
  await expect(page.getByText('This code is wrong').first()).toBeVisible();
  await inspect(page, 'code');
  await office.fill({ Code: recoveryCode });
  await page.getByLabel('This browser is mine alone').check();
  await office.press('Sign in');
  await office.press('Send');
  await expect(page.getByText('Your reply is sent.')).toBeVisible();
  expect((await her.get(`/tickets/${id}/messages`)).body).toMatchObject([
    { body: 'Go to the shelter' },
  ]);

  await office.press('Sign out');
  await signInAsStaff(page, server.url);
  await inspect(page, 'first steps');
});

demoTest('an admin’s own pages fit a small phone and pass axe', async ({ page, demo }) => {
  await signInAsStaff(page, demo.url, 'sample123', 'admin');
  async function visit(path) {
    await page.goto(`${demo.url}/staff${path}`);
    await page.locator('details').evaluateAll((all) => all.forEach((each) => (each.open = true)));
    await inspect(page, path);
  }
  for (const tab of ['charity', 'help', 'members', 'categories', 'safety'])
    await visit(`/settings#${tab}`);
  for (const path of ['/saved-replies', '/backups', '/backups/key']) await visit(path);

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByLabel('Its last 6 characters')).toBeHidden();
  const onPaper = await page.locator('.secret:visible').innerText();
  await page.emulateMedia({ media: 'screen' });
  await page.getByLabel('Its last 6 characters').fill(onPaper.split(' ').at(-1));
  await press(page, 'Use this key');
  await expect(page.getByRole('status')).toContainText('Backups are now made');
  await inspect(page, 'backups with a key');

  await visit('/old-records?view=people');
  await expect(page.getByRole('link', { name: 'Sample Former Visitor' })).toBeVisible();
  await visit('/old-records');
  await press(page, 'Yes, erase the one above for good');
  await expect(page.getByRole('status')).toContainText('Erased: 1.');
});
