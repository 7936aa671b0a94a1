import sharp from 'sharp';

import { DAY, PASSWORD } from '../../testing/client';
import { wordsOf } from '../../testing/forms';
import { serverForEachTest } from '../../testing/harness';
import { CAMERA, phonePhoto } from '../../testing/photos';

const server = serverForEachTest();

let photo;
beforeAll(async () => void (photo = await phonePhoto(900, 1600)));

const listed = async () => (await server.guest.get('/activities')).body;

async function newForm(fields = {}) {
  return {
    ...(await server.staff.form('/activities/new', '/activities')).fields,
    ...server.activityForm(fields),
  };
}

test('a photo is turned upright, stripped and made small, once for a whole series', async () => {
  expect(photo.includes(CAMERA)).toBe(true);
  const form = await newForm({ repeatUntil: '2027-06-29' });
  const answers = [
    await server.staff.upload('/activities', form, photo),
    await server.staff.upload('/activities', form, photo),
  ];
  expect(answers[1].location).toBe(answers[0].location);
  const [{ id }, ...others] = await server.rows('pictures');
  expect([(await listed()).map(({ pictureId }) => pictureId), others]).toEqual([[id, id, id], []]);

  for (const [size, most] of [
    ['thumbnail', 10_000],
    ['cover', 60_000],
  ]) {
    const response = await fetch(`${server.url}/api/pictures/${id}/${size}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    expect(bytes.length).toBeLessThanOrEqual(most);
    expect([bytes.includes(CAMERA), (await sharp(bytes).metadata()).exif]).toEqual([
      false,
      undefined,
    ]);
    const [top, , , bottom] = await sharp(bytes).resize(1, 2, { fit: 'fill' }).raw().toBuffer();
    expect(top - bottom).toBeGreaterThan(150);
  }
});

test.each([
  ['words', async () => Buffer.from('Not a picture'), 'not a picture'],
  [
    'a drawing that could name other files',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not a picture',
  ],
  ['half a photo', async () => photo.subarray(0, photo.length / 2), 'damaged'],
  ['an empty file', async () => Buffer.alloc(0), 'not a picture'],
  ['16 MB', async () => Buffer.alloc(16e6), 'the limit is 15 MB'],
  [
    '81 megapixels',
    () =>
      sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    'megapixels',
  ],
])('%s gets its cause, with the form kept', async (_name, file, cause) => {
  const answer = await server.staff.upload(
    '/activities',
    await newForm({ title: 'Typed title' }),
    await file(),
  );
  expect([answer.status, wordsOf(answer.text)]).toEqual([422, expect.stringContaining(cause)]);
  expect([await listed(), await server.rows('pictures')]).toEqual([[], []]);
  await server.staff.formIn(answer, '/activities').send();
  expect(await listed()).toMatchObject([{ title: 'Typed title' }]);
});

test('a photo outlasts a refused form and an edit that does not name it, until it is removed', async () => {
  const refused = await server.staff.upload(
    '/activities',
    await newForm({ capacity: 'many' }),
    photo,
  );
  const { location } = await server.staff.formIn(refused, '/activities').send({ capacity: '5' });
  const path = location.replace('/staff', '');
  await server.staff.mustBare(path, server.activityForm({ startsIn: 9 * DAY }));
  await server.staff.upload(path, (await server.staff.form(path)).fields, '', '');
  await server.travelTo('2027-06-14T04:00Z');
  await server.catchUp();
  expect((await listed())[0].pictureId).toBe((await server.rows('pictures'))[0].id);

  await (await server.staff.form(path)).send({ removePhoto: 'on' });
  await server.catchUp();
  expect([(await listed())[0].pictureId, await server.rows('pictures')]).toEqual([undefined, []]);
  const gone = await server.staff.post(path, server.activityForm({ pictureId: 'gone' }));
  expect([gone.status, gone.text]).toEqual([422, expect.stringContaining('no longer here')]);
});

test('after the session has ended nothing is stored, and the form comes back asking for the photo', async () => {
  const form = await newForm({ title: 'Typed title' });
  server.tick(DAY);
  const signIn = await server.staff.uploadBare('/activities', form, photo, 'garden.jpg');
  expect([signIn.status, await server.rows('pictures')]).toEqual([401, []]);
  const back = await server.staff.follow(
    await server.staff
      .formIn(signIn, '/login')
      .send({ email: 'caseworker@example.org', password: PASSWORD }),
  );
  expect(back.text).toMatch(/Typed title.*Choose garden.jpg again/s);
});

test('a broken upload is a 400', async () => {
  const headers = { origin: server.url, 'content-type': 'multipart/form-data; boundary=x' };
  const body =
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nCut off';
  expect((await server.staff.visit('POST', '/staff/activities', headers, body)).status).toBe(400);
});
