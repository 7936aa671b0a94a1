import { CHARITY, DAY, HOUR, MINUTE, PASSWORD, TICKET } from '../../testing/client';
import { serverForEachTest, START } from '../../testing/harness';
import { addStaff } from '../team/service';

const server = serverForEachTest();

let her;
beforeEach(async () => void (her = await server.worker({ language: 'id' })));

async function write(fields = {}, person = her) {
  return `/tickets/${(await person.post('/me/tickets', { ...TICKET, ...fields })).body.id}`;
}

async function listed(page, browser = server.staff) {
  const links = (await browser.get(page)).text.matchAll(/href="\/staff(\/tickets\/[^"]+)"/g);
  return [...links].map(([, path]) => path);
}

async function later(ms) {
  await server.travelTo(Date.parse(server.ctx.now()) + ms, her);
  await server.catchUp();
}

test('whoever first replies takes the ticket, signs with a first name, and can hand it over', async () => {
  const account = { email: 'second@example.org', name: 'Second Sample', password: PASSWORD };
  const ownerId = await addStaff(server.ctx.db, { ...account, role: 'caseworker' });
  const colleague = server.browser();
  await colleague.signIn(account.email);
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
  expect(await views()).toEqual([[], [], []]);
  await server.staff.must(`${ticket}/triage`, { ownerId });
  expect(await views()).toEqual([[], [ticket], []]);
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
    expect((await server.staff.post(`${ticket}/triage`, { followUpOn })).text).toContain(
      'Check the year',
    );
  await server.staff.must(`${ticket}/triage`, { followUpOn: '2027-06-14' });
  await later(DAY + 12 * HOUR - MINUTE);
  expect(await listed('/tickets')).toEqual([]);
  await later(MINUTE);
  expect(await listed('/tickets')).toEqual([ticket]);
  await server.staff.must(`${ticket}/note`, { body: 'Called the agency.' });
  expect(await listed('/tickets')).toEqual([ticket]);
  await (await server.staff.form(ticket, `${ticket}/dealt-with`)).send();
  expect(await listed('/tickets')).toEqual([]);
});

test('an urgent ticket that she leaves unanswered for a day returns by itself', async () => {
  const [urgent, normal] = [await write({ urgency: 'Urgent' }), await write({ subject: 'Other' })];
  for (const ticket of [urgent, normal]) {
    await server.staff.get(ticket);
    await server.staff.must(`${ticket}/reply`, { body: 'Are you safe?' });
  }
  await later(DAY - MINUTE);
  expect(await listed('/tickets')).toEqual([]);
  await later(MINUTE);
  expect(await listed('/tickets')).toEqual([urgent]);
  await server.staff.must(`${urgent}/dealt-with`);
  expect(await listed('/tickets')).toEqual([]);
  await later(DAY);
  expect(await listed('/tickets')).toEqual([urgent]);
});

test('an urgent ticket that is resolved on her phone before a reply stays in the queue', async () => {
  const ticket = await write({ urgency: 'Urgent' });
  await server.staff.get(ticket);
  expect((await her.post(`${ticket}/resolve`)).body.status).toBe('Resolved');
  expect((await server.staff.get('/tickets')).text).toContain('Resolved on her phone');
});

test('a ticket escalates half an hour after it came, whenever the last mail went', async () => {
  server.ctx.charity.escalationEmail = 'manager@example.org';
  const first = await write({ urgency: 'Urgent' });
  await later(MINUTE);
  await write({ urgency: 'Urgent', subject: 'Second' });
  await later(14 * MINUTE);
  await server.staff.get(first);
  const escalations = () => server.inbox.mails.filter(({ to }) => to.startsWith('manager')).length;
  await later(15 * MINUTE);
  expect(escalations()).toBe(0);
  await later(MINUTE);
  await later(MINUTE);
  expect(escalations()).toBe(1);
});

test('alerts repeat as one mail, escalate from half an hour, and stop once seen', async () => {
  server.ctx.charity.escalationEmail = 'manager@example.org';
  const tickets = [
    await write({ urgency: 'Urgent' }),
    await write({ urgency: 'Urgent' }, await server.worker()),
  ];
  const mailAfter = async (minutes) => {
    await later(minutes * MINUTE);
    const mails = server.inbox.mails.splice(0);
    expect(JSON.stringify(mails)).not.toMatch(/salary|Sample Worker/);
    return mails.map(({ to, subject }) => `${to} ${subject}`).sort();
  };
  // Gathered into one, if the second came before the first had gone.
  expect(await mailAfter(0)).not.toEqual([]);
  expect(await mailAfter(14)).toEqual([]);
  expect(await mailAfter(1)).toEqual([`${CHARITY.dutyEmail} 2 urgent tickets are still waiting`]);
  await server.staff.get(tickets[0]);
  expect(await mailAfter(15)).toEqual([
    `${CHARITY.dutyEmail} An urgent ticket is still waiting`,
    'manager@example.org An urgent ticket is still waiting',
  ]);
  await server.staff.get(tickets[1]);
  expect(await mailAfter(15)).toEqual([]);
});

test('a case that came by phone reaches her app only when staff choose', async () => {
  const ticket = `/tickets/${await server.staff.must(`/people/${her.id}/tickets`, TICKET)}`;
  const reply = () => server.staff.postBare(`${ticket}/reply`, { body: 'We called the agency.' });
  expect((await reply()).status).toBe(409);
  expect(await listed('/tickets?view=mine')).toEqual([ticket]);
  await (await server.staff.form(ticket, `${ticket}/status`)).send({ outcome: 'Referred on' });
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
  await server.staff.must(`${ticket}/note`, { body: 'Called the agency.' });
  expect((await her.get(ticket)).body).toEqual({ ...before, updatedAt: START });
  expect(await server.rows('staffLog')).toContainEqual(
    expect.objectContaining({ action: 'ticket.open', recordId: before.id, profileId: her.id }),
  );
});
