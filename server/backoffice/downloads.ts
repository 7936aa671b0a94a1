import { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { type Context, today } from '../platform/context';
import { log, type LogLine } from './log';

const TYPES = { csv: 'text/csv; charset=utf-8', html: 'text/html; charset=utf-8' };

interface Download extends Pick<LogLine, 'action' | 'recordId' | 'profileId'> {
  /** Ours, never anything that was typed. Today's date is added. */
  name: string;
  type: keyof typeof TYPES;
  content: AsyncIterable<string>;
}

/** Nothing is sent until its line is in the log. */
export async function sendDownload(
  ctx: Context,
  reply: FastifyReply,
  { name, type, content, ...line }: Download,
): Promise<FastifyReply> {
  const staffId = reply.request.staff?.id ?? null;
  await ctx.db.write((trx) => log(trx, { ...line, staffId, at: ctx.now() }));
  return reply
    .type(TYPES[type])
    .header('content-disposition', `attachment; filename="${name}-${today(ctx)}.${type}"`)
    .send(Readable.from(content, { objectMode: false }));
}
