import { test } from './capture';

test('food list states', async ({ app, captureScreen }) => {
  await app.openPreview();
  await captureScreen('foods-list', 'Chicken breast');
  await app.fillSearch('beef chuck');
  await captureScreen('foods-long-names', /^Beef chuck/);
  await app.fillSearch('brocoli');
  await captureScreen('foods-corrected', /^Showing results for/);
  await app.fillSearch('');
  await app.chooseOption('Favorable', 'checkbox');
  await app.chooseOption('Protein', 'checkbox');
  await captureScreen('foods-no-match', 'Zone classes apply to carbs only.');
});

test('food detail states', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=sample');
  await app.fillSearch('broccoli');
  await app.pressButton(/^Broccoli Paleo Favorable boiled/, 'Increase blocks', 'Increase blocks');
  await captureScreen('food-detail', '2 carb blocks are');
  await app.chooseOption('cup');
  await app.pressButton('Add to shopping list');
  await captureScreen('food-detail-toast', /added to your shopping list/);
  await app.pressButton(/^Amount:/);
  await app.fillField('Amount', 'abc');
  await captureScreen('food-detail-invalid', /^Enter between/);
  await app.fillField('Amount', '2');
  await app.pressButton('Add to meal');
  await captureScreen('food-choose-meal', 'Dinner');
  await app.pressButton('Close', 'Back');
  await app.fillSearch('tap water');
  await app.pressButton(/^Water Paleo tap/);
  await captureScreen('food-detail-no-blocks', 'Per 100 g');
});

test('custom food states', async ({ app, captureScreen }) => {
  await app.openPreview();
  await app.pressButton('New food');
  await captureScreen('food-form', 'Suggested from the macros');
  await app.fillField('Carbs', '80');
  await app.fillField('Fat', '30');
  await app.pressButton('Save food');
  await captureScreen('food-form-invalid', 'Choose a zone class for this carb.');
  await app.fillField('Name', 'Grandma’s plantain and coconut crackers');
  await app.fillField('Fat', '12');
  await app.chooseOption('Unfavorable');
  await app.pressButton('Save food');
  await captureScreen('food-detail-custom', '1 carb block is');
  await app.pressButton('Edit food', 'Delete food');
  await captureScreen('food-delete', /stays in your log/);
});

test('online search states', async ({ app, captureScreen, context }) => {
  await app.openPreview();
  await app.pressButton('Online search');
  await captureScreen('online-idle', 'Find a food that isn’t built in');
  for (const [query, name, expected] of [
    ['timeout', 'online-timeout', 'Search unavailable, try again'],
    ['quota', 'online-quota', 'Online search limit reached today'],
    ['zzz', 'online-empty', 'Nothing found online'],
    ['salmon', 'online-results', 'Salmon jerky'],
  ]) {
    await app.fillSearch(query);
    await app.pressButton('Search');
    await captureScreen(name, expected);
  }
  await app.pressButton('Salmon jerky');
  await captureScreen('online-save', 'Check and save');
  await app.pressButton('Cancel');
  await context.setOffline(true);
  await captureScreen('online-offline', /You’re offline/);
});

test('online search without a provider', async ({ app, captureScreen }) => {
  await app.openPreview('search=none');
  await app.pressButton('Online search');
  await captureScreen('online-unavailable', 'Online search is not available in this build');
});
