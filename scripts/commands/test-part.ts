import { runChecks } from '../checks/run-checks.ts';
import { staticChecks } from '../checks/static-checks.ts';
import {
  browserSuite,
  installSuite,
  phoneSuite,
  serverSuite,
  unitSuite,
} from '../checks/suites.ts';
import { attach } from '../process/run.ts';
import { prepareChromium } from '../setup/chromium.ts';
import { prepareNginx } from '../setup/nginx.ts';
import { startPostgres } from '../setup/postgres.ts';
import { startSeaweedFs } from '../setup/seaweedfs.ts';
import { buildWebApps } from '../setup/web-builds.ts';

export async function testStatic(paths: string[]): Promise<void> {
  await runChecks(staticChecks(paths));
}

export async function testUnit(args: string[]): Promise<void> {
  await attach(unitSuite(args));
}

export async function testServer(args: string[]): Promise<void> {
  await using postgres = await startPostgres('test');
  await attach(serverSuite(postgres.url, args));
}

export async function testPhone(args: string[]): Promise<void> {
  await attach(phoneSuite(args));
}

export async function testBrowser(args: string[]): Promise<void> {
  const chromiumPath = await prepareChromium();
  await buildWebApps();
  await attach(browserSuite(chromiumPath, args));
}

export async function testInstalls(args: string[]): Promise<void> {
  await attach(installSuite(await prepareChromium(), args));
}

/** Arguments choose among the server's long tests. With none, the installs are tested too. */
export async function testLong(args: string[]): Promise<void> {
  await using store = await startSeaweedFs();
  process.env.TEST_S3_URL = store.url;
  process.env.TEST_NGINX = await prepareNginx();
  await testServer(['--project=long', ...args]);
  if (args.length === 0) await testInstalls([]);
}
