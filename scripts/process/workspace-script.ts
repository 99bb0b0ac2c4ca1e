import type { Command } from './run.ts';

export function workspaceScript(workspace: string, script: string, args: string[] = []): Command {
  // At this level npm itself says only what went wrong, such as that the script is missing.
  return { argv: ['npm', 'run', script, '--loglevel=error', '-w', workspace, '--', ...args] };
}
