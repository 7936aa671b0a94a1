import { runInThisContext } from 'node:vm';

import { PASSWORD } from '../testing/client';
import { wordsOf } from '../testing/forms';
import { serverForEachTest } from '../testing/harness';
import { smallPhoto } from '../testing/photos';
import { startUpload } from '../testing/uploads';

const server = serverForEachTest();

/** With the key by which a form is one of ours, and so is given back. */
const formOf = (count) => ({
  _key: 'key',
  ...Object.fromEntries(Array.from({ length: count - 1 }, (_, n) => [n.toString(36), 'x'])),
});

test('a form may have 5,000 fields, with a file or without, and one with more is not drawn again', async () => {
  const stranger = server.browser();
  const plain = (count) => stranger.postBare('/activities', formOf(count));
  const withFile = (count) => stranger.uploadBare('/activities', formOf(count - 1), 'A file');
  expect([(await plain(5000)).status, (await withFile(5000)).status]).toEqual([401, 401]);
  for (const { status, text } of [await plain(5001), await withFile(5001), await plain(130_000)]) {
    expect([status, wordsOf(text)]).toEqual([413, expect.stringContaining('5,000 fields')]);
    expect(text.length).toBeLessThan(2000);
  }
});

test('the sign-in form carries no larger form than could have been posted', async () => {
  const pageWith = async (count) => {
    const kept = Buffer.from(JSON.stringify({ title: Array(count).fill('x') })).toString(
      'base64url',
    );
    const typed = { email: 'nobody@example.org', password: PASSWORD, kept };
    return (await server.browser().postBare('/login', typed)).text;
  };
  expect(await pageWith(5000)).toContain('What you typed');
  expect((await pageWith(5001)).length).toBeLessThan(5000);
});

async function hangingUpload() {
  const upload = await startUpload(`${server.url}/staff/import`, {
    origin: server.url,
    cookie: [...server.staff.cookies].map((pair) => pair.join('=')).join('; '),
    'content-type': 'multipart/form-data; boundary=x',
  });
  upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName');
  return upload;
}

test('uploads that hang hold up no colleague, and her own go on once they are dropped', async () => {
  const hanging = [];
  for (let count = 0; count < 4; count++) hanging.push(await hangingUpload());
  const publish = async (staff) =>
    (await staff.upload('/activities', server.activityForm(), await smallPhoto())).status;
  expect(await publish(await server.staffAs('coordinator'))).toBe(303);
  for (const upload of hanging.reverse()) upload.destroy();
  expect(await publish(server.staff)).toBe(303);
});

test('a form whose file gets no turn comes back as it was typed', async () => {
  const form = await server.staff.form('/activities/new', '/activities');
  // The server runs outside the test's sandbox.
  const serverGlobal = runInThisContext('globalThis');
  const { setTimeout: realTimeout } = serverGlobal;
  // The wait for a turn is over at once.
  const timers = jest
    .spyOn(serverGlobal, 'setTimeout')
    .mockImplementation((then, ms, ...rest) => realTimeout(then, ms === 20_000 ? 0 : ms, ...rest));
  const hanging = await hangingUpload();
  await server.staff.get('');
  const typed = { ...form.fields, ...server.activityForm({ title: 'Typed title' }) };
  const back = await server.staff.uploadBare('/activities', typed, await smallPhoto(), 'hall.jpg');
  timers.mockRestore();
  hanging.destroy();
  expect([back.status, await server.rows('activities')]).toEqual([429, []]);
  expect(back.text).toMatch(/Other files are being read.*Typed title.*Choose hall.jpg again/s);
});
