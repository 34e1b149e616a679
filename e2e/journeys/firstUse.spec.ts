import { expect, test } from '../preview';

test('a new user finds a food, plans a day, reloads and finds it all there', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.search('chicken breast');
  await app.press(/^Chicken breast Paleo skinless, roasted/);
  await expect(app.getButton('Amount: 23 g')).toBeVisible();
  await app.press('Add to favorites', 'Back');

  await app.openTab('Plan');
  await app.press('Set allotment');
  await app.type('Weight', '80');
  await app.type('Body fat', '20');
  await app.press('Apply', 'Create 5-meal default', 'New meal');
  await app.choose('After training');
  await app.press('Save meal', 'Lunch time: 13:00');
  await app.pick('12:15');
  await app.press('Decrease Breakfast blocks');
  await expect(app.getGroup('Planned: 14.5')).toBeVisible();

  await page.reload();

  await app.press(/^Chicken breast Paleo skinless, roasted/);
  await expect(app.getButton('Remove from favorites')).toBeVisible();
  await app.press('Back');
  await app.openTab('Plan');
  await expect(app.getGroup('Daily allotment: 14')).toBeVisible();
  await expect(app.getGroup('Planned: 14.5')).toBeVisible();
  await expect(app.getButton('After training time: 08:30')).toBeVisible();
  await expect(app.getButton('Lunch time: 12:15')).toBeVisible();
});
