import { expect, test } from 'vitest';
import { callerAt } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { query } from '../support/postgres.ts';

const PRELOADS = [`${import.meta.dirname}/without-optional-libraries.ts`];

test('by default there are no metrics, and no library is loaded for them, mail or push', async () => {
  await using installation = await install('postgres');
  const server = await installation.start('serve', PRELOADS);

  expect(server.output.join()).not.toContain('Metrics');
  expect((await callerAt(server.origin).get('/ready')).status).toBe(200);
});

test('metrics have a port of their own, and go on when the server is not ready', async () => {
  await using installation = await install('postgres', { METRICS_PORT: '0', LOG_LEVEL: 'silent' });
  const server = await installation.start('serve', PRELOADS);
  const visitor = callerAt(server.origin);
  const [address] = /http:\/\/127\.0\.0\.1:\d+\/metrics/.exec(server.output.join('\n'));
  const scrape = async () => (await fetch(address)).text();
  const readiness = async () => (await visitor.get('/ready')).status;

  await visitor.get('/calendar/hidden/shifts.ics?lat=hidden');
  expect((await visitor.get('/metrics')).status).toBe(404);
  const metrics = await scrape();
  expect(metrics).toMatch(
    /_count\{method="GET",route="\/calendar\/:token\/shifts.ics",status="4\d\d"\} 1/,
  );
  expect(metrics).toContain('_count{method="GET",route="unknown",status="404"} 1');
  expect(metrics).toContain('single_shift_failed_jobs 0');
  expect(metrics).not.toContain('hidden');

  const name = new URL(installation.databaseUrl).pathname.slice(1);
  async function alterDatabase(change: string) {
    const url = process.env.TEST_DATABASE_URL;
    await query(url, `alter database ${name} ${change}`);
    await query(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
  }
  await alterDatabase('allow_connections false');
  await expect.poll(readiness).toBe(503);
  expect(await scrape()).toMatch(/single_shift_failed_jobs nan/i);

  await alterDatabase('set default_transaction_read_only = on');
  await alterDatabase('allow_connections true');
  await expect.poll(async () => (await visitor.get('/health')).status).toBe(200);
  expect(await readiness()).toBe(503);

  await alterDatabase('reset all');
  await expect.poll(readiness).toBe(200);
});
