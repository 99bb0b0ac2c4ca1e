import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Failure } from '../failure.ts';
import { interruption } from '../process/interruption.ts';
import { probe } from '../process/run.ts';
import { withProgress } from '../progress.ts';
import { freePort, LOOPBACK } from './free-port.ts';
import { findOrInstall, fromCondaForge } from './installers.ts';

// Its flags differ between releases.
const VERSION = '4.18';
const PATIENCE_MS = 120_000;

export interface SeaweedFs extends AsyncDisposable {
  /** Its S3 endpoint, with the access key and its secret as the user and password. */
  url: string;
}

function prepareProgram(): Promise<string> {
  const prefix = resolve(`.tools/seaweedfs-${VERSION}`);
  const weed = join(prefix, 'bin/weed');
  return findOrInstall({
    find: async () => ((await probe({ argv: [weed, 'version'] })) ? weed : undefined),
    installers: [fromCondaForge(`seaweedfs=${VERSION}`, prefix)],
    advice: `This needs SeaweedFS ${VERSION}. Install micromamba, which can fetch it, or put it at ${weed}.`,
  });
}

/** Starts a throwaway S3-compatible store on loopback. Disposing of it deletes its data. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const weed = await prepareProgram();
  await using cleanUp = new AsyncDisposableStack();
  const folder = await mkdtemp(join(tmpdir(), 'single-shift-seaweedfs-'));
  cleanUp.defer(() => rm(folder, { recursive: true }));

  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identities = [
    { name: 'tests', credentials: [{ accessKey, secretKey }], actions: ['Admin'] },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await freePort();
  const otherPorts = ['master', 'volume', 'filer']
    .flatMap((part) => [`${part}.port`, `${part}.port.grpc`])
    .concat('s3.port.grpc')
    .map(async (flag) => `-${flag}=${await freePort()}`);
  const flags = [
    `-ip=${LOOPBACK}`,
    `-ip.bind=${LOOPBACK}`,
    `-dir=${folder}`,
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=64',
    // Each bucket takes several volumes.
    '-volume.max=500',
    '-volume.minFreeSpace=100MiB',
    `-filer.localSocket=${join(folder, 'filer.sock')}`,
    '-s3',
    '-s3.config=s3.json',
    `-s3.localSocket=${join(folder, 's3.sock')}`,
    '-s3.port.iceberg=0',
    `-s3.port=${port}`,
    ...(await Promise.all(otherPorts)),
  ];

  await using log = await open(join(folder, 'log'), 'w');
  const server = spawn(weed, ['server', ...flags], {
    cwd: folder,
    // It would also take up a developer's own AWS keys, and settings from their home folder.
    env: { HOME: folder },
    stdio: ['ignore', log.fd, log.fd],
  });
  const closed = new Promise((done) => server.on('close', done));
  cleanUp.defer(async () => {
    server.kill('SIGKILL');
    await closed;
  });

  const isReady = () =>
    fetch(`http://${LOOPBACK}:${port}/healthz`, { signal: AbortSignal.timeout(1000) }).then(
      (reply) => reply.ok,
      () => false,
    );
  await withProgress('Start SeaweedFS', async () => {
    const giveUpAt = performance.now() + PATIENCE_MS;
    while (!(await isReady())) {
      if (server.exitCode !== null || performance.now() > giveUpAt) {
        throw new Failure(await readFile(join(folder, 'log'), 'utf8'));
      }
      await sleep(200, undefined, { signal: interruption });
    }
  });

  const url = `http://${accessKey}:${secretKey}@${LOOPBACK}:${port}`;
  return Object.assign(cleanUp.move(), { url });
}
