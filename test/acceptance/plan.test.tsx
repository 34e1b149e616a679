import { screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp, resumeApp } from '../renderApp';
import { createMeals, createPlanSeed, LUNCH } from '../seeds';
import {
  advanceTime,
  chooseOption,
  fillFields,
  openTab,
  pickValue,
  pressButton,
  tapElement,
} from '../user';

const BREAKFAST = { name: 'Breakfast', hour: 7, blocks: 4 };
const MEALS_SQL = 'SELECT name, time_minutes, blocks FROM meals ORDER BY time_minutes, sort_key';

const renderPlan = (...meals) => renderApp({ tab: 'Plan', seed: createPlanSeed(...meals) });
const readBlocks = async (app) => (await app.queryRows(MEALS_SQL)).map(([, , blocks]) => blocks);
const listTimeLabels = () =>
  screen.getAllByLabelText(/ time: /).map((button) => button.props.accessibilityLabel);

describe('first use', () => {
  test('acceptance 1: a fresh install has no meals and no log entries', async () => {
    const app = await renderApp({ tab: 'Plan' });
    expect(screen.getByText('No meals yet')).toBeOnTheScreen();
    await openTab('Log');
    expect(screen.getByText('Nothing logged today.')).toBeOnTheScreen();
    expect(
      await app.queryRows('SELECT (SELECT count(*) FROM meals), count(*) FROM log_entries'),
    ).toEqual([[0, 0]]);
  });

  test('acceptance 5: the default plan splits 14 into 4, 2.5, 2.5, 2.5 and 2.5', async () => {
    const app = await renderPlan();
    await pressButton('Create 5-meal default');
    expect(await app.queryRows(MEALS_SQL)).toEqual([
      ['Breakfast', 420, 4],
      ['Morning snack', 600, 2.5],
      ['Lunch', 780, 2.5],
      ['Afternoon snack', 960, 2.5],
      ['Dinner', 1140, 2.5],
    ]);
    expect(screen.getByLabelText('Planned: 14')).toBeOnTheScreen();
  });

  test('without an allotment, the default plan first offers one', async () => {
    const app = await renderApp({ tab: 'Plan' });
    await pressButton('Create 5-meal default', /^11 blocks/);
    expect(await readBlocks(app)).toEqual([3, 2, 2, 2, 2]);
  });

  test('a double tap on "Create 5-meal default" creates one plan', async () => {
    const app = await renderPlan();
    await tapElement(getButton('Create 5-meal default'), 2);
    expect(await app.queryRows(MEALS_SQL)).toHaveLength(5);
  });
});

