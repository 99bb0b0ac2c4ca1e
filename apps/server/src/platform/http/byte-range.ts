import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { failed } from '../problem.ts';
import type { ByteRange } from '../providers.ts';

/** Sets the reply's status and headers for the part of a file that was asked for, and names it. */
export function answerRange(request: FastifyRequest, reply: FastifyReply, size: number): ByteRange {
  const asked = parseRange(size, request.headers.range ?? '', { combine: true });
  if (asked === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw failed({ code: 'range_not_satisfiable' });
  }
  // RFC 9110 lets a server send the whole file for a header that it cannot read, or for many ranges.
  const part = asked !== -2 && asked.type === 'bytes' && asked.length === 1 ? asked[0] : undefined;
  const { start, end } = part ?? { start: 0, end: size - 1 };
  reply.headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 });
  if (part) reply.status(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return { start, end };
}
