import { PASSWORD } from '../server/testing/client';
import { scan } from '../server/testing/qr-codes';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

// Getting in with no email: by phone, or with a code.

const { en } = TEXTS;
const NUMBER = '+6590000001';
const OTHER_PASSWORD = 'another horse 2';

const twice = (password, t = en) => ({ [t.password]: password, [t.repeatPassword]: password });

async function fillInWithoutEmail(phone, name, password = PASSWORD) {
  await phone.tap('Create account');
  await phone.fill({ Email: 'half an addr' });
  await phone.tap('I have no email');
  await expect(phone.field('Email')).toHaveCount(0);
  await phone.fill({
    'Full name': name,
    'Mobile number': NUMBER,
    Nationality: 'Myanmar',
    ...twice(password),
  });
  await phone.page.getByRole('checkbox').click();
}

async function enterByPhone(phone, password = PASSWORD, number = NUMBER) {
  await phone.tap('Use my mobile number');
  await phone.fill({ 'Mobile number': number, Password: password });
  await phone.tap('Sign in');
}

async function signInByPhone(phone) {
  await phone.open('/sign-in');
  await enterByPhone(phone);
  await phone.sees('Hello, Sample Worker');
}

test('with no email she creates one account despite a lost answer, signs out, and signs in by phone', async ({
  phone,
  server,
}) => {
  await phone.open();
  await fillInWithoutEmail(phone, 'Sample Aye');
  await phone.loseAnswerTo('/auth/register');
  await phone.tap('Create account');
  await phone.sees('No connection, try again');
  await phone.regainSignal();
  await phone.button('Create account').dblclick();
  await phone.sees('Hello, Sample Aye');
  await phone.signOut();
  await phone.tap('Sign in');
  await enterByPhone(phone, 'wrong horse 1');
  await phone.sees('Mobile number or password is incorrect');
  await phone.fill({ Password: PASSWORD });
  await phone.tap('Sign in');
  await phone.sees('Hello, Sample Aye');
  expect((await server.staff.get('/people?q=Aye')).text.match(/>Sample Aye</g)).toHaveLength(1);
});

test('two women who share a phone each reach only their own account', async ({ phone }) => {
  await phone.open();
  await fillInWithoutEmail(phone, 'Sample Aye');
  await phone.tap('Create account');
  await phone.sees('Hello, Sample Aye');
  await phone.signOut();
  await fillInWithoutEmail(phone, 'Sample Bea');
  await phone.tap('Create account');
  await phone.sees(en.fieldPASSWORD_TAKEN);
  await phone.fill(twice(OTHER_PASSWORD));
  await phone.tap('Create account');
  await phone.sees('Hello, Sample Bea');
  for (const [name, other, password] of [
    ['Aye', 'Bea', PASSWORD],
    ['Bea', 'Aye', OTHER_PASSWORD],
  ]) {
    await phone.signOut();
    await phone.tap('Sign in');
    await enterByPhone(phone, password);
    await phone.sees(`Hello, Sample ${name}`);
    expect(await phone.storage()).not.toContain(`Sample ${other}`);
  }
});

test('a printed slip’s QR leads to her card in her language, and its code leaves the address', async ({
  phone,
  page,
  office,
  server,
}) => {
  const t = TEXTS.my;
  await server.staff.import(
    `Name,Phone,Language,Member no,Expiry\nSample Aye,${NUMBER},Burmese,0417,2040-01-01`,
  );
  await office.page.goto(`${server.url}/staff/people/slips`);
  await office.page.getByLabel('Sample Aye').check();
  await office.press('Make slips for those ticked');
  await office.page.emulateMedia({ media: 'print' });
  const link = await scan(await office.page.locator('.slip').screenshot());
  const [code] = /\d{20}/.exec(link);

  await page.goto(link);
  await phone.sees(t.scannedCodeBody);
  expect(page.url()).toBe(`${server.url}/code`);
  await phone.fill(twice(PASSWORD, t));
  await page.getByRole('checkbox').click();
  await phone.tap(t.goOn);
  await phone.sees('0417');
  await phone.sees('Sample Aye');
  const history = await (
    await page.context().newCDPSession(page)
  ).send('Page.getNavigationHistory');
  expect(history.entries.map(({ url }) => url).join() + (await phone.storage())).not.toContain(
    code,
  );
});

