import { APPLICATION, PASSWORD } from '../testing/client';
import { wordsOf } from '../testing/forms';
import { serverForEachTest } from '../testing/harness';

const server = serverForEachTest();

test('a repeat is told what the first post was, though the log holds no name', async () => {
  const people = [await server.worker({ fullName: 'Sample Ann' }), await server.worker()];
  for (const her of people) await her.post('/me/membership', APPLICATION);
  const page = `/people/${people[0].id}`;
  const form = await server.staff.form(page, `${page}/approve`);
  await form.send({ andNext: 'on' });
  const { text } = await server.staff.follow(await form.send({ andNext: 'on' }));
  expect(text).toContain('Sample Ann is approved, with the number M00001. This is the next');
  const sealed = (await server.rows('staffLog')).flatMap(
    ({ sealedMessage }) => sealedMessage ?? [],
  );
  expect(sealed.map((bytes) => bytes.includes('Sample Ann'))).toEqual([false]);
});

test('a new password that is sent twice signs in, and its link then serves nobody else', async () => {
  const email = 'caseworker@example.org';
  await server.browser().post('/forgot-password', { email });
  await server.catchUp();
  const [, token] = /#token=(\S+)/.exec((await server.inbox.take(email)).text);
  const typed = { token, password: `new ${PASSWORD}`, repeatedPassword: `new ${PASSWORD}` };
  const form = await server.browser().form('/new-password');
  const clicks = [
    ...(await Promise.all([form.send(typed), form.send(typed)])),
    await form.send(typed),
  ];
  expect(clicks.map(({ location }) => location)).toEqual(['/staff', '/staff', '/staff']);

  const other = { ...typed, password: 'another one 2', repeatedPassword: 'another one 2' };
  const later = [
    await form.send(other),
    await (await server.browser().form('/new-password')).send(typed),
  ];
  expect(later.map(({ status }) => status)).toEqual([422, 422]);
});

test('what was typed in a form that has gone is listed by its labels', async () => {
  const path = `/activities/${await server.staff.activity()}`;
  const form = await server.staff.form(path);
  await server.staff.must(`${path}/cancel`);
  const typed = wordsOf((await form.send({ title_my: 'အက' })).text).split('What you typed')[1];
  expect(typed).toMatch(/Starts 2027.*Burmese title အက/);
  expect(typed).not.toMatch(/_|applyTo|startAt/i);
});
