import { test as base, expect, type Locator, type Page } from '@playwright/test';

const NOW = new Date('2027-01-10T09:41:00-08:00');

/** Longer than the app's animations and its double-tap interval. */
const SETTLE_MS = 450;

type Name = string | RegExp;

/** The browser preview, operated by role and accessible name. */
class Preview {
  constructor(readonly page: Page) {}

  /** `parameters` is a URL query string, such as "scenario=sample". */
  async launch(parameters = '') {
    await this.page.goto(`/?${parameters}`);
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getGroup(name: Name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async press(...names: Name[]) {
    for (const name of names) await this.getButton(name).tap();
  }

  async choose(name: Name, role: 'radio' | 'checkbox' | 'switch' = 'radio') {
    await this.page.getByRole(role, { name, exact: true }).last().tap();
  }

  async type(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  async search(text: string) {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async pick(value: string) {
    await this.type('Picker value', value);
    await this.press('Done');
  }

  async waitForAnimations() {
    await this.page.waitForTimeout(SETTLE_MS);
  }

  /** Uses touch events, because a mouse drag also triggers `onPress`. */
  async swipeLeft(target: Locator) {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await this.waitForAnimations();
    const box = await target.boundingBox();
    if (!box) throw new Error('swipe target has no bounding box');
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: 220 - step * 14, y: box.y + box.height / 2 }];
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await this.waitForAnimations();
  }
}

/** Fails the test if the page logs an error or throws. */
export const test = base.extend<{ app: Preview }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await page.clock.setSystemTime(NOW);
    await provide(new Preview(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
