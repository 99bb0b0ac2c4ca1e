import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { diceFor } from './dice.ts';
import { install } from './installation.ts';
import { startWriters } from './writers.ts';

/** Kills the server again and again in the middle of writes. It is dead when this returns. */
export async function killUnderWrites(database: 'embedded' | 'postgres', kills: number) {
  await using resources = new AsyncDisposableStack();
  const cache = resources.use(
    await fs.mkdtempDisposable(path.join(os.tmpdir(), 'single-shift-cache-')),
  );
  const installation = resources.use(await install(database, { NODE_COMPILE_CACHE: cache.path }));
  // A clean stop saves the compiled code, which makes every later start quicker.
  await (await installation.start()).stop();
  let server = await installation.start();
  const writers = resources.use(await startWriters(await installation.arranger(server)));
  const dice = diceFor(database);

  async function revive() {
    server = await installation.start();
    writers.turnTo(server.origin);
  }

  for (let kill = 0; kill < kills; kill++) {
    if (kill > 0) await revive();
    await writers.acknowledgeMore(dice.between(4, 16));
    await sleep(dice.between(0, 30));
    await server.stop('SIGKILL');
  }
  return Object.assign(resources.move(), { installation, writers, revive });
}
