import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chown, mkdir, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Failure } from '../failure.ts';
import { capture } from '../process/run.ts';
import { withProgress } from '../progress.ts';
import { freePort, LOOPBACK } from './free-port.ts';
import { preparePostgresPrograms } from './postgres-programs.ts';

/** Tests trade durability for speed. The benchmark runs as a real installation would. */
const SETTINGS = {
  test: ['max_connections=200', 'fsync=off', 'full_page_writes=off'],
  bench: ['max_connections=200', 'shared_buffers=3GB'],
};

export interface Postgres extends AsyncDisposable {
  /** Connects as the superuser. */
  url: string;
  /** The folder of its programs, such as pgbench. */
  programs: string;
  /** Keeps it down while `meanwhile` runs. `immediate` is a crash, which it must recover from. */
  restart(mode: 'fast' | 'immediate', meanwhile: () => Promise<void>): Promise<void>;
}

/** Starts PostgreSQL on loopback. Disposing of it stops it, and deletes the data of a test. */
export async function startPostgres(purpose: keyof typeof SETTINGS): Promise<Postgres> {
  const { folder: programs, user } = await preparePostgresPrograms();
  await using cleanUp = new AsyncDisposableStack();

  // Root's own folders may be closed to the user who runs the server.
  const folder =
    purpose === 'bench'
      ? await keptFolder(user ? '/var/lib' : '.tools')
      : cleanUp.use(
          await mkdtempDisposable(join(user ? '/tmp' : tmpdir(), 'single-shift-postgres-')),
        ).path;
  const isNew = !existsSync(join(folder, 'data'));
  if (isNew) await writeFile(join(folder, 'password'), randomUUID());
  const password = await readFile(join(folder, 'password'), 'utf8');
  if (user) {
    for (const path of [folder, join(folder, 'password')]) await chown(path, user.uid, user.gid);
  }

  const run = (program: string, ...args: string[]) =>
    capture({
      argv: [join(programs, program), '--pgdata=data', ...args],
      cwd: folder,
      env: { LC_ALL: 'C' },
      user,
      // Each takes a moment, and a server caught half started could not be stopped.
      uninterruptible: true,
    });

  const port = await freePort();
  const settings = [
    `listen_addresses=${LOOPBACK}`,
    `port=${port}`,
    'unix_socket_directories=',
    ...SETTINGS[purpose],
  ];
  async function start(): Promise<void> {
    const options = settings.map((setting) => `--options=-c ${setting}`);
    await run('pg_ctl', 'start', '--log=log', ...options).catch(async (cause: unknown) => {
      throw new Failure(await readFile(join(folder, 'log'), 'utf8'), { cause });
    });
  }
  await withProgress('Start PostgreSQL', async () => {
    const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    if (isNew) await run('initdb', ...access, '--encoding=UTF8', '--no-sync');
    await start();
  });
  cleanUp.defer(async () => {
    await run('pg_ctl', 'stop', purpose === 'bench' ? '--mode=fast' : '--mode=immediate');
  });

  const url = `postgres://postgres:${password}@${LOOPBACK}:${port}/postgres`;
  const restart: Postgres['restart'] = async (mode, meanwhile) => {
    await run('pg_ctl', 'stop', `--mode=${mode}`);
    await meanwhile().finally(start);
  };
  return Object.assign(cleanUp.move(), { url, programs, restart });
}

/** One for each checkout. The benchmark's data takes minutes to make. */
async function keptFolder(parent: string): Promise<string> {
  const folder = resolve(parent, `single-shift-bench-${hash('sha256', process.cwd()).slice(0, 8)}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}
