import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { formatBlocks } from '../domain/blocks';
import type { Meal } from '../domain/meal';
import { splitTime } from '../domain/timeOfDay';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';
export type ReminderMeal = Pick<Meal, 'id' | 'name' | 'timeMinutes' | 'blocks'>;

export interface Reminders {
  /** Never prompts. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Schedules a daily notification at the meal's time and returns its id. */
  schedule(meal: ReminderMeal): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /**
   * Calls `listener` when the user taps a reminder, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  addResponseListener(listener: (mealId: string) => void): () => void;
}

const CHANNEL_ID = 'meal-reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Meal reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // `status` is used because Android can report `granted: true` while notifications are off.
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Before its first prompt, Android 13 and later report `denied`.
      return !granted && canAskAgain && Platform.OS === 'android' ? 'undetermined' : status;
    },

    async requestPermission() {
      // Android 13 and later show the prompt only after a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    async schedule(meal) {
      await createAndroidChannel();
      return Notifications.scheduleNotificationAsync({
        content: {
          title: meal.name,
          body: `Time to eat: ${formatBlocks(meal.blocks)}.`,
          sound: true,
          data: { mealId: meal.id },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...splitTime(meal.timeMinutes),
        },
      });
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    addResponseListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const mealId = response?.notification.request.content.data?.mealId;
        if (typeof mealId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(mealId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
