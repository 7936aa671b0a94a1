import { CHARITY, PIN, TICKET } from '../server/testing/client';
import { TEXTS } from '../src/testing/texts';
import { expect, test } from './fixtures';

const { en, my } = TEXTS;

async function inThread(phone, server, phrase) {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { phrase });
  await phone.signIn(her);
  await phone.open(ticket);
  const said = async () =>
    (await her.get(`${ticket}/messages?markRead=false`)).body
      .filter(({ author }) => author === 'User')
      .map((message) => message.phrase);
  return { her, ticket, said };
}

const answerTo = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });

test('in Burmese, with no typing, she is understood in English, answers, and is heard', async ({
  phone,
  server,
  office,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const her = await server.worker({ language: 'my' });
  await phone.signIn(her);
  // The caseworker's own name is the only thing in Latin letters.
  const expectNoEnglish = async () =>
    expect((await phone.words()).replace(/Sample|PIN/g, '')).not.toMatch(/[a-z]/i);
  await phone.tab(my.support);
  await phone.tap(my.tellWithPictures);
  for (const problem of ['Hurt', 'NotPaid']) await phone.tick(my.problems[problem]);
  await expectNoEnglish();
  await phone.tap(my.goOn);
  await phone.tap(my.send);
  for (const text of [my.problems.Hurt, my.problems.NotPaid, my.dangerNotice])
    await phone.sees(text);
  await expectNoEnglish();

  await office.page.goto(/http\S+/.exec((await server.inbox.take(CHARITY.dutyEmail)).text)[0]);
  const staffWords = () => office.page.getByRole('main').innerText();
  for (const problem of ['Hurt', 'NotPaid'])
    expect(await staffWords()).toContain(en.problems[problem]);
  expect(await staffWords()).not.toMatch(/[\u1000-\u109f]/);
  const answers = {
    AreYouSafe: 'No',
    WhoHasPassport: 'EmployerHasIt',
    MonthsUnpaid: 'ThreeMonths',
  };
  const ticket = new URL(page.url()).pathname;
  await server.staff.must(`${ticket}/reply`, { phrase: Object.keys(answers) });

  for (const [question, answer] of Object.entries(answers)) {
    const button = answerTo(page, my.phrases[question], my.phrases[answer]);
    await button.click();
    await expect(button).toBeChecked();
  }
  await phone.record(my);
  await phone.tap(my.send);
  await expect(page.getByText(new RegExp(`${my.notSent}|${my.sending}`))).toHaveCount(0);
  await expectNoEnglish();
  await phone.tap(my.back);
  await expect(phone.card(my.problems.Hurt)).toContainText(my.problems.NotPaid);
  await expectNoEnglish();

  await office.page.reload();
  for (const answer of ['EmployerHasIt', 'ThreeMonths'])
    expect(await staffWords()).toContain(en.phrases[answer]);
  const note = office.page.locator('audio[src*="voice"]');
  await note.evaluate((audio) => audio.play());
  await expect.poll(() => note.evaluate((audio) => audio.currentTime)).toBeGreaterThan(0.5);
});

test('locked, five taps send an urgent ticket, and nothing of it stays on the phone', async ({
  phone,
  server,
}) => {
  const her = await server.worker();
  await her.put('/me/pin', { pin: PIN });
  await phone.signIn(her, { hasPin: true });
  await phone.tab('Support');
  await phone.tap('Tell us with pictures');
  await phone.tick('I am not paid');
  await phone.tap('Continue');
  await phone.choose('No');
  await phone.tap('Send');
  await phone.sees(en.ticketReceived);
  await expect(phone.button('Call 999')).toBeInViewport();
  expect((await her.get('/me/tickets', undefined, await her.unlock())).body).toMatchObject([
    { problems: ['NotPaid'], safe: 'No', urgency: 'Urgent' },
  ]);
  await expect.poll(phone.storage).not.toMatch(/NotPaid|not paid/);
});

test('after one visit the pictures open with no server, and make a draft that Home reminds her of', async ({
  phone,
  server,
  page,
}) => {
  await phone.signIn(await server.worker({ language: 'my' }));
  const kept = () =>
    page.evaluate(async () => {
      const [name = ''] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({ url }) => url).join();
    });
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const part of ['/my-', '/rare-screens-']) await expect.poll(kept).toContain(part);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await server.stop('SIGKILL');

  await phone.open('/support');
  await phone.tap(my.tellWithPictures);
  await phone.tap(my.goOn);
  await expect(page.getByRole('alert')).toHaveText(my.tapPictures);
  await phone.tick(my.problems.LockedIn);
  await phone.tap(my.goOn);
  await phone.tick(my.phrases.Night);
  await expect(phone.button(my.send)).toBeDisabled();
  await phone.open('/home');
  await phone.sees(my.unsentReminder);
  expect(await phone.words()).not.toContain(my.problems.LockedIn);
  await phone.tap(my.unsentReminder);
  await phone.sees(my.problems.LockedIn);
  await phone.tap(my.finish);
  await expect(page.getByRole('checkbox', { name: my.phrases.Night, exact: true })).toBeChecked();
  await phone.tap(my.back);
  await expect(page.getByRole('checkbox', { name: my.problems.LockedIn })).toBeChecked();
});

test('pictures whose answer is lost are one ticket, whether she leaves it or changes it', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.tab('Support');
  async function sendUnanswered(problem) {
    await phone.tap('Tell us with pictures');
    await phone.tick(problem);
    await phone.tap('Continue');
    await phone.loseAnswerTo('me/tickets');
    await phone.tap('Send');
    await phone.sees('No connection, try again');
    await phone.regainSignal();
    await phone.tap('Back');
  }
  await sendUnanswered('I am sick');
  await phone.tap('Back');
  await expect(phone.card('I am sick')).toContainText('Open');
  await expect(phone.text('Not sent yet')).toHaveCount(0);

  await sendUnanswered('I am not paid');
  await phone.tick('I am locked in');
  await phone.tap('Continue');
  await phone.tap('Send');
  await phone.sees(en.phrases.ChangedRequest);
  await expect(page.getByRole('alert')).toHaveText(en.dangerNotice);
  expect((await her.get('/me/tickets')).body.map(({ problems }) => problems.length)).toEqual([
    2, 1,
  ]);
});

