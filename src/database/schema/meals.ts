import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { foods } from './foods';

export const meals = sqliteTable('meals', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  timeMinutes: integer('time_minutes').notNull(),
  blocks: real('blocks').notNull(),
  notes: text('notes').notNull(),
  reminderOn: integer('reminder_on', { mode: 'boolean' }).notNull(),
  notificationId: text('notification_id'),
  /** Identifies the content and the schedule that `notificationId` was created for. */
  notificationKey: text('notification_key'),
  /** Creation order; breaks ties between equal times. */
  sortKey: integer('sort_key').notNull(),
});

export const plannedFoods = sqliteTable(
  'planned_foods',
  {
    mealId: text('meal_id')
      .notNull()
      .references(() => meals.id, { onDelete: 'cascade' }),
    foodId: text('food_id')
      .notNull()
      .references(() => foods.id, { onDelete: 'cascade' }),
    blocks: real('blocks').notNull(),
    sortKey: integer('sort_key').notNull(),
  },
  (table) => [primaryKey({ columns: [table.mealId, table.foodId] })],
);
