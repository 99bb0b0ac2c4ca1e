import { transcode } from 'node:buffer';
import type { Readable } from 'node:stream';
import { fields, type StaffRole } from '@single-shift/rules';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor, Context, SignedIn, StaffActor, WorkerActor } from '../context.ts';

/** Who may call a route. `staff` is any role, and a role includes admins. */
export type Access = 'public' | 'worker' | 'staff' | StaffRole;

type Caller<A extends Access> = A extends 'public'
  ? Actor
  : A extends 'worker'
    ? SignedIn<WorkerActor>
    : SignedIn<StaffActor>;

/** A reply that is already JSON. Whatever wrote it must have kept to the route's schema. */
export class WrittenJson {
  readonly bytes: Buffer;
  constructor(text: string) {
    // For Japanese, this is three times as quick as leaving the encoding to the socket.
    this.bytes = transcode(Buffer.from(text, 'utf16le'), 'utf16le', 'utf8');
  }
}

export interface HttpCall {
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<
  A extends Access = Access,
  Params extends z.ZodType = z.ZodType,
  Query extends z.ZodType = z.ZodType,
  Body extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: A;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body is a file of at most this size, under any content type. */
  uploadMegabytes?: number;
  /** The reply is a file of this type, and not JSON. */
  replyType?: string;
  /** The request moves money, so it is refused without an `Idempotency-Key`. */
  needsKey?: boolean;
  /** How often one account, or one visitor's address, may call it in 15 minutes. Costs a query. */
  callLimit?: number;
  /** Only what this names leaves the server. */
  reply: Reply;
  status?: 201 | 202;
  handle(
    context: Context<Caller<A>>,
    input: {
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      http: HttpCall;
    },
  ): Promise<z.input<Reply> | WrittenJson>;
}

/** Ties a handler's types to its schemas. */
export const route = <
  A extends Access,
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Reply extends z.ZodType,
>(
  definition: Route<A, Params, Query, Body, Reply>,
): Route => definition;

export const idParams = z.object({ id: fields.id });

export const emptyReply = z.object({});

/** The reply of an action that has nothing to report. */
export const done = () => ({});

const BINARY = { type: 'string', format: 'binary' };
export const uploadedBytes = z.instanceof(Buffer).meta(BINARY);
export const fileBytes = z.custom<Buffer | Readable>().meta(BINARY);

/** Makes a browser save the reply. The name is ours, and never a user's text. */
export function saveAs({ reply }: HttpCall, name: string): void {
  reply.header('content-disposition', `attachment; filename="${name}"`);
}
