import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { takesGzip } from './compression';

const MOST_BYTES = 4 * 1024 * 1024;

/** Two with the same `state` have the same content. */
export interface Source<Content> {
  state: string;
  /** With the state of what it read, which may be newer. */
  read(): Promise<{ state: string; content: Content }>;
}

interface Answer {
  plain: Buffer;
  gzipped?: Buffer;
}

/**
 * For a route whose answer depends only on its address. It keeps the bytes under their state, which
 * is read after each request has arrived, so no answer is out of date, whichever server wrote.
 */
export function keptAnswers<Content>(): (
  reply: FastifyReply,
  find: () => Promise<Source<Content>>,
) => Promise<Content> {
  const kept = new Map<string, Answer & { state: string }>();
  const notYetRead = new Map<string, Promise<Answer>>();
  let bytes = 0;

  /** Requests that arrive in one turn share one read. */
  async function readSoon(
    reply: FastifyReply,
    find: () => Promise<Source<Content>>,
  ): Promise<Answer> {
    const { url } = reply.request;
    await nextTurn();
    notYetRead.delete(url);
    const source = await find();
    const known = kept.get(url);
    if (known?.state === source.state) return known;
    const { state, content } = await source.read();
    const answer = { state, plain: Buffer.from(reply.serialize(content) as string) };
    if ((bytes += url.length + state.length + answer.plain.length) > MOST_BYTES) {
      kept.clear();
      bytes = 0;
    }
    kept.set(url, answer);
    return answer;
  }

  return async (reply, find) => {
    const { url } = reply.request;
    const reading = notYetRead.get(url) ?? readSoon(reply, find);
    notYetRead.set(url, reading);
    const answer = await reading;
    reply
      .header('content-type', 'application/json; charset=utf-8')
      .header('vary', 'accept-encoding');
    if (!takesGzip(reply.request)) return answer.plain as never;
    reply.header('content-encoding', 'gzip');
    return (answer.gzipped ??= gzipSync(answer.plain)) as never;
  };
}
