import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [
    { identifier: 'a' },
    { identifier: 'b' },
  ]),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async () => 'notification-id'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const RESPONSE = { notification: { request: { content: { data: { mealId: 'lunch' } } } } };

beforeEach(() => jest.clearAllMocks());

test('a meal is scheduled daily at its time, with its name and blocks', async () => {
  const id = await createExpoReminders().schedule({
    id: 'lunch',
    name: 'Lunch',
    timeMinutes: 795,
    blocks: 1,
  });
  expect(id).toBe('notification-id');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: 'Lunch',
      body: 'Time to eat: 1 block.',
      sound: true,
      data: { mealId: 'lunch' },
    },
    trigger: { type: 'daily', channelId: 'meal-reminders', hour: 13, minute: 15 },
  });
});

test('a channel exists before the permission prompt on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });
  await createExpoReminders().requestPermission();
  expect(channelCount).toBe({ android: 1, ios: 0 }[Platform.OS]);
});

test('getPermission reads the status and does not prompt', async () => {
  expect(await createExpoReminders().getPermission()).toBe('denied');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('on Android, a permission that can still be requested is undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await createExpoReminders().getPermission()).toBe(
    { android: 'undetermined', ios: 'denied' }[Platform.OS],
  );
});

test('a reminder is shown while the app is in the foreground', async () => {
  createExpoReminders();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('cancel passes the notification id', async () => {
  await createExpoReminders().cancel('a');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
});

test('listScheduledIds returns the identifiers', async () => {
  expect(await createExpoReminders().listScheduledIds()).toEqual(['a', 'b']);
});

test('a tap reports its meal id', () => {
  const listener = jest.fn();
  createExpoReminders().addResponseListener(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
  expect(listener.mock.calls).toEqual([['lunch']]);
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();
  createExpoReminders().addResponseListener(listener);
  expect(listener.mock.calls).toEqual([['lunch']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
