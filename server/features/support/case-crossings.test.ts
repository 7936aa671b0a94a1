// Where a case meets a colleague, her phone or her record.

import { addCaseworker, casesOn } from '../../testing/casework';
import { DAY, PASSWORD, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';

const server = serverForEachTest();

let her;
beforeEach(async () => void (her = await server.worker({ phone: '+6591234567' })));

const write = async (fields = {}) =>
  `/tickets/${(await her.post('/me/tickets', { ...TICKET, ...fields })).body.id}`;
const report = async (fields = {}) =>
  `/tickets/${await server.staff.must('/tickets', { ...TICKET, ...fields })}`;
const listed = (page) => casesOn(server.staff, page);
const words = async (page) => wordsOf((await server.staff.get(page)).text);

test('an urgent case that is resolved on her phone stays in sight until it is dealt with', async () => {
  const ticket = await write({ urgency: 'Urgent' });
  await her.post(`${ticket}/resolve`);
  await server.staff.must(`${ticket}/take`);
  await server.travelTo(Date.parse(server.ctx.now()) + DAY);
  expect(await words(ticket)).toContain('it may not have been she');
  expect([await listed('/tickets'), await listed('/tickets?view=mine')]).toEqual([
    [ticket],
    [ticket],
  ]);
  await server.staff.must(`${ticket}/dealt-with`);
  expect(await listed('/tickets')).toEqual([]);
});

test('a program that marks an urgent case dealt with has taken it', async () => {
  const ticket = await write({ urgency: 'Urgent' });
  await server.staff.mustBare(`${ticket}/dealt-with`);
  expect(await listed('/tickets?view=mine')).toEqual([ticket]);
  expect(await words(ticket)).not.toContain('Alerting for');
});

test('“I have this” does not take a case from an owner who has just answered its alert', async () => {
  const colleague = await addCaseworker(server, 'Second');
  const ticket = await write({ urgency: 'Urgent' });
  await server.staff.must(`${ticket}/reply`, { body: 'Hello' });
  await her.post(`${ticket}/messages`, { phrase: 'ItIsWorse' });
  const late = await colleague.form(ticket, `${ticket}/take`);
  await server.staff.must(`${ticket}/take`);
  expect(wordsOf((await late.send()).text)).toMatch(/changed while.*Alert.*Stopped/);
  expect(await listed('/tickets?view=mine')).toEqual([ticket]);
});

test('a case that a colleague has just moved is neither shown to that other person nor moved again', async () => {
  const other = await server.worker({ fullName: 'Sample Other' });
  const ticket = await report();
  await server.staff.must(`${ticket}/person`, { profileId: her.id });
  const forms = [
    await server.staff.form(ticket, `${ticket}/show`),
    await server.staff.form(`${ticket}/person`, `${ticket}/person`),
  ];
  await server.staff.postBare(`${ticket}/person`, { profileId: other.id });
  for (const form of forms)
    expect(wordsOf((await form.send()).text)).toMatch(/changed while.*Sample Other/);
  expect((await other.get('/me/tickets')).body).toEqual([]);
});

test('the number in a report outlasts a wrong choice of record, and is not said to have changed', async () => {
  const id = await server.staff.must('/people', {
    fullName: 'Sample Phoneless',
    email: 'none@example.org',
  });
  const ticket = await report({ about: 'x'.repeat(300), phone: '+6598887777' });
  await server.staff.postBare(`${ticket}/person`, { profileId: id });
  expect(await words(ticket)).toMatch(/Phone \+6598887777(?! when)/);
  for (const profileId of [her.id, ''])
    await server.staff.postBare(`${ticket}/person`, { profileId });
  expect(await words(ticket)).toContain('+6598887777');
  expect(await words(ticket)).not.toContain('+6591234567');
  await server.staff.must(`${ticket}/triage`, { title: 'Still saves' });
});

test('a join of two records is not shown as staff changing her number', async () => {
  const id = await server.staff.must('/people', { fullName: 'Sample Old', phone: '+6598887777' });
  const ticket = `/tickets/${await server.staff.must(`/people/${id}/tickets`, TICKET)}`;
  await server.staff.postBare(`/people/${her.id}/join`, { recordId: id });
  const { text } = await server.staff.get(ticket);
  expect(wordsOf(text)).toContain('Her record now has +6591234567');
  expect(text).not.toContain('tel:+6591234567');
});

test('a problem that she adds after a lost answer joins those that staff have set', async () => {
  const send = (problems) =>
    her.post('/me/tickets', { problems, amend: true }, { 'idempotency-key': 'one' });
  const ticket = `/tickets/${(await send(['Debt', 'Sad'])).body.id}`;
  await server.staff.must(`${ticket}/triage`, { problems: 'Debt' });
  await send(['Debt', 'Sad', 'Hurt']);
  expect(await words(ticket)).toContain('Problems Hurt, In debt Category');
});

test('an empty Save on a closed case says what is missing', async () => {
  const ticket = await write();
  await her.post(`${ticket}/resolve`);
  await server.travelTo(Date.parse(server.ctx.now()) + 15 * DAY);
  const { text } = await (await server.staff.form(ticket, `${ticket}/reply`)).send();
  expect(text).toMatch(/<textarea(?=[^>]*name="note")[^>]*aria-invalid="true"/);
});

test('with no phone signed up, nobody is promised a push', async () => {
  expect(await words('')).toContain('An urgent message reaches no phone. ');
});

test('the largest amount is kept, and a case with nobody on record is in no other role’s sight', async () => {
  const ticket = await report({ subject: 'Neighbour heard crying' });
  await server.staff.must(`${ticket}/triage`, { recovered: '999,999,999.99' });
  expect(await words(ticket)).toContain('999,999,999.99');
  const coordinator = await server.staffAs('coordinator');
  for (const page of ['', '/reports', '/people', `${ticket}/person`, '/tickets/new?q=sample'])
    expect((await coordinator.get(page)).text).not.toMatch(/Neighbour|999,999|on call/i);
});

test('each form of a case still works for a program that sends only its published fields', async () => {
  const ticket = await write();
  const followUpOn = server.typed(3 * DAY).slice(0, 10);
  for (const [path, fields] of [
    ['reply', { body: 'Hello' }],
    ['note', { body: 'A note' }],
    ['triage', { urgency: 'Urgent', category: 'Health', followUpOn }],
    ['triage', { ownerId: '', followUpOn: '' }],
    ['dealt-with', {}],
    ['status', { status: 'InProgress' }],
    ['status', { status: 'Resolved' }],
    ['status', { status: 'Resolved', body: 'Goodbye', outcome: 'Advice given' }],
  ])
    expect([fields, (await server.staff.postBare(`${ticket}/${path}`, fields)).status]).toEqual([
      fields,
      303,
    ]);
  const opened = await server.staff.postBare(`/people/${her.id}/tickets`, TICKET);
  const shown = await server.staff.postBare(`${opened.location.replace('/staff', '')}/show`, {});
  expect([shown.status, (await her.get('/me/tickets')).body.length]).toEqual([303, 2]);
});

test('a double click on Send, or on Open the case, does it once', async () => {
  const ticket = await write();
  const typed = { body: 'Hello', note: 'A note', phrase: ['AreYouSafe', 'AreYouHurt'] };
  const reply = await server.staff.form(ticket, `${ticket}/reply`);
  const opening = await server.staff.form('/tickets/new', '/tickets');
  const answers = await Promise.all(
    [1, 2].flatMap(() => [reply.send(typed), opening.send(TICKET)]),
  );
  expect(answers.map(({ status }) => status)).toEqual([303, 303, 303, 303]);
  const tables = ['ticketMessages', 'ticketNotes', 'tickets'];
  expect((await Promise.all(tables.map(server.rows))).map(({ length }) => length)).toEqual([
    3, 1, 2,
  ]);
});

test('a reply, its phrases and its note outlast the end of a session', async () => {
  const colleague = await addCaseworker(server, 'Second');
  const ticket = await write();
  const form = await colleague.form(ticket, `${ticket}/reply`);
  await server.travelTo(Date.parse(server.ctx.now()) + 2 * DAY, her);
  const typed = { body: 'Hello', note: 'A note', phrase: ['AreYouSafe', 'AreYouHurt'] };
  const refused = await form.send(typed);
  const login = refused.location ? await colleague.follow(refused) : refused;
  const signedIn = await colleague
    .formIn(login, '/login')
    .send({ email: colleague.email, password: PASSWORD });
  await colleague.formIn(await colleague.follow(signedIn), `${ticket}/reply`).send();
  expect((await her.get(`${ticket}/messages`)).body).toHaveLength(3);
  expect(await server.rows('ticketNotes')).toHaveLength(1);
});
