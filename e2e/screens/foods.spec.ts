import { test } from './capture';

test('food list states', async ({ app, capture }) => {
  await app.launch();
  await capture('foods-list', 'Chicken breast');
  await app.search('beef chuck');
  await capture('foods-long-names', /^Beef chuck/);
  await app.search('brocoli');
  await capture('foods-corrected', /^Showing results for/);
  await app.search('');
  await app.choose('Favorable', 'checkbox');
  await app.choose('Protein', 'checkbox');
  await capture('foods-no-match', 'Zone classes apply to carbs only.');
});

test('food detail states', async ({ app, capture }) => {
  await app.launch('scenario=sample');
  await app.search('broccoli');
  await app.press(/^Broccoli Paleo Favorable boiled/, 'Increase blocks', 'Increase blocks');
  await capture('food-detail', '2 carb blocks are');
  await app.choose('cup');
  await app.press('Add to shopping list');
  await capture('food-detail-toast', /added to your shopping list/);
  await app.press(/^Amount:/);
  await app.type('Amount', 'abc');
  await capture('food-detail-invalid', /^Enter between/);
  await app.type('Amount', '2');
  await app.press('Add to meal');
  await capture('food-choose-meal', 'Dinner');
  await app.press('Close', 'Back');
  await app.search('tap water');
  await app.press(/^Water Paleo tap/);
  await capture('food-detail-no-blocks', 'Per 100 g');
});

test('custom food states', async ({ app, capture }) => {
  await app.launch();
  await app.press('New food');
  await capture('food-form', 'Suggested from the macros');
  await app.type('Carbs', '80');
  await app.type('Fat', '30');
  await app.press('Save food');
  await capture('food-form-invalid', 'Choose a zone class for this carb.');
  await app.type('Name', 'Grandma’s plantain and coconut crackers');
  await app.type('Fat', '12');
  await app.choose('Unfavorable');
  await app.press('Save food');
  await capture('food-detail-custom', '1 carb block is');
  await app.press('Edit food', 'Delete food');
  await capture('food-delete', /stays in your log/);
});

test('online search states', async ({ app, capture, context }) => {
  await app.launch();
  await app.press('Online search');
  await capture('online-idle', 'Find a food that isn’t built in');
  for (const [query, name, expected] of [
    ['timeout', 'online-timeout', 'Search unavailable, try again'],
    ['quota', 'online-quota', 'Online search limit reached today'],
    ['zzz', 'online-empty', 'Nothing found online'],
    ['salmon', 'online-results', 'Salmon jerky'],
  ]) {
    await app.search(query);
    await app.press('Search');
    await capture(name, expected);
  }
  await app.press('Salmon jerky');
  await capture('online-save', 'Check and save');
  await app.press('Cancel');
  await context.setOffline(true);
  await capture('online-offline', /You’re offline/);
});

test('online search without a provider', async ({ app, capture }) => {
  await app.launch('search=none');
  await app.press('Online search');
  await capture('online-unavailable', 'Online search is not available in this build');
});
