import { expect, test } from '../preview';

test('a new user finds a food, plans a day, reloads and finds it all there', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.fillSearch('chicken breast');
  await app.pressButton(/^Chicken breast Paleo skinless, roasted/);
  await expect(app.getButton('Amount: 23 g')).toBeVisible();
  await app.pressButton('Add to favorites', 'Back');

  await app.openTab('Plan');
  await app.pressButton('Set allotment');
  await app.fillField('Weight', '80');
  await app.fillField('Body fat', '20');
  await app.pressButton('Apply', 'Create 5-meal default', 'New meal');
  await app.chooseOption('After training');
  await app.pressButton('Save meal', 'Lunch time: 13:00');
  await app.pickValue('12:15');
  await app.pressButton('Decrease Breakfast blocks');
  await expect(app.getGroup('Planned: 14.5')).toBeVisible();

  await page.reload();

  await app.pressButton(/^Chicken breast Paleo skinless, roasted/);
  await expect(app.getButton('Remove from favorites')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Plan');
  await expect(app.getGroup('Daily allotment: 14')).toBeVisible();
  await expect(app.getGroup('Planned: 14.5')).toBeVisible();
  await expect(app.getButton('After training time: 08:30')).toBeVisible();
  await expect(app.getButton('Lunch time: 12:15')).toBeVisible();
});
