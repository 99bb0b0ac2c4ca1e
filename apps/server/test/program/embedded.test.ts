import fs from 'node:fs';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { openEmbedded } from '../../src/platform/db/embedded.ts';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';

test('one process holds the folder, and what it acknowledged survives its death', async () => {
  await using installation = await install('embedded');
  const first = await installation.start();
  const { addVenue, staff } = await installation.arranger(first);
  expect(await installation.run('serve')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another process is using'),
  });

  const venue = await addVenue();
  await first.stop('SIGKILL');
  expect(await installation.run('check')).toMatchObject({ code: 0 });
  const second = await installation.start();

  expect(await ok(staff.at(second.origin).get(`/staff/venues/${venue.id}`))).toEqual(venue);
});

test('a commit is synced to disk, and dead rows are vacuumed', async () => {
  await using installation = await install('embedded');
  fs.mkdirSync(installation.dataDir);
  const connection = await openEmbedded(installation.dataDir);
  const run = async (statement: string) => (await sql.raw(statement).execute(connection.db)).rows;
  const size = () => run("select pg_relation_size('scratch') as bytes");
  await run('create table scratch as select generate_series(1, 1000)');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  await run('delete from scratch');
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();

  expect(await size()).not.toEqual([{ bytes: 0 }]);
  for (const sweep of connection.upkeep) await sweep.run();
  expect(await size()).toEqual([{ bytes: 0 }]);
  await connection.close();
});
