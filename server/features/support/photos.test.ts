import sharp from 'sharp';

import { MAX_ATTACHMENTS } from '@contract/limits';

import { DAY, HOUR, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';
import { CAMERA, phonePhoto, plainImage, pngClaiming, smallPhoto } from '../../testing/photos';
import { ask, storageOf } from '../../testing/storage';
import { startUpload } from '../../testing/uploads';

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

test('a long screenshot stays wide enough to read', async () => {
  const { photoId } = (await send(await plainImage(1080, 9600).png().toBuffer())).body;
  const { width, height } = await sharp(
    (await her.get(`${ticket}/photos/${photoId}`)).bytes,
  ).metadata();
  expect([width, height]).toEqual([670, 5962]);
});

test('a photo that is sent again is stored once, and what is no photo is refused', async () => {
  const photo = await smallPhoto();
  const [first, again] = await Promise.all([send(photo, 'one-photo'), send(photo, 'one-photo')]);
  expect([first.status, again.body]).toEqual([201, first.body]);
  expect((await send(Buffer.from('A letter'))).status).toBe(422);
  expect((await her.get(`${ticket}/messages`)).body).toHaveLength(1);
  expect(await server.rows('attachments')).toHaveLength(1);
});

const words = async () => [
  (await her.post(`${ticket}/messages`, { body: 'Hello' })).status,
  (await her.post('/me/tickets', TICKET)).status,
];
// Decoding it would give a 422, so any other refusal came first.
const NO_PHOTO = Buffer.from('A letter');

test('a full ticket refuses a photo before decoding it, and still takes a repeat and words', async () => {
  const photo = await smallPhoto();
  for (let count = 0; count < MAX_ATTACHMENTS.photo; count++)
    expect((await send(photo, `photo-number-${count}`)).status).toBe(201);
  expect(refusal(await send(NO_PHOTO))).toEqual([409, 'TOO_MANY_PHOTOS']);
  expect((await send(photo, `photo-number-${MAX_ATTACHMENTS.photo - 1}`)).status).toBe(201);
  expect(await words()).toEqual([201, 201]);
});

test('an account holds 200 photos, on whichever tickets, and words after that', async () => {
  const photo = await smallPhoto();
  const { ticketId, photoId, sentAt } = (await send(photo)).body;
  const rows = Array.from(
    { length: 198 },
    (_, n) => `('m${n}', '${ticketId}', ${n + 2}, 'User', '', '${photoId}', 'photo', '${sentAt}')`,
  );
  await ask(
    await storageOf(server.folder),
    `insert into "ticketMessages" (id, "ticketId", sequence, author, body, "attachmentId", "attachmentKind", "sentAt") values ${rows}`,
  );
  ticket = `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
  expect((await send(photo)).status).toBe(201);
  expect(refusal(await send(NO_PHOTO))).toEqual([409, 'TOO_MANY_PHOTOS']);
  expect(await words()).toEqual([201, 201]);
});

test('an account may try 100 photos an hour, which uses up none of her replies', async () => {
  const photo = await smallPhoto();
  await Promise.all(Array.from({ length: 99 }, () => send(NO_PHOTO)));
  expect([(await send(photo)).status, (await send(photo)).status]).toEqual([201, 429]);
  const replies = Array.from({ length: 300 }, () => her.post(`${ticket}/messages`, { body: 'Hi' }));
  expect(new Set((await Promise.all(replies)).map(({ status }) => status))).toEqual(new Set([201]));
  server.tick(HOUR);
  await her.signInAgain();
  expect((await send(photo)).status).toBe(201);
});

test('a strip of 2,000,000 by 32 is refused from its header, and one line of a payslip is taken', async () => {
  const { status, body } = await send(await pngClaiming(2_000_000, 32));
  expect([status, body.message]).toEqual([422, expect.stringContaining('8,192 pixels across')]);
  expect((await send(await plainImage(1800, 40).jpeg().toBuffer())).status).toBe(201);
});

test('uploads that hang hold up nobody else, and her own go on once they are dropped', async () => {
  const hanging = [];
  for (let count = 0; count < 4; count++) {
    const headers = { authorization: `Bearer ${her.accessToken}`, 'content-length': 9e6 };
    hanging.push(await startUpload(`${server.url}/api${ticket}/photos`, headers));
  }
  const other = await server.worker();
  const { id } = (await other.post('/me/tickets', TICKET)).body;
  for (const photo of [await smallPhoto(), await phonePhoto()])
    expect((await other.post(`/tickets/${id}/photos`, photo)).status).toBe(201);
  expect(await words()).toEqual([201, 201]);
  for (const upload of hanging.reverse()) upload.destroy();
  expect((await send(await smallPhoto())).status).toBe(201);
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
  expect(await server.rows('attachments')).toHaveLength(1);
  server.tick(DAY + 1);
  await server.catchUp();
  expect(await server.rows('attachments')).toEqual([]);
});
