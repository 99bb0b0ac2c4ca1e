import { runChecks } from '../checks/run-checks.ts';
import { quietCheck, staticChecks } from '../checks/static-checks.ts';
import { browserSuite, phoneSuite, serverSuite, unitSuite } from '../checks/suites.ts';
import { Failure } from '../failure.ts';
import { capture } from '../process/run.ts';
import { workspaceScript } from '../process/workspace-script.ts';
import { prepareChromium } from '../setup/chromium.ts';
import { startPostgres } from '../setup/postgres.ts';
import { buildWebApps } from '../setup/web-builds.ts';

export async function testEverything(args: string[]): Promise<void> {
  if (args.length > 0) {
    throw new Failure('`npm test` takes no arguments. `npm run` lists the commands that do.');
  }
  // First, so that a machine that lacks something hears of it at once, not minutes later.
  const chromiumPath = await prepareChromium();
  await using postgres = await startPostgres('test');

  // The checks that no clock can fail come first and share the cores. The browser tests, which
  // suffer most from a busy machine, have it to themselves.
  await runChecks(
    [
      ...staticChecks(),
      { title: 'Web builds', run: buildWebApps },
      quietCheck('iOS and Android bundles', workspaceScript('apps/mobile', 'bundle')),
    ],
    [
      { title: 'Server tests', run: () => capture(serverSuite(postgres.url)) },
      { title: 'Unit tests', run: () => capture(unitSuite()) },
      { title: 'Phone tests', run: () => capture(phoneSuite()) },
    ],
    [
      {
        title: 'Browser tests',
        async run() {
          // Costs nothing after a good build, and after a bad one keeps stale pages from passing.
          await buildWebApps();
          return capture(browserSuite(chromiumPath));
        },
      },
    ],
  );
}
