import { existsSync, globSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { capture, probe, type Command } from '../process/run.ts';
import { findOrInstall, fromApt, fromCondaForge, isRoot } from './installers.ts';

const OLDEST_MAJOR_VERSION = 15;
const EXTENSIONS = ['btree_gist', 'cube'];

export interface PostgresPrograms {
  folder: string;
  /** Who runs them, when that cannot be this process's user: PostgreSQL refuses root. */
  user: Command['user'];
}

export async function preparePostgresPrograms(): Promise<PostgresPrograms> {
  const user = isRoot ? { uid: await idOfNobody('-u'), gid: await idOfNobody('-g') } : undefined;
  // Root's clone may be closed to the user who has to run the programs.
  const condaPrefix = isRoot ? '/opt/single-shift/postgresql' : resolve('.tools/postgresql');

  const folder = await findOrInstall({
    async find() {
      const debian = globSync('/usr/lib/postgresql/*/bin/initdb').toSorted().toReversed();
      for (const initdb of ['initdb', ...debian, join(condaPrefix, 'bin/initdb')]) {
        const found = await usableFolderOf(initdb, user);
        if (found) return found;
      }
      return undefined;
    },
    installers: [fromApt('postgresql'), fromCondaForge('postgresql=18', condaPrefix)],
    advice:
      `This needs the server programs of PostgreSQL ${OLDEST_MAJOR_VERSION} or newer, with the ` +
      `${EXTENSIONS.join(' and ')} extensions. Put them on PATH (on Debian: ` +
      '`sudo apt-get install postgresql`), or install micromamba, which can fetch them.',
  });
  return { folder, user };
}

async function usableFolderOf(initdb: string, user: Command['user']): Promise<string | undefined> {
  // `--show` writes nothing. It fails unless a matching server is beside initdb, and tells where.
  const shown = await probe({ argv: [initdb, '--show', '--pgdata=unused'], cwd: '/', user });
  if (!shown) return undefined;

  const setting = (name: string) => shown.match(new RegExp(`${name}=(.*)`))?.[1] ?? '';
  const hasExtension = (name: string) =>
    existsSync(join(setting('share_path'), 'extension', `${name}.control`));
  const isUsable =
    Number.parseInt(setting('VERSION')) >= OLDEST_MAJOR_VERSION && EXTENSIONS.every(hasExtension);
  return isUsable ? setting('PGPATH') : undefined;
}

async function idOfNobody(kind: '-u' | '-g'): Promise<number> {
  return Number(await capture({ argv: ['id', kind, 'nobody'] }));
}
