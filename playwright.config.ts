import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

const PHONE_SIZES = {
  small: { width: 375, height: 667 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

const phoneSize = (process.env.PHONE_SIZE ?? 'medium') as keyof typeof PHONE_SIZES;
const port = Number(process.env.PREVIEW_PORT ?? 8099);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  metadata: { phoneSize },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: PHONE_SIZES[phoneSize],
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumLaunchOptions,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'timing',
      testDir: 'e2e/timing',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      use: {
        launchOptions: {
          ...chromiumLaunchOptions,
          args: [...chromiumLaunchOptions.args, '--js-flags=--jitless'],
        },
      },
    },
    { name: 'light', testDir: 'e2e/screenshots', use: { colorScheme: 'light' } },
    { name: 'dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
  ],
  webServer: {
    command: `expo export --platform web --output-dir dist dev && sirv dev/dist --single --quiet --port ${port}`,
    port,
    timeout: 600_000,
    // With PREVIEW_PORT set, a development server on that port is used as it is.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
  },
});
