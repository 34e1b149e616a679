import { test } from './capture';

test('workout states', async ({ app, capture }) => {
  await app.launch('scenario=sample');
  await app.openTab('Workouts');
  await capture('workouts', 'Amanda');
  await app.search('fran');
  await app.press(/^Fran/);
  await capture('workout', 'Best');
  await app.press('Log result');
  await app.type('Minutes', '12');
  await app.type('Seconds', '75');
  await app.press('Save result');
  await capture('result-form-invalid', /^Enter a whole number/);
  await app.press('Cancel', 'Discard', 'Back');
  await app.choose('Bodyweight');
  await capture('workouts-no-match', 'No workouts match');
  await app.search('');
  await capture('workouts-bodyweight', 'Trailhead');
  await app.press(/^Trailhead/);
  await capture('workout-no-results', /^No results yet/);
});

test('More states', async ({ app, capture }) => {
  await app.launch('scenario=sample&mail=none');
  await app.openTab('More');
  await capture('more', '14 blocks a day');
  await app.getText(/^Food data: USDA/).evaluate((element) => element.scrollIntoView());
  await capture('more-about', /^Food data: USDA/);
  await app.press('Paleo and Zone basics');
  await capture('basics', 'What is a block?');
  await app.getText(/not medical advice/).scrollIntoViewIfNeeded();
  await capture('basics-end', /not medical advice/);
  await app.press('Back', 'Export meal notes');
  await capture('export', '6 notes over 6 days');
  await app.press('Email notes');
  await capture('export-no-mail', 'No mail account');
  await app.press('Cancel', /^To:/);
  await app.pick('2026-12-01');
  await capture('export-inverted', /is after/);
});

test('a failed read', async ({ app, capture }) => {
  await app.launch('fail=from "meals"');
  await app.openTab('Plan');
  await capture('error-read', 'This didn’t load');
});

test('a failed write', async ({ app, capture }) => {
  await app.launch('scenario=allotment&fail=insert into "meals"');
  await app.openTab('Plan');
  await app.press('Create 5-meal default');
  await capture('error-write', /^That didn’t save/);
});

test('a failed startup', async ({ app, capture, page }) => {
  // React logs each error that an error boundary catches.
  await page.addInitScript('console.error = console.warn');
  await app.launch('fail=CREATE TABLE');
  await capture('error-startup', 'Cairn ran into a problem');
});

test('a launch that is still opening the database', async ({ app, capture, page, context }) => {
  await context.route('**/*.wasm', () => undefined);
  await app.launch();
  await capture('launch', page.getByRole('progressbar', { name: 'Loading' }));
});
