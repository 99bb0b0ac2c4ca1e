import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');

/** Each as `name@version`, with a workspace replaced by what it depends on. */
function librariesOf(folder: string): string[] {
  const { dependencies = {} } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  return Object.entries<string>(dependencies).flatMap(([name, version]) =>
    name.startsWith('@single-shift/')
      ? librariesOf(join(ROOT, 'node_modules', name))
      : `${name}@${version}`,
  );
}

test('the root package.json, which npm installs by, names exactly the server’s libraries', () => {
  expect(new Set(librariesOf(ROOT))).toEqual(new Set(librariesOf(join(ROOT, 'apps/server'))));
});
