import type { Command } from '../process/run.ts';
import { workspaceScript } from '../process/workspace-script.ts';

export function unitSuite(args: string[] = []): Command {
  return { argv: ['vitest', 'run', ...args] };
}

export function serverSuite(databaseUrl: string, args: string[] = []): Command {
  const projects = args.some((arg) => arg.startsWith('--project')) ? [] : ['--project=!long'];
  return {
    ...workspaceScript('apps/server', 'test', [...projects, ...args]),
    env: { TEST_DATABASE_URL: databaseUrl },
  };
}

export function phoneSuite(args: string[] = []): Command {
  return workspaceScript('apps/mobile', 'test', args);
}

export function browserSuite(chromiumPath: string, args: string[] = []): Command {
  return { ...workspaceScript('e2e', 'test', args), env: { CHROMIUM_PATH: chromiumPath } };
}

export function installSuite(chromiumPath: string, args: string[] = []): Command {
  return {
    ...workspaceScript('e2e', 'test:installs', args),
    env: {
      CHROMIUM_PATH: chromiumPath,
      // The Node that started npm, which may be too old for the program but must still install it.
      INSTALLING_NODE: process.env.npm_node_execpath ?? process.execPath,
    },
  };
}
