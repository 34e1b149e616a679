import { screen } from '@testing-library/react-native';

import { getButton, getControl, listNames } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH, seedTestFood } from '../seeds';
import { chooseOption, enterAmount, fillFields, openFood, pressButton, tapElement } from '../user';

const getItem = (name) => getControl('checkbox', name);

async function openTestFood() {
  await renderApp({ seed: seedTestFood });
  await openFood('Test jerky');
}

async function addAmount(amount, unit) {
  await chooseOption(unit);
  await enterAmount(amount);
  await pressButton('Add to shopping list');
}

async function openList() {
  const app = await renderApp({ tab: 'More' });
  await pressButton('Shopping list');
  return app;
}

async function addTypedItem(name, amount = '1') {
  await pressButton('New item');
  await fillFields({ Name: name, Amount: amount });
  await pressButton('Save item');
}

test('acceptance 6: two taps at 100 g give one item of 200 g', async () => {
  await openTestFood();
  await enterAmount('100');
  await tapElement(getButton('Add to shopping list'), 2);
  await pressButton('View');
  expect(listNames('checkbox')).toEqual(['Test jerky 200 g']);
});

test('different units give two rows', async () => {
  await openTestFood();
  await addAmount('1', 'piece');
  await addAmount('300', 'g');
  await pressButton('View');
  expect(getItem('Test jerky 1 piece')).toBeOnTheScreen();
  expect(getItem('Test jerky 300 g')).toBeOnTheScreen();
});

test('0.1 and 0.2 cup sum to 0.3', async () => {
  await openTestFood();
  await addAmount('0.1', 'cup');
  await addAmount('0.2', 'cup');
  await pressButton('View');
  expect(getItem('Test jerky 0.3 cup')).toBeOnTheScreen();
});

test('adding to a checked row sums and unchecks it', async () => {
  await openTestFood();
  await addAmount('100', 'g');
  await pressButton('View');
  await tapElement(getItem('Test jerky 100 g'));
  await pressButton('Back', 'Add to shopping list', 'View');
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
  await pressButton('Edit Limes');
  await fillFields({ Amount: '1,5' });
  await chooseOption('kg');
  await pressButton('Save item');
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
  await tapElement(getItem(/^Limes/));
  await pressButton('Clear checked');
  expect(listNames('checkbox')).toEqual(['Salt 1 piece']);
  await pressButton('Undo');
  expect(getItem(/^Limes/)).toBeChecked();
});

test('a meal adds its foods, and a cooked food says so', async () => {
  await renderApp({ tab: 'Plan', seed: createPlanSeed(LUNCH) });
  await pressButton(/^Lunch in/, 'Shop', 'View');
  expect(getItem('Chicken breast 90 g · cooked weight · skinless, roasted')).toBeOnTheScreen();
});

test('the plan adds each food once, summed over meals and days', async () => {
  const dinner = { name: 'Dinner', hour: 18, blocks: 2, foods: { chickenBreast: 2 } };
  await renderApp({ tab: 'Plan', seed: createPlanSeed(LUNCH, dinner) });
  await pressButton('Plan options', /^Shop for this plan/);
  await tapElement(getButton('Increase days'), 2);
  await pressButton('Add to list', 'View');
  expect(listNames('checkbox').filter((name) => name.startsWith('Chicken'))).toEqual([
    'Chicken breast 406 g · cooked weight · skinless, roasted',
  ]);
});
