import { test } from './capture';

test('first-use plan states', async ({ app, captureScreen }) => {
  await app.openPreview('notifications=denied');
  await app.openTab('Plan');
  await captureScreen('plan-no-allotment', 'No meals yet');
  await app.pressButton('Set allotment');
  await captureScreen('calculator-empty', 'Block calculator');
  await app.fillField('Weight', '8');
  await app.fillField('Body fat', '90');
  await app.pressButton('Apply');
  await captureScreen('calculator-invalid', 'Enter between 20 and 400 kg.');
  await app.fillField('Weight', '80');
  await app.fillField('Body fat', '20');
  await app.chooseOption('Male');
  await captureScreen('calculator', '98.8 g');
  await app.chooseOption('Set my own');
  await captureScreen('calculator-custom', 'Daily allotment');
  await app.pressButton('Back');
  await captureScreen('discard-prompt', 'Discard your changes?');
  await app.pressButton('Discard', 'Create 5-meal default');
  await captureScreen('plan-choose-allotment', 'How many blocks a day?');
  await app.pressButton(/^14 blocks/);
  await captureScreen('plan-exact', 'Fully planned');
  await app.chooseOption('Breakfast reminder', 'switch');
  await captureScreen('plan-reminder-denied', /^Reminders are off/);
  await app.pressButton(/^Breakfast No foods/);
  await captureScreen('meal-empty', 'Add 4 protein blocks');
  await app.pressButton('Add 4 protein blocks');
  await captureScreen('picker-meal', 'Chicken breast');
  await app.pressButton(/^Chicken breast Paleo skinless, roasted/);
  await captureScreen('picker-detail', '4 protein blocks are');
});

test('empty plan with an allotment', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=allotment');
  await app.openTab('Plan');
  await captureScreen('plan-empty', 'No meals yet');
});

test('planned day states', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=sample');
  await app.openTab('Plan');
  await captureScreen('plan-under', '1 block still to place');
  await app.pressButton('New meal');
  await app.chooseOption('Snack');
  await app.fillField('Notes', 'Eat within half an hour');
  await captureScreen('meal-form', /Your day is fully planned/);
  await app.pressButton('Cancel', 'Discard', 'Plan options');
  await captureScreen('plan-menu', 'Shift all times');
  await app.pressButton(/^Shift all times/, 'Increase time shift', 'Increase time shift');
  await captureScreen('plan-shift', '30 min later');
  await app.pressButton('Cancel', 'Plan options', /^Shop for this plan/, 'Increase days');
  await captureScreen('plan-shop', '2 days');
  await app.pressButton('Cancel', /^Lunch Chicken/);
  await captureScreen('meal-partial', 'Add 1 carb block');
  await app.pressButton('Add a note for today');
  await captureScreen('note-form', 'Save note');
  await app.pressButton('Cancel', 'Back', /^Breakfast Prep/);
  await captureScreen('meal-full', 'Balanced: 4 blocks of each');
});

test('states over the allotment', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=over&clock=12');
  await app.openTab('Plan');
  await captureScreen('plan-over', '1.5 blocks over your allotment');
  await app.swipeLeft(app.getText('Leftovers from dinner'));
  await captureScreen('plan-swipe', app.getButton('Delete Lunch'));
  await app.pressButton(/^Breakfast Egg/);
  await captureScreen('meal-over', 'More than 4 blocks');
  await app.getButton('Duplicate').scrollIntoViewIfNeeded();
  await captureScreen('meal-mixed', 'Counted in the sections above');
  await app.pressButton('Back');
  await app.openTab('Log');
  await captureScreen('log-over', '4 over');
});

test('sixteen meals with the longest name and note', async ({ app, captureScreen }) => {
  await app.openPreview('scenario=crowded');
  await app.openTab('Plan');
  await app.pressButton('New meal');
  await captureScreen('plan-16-meals', /^A plan holds up to 16 meals/);
  await app.pressButton(/^Second breakfast.*Pack it/);
  await captureScreen('meal-long-text', 'Plan notes');
  await app.pressButton('Edit meal');
  await captureScreen('meal-form-long-text', '2,000 / 2,000');
});
