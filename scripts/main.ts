import { delimiter, dirname, join } from 'node:path';
import { benchBrowser } from './commands/bench-browser.ts';
import { bench } from './commands/bench.ts';
import { cli } from './commands/cli.ts';
import { format } from './commands/format.ts';
import { testEverything } from './commands/test-everything.ts';
import {
  testBrowser,
  testInstalls,
  testLong,
  testPhone,
  testServer,
  testStatic,
  testUnit,
} from './commands/test-part.ts';
import { Failure } from './failure.ts';
import { buildPackage } from './package/build-package.ts';
import { interruption } from './process/interruption.ts';
import { installDependencies } from './setup/dependencies.ts';
import { buildWebApps } from './setup/web-builds.ts';

const EXIT_INTERRUPTED = 130;

const commands: Record<string, (args: string[]) => Promise<void>> = {
  cli,
  build: buildWebApps,
  package: buildPackage,
  bench,
  'bench:browser': benchBrowser,
  format,
  test: testEverything,
  'test:static': testStatic,
  'test:unit': testUnit,
  'test:server': testServer,
  'test:mobile': testPhone,
  'test:e2e': testBrowser,
  'test:installs': testInstalls,
  'test:long': testLong,
};

const root = dirname(import.meta.dirname);
process.chdir(root);
Object.assign(process.env, {
  // Every tool must run on this Node, which may not be the one that started npm.
  PATH: [join(root, 'node_modules/.bin'), dirname(process.execPath), process.env.PATH].join(
    delimiter,
  ),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  npm_config_update_notifier: 'false',
});

try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = commands[name];
  if (!command) throw new Failure(`Choose a command: ${Object.keys(commands).join(', ')}.`);
  await installDependencies();
  await command(args);
} catch (error) {
  if (interruption.aborted) {
    console.error('Stopped.');
    process.exitCode = EXIT_INTERRUPTED;
  } else {
    console.error(error instanceof Failure ? error.message : error);
    process.exitCode = 1;
  }
}
