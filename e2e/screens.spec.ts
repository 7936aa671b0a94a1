import { expect } from '@playwright/test';

import { LANGUAGES } from '../contract/languages';
import { TRANSLATED } from '../contract/translations';
import { SAMPLE_CHARITY } from '../server/main/demo/sample-charity';
import { SAMPLE_ACTIVITIES, SAMPLE_COURSES } from '../server/main/demo/sample-programme';
import { DAY } from '../server/testing/client';
import { smallPhoto } from '../server/testing/photos';
import { LANGUAGE_NAMES } from '../src/constants/languages';
import { TEXTS } from '../src/testing/texts';
import { accessFaults } from './access';
import { test } from './demo';
import { phoneOn, signInAsStaff } from './fixtures';

// Walks every screen of the demo at 320 px. With WALK_PICTURES=1 it leaves a picture of each in
// test-results, and otherwise only of those that fail.

test.use({
  viewport: {
    width: Number(process.env.WALK_WIDTH ?? 320),
    height: Number(process.env.WALK_HEIGHT ?? 640),
  },
});
test.setTimeout(240_000);

/** Runs in the page. Gives each text that leaves the screen, or the box that it is drawn in. */
function textsCutOff() {
  const cut = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: parent, textContent: text } = walker.currentNode;
    if (
      !text.trim() ||
      !parent.checkVisibility({ visibilityProperty: true }) ||
      parent.closest('textarea, select')
    )
      continue;
    const range = document.createRange();
    // Word by word, because a space may hang past the end of a line.
    const words = [...text.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      return range.getBoundingClientRect();
    });
    const left = Math.min(...words.map((word) => word.left));
    const right = Math.max(...words.map((word) => word.right));
    const box = (
      parent.closest('[role=button], [role=radio], [role=tab], nav a, td, th') ?? document.body
    ).getBoundingClientRect();
    let isInStrip = false;
    for (let part = parent; part; part = part.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(part);
      isInStrip ||= overflowX === 'auto' && overflowY === 'hidden';
    }
    const overflows = parent.clientHeight > 0 && parent.scrollHeight > parent.clientHeight * 1.25;
    if (
      left < Math.max(box.left, isInStrip ? -Infinity : 0) - 1 ||
      right > Math.min(box.right, isInStrip ? Infinity : innerWidth) + 1 ||
      overflows
    )
      cut.push(text);
  }
  return cut;
}

const WANTS_PICTURES = process.env.WALK_PICTURES === '1';

