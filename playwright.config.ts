import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PORT = 8123;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 568 };

function defineScreenProject(
  name: string,
  colorScheme: 'light' | 'dark',
  viewport: typeof REGULAR_VIEWPORT,
) {
  return { name, testDir: 'e2e/screens', use: { colorScheme, viewport, deviceScaleFactor: 2 } };
}

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getLaunchOptions(),
    viewport: REGULAR_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    defineScreenProject('light', 'light', REGULAR_VIEWPORT),
    defineScreenProject('dark', 'dark', REGULAR_VIEWPORT),
    defineScreenProject('narrow-light', 'light', NARROW_VIEWPORT),
    defineScreenProject('narrow-dark', 'dark', NARROW_VIEWPORT),
  ],
  webServer: { command: `expo serve --port ${PORT}`, cwd: 'dev', port: PORT },
});
