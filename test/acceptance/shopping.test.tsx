import { screen } from '@testing-library/react-native';

import { getButton, getControl, listNames } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH, seedTestFood } from '../seeds';
import { choose, enterAmount, fill, openFood, press, tap } from '../user';

const getItem = (name) => getControl('checkbox', name);

async function openTestFood() {
  await renderApp({ seed: seedTestFood });
  await openFood('Test jerky');
}

async function addAmount(amount, unit) {
  await choose(unit);
  await enterAmount(amount);
  await press('Add to shopping list');
}

async function openList() {
  const app = await renderApp({ tab: 'More' });
  await press('Shopping list');
  return app;
}

async function addTypedItem(name, amount = '1') {
  await press('New item');
  await fill({ Name: name, Amount: amount });
  await press('Save item');
}

test('acceptance 6: two taps at 100 g give one item of 200 g', async () => {
  await openTestFood();
  await enterAmount('100');
  await tap(getButton('Add to shopping list'), 2);
  await press('View');
  expect(listNames('checkbox')).toEqual(['Test jerky 200 g']);
});

test('different units give two rows', async () => {
  await openTestFood();
  await addAmount('1', 'piece');
  await addAmount('300', 'g');
  await press('View');
  expect(getItem('Test jerky 1 piece')).toBeOnTheScreen();
  expect(getItem('Test jerky 300 g')).toBeOnTheScreen();
});

test('0.1 and 0.2 cup sum to 0.3', async () => {
  await openTestFood();
  await addAmount('0.1', 'cup');
  await addAmount('0.2', 'cup');
  await press('View');
  expect(getItem('Test jerky 0.3 cup')).toBeOnTheScreen();
});

test('adding to a checked row sums and unchecks it', async () => {
  await openTestFood();
  await addAmount('100', 'g');
  await press('View');
  await tap(getItem('Test jerky 100 g'));
  await press('Back', 'Add to shopping list', 'View');
  expect(getItem('Test jerky 200 g')).not.toBeChecked();
});

test('typed names that differ in case and spacing are summed', async () => {
  await openList();
  await addTypedItem('Paper towels');
  await addTypedItem(' paper  TOWELS ', '2');
  expect(listNames('checkbox')).toEqual(['Paper towels 3 pieces']);
});

test('an edit changes the item in place', async () => {
  await openList();
  await addTypedItem('Limes');
  await press('Edit Limes');
  await fill({ Amount: '1,5' });
  await choose('kg');
  await press('Save item');
  expect(listNames('checkbox')).toEqual(['Limes 1.5 kg']);
});

test('an amount over the limit is refused with its range', async () => {
  await openList();
  await addTypedItem('Limes', '100001');
  expect(screen.getByText('Enter between 0.01 and 100000 pieces.')).toBeOnTheScreen();
});

test('"Clear checked" removes only checked items, and Undo restores them', async () => {
  await openList();
  await addTypedItem('Limes');
  await addTypedItem('Salt');
  await tap(getItem(/^Limes/));
  await press('Clear checked');
  expect(listNames('checkbox')).toEqual(['Salt 1 piece']);
  await press('Undo');
  expect(getItem(/^Limes/)).toBeChecked();
});

test('a meal adds its foods, and a cooked food says so', async () => {
  await renderApp({ tab: 'Plan', seed: createPlanSeed(LUNCH) });
  await press(/^Lunch in/, 'Shop', 'View');
  expect(getItem('Chicken breast 90 g · cooked weight')).toBeOnTheScreen();
});

test('the plan adds each food once, summed over meals and days', async () => {
  const dinner = { name: 'Dinner', hour: 18, blocks: 2, foods: { chickenBreast: 2 } };
  await renderApp({ tab: 'Plan', seed: createPlanSeed(LUNCH, dinner) });
  await press('Plan options', /^Shop for this plan/);
  await tap(getButton('Increase days'), 2);
  await press('Add to list', 'View');
  expect(listNames('checkbox').filter((name) => name.startsWith('Chicken'))).toEqual([
    'Chicken breast 406 g · cooked weight',
  ]);
});
