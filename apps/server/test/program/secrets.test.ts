import { randomUUID } from 'node:crypto';
import { addMonths, DAY_MS, dayOf, instantAt } from '@single-shift/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callerAt, ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { ORIGINATOR } from '../support/month-end.ts';
import { addPayableWorker, approveAsPlanned, requestPayout, settle } from '../support/pay.ts';
import { exchange, givePoints } from '../support/points.ts';
import { query } from '../support/postgres.ts';
import { BANK_ACCOUNT, PASSWORD, uniqueEmail } from '../support/samples.ts';
import { setUpAuthenticator } from '../support/staff.ts';

const GIFT_CODE = 'MARKEDGIFT42';
const NEW_PASSWORD = 'marked-new-password';
const POSITION = { lat: '35.123456', lng: '139.654321' };

/** With a key on each call, whatever could be stored for a replay is. */
const keyed = () => ({ 'idempotency-key': randomUUID() });

function recordReplies() {
  const replies = [];
  const realFetch = fetch;
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const response = await realFetch(url, request);
    const route = `${request.method} ${new URL(url).pathname.replaceAll(/[\da-f-]{36}/g, ':id')}`;
    const text = await response.clone().text();
    replies.push({ place: response.ok ? route : `the error of ${route}`, text });
    return response;
  });
  onTestFinished(() => spy.mockRestore());
  return replies;
}

async function signInAtTheOffice({ staff, visitor, origin }) {
  const credentials = { email: uniqueEmail(), password: PASSWORD };
  await ok(staff.post('/staff/accounts', { name: '小林', role: 'admin', ...credentials }, keyed()));
  const { secret, recoveryCodes, cookie } = await setUpAuthenticator(visitor, credentials);
  const [recoveryCode] = recoveryCodes;
  await ok(visitor.post('/staff/auth/signin', { ...credentials, code: recoveryCode }));
  const change = { password: PASSWORD, newPassword: NEW_PASSWORD };
  await ok(callerAt(origin, { cookie }).post('/staff/auth/password', change, keyed()));
  return { totpSecret: secret, recoveryCode, cookie: cookie.split('=')[1] };
}

/** One shift of last month is paid the same day, and one through the month's bank file. */
async function getPaid(agency, server, worker) {
  const { staff } = agency;
  const month = addMonths(`${dayOf(new Date()).slice(0, 7)}-01`, -1).slice(0, 7);
  await server.setClockOffset(instantAt(`${month}-20`).getTime() - DAY_MS - Date.now());
  const bookings = [
    await worker.book(await agency.addPosting({ date: `${month}-20` })),
    await worker.book(await agency.addPosting({ date: `${month}-21`, dailyPayOk: false })),
  ];
  await server.setClockOffset(0);
  for (const booking of bookings) await approveAsPlanned(agency, booking);

  const payout = await ok(requestPayout(worker));
  await ok(settle(agency, payout, 'start'));
  await ok(staff.get(`/staff/payouts/${payout.id}/account`));
  await ok(settle(agency, payout, 'paid'));

  await ok(staff.put('/staff/originator', ORIGINATOR));
  await ok(staff.post(`/staff/months/${month}/close`));
  const files = async () => (await ok(staff.get(`/staff/months/${month}`))).files;
  await expect.poll(files).toMatchObject([{ status: 'ready' }]);
  await ok(staff.get(`/staff/bank-files/${(await files())[0].id}/file`));
}

async function getGiftCode({ staff }, worker) {
  await givePoints(staff, worker, 1000);
  // The second is refused, since a code is given out once.
  for (const { id } of [await ok(exchange(worker)), await ok(exchange(worker))])
    await staff.post(`/staff/exchanges/${id}/fulfil`, { code: GIFT_CODE }, keyed());
}

/** Most of these calls are refused, which is when a server is tempted to quote its input. */
async function sendMarkersEverywhere({ visitor, staff }, worker) {
  const markers = {
    ...POSITION,
    password: NEW_PASSWORD,
    code: GIFT_CODE,
    number: BANK_ACCOUNT.number,
  };
  const { paths } = await ok(visitor.get('/openapi.json'));
  for (const [path, operations] of Object.entries(paths)) {
    if (path.includes('signout')) continue;
    const caller = path.startsWith('/staff') ? staff : worker;
    const url = `${path.replaceAll(/\{\w+\}/g, randomUUID())}?${new URLSearchParams(markers)}`;
    for (const method of Object.keys(operations)) {
      const bodies = method === 'get' ? [undefined] : [markers, `${JSON.stringify(markers)},`];
      for (const body of bodies) await caller.send(method.toUpperCase(), url, body, keyed());
    }
  }
  await visitor.get(`/nowhere/${worker.token}?lat=${POSITION.lat}`);
  await worker.get(`/postings/%zz?lat=${POSITION.lat}`);
}

