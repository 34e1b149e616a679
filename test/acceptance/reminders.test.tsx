import { act, screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp, resumeApp } from '../renderApp';
import { createPlanSeed } from '../seeds';
import { advanceTime, choose, pick, press, tap } from '../user';

const DINNER = { name: 'Dinner', hour: 19, blocks: 3 };

const getToggle = () => screen.getByRole('switch', { name: 'Dinner reminder' });
const listScheduled = (app) => [...app.services.reminders.scheduled.values()];

function renderPlan(meals, permission = 'undetermined') {
  return renderApp({
    tab: 'Plan',
    seed: createPlanSeed(...meals),
    configure: ({ services }) => (services.reminders.permission = permission),
  });
}

const renderWithReminder = () => renderPlan([{ ...DINNER, reminderOn: true }], 'granted');

test('acceptance 7: a denied permission reverts the toggle and shows a toast', async () => {
  const app = await renderPlan([DINNER]);
  app.services.reminders.promptResponse = 'denied';
  await tap(getToggle());
  expect(getToggle()).not.toBeChecked();
  expect(
    screen.getByText(/Allow notifications for Cairn in your phone’s Settings/),
  ).toBeOnTheScreen();
});

test('a meal is still saved after a denial in its form', async () => {
  const app = await renderPlan([], 'denied');
  await press('New meal');
  await choose('Dinner');
  await choose('Remind me', 'switch');
  await press('Save meal');
  expect(await app.query('SELECT name, reminder_on FROM meals')).toEqual([['Dinner', 0]]);
});

test('the permission is not requested before a toggle is turned on', async () => {
  const app = await renderPlan([DINNER]);
  expect(app.services.reminders.permission).toBe('undetermined');
});

test('a toggle schedules the name, time and blocks of its meal', async () => {
  const app = await renderPlan([DINNER]);
  await tap(getToggle());
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner', timeMinutes: 1140, blocks: 3 }]);
});

test('a double save, a new time and a relaunch leave one notification at the new time', async () => {
  const app = await renderPlan([DINNER]);
  await press(/^Dinner in/, 'Edit meal');
  await choose('Remind me', 'switch');
  await tap(getButton('Save meal'), 2);
  await press('Back');
  await pick('Dinner time: 19:00', '20:00');
  await app.relaunch();
  expect(listScheduled(app)).toMatchObject([{ timeMinutes: 1200 }]);
});

test('deleting a meal cancels its notification, and Undo schedules it again', async () => {
  const app = await renderWithReminder();
  await press(/^Dinner in/, 'Delete');
  expect(listScheduled(app)).toEqual([]);
  await press('Undo');
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner' }]);
});

test('a schedule that the system has lost is restored at launch', async () => {
  const app = await renderWithReminder();
  app.services.reminders.scheduled.clear();
  await app.relaunch();
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner' }]);
});

test('a permission revoked in Settings turns the reminders off on resume', async () => {
  const app = await renderWithReminder();
  app.services.reminders.permission = 'denied';
  await resumeApp();
  expect(getToggle()).not.toBeChecked();
  expect(listScheduled(app)).toEqual([]);
});

test('a scheduling failure is shown, and Retry recovers', async () => {
  const app = await renderPlan([DINNER]);
  jest.spyOn(app.services.reminders, 'schedule').mockRejectedValueOnce(new Error('alarm limit'));
  await tap(getToggle());
  expect(screen.getByText(/reminders couldn’t be updated/)).toBeOnTheScreen();
  await press('Retry');
  expect(listScheduled(app)).toHaveLength(1);
});

test('tapping a reminder opens its meal', async () => {
  const app = await renderWithReminder();
  await act(async () => app.services.reminders.tapReminder(listScheduled(app)[0].id));
  await advanceTime();
  expect(screen.getByText('19:00 · reminder on')).toBeOnTheScreen();
});

test('a reminder that launches the app opens its meal', async () => {
  const app = await renderWithReminder();
  await app.relaunch(() => app.services.reminders.tapReminder(listScheduled(app)[0].id));
  expect(screen.getByText('19:00 · reminder on')).toBeOnTheScreen();
});
