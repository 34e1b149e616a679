import { eq } from 'drizzle-orm';

import type { Database } from '../../../database/database';
import { meals } from '../../../database/schema/meals';
import { createTaskQueue } from '../../../domain/taskQueue';
import type { ReminderMeal, Reminders } from '../../../services/reminders';

const enqueueTask = createTaskQueue();
const isEnabled = eq(meals.reminderOn, true);

async function updateSchedule(
  database: Database,
  reminders: Reminders,
  scheduleKey: string,
): Promise<void> {
  const getNotificationKey = ({ name, timeMinutes, blocks }: ReminderMeal) =>
    JSON.stringify([scheduleKey, name, timeMinutes, blocks]);
  const enabledMeals = await database.read((session) =>
    session.select().from(meals).where(isEnabled),
  );
  const scheduledIds = await reminders.listScheduledIds();
  const upToDateMeals = enabledMeals.filter(
    (meal) =>
      scheduledIds.some((id) => id === meal.notificationId) &&
      meal.notificationKey === getNotificationKey(meal),
  );

  for (const id of scheduledIds) {
    if (!upToDateMeals.some((meal) => meal.notificationId === id)) await reminders.cancel(id);
  }
  for (const meal of enabledMeals) {
    if (upToDateMeals.includes(meal)) continue;
    const scheduled = {
      notificationId: await reminders.schedule(meal),
      notificationKey: getNotificationKey(meal),
    };
    await database.write((session) =>
      session.update(meals).set(scheduled).where(eq(meals.id, meal.id)),
    );
  }
}

/**
 * Makes the system's schedule equal to the meals whose reminder is on: one notification each,
 * with the current time and text. Without permission it turns every reminder off instead, and
 * `isPermissionLost` is true. A change of `scheduleKey` schedules every notification again.
 * Concurrent calls run serially.
 */
export function reconcileReminders(database: Database, reminders: Reminders, scheduleKey: string) {
  return enqueueTask(async () => {
    const enabledCount = await database.read(async (session) => session.$count(meals, isEnabled));
    const isPermissionLost = enabledCount > 0 && (await reminders.getPermission()) !== 'granted';
    if (isPermissionLost) {
      await database.write((session) => session.update(meals).set({ reminderOn: false }));
    }
    await updateSchedule(database, reminders, scheduleKey);
    return { isPermissionLost };
  });
}
