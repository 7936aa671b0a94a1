import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// Up to this size, one call takes less time and memory than a stream.
const COMPRESSED_AT_ONCE_BYTES = 64 * 1024;

/** For the routes of `scope` that are added after it. */
export async function gzipAnswers(scope: FastifyInstance): Promise<void> {
  await scope.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESSED_AT_ONCE_BYTES,
  });
}

export function takesGzip({ headers }: FastifyRequest): boolean {
  return negotiate(headers['accept-encoding'] ?? '', ['gzip']) !== null;
}
