import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { refuseUnknown } from '../errors';
import { takesGzip } from './compression';
import { PUBLIC } from './route-options';
import { secureHeaders } from './secure-headers';

const NAMED_BY_CONTENT = { maxAge: '1y', immutable: true };

const PAGE = 'index.html';

/** What the page holds for a browser in which the app cannot start. */
export interface Fallback {
  draw(): string;
  /** The one script in it, which the page's policy must name. */
  script: string;
}

export async function webApp(
  web: FastifyInstance,
  folder: string,
  fallback: Fallback,
): Promise<void> {
  const scriptHash = createHash('sha256').update(fallback.script).digest('base64');
  await secureHeaders(web, {
    scriptSrc: ["'self'", `'sha256-${scriptHash}'`],
    connectSrc: ["'self'"],
    // A ticket's photos and voice notes come from memory, so that no cache gets them.
    imgSrc: ["'self'", 'data:'],
    mediaSrc: ['blob:', 'data:'],
    manifestSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
  });
  await web.register(staticFiles, { root: folder, serve: false, preCompressed: true });

  web.get<{ Params: { '*': string } }>(
    '/*',
    { ...PUBLIC, exposeHeadRoute: true },
    async (request, reply) => {
      const path = request.params['*'];
      if (/^(api|staff)\b/.test(path) || /[\0\\]|\.\./.test(path)) refuseUnknown();
      reply.header('vary', 'accept-encoding');
      // An address with no file ending is one of the app's screens.
      if (extname(path) && path !== PAGE)
        return reply.sendFile(path, path.startsWith('_expo/') ? NAMED_BY_CONTENT : {});
      const built = await readFile(join(folder, PAGE), 'utf8');
      const page = built.replace('<body>', (body) => body + fallback.draw());
      reply.type('text/html; charset=utf-8').header('cache-control', 'public, max-age=0');
      return takesGzip(request)
        ? reply.header('content-encoding', 'gzip').send(gzipSync(page))
        : page;
    },
  );
}
