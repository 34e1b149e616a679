import { screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp } from '../renderApp';
import { choose, fill, press } from '../user';

const ONLINE_FOODS_SQL =
  "SELECT name, external_id, zone_class, is_paleo FROM foods WHERE source = 'online'";
const renderOffline = () => renderApp({ configure: ({ device }) => (device.isOnline = false) });

async function searchOnline(query) {
  const app = await renderApp();
  await press('Online search');
  await fill({ 'Food name': query });
  await press('Search');
  return app;
}

test('acceptance 10: offline, the search is disabled with a banner and the list still filters', async () => {
  await renderOffline();
  await press('Online search');
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Food name')).toBeDisabled();

  await press('Back');
  await choose('Fat', 'checkbox');

  expect(getButton(/^Almonds/)).toBeOnTheScreen();
  expect(screen.queryByText('Chicken breast')).toBeNull();
});

test('offline, the empty list does not offer online search', async () => {
  await renderOffline();
  await fill({ 'Search foods': 'qqqqqq' });
  expect(getButton('Add a custom food')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Search online' })).toBeNull();
});

test('no query is sent until the user submits it', async () => {
  const { services } = await renderApp();
  const search = jest.spyOn(services.foodSearch, 'search');
  await fill({ 'Search foods': 'qqqqqq' });
  await press('Search online');
  await fill({ 'Food name': 'salmon' });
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
  await press('Coconut flour');
  await choose('Moderate');
  await choose('Paleo', 'switch');
  await press('Save food');
  expect(await app.query(ONLINE_FOODS_SQL)).toEqual([['Coconut flour', 'x4', 'moderate', 1]]);
});

test('saving the same externalId twice gives one food', async () => {
  const app = await searchOnline('jerky');
  await press('Salmon jerky', 'Save food', 'Back', 'Salmon jerky', 'Save food');
  expect(await app.query(ONLINE_FOODS_SQL)).toHaveLength(1);
});

test('invalid nutrition shows an error and saves no food', async () => {
  const app = await searchOnline('incomplete');
  await press('Incomplete snack bar');
  expect(screen.getByText(/nutrition figures are incomplete/)).toBeOnTheScreen();
  expect(await app.query(ONLINE_FOODS_SQL)).toEqual([]);
});

test('a build without a provider offers a custom food', async () => {
  await renderApp({ configure: ({ services }) => (services.foodSearch = null) });
  await press('Online search');
  expect(screen.getByText('Online search is not available in this build')).toBeOnTheScreen();
  expect(getButton('Add a custom food')).toBeOnTheScreen();
});
