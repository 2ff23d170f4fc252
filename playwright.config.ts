import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

/** The headless shell draws pages with the same engine, and needs a third less processor time. */
const findChromium = () =>
  execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // A worker with its browser keeps a little more than one core busy.
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? findChromium(),
      // A test's page is gone before optimised code would repay its compiling.
      args: ['--js-flags=--disable-optimizing-compilers'],
    },
  },
});
