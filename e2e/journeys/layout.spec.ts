import { expect, test } from '../preview';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test('rotating on Weight shows the graph full screen and keeps typed text', async ({
  app,
  page,
}) => {
  await app.openPreview('scenario=sample');
  await app.openTab('More');
  await app.pressButton(/^Weight/);
  await app.fillField('Weight', '79,5');
  const graph = page.getByRole('dialog', { name: 'Weight graph' });

  await page.setViewportSize(LANDSCAPE);
  await expect.poll(() => graph.boundingBox()).toEqual({ x: 0, y: 0, ...LANDSCAPE });
  await page.setViewportSize(PORTRAIT);

  await expect(graph).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('79,5');
});

test('rotating on Plan shows no graph', async ({ app, page }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('Plan');
  await page.setViewportSize(LANDSCAPE);
  await app.waitForAnimations();
  await expect(app.getGroup('Planned: 13')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the focused field and Save stay visible when a keyboard takes part of the height', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.pressButton('New food');
  await app.waitForAnimations();
  const field = page.getByRole('textbox', { name: 'One piece weighs' });
  await field.focus();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Save food')).toBeInViewport({ ratio: 1 });
});

test('an error below the visible part of a form scrolls into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.openPreview();
  await app.pressButton('New food');
  await app.fillField('Name', 'Crackers');
  await app.fillField('Carbs', '80');
  await app.pressButton('Save food');
  await expect(app.getText('Choose a zone class for this carb.')).toBeInViewport({ ratio: 1 });
});

test('scrolling loads foods beyond the first page', async ({ app, page }) => {
  await app.openPreview();
  await app.fillSearch('lamb');
  await app.getButton(/^Lamb/).waitFor();
  const names = new Set();

  await expect
    .poll(
      async () => {
        const rows = page.getByRole('button', { name: /block$/ });
        for (const name of await rows.allInnerTexts()) names.add(name);
        await page.mouse.move(200, 400);
        await page.mouse.wheel(0, 700);
        return names.size;
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(110);
});
