import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/support/export-browser-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  // Each worker holds up to 25 of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    launchOptions: getLaunchOptions(),
    hasTouch: true,
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    // Neither the server's zone nor India's.
    timezoneId: 'Pacific/Auckland',
    screenshot: 'only-on-failure',
  },
});
