import { defineConfig } from '@playwright/test';
import {
  headlessShellLaunchOptions,
  phoneContextOptions,
} from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  globalSetup: './test/browser/support/globalSetup.js',
  build: { external: ['**/server/**', '**/domain/**'] },
  fullyParallel: true,
  forbidOnly: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    ...phoneContextOptions,
    launchOptions: headlessShellLaunchOptions,
    serviceWorkers: 'block',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
