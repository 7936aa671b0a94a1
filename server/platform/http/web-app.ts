import { extname } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { refuseUnknown } from '../errors';
import { PUBLIC } from './route-options';
import { secureHeaders } from './secure-headers';

const NAMED_BY_CONTENT = { maxAge: '1y', immutable: true };

export async function webApp(web: FastifyInstance, folder: string): Promise<void> {
  await secureHeaders(web, {
    scriptSrc: ["'self'"],
    connectSrc: ["'self'"],
    // A ticket's photo is shown from memory, so that no cache gets it.
    imgSrc: ["'self'", 'data:'],
    manifestSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
  });
  await web.register(staticFiles, { root: folder, serve: false, preCompressed: true });

  web.get<{ Params: { '*': string } }>(
    '/*',
    { ...PUBLIC, exposeHeadRoute: true },
    (request, reply) => {
      const path = request.params['*'];
      if (/^(api|staff)\b/.test(path) || /[\0\\]|\.\./.test(path)) refuseUnknown();
      reply.header('vary', 'accept-encoding');
      // An address with no file ending is one of the app's screens.
      if (!extname(path)) return reply.sendFile('index.html');
      return reply.sendFile(path, path.startsWith('_expo/') ? NAMED_BY_CONTENT : {});
    },
  );
}
