import { writeFileSync } from 'node:fs';

import { PASSWORD } from '../server/testing/client';
import { command } from '../server/testing/command';
import { expect, test } from './fixtures';

const NEW_ACCOUNT = { Email: 'hers@example.org', Password: PASSWORD, 'Repeat password': PASSWORD };

test('from a messy spreadsheet to her old number on her card, though the first answer is lost', async ({
  server,
  office,
  phone,
}) => {
  const rows = Array.from(
    { length: 8000 },
    (_, index) =>
      `Sample Member ${index};+65 ${80_000_000 + index};${String(index).padStart(5, '0')};31-Dec-40;`,
  );
  const buffer = Buffer.from(
    [
      '\ufeffOur members',
      '',
      'NAME;Mobile No.;Member ID;Expiry date;Remarks',
      ...rows,
      'Sample Bad;6.59E+09;;;',
    ].join('\r\n'),
  );
  await office.follow('Import or add your members');
  await office.page
    .getByLabel('Spreadsheet')
    .setInputFiles({ name: 'members.csv', mimeType: 'text/csv', buffer });
  await office.press('Preview');
  const [download] = await Promise.all([
    office.page.waitForEvent('download'),
    office.press('Download the refused rows'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^refused-rows/);
  await office.page.getByLabel('Leave the refused rows out').check();
  await office.press('Import');
  await expect(office.page.getByRole('status')).toHaveText(
    'Imported: 8,000 added, 0 updated, 0 unchanged, 1 refused.',
  );
  await office.page.goBack();
  await expect(office.page.getByLabel('Spreadsheet')).toBeVisible();
  await office.page.goto(`${server.url}/staff/people?q=00417`);
  await office.follow('Sample Member 417');
  await office.page.getByText('Give her a code').click();
  await office.press('Make the code');
  const code = await office.page.locator('#code').innerText();

  await phone.open();
  await phone.tap('I have a code');
  await phone.fill({ Code: code.slice(1), ...NEW_ACCOUNT });
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Continue');
  await phone.sees('This code is wrong or too old. Check it, or ask for a new one.');
  await phone.fill({ Code: code });
  await phone.loseAnswerTo('/auth/claim');
  await phone.tap('Continue');
  await phone.sees('No connection, try again');
  await phone.regainSignal();
  await phone.tap('Continue');
  await phone.sees('00417');
  await phone.sees('Sample Member 417');
});

test('Create account leads to her imported record through her mailbox, with her consent', async ({
  server,
  phone,
}) => {
  const file = `${server.env.DATA_DIR}/members.csv`;
  writeFileSync(
    file,
    'Name,Email,Member ID,Expiry\nSample Imported,hers@example.org,0042,2040-01-01',
  );
  expect((await command(['import', file], server.env)).code).toBe(0);
  await phone.open('/create-account');
  await phone.fill({
    'Full name': 'Sample',
    'Mobile number': '+6500000000',
    Nationality: 'Filipino',
    ...NEW_ACCOUNT,
  });
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Create account');
  await phone.sees('We know you already. Open the link that we sent to this email.');
  await phone.page.goto(/http\S+/.exec((await server.inbox.take('hers@example.org')).text)[0]);
  await phone.fill({ Password: PASSWORD });
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert').first()).toBeVisible();
  await phone.choose('Yes');
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Save');
  await phone.tap('Sign in');
  await phone.enterAs({ email: 'hers@example.org' });
  await phone.tab('Profile');
  await phone.tap('Membership');
  await phone.sees('0042');
});

test('a colleague follows her invitation straight in', async ({ server, page }) => {
  await command(['staff', 'add', 'admin@example.org', '--role', 'admin'], server.env, PASSWORD);
  const admin = server.browser();
  await admin.signIn('admin@example.org');
  await admin.must('/team', {
    email: 'new@example.org',
    name: 'Sample Newcomer',
    role: 'coordinator',
  });
  await page.goto(/http\S+/.exec((await server.inbox.take('new@example.org')).text)[0]);
  await expect(page.getByLabel('The link from your mail')).toBeHidden();
  await page.getByLabel('New password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('New password again').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save, and sign in' }).click();
  await expect(page.getByRole('link', { name: 'Sample Newcomer' })).toBeVisible();
});
