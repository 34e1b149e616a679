import { screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp, resumeApp } from '../renderApp';
import { createPlanSeed, LUNCH } from '../seeds';
import { setTimeZone, TIME_ZONES } from '../timeZone';
import { chooseOption, fillFields, openFood, openTab, pickValue, pressButton } from '../user';

const renderLog = (meals = [], now?) =>
  renderApp({ tab: 'Log', seed: createPlanSeed(...meals), now });

async function openNewEntry() {
  await pressButton('Add');
  await openFood('Test jerky');
}

async function logTestFood(amount, unit = 'g') {
  await openNewEntry();
  await chooseOption(unit);
  await fillFields({ Amount: amount });
  await pressButton('Add to log');
}

describe('entries', () => {
  test('an entry counts toward its own macro only', async () => {
    await renderLog();
    await logTestFood('70');
    expect(screen.getByLabelText('Protein: 2 of 14, 14 g eaten')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fat: 0 of 14, 3.5 g eaten')).toBeOnTheScreen();
  });

  test('a total beyond the allotment says by how much', async () => {
    await renderLog();
    await logTestFood('560');
    expect(screen.getByLabelText(/^Protein: 16 of 14, 2 over/)).toBeOnTheScreen();
  });

  test('4 oz stores 113.4 g and 3.24 blocks, before and after untouched edits', async () => {
    const app = await renderLog();
    const readRows = () => app.queryRows('SELECT amount, unit, grams, blocks FROM log_entries');
    await logTestFood('4', 'oz');
    expect(await readRows()).toEqual([[4, 'oz', 113.4, 3.24]]);
    for (let count = 0; count < 3; count++) await pressButton(/^Test jerky/, 'Save entry');
    expect(await readRows()).toEqual([[4, 'oz', 113.4, 3.24]]);
  });

  test('an untouched edit keeps the unrounded amount of a planned food', async () => {
    const app = await renderLog([LUNCH]);
    await pressButton(/^Log this meal/);
    const expectedRows = await app.queryRows('SELECT * FROM log_entries');
    await pressButton(/^Broccoli/, 'Save entry');
    expect(await app.queryRows('SELECT * FROM log_entries')).toEqual(expectedRows);
  });

  test.each(['0', '', '-5', 'abc', '10001'])(
    'the amount "%s" is refused with its range',
    async (amount) => {
      const app = await renderLog();
      await logTestFood(amount);
      expect(screen.getByText('Enter between 0.01 and 10000 g.')).toBeOnTheScreen();
      expect(await app.queryRows('SELECT * FROM log_entries')).toEqual([]);
    },
  );

  test('a new entry suggests the meal nearest in time', async () => {
    await renderLog([{ name: 'Breakfast', hour: 7, blocks: 4 }, LUNCH]);
    await openNewEntry();
    expect(screen.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  });

  test('pick mode starts with recent foods and their last amount', async () => {
    await renderLog();
    await logTestFood('4', 'oz');
    await pressButton('Add', /4 oz last time$/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
  });

  test('"Log it" on Food detail logs the amount shown', async () => {
    await renderApp();
    await openFood('Chicken breast');
    await pressButton('Log it', 'Add to log', 'Back');
    await openTab('Log');
    expect(getButton('Chicken breast 23 g 1 block')).toBeOnTheScreen();
  });

  test('a food without blocks can be logged', async () => {
    await renderLog();
    await pressButton('Add');
    await openFood('Water');
    await pressButton('Add to log');
    expect(getButton('Water 100 g No blocks')).toBeOnTheScreen();
  });

  test('a deleted entry is restored by Undo', async () => {
    await renderLog();
    await logTestFood('70');
    await pressButton(/^Test jerky/, 'Delete entry');
    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(getButton('Test jerky 70 g 2 blocks')).toBeOnTheScreen();
  });

  test('a planned meal is logged in one tap, with Undo', async () => {
    await renderLog([LUNCH]);
    await pressButton(/^Log this meal/);
    expect(screen.getByLabelText(/^Carbs: 3 of 14/)).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('the entry of a deleted food keeps its name and stays editable', async () => {
    await renderLog();
    await logTestFood('70');
    await openTab('Foods');
    await openFood('Test jerky');
    await pressButton('Edit food', 'Delete food', 'Delete');
    await openTab('Log');

    await pressButton('Test jerky (removed food) 70 g 2 blocks');
    await fillFields({ Amount: '105' });
    await pressButton('Save entry');

    expect(getButton('Test jerky (removed food) 105 g 3 blocks')).toBeOnTheScreen();
  });

  test('deleting a meal keeps its past entries, note and totals', async () => {
    await renderLog([LUNCH]);
    await chooseOption(/^Saturday 9/);
    await pressButton(/^Log this meal/, 'Lunch note');
    await fillFields({ Note: 'Too salty' });
    await pressButton('Save note');

    await openTab('Plan');
    await pressButton(/^Lunch in/, 'Delete');
    await openTab('Log');

    expect(screen.getByRole('heading', { name: /^Lunch\s13:00/ })).toBeOnTheScreen();
    expect(screen.getByText('Too salty')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Protein: 4 of 14/)).toBeOnTheScreen();
  });
});

describe.each(TIME_ZONES)('dates in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('after a resume past midnight, new entries get the new date', async () => {
    const app = await renderLog([], new Date(2027, 0, 10, 23, 58));
    await resumeApp(new Date(2027, 0, 11, 7, 0));
    await logTestFood('70');
    expect(screen.getByText('Today, 11 January')).toBeOnTheScreen();
    expect(await app.queryRows('SELECT date FROM log_entries')).toEqual([['2027-01-11']]);
  });

  test('an entry added to yesterday is dated yesterday, and Log stays there', async () => {
    const app = await renderLog([], new Date(2027, 0, 10, 0, 10));
    await pickValue('Choose a date', '2027-01-09');
    await logTestFood('70');
    expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
    expect(await app.queryRows('SELECT date FROM log_entries')).toEqual([['2027-01-09']]);
  });

  test('yesterday keeps the allotment that was in force', async () => {
    await renderLog([], new Date(2027, 0, 9, 12, 0));
    await logTestFood('490');
    await resumeApp(new Date(2027, 0, 10, 0, 10));
    await openTab('More');
    await pressButton('Block calculator');
    await chooseOption('Set my own');
    await fillFields({ 'Daily allotment': '12' });
    await pressButton('Apply');
    await openTab('Log');
    expect(screen.getByLabelText(/^Protein: 0 of 12/)).toBeOnTheScreen();

    await chooseOption(/^Saturday 9/);

    expect(screen.getByLabelText(/^Protein: 14 of 14/)).toBeOnTheScreen();
  });
});

test('an entry logged at 23:30 in Los Angeles keeps its date in Auckland', async () => {
  setTimeZone('America/Los_Angeles');
  await renderLog([], new Date('2027-01-10T23:30:00-08:00'));
  await logTestFood('70');

  setTimeZone('Pacific/Auckland');
  await resumeApp();

  expect(screen.getByText('Today, 11 January')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sunday 10 January, has entries' })).toBeOnTheScreen();
});
