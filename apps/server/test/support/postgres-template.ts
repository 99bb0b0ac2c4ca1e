import type { TestProject } from 'vitest/node';
import { openSystem } from '../../src/cli/open-system.ts';
import { createDatabase } from './postgres.ts';
import { QUIET_CONFIG } from './template.ts';

export async function setup(project: TestProject) {
  const url = await createDatabase();
  const system = await openSystem({ ...QUIET_CONFIG, databaseUrl: url });
  await system.close();
  project.provide('template', { url });
}
