import { addCaseworker, casesOn } from '../../testing/casework';
import { DAY, HOUR, MINUTE, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest, START } from '../../testing/harness';

const server = serverForEachTest();

let her;
beforeEach(async () => void (her = await server.worker({ language: 'id' })));

async function write(fields = {}, person = her) {
  return `/tickets/${(await person.post('/me/tickets', { ...TICKET, ...fields })).body.id}`;
}

const listed = (page, browser = server.staff) => casesOn(browser, page);
const words = async (page, browser = server.staff) => wordsOf((await browser.get(page)).text);

async function later(ms) {
  await server.travelTo(Date.parse(server.ctx.now()) + ms, her);
  await server.catchUp();
}

test('whoever first replies takes the ticket, signs with a first name, and can hand it over', async () => {
  const colleague = await addCaseworker(server, 'Second');
  const ticket = await write();
  expect(await listed('/tickets?view=unassigned')).toEqual([ticket]);
  await server.staff.must(`${ticket}/reply`, { body: 'One' });
  await colleague.must(`${ticket}/reply`, { body: 'Two' });
  await her.post(`${ticket}/messages`, { body: 'Thanks' });
  const { body: messages, text } = await her.get(`${ticket}/messages`);
  expect(messages.map(({ authorName }) => authorName)).toEqual(['Sample', 'Second', undefined]);
  expect(text).not.toContain('example.org');
  const views = () =>
    Promise.all([
      listed('/tickets?view=mine'),
      listed('/tickets?view=mine', colleague),
      listed('/tickets?view=unassigned'),
    ]);
  expect(await views()).toEqual([[ticket], [], []]);
  await server.staff.get(ticket);
  await server.staff.must(`${ticket}/reply`, { body: 'My colleague takes over.' });
  expect([await views(), await listed('/tickets')]).toEqual([[[ticket], [], []], []]);
  await server.staff.must(`${ticket}/reply`, { ownerId: colleague.id });
  await server.staff.must(`${ticket}/reply`, { body: 'Goodbye' });
  expect([await views(), await listed('/tickets')]).toEqual([[[], [ticket], []], [ticket]]);
  await colleague.get(ticket);
  expect(await listed('/tickets')).toEqual([]);
});

test('Mine is every open case of hers, with what needs attention first, and each tab has its count', async () => {
  const tickets = [];
  for (const subject of ['Parked matter', 'Answered matter', 'Ended matter']) {
    tickets.push(await write({ subject }));
    await server.staff.must(`${tickets.at(-1)}/reply`, { body: 'Hello' });
  }
  await her.get(`${tickets[1]}/messages`);
  await her.post(`${tickets[1]}/messages`, { body: 'Thanks' });
  await server.staff.must(`${tickets[2]}/status`, { status: 'Resolved', outcome: 'Other' });
  await server.staff.must(`${tickets[0]}/triage`, { title: 'In English', problems: 'Debt' });
  expect(await listed('/tickets?view=mine')).toEqual([tickets[1], tickets[0]]);
  const page = await words('/tickets?view=mine');
  expect(page).toMatch(/Needs attention 1 Mine 2 Unassigned 0 Parked 1 Resolved 1/);
  expect(page).toMatch(/2 Answered matter.*Indonesian From her, .* Read Now/);
  expect(page).toMatch(/1 In English.*In debt Indonesian From us, .* Not read 19 Jun 2027/);
  expect((await her.get(tickets[0])).text).not.toMatch(/In English|Debt/);
});

test('one Send carries a reply, a note, the owner and the day, or none of them', async () => {
  const colleague = await addCaseworker(server, 'Second');
  const ticket = await write();
  const all = { body: 'Hello', note: 'Rang the agency', ownerId: colleague.id };
  const refused = await server.staff.post(`${ticket}/reply`, { ...all, followUpOn: '2026-06-20' });
  expect(refused.text).toMatch(/Hello.*Rang the agency.*Check the year/s);
  expect([await server.rows('ticketMessages'), await server.rows('ticketNotes')]).toEqual([[], []]);
  expect((await server.staff.post(`${ticket}/reply`)).status).toBe(422);

  await server.staff.must(`${ticket}/reply`, { ...all, followUpOn: '2027-06-30' });
  expect(await server.rows('ticketMessages')).toMatchObject([{ body: 'Hello' }]);
  expect(await server.rows('ticketNotes')).toMatchObject([{ body: 'Rang the agency' }]);
  expect(await server.rows('tickets')).toMatchObject([
    { ownerId: colleague.id, parkedUntil: '2027-06-30' },
  ]);
});

