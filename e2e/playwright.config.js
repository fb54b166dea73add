import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/setup/programs.mjs';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results',
  reporter: 'list',
  workers: Math.min(availableParallelism(), 4),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  // A wait ends as soon as it is met; these only have to outlast a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without a graphics card, Chromium's plain software drawing is much the cheaper.
      args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
    },
  },
});
