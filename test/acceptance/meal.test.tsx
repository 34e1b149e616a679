import { screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH } from '../seeds';
import { fillFields, openTab, pressButton, tapElement } from '../user';

const PLANNED_BLOCKS_SQL = 'SELECT blocks FROM planned_foods ORDER BY sort_key';

async function openLunch(changes = {}) {
  const app = await renderApp({ tab: 'Plan', seed: createPlanSeed({ ...LUNCH, ...changes }) });
  await pressButton(/^Lunch in/);
  return app;
}

test('each macro shows its blocks against the count of the meal', async () => {
  await openLunch();
  expect(screen.getByLabelText('Protein: 4 of 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbs: 3 of 4')).toBeOnTheScreen();
});

test('a planned food shows a household amount and grams', async () => {
  await openLunch();
  expect(getButton('Broccoli ¾ cup · 125 g')).toBeOnTheScreen();
});

test('adding the missing blocks presets the macro filter and the block count', async () => {
  await openLunch({ foods: { chickenBreast: 1 } });
  await pressButton('Add 3 protein blocks');
  expect(screen.getByRole('checkbox', { name: 'Protein' })).toBeChecked();

  await pressButton(/^Egg /, 'Add to Lunch');

  expect(screen.getByLabelText('Protein: 4 of 4')).toBeOnTheScreen();
});

test('the missing blocks are rounded down, so that adding them never exceeds the meal', async () => {
  await openLunch({ foods: { chickenBreast: 2.7 } });
  expect(getButton('Add 1 protein block')).toBeOnTheScreen();
});

test('pick mode leaves the filters of the Foods tab unchanged', async () => {
  await openLunch();
  await pressButton('Add 1 carb block', 'Back', 'Back');
  await openTab('Foods');
  expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
});

test('a mixed food has its own section and counts toward each macro', async () => {
  await openLunch({ foods: { yogurt: 2 } });
  expect(screen.getByRole('heading', { name: 'Mixed' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^(Protein|Carbs|Fat): 2 of 4$/)).toHaveLength(3);
});

test('after a change of the block count, one action scales the foods', async () => {
  const app = await openLunch();
  await tapElement(getButton('Increase meal blocks'), 4);
  await pressButton('Scale foods');
  expect(await app.queryRows(PLANNED_BLOCKS_SQL)).toEqual([[6], [2], [4], [6]]);
});

test('a removed food is restored by Undo', async () => {
  await openLunch();
  await pressButton(/^Avocado/, 'Remove from meal');
  expect(screen.getByLabelText('Fat: 0 of 4')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByLabelText('Fat: 4 of 4')).toBeOnTheScreen();
});

test('the note for today is stored apart from the notes of the plan', async () => {
  const app = await openLunch({ notes: 'Standing note' });
  await pressButton('Add a note for today');
  await fillFields({ Note: 'Ate late' });
  await pressButton('Save note');
  expect(await app.queryRows('SELECT date, text, notes FROM meal_notes, meals')).toEqual([
    ['2027-01-10', 'Ate late', 'Standing note'],
  ]);
});

test('a duplicate has the same foods', async () => {
  await openLunch();
  await pressButton('Duplicate', 'Save meal', 'Back');
  expect(screen.getAllByText('Chicken breast, Broccoli, Sweet potato, Avocado')).toHaveLength(2);
});

test('Undo restores a deleted meal with its foods', async () => {
  const app = await openLunch();
  await pressButton('Delete');
  expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await app.queryRows(PLANNED_BLOCKS_SQL)).toEqual([[4], [1], [2], [4]]);
});

test('a double tap on "Log this meal" logs each food once', async () => {
  const app = await openLunch();
  await tapElement(getButton('Log this meal'), 2);
  expect(await app.queryRows('SELECT count(*) FROM log_entries')).toEqual([[4]]);
  expect(getButton('Logged today')).toBeDisabled();
});
