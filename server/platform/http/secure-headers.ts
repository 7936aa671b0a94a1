import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** For HTML: nothing may load unless `allowed` names it. */
export async function secureHeaders(
  scope: FastifyInstance,
  allowed: Record<string, string[]>,
): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        imgSrc: ["'self'"],
        ...allowed,
      },
    },
    // Under helmet's default, no-referrer, browsers post forms with "Origin: null".
    referrerPolicy: { policy: 'same-origin' },
    // The charity's other sites are not ours to force onto https.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
