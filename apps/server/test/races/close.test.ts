import { addDays, addMonths, dayOf, instantAt, monthStartOf } from '@single-shift/rules';
import { Client } from 'pg';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { ORIGINATOR, readZengin } from '../support/month-end.ts';
import { approveAsPlanned } from '../support/pay.ts';
import { query } from '../support/postgres.ts';
import { BANK_ACCOUNT } from '../support/samples.ts';

const WORKERS = 210;
const LAST_MONTH = addMonths(monthStartOf(dayOf(new Date())), -1);

test(
  'a close that is killed halfway and run again pays nobody twice and misses nobody',
  { timeout: 180_000 },
  async () => {
    await using installation = await install('postgres');
    const server = await installation.start();
    const agency = await installation.arranger(server);
    await server.setClockOffset(instantAt(LAST_MONTH).getTime() - Date.now());
    const posting = await agency.addPosting({
      date: addDays(LAST_MONTH, 2),
      slots: WORKERS,
      autoConfirm: 'all',
    });
    const bookings = await Promise.all(
      Array.from({ length: WORKERS }, async (_, number) => {
        const worker = await agency.addWorker();
        await ok(worker.put('/me/bank-account', { ...BANK_ACCOUNT, number: String(number + 1) }));
        return ok(worker.apply(posting));
      }),
    );
    await server.setClockOffset(0);
    await Promise.all(bookings.map((booking) => approveAsPlanned(agency, booking)));
    await ok(agency.staff.put('/staff/originator', ORIGINATOR));
    const month = `/staff/months/${LAST_MONTH.slice(0, 7)}`;

    // Holding one account stops the second batch in the middle of its writes.
    const obstacle = new Client(installation.databaseUrl);
    await obstacle.connect();
    await obstacle.query(`begin; select from bank_accounts where id =
    (select id from bank_accounts order by worker_id offset 150 limit 1) for update`);
    await ok(agency.staff.post(`${month}/close`));
    const waiting =
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    await expect.poll(() => query(installation.databaseUrl, waiting)).toHaveLength(1);
    expect(await ok(agency.staff.get(month))).toMatchObject({
      workersDone: 100,
      workersInAll: WORKERS,
    });
    await server.stop('SIGKILL');
    await obstacle.end();

    const staff = agency.staff.at((await installation.start()).origin);
    const status = async () => (await ok(staff.get(month))).status;
    await expect.poll(status).toBe('closed');
    await ok(staff.post(`${month}/close`));
    await expect.poll(status).toBe('closed');

    const { files } = await ok(staff.get(month));
    const { transfers, totalYen } = readZengin(
      await ok(staff.get(`/staff/bank-files/${files[0].id}/file`)),
    );
    expect(files).toHaveLength(1);
    expect([
      transfers.length,
      new Set(transfers.map(({ number }) => number)).size,
      totalYen,
    ]).toEqual([WORKERS, WORKERS, WORKERS * 7000]);
    expect(await installation.run('check')).toMatchObject({ code: 0 });
  },
);
