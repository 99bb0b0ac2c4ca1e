import { expect, test } from '../support/test.ts';
import { button, openTab, signIn, text } from './steps.ts';

test('a balance that fails to load says so, and comes on a retry', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await worker.givePoints(120);
  await page.route('**/points/today', (route) => route.abort());
  await signIn(page, worker);
  await openTab(page, 'Points');

  await expect(button(page, 'Try again')).toBeVisible({ timeout: 20_000 });
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(text(page, /^120 pt$/)).toBeVisible();
});
