import { once } from 'node:events';
import { request } from 'node:http';

/** A post whose headers the server has, and whose body is left for the test to send, or not. */
export async function startUpload(url, headers) {
  const upload = request(url, {
    method: 'POST',
    agent: false,
    headers: { 'content-type': 'image/jpeg', expect: '100-continue', ...headers },
  });
  upload.on('error', () => undefined);
  const status = new Promise((resolve) =>
    upload.on('response', (answer) => resolve(answer.resume().statusCode)),
  );
  await once(upload, 'continue');
  return Object.assign(upload, { status });
}
