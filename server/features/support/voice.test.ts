import { MAX_ATTACHMENTS, VOICE_NOTE } from '@contract/limits';

import { HOUR, PIN, TICKET } from '../../testing/client';
import { refusal, serverForEachTest } from '../../testing/harness';
import { smallPhoto } from '../../testing/photos';
import { RECORDING_STARTS, sampleRecording } from '../../testing/recordings';

const server = serverForEachTest();
const RECORDING = sampleRecording();

let her;
let ticket;
const open = async () => `/tickets/${(await her.post('/me/tickets', TICKET)).body.id}`;
const send = (bytes = RECORDING, query = '', headers?) =>
  her.post(`${ticket}/voice${query}`, bytes, headers);

beforeEach(async () => {
  her = await server.worker();
  ticket = await open();
});

test.each(Object.entries(RECORDING_STARTS))(
  '%s comes back as it was sent, to both sides',
  async (type, start) => {
    const recording = Buffer.concat([start, Buffer.alloc(3000, 7)]);
    const { status, body } = await send(recording, '?seconds=120.6');
    expect([status, body.seconds, body.photoId]).toEqual([201, 120, undefined]);
    for (const side of [her, server.staff]) {
      const { bytes, headers } = await side.get(`${ticket}/voice/${body.voiceId}`);
      expect([
        bytes.equals(recording),
        headers.get('content-type'),
        headers.get('cache-control'),
      ]).toEqual([true, type, 'no-store']);
      expect((await side.get(`${ticket}/photos/${body.voiceId}`)).status).toBe(404);
    }
    expect((await server.rows('staffLog')).map(({ action }) => action)).toContain('voice.open');
    expect((await server.staff.get(ticket)).text).toMatch(/<audio controls="" preload="none"/);
  },
);

test('a player gets the part that it asks for', async () => {
  const address = `/staff${ticket}/voice/${(await send()).body.voiceId}`;
  const part = (range) => server.staff.visit('GET', address, { range });
  const { status, text, headers } = await part('bytes=0-1');
  expect([status, text, headers.get('content-range')]).toEqual([
    206,
    'RI',
    `bytes 0-1/${RECORDING.length}`,
  ]);
  expect((await part('pages=many')).bytes).toEqual(RECORDING);
});

test('what is no recording, or is too large, is refused, and a repeat is stored once', async () => {
  const cutOff = RECORDING_STARTS['audio/webm'].subarray(0, 6);
  for (const bytes of [
    Buffer.from('<script>'),
    Buffer.from('#!AMR\n...'),
    Buffer.alloc(0),
    cutOff,
    await smallPhoto(),
  ])
    expect(refusal(await send(bytes))).toEqual([422, { voice: 'INVALID' }]);
  const padded = (length) => Buffer.concat([RECORDING], length);
  expect(refusal(await send(padded(VOICE_NOTE.bytes + 1)))).toEqual([413, 'TOO_LARGE']);
  const once = () => send(padded(VOICE_NOTE.bytes), '', { 'idempotency-key': 'one-note' });
  const [first, again] = await Promise.all([once(), once()]);
  expect([first.status, again.body]).toEqual([201, first.body]);
  expect(await server.rows('attachments')).toHaveLength(1);
});

test('a ticket that is full of voice notes still takes a photo and words', async () => {
  for (let count = 0; count < MAX_ATTACHMENTS.voice; count++)
    expect((await send()).status).toBe(201);
  expect(refusal(await send())).toEqual([409, 'TOO_MANY_VOICE_NOTES']);
  expect((await her.post(`${ticket}/photos`, await smallPhoto())).status).toBe(201);
  expect((await her.post(`${ticket}/messages`, { body: 'Hello' })).status).toBe(201);
});

test('a ticket that is sent locked takes attachments for an hour, and gives nothing back', async () => {
  await her.put('/me/pin', { pin: PIN });
  const LOCKED = [403, 'PIN_REQUIRED'];
  expect(refusal(await send())).toEqual(LOCKED);
  ticket = await open();
  const { voiceId } = (await send()).body;
  expect((await her.post(`${ticket}/photos`, await smallPhoto())).status).toBe(201);
  expect(refusal(await her.get(`${ticket}/voice/${voiceId}`))).toEqual(LOCKED);
  expect(refusal(await her.post(`${ticket}/messages`, { phrase: 'IAmSafe' }))).toEqual(LOCKED);
  await server.travelTo(Date.parse(server.ctx.now()) + HOUR, her);
  expect(refusal(await send())).toEqual(LOCKED);
});

test('a caseworker’s voice note and photo outlast a form that comes back, and go together', async () => {
  const { fields } = await server.staff.form(ticket, `${ticket}/reply`);
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...fields, body: 'x'.repeat(5000), seconds: '7' }))
    if (!['voice', 'photo'].includes(name)) body.append(name, value);
  body.append('photo', new Blob([await smallPhoto()]), 'photo.jpg');
  body.append('voice', new Blob([RECORDING]), 'Recording');
  const back = await server.staff.visit(
    'POST',
    `/staff${ticket}/reply`,
    { origin: server.url },
    body,
  );
  const form = server.staff.formIn(back, `${ticket}/reply`);
  const voice = `${ticket}/voice/${form.fields.voiceId}`;
  expect([back.status, (await her.get(voice)).status]).toEqual([422, 404]);
  await form.send({ body: '' });
  expect((await her.get(`${ticket}/messages`)).body).toMatchObject([
    { photoId: form.fields.pictureId },
    { voiceId: form.fields.voiceId, seconds: 7, author: 'Staff' },
  ]);
  expect((await her.get(voice)).bytes).toEqual(RECORDING);
});

test('a caseworker’s file that is no recording is refused with the cause, and her words are kept', async () => {
  const back = await server.staff.upload(
    `${ticket}/reply`,
    { body: 'Listen' },
    Buffer.from('#!AMR\n'),
    'note.amr',
    'voice',
  );
  expect([back.status, back.text]).toEqual([
    422,
    expect.stringMatching(/Listen.*not a recording/s),
  ]);
});
