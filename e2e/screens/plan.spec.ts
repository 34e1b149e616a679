import { test } from './capture';

test('first-use plan states', async ({ app, capture }) => {
  await app.launch('notifications=denied');
  await app.openTab('Plan');
  await capture('plan-no-allotment', 'No meals yet');
  await app.press('Set allotment');
  await capture('calculator-empty', 'Block calculator');
  await app.type('Weight', '8');
  await app.type('Body fat', '90');
  await app.press('Apply');
  await capture('calculator-invalid', 'Enter between 20 and 400 kg.');
  await app.type('Weight', '80');
  await app.type('Body fat', '20');
  await app.choose('Male');
  await capture('calculator', '98.8 g');
  await app.choose('Set my own');
  await capture('calculator-custom', 'Daily allotment');
  await app.press('Back');
  await capture('discard-prompt', 'Discard your changes?');
  await app.press('Discard', 'Create 5-meal default');
  await capture('plan-choose-allotment', 'How many blocks a day?');
  await app.press(/^14 blocks/);
  await capture('plan-exact', 'Fully planned');
  await app.choose('Breakfast reminder', 'switch');
  await capture('plan-reminder-denied', /^Reminders are off/);
  await app.press(/^Breakfast No foods/);
  await capture('meal-empty', 'Add 4 protein blocks');
  await app.press('Add 4 protein blocks');
  await capture('picker-meal', 'Chicken breast');
  await app.press(/^Chicken breast Paleo skinless, roasted/);
  await capture('picker-detail', '4 protein blocks are');
});

test('empty plan with an allotment', async ({ app, capture }) => {
  await app.launch('scenario=allotment');
  await app.openTab('Plan');
  await capture('plan-empty', 'No meals yet');
});

test('planned day states', async ({ app, capture }) => {
  await app.launch('scenario=sample');
  await app.openTab('Plan');
  await capture('plan-under', '1 block still to place');
  await app.press('New meal');
  await app.choose('Snack');
  await app.type('Notes', 'Eat within half an hour');
  await capture('meal-form', /Your day is fully planned/);
  await app.press('Cancel', 'Discard', 'Plan options');
  await capture('plan-menu', 'Shift all times');
  await app.press(/^Shift all times/, 'Increase time shift', 'Increase time shift');
  await capture('plan-shift', '30 min later');
  await app.press('Cancel', 'Plan options', /^Shop for this plan/, 'Increase days');
  await capture('plan-shop', '2 days');
  await app.press('Cancel', /^Lunch Chicken/);
  await capture('meal-partial', 'Add 1 carb block');
  await app.press('Add a note for today');
  await capture('note-form', 'Save note');
  await app.press('Cancel', 'Back', /^Breakfast Prep/);
  await capture('meal-full', 'Balanced: 4 blocks of each');
});

test('states over the allotment', async ({ app, capture }) => {
  await app.launch('scenario=over&clock=12');
  await app.openTab('Plan');
  await capture('plan-over', '1.5 blocks over your allotment');
  await app.swipeLeft(app.getText('Leftovers from dinner'));
  await capture('plan-swipe', app.getButton('Delete Lunch'));
  await app.press(/^Breakfast Egg/);
  await capture('meal-over', 'More than 4 blocks');
  await app.getButton('Duplicate').scrollIntoViewIfNeeded();
  await capture('meal-mixed', 'Counted in the sections above');
  await app.press('Back');
  await app.openTab('Log');
  await capture('log-over', '4 over');
});

test('sixteen meals with the longest name and note', async ({ app, capture }) => {
  await app.launch('scenario=crowded');
  await app.openTab('Plan');
  await app.press('New meal');
  await capture('plan-16-meals', /^A plan holds up to 16 meals/);
  await app.press(/^Second breakfast.*Pack it/);
  await capture('meal-long-text', 'Plan notes');
  await app.press('Edit meal');
  await capture('meal-form-long-text', '2,000 / 2,000');
});
