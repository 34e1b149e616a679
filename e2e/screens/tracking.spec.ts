import { test } from './capture';

test('empty tracking states', async ({ app, capture }) => {
  await app.launch();
  await app.openTab('Log');
  await capture('log-empty', 'Nothing logged today.');
  await app.openTab('More');
  await capture('more-empty', 'Set your allotment');
  await app.press('Shopping list');
  await capture('shopping-empty', 'Nothing to buy');
  await app.press('Back', 'Export meal notes');
  await capture('export-empty', /^No notes on these days/);
  await app.press('Back', 'Weight');
  await capture('weight-empty', 'No weights yet');
  await app.type('Weight', '80');
  await app.press('Save');
  await capture('weight-one', '80.0 kg');
  await app.type('Weight', '81');
  await app.press('Save');
  await capture('weight-replace', 'Replace this weight?');
});

test('log states', async ({ app, capture }) => {
  await app.launch('scenario=sample');
  await app.openTab('Log');
  await capture('log', 'Almonds');
  await app.getButton('Add to Dinner').scrollIntoViewIfNeeded();
  await capture('log-planned-meals', 'Log this meal');
  await app.press(/^Egg /);
  await capture('log-entry-form', 'Save entry');
  await app.press('Cancel', 'Add');
  await capture('picker-log', 'Recently logged');
  await app.press('Back', 'Choose a date');
  await app.pick('2026-10-03');
  await capture('log-empty-day', 'Nothing logged on Saturday 3 October 2026.');
});

test('weight and shopping states', async ({ app, capture, page }) => {
  await app.launch('scenario=sample');
  await app.openTab('More');
  await app.press(/^Shopping list/);
  await capture('shopping', 'Clear checked');
  await app.press('Edit Almonds');
  await capture('shopping-form', 'Edit item');
  await app.press('Cancel', 'Back', /^Weight/);
  await capture('weight', /in 30 days/);
  await page.getByTestId('weight-chart').click();
  await capture('weight-touched', /in 30 days/);
  await app.press(/^Thu 7 Jan/);
  await capture('weight-form', 'Edit weight');
});

test('ten years of weights', async ({ app, capture, page, viewport }) => {
  await app.launch('scenario=decade');
  await app.openTab('More');
  await app.press(/^Weight/);
  await app.choose('All');
  await capture('weight-decade', /overall/);
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await capture('weight-landscape', app.getButton('Close graph'));
});
