import { test } from './capture';

test('workout states', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('Workouts');
  await captureScreen('workouts', 'Amanda');
  await app.fillSearch('fran');
  await app.pressButton(/^Fran/);
  await captureScreen('workout', 'Best');
  await app.pressButton('Log result');
  await app.fillField('Minutes', '12');
  await app.fillField('Seconds', '75');
  await app.pressButton('Save result');
  await captureScreen('result-form-invalid', /^Enter a whole number/);
  await app.pressButton('Cancel', 'Discard', 'Back');
  await app.chooseOption('Bodyweight');
  await captureScreen('workouts-no-match', 'No workouts match');
  await app.fillSearch('');
  await captureScreen('workouts-bodyweight', 'Trailhead');
  await app.pressButton(/^Trailhead/);
  await captureScreen('workout-no-results', /^No results yet/);
});

test('More states', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=sample&mail=none');
  await app.openTab('More');
  await captureScreen('more', '14 blocks a day');
  await app.getText(/^Food data: USDA/).evaluate((element) => element.scrollIntoView());
  await captureScreen('more-about', /^Food data: USDA/);
  await app.pressButton('Paleo and Zone basics');
  await captureScreen('basics', 'What is a block?');
  await app.getText(/not medical advice/).scrollIntoViewIfNeeded();
  await captureScreen('basics-end', /not medical advice/);
  await app.pressButton('Back', 'Export meal notes');
  await captureScreen('export', '6 notes over 6 days');
  await app.pressButton('Email notes');
  await captureScreen('export-no-mail', 'No mail account');
  await app.pressButton('Cancel', /^To:/);
  await app.pickValue('2026-12-01');
  await captureScreen('export-inverted', /is after/);
});

test('a failed read', async ({ app, captureScreen }) => {
  await app.openPreview('fail=from "meals"');
  await app.openTab('Plan');
  await captureScreen('error-read', 'This didn’t load');
});

test('a failed write', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=allotment&fail=insert into "meals"');
  await app.openTab('Plan');
  await app.pressButton('Create 5-meal default');
  await captureScreen('error-write', /^That didn’t save/);
});

test('a failed startup', async ({ app, captureScreen, page }) => {
  // React logs each error that an error boundary catches.
  await page.addInitScript('console.error = console.warn');
  await app.openPreview('fail=CREATE TABLE');
  await captureScreen('error-startup', 'Cairn ran into a problem');
});

test('a launch that is still opening the database', async ({
  app,
  captureScreen,
  page,
  context,
}) => {
  await context.route('**/*.wasm', () => undefined);
  await app.openPreview();
  await captureScreen('launch', page.getByRole('progressbar', { name: 'Loading' }));
});
