import { expect } from '@playwright/test';
import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { serverTest as test } from './test.ts';

test.describe('demo', () => {
  test.use({ command: 'demo' });

  test('runs the app, the office and the reference on sound data', async ({ run, page }) => {
    const password = 'demo-password';

    await app.signIn(page, { email: 'hanako@example.com', password });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await office.signIn(page, { email: 'admin@example.com', password });
    await page.goto('/docs');

    await expect(page.getByText('Whether the server and its database answer')).toBeVisible();
    await run(['check', '--demo']);
  });
});

test.describe('serve', () => {
  test.use({ command: 'serve' });

  test('starts empty, and takes a first admin and a worker', async ({
    server,
    run,
    page,
    request,
  }) => {
    const password = 'a long enough password';
    const admin = { email: 'owner@example.com', password };
    const worker = { email: 'worker@example.com', password };
    expect(server.output).toContain('npx single-shift staff add');
    await expect(await request.get('/health')).toBeOK();

    await run(['staff', 'add', '--email', admin.email, '--role', 'admin'], { input: password });
    const { token } = await (await request.post('/auth/signup', { data: worker })).json();
    await office.signIn(page, admin);
    await app.signIn(page, worker);

    // The list of banks is a library that is loaded only when it is first needed.
    const headers = { authorization: `Bearer ${token}` };
    expect(await (await request.get('/banks?q=mizuho', { headers })).text()).toContain('みずほ');
  });
});
