import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Actor } from '../context.ts';
import type { IdempotentRequest } from '../idempotency.ts';
import { invalidField } from '../problem.ts';
import { digest } from '../secrets.ts';

const MAX_KEY_LENGTH = 255;

export const keyHeader = z.looseObject({ 'idempotency-key': z.string().min(1) });

// A quick hash of a password would be easier to crack than the slow one that we keep.
const withoutPassword = (name: string, value: unknown) => (name === 'password' ? undefined : value);

/** Routes under `auth` answer with secrets, which are not stored and so cannot be replayed. */
export function idempotentRequest(
  request: FastifyRequest,
  actor: Actor,
): IdempotentRequest | undefined {
  const key = request.headers['idempotency-key'];
  const applies = request.method === 'POST' && !request.routeOptions.url?.includes('/auth/');
  if (!applies || typeof key !== 'string' || !key || !('id' in actor)) return undefined;

  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField('idempotency-key', { code: 'too_long', maximum: MAX_KEY_LENGTH });
  }
  const body = request.body instanceof Buffer ? digest(request.body) : request.body;
  const fingerprint = digest(JSON.stringify([request.url, body], withoutPassword));
  return { callerId: actor.id, key, fingerprint };
}
