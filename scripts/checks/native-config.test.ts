import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';

// Expo's template and plugins add permissions of their own, so this reads what they end up with.
const { _internal: introspection } = JSON.parse(
  execFileSync('npx', ['--no', '--', 'expo', 'config', '--type=introspect', '--json'], {
    cwd: join(import.meta.dirname, '../../apps/mobile'),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://shifts.example.com/',
    },
    encoding: 'utf8',
  }),
);
const { android, ios } = introspection.modResults;

test('the Android app asks only for what it uses', () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.toSorted()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('the iOS app has a permission text only for what it uses', () => {
  const texts = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

  expect(texts.toSorted()).toEqual([
    'NSCameraUsageDescription',
    // The development client's, which takes it out of release builds in a build phase of its own.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('the iOS app speaks plain HTTP only on the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("both apps claim their server's links to postings", () => {
  const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
  const verified = filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true');

  expect(verified.flatMap(({ data }) => data)).toMatchObject([
    { $: { 'android:host': 'shifts.example.com', 'android:pathPrefix': '/app/postings/' } },
  ]);
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:shifts.example.com',
  ]);
});
