import { act, screen } from '@testing-library/react-native';

import { getButton } from '../queries';
import { renderApp, resumeApp } from '../renderApp';
import { createPlanSeed } from '../seeds';
import { setTimeZone } from '../timeZone';
import { advanceTime, chooseOption, pickValue, pressButton, tapElement } from '../user';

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
  await tapElement(getToggle());
  expect(getToggle()).not.toBeChecked();
  expect(
    screen.getByText(/Allow notifications for Cairn in your phone’s Settings/),
  ).toBeOnTheScreen();
});

test('a meal is still saved after a denial in its form', async () => {
  const app = await renderPlan([], 'denied');
  await pressButton('New meal');
  await chooseOption('Dinner');
  await chooseOption('Remind me', 'switch');
  await pressButton('Save meal');
  expect(await app.queryRows('SELECT name, reminder_on FROM meals')).toEqual([['Dinner', 0]]);
});

test('the permission is not requested before a toggle is turned on', async () => {
  const app = await renderPlan([DINNER]);
  expect(app.services.reminders.permission).toBe('undetermined');
});

test('a toggle schedules the name, time and blocks of its meal', async () => {
  const app = await renderPlan([DINNER]);
  await tapElement(getToggle());
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner', timeMinutes: 1140, blocks: 3 }]);
});

test('a double save, a new time and a relaunch leave one notification at the new time', async () => {
  const app = await renderPlan([DINNER]);
  await pressButton(/^Dinner in/, 'Edit meal');
  await chooseOption('Remind me', 'switch');
  await tapElement(getButton('Save meal'), 2);
  await pressButton('Back');
  await pickValue('Dinner time: 19:00', '20:00');
  await app.relaunchApp();
  expect(listScheduled(app)).toMatchObject([{ timeMinutes: 1200 }]);
});

test('deleting a meal cancels its notification, and Undo schedules it again', async () => {
  const app = await renderWithReminder();
  await pressButton(/^Dinner in/, 'Delete');
  expect(listScheduled(app)).toEqual([]);
  await pressButton('Undo');
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner' }]);
});

test('a schedule that the system has lost is restored at launch', async () => {
  const app = await renderWithReminder();
  app.services.reminders.scheduled.clear();
  await app.relaunchApp();
  expect(listScheduled(app)).toMatchObject([{ name: 'Dinner' }]);
});

test('a launch schedules again a notification that is listed but may have no alarm', async () => {
  const app = await renderWithReminder();
  await app.relaunchApp();
  expect(await app.services.reminders.listScheduledIds()).toEqual(['notification-2']);
});

test('a resume in another time zone schedules the notification again', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await renderWithReminder();
  setTimeZone('Pacific/Auckland');
  await resumeApp();
  expect(await app.services.reminders.listScheduledIds()).toEqual(['notification-2']);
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
  await tapElement(getToggle());
  expect(screen.getByText(/reminders couldn’t be updated/)).toBeOnTheScreen();
  await pressButton('Retry');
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
  await app.relaunchApp(() => app.services.reminders.tapReminder(listScheduled(app)[0].id));
  expect(screen.getByText('19:00 · reminder on')).toBeOnTheScreen();
});
