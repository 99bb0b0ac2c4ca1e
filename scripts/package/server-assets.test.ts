import { expect, test } from 'vitest';
import { temporaryTree } from '../test/temporary-tree.ts';
import { serverAssets } from './server-assets.ts';

test('any kind of file beside the server’s code is an asset', () => {
  const root = temporaryTree({
    'apps/server/src/cli/main.ts': '',
    'apps/server/src/demo/videos/trays.mp4': '',
    'apps/server/src/platform/db/migrations/099-new.sql': '',
    'apps/server/test/support/photo.png': '',
  });

  expect(serverAssets(root).toSorted()).toEqual([
    'apps/server/src/demo/videos/trays.mp4',
    'apps/server/src/platform/db/migrations/099-new.sql',
  ]);
});
