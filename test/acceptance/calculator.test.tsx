import { screen } from '@testing-library/react-native';

import { seedProfile } from '../../dev/scenarios/samplePlan';
import { renderApp } from '../renderApp';
import { chooseOption, fillFields, openTab, pressButton } from '../user';

async function openCalculator(options = {}) {
  const app = await renderApp({ tab: 'More', ...options });
  await pressButton('Block calculator');
  return app;
}

test('acceptance 4: 80 kg, 20% body fat and factor 0.7 give an allotment of 14', async () => {
  await openCalculator();
  await fillFields({ Weight: '80', 'Body fat': '20' });
  await chooseOption(/^Moderate/);
  expect(screen.getByLabelText('Lean mass: 64 kg · 141.1 lb')).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily protein: 98.8 g')).toBeOnTheScreen();

  await pressButton('Apply');
  await openTab('Plan');

  expect(screen.getByLabelText('Daily allotment: 14')).toBeOnTheScreen();
});

test.each([
  ['Female', 11],
  ['Male', 14],
])('%s without body fat gets the default of %d blocks', async (sex, blocks) => {
  await openCalculator();
  await chooseOption(sex);
  await pressButton('Apply');
  expect(screen.getByText(`${blocks} blocks a day`)).toBeOnTheScreen();
});

test('a custom allotment accepts a decimal comma', async () => {
  await openCalculator();
  await chooseOption('Set my own');
  await fillFields({ 'Daily allotment': '16,5' });
  await pressButton('Apply');
  expect(screen.getByText('16.5 blocks a day')).toBeOnTheScreen();
});

test('an invalid field shows its range, stores nothing and keeps the other fields', async () => {
  const app = await openCalculator();
  await fillFields({ Weight: '82,5', 'Body fat': '1e3' });
  await pressButton('Apply');

  expect(screen.getByText('Enter between 3 and 60%.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('82,5');
  expect(await app.queryRows('SELECT * FROM profile')).toEqual([]);
});

test('151 lb is unchanged after an untouched save in kg', async () => {
  await openCalculator();
  await pressButton('kg, switch to lb');
  await fillFields({ Weight: '151', 'Body fat': '20' });
  await pressButton('Apply', 'Block calculator', 'lb, switch to kg');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68.5');

  await pressButton('Apply', 'Block calculator', 'kg, switch to lb');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('151');
});

test('three untouched saves change no stored value', async () => {
  const app = await renderApp({ tab: 'More', seed: seedProfile });
  const expectedRows = await app.queryRows('SELECT * FROM profile, allotments');
  for (let count = 0; count < 3; count++) await pressButton('Block calculator', 'Apply');
  expect(await app.queryRows('SELECT * FROM profile, allotments')).toEqual(expectedRows);
});

test('leaving with edits asks first and can keep them', async () => {
  await openCalculator();
  await fillFields({ Weight: '80' });
  await pressButton('Back', 'Keep editing');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
});
