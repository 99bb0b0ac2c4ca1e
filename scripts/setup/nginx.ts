import { join, resolve } from 'node:path';
import { probe } from '../process/run.ts';
import { findOrInstall, fromCondaForge } from './installers.ts';

/** Gives the path of the program. */
export function prepareNginx(): Promise<string> {
  const prefix = resolve('.tools/nginx');
  return findOrInstall({
    async find() {
      for (const nginx of ['nginx', '/usr/sbin/nginx', join(prefix, 'sbin/nginx')]) {
        if ((await probe({ argv: [nginx, '-v'] })) !== undefined) return nginx;
      }
      return undefined;
    },
    // Not apt, whose package also starts a web server that is open to the network.
    installers: [fromCondaForge('nginx', prefix)],
    advice:
      'This needs nginx 1.22 or newer. Put it on PATH, or install micromamba, which can fetch it.',
  });
}
