import { EventEmitter, once } from 'node:events';

import Fastify from 'fastify';

import { startUpload } from '../../testing/uploads';
import { uploadTurns } from './upload-turns';

const [SMALL, LARGE] = [512 * 1024, 512 * 1024 + 1];

let app;
let url;
/** Each request says here whether its turn came, and is answered when the test calls back. */
const turns = new EventEmitter();

beforeEach(async () => {
  app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  const takeTurn = uploadTurns(app, 20);
  app.post('/:account', async (request, reply) => {
    const hasTurn = await takeTurn(request, request.params.account);
    await new Promise((answer) => turns.emit('turn', { hasTurn, answer }));
    return reply.send();
  });
  url = await app.listen({ port: 0, host: '127.0.0.1' });
});
afterEach(() => app.close());

async function ask(account, bytes) {
  const turn = once(turns, 'turn');
  const size = bytes ? { 'content-length': bytes } : {};
  const upload = await startUpload(`${url}/${account}`, size);
  return { ...(await turn)[0], upload };
}
const getsTurn = async (account, bytes?) => (await ask(account, bytes)).hasTurn;

test('an account has one turn, which lasts until the answer even if she hangs up', async () => {
  const first = await ask('a', SMALL);
  first.upload.destroy();
  expect([first.hasTurn, await getsTurn('a', SMALL)]).toEqual([true, false]);
  first.answer();
  expect(await getsTurn('a', SMALL)).toBe(true);
});

test('two large files are read at once, and small ones beside them', async () => {
  const first = await ask('a', LARGE);
  expect([await getsTurn('b', LARGE), await getsTurn('c', LARGE)]).toEqual([true, false]);
  expect([await getsTurn('of-unknown-size'), await getsTurn('d', SMALL)]).toEqual([false, true]);
  first.answer();
  expect(await getsTurn('c', LARGE)).toBe(true);
});

test('a hundred small files are read at once', async () => {
  for (let count = 0; count < 100; count++) expect(await getsTurn(count, SMALL)).toBe(true);
  expect(await getsTurn('one-more', SMALL)).toBe(false);
});