test('the outcome is asked for on resolving, and outlasts her thanks', async () => {
  const ticket = await write();
  const unasked = await server.staff.post(`${ticket}/status`, { status: 'Resolved' });
  expect(unasked.text).toContain('Choose how it ended.');
  await server.staff.must(`${ticket}/status`, { status: 'Resolved', outcome: 'Pay recovered' });
  await her.post(`${ticket}/messages`, { body: 'Thank you' });
  await server.staff.must(`${ticket}/reply`, { body: 'You are welcome' });
  expect(await server.rows('tickets')).toMatchObject([{ outcome: 'Pay recovered' }]);
});

test('a case shows who reads her language, and goes to one of them in one tap', async () => {
  const [reader, other] = [
    await addCaseworker(server, 'Reader'),
    await addCaseworker(server, 'No'),
  ];
  await reader.must('/account/languages', { languages: ['id', 'my'] });
  await other.must('/account/languages', { languages: ['ta'] });
  const ticket = await write();
  expect((await words(ticket)).match(/Hand over to \w+/g)).toEqual(['Hand over to Reader']);
  await server.staff.must(`${ticket}/hand-over`, { recordId: reader.id });
  expect(await listed('/tickets?view=mine', reader)).toEqual([ticket]);
});

test('a neighbour’s report needs no name or number, and is joined to a record later', async () => {
  const report = { ...TICKET, about: 'Block 5, red shirt', problems: ['', 'LockedIn'] };
  const ticket = `/tickets/${await server.staff.must('/tickets', report)}`;
  expect(await listed('/tickets?view=mine')).toEqual([ticket]);
  expect(await words(ticket)).toContain('Block 5, red shirt');
  await server.staff.must(`${ticket}/reply`, { note: 'Rang the police' });

  const wrong = await server.worker({ fullName: 'Sample Wrong' });
  for (const { id } of [wrong, her]) await server.staff.must(`${ticket}/person`, { profileId: id });
  expect([await listed(`/people/${wrong.id}`), await listed(`/people/${her.id}`)]).toEqual([
    [],
    [ticket],
  ]);
  expect((await her.get('/me/tickets')).body).toEqual([]);
  expect((await server.staff.get(`/people/${wrong.id}/data`)).text).not.toContain('police');
  await server.staff.must(`/people/${her.id}/erase`, { confirmEmail: her.email });
  expect([await server.rows('tickets'), await server.rows('ticketNotes')]).toEqual([[], []]);
});

test('reports count problems, people helped and money, and an erasure changes none of them', async () => {
  const people = [her, ...(await Promise.all([1, 2, 3, 4, 5].map(() => server.worker())))];
  const unanswered = await write({}, people[5]);
  await server.staff.must(`${unanswered}/triage`, { problems: 'NotPaid' });
  for (const [index, person] of [her, ...people.slice(0, 5)].entries()) {
    const ticket = await write({ problems: ['NotPaid', 'Debt'] }, person);
    await server.staff.must(`${ticket}/reply`, { body: 'Hello' });
    const recovered = ['$1,200.50', 'SGD 300'][index] ?? '';
    await server.staff.must(`${ticket}/triage`, { claimed: '2000', recovered });
  }
  const report = async (browser = server.staff) =>
    (await browser.get('/reports.csv?from=2027-06-01&to=2027-06-30')).text;
  const before = await report();
  for (const line of [
    ...['People helped,,,5,', 'claimed (SGD),,,12000,', 'recovered (SGD),,,1500.5,'],
    ...['Not paid,7,', 'In debt,6,', 'Hurt,under 5,'],
  ])
    expect(before).toContain(line);
  for (const { id, email } of [her, people[1]])
    await server.staff.must(`/people/${id}/erase`, { confirmEmail: email });
  expect(await report()).toBe(before);
  expect(await report(await server.staffAs('coordinator'))).not.toMatch(/helped|recovered|debt/i);
});

test('a ticket that is raised to urgent goes to the front', async () => {
  const first = await write();
  server.tick(MINUTE);
  const second = await write({ subject: 'He hit me' });
  await server.staff.must(`${second}/triage`, { urgency: 'Urgent', category: 'Health' });
  expect(await listed('/tickets')).toEqual([second, first]);
  expect((await her.get(second)).body).toMatchObject({ urgency: 'Urgent', category: 'Health' });
});

test('one person’s many tickets leave room on the overview', async () => {
  for (let count = 0; count < 8; count++) await write({ subject: `Matter ${count}` });
  server.tick(MINUTE);
  const others = await write({}, await server.worker());
  expect(await listed('')).toEqual([expect.any(String), others]);
});

