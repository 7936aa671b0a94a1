import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const MOST_BYTES = 4 * 1024 * 1024;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

/** Two with the same `state` have the same content. */
export interface Source<Content> {
  state: string;
  /** With the state of what it read, which may be newer. */
  read(): Promise<{ state: string; content: Content }>;
}

/**
 * Keeps the bytes of answers under their state. That is read from the database for every request,
 * so an answer is never out of date, whatever another server has written.
 */
export function keptAnswers(): <Content>(
  reply: FastifyReply,
  source: Source<Content>,
  variant: string,
  shape: (content: Content) => Content,
) => Promise<Content> {
  const kept = new Map<string, { plain: Buffer; gzipped?: Buffer }>();
  let bytes = 0;
  return async (reply, source, variant, shape) => {
    let answer = kept.get(variant + source.state);
    if (!answer) {
      const { state, content } = await source.read();
      answer = { plain: Buffer.from(reply.serialize(shape(content)) as string) };
      if ((bytes += answer.plain.length + state.length) > MOST_BYTES) {
        kept.clear();
        bytes = answer.plain.length;
      }
      kept.set(variant + state, answer);
    }
    reply
      .header('content-type', 'application/json; charset=utf-8')
      .header('vary', 'accept-encoding');
    if (!TAKES_GZIP.test(reply.request.headers['accept-encoding'] ?? ''))
      return answer.plain as never;
    reply.header('content-encoding', 'gzip');
    return (answer.gzipped ??= gzipSync(answer.plain)) as never;
  };
}