const takePicture = (page, name) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`), fullPage: true });

function inspector(page, { withAxe }) {
  let count = 9;
  return async (name) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await page.waitForFunction(() =>
      [...document.querySelectorAll('[role=dialog] [aria-label], [role=dialog] > * > *')].every(
        (part) => !part.querySelector('h2') || getComputedStyle(part).opacity === '1',
      ),
    );
    const faults = [
      ...(await page.evaluate(textsCutOff)).map((text) => `Cut off: ${text}`),
      ...(withAxe ? await accessFaults(page) : []),
    ];
    count++;
    if (WANTS_PICTURES || faults.length > 0) await takePicture(page, `${count}-${name}`);
    expect.soft(faults, name).toEqual([]);
  };
}

/** Gives the way to set the browser's size of text. */
async function textScaler(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  return async (scale) => {
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    // What the app measures is drawn in the frame after.
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  };
}

/** Each is walked at its first size of text, and every screen is checked at the other too. */
const WALKS = [
  ['en', 1],
  ...LANGUAGES.map((language) => (language === 'en' ? [language, 2] : [language, 2, 1])),
];

for (const [language, scale, otherScale] of WALKS) {
  test(`every screen in ${language}, text at ${scale}x${otherScale ? ` and ${otherScale}x` : ''}`, async ({
    page,
    demo,
    context,
  }) => {
    const t = TEXTS[language];
    const phone = phoneOn(page, demo.url);
    const titleOf = ({ title, titles }) => titles?.[TRANSLATED.indexOf(language)] ?? title;
    const [dance, picnic] = [SAMPLE_ACTIVITIES.dance, SAMPLE_ACTIVITIES.outing].map(titleOf);
    const baking = titleOf(SAMPLE_ACTIVITIES.baking);
    await context.grantPermissions(['notifications']);
    const inspect = inspector(page, { withAxe: scale === 1 });
    const scaleText = await textScaler(page);
    await scaleText(scale);
    async function check(name) {
      await inspect(`${name}-${scale}x`);
      if (!otherScale) return;
      await scaleText(otherScale);
      await inspect(`${name}-${otherScale}x`);
      await scaleText(scale);
    }
    const visit = async (name, step, expected) => {
      await step;
      await phone.sees(expected);
      await check(name);
    };
    const signIn = async (email) => {
      const credentials = { email, password: 'sample123' };
      const { accessToken } = (await demo.guest.post('/auth/login', credentials)).body;
      await demo.guest.patch(
        '/me/profile',
        { language },
        { authorization: `Bearer ${accessToken}` },
      );
      await phone.open('/sign-in');
      await phone.fill({ [t.email]: email, [t.password]: credentials.password });
      await phone.tap(t.signIn);
    };

    await phone.open();
    await visit('welcome', phone.choose(LANGUAGE_NAMES[language]), t.welcomeTitle);
    await expect(phone.text(t.welcomeBody)).toHaveCSS('font-size', `${16 * scale}px`);
    await visit('create-account', phone.tap(t.createAccount), t.fullName);
    await visit('create-account-errors', phone.tap(t.createAccount), t.fieldMUST_AGREE);
    await visit('no-email', phone.tap(t.noEmail), t.noEmailNote);
    await visit('sign-in', phone.open('/sign-in'), t.forgotPassword);
    await visit('forgot-password', phone.tap(t.forgotPassword), t.sendLink);
    await phone.tap(t.back);
    await visit('sign-in-by-phone', phone.tap(t.usePhone), t.useEmail);
    await visit('ask-for-code', phone.tap(t.forgotPassword), t.askForCodeBody);
    await visit('scanned-code', phone.open(`/code#code=${'1234'.repeat(5)}`), t.scannedCodeBody);
    await visit('code', phone.open('/code'), t.haveCodeBody);
    await visit('code-errors', phone.tap(t.goOn), t.fieldMUST_AGREE);
    const staff = demo.browser();
    await staff.signIn('coordinator@example.org', 'sample123');
    await staff.addPerson({ email: 'known@example.org', language });
    await phone.open('/create-account');
    await phone.choose(t.nationalityFilipino);
    const password = { [t.password]: 'sample123', [t.repeatPassword]: 'sample123' };
    await visit('countries', phone.card(`${t.country}: `).click(), t.countryOther);
    await phone.tap(t.close);
    await phone.fill({
      [t.fullName]: 'Sample',
      [t.phone]: '9170000000',
      [t.email]: 'known@example.org',
      ...password,
    });
    await page.getByRole('checkbox').click();
    await visit('number-question', phone.tap(t.createAccount), t.numberTitle);
    await visit('link-sent', phone.tap(t.numberIsRight), t.fieldLINK_SENT);
    await demo.printed(/#token=\S+\n/);
    await visit('first-password', page.goto(/http\S+#token=\S+/.exec(demo.output())[0]), t.consent);
    await visit('dead-link', phone.open('/reset-password#token=sample'), t.fieldLINK_EXPIRED);
    await visit('guest-home', phone.open('/home'), t.signInInvitation);
    await visit('news', phone.card('A new course').click(), t.seeCourse);
    await visit('no-post', phone.open('/posts/none'), t.postIsGone);
    await visit('guest-support', phone.open('/support'), t.callLogNote);
    await visit('guides', phone.button(t.map).scrollIntoViewIfNeeded(), t.guides);
    await visit('guide', phone.card('Before you see a doctor').click(), t.askUs);
    await phone.tap(t.back);
    await visit('guest-profile', phone.tab(t.profile), t.terms);

    await visit('empty-home', signIn('worker@example.org'), t.nothingBooked);
    await demo.guest.post('/auth/forgot-password', { email: 'worker@example.org' });
    await demo.printed(/Mail to worker.*#token=\S+\n/s);
    await visit(
      'reset-password',
      page.goto(
        demo
          .output()
          .match(/http\S+#token=\S+/g)
          .at(-1),
      ),
      t.passwordHint,
    );
    await phone.open('/home');
    await visit('news-in-updates', phone.card(t.updates).click(), t.markAllRead);
    await phone.tap(t.back);
    await visit('apply', phone.card(t.membershipNone).click(), t.dateOfBirth);
    await visit('apply-errors', phone.tap(t.apply), t.fieldMUST_AGREE);
    await visit('no-tickets', phone.open('/support'), t.noTickets);
    await phone.tap(t.newTicket);
    await visit('new-ticket', phone.choose(t.urgencyUrgent), t.dangerNotice);
    await phone.choose(t.categoryHealth);
    await phone.fill({ [t.subject]: 'Sample subject', [t.description]: 'Sample words of hers' });
    await visit('drafts', phone.tap(t.back), t.notSent);
    await visit('unsent-on-home', phone.tab(t.home), t.unsentReminder);
    await phone.tap(t.unsentReminder);
    await visit('discard', phone.tap(t.discard), t.discardTitle);
    await phone.tap(t.goBack);
    await phone.tap(t.finish);
    await visit('urgent-ticket', phone.tap(t.send), t.ticketReceived);
    await visit('add-photo', phone.tap(t.addPhoto), t.takePhoto);
    await phone.tap(t.close);
    await phone.addPhoto(await smallPhoto(), [t.addPhoto, t.choosePhoto]);
    await visit('photo-preview', undefined, t.notSent);
    await phone.tap(t.send);
    await phone.tap(t.showPhoto);
    await visit('photo', phone.tap(t.openPhoto), t.close);
    await phone.tap(t.close);
    await phone.tap(t.addPhoto);
    await Promise.all([page.waitForEvent('filechooser'), phone.tap(t.takePhoto)]);
    await visit('lost', page.reload(), t.lostAtClosing.one.replace('%{count}', '1'));
    await phone.tap(t.close);
    await visit('resolve', phone.tap(t.markResolved), t.resolveTitle);
    await phone.tap(t.goBack);
    await visit('choose-pin', phone.tap(t.setPin), t.choosePin);
    await phone.enterPin(t.goOn);
    await visit('pin-set', phone.enterPin(t.goOn), t.pinIsSet);
    await visit('push-offer', phone.tap(t.back), t.replyPushTitle);
    await visit('locked', phone.open('/support'), t.enterPin);
    await visit('numbers', phone.tap(t.moreNumbers), t.callLogNote);
    await phone.tap(t.close);
    await phone.tap(t.tellWithPictures);
    await phone.tick(t.problems.Hurt);
    await visit('pictures', phone.tick(t.problems.NotPaid), t.tapPictures);
    await phone.tap(t.goOn);
    await visit('questions', phone.choose(t.phrases.No), t.dangerNotice);
    await phone.record(t);
    await visit('draft-voice', undefined, t.attachmentsNotKept);
    await visit('received', phone.tap(t.send), t.ticketReceived);
    await expect(phone.text(t.sending)).toHaveCount(0);
    await phone.tap(t.back);
    await phone.enterPin(t.unlock);
    await visit('picture-ticket', phone.card(t.problems.Hurt).click(), t.phrases.AreYouSafe);
    const caseworker = demo.browser();
    await caseworker.signIn('caseworker@example.org', 'sample123');
    await caseworker.must(`${new URL(page.url()).pathname}/reply`, {
      phrase: ['WeHaveRead', 'AreYouHurt', 'WhoHasPassport'],
    });
    await page.reload();
    await visit('asked', phone.enterPin(t.unlock), t.phrases.WhoHasPassport);
    await phone.choose(t.phrases.EmployerHasIt);
    await expect(phone.text(t.sending)).toHaveCount(0);
    await check('answered');
    await visit('phrases', phone.tap(t.readyPhrases), t.phrases.ThankYou);
    await phone.tap(t.close);
    await visit('recording', phone.tap(t.recordVoice), new RegExp(`^${t.recording} 0:(?!00)`));
    await visit('recorded', phone.tap(t.stop), t.notSent);
    await visit('others-may-hear', phone.button(t.listen).last().click(), t.othersMayHearBody);
    await phone.tap(t.goBack);
    await phone.tap(t.discard);
    await phone.open('/support');
    await visit('wrong-pin', phone.enterPin(t.unlock, '1111'), t.fieldWRONG_PIN);
    await visit('courses', phone.open('/courses'), 'Everyday English');
    await visit('course', phone.card('Caring for').click(), 'Training room, level 3');
    await visit('enroll', phone.tap(t.enroll), t.courseFull);
    await visit('waitlisted', phone.tap(t.enrollConfirm), t.waitlistNote);
    await visit('waitlist-on-home', phone.open('/home'), t.waitingFor);
    await visit('activities', phone.open('/activities'), dance);
    await visit('filter', phone.card(t.anyDate).click(), t.nextMonth);
    await phone.tap(t.close);
    await phone.card(picnic).click();
    await visit('members-only', phone.tap(t.book), t.errorMEMBERS_ONLY);
    await phone.tap(t.back);
    const arts = SAMPLE_CHARITY.categoryDetails.Arts.name[language] ?? 'Arts';
    await visit('one-category', phone.choose(arts), 'Batik painting');
    await visit('activity', phone.card('Batik').click(), t.everyone);
    await visit('book', phone.tap(t.book), t.bookTitle);
    await (
      await staff.form(new URL(page.url()).pathname)
    ).send({ fee: '30', venue: 'Sports field' });
    await visit('changed', phone.tap(t.bookConfirm), t.errorCHANGED);
    await visit('booked', phone.tap(t.bookConfirm), t.pushTitle);

    await visit('home', signIn('member@example.org'), t.newReply);
    await visit('schedule', phone.tap(t.mySchedule), t.past);
    await visit('past', phone.choose(t.past), t.attended);
    await phone.choose(t.upcoming);
    await visit('last-day', phone.card(titleOf(SAMPLE_ACTIVITIES.scams)).click(), t.cannotCome);
    await visit('cannot-come', phone.tap(t.cannotCome), t.cannotComeBody);
    await visit('said-so', phone.tap(t.cannotComeConfirm), t.canCome);
    await visit('waiting-on-home', phone.open('/home'), t.waitingFor);
    await visit('waiting', phone.card(baking).last().click(), t.leaveWaitlist);
    await visit('leave-waitlist', phone.tap(t.leaveWaitlist), t.leaveWaitlistConfirm);
    await visit('full', phone.tap(t.leaveWaitlistConfirm), t.joinWaitlist);
    await visit('join-waitlist', phone.tap(t.joinWaitlist), t.joinWaitlistBody);
    await phone.tap(t.joinWaitlistConfirm);
    await phone.sees(t.leaveWaitlist);
    await (await staff.form(new URL(page.url()).pathname)).send({ capacity: '50' });
    await visit('promoted', page.reload(), t.giveBack);
    await visit('give-back', phone.tap(t.giveBack), t.giveBackConfirm);
    const { body: listed } = await demo.guest.get('/activities?limit=200');
    const unopened = listed.findLast(({ bookingOpensAt }) => bookingOpensAt);
    await visit('not-open', phone.open(`/activities/${unopened.id}`), t.otherDates);
    await visit('other-dates', phone.button(t.showMore).scrollIntoViewIfNeeded(), t.otherDates);
    await phone.open('/schedule');
    await phone.choose(t.past);
    await visit('book-again', phone.card(dance).first().click(), t.bookAgain);
    await visit('updates', phone.open('/updates'), t.markAllRead);
    await visit('changed-activity', phone.card(dance).first().click(), t.youAreBooked);
    await phone.open('/courses');
    await visit(
      'course-under-way',
      phone.card(titleOf(SAMPLE_COURSES.computer)).click(),
      t.addToCalendar,
    );
    await visit('membership', phone.open('/membership'), 'M00001');
    await visit('profile', phone.open('/profile'), t.deleteAccount);
    await visit('completed', phone.card(t.completed).click(), t.attended);
    await visit('certificate', phone.tap(t.certificate), t.certificateTitle);
    await phone.open('/profile');
    await visit('sign-out', phone.tap(t.signOut), t.signOutBody);
    await visit('sign-ins', phone.open('/profile/sign-ins'), t.thisPhone);
    await visit('sign-out-others', phone.tap(t.signOutOthers), t.signOutOthersBody);
    await visit('edit-profile', phone.open('/profile/edit'), t.nationalityOther);
    await visit('change-password', phone.open('/profile/password'), t.repeatPassword);
    await visit(
      'emergency-contact',
      phone.open('/profile/emergency-contact'),
      t.emergencyContactBody,
    );
    await phone.crashNext();
    await visit('crash', phone.open('/home'), t.crashTitle);
    await visit('tickets', phone.open('/support'), t.ticketAwaitingUser);
    await visit('ticket', phone.card('My salary').click(), t.markResolved);
    await phone.tap(t.back);
    await visit('offline', context.setOffline(true), t.offlineBanner);
  });
}

for (const scale of [1, 2]) {
  test(`the page where the app cannot start, text at ${scale}x`, async ({ page, demo }) => {
    await (
      await textScaler(page)
    )(scale);
    await page.addInitScript(() => delete window.createImageBitmap);
    await page.goto(demo.url);
    for (const { number } of SAMPLE_CHARITY.helplines)
      await expect(page.getByRole('link', { name: number })).toBeVisible();
    await inspector(page, { withAxe: true })('cannot-start');
  });
}

test.describe('on an iPhone', () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_1 like Mac OS X) Safari/604.1' });

  test('the advice on installing', async ({ page, demo }) => {
    const phone = phoneOn(page, demo.url);
    await page.addInitScript(() => delete window.PushManager);
    await phone.open('/sign-in');
    await phone.enterAs({ email: 'member@example.org' }, 'sample123');
    await phone.tab('Profile');
    await phone.text(TEXTS.en.pushAddToHomeScreen).scrollIntoViewIfNeeded();
    await inspector(page, { withAxe: true })('install');
  });
});

