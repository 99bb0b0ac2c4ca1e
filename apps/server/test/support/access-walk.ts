import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { mayActAs, STAFF_ROLES } from '@single-shift/rules';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { App } from './app.ts';
import { type Caller, ok } from './caller.ts';
import { addPayableWorker, hoursOn, requestPayout, work } from './pay.ts';
import { PHOTO_FILE } from './samples.ts';

const PUBLIC_API = new Set([
  'GET /health',
  'GET /agency',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /calendar/:token/shifts.ics',
  'GET /videos/:id/file.mp4',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/reset-request',
  'POST /auth/reset',
  'POST /staff/auth/signin',
  'POST /staff/auth/authenticator',
  'POST /staff/auth/authenticator/confirm',
]);
const PUBLIC_PAGES = /^GET \/($|openapi\.json$|(docs|app|office)(\/|$))/;

/** Worker routes whose `:id` names something that every worker may see. */
const SHARED_SUBJECTS = /^\/(postings|training|banks|videos|quizzes|venues)\//;

const ANY_BODY = {
  minutes: 5,
  version: 1,
  sequence: 1,
  body: '.',
  upToId: randomUUID(),
  direction: 'in',
  code: '1',
  asPosted: true,
  kind: 'injury',
  reason: '.',
  ...hoursOn('2027-01-04', '10:00', '15:00'),
};

/** Input that passes every route's validation, so that only its guard can refuse it. */
function inputFor(method: string, url: string): [body?: unknown, headers?: Record<string, string>] {
  if (url.startsWith('/uploads/'))
    return [fs.readFileSync(PHOTO_FILE), { 'content-type': 'image/png' }];
  return method === 'GET' ? [] : [ANY_BODY];
}

/** A worker with something of every kind, and the values that would show a leak of it. */
async function addVictim(app: App) {
  const victim = await addPayableWorker(
    app,
    { holderKana: 'ヒガイ シヤ' },
    { familyName: '被害', phone: '08000009999' },
  );
  const worked = await work(app, victim, { date: '2027-01-04' });
  const payout = await ok(requestPayout(victim));
  const applied = await ok(victim.apply(await app.addPosting({ date: '2027-01-12' })));
  const booked = await victim.book(await app.addPosting({ dayContact: 'for the booked alone' }));
  await ok(victim.put('/me/device-token', { token: 'victim-phone' }));
  await ok(
    app.staff.post(`/staff/workers/${victim.id}/points`, { delta: 7, reason: 'victim-points' }),
  );
  return {
    ownIds: [worked.id, victim.id, applied.id, booked.id],
    postingId: booked.postingId,
    secrets: [
      victim.id,
      victim.email,
      worked.id,
      payout.id,
      'ヒガイ',
      applied.id,
      booked.id,
      '被害',
      '08000009999',
      'for the booked alone',
      'victim-',
    ],
  };
}

/** Calls every route of a server as everyone who should be kept out, and lists what got in. */
export async function accessFaults(app: App, http: FastifyInstance): Promise<string[]> {
  const routes: RouteOptions[] = [];
  http.addHook('onRoute', (route) => void routes.push(route));
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  const victim = await addVictim(app);
  const staff = await Promise.all(
    STAFF_ROLES.map(async (role) => ({ role, caller: await app.staffAs(role) })),
  );
  const faults: string[] = [];

  async function walk(method: string, url: string, access = '') {
    const name = `${method} ${url}`;
    const call = (caller: Caller, id: string = randomUUID()) =>
      caller
        .at(origin)
        .send(method, url.replace(':side', 'front').replace(/:\w+/g, id), ...inputFor(method, url));
    const expectStatus = async (who: string, reply: ReturnType<typeof call>, status: number) => {
      if ((await reply).status !== status) faults.push(`${name} lets in ${who}`);
    };

    if (!access) return void faults.push(`${name} declares no access`);
    if (access === 'public') {
      if (!PUBLIC_API.has(name) && !PUBLIC_PAGES.test(name)) faults.push(`${name} is public`);
      return;
    }
    await expectStatus('a visitor', call(app.visitor), 401);
    for (const { role, caller } of staff) {
      const needed = STAFF_ROLES.find((each) => each === access);
      if (access === 'worker' || (needed && !mayActAs(role, needed)))
        await expectStatus(role, call(caller), 403);
    }

    const stranger = await app.addWorker();
    if (access !== 'worker' || url.startsWith('/staff/'))
      return expectStatus('a worker', call(stranger), 403);
    if (url.includes(':') && !SHARED_SUBJECTS.test(url)) {
      for (const id of victim.ownIds) await expectStatus('another worker', call(stranger, id), 404);
    }
    const { text } = await call(stranger, victim.postingId);
    if (victim.secrets.some((secret) => text.includes(secret)))
      faults.push(`${name} shows another worker's data`);
  }

  for (const { method, url, config } of routes) {
    for (const each of [method].flat()) if (each !== 'HEAD') await walk(each, url, config?.access);
  }
  await http.close();
  return [...new Set(faults)];
}
