import { expect } from 'vitest';
import { test } from '../support/app.ts';

const POLICY = [
  "default-src 'self'",
  "connect-src 'self' blob:",
  "img-src 'self' data: blob: https://cyberjapandata.gsi.go.jp",
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "object-src 'none'",
].join(';');

test.for(['/health', '/me', '/nowhere', '/postings/%zz', '/docs', '/app/', '/office/'])(
  'the reply to %s has the security headers, and opens to no other site',
  async (url, { app }) => {
    const { headers } = await app.visitor.get(url, { origin: 'https://example.com' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': POLICY,
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'strict-origin',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-resource-policy': 'same-origin',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);

test('no cache may keep what the API answers', async ({ app }) => {
  expect((await app.staff.get('/staff/workers')).headers.get('cache-control')).toBe('no-store');
});
