import { expect, test } from '../preview';

test('a filled meal that is deleted by a swipe is restored with its foods', async ({ app }) => {
  await app.openPreview('scenario=allotment');
  await app.openTab('Plan');
  await app.pressButton('Create 5-meal default', /^Breakfast No foods/);
  await app.pressButton('Add 4 protein blocks', /^Egg Paleo whole/, 'Add to Breakfast');
  await app.pressButton('Add 4 carb blocks', /^Apple Paleo/, 'Add to Breakfast');
  await app.pressButton('Add 4 fat blocks', /^Almonds Paleo whole/, 'Add to Breakfast');
  await expect(app.getText('Balanced: 4 blocks of each')).toBeVisible();
  await app.pressButton('Back');

  await app.swipeLeft(app.getText('Egg, Apple, Almonds'));
  await app.pressButton('Delete Breakfast');
  await expect(app.getGroup('Planned: 10')).toBeVisible();
  await app.pressButton('Undo');

  await expect(app.getGroup('Planned: 14')).toBeVisible();
  await expect(app.getText('Egg, Apple, Almonds')).toBeVisible();
});

test('a planned meal goes to the shopping list, the log and the totals', async ({ app, page }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('Plan');
  await app.pressButton(/^Dinner Salmon/, 'Shop', 'View');
  await app.getText('Walnuts').scrollIntoViewIfNeeded();
  await expect(page.getByRole('checkbox', { name: /^Salmon 106 g/ })).toBeVisible();

  await app.pressButton('Back', 'Log this meal', 'Back');
  await app.openTab('Log');

  await expect(app.getGroup(/^Protein: 8 of 14/)).toBeVisible();
  await expect(app.getGroup(/^Carbs: 8 of 14/)).toBeVisible();
  await expect(app.getGroup(/^Fat: 8 of 14/)).toBeVisible();
});

test('a double tap on "Create 5-meal default" does not reach the stepper that replaces it', async ({
  app,
}) => {
  await app.openPreview('scenario=allotment');
  await app.openTab('Plan');
  await app.doubleTapButton('Create 5-meal default', 120);
  await expect(app.getGroup('Planned: 14')).toBeVisible();
});

test('a swiped shopping item is deleted without being checked', async ({ app }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('More');
  await app.pressButton(/^Shopping list/);
  await app.swipeLeft(app.getText('Broccoli'));
  await expect(app.getText('7 to buy')).toBeVisible();

  await app.pressButton('Delete Broccoli');

  await expect(app.getText('6 to buy')).toBeVisible();
});
