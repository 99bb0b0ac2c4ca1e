import { globSync } from 'node:fs';
import { dirname } from 'node:path';
import { capture, type Command } from '../process/run.ts';
import { workspaceScript } from '../process/workspace-script.ts';
import type { Check } from './run-checks.ts';

/** A check whose output matters only when it fails. */
export function quietCheck(title: string, command: Command): Check {
  return {
    title,
    async run() {
      await capture(command);
    },
  };
}

/** `paths` narrows formatting and lint. The other checks make sense only for the whole project. */
export function staticChecks(paths: string[] = []): Check[] {
  const projects = globSync('{packages/*,apps/*,bench,scripts}/tsconfig.json').map(dirname);
  return [
    quietCheck('Format', { argv: ['oxfmt', '--check', ...paths] }),
    quietCheck('Lint', { argv: ['oxlint', ...paths] }),
    quietCheck('Import rules', {
      argv: ['depcruise', '--output-type=err-long', 'apps', 'packages'],
    }),
    ...projects
      .toSorted()
      .map((project) => quietCheck(`Types of ${project}`, { argv: ['tsc', '-p', project] })),
    quietCheck('API client is current', workspaceScript('packages/api-client', 'check')),
  ];
}
