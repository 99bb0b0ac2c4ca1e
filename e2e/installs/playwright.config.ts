import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config.ts';

export default defineConfig({
  ...browserTests,
  // A worker installs the package for itself, which is too slow to do more than once a source.
  fullyParallel: false,
  workers: 1,
  timeout: 180_000,
  // Every page is a first load, and the first visit to the reference builds its whole document.
  expect: { timeout: 30_000 },
  projects: [
    { name: 'tarball', use: { source: 'tarball' } },
    { name: 'git', use: { source: 'git' } },
  ],
});
