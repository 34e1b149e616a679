import { test } from './capture';

test('empty tracking states', async ({ app, captureScreen }) => {
  await app.openPreview();
  await app.openTab('Log');
  await captureScreen('log-empty', 'Nothing logged today.');
  await app.openTab('More');
  await captureScreen('more-empty', 'Set your allotment');
  await app.pressButton('Shopping list');
  await captureScreen('shopping-empty', 'Nothing to buy');
  await app.pressButton('Back', 'Export meal notes');
  await captureScreen('export-empty', /^No notes on these days/);
  await app.pressButton('Back', 'Weight');
  await captureScreen('weight-empty', 'No weights yet');
  await app.fillField('Weight', '80');
  await app.pressButton('Save');
  await captureScreen('weight-one', '80.0 kg');
  await app.fillField('Weight', '81');
  await app.pressButton('Save');
  await captureScreen('weight-replace', 'Replace this weight?');
});

test('log states', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('Log');
  await captureScreen('log', 'Almonds');
  await app.getButton('Add to Dinner').scrollIntoViewIfNeeded();
  await captureScreen('log-planned-meals', 'Log this meal');
  await app.pressButton(/^Egg /);
  await captureScreen('log-entry-form', 'Save entry');
  await app.pressButton('Cancel', 'Add');
  await captureScreen('picker-log', 'Recently logged');
  await app.pressButton('Back', 'Choose a date');
  await app.pickValue('2026-10-03');
  await captureScreen('log-empty-day', 'Nothing logged on Saturday 3 October 2026.');
});

test('weight and shopping states', async ({ app, captureScreen, page }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('More');
  await app.pressButton(/^Shopping list/);
  await captureScreen('shopping', 'Clear checked');
  await app.pressButton('Edit Almonds');
  await captureScreen('shopping-form', 'Edit item');
  await app.pressButton('Cancel', 'Back', /^Weight/);
  await captureScreen('weight', /in 30 days/);
  await page.getByTestId('weight-chart').click();
  await captureScreen('weight-touched', /in 30 days/);
  await app.pressButton(/^Thu 7 Jan/);
  await captureScreen('weight-form', 'Edit weight');
});

test('ten years of weights', async ({ app, captureScreen, page, viewport }) => {
  await app.openPreview('scenario=decade');
  await app.openTab('More');
  await app.pressButton(/^Weight/);
  await app.chooseOption('All');
  await captureScreen('weight-decade', /overall/);
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen('weight-landscape', app.getButton('Close graph'));
});
