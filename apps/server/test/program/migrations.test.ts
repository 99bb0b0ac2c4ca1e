import { expect, test } from 'vitest';
import { openSystem } from '../../src/cli/open-system.ts';
import { install } from '../support/installation.ts';
import { query } from '../support/postgres.ts';
import { QUIET_CONFIG } from '../support/template.ts';

test('four starts at once migrate a database once, and a newer one refuses this program', async () => {
  await using installation = await install('postgres');
  const { databaseUrl } = installation;

  // Each has its own connections, and they are closer in time than processes could be.
  const systems = await Promise.all(
    [1, 2, 3, 4].map(() => openSystem({ ...QUIET_CONFIG, databaseUrl })),
  );
  await Promise.all(systems.map((system) => system.close()));
  expect(await query(databaseUrl, 'select from agency')).toHaveLength(1);

  await query(databaseUrl, "insert into kysely_migration values ('999-later', '2099-01-01')");
  expect(await installation.run('serve')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The database is from a newer version.*999-later.*\n$/),
  });
});
