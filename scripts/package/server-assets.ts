import { globSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Every file among the server's sources that is not code, such as a migration or a sample. */
export function serverAssets(root: string): string[] {
  return globSync('apps/server/src/**', { cwd: root, exclude: ['**/*.ts'] }).filter((path) =>
    statSync(join(root, path)).isFile(),
  );
}
