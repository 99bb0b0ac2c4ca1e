import { MINUTE_MS } from '@single-shift/rules';
import { afterAll, expect, test } from 'vitest';
import { atOnce, callerAt } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { PASSWORD, uniqueEmail } from '../support/samples.ts';
import { startCluster, tally } from './cluster.ts';

const cluster = await startCluster({ settings: { TRUSTED_PROXIES: 'loopback' } });
afterAll(() => cluster[Symbol.asyncDispose]());

const from = (address: string) => ({ 'x-forwarded-for': address });

/** Spreads calls over both processes. */
const flood = async (count, caller, call) =>
  tally(await atOnce(count, (turn) => call(cluster.via(turn, caller), turn)));

const askForReset = (visitor, address) =>
  visitor.post('/auth/reset-request', { email: uniqueEmail() }, from(address));

test('an address gets 500 sign-ups in 15 minutes, which shuts out no one else', async () => {
  const campus = from('203.0.113.1');
  const { email } = await cluster.addWorker();
  const signUp = (headers) =>
    cluster.visitor.post('/auth/signup', { email: uniqueEmail(), password: PASSWORD }, headers);

  const outcomes = await flood(510, cluster.visitor, (visitor) =>
    visitor.post('/auth/signup', {}, campus),
  );

  expect(outcomes).toEqual({ invalid_input: 500, too_many_attempts: 10 });
  expect(Number((await signUp(campus)).headers.get('retry-after'))).toBeGreaterThan(600);
  expect((await signUp(from('203.0.113.2'))).status).toBe(201);
  const signIn = await cluster.visitor.post('/auth/signin', { email, password: PASSWORD }, campus);
  expect(signIn.status).toBe(200);
  await cluster.servers[0].setClockOffset(15 * MINUTE_MS);
  expect((await signUp(campus)).status).toBe(201);
  await cluster.servers[0].setClockOffset(0);
});

test.for([
  ['forging the start of the header', (turn) => `198.51.100.${turn}, 127.0.0.1, 203.0.113.3`],
  ['moving about an IPv6 network', (turn) => `2001:db8:0:1::${turn + 1}`],
  ['writing IPv4 as IPv6', (turn) => `${turn < 50 ? '::ffff:' : ''}203.0.113.4`],
])('%s gains no reset requests', async ([, addressAt]) => {
  const outcomes = await flood(105, cluster.visitor, (visitor, turn) =>
    askForReset(visitor, addressAt(turn)),
  );
  expect(outcomes).toEqual({ ok: 100, too_many_attempts: 5 });
});

test('guesses at a password are counted across processes', async () => {
  const { email } = await cluster.addWorker();
  const outcomes = await flood(14, cluster.visitor, (visitor) =>
    visitor.post('/auth/signin', { email, password: 'a guess' }, from('203.0.113.5')),
  );
  expect(outcomes).toEqual({ invalid_credentials: 10, too_many_attempts: 4 });
});

test('uploads are counted by account, whatever its address', async () => {
  const [worker, neighbour] = await cluster.addWorkers(2);
  const upload = (caller, turn) =>
    caller.put(`/uploads/id/${worker.id}/front.jpg`, Buffer.from('x'), from(`198.51.100.${turn}`));

  expect(await flood(63, worker, upload)).toMatchObject({ too_many_attempts: 3 });
  expect(await flood(1, neighbour, upload)).toEqual({ not_found: 1 });
});

test('with no proxy declared, a forwarded address is not believed', async () => {
  await using installation = await install('postgres');
  const visitor = callerAt((await installation.start()).origin);
  const guess = { email: uniqueEmail(), password: 'a guess' };

  const guesses = await atOnce(12, (turn) =>
    visitor.post('/auth/signin', guess, from(`198.51.100.${turn}`)),
  );

  expect(tally(guesses)).toEqual({ invalid_credentials: 10, too_many_attempts: 2 });
  expect(tally(await atOnce(105, () => askForReset(visitor, '203.0.113.6')))).toEqual({ ok: 105 });
});