function staffWalk(page) {
  const check = inspector(page, { withAxe: true });
  return {
    press: (name) => page.getByRole('button', { name }).first().click(),
    async visit(name, ...links) {
      for (const link of links) await page.getByRole('link', { name: link }).first().click();
      await page.waitForLoadState();
      if (WANTS_PICTURES) await takePicture(page, `closed-${name}`);
      await page.evaluate(() =>
        document.querySelectorAll('details').forEach((part) => (part.open = true)),
      );
      await check(name);
    },
  };
}

test('the staff’s pages for tickets and the programme', async ({ page, demo }) => {
  const { visit, press } = staffWalk(page);
  await page.goto(`${demo.url}/staff`);
  await visit('sign-in');
  await signInAsStaff(page, demo.url, 'sample123');
  await visit('overview');
  await visit('tickets', 'Tickets');
  await visit('urgent-case', 'Someone hits me');
  await visit('on-call', 'Tickets', 'On call');
  await visit('new-case', 'Tickets', 'New case');
  await page.goto(`${demo.url}/staff/tickets?q=neighbour`);
  await visit('case-search');
  await visit('neighbours-report', 'A neighbour');
  await visit('whose-case', 'Join it to her record');
  await visit('mine', 'Tickets', 'Mine');
  await visit('ticket', 'My salary');
  const { accessToken } = (
    await demo.guest.post('/auth/login', { email: 'member@example.org', password: 'sample123' })
  ).body;
  const ticket = new URL(page.url()).pathname.replace('/staff', '');
  await demo.guest.post(
    `${ticket}/messages`,
    { body: 'I am locked in' },
    { authorization: `Bearer ${accessToken}` },
  );
  await page.getByLabel('Reply').fill('I will close this now.');
  await press('Send, and mark resolved');
  await expect(page.getByRole('alert')).toBeInViewport();
  await visit('ticket-held-back');
  await page.context().clearCookies();
  await press(/^Send$/);
  await visit('session-ended');
  await page.getByLabel('Email').fill('caseworker@example.org');
  await page.getByLabel('Password').fill('sample123');
  await press('Sign in');
  await expect(page.getByLabel('Reply')).toHaveValue('I will close this now.');
  await visit('form-kept');
  await page.getByRole('button', { name: 'Send', exact: true }).dblclick();
  await expect(page.getByRole('status')).toHaveText('Your reply is sent.');
  await expect(page.getByText('I will close this now.')).toHaveCount(1);
  await visit('reply-sent');
  await visit('case-by-phone', 'Tickets', 'Mine', 'Called about');
  await page.getByLabel('Next day').fill(demo.typed(0).slice(0, 10));
  await press(/^Save$/);
  await expect(page.getByRole('button', { name: 'Park until' })).toBeVisible();
  await visit('follow-up');
  await visit('activities', 'Activities');
  await visit('activity', 'Morning dance');
  for (const tab of ['Booked', 'Messages', 'Series', 'Edit']) await visit(`activity-${tab}`, tab);
  await page.getByLabel('Capacity').fill('1');
  await press('Save changes');
  await visit('activity-error');
  const colleague = demo.browser();
  await colleague.signIn('coordinator@example.org', 'sample123');
  const activity = new URL(page.url()).pathname.replace('/staff', '');
  await (await colleague.form(activity)).send({ venue: 'Sports field' });
  await page.getByLabel('Capacity').fill('45');
  await press('Save changes');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Venue')).toHaveValue('Sports field');
  await visit('activity-held-back');
  await colleague.must(`${activity}/cancel`);
  await press('Save changes');
  await visit('form-gone');
  await visit('cancelled-activity', 'Activities', 'Volleyball');
  await visit('new-activity', 'Activities', 'New activity');
  await page.getByLabel('Starts').fill(demo.typed(3 * DAY));
  await page.getByLabel('Repeat weekly until').fill(demo.typed(90 * DAY).slice(0, 10));
  await expect(page.locator('.days').getByRole('checkbox')).toHaveCount(12);
  await visit('new-series');
  await visit('series', 'Activities', 'Morning dance', 'Series');
  await visit('courses', 'Courses');
  await visit('course', 'Caring for');
  for (const tab of ['Sessions', 'Edit']) await visit(`course-${tab}`, tab);
  await visit('course-copy', 'Copy');
  await visit('new-course', 'Courses', 'New course');
  await page.goto(`${demo.url}/staff/nothing`);
  await visit('not-found');
});