test('a wrong tap is mended, and an answer is ticked only once staff have it', async ({
  phone,
  server,
  page,
}) => {
  const { said } = await inThread(phone, server, ['MayWeCall', 'WhereAreYou']);
  const [yes, no] = ['Yes', 'No'].map((name) => answerTo(page, en.phrases.MayWeCall, name));
  await yes.dblclick();
  await expect(yes).toBeChecked();
  await page.route('**/messages', (route) => route.abort(), { times: 1 });
  await no.click();
  await phone.sees('Not sent yet');
  await expect(yes).toBeChecked();
  await phone.tap('Try again');
  await expect(no).toBeChecked();
  await phone.tap('Ready messages');
  await phone.tap('I need help now.');
  await phone.sees(en.dangerNotice);
  expect(await said()).toEqual(['Yes', 'No', 'NeedHelpNow']);
  // The question, and over each of her two answers.
  await expect(phone.text(en.phrases.MayWeCall)).toHaveCount(3);
});

test('on a slow line her last tap stands, and an answer that she has changed is not tried again', async ({
  phone,
  server,
  page,
}) => {
  const { said } = await inThread(phone, server, 'MayWeCall');
  const [yes, no] = ['Yes', 'No'].map((name) => answerTo(page, en.phrases.MayWeCall, name));
  const letThrough = await phone.delayAnswerFrom('tickets/*/messages');
  for (const answer of [no, yes, no]) await answer.click();
  await (
    await letThrough()
  )();
  await expect.poll(said).toEqual(['No', 'Yes', 'No']);
  await expect(phone.text(en.sending)).toHaveCount(0);

  const held = [];
  await page.route('**/messages', (route) => void held.push(route), { times: 1 });
  for (const answer of [yes, no]) await answer.click();
  await expect.poll(() => held).toHaveLength(1);
  await held[0].abort();
  await expect.poll(said).toEqual(['No', 'Yes', 'No', 'No']);
  await expect(page.getByText(/Not sent yet|Sending/)).toHaveCount(0);
  await expect(no).toBeChecked();
});

test('a double tap at each step makes one ticket, and leaving while it is sent loses nothing', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.tab('Support');
  await phone.button(en.tellWithPictures).dblclick();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await phone.tick('I am sick');
  await phone.button('Continue').dblclick();
  await phone.record();
  expect((await her.get('/me/tickets')).body).toEqual([]);
  const letThrough = await phone.delayAnswerFrom('me/tickets');
  await phone.button('Send').dblclick();
  const answer = await letThrough();
  await phone.tap('Back');
  await answer();
  await expect(phone.card('I am sick')).toContainText('Open');
  await expect(phone.text(en.notSent)).toHaveCount(0);
  const { body: tickets } = await her.get('/me/tickets');
  expect(tickets).toHaveLength(1);
  expect((await her.get(`/tickets/${tickets[0].id}/messages`)).body).toMatchObject([
    { voiceId: expect.any(String) },
  ]);
});

test('pictures and a voice note outlast the end of her session', async ({ phone, server }) => {
  const her = await server.worker();
  await phone.signIn(her);
  await phone.open('/support/pictures');
  await phone.tick('I am sick');
  await phone.tap('Continue');
  await phone.record();
  server.expireSessions();
  await phone.tap('Send');
  await phone.enterAs(her);
  await expect(phone.button('Listen')).toBeVisible();
  await phone.tap('Send');
  await phone.sees(en.ticketReceived);
  await expect(phone.page.getByText(/Not sent yet|Sending/)).toHaveCount(0);
  await expect(phone.button('Listen')).toBeVisible();
});

test('a thread opens at its first unread reply, and only what has been in view is read', async ({
  phone,
  server,
  page,
}) => {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  const reply = (name) =>
    server.staff.must(`${ticket}/reply`, { body: `${name}${'\nmore'.repeat(8)}` });
  const unread = async () => (await her.get(ticket)).body.unreadForUser;
  for (const name of ['Old 1', 'Old 2', 'Old 3']) await reply(name);
  await her.get(`${ticket}/messages`);
  for (const number of [1, 2, 3, 4, 5]) await reply(`Fresh ${number}`);
  await phone.signIn(her);
  await phone.open(ticket);
  await expect(page.getByText('Fresh 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Old 3')).not.toBeInViewport();
  await expect.poll(unread).toBe(3);
  await phone.tap('3 new');
  await expect.poll(unread).toBe(1);
  await phone.tap('1 new');
  await expect.poll(unread).toBe(0);
  await reply('Latest');
  await expect(page.getByText('Latest')).toBeInViewport({ ratio: 1 });
});

test('quick exit leaves in one tap over a dialog, as soon as it opens', async ({
  phone,
  server,
  page,
}) => {
  await inThread(phone, server, 'WeHaveRead');
  for (const opener of ['Mark resolved', 'Add a photo', 'Ready messages']) {
    await phone.sees(en.phrases.WeHaveRead);
    const { x, y, width, height } = await phone.button('Quick exit').boundingBox();
    await phone.tap(opener);
    await expect(page.getByRole('dialog')).toHaveCount(1);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(page.getByRole('heading', { name: 'Activities' })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await phone.tab('Support');
    await phone.card(TICKET.subject).click();
  }
});
