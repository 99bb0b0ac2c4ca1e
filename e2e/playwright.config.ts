import { defineConfig } from '@playwright/test';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    locale: 'en-US',
    // Far from Japan, so that a day or time taken from the device's zone shows up as a failure.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    trace: 'retain-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  projects: [
    { name: 'app', testDir: 'app', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    { name: 'office', testDir: 'office', use: { viewport: { width: 1280, height: 800 } } },
    { name: 'journeys', testDir: 'journeys' },
  ],
});
