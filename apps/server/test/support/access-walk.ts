import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { App } from './app.ts';
import { type Caller, ok } from './caller.ts';
import { addPayableWorker, hoursOn, requestPayout, work } from './pay.ts';
import { CALLERS, expectedCallers } from './role-matrix.ts';
import { PHOTO_FILE } from './samples.ts';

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

/** Calls every route of a server as every kind of caller, and lists what departs from the matrix. */
export async function accessFaults(app: App, http: FastifyInstance): Promise<string[]> {
  const routes: RouteOptions[] = [];
  http.addHook('onRoute', (route) => void routes.push(route));
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  const victim = await addVictim(app);
  const signIn = async () => ({
    visitor: app.visitor,
    worker: await app.addWorker(),
    coordinator: await app.staffAs('coordinator'),
    payroll: await app.staffAs('payroll'),
    admin: await app.staffAs('admin'),
  });
  let callers = await signIn();
  const faults: string[] = [];

  async function walk(method: string, url: string) {
    const name = `${method} ${url}`;
    const call = (caller: Caller, id: string = randomUUID()) =>
      caller
        .at(origin)
        .send(method, url.replace(':side', 'front').replace(/:\w+/g, id), ...inputFor(method, url));

    const expected = expectedCallers(name);
    for (const who of CALLERS) {
      const gotIn = ![401, 403].includes((await call(callers[who])).status);
      if (gotIn !== expected.includes(who))
        faults.push(`${name} ${gotIn ? 'lets in' : 'keeps out'} ${who}`);
    }
    if (url.includes('signout')) callers = await signIn();
    else if (expected.join() === 'worker') await pry(name, url, (id) => call(callers.worker, id));
  }

  async function pry(
    name: string,
    url: string,
    callWith: (id: string) => ReturnType<Caller['get']>,
  ) {
    if (url.includes(':') && !SHARED_SUBJECTS.test(url)) {
      for (const id of victim.ownIds)
        if ((await callWith(id)).status !== 404) faults.push(`${name} lets in another worker`);
    }
    const { text } = await callWith(victim.postingId);
    if (victim.secrets.some((secret) => text.includes(secret)))
      faults.push(`${name} shows another worker's data`);
  }

  for (const { method, url } of routes) {
    for (const each of [method].flat()) if (each !== 'HEAD') await walk(each, url);
  }
  await http.close();
  return [...new Set(faults)];
}
