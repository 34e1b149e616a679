import { screen } from '@testing-library/react-native';

import { seedProfile } from '../../dev/scenarios/samplePlan';
import { getButton } from '../queries';
import { renderApp, resumeApp } from '../renderApp';
import { chooseOption, openFood, pressButton } from '../user';

const renderWithPermission = (permission) =>
  renderApp({
    tab: 'More',
    configure: ({ services }) => (services.reminders.permission = permission),
  });

test('the unit setting changes the display and not the stored weight', async () => {
  const app = await renderApp({ tab: 'More', seed: seedProfile });
  await chooseOption('lb');
  expect(screen.getByText('176.4 lb · 20% body fat · Moderate')).toBeOnTheScreen();
  expect(await app.queryRows('SELECT weight_kg FROM profile')).toEqual([[80]]);
});

test('a denied permission leads to the system settings', async () => {
  const { services } = await renderWithPermission('denied');
  await pressButton('Notifications Off in Settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the permission status refreshes on resume', async () => {
  const { services } = await renderWithPermission('denied');
  services.reminders.permission = 'granted';
  await resumeApp();
  expect(getButton('Notifications Allowed')).toBeOnTheScreen();
});

test('"Contact support" opens the composer with the address and the version', async () => {
  const { services } = await renderApp({ tab: 'More' });
  await pressButton('Contact support');
  expect(services.mail.compose).toHaveBeenCalledWith(
    expect.objectContaining({ recipients: ['help@example.com'], subject: 'Cairn 1.2.3 support' }),
  );
});

test('without a mail account the support address can be copied', async () => {
  const { services } = await renderApp({
    tab: 'More',
    configure: ({ device }) => (device.hasMailAccount = false),
  });
  await pressButton('Contact support', 'Copy address');
  expect(services.copyText).toHaveBeenCalledWith('help@example.com');
});

test('the basics open from Food detail', async () => {
  await renderApp();
  await openFood('Egg');
  await pressButton('Paleo and Zone basics');
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('the basics open from the calculator', async () => {
  await renderApp({ tab: 'More' });
  await pressButton('Block calculator', 'Paleo and Zone basics');
  expect(screen.getByText('What is a block?')).toBeOnTheScreen();
});
