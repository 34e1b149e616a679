import { screen } from '@testing-library/react-native';

import { getButton, listNames } from '../queries';
import { renderApp } from '../renderApp';
import { createPlanSeed, LUNCH, seedTestFood } from '../seeds';
import {
  chooseOption,
  enterAmount,
  fillFields,
  openFood,
  openTab,
  pressButton,
  tapElement,
} from '../user';

const listRows = () => listNames('button').filter((name) => name.endsWith(' block'));
const chooseChip = (name) => chooseOption(name, 'checkbox');

describe('list', () => {
  test('acceptance 2: Paleo and Favorable leave only favorable Paleo carbs', async () => {
    await renderApp();
    await chooseChip('Paleo');
    await chooseChip('Favorable');

    expect(listRows().length).toBeGreaterThan(5);
    for (const row of listRows()) expect(row).toMatch(/ Paleo Favorable .* carb block$/);
  });

  test('a search shows the grams per block of the plain food first', async () => {
    await renderApp();
    await fillFields({ 'Search foods': 'breast chicken' });
    expect(listRows()[0]).toBe('Chicken breast Paleo skinless, roasted 23 g protein block');
  });

  test('a corrected typo is shown', async () => {
    await renderApp();
    await fillFields({ 'Search foods': 'brocoli' });
    expect(screen.getByText('Showing results for “broccoli”')).toBeOnTheScreen();
  });

  test('a second zone class replaces the first', async () => {
    await renderApp();
    await chooseChip('Favorable');
    await chooseChip('Moderate');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Moderate');
  });

  test('Protein with a zone class explains the empty result', async () => {
    await renderApp();
    await chooseChip('Favorable');
    await chooseChip('Protein');
    expect(screen.getByText('No foods match. Clear filters or search online.')).toBeOnTheScreen();
    expect(screen.getByText('Zone classes apply to carbs only.')).toBeOnTheScreen();
  });

  test('filters persist across launches', async () => {
    const app = await renderApp();
    await chooseChip('Fat');
    await app.relaunchApp();
    expect(screen.getByRole('checkbox', { name: 'Fat' })).toBeChecked();
  });

  test('a favorite is listed first', async () => {
    await renderApp();
    await openFood('Walnuts');
    await pressButton('Add to favorites', 'Back', 'Clear search');
    expect(listRows()[0]).toMatch(/^Walnuts/);
  });
});

describe('detail', () => {
  async function openTestFood() {
    await renderApp({ seed: seedTestFood });
    await openFood('Test jerky');
  }

  test('acceptance 3: 2 blocks of a food with 20 g protein per 100 g are 70 g', async () => {
    await openTestFood();
    await tapElement(getButton('Increase blocks'), 2);
    expect(getButton('Amount: 70 g')).toBeOnTheScreen();
  });

  test('a macro under 0.5 g per 100 g reads n/a', async () => {
    await openTestFood();
    expect(screen.getByLabelText('Carbs: 0 g, n/a')).toBeOnTheScreen();
  });

  test('only the units that the food has are offered', async () => {
    await openTestFood();
    expect(listNames('radio')).toEqual(['g', 'oz', 'cup', 'piece']);
  });

  test('switching the unit converts the amount', async () => {
    await openTestFood();
    await chooseOption('oz');
    expect(getButton('Amount: 1.2 oz')).toBeOnTheScreen();
  });

  test('the blocks follow a typed amount', async () => {
    await openTestFood();
    await enterAmount('105');
    expect(screen.getByText('3 protein blocks are')).toBeOnTheScreen();
  });

  test('"1,000" as grams asks which number is meant', async () => {
    await openTestFood();
    await enterAmount('1,000');
    expect(screen.getByText('Do you mean 1000 or 1? Type one of them.')).toBeOnTheScreen();
    expect(getButton('Log it')).toBeDisabled();
  });

  test('a bundled food cannot be edited', async () => {
    await renderApp();
    await openFood('Egg');
    expect(screen.queryByRole('button', { name: 'Edit food' })).toBeNull();
  });
});

describe('custom foods', () => {
  test('a saved food gets the category suggested by its macros', async () => {
    await renderApp();
    await pressButton('New food');
    await fillFields({ Name: 'Nut bar', Protein: '10', Carbs: '20', Fat: '50' });
    await pressButton('Save food');
    expect(screen.getByText('1 fat block is')).toBeOnTheScreen();
  });

  test('a suggested category follows edited macros', async () => {
    await renderApp({ seed: seedTestFood });
    await openFood('Test jerky');
    await pressButton('Edit food');
    await fillFields({ Protein: '0', Fat: '60' });
    await pressButton('Save food');
    expect(screen.getByText('1 fat block is')).toBeOnTheScreen();
  });

  test('a category whose macro the food lacks is refused', async () => {
    await renderApp();
    await pressButton('New food');
    await fillFields({ Name: 'Bar', Fat: '60' });
    await chooseOption('Protein');
    await pressButton('Save food');
    expect(screen.getByText(/too little protein to make a block/)).toBeOnTheScreen();
  });

  test('macros that exceed 100 g together are refused', async () => {
    await renderApp();
    await pressButton('New food');
    await fillFields({ Name: 'Bar', Protein: '60', Fat: '50' });
    await pressButton('Save food');
    expect(screen.getByText('The three add up to 110 g. The most is 100 g.')).toBeOnTheScreen();
  });

  test('three untouched saves change no stored value', async () => {
    const app = await renderApp({ seed: seedTestFood });
    const readRows = () => app.queryRows("SELECT * FROM foods WHERE source = 'custom'");
    const expectedRows = await readRows();
    await openFood('Test jerky');
    for (let count = 0; count < 3; count++) await pressButton('Edit food', 'Save food');
    expect(await readRows()).toEqual(expectedRows);
  });

  test('deleting a planned food names the meal first', async () => {
    await renderApp({ seed: createPlanSeed({ ...LUNCH, foods: {} }) });
    await openFood('Test jerky');
    await pressButton('Add to meal', /^Lunch/, 'Edit food', 'Delete food');
    expect(screen.getByText(/It will be removed from Lunch\./)).toBeOnTheScreen();

    await pressButton('Delete');
    await openTab('Plan');

    expect(screen.getByText('No foods yet')).toBeOnTheScreen();
  });
});
