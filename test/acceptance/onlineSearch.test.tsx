import { screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp } from '../renderApp';
import { chooseOption, fillFields, pressButton } from '../user';

const ONLINE_FOODS_SQL =
  "SELECT name, external_id, zone_class, is_paleo FROM foods WHERE source = 'online'";
const renderOffline = () => renderApp({ configure: ({ device }) => (device.isOnline = false) });

async function searchOnline(query) {
  const app = await renderApp();
  await pressButton('Online search');
  await fillFields({ 'Food name': query });
  await pressButton('Search');
  return app;
}

test('acceptance 10: offline, the search is disabled with a banner and the list still filters', async () => {
  await renderOffline();
  await pressButton('Online search');
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Food name')).toBeDisabled();

  await pressButton('Back');
  await chooseOption('Fat', 'checkbox');

  expect(getButton(/^Almonds/)).toBeOnTheScreen();
  expect(screen.queryByText('Chicken breast')).toBeNull();
});

test('offline, the empty list does not offer online search', async () => {
  await renderOffline();
  await fillFields({ 'Search foods': 'qqqqqq' });
  expect(getButton('Add a custom food')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Search online' })).toBeNull();
});

test('no query is sent until the user submits it', async () => {
  const { services } = await renderApp();
  const search = jest.spyOn(services.foodSearch, 'search');
  await fillFields({ 'Search foods': 'qqqqqq' });
  await pressButton('Search online');
  await fillFields({ 'Food name': 'salmon' });
  expect(search).not.toHaveBeenCalled();
});

test.each([
  ['timeout', 'Search unavailable, try again'],
  ['quota', 'Online search limit reached today'],
])('a %s error shows "%s"', async (query, message) => {
  await searchOnline(query);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a result is saved with the chosen Paleo flag and zone class', async () => {
  const app = await searchOnline('coconut');
  await pressButton('Coconut flour');
  await chooseOption('Moderate');
  await chooseOption('Paleo', 'switch');
  await pressButton('Save food');
  expect(await app.queryRows(ONLINE_FOODS_SQL)).toEqual([['Coconut flour', 'x4', 'moderate', 1]]);
});

test('choosing a saved result again opens the one stored food with its edits', async () => {
  const app = await searchOnline('jerky');
  await pressButton('Salmon jerky');
  await fillFields({ Name: 'My jerky' });
  await pressButton('Save food', 'Back', 'Salmon jerky');
  expect(screen.getByRole('heading', { name: 'My jerky' })).toBeOnTheScreen();
  expect(await app.queryRows(ONLINE_FOODS_SQL)).toHaveLength(1);
});

test('invalid nutrition shows an error and saves no food', async () => {
  const app = await searchOnline('incomplete');
  await pressButton('Incomplete snack bar');
  expect(screen.getByText(/nutrition figures are incomplete/)).toBeOnTheScreen();
  expect(await app.queryRows(ONLINE_FOODS_SQL)).toEqual([]);
});

test('a build without a provider offers a custom food', async () => {
  await renderApp({ configure: ({ services }) => (services.foodSearch = null) });
  await pressButton('Online search');
  expect(screen.getByText('Online search is not available in this build')).toBeOnTheScreen();
  expect(getButton('Add a custom food')).toBeOnTheScreen();
});
