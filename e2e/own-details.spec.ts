import { CHARITY, PASSWORD } from '../server/testing/client';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

const email = 'hers@example.org';
const QUESTION = 'Is this number right?';

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ page }) =>
  page.route('**/api/charity', (route) =>
    route.fulfill({ json: { ...CHARITY, callingCode: '+65' } }),
  ),
);

const profileOn = async (server) =>
  (await server.guest.post('/auth/login', { email, password: PASSWORD })).body.profile;
const linkOn = async (server) => /http\S+/.exec((await server.inbox.take(email)).text)[0];

async function createAccount(phone, t) {
  await phone.tap(t.createAccount);
  await phone.choose(t.nationalityMyanmar);
  await phone.fill({
    [t.fullName]: 'နွယ်နွယ်',
    [t.phone]: '၉၁၂၃ ၄၅၆၇',
    [t.email]: email,
    [t.password]: PASSWORD,
    [t.repeatPassword]: PASSWORD,
  });
  await phone.page.getByRole('checkbox').click();
  await phone.tap(t.createAccount);
  await phone.sees(t.fieldLINK_SENT);
}

async function setPassword(phone, t) {
  await phone.fill({ [t.password]: PASSWORD });
  await phone.page.getByRole('checkbox').click();
  await phone.tap(t.save);
  await phone.sees(t.accountReady);
}

test('an emergency contact starts in her own country, and its 0 is left out', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker({ nationality: 'Filipino' });
  await phone.signIn(her);
  await phone.open('/membership');
  await expect(phone.button('Country: Philippines +63')).toBeVisible();
  await phone.fill({
    Day: '15',
    Month: '4',
    Year: '1990',
    'Employer’s district': 'Tampines',
    'Work permit: last 4 characters': '567A',
    'Emergency contact name': 'Sample Contact',
    'Emergency contact phone': '0917 123 4567',
  });
  await page.getByRole('checkbox').click();
  await phone.tap('Apply');
  await phone.sees('Pending');
  expect((await her.get('/me/membership')).body.emergencyPhone).toBe('+639171234567');
  await phone.open('/profile/emergency-contact');
  await expect(phone.field('Emergency contact phone')).toHaveValue('9171234567');
});

test('a Philippine mobile after +65 is asked about, and she picks its country', async ({
  phone,
  server,
  page,
}) => {
  await phone.signIn(await server.worker({ email }));
  await phone.open('/profile/edit');
  await phone.fill({ 'Mobile number': '917 123 4567' });
  await phone.field('Email').scrollIntoViewIfNeeded();
  await phone.button('Save').dblclick();
  await phone.sees('+65 9171234567');
  await phone.tap('Change it');
  await expect(phone.text('Mobile number')).toBeInViewport({ ratio: 0.99 });
  expect((await profileOn(server)).phone).toBe('+6500000000');
  await phone.tap('Country: Singapore +65');
  await phone.choose('Philippines +63');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.tap('Save');
  await phone.sees('+639171234567');
});

test('she is asked once, also when the answer is lost, and never about a number that she left alone', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.worker());
  await phone.open('/profile/edit');
  await phone.fill({ 'Mobile number': '9123 456' });
  await phone.tap('Save');
  await phone.sees(QUESTION);
  await phone.loseAnswerTo('me/profile');
  await phone.tap('Yes, it is right');
  await phone.sees('No connection, try again');
  await phone.regainSignal();
  await phone.tap('Save');
  await phone.sees('+659123456');

  await phone.tap('Edit my details');
  await phone.field('Mobile number').focus();
  await phone.fill({ 'Full name': 'Renamed' });
  await phone.tap('Save');
  await phone.sees('Renamed');
});

test('a whole number sets the country, listed or not', async ({ phone, server }) => {
  await phone.signIn(await server.worker({ phone: '+85512345678' }));
  await phone.open('/profile/edit');
  const number = phone.field('Mobile number');
  await expect(number).toHaveValue('+85512345678');
  await phone.tap('Country: Another country');
  await phone.choose('India +91');
  await expect(phone.button('Country: India +91')).toBeVisible();
  await number.clear();
  await number.pressSequentially('+95 09 421 234 567');
  await expect(phone.button('Country: Myanmar +95')).toBeVisible();
  await number.blur();
  await expect(number).toHaveValue('9421234567');
  await number.clear();
  await number.pressSequentially('+977 984 1234567');
  await expect(phone.button('Country: Another country')).toBeVisible();
  await phone.tap('Save');
  await phone.sees('+9779841234567');
});

test('what she typed and picked outlasts the link, in another browser', async ({
  phone,
  otherPhone,
  server,
}) => {
  await server.staff.addPerson({ email });
  await phone.open();
  await phone.choose('မြန်မာ');
  await createAccount(phone, TEXTS.my);
  await otherPhone.page.goto(await linkOn(server));
  await otherPhone.sees('နွယ်နွယ်');
  await otherPhone.tap(TEXTS.my.save);
  await otherPhone.sees(TEXTS.my.chooseOne);
  await otherPhone.choose(TEXTS.my.detailsAreMine);
  await setPassword(otherPhone, TEXTS.my);
  expect(await profileOn(server)).toMatchObject({
    fullName: 'နွယ်နွယ်',
    phone: '+6591234567',
    nationality: 'Myanmar',
    language: 'my',
  });
});

test('she can say that a link’s details are not hers', async ({ phone, otherPhone, server }) => {
  await server.staff.addPerson({ email, language: 'id' });
  await phone.open();
  await createAccount(phone, TEXTS.en);
  await otherPhone.page.goto(await linkOn(server));
  await otherPhone.choose(TEXTS.id.detailsAreNotMine);
  await setPassword(otherPhone, TEXTS.id);
  expect(await profileOn(server)).toMatchObject({ fullName: 'Sample Visitor', language: 'id' });
});

for (const [how, language] of [
  ['by default', 'id'],
  ['by her choice', 'en'],
]) {
  test(`a code used in English ${how} leaves her in ${language}`, async ({ phone, server }) => {
    const code = await server.staff.codeFor(await server.staff.addPerson({ language: 'id' }));
    await phone.open();
    if (language === 'en') await phone.choose('English');
    await phone.open('/code');
    await phone.fill({ Code: code, Email: email, Password: PASSWORD, 'Repeat password': PASSWORD });
    await phone.page.getByRole('checkbox').click();
    await phone.tap('Continue');
    await phone.sees(TEXTS[language].dateOfBirth);
    expect((await profileOn(server)).language).toBe(language);
  });
}
