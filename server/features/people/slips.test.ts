import { DAY, PASSWORD, TICKET } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { scanAll } from '../../testing/qr-codes';

const server = serverForEachTest();

let coordinator;
beforeEach(async () => {
  coordinator = await server.staffAs('coordinator');
  await coordinator.import(`Name,Phone,Language,Member no,Expiry
Sample Aye,+6590000001,Burmese,1,2027-12-31
Sample Bea <b>,+6590000002,Indonesian,2,2027-12-31
Sample Lapsed,+6590000003,English,3,2026-12-31`);
});

const slipsForm = (view = '') =>
  coordinator.form(`/people/slips?view=${view}&tick=all`, '/people/slips');
const codesIn = async ({ text }) => (await scanAll(text)).map((link) => /code=(\d+)/.exec(link)[1]);
const claim = (code) =>
  server.guest.post('/auth/claim', { code, password: PASSWORD, consent: true });

test('members with no app get slips in their languages, in one logged action that a reload repeats', async () => {
  const form = await slipsForm();
  const [sheet, again] = [await form.send(), await form.send()];
  expect(await scanAll(sheet.text)).toEqual([
    expect.stringMatching(new RegExp(`^${server.url}/code#code=\\d{20}&language=my$`)),
    expect.stringMatching(/&language=id$/),
  ]);
  expect(wordsOf(sheet.text)).toMatch(/Sample Aye.*စကားဝှက်.*Sample Bea <b>.*kata sandi.*11 Jul/);
  const codes = await codesIn(sheet);
  expect(await codesIn(again)).toEqual(codes);
  expect((await server.rows('staffLog')).filter(({ action }) => /slip/.test(action))).toMatchObject(
    [{ summary: 'Slips: 2' }],
  );
  expect(wordsOf((await coordinator.get('/people/slips')).text)).toContain('Nobody here');
  expect(await codesIn(await (await slipsForm('all')).send())).toHaveLength(1);
  expect((await server.bytes()).includes(codes[0])).toBe(false);

  server.tick(30 * DAY - 1);
  expect((await claim(codes[0])).body.profile).toMatchObject({
    fullName: 'Sample Aye',
    language: 'my',
    email: '',
  });
  expect((await claim(codes[0])).status).toBe(422);
  server.tick(1);
  expect((await claim(codes[1])).status).toBe(422);
});

test('nobody is ticked until staff ask for it', async () => {
  expect((await (await coordinator.form('/people/slips')).send()).status).toBe(422);
});

test('someone who has got the app meanwhile gets no slip, since it would open her account', async () => {
  const form = await slipsForm();
  await claim(await coordinator.codeFor(form.fields.person[0]));
  const sheet = await form.send();
  expect([(await codesIn(sheet)).length, wordsOf(sheet.text)]).toEqual([
    1,
    expect.stringContaining('Left out: 1'),
  ]);
  const her = await server.worker();
  expect(await codesIn(await coordinator.postBare('/people/slips', { person: her.id }))).toEqual(
    [],
  );
  expect((await form.send({ person: [] })).status).toBe(422);
});

test('a caseworker is told who printed the slip before she shows a case in that account', async () => {
  const [code] = await codesIn(await (await slipsForm()).send());
  const { id } = (await claim(code)).body.profile;
  const ticket = await server.staff.must(`/people/${id}/tickets`, TICKET);
  expect(wordsOf((await server.staff.get(`/tickets/${ticket}`)).text)).toMatch(
    /signs in as \+6590000001.*Sample coordinator printed a slip/,
  );
});

test('a single code has a QR code too, and leaves her the email that she had', async () => {
  const her = await server.worker();
  const [code] = await codesIn(await server.staff.post(`/people/${her.id}/code`));
  expect((await claim(code)).body.profile).toMatchObject({ id: her.id, email: her.email });
});