test('a ticket returns to the queue on its day to follow up, by the charity’s clock', async () => {
  const ticket = await write();
  await server.staff.must(`${ticket}/reply`, { body: 'We will ask the agency.' });
  for (const followUpOn of ['2026-06-14', '2072-06-14'])
    expect((await server.staff.post(`${ticket}/reply`, { followUpOn })).text).toContain(
      'Check the year',
    );
  await server.staff.must(`${ticket}/reply`, { followUpOn: '2027-06-14' });
  await later(DAY + 12 * HOUR - MINUTE);
  expect(await listed('/tickets')).toEqual([]);
  await later(MINUTE);
  expect(await listed('/tickets')).toEqual([ticket]);
  await server.staff.must(`${ticket}/reply`, { note: 'Called the agency.' });
  expect(await listed('/tickets')).toEqual([ticket]);
  await (await server.staff.form(ticket, `${ticket}/dealt-with`)).send();
  expect(await listed('/tickets')).toEqual([]);
});

test('a reply parks a case for a week, or until tomorrow if it is urgent', async () => {
  const [urgent, normal] = [await write({ urgency: 'Urgent' }), await write({ subject: 'Other' })];
  for (const ticket of [urgent, normal])
    await server.staff.must(`${ticket}/reply`, { body: 'Are you safe?' });
  await later(12 * HOUR - MINUTE);
  expect(await listed('/tickets')).toEqual([]);
  await later(MINUTE);
  expect(await listed('/tickets')).toEqual([urgent]);
  await server.staff.must(`${urgent}/dealt-with`);
  expect(await listed('/tickets')).toEqual([]);
  await later(6 * DAY);
  expect(await listed('/tickets')).toEqual([urgent, normal]);
});

test('an urgent ticket that is resolved on her phone before a reply stays in the queue', async () => {
  const ticket = await write({ urgency: 'Urgent' });
  await server.staff.get(ticket);
  expect((await her.post(`${ticket}/resolve`)).body.status).toBe('Resolved');
  expect(await words('/tickets')).toMatch(/Not taken Urgent Resolved/);
});

test('a case that came by phone reaches her app only when staff choose', async () => {
  const ticket = `/tickets/${await server.staff.must(`/people/${her.id}/tickets`, TICKET)}`;
  const reply = () => server.staff.postBare(`${ticket}/reply`, { body: 'We called the agency.' });
  expect((await reply()).status).toBe(409);
  expect(await listed('/tickets?view=mine')).toEqual([ticket]);
  await server.staff.must(`${ticket}/status`, { status: 'Resolved', outcome: 'Referred on' });
  expect(await listed('/tickets?view=Resolved')).toEqual([ticket]);
  expect([(await her.get('/me/tickets')).body, await her.notices()]).toEqual([[], []]);
  await server.staff.must(`${ticket}/show`);
  await reply();
  expect((await her.get('/me/tickets')).body).toMatchObject([
    { openedByStaff: true, unreadForUser: 1 },
  ]);
});

test('a saved reply is filled in, in her language, and sends nothing', async () => {
  server.ctx.charity.savedReplies = [{ en: 'Are you safe?', id: 'Apakah Anda aman?' }];
  const ticket = await write();
  const form = await server.staff.form(ticket, `${ticket}/reply`);
  const filled = await form.send({ body: 'Halo', savedReply: '0' });
  expect((await her.get(`${ticket}/messages`)).body).toEqual([]);
  await server.staff.formIn(filled, `${ticket}/reply`).send();
  expect((await her.get(`${ticket}/messages`)).body).toMatchObject([
    { body: 'Halo\nApakah Anda aman?' },
  ]);
});

test('a note changes nothing that she can see, and opening a ticket is logged', async () => {
  const ticket = await write();
  const before = (await her.get(ticket)).body;
  server.tick(MINUTE);
  await server.staff.get(ticket);
  await server.staff.must(`${ticket}/reply`, { note: 'Called the agency.' });
  expect((await her.get(ticket)).body).toEqual({ ...before, updatedAt: START });
  expect(await server.rows('staffLog')).toContainEqual(
    expect.objectContaining({ action: 'ticket.open', recordId: before.id, profileId: her.id }),
  );
});

test('a note that is folded away above her last message is still told of', async () => {
  const her = await server.worker();
  const ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  await server.staff.must(`${ticket}/reply`, { body: 'Hello', note: 'For the morning' });
  await server.staff.get(ticket);
  server.tick(1000);
  await her.post(`${ticket}/messages`, { body: 'Thank you' });
  expect((await server.staff.get(ticket)).text).toContain('2 earlier messages, 1 private note');
});
