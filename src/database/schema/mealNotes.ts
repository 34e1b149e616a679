import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** `mealId` is not a foreign key, because a note outlives its meal. */
export const mealNotes = sqliteTable(
  'meal_notes',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    mealId: text('meal_id').notNull(),
    mealName: text('meal_name').notNull(),
    mealTimeMinutes: integer('meal_time_minutes').notNull(),
    text: text('text').notNull(),
  },
  (table) => [uniqueIndex('meal_notes_date_meal').on(table.date, table.mealId)],
);
