import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

export interface TypedBytes {
  type: string;
  bytes: Buffer;
}

/** Safari plays a sound only from a server that gives the part that it asks for. */
export function sendInRanges(reply: FastifyReply, { type, bytes }: TypedBytes): FastifyReply {
  reply.type(type).header('accept-ranges', 'bytes');
  const ranges = parseRange(bytes.length, reply.request.headers.range ?? '');
  const [range, another] = Array.isArray(ranges) ? ranges : [];
  if (!range || another) return reply.send(bytes);
  return reply
    .code(206)
    .header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`)
    .send(bytes.subarray(range.start, range.end + 1));
}
