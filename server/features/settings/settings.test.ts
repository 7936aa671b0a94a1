import { wordsOf } from '../../testing/forms';
import { startServer } from '../../testing/harness';
import { removeFolders } from '../../testing/machine';
import { smallPhoto } from '../../testing/photos';

let server;
let admin;

async function start(options = {}) {
  server = await startServer(options);
  admin = await server.staffAs('admin');
}
async function restart(charity = {}) {
  await server.stop();
  await start({ folder: server.folder, charity });
}

beforeEach(() => start());
afterEach(async () => {
  await server.stop();
  removeFolders();
});

const charity = async () => (await server.guest.get('/charity')).body;
const section = (name) => admin.form('/settings', `/settings?section=${name}`);
const helpline = (at) => admin.form('/settings', `/settings/helplines?at=${at}`);

test('a change is checked, logged and live at once, and a field that is left out stays', async () => {
  const typed = {
    name: ' New name ',
    currency: 'hkd',
    callingCode: '852',
    address: '1 Road',
    address_my: 'လမ်း',
  };
  expect((await (await section('charity')).send(typed)).status).toBe(303);
  await admin.mustBare('/settings', {
    emergencyNumber: '၁၁၂',
    membershipFee: '$12.50',
    keepCasesYears: '3',
  });
  const now = await charity();
  expect(now).toMatchObject({
    name: 'New name',
    currency: 'HKD',
    callingCode: '+852',
    emergencyNumber: '112',
  });
  expect([now.address, now.membershipFee, now.keepCasesYears]).toEqual([
    { en: '1 Road', my: 'လမ်း' },
    12.5,
    undefined,
  ]);
  expect((await server.staff.get('/activities/new')).text).toContain('Fee (HKD)');
  const logged = (await server.rows('staffLog')).flatMap(
    ({ summary }) => summary?.split(', ') ?? [],
  );
  expect(logged.sort().join()).toBe(
    'address,callingCode,currency,emergencyNumber,keepCasesYears,membershipFee,name',
  );
  await (await section('charity')).send({ address: '', address_my: '' });
  expect(await charity()).not.toHaveProperty('address');
});

test.each([
  ['help', { dutyEmail: 'duty' }, 'This must be an email address.'],
  ['help', { emergencyNumber: '' }, 'This must be filled in.'],
  ['help', { replyHours_id: 'Setiap hari' }, 'This must be filled in.'],
  ['members', { termsUrl: 'javascript:alert(1)' }, 'This must be a web address.'],
  ['safety', { keepCasesYears: '2027' }, 'from 1 to 100'],
  ['safety', { keepPeopleYears: 'two' }, 'whole number of years'],
])('%s: %j is refused with its cause, and is kept', async (name, typed, cause) => {
  const before = await server.rows('settings');
  const { status, text } = await (await section(name)).send(typed);
  expect([status, wordsOf(text)]).toEqual([422, expect.stringContaining(cause)]);
  expect(text).toContain(`value="${Object.values(typed)[0]}"`);
  expect(await server.rows('settings')).toEqual(before);
});

test('the file and the page each change only their own keys, also across restarts', async () => {
  await admin.mustBare('/settings', { name: 'From the page', emergencyNumber: '112' });
  await restart();
  expect(await charity()).toMatchObject({ name: 'From the page', emergencyNumber: '112' });
  await restart({ emergencyNumber: '995', callingCode: '+65' });
  expect(await charity()).toMatchObject({
    name: 'From the page',
    emergencyNumber: '995',
    callingCode: '+65',
  });
  await admin.mustBare('/settings', { emergencyNumber: '112' });
  await restart({ emergencyNumber: '995' });
  expect(await charity()).toMatchObject({ emergencyNumber: '112' });
  expect(await charity()).not.toHaveProperty('callingCode');
});

test('a colleague’s change to another field is not undone', async () => {
  const form = await section('help');
  await admin.mustBare('/settings', { emergencyNumber: '112' });
  const held = await form.send({ dutyEmail: 'night@example.org' });
  expect(held.status).toBe(409);
  await admin.formIn(held, '/settings?section=help').send();
  expect(server.ctx.charity).toMatchObject({
    emergencyNumber: '112',
    dutyEmail: 'night@example.org',
  });
});

