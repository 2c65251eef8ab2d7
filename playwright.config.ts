import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from './dev/chromium.ts';

const SCREEN_TOUR = 'everyScreen.spec.ts';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'stories', testIgnore: SCREEN_TOUR },
    { name: 'screens', testMatch: SCREEN_TOUR },
  ],
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can outlast a toast. A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: [...CHROMIUM_FLAGS, '--disable-gpu'] },
  },
});
