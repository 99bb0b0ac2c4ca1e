import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { openSystem } from '../../src/cli/open-system.ts';
import { connectionTo, createPglite } from '../../src/platform/db/embedded.ts';
import { QUIET_CONFIG } from './template.ts';

export async function setup(project: TestProject) {
  const pglite = await createPglite({});
  const system = await openSystem(QUIET_CONFIG, connectionTo(pglite));
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'single-shift-template-'));
  const snapshotFile = path.join(folder, 'database.tar');
  await fs.writeFile(snapshotFile, (await pglite.dumpDataDir('none')).stream());
  await system.close();

  project.provide('template', { snapshotFile });
  return () => fs.rm(folder, { recursive: true });
}
