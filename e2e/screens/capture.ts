import type { Locator, Page } from '@playwright/test';

import { test as base, expect } from '../preview';

async function findSeriousViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Waits for `expected`, saves a screenshot, and checks the screen with axe. */
type CaptureScreen = (name: string, expected: Name | Locator) => Promise<void>;
type Name = string | RegExp;

export const test = base.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app, page, viewport }, provide, { project }) => {
    const hasNotch = viewport?.width !== 320;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });

    await provide(async (name, expected) => {
      const isText = typeof expected === 'string' || expected instanceof RegExp;
      await expect(isText ? app.getText(expected) : expected).toBeVisible();
      await app.waitForAnimations();
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    });
  },
});