test('helplines are added, corrected, put first and removed, and never the wrong one', async () => {
  for (const number of ['1', '2', '3'])
    await admin.must('/settings/helplines', { name: `Line ${number}`, number });
  const numbers = async () => (await charity()).helplines.map(({ number }) => number);
  expect((await (await helpline(0)).send({ kind: 'whatsapp' })).text).toContain(
    'must start with +',
  );
  const stale = await helpline(1);
  await (await helpline(2)).send({ number: '33', name_ta: 'உதவி', first: 'on' });
  expect(await numbers()).toEqual(['33', '1', '2']);
  expect((await stale.send({ remove: 'on' })).status).toBe(409);
  await (await helpline(2)).send({ remove: 'on' });
  expect(await numbers()).toEqual(['33', '1']);
  expect((await server.send('GET', '/', {})).text).toMatch(/tel:33.*உதவி/s);
});

test('a caseworker edits the saved replies', async () => {
  await server.staff.must('/saved-replies', { reply: 'Are you safe?', reply_id: 'Aman?' });
  await (
    await server.staff.form('/saved-replies', '/saved-replies?at=0')
  ).send({ reply: 'Safe now?' });
  expect(server.ctx.charity.savedReplies).toEqual([{ en: 'Safe now?', id: 'Aman?' }]);
});

test('a renamed category carries its activities, picture and past figures, and one in use is only retired', async () => {
  const activity = await server.staff.activity({ category: 'Sport' });
  await (await server.worker()).post(`/activities/${activity}/bookings`);
  await server.guest.get('/activities');
  await admin.must('/settings/categories/rename', { from: 'Sport', to: 'Games' });
  expect(await charity()).toMatchObject({
    categories: ['Social', 'Games'],
    categoryDetails: { Games: { picture: 'sport' } },
  });
  for (const query of ['', '?category=Games'])
    expect((await server.guest.get(`/activities${query}`)).body).toMatchObject([
      { category: 'Games' },
    ]);
  const report = (await admin.get('/reports.csv?from=2027-06-01&to=2027-06-30')).text;
  expect([/Games,1/.test(report), report.includes('Sport')]).toEqual([true, false]);

  await admin.must('/settings/categories', { category: 'Unused' });
  for (const category of ['Games', 'Unused'])
    await admin.mustBare('/settings/categories/edit', { category, remove: 'on' });
  expect((await charity()).categories).toEqual(['Social']);
  expect(wordsOf((await admin.get('/settings')).text)).toContain(
    'kept by their activities: Games.',
  );
  await server.staff.must(`/activities/${activity}`, { title: 'Still editable' });
  expect(
    (await admin.postBare('/settings/categories/edit', { category: 'Social', remove: 'on' }))
      .status,
  ).toBe(409);
  await admin.must('/settings/categories/rename', { from: 'Games', to: 'social' });
  expect((await server.guest.get('/activities')).body).toMatchObject([{ category: 'Social' }]);
});

test('a category that is added in another case takes its old details, so that a restore can read the settings', async () => {
  await restart({ categoryDetails: { Cooking: { picture: 'food' } } });
  await admin.must('/settings/categories', { category: 'cooking' });
  expect(server.ctx.charity.categoryDetails).toEqual({ cooking: { picture: 'food' } });
});

test('a logo is taken from the page, outlasts a restart, and can be removed', async () => {
  const upload = (bytes) => admin.upload('/settings/logo', {}, bytes, 'logo.jpg', 'logo');
  expect((await upload(Buffer.from('Not a picture'))).text).toContain(
    'not a picture that can be read',
  );
  await upload(await smallPhoto());
  await restart();
  expect(
    (await server.guest.get(`/logos/${(await charity()).logoId}`)).headers.get('content-type'),
  ).toBe('image/webp');
  await admin.must('/settings/logo', { remove: 'on' });
  expect(await charity()).not.toHaveProperty('logoId');
});

test('each first step is ticked when it is true, and the list then goes', async () => {
  const toDo = async () => wordsOf((await admin.get('')).text).match(/To do \w+/g) ?? [];
  expect(await toDo()).toHaveLength(6);
  server.inbox.answer = () => 550;
  expect((await admin.post('/settings/test-mail')).text).toContain('refuses mail to this address');
  server.inbox.answer = () => undefined;
  const steps = [
    () => admin.must('/settings/helplines', { name: 'Ours', number: '1' }),
    () => admin.must('/settings/test-mail'),
    async () => {
      const page = await admin.get('/backups/key');
      await admin
        .formIn(page, '/backups/key')
        .send({ ending: /AGE-SECRET-KEY-\w+/.exec(page.text)[0].slice(-6) });
    },
    () => admin.must('/on-call').then(() => admin.must('/on-call/end')),
    async () => admin.admit(await server.worker()),
    () => admin.activity(),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    expect(await toDo()).toHaveLength(5 - index);
  }
  expect((await admin.get('')).text).not.toContain('First steps');
});
