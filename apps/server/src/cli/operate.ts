import { setTimeout as sleep } from 'node:timers/promises';
import type { Config } from '../platform/config.ts';
import { FolderInUse } from '../platform/db/folder-lock.ts';
import { askServer } from './control-socket.ts';
import { openSystem } from './open-system.ts';
import { type OperationRequest, type Outcome, perform } from './operations.ts';

const PATIENCE_MS = 60_000;

async function performDirectly(config: Config, request: OperationRequest): Promise<Outcome> {
  const system = await openSystem(config);
  return perform(system, request).finally(() => system.close());
}

/** Runs a command on the data, itself or through the server that holds the embedded database. */
export async function operate(config: Config, request: OperationRequest): Promise<Outcome> {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await performDirectly(config, request);
    } catch (error) {
      if (!(error instanceof FolderInUse) || performance.now() > giveUpAt) throw error;
    }
    const outcome = await askServer(request);
    if (outcome) return outcome;
    // The holder is another command, or a server that is still starting.
    await sleep(250);
  }
}