test('a second QR in the same tab replaces the first, and a lost answer leads to Sign in', async ({
  phone,
  page,
  server,
}) => {
  const id = await server.staff.addPerson({ phone: NUMBER });
  const code = (await server.staff.codeFor(id)).replace(/\D/g, '');
  await phone.open('/code#code=111111111111&language=id');
  await phone.sees(TEXTS.id.scannedCodeBody);
  await phone.open(`/code#code=${code}&language=en`);
  await expect(phone.field('Code')).toHaveValue(code);
  expect(page.url()).not.toContain(code);
  await phone.fill(twice(PASSWORD));
  await page.getByRole('checkbox').click();
  await phone.loseAnswerTo('/auth/claim');
  await phone.tap('Continue');
  await phone.sees('No connection, try again');
  await phone.regainSignal();
  await phone.tap('Continue');
  await phone.sees(en.passwordMayBeSet);
  await phone.sees(en.noEmailNote);
  await expect(phone.text(en.fieldWRONG_CODE)).toHaveCount(0);
  await phone.tap('Try again');
  await expect(phone.field('Code')).toHaveValue(code);
  // A new start knows nothing of the lost answer.
  await page.reload();
  await phone.fill({ Code: code, ...twice(PASSWORD) });
  await page.getByRole('checkbox').click();
  await phone.tap('Continue');
  await phone.sees(en.codeUsedBefore);
  await phone.tap('Sign in');
  await phone.fill({ 'Mobile number': NUMBER, Password: PASSWORD });
  await phone.tap('Sign in');
  await phone.sees('Hello, Sample Visitor');
});

test('someone with neither phone nor email is asked to add a phone', async ({ phone, server }) => {
  const id = await server.staff.addPerson();
  server.sql(`update profiles set phone = null where id = '${id}'`);
  const code = await server.staff.codeFor(id);
  await phone.open('/code');
  await phone.fill({ Code: code, ...twice(PASSWORD) });
  await phone.page.getByRole('checkbox').click();
  await phone.tap('Continue');
  await phone.card(en.addPhone).click();
  await phone.fill({ 'Mobile number': NUMBER, Nationality: 'Myanmar', 'Your password': PASSWORD });
  await phone.tap('Save');
  await phone.sees(NUMBER);
  await expect(phone.card(en.addPhone)).toHaveCount(0);
});

test('without an email, a new phone and a first email need her password', async ({
  phone,
  server,
}) => {
  await server.worker({ email: undefined, phone: NUMBER });
  await server.worker({ email: undefined, phone: '+6590000002' });
  await signInByPhone(phone);
  await phone.tab('Profile');
  await phone.tap('Edit my details');
  await expect(phone.field('Your password')).toHaveCount(0);
  await phone.fill({ 'Mobile number': '+6590000002', 'Your password': PASSWORD });
  await phone.tap('Save');
  await phone.sees(en.changePasswordFirst);
  await phone.fill({ 'Mobile number': '+6590000003' });
  await phone.tap('Save');
  await phone.sees('+6590000003');
  await phone.tap('Edit my details');
  await phone.fill({ Email: 'new@example.org', 'Your password': PASSWORD });
  await phone.tap('Save');
  await phone.sees('new@example.org');
});

test('her draft outlasts an ended session, and Forgot password says to ask for a code', async ({
  phone,
  server,
}) => {
  await server.worker({ email: undefined, phone: NUMBER });
  await signInByPhone(phone);
  await phone.tab('Support');
  await phone.tap('New ticket');
  await phone.writeTicket();
  server.expireSessions();
  await phone.tap('Send');
  await phone.sees(en.signInAgain);
  await phone.tap('Use my mobile number');
  await phone.tap('Forgot password');
  await phone.sees(en.askForCodeBody);
  await phone.tap('Back');
  await phone.fill({ 'Mobile number': NUMBER, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.field('Subject')).toHaveValue('My salary is late');
});

test('Get help needs no account, and Profile signs out her other phones', async ({
  phone,
  otherPhone,
  server,
}) => {
  await phone.open();
  await phone.tap('Get help');
  await phone.sees('Call · 999');
  const her = await server.worker();
  await otherPhone.signIn(her);
  await phone.signIn(her);
  await phone.tab('Profile');
  await phone.tap(en.signIns);
  await expect(phone.page.getByText('Last used')).toHaveCount(2);
  await phone.tap(en.signOutOthers);
  await phone.tap(en.signOutOthersConfirm);
  await phone.sees(en.onlyHere);
  await otherPhone.open('/home');
  await otherPhone.sees(en.signInAgain);
});
