import { expect } from 'vitest';
import { setScene } from '../spoiling/scene.ts';
import { spoilEveryRoute } from '../spoiling/spoil.ts';
import { test } from '../support/app.ts';

test('no spoiled request gives a 500, a partial write or data that fails `check`', async ({
  app,
}) => {
  const { faults, ...reach } = await spoilEveryRoute(app, await setScene(app), { runsCheck: true });

  console.log(reach);
  expect(faults).toEqual([]);
});
