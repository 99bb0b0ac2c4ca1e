import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { freePort } from '../../../../scripts/setup/free-port.ts';
import type { Caller } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { startMailServer } from '../support/mail-server.ts';
import { startNginx } from '../support/nginx.ts';
import { createDatabase } from '../support/postgres.ts';
import { PUSH_ACCESS_TOKEN, startPushService } from '../support/push-service.ts';
import { createBucket } from '../support/s3.ts';

const FETCH_FROM_STAND_IN = `${import.meta.dirname}/../support/fetch-from-stand-in.ts`;

export type Machines = Awaited<ReturnType<typeof startMachines>>;

/** Two servers behind nginx. They share a database, a bucket and a key, but no folder. */
export async function startMachines() {
  await using resources = new AsyncDisposableStack();
  const [databaseUrl, bucket] = [await createDatabase(), await createBucket()];
  const smtp = resources.use(await startMailServer());
  const expo = resources.use(await startPushService());
  const shared = {
    ...bucket.settings,
    ...smtp.settings,
    DATABASE_URL: databaseUrl,
    DATA_KEY: crypto.randomUUID(),
    TRUSTED_PROXIES: 'loopback',
    PAYOUT_PROVIDER: 'simulated',
    PUSH_PROVIDER: 'expo',
    EXPO_ACCESS_TOKEN: PUSH_ACCESS_TOKEN,
    PUSH_STAND_IN: expo.origin,
  };
  const installations = [];
  for (const port of await Promise.all([freePort(), freePort()]))
    installations.push(resources.use(await install('embedded', { ...shared, PORT: `${port}` })));

  const start = (index: number) => installations[index].start('serve', [FETCH_FROM_STAND_IN]);
  const servers = await Promise.all([start(0), start(1)]);
  const nginx = resources.use(
    await startNginx(
      'several-servers',
      servers.map(({ origin }) => origin),
    ),
  );

  /** Resolves once nginx gives it requests again. */
  async function restart(index: number) {
    servers[index] = await start(index);
    const whoAnswers = async () => {
      await fetch(`${nginx.origin}/ready`);
      return (await nginx.requests()).at(-1).upstream;
    };
    await expect.poll(whoAnswers).toBe(new URL(servers[index].origin).host);
  }

  const { run, arranger } = installations[0];
  const direct = await arranger(servers[0]);
  const parts = { databaseUrl, bucket, smtp, expo, nginx, servers, restart, run, direct };
  return Object.assign(resources.move(), parts);
}

const MOST_TRIES = 50;

/** A client that repeats a request which got no answer, a POST under its first key. */
export function retrying(caller: Caller, onReply: (method: string, isLost: boolean) => void) {
  const sender =
    (method: string) =>
    async (url: string, body?: unknown, headers = {}) => {
      const key = method === 'POST' && { 'idempotency-key': crypto.randomUUID() };
      for (let tries = 1; ; tries++) {
        const reply = await caller
          .send(method, url, body, { ...key, ...headers })
          .catch(() => null);
        const isLost = !reply || reply.status >= 502 || reply.body.code === 'request_in_progress';
        onReply(method, isLost);
        if (!isLost) return reply;
        if (tries === MOST_TRIES) throw new Error(`${method} ${url} was never answered`);
        await sleep(200);
      }
    };
  return { get: sender('GET'), post: sender('POST'), put: sender('PUT') };
}
