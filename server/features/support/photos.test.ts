import sharp from 'sharp';

import { MAX_TICKET_PHOTOS } from '@contract/limits';

import { DAY, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';
import { CAMERA, phonePhoto, smallPhoto } from '../../testing/photos';

const server = serverForEachTest();

let her;
let ticket;
const send = (bytes, key?) =>
  her.post(`${ticket}/photos`, bytes, {
    'content-type': 'image/jpeg',
    ...(key && { 'idempotency-key': key }),
  });

beforeEach(async () => {
  her = await server.worker();
  ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
});

test('a sideways photo with a place in it arrives upright, small and without it', async () => {
  const original = await phonePhoto();
  expect(original.includes(CAMERA)).toBe(true);
  const photo = `${ticket}/photos/${(await send(original)).body.photoId}`;
  for (const { bytes, headers } of [await her.get(photo), await server.staff.get(photo)]) {
    const { width, height, exif, orientation } = await sharp(bytes).metadata();
    expect([width / height, exif, orientation]).toEqual([3 / 4, undefined, undefined]);
    const redAtTop = (await sharp(bytes).raw().toBuffer())[0];
    expect(redAtTop).toBeGreaterThan(180);
    expect(bytes.length).toBeLessThanOrEqual(400_000);
    expect(headers.get('cache-control')).toBe('no-store');
  }
  const logged = (await server.rows('staffLog')).map(({ action }) => action);
  expect(logged).toContain('photo.open');
});

test('a photo that is sent again is stored once, and what is no photo is refused', async () => {
  const photo = await smallPhoto();
  const [first, again] = await Promise.all([send(photo, 'one-photo'), send(photo, 'one-photo')]);
  expect([first.status, again.body]).toEqual([201, first.body]);
  expect((await send(Buffer.from('A letter'))).status).toBe(422);
  expect((await her.get(`${ticket}/messages`)).body).toHaveLength(1);
  expect(await server.rows('ticketPhotos')).toHaveLength(1);
});

test('a ticket takes so many photos of hers, and words after that', async () => {
  const photo = await smallPhoto();
  for (let count = 0; count < MAX_TICKET_PHOTOS; count++)
    expect((await send(photo, `photo-number-${count}`)).status).toBe(201);
  expect(refusal(await send(photo))).toEqual([409, 'TOO_MANY_PHOTOS']);
  expect((await her.post(`${ticket}/messages`, { body: 'Hello' })).status).toBe(201);
});

test('a caseworker’s photo outlasts a form that comes back, and is hers only once it is sent', async () => {
  const { fields } = await server.staff.form(ticket, `${ticket}/reply`);
  const tooLong = { ...fields, body: 'x'.repeat(5000) };
  const back = await server.staff.upload(`${ticket}/reply`, tooLong, await smallPhoto());
  const form = server.staff.formIn(back, `${ticket}/reply`);
  const photo = `${ticket}/photos/${form.fields.pictureId}`;
  expect([back.status, (await her.get(photo)).status]).toEqual([422, 404]);
  expect((await form.send({ body: '' })).status).toBe(303);
  server.tick(2 * DAY);
  await server.catchUp();
  await her.signInAgain();
  expect((await her.get(photo)).status).toBe(200);
});

test('a photo that was never sent is gone after a day', async () => {
  await server.staff.upload(`${ticket}/reply`, { body: 'x'.repeat(5000) }, await smallPhoto());
  expect(await server.rows('ticketPhotos')).toHaveLength(1);
  server.tick(DAY + 1);
  await server.catchUp();
  expect(await server.rows('ticketPhotos')).toEqual([]);
});
