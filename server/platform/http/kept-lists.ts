import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { takesGzip } from './compression';

const MOST_BYTES = { items: 8 * 1024 * 1024, gzipped: 2 * 1024 * 1024 };
/** What is kept holds on to its whole chunk, and most pages pack to less than this. */
const GZIP = { chunkSize: 4096 };

/** A stamp names one item as it is at one time: two with the same stamp have the same content. */
export interface Source<Item> {
  /** In order, with spaces between. */
  stamps: string;
  /** The items with these stamps, each with the stamp that it has by now. Undefined if the list itself may have changed. */
  read(stamps: string[]): Promise<{ stamp: string; item: Item }[] | undefined>;
}

/** Emptied when it is full, since what is still wanted comes back at once. */
class Store<Value extends { length: number }> extends Map<string, Value> {
  private bytes = 0;

  constructor(private readonly mostBytes: number) {
    super();
  }

  keep(key: string, value: Value): Value {
    this.bytes += key.length + value.length;
    if (this.bytes > this.mostBytes) {
      this.clear();
      this.bytes = 0;
    }
    this.set(key, value);
    return value;
  }
}

interface Answer {
  stamps: string;
  /** Each item's JSON. */
  parts: (string | undefined)[];
}

/**
 * For a list whose answer depends only on its address. It keeps each item's JSON under its stamp. The
 * stamps are read after each request has arrived, so no answer is out of date, whichever server wrote.
 */
export function keptLists<Item>(): (
  reply: FastifyReply,
  find: () => Promise<Source<Item>>,
) => Promise<Item[]> {
  const [items, gzipped] = [
    new Store<string>(MOST_BYTES.items),
    new Store<Buffer>(MOST_BYTES.gzipped),
  ];
  const notYetRead = new Map<string, Promise<Answer>>();

  async function assemble(reply: FastifyReply, find: () => Promise<Source<Item>>): Promise<Answer> {
    const source = await find();
    const stamps = source.stamps ? source.stamps.split(' ') : [];
    const parts = stamps.map((stamp) => items.get(stamp));
    const unknown = stamps.filter((_, index) => !parts[index]);
    if (unknown.length === 0) return { stamps: source.stamps, parts };

    const fresh = await source.read(unknown);
    if (!fresh) return assemble(reply, find);
    for (const { stamp, item } of fresh) {
      const [index, json] = [parts.indexOf(undefined), reply.serialize([item]) as string];
      parts[index] = items.keep(stamp, json.slice(1, -1));
      stamps[index] = stamp;
    }
    return { stamps: stamps.join(' '), parts };
  }

  /** Requests for one address that arrive in one turn share one read. */
  async function readSoon(reply: FastifyReply, find: () => Promise<Source<Item>>): Promise<Answer> {
    await nextTurn();
    notYetRead.delete(reply.request.url);
    return assemble(reply, find);
  }

  return async (reply, find) => {
    const { url } = reply.request;
    const reading = notYetRead.get(url) ?? readSoon(reply, find);
    notYetRead.set(url, reading);
    const { stamps, parts } = await reading;
    const json = (): string => `[${parts.join()}]`;
    reply
      .header('content-type', 'application/json; charset=utf-8')
      .header('vary', 'accept-encoding');
    if (!takesGzip(reply.request)) return json() as never;
    reply.header('content-encoding', 'gzip');
    return (gzipped.get(stamps) ?? gzipped.keep(stamps, gzipSync(json(), GZIP))) as never;
  };
}
