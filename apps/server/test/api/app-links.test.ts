import { expect } from 'vitest';
import { readConfig } from '../../src/platform/config.ts';
import { test } from '../support/app.ts';
import { ok } from '../support/caller.ts';

const FILES = ['apple-app-site-association', 'assetlinks.json'];

test("the server vouches for the agency's own app, and by default for none", async ({ app }) => {
  const read = () => Promise.all(FILES.map((file) => ok(app.visitor.get(`/.well-known/${file}`))));
  expect(await read()).toEqual([{ applinks: { details: [] } }, []]);

  app.config.phoneApp = readConfig({
    APP_ID: 'jp.example.shifts',
    IOS_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: `${'0f:'.repeat(31)}0f`,
  }).phoneApp;

  expect(await read()).toMatchObject([
    { applinks: { details: [{ appIDs: ['ABCDE12345.jp.example.shifts'] }] } },
    [
      {
        target: {
          package_name: 'jp.example.shifts',
          sha256_cert_fingerprints: [`${'0F:'.repeat(31)}0F`],
        },
      },
    ],
  ]);
});