describe('meal form', () => {
  test('a new meal defaults to the largest gap and at most 5 of the remaining blocks', async () => {
    const app = await renderPlan(BREAKFAST, LUNCH);
    await pressButton('New meal');
    await chooseOption('Snack');
    expect(screen.getByText('That makes 13 of 14. 1 block still to place.')).toBeOnTheScreen();
    await pressButton('Save meal');
    expect(await app.queryRows(MEALS_SQL)).toContainEqual(['Snack', 600, 5]);
  });

  test('a double tap on Save creates one meal', async () => {
    const app = await renderPlan();
    await pressButton('New meal');
    await chooseOption('Lunch');
    await tapElement(getButton('Save meal'), 2);
    expect(await app.queryRows(MEALS_SQL)).toHaveLength(1);
  });

  test.each([
    ['Name', ' ', 'Enter a name of 1 to 40 characters.'],
    ['Name', 'x'.repeat(41), 'Enter a name of 1 to 40 characters.'],
    ['Notes', 'x'.repeat(2001), 'Shorten this to 2,000 characters or fewer.'],
  ])(
    'an invalid %s field keeps its text and shows the limit (%#)',
    async (label, text, message) => {
      await renderPlan();
      await pressButton('New meal');
      await fillFields({ Name: 'Lunch', [label]: text });
      await pressButton('Save meal');
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    },
  );

  test('three untouched saves change no stored value', async () => {
    const app = await renderPlan({ ...LUNCH, notes: ' two\nlines ' });
    const expectedRows = await app.queryRows('SELECT * FROM meals');
    await pressButton(/two lines$/);
    for (let count = 0; count < 3; count++) await pressButton('Edit meal', 'Save meal');
    expect(await app.queryRows('SELECT * FROM meals')).toEqual(expectedRows);
  });

  test('closing with edits asks first', async () => {
    await renderPlan();
    await pressButton('New meal');
    await fillFields({ Name: 'Brunch' });
    await pressButton('Cancel', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Brunch');
  });

  test('a seventeenth meal is refused with a message', async () => {
    await renderPlan(...createMeals(...Array(16).fill(0.5)));
    await pressButton('New meal');
    expect(
      screen.getByText('A plan holds up to 16 meals. Delete one to add another.'),
    ).toBeOnTheScreen();
  });
});

describe('shaping the day', () => {
  test('ten quick taps on a stepper are ten steps', async () => {
    await renderPlan(BREAKFAST);
    await tapElement(getButton('Increase Breakfast blocks'), 10);
    expect(screen.getByLabelText('Remaining: 5')).toBeOnTheScreen();
  });

  test('a negative remaining count is red', async () => {
    await renderPlan(...createMeals(10, 5.5));
    expect(screen.getByText('−1.5')).toHaveStyle({ color: '#B91C1C' });
  });

  test('a changed time moves the card', async () => {
    await renderPlan(BREAKFAST, LUNCH);
    await pickValue('Breakfast time: 07:00', '14:30');
    expect(listTimeLabels()).toEqual(['Lunch time: 13:00', 'Breakfast time: 14:30']);
  });

  test('equal times keep the order of creation', async () => {
    await renderPlan(LUNCH, BREAKFAST);
    await pickValue('Breakfast time: 07:00', '13:00');
    expect(listTimeLabels()).toEqual(['Lunch time: 13:00', 'Breakfast time: 13:00']);
  });

  test('times follow the 12-hour setting', async () => {
    await renderApp({
      tab: 'Plan',
      seed: createPlanSeed(LUNCH),
      configure: ({ device }) => (device.uses24HourClock = false),
    });
    expect(listTimeLabels()).toEqual(['Lunch time: 1:00 PM']);
  });

  test('Rebalance scales the meals, and Undo restores them', async () => {
    const app = await renderPlan(...createMeals(4, 1, 4, 1, 3));
    await pressButton('Rebalance');
    expect(await readBlocks(app)).toEqual([4.5, 1, 4.5, 1, 3]);
    await pressButton('Undo');
    expect(await readBlocks(app)).toEqual([4, 1, 4, 1, 3]);
  });

  test('a new allotment does not change the meals', async () => {
    const app = await renderPlan(...createMeals(7, 7));
    await pressButton('Plan options', /^Block calculator/);
    await chooseOption('Set my own');
    await fillFields({ 'Daily allotment': '11' });
    await pressButton('Apply');
    expect(screen.getByText('3 blocks over your allotment')).toBeOnTheScreen();
    expect(await readBlocks(app)).toEqual([7, 7]);
  });

  test('shifting moves every time, and Undo restores them', async () => {
    await renderPlan(BREAKFAST, LUNCH);
    await pressButton('Plan options', /^Shift all times/, 'Decrease time shift', 'Shift times');
    expect(listTimeLabels()).toEqual(['Breakfast time: 06:45', 'Lunch time: 12:45']);
    await pressButton('Undo');
    expect(listTimeLabels()).toEqual(['Breakfast time: 07:00', 'Lunch time: 13:00']);
  });

  test('shifting stops before midnight', async () => {
    await renderPlan({ name: 'Supper', hour: 23.5, blocks: 1 });
    await pressButton('Plan options', /^Shift all times/, 'Increase time shift');
    expect(getButton('Increase time shift')).toBeDisabled();
  });

  test('a gap over five hours offers a snack in its middle', async () => {
    const app = await renderPlan(BREAKFAST, LUNCH);
    await pressButton('Add a snack', 'Save meal');
    expect(await app.queryRows(MEALS_SQL)).toContainEqual(['Snack', 600, 1]);
  });
});

describe('next meal', () => {
  test('the countdown advances each minute', async () => {
    await renderPlan(BREAKFAST, LUNCH);
    expect(screen.getByText('in 3 h 19 min')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByText('in 3 h 18 min')).toBeOnTheScreen();
  });

  test('after a resume past the last meal, the first meal is next', async () => {
    await renderPlan(BREAKFAST, LUNCH);
    await resumeApp(new Date(2027, 0, 10, 23, 30));
    expect(getButton(/^Breakfast in 7 h 30 min/)).toBeOnTheScreen();
  });
});
