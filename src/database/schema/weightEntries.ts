import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const weightEntries = sqliteTable('weight_entries', {
  id: text('id').primaryKey(),
  date: text('date').notNull().unique(),
  weightKg: real('weight_kg').notNull(),
});
