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

const OF_THE_API = { 'content-security-policy': "default-src 'none';frame-ancestors 'none'" };
const OF_A_PAGE = {
  'content-security-policy': POLICY,
  'referrer-policy': 'strict-origin',
  'cross-origin-opener-policy': 'same-origin',
};

test.for([
  ...['/health', '/me', '/nowhere', '/postings/%zz'].map((url) => [url, OF_THE_API]),
  ...['/docs', '/app/', '/app/search', '/office/', '/office/workers'].map((url) => [
    url,
    OF_A_PAGE,
  ]),
])(
  'the reply to %s has the security headers, and opens to no other site',
  async ([url, ownHeaders], { app }) => {
    const { headers } = await app.visitor.get(url, { origin: 'https://example.com' });

    expect(Object.fromEntries(headers)).toMatchObject({
      ...ownHeaders,
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'cross-origin-resource-policy': 'same-origin',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);

test('no cache may keep what the API answers', async ({ app }) => {
  expect((await app.staff.get('/staff/workers')).headers.get('cache-control')).toBe('no-store');
});