test('the staff’s pages for people and the team', async ({ page, demo }) => {
  const { visit, press } = staffWalk(page);
  await page.goto(`${demo.url}/staff`);
  await visit('forgot-password', 'Forgot');
  await page.goto(`${demo.url}/staff/new-password#token=sample`);
  await visit('new-password');
  await signInAsStaff(page, demo.url, 'sample123', 'admin');
  await visit('renewal', 'Sample Person A');
  await visit('applied-again', 'Overview', 'Sample Person B');
  await visit('people', 'People');
  await visit('applicants', 'Applicants');
  await visit('person', 'Sample Applicant');
  for (const tab of ['Bookings', /^Tickets $/, 'Her data', 'Edit']) {
    await page.locator('.tabs a').filter({ hasText: tab }).click();
    await visit(`person-${String(tab).replace(/\W/g, '')}`);
  }
  await visit('join', 'find it and join it');
  await page.goto(`${demo.url}/staff/people?q=0001`);
  await visit('search');
  await visit('no-app', 'Sample Visitor 1');
  for (const form of ['Correct its days', 'Correct her member number', 'Undo'])
    await page.getByText(form, { exact: true }).first().click();
  await visit('corrections');
  await press('Make the code');
  await visit('code');
  await visit('add', 'People', 'Add a person');
  await page.getByLabel('Name', { exact: true }).fill('Sample Member');
  await page.getByLabel('Phone', { exact: true }).fill('8000 0001');
  await press('Add her');
  await visit('likely-matches');
  await visit('import', 'People', 'Import');
  const rows = [
    'Name,Mobile No.,Member ID,Expiry date,Remarks',
    'Sample New,80000002,0900,03/04/2030,Kind',
    'Other Name,,0002,05/06/2030,',
    'Sample Visitor 3,80000003,0003,05/06/2030,',
    'SampleVisitor 4,80000004,,,',
    'Sample Bad,6.59E+09,,,',
  ];
  await page.getByLabel('Spreadsheet').setInputFiles({
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  });
  await press('Preview');
  await visit('import-dates');
  await page.getByLabel('How does this file write dates?').selectOption('day-first');
  await press('Preview again');
  await visit('import-preview');
  await visit('team', 'Team');
  await visit('colleague', 'Sample Caseworker');
  await visit('log', 'Log');
  await visit('account', 'Sample Admin');
});

