import { test as base, expect, type Locator, type Page } from '@playwright/test';

const NOW = new Date('2027-01-10T09:41:00-08:00');

/** Longer than the app's animations and its double-tap interval. */
const SETTLE_MS = 450;

type Name = string | RegExp;

async function getCenter(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The browser preview, operated by role and accessible name. */
class Preview {
  constructor(readonly page: Page) {}

  /** `parameters` is a URL query string, such as "scenario=sample". */
  async openPreview(parameters = '') {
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

  /** Waits afterwards, so that the next tap does not count as a double tap. */
  async tapElement(target: Locator) {
    await target.tap();
    await this.waitForAnimations();
  }

  /** Taps the center of the button twice, whatever is there at the second tap. */
  async doubleTapButton(name: Name, intervalMs: number) {
    await this.getButton(name).tap({ trial: true });
    const { x, y } = await getCenter(this.getButton(name));
    await this.page.touchscreen.tap(x, y);
    await this.page.waitForTimeout(intervalMs);
    await this.page.touchscreen.tap(x, y);
    await this.waitForAnimations();
  }

  async openTab(name: string) {
    await this.tapElement(this.page.getByRole('tab', { name }));
  }

  async pressButton(...names: Name[]) {
    for (const name of names) await this.tapElement(this.getButton(name));
  }

  async chooseOption(name: Name, role: 'radio' | 'checkbox' | 'switch' = 'radio') {
    await this.tapElement(this.page.getByRole(role, { name, exact: true }).last());
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  async fillSearch(text: string) {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async pickValue(value: string) {
    await this.fillField('Picker value', value);
    await this.pressButton('Done');
  }

  async waitForAnimations() {
    await this.page.waitForTimeout(SETTLE_MS);
  }

  /** Uses touch events, because a mouse drag also triggers `onPress`. */
  async swipeLeft(target: Locator) {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await this.waitForAnimations();
    const { y } = await getCenter(target);
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: 220 - step * 14, y }];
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
