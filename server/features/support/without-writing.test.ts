import fc from 'fast-check';

import { LANGUAGES } from '@contract/languages';
import { HER_PHRASES_AND_ANSWERS, QUESTIONS, STAFF_PHRASES } from '@contract/phrases';
import { PROBLEMS } from '@contract/problems';
import { ticketInput } from '@contract/support';

import { DAY, MINUTE, PIN, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { refusal, serverForEachTest } from '../../testing/harness';
import { sampleRecording } from '../../testing/recordings';
import { PHRASE_BOOK } from './phrase-book';

const server = serverForEachTest();

let her;
beforeEach(async () => void (her = await server.worker({ language: 'my' })));

const tell = async (fields, headers?) => (await her.post('/me/tickets', fields, headers)).body;
const open = async (fields = { problems: ['NotPaid'] }) => `/tickets/${(await tell(fields)).id}`;
const pageOf = async (ticket) => (await server.staff.get(ticket)).text;
const thread = async (ticket) => (await her.get(`${ticket}/messages`)).body;

test('pictures alone make an urgent ticket, which a caseworker reads in English', async () => {
  const ticket = await tell({
    problems: ['NotPaid', 'Hurt'],
    safe: 'No',
    safeTimes: ['Night', 'Morning'],
  });
  expect(ticket).toMatchObject({
    problems: ['Hurt', 'NotPaid'],
    safeTimes: ['Morning', 'Night'],
    subject: 'Someone hits me. I am not paid',
    urgency: 'Urgent',
    category: 'Wellbeing',
    contactMethod: 'App',
  });
  expect(ticket.words).toBeUndefined();
  const page = await pageOf(`/tickets/${ticket.id}`);
  expect(wordsOf(page)).toMatch(/Not safe.*Morning, Night/);
  expect(page).toContain(`<p lang="my">${PHRASE_BOOK.my.problems.Hurt}`);
  expect(page.replace(/<details class="as-shown">.*?<\/details>/gs, '')).not.toMatch(
    /[\u1000-\u109f]/,
  );
});

test('any pictures and words keep the specification’s lengths, and lose nothing', async () => {
  const sent = fc.record({
    problems: fc.array(fc.constantFrom(...PROBLEMS), { minLength: 1, maxLength: 30, size: 'max' }),
    safe: fc.constantFrom('Yes', 'No', undefined),
    description: fc.constantFrom(undefined, '', 'help', 'ကူ'.repeat(1000), '😀'.repeat(1990)),
  });
  await fc.assert(
    fc.asyncProperty(sent, async (fields) => {
      const ticket = await tell(fields);
      const isUrgent =
        fields.safe === 'No' ||
        fields.problems.some((each) => /Hurt|Touched|LockedIn|SentHome/.test(each));
      expect(ticketInput.safeParse(ticket).error).toBeUndefined();
      expect(new Set(ticket.problems)).toEqual(new Set(fields.problems));
      expect([ticket.words ?? '', ticket.urgency === 'Urgent']).toEqual([
        fields.description ?? '',
        isUrgent,
      ]);
      expect(ticket.description).toContain(fields.description ?? '');
    }),
    { seed: 23, numRuns: 50 },
  );
});

test.each([
  [{ problems: [] }, { problems: 'REQUIRED' }],
  [{ problems: 'Hurt' }, { problems: 'INVALID' }],
  [{ problems: ['Bored'] }, { 'problems.0': 'INVALID' }],
  [{ problems: ['Sad'], safe: 'Maybe' }, { safe: 'INVALID' }],
  [{ ...TICKET, description: 'help' }, { description: 'TOO_SHORT' }],
])('%j is refused, with its field', async (fields, expected) => {
  expect(refusal(await her.post('/me/tickets', fields))).toEqual([422, expected]);
});

test('a ticket that is changed after a lost answer takes back nothing', async () => {
  const again = (fields) => tell({ ...fields, amend: true }, { 'idempotency-key': 'one-draft' });
  const { id } = await again({ problems: ['Hurt'], safe: 'No' });
  for (let tries = 0; tries < 2; tries++)
    expect(await again({ problems: ['Sad'], safe: 'Yes' })).toMatchObject({
      id,
      problems: ['Hurt', 'Sad'],
      urgency: 'Urgent',
    });
  await again({ problems: ['Sad'], description: 'help' });
  expect(await thread(`/tickets/${id}`)).toMatchObject([
    { phrase: 'ChangedRequest' },
    { body: 'help' },
  ]);
});

test('each of three questions gets its own answer, and a wrong tap can be put right', async () => {
  const ticket = await open();
  const phrase = ['WeHaveRead', 'AreYouSafe', 'MayWeCall', 'MonthsUnpaid'];
  await server.staff.must(`${ticket}/reply`, { phrase });
  expect((await her.get(ticket)).body).toMatchObject({ unreadForUser: 4, status: 'AwaitingUser' });
  expect(await her.notices()).toHaveLength(1);
  const [read, safe, months, call] = await thread(ticket);
  expect(safe).toMatchObject({ phrase: 'AreYouSafe', body: 'Are you safe now?' });
  const answer = (question, said) =>
    her.post(`${ticket}/messages`, { phrase: said, questionId: question?.id });
  await answer(safe, 'Yes');
  expect((await answer(undefined, 'Yes')).body).toMatchObject({ body: 'Yes', questionId: call.id });
  await answer(months, 'TwoMonths');
  for (const question of [read, months])
    expect(refusal(await answer(question, 'Yes'))).toEqual([422, { questionId: 'INVALID' }]);
  expect(await pageOf(ticket)).toMatch(/href="tel:.*pay are you owed\? 2 months/s);
  await answer(call, 'No');
  expect(await pageOf(ticket)).not.toContain('href="tel:');
  expect((await her.get(ticket)).body.urgency).toBe('Normal');
});

test.each([
  ['AreYouSafe', 'No'],
  ['AreYouHurt', 'Yes'],
  ['CanYouLeave', 'No'],
  ['WeHaveRead', 'ItIsWorse'],
  ['WeHaveRead', 'NeedHelpNow'],
])('after %s, %s makes the ticket urgent and alerts', async (asked, phrase) => {
  const ticket = await open();
  await server.staff.must(`${ticket}/reply`, { phrase: asked });
  await her.post(`${ticket}/messages`, { phrase });
  await her.post(`${ticket}/messages`, { phrase: 'IAmSafe' });
  await server.catchUp();
  expect([(await her.get(ticket)).body.urgency, server.inbox.mails.length]).toEqual(['Urgent', 1]);
});

test('neither side can say the other’s phrases, and words are not dropped for one', async () => {
  const ticket = await open();
  for (const fields of [
    { phrase: 'AreYouSafe' },
    { phrase: 'toString' },
    { phrase: 'Yes', body: 'But' },
  ])
    expect((await her.post(`${ticket}/messages`, fields)).status).toBe(422);
  expect(
    (await server.staff.post(`${ticket}/reply`, { phrase: 'IAmSafe', body: 'Hello' })).status,
  ).toBe(422);
  expect(await thread(ticket)).toEqual([]);
});

test('every language has its own words for each phrase, and no question has two answers alike', () => {
  for (const language of LANGUAGES) {
    const { phrases, problems } = PHRASE_BOOK[language];
    const texts = [
      ...Object.values(problems),
      ...[...STAFF_PHRASES, ...HER_PHRASES_AND_ANSWERS].map((name) => phrases[name]),
    ];
    expect(new Set(texts).size).toBe(texts.length);
    for (const question of Object.keys(QUESTIONS))
      expect(phrases[question]).toMatch(/(\?|လား။|လဲ။)$/);
  }
});

test('no problem, phrase or voice note is in a push, a mail or a log, and erasure takes them all', async () => {
  await her.allowPush();
  const ticket = await open({ problems: ['Touched', 'PapersKept'] });
  const recording = sampleRecording();
  await her.post(`${ticket}/voice`, recording);
  await server.staff.must(`${ticket}/reply`, { phrase: 'WhoHasPassport' });
  await server.catchUp();
  await her.post(`${ticket}/messages`, { phrase: 'EmployerHasIt' });
  await server.catchUp();
  const pushes = server.push.sent;
  expect([pushes.length, server.inbox.mails.length > 0]).toEqual([1, true]);
  const secret = /Touch|touches|PapersKept|passport|EmployerHasIt|voice note|ပတ်စပို့/i;
  const outside = [
    pushes,
    server.inbox.mails,
    server.logs,
    await server.rows('staffLog'),
    await server.rows('events'),
  ];
  expect(JSON.stringify(outside)).not.toMatch(secret);

  const { text } = await server.staff.get(`/people/${her.id}/data`);
  for (const held of [
    'Someone touches my body',
    'passport? My employer has it',
    recording.toString('base64'),
  ])
    expect(text).toContain(held);
  await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
  await server.travelTo(Date.parse(server.ctx.now()) + DAY);
  await server.catchUp();
  const bytes = await server.bytes();
  for (const held of ['PapersKept', 'EmployerHasIt', recording.subarray(0, 200)])
    expect(bytes.includes(held)).toBe(false);
});

describe('her number', () => {
  const CALL_ME = { ...TICKET, contactMethod: 'Phone' };
  const links = (page) => page.match(/(?<=href="tel:)[^"]+/g);

  test('that is changed on her locked phone is not the one to call', async () => {
    await her.put('/me/pin', { pin: PIN });
    const ticket = await open(CALL_ME);
    server.tick(5 * MINUTE);
    await her.patch('/me/profile', { phone: '+6599990000' });
    const page = await pageOf(ticket);
    expect(links(page)).toEqual([her.phone]);
    expect(wordsOf(page)).toMatch(/changed to \+6599990000 in the app on .*12 Jun 2027, 12:05/);
  });

  test('that was changed just before she asked is marked', async () => {
    await her.patch('/me/profile', { phone: '+6599990000' });
    expect(wordsOf(await pageOf(await open(CALL_ME)))).toContain(
      'This number was put in the app on',
    );
  });

  test('that staff correct can be called, and saving it unchanged marks nothing', async () => {
    const ticket = await open(CALL_ME);
    await her.patch('/me/profile', { phone: her.phone, fullName: 'Sample Other' });
    expect(await pageOf(ticket)).not.toContain('Anyone who holds');
    await server.staff.must(`/people/${her.id}`, { phone: '+6591110000' });
    const page = await pageOf(ticket);
    expect([links(page), /by staff on/.test(wordsOf(page))]).toEqual([
      [her.phone, '+6591110000'],
      true,
    ]);
  });
});
