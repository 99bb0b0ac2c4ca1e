import { mayActAs } from '@single-shift/rules';
import type { FastifyRequest } from 'fastify';
import type { Context, SignedIn, StaffActor, WorkerActor } from '../context.ts';
import { failed } from '../problem.ts';
import type { Access } from './route.ts';
import { staffCookie } from './staff-cookie.ts';

export type FindCaller = (
  context: Context,
  token: string,
) => Promise<SignedIn<WorkerActor | StaffActor> | undefined>;

/**
 * Browsers say where a request comes from, and pages cannot forge it. They send `Sec-Fetch-Site`
 * only to secure origins and `Origin` to any. A request with neither is not from a browser.
 */
export function refuseCrossSite({ method, headers, host }: FastifyRequest): void {
  if (method === 'GET' || method === 'HEAD') return;
  const { origin, 'sec-fetch-site': site } = headers;
  const isOwnPage = site ? site === 'same-origin' : !origin || URL.parse(origin)?.host === host;
  if (!isOwnPage) throw failed({ code: 'cross_site_request' });
}

function tokenOf(request: FastifyRequest): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (bearer) return bearer;
  const cookie = request.cookies[staffCookie(request).name];
  if (cookie) refuseCrossSite(request);
  return cookie;
}

function isAllowed(caller: WorkerActor | StaffActor, access: Exclude<Access, 'public'>): boolean {
  if (access === 'worker' || access === 'staff') return caller.kind === access;
  return caller.kind === 'staff' && mayActAs(caller.role, access);
}

/** Sets the request's actor, even one that it turns away, for the log to name. */
export async function admit(
  visitor: Context,
  request: FastifyRequest,
  access: Access,
  findCaller: FindCaller,
): Promise<void> {
  request.actor = visitor.actor;
  if (access === 'public') return;
  const token = tokenOf(request);
  const caller = token && (await findCaller(visitor, token));
  if (!caller) throw failed({ code: 'unauthenticated' });
  request.actor = caller;
  if (!isAllowed(caller, access)) throw failed({ code: 'forbidden' });
}
