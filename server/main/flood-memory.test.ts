import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { deflateSync } from 'node:zlib';

import { TICKET } from '../testing/client';
import { startCharity } from '../testing/command';
import { removeFolders } from '../testing/machine';
import { plainImage, PNG_HEADER_END, pngChunk } from '../testing/photos';

let server;
beforeEach(async () => void (server = await startCharity()));
afterEach(async () => {
  await server.stop();
  removeFolders();
});

const onLinux = process.platform === 'linux' ? test : test.skip;

function peakMb() {
  const [, kb] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
  return (kb * 1024) / 1e6;
}

onLinux('small files that unpack to gigabytes leave the built server under 400 MB', async () => {
  const her = await server.worker();
  const { id } = (await her.post('/me/tickets', TICKET)).body;
  const send = async (file) => (await her.post(`/tickets/${id}/photos`, file)).status;

  const png = await plainImage(400, 300).png().toBuffer();
  const packed = Buffer.concat([Buffer.from('a\0\0'), deflateSync(Buffer.alloc(7e6, 'a'))]);
  const texts = Array(45).fill(pngChunk('zTXt', packed));
  const withTexts = [png.subarray(0, PNG_HEADER_END), ...texts, png.subarray(PNG_HEADER_END)];
  const strip = await plainImage(2_000_000, 32).png().toBuffer();
  expect([await send(Buffer.concat(withTexts)), await send(strip)]).toEqual([201, 422]);
  expect(peakMb()).toBeLessThan(400);
});

onLinux('what is still sent after a form has been refused is not kept', async () => {
  // A socket, since fetch stops sending once it has its answer.
  const socket = connect(Number(server.env.PORT), '127.0.0.1').resume();
  const send = (text) => new Promise((sent) => socket.write(text, sent));
  await send(
    `POST /staff/activities HTTP/1.1\r\nHost: hub\r\nOrigin: ${server.env.PUBLIC_URL}\r\n` +
      'Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 900000000\r\n\r\n',
  );
  const field = `--x\r\nContent-Disposition: form-data; name="a"\r\n\r\n${'x'.repeat(1e6)}\r\n`;
  for (let count = 0; count < 400; count++) await send(field);
  socket.destroy();
  expect(peakMb()).toBeLessThan(400);
});