/** PostgreSQL's complaint quotes the row that it refused. */
async function failInTheDatabase(databaseUrl, { visitor }, worker) {
  await query(databaseUrl, 'alter table accounts add constraint planted check (false) not valid');
  const email = uniqueEmail();
  expect((await visitor.post('/auth/signup', { email, password: PASSWORD })).status).toBe(500);
  await query(databaseUrl, 'alter table accounts drop constraint planted');
  await query(databaseUrl, 'alter table venues rename to gone');
  expect(
    (await worker.get(`/postings?category=cafe&${new URLSearchParams(POSITION)}`)).status,
  ).toBe(500);
  await query(databaseUrl, 'alter table gone rename to venues');
  return { refusedRow: email };
}

/** Jobs, replay records, the audit log and the outbox among them. */
async function allTables(databaseUrl) {
  const tables = await query(
    databaseUrl,
    'select relid::regclass as name from pg_stat_user_tables',
  );
  const selects = tables.map(
    ({ name }) => `select 'table ${name}' as place, stored::text as text from only ${name} stored`,
  );
  return query(databaseUrl, selects.join(' union all '));
}

test('no secret reaches the log, an error or any table, and each shows only where it is needed', async () => {
  await using installation = await install('postgres', { LOG_LEVEL: 'debug' });
  const server = await installation.start();
  const agency = await installation.arranger(server);
  const { staff, visitor } = agency;
  const replies = recordReplies();

  const ofStaff = await signInAtTheOffice(agency);
  const worker = await addPayableWorker(agency);
  await agency.addPosting();
  await ok(worker.get(`/postings?${new URLSearchParams(POSITION)}`));
  await getPaid(agency, server, worker);
  await getGiftCode(agency, worker);
  const feed = (await ok(worker.put('/me/calendar-feed'))).path;
  await ok(visitor.get(feed));
  await sendMarkersEverywhere(agency, worker);
  const ofFailures = await failInTheDatabase(installation.databaseUrl, agency, worker);
  await ok(
    worker.post('/auth/password', { password: PASSWORD, newPassword: NEW_PASSWORD }, keyed()),
  );
  const { code } = await ok(
    staff.post('/staff/auth/reset-codes', { workerId: worker.id }, keyed()),
  );
  await ok(visitor.post('/auth/reset', { email: worker.email, code, password: PASSWORD }));
  await server.stop();

  const markers = {
    ...ofStaff,
    ...ofFailures,
    ...POSITION,
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
    token: worker.token,
    feedToken: feed.split('/')[2],
    resetCode: code,
    accountNumber: BANK_ACCOUNT.number,
    giftCode: GIFT_CODE,
    // These two must be found, which shows that the search reads the log and the jobs.
    loggedFailure: 'check constraint \\"planted\\"',
    jobPayload: '""subjectId""',
  };
  const texts = [
    { place: 'the log', text: server.output.join('\n') },
    ...replies,
    ...(await allTables(installation.databaseUrl)),
  ];
  const sightings = Object.entries(markers).flatMap(([name, marker]) =>
    texts
      .filter(
        ({ text }) => text.includes(marker) || text.includes(Buffer.from(marker).toString('hex')),
      )
      .map(({ place }) => `${name} in ${place}`),
  );
  expect([...new Set(sightings)]).toEqual([
    'totpSecret in POST /staff/auth/authenticator',
    'recoveryCode in POST /staff/auth/authenticator',
    'token in POST /auth/signup',
    'feedToken in PUT /me/calendar-feed',
    'resetCode in POST /staff/auth/reset-codes',
    'accountNumber in GET /staff/payouts/:id/account',
    'accountNumber in GET /staff/bank-files/:id/file',
    'giftCode in GET /exchanges',
    'giftCode in GET /me/data',
    'loggedFailure in the log',
    'jobPayload in table pgboss.job_common',
  ]);
});
