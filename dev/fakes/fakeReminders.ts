import type { ReminderMeal, ReminderPermission, Reminders } from '../../src/services/reminders';

export interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  /** The user's answer to the next permission prompt. */
  promptResponse: ReminderPermission;
  /** The system's schedule, by notification id. */
  scheduled: Map<string, ReminderMeal>;
  /** Simulates a tap. Without a listener, the tap is delivered when one is added, as at launch. */
  tapReminder(mealId: string): void;
}

export function createFakeReminders(permission: ReminderPermission): FakeReminders {
  let scheduleCount = 0;
  let listener: ((mealId: string) => void) | null = null;
  let launchMealId: string | null = null;

  const fake: FakeReminders = {
    permission,
    promptResponse: 'granted',
    scheduled: new Map(),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResponse;
      return fake.permission;
    },
    async schedule({ id, name, timeMinutes, blocks }) {
      const notificationId = `notification-${++scheduleCount}`;
      fake.scheduled.set(notificationId, { id, name, timeMinutes, blocks });
      return notificationId;
    },
    async cancel(notificationId) {
      fake.scheduled.delete(notificationId);
    },
    listScheduledIds: async () => [...fake.scheduled.keys()],
    addResponseListener(nextListener) {
      listener = nextListener;
      if (launchMealId) listener(launchMealId);
      launchMealId = null;
      return () => {
        listener = null;
      };
    },
    tapReminder(mealId) {
      if (listener) listener(mealId);
      else launchMealId = mealId;
    },
  };
  return fake;
}