test('the staff’s pages for the door and the figures', async ({ page, demo }) => {
  const { visit, press } = staffWalk(page);
  await signInAsStaff(page, demo.url, 'sample123');
  await visit('today', 'Today');
  await visit('door', SAMPLE_ACTIVITIES.lunch.title);
  await page.context().setOffline(true);
  await press('Here: Sample Visitor 101');
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await visit('door-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Not sent', { exact: true })).toHaveCount(0);
  await page.getByLabel('Find on this list').fill('visitor 30');
  await visit('walk-in', 'Walk-in');
  await visit('session', 'Today', 'First aid');
  await visit('attendance', 'The course’s page', 'Attendance');
  await visit('completed', 'Courses', 'Finished', SAMPLE_COURSES.money.title, 'Attendance');
  await visit('certificates', 'Print certificates');
  await visit('reports', 'Reports');
  for (const [name, path] of Object.entries({
    cash: 'cash',
    day: `days/${demo.typed(0).slice(0, 10)}`,
  })) {
    expect((await page.goto(`${demo.url}/staff/${path}`)).status()).toBe(200);
    await visit(name);
  }
});

test('the staff’s pages for posts and slips', async ({ page, demo }) => {
  const { visit, press } = staffWalk(page);
  await signInAsStaff(page, demo.url, 'sample123');
  await visit('posts', 'Posts');
  await visit('post', 'Beware of false loan');
  await visit('post-whatsapp', 'Copy for WhatsApp');
  await visit('post-edit', 'Edit');
  await visit('new-post', 'Posts', 'Post news');
  await page.getByLabel('Title', { exact: true }).fill('The office is closed on Monday');
  await page.getByLabel('Text', { exact: true }).fill('We open again on Tuesday.');
  await press('Preview');
  await expect(page.locator('.phone')).toContainText('We open again');
  await visit('post-preview');
  await page.goto(`${demo.url}/staff/people/slips`);
  await visit('slips', 'Tick all');
  await press('Make slips');
  await expect(page.locator('.slip').first()).toBeVisible();
  await visit('printed-slips');
  const sheets = (await page.pdf({ format: 'A4' })).toString('latin1').match(/\/Type \/Page\b/g);
  expect(sheets).toHaveLength(Math.ceil((await page.locator('.slip').count()) / 8));
});

test('the staff bar shows its current section whole on a small phone', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signInAsStaff(page, demo.url, 'sample123', 'admin');
  for (const path of ['today', 'reports', 'settings']) {
    await page.goto(`${demo.url}/staff/${path}`);
    await expect(page.locator('.sidebar [aria-current=page]')).toBeInViewport({ ratio: 0.98 });
  }
});
