import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startPostgres } from '../../../../scripts/setup/postgres.ts';
import { openEmbedded } from '../../src/platform/db/embedded.ts';
import { connectToPostgres } from '../../src/platform/db/postgres.ts';
import { createLog } from '../../src/platform/log.ts';
import { bearer, callerAt, ok } from '../support/caller.ts';
import { install, type Installation } from '../support/installation.ts';
import { killUnderWrites } from '../support/kills.ts';
import { PASSWORD, uniqueEmail } from '../support/samples.ts';
import { startWriters } from '../support/writers.ts';

// The set-up scripts look for their tools from the project's root.
process.chdir(path.join(import.meta.dirname, '../../../..'));

/** Skips the two minutes for which a job that died with its process waits. `test:long` sits them out. */
async function freeAbandonedJobs({ databaseUrl, dataDir }: Installation) {
  const connection = await (databaseUrl
    ? connectToPostgres(databaseUrl, createLog('error'))
    : openEmbedded(dataDir));
  await sql`update pgboss.job set state = 'retry' where state = 'active'`.execute(connection.db);
  await connection.close();
}

test.for(['embedded', 'postgres'] as const)(
  'kills under writes lose nothing on %s, and jobs resume',
  { timeout: 300_000 },
  async (database) => {
    await using killed = await killUnderWrites(database, 3);
    const { installation, writers } = killed;
    await freeAbandonedJobs(installation);
    await killed.revive();

    await writers.expectNothingLostOrDoubled();
    await expect.poll(writers.mailsMissing).toBe(0);
    expect(await installation.run('check')).toMatchObject({ code: 0 });
  },
);

test(
  'while PostgreSQL restarts, requests are told to come back, and then succeed',
  { timeout: 300_000 },
  async () => {
    await using postgres = await startPostgres('test');
    await using installation = await install('embedded', {
      DATABASE_URL: postgres.url,
      LOG_LEVEL: 'silent',
    });
    const arranger = await installation.arranger(await installation.start());
    await using writers = await startWriters(arranger);
    const { seen } = writers;

    for (const mode of ['fast', 'immediate'] as const) {
      await writers.acknowledgeMore(20);
      await postgres.restart(mode, async () => {
        const before = seen.unavailable.length;
        expect((await arranger.visitor.get('/agency')).body).toMatchObject({
          code: 'unavailable',
          detail: 'The service is briefly unavailable. Try again in a moment.',
        });
        await expect.poll(() => seen.unavailable.length).toBeGreaterThan(before + 5);
      });
    }

    const newestMail = async () => (await ok(arranger.staff.get('/staff/outbox'))).items[0]?.id;
    await writers.acknowledgeMore(3);
    await expect.poll(newestMail).not.toBe(await newestMail());
    await writers.expectNothingLostOrDoubled();
    expect(seen.unanswered).toBe(0);
    expect(new Set(seen.unavailable.map(({ headers }) => headers.get('retry-after')))).toEqual(
      new Set(['2']),
    );
  },
);

test('SIGTERM finishes a request under way, and does not wait for its idle connection', async () => {
  await using installation = await install('postgres');
  const server = await installation.start();
  const request = http.request(`${server.origin}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new http.Agent({ keepAlive: true }),
  });
  await once(request, 'continue');

  let exitCode;
  void server.stop('SIGTERM').then((code) => (exitCode = code));
  const isListening = () =>
    callerAt(server.origin)
      .get('/health')
      .then(Boolean, () => false);
  await expect.poll(isListening).toBe(false);
  request.end(JSON.stringify({ email: uniqueEmail(), password: PASSWORD }));
  const [response] = await once(request, 'response');
  const { token } = await json(response);

  await expect.poll(() => exitCode).toBe(0);
  const { origin } = await installation.start();
  expect((await callerAt(origin, bearer(token)).get('/me')).status).toBe(200);
});
