import { expect, test } from '../support/test.ts';

test('the API reference is drawn from our own server alone', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto('/docs');

  await expect(page.getByText('Whether the server and its database answer')).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});
