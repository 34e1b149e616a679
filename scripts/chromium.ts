import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the browser in `CHROMIUM_PATH`, or else `chromium` on `PATH`. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Hinting distorts letter spacing, and phones do not apply it.
    args: ['--font-render-hinting=none'],
  };
}
