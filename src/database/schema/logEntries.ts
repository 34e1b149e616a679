import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FoodSnapshot, FoodUnit } from '../../domain/food';

/** `foodId` and `mealId` are not foreign keys, because an entry outlives its food and meal. */
export const logEntries = sqliteTable(
  'log_entries',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    foodId: text('food_id').notNull(),
    food: text('food_snapshot', { mode: 'json' }).$type<FoodSnapshot>().notNull(),
    amount: real('amount').notNull(),
    unit: text('unit').$type<FoodUnit>().notNull(),
    grams: real('grams').notNull(),
    blocks: real('blocks').notNull(),
    mealId: text('meal_id'),
    mealName: text('meal_name'),
    mealTimeMinutes: integer('meal_time_minutes'),
    /** True for entries created by logging a whole planned meal. */
    isFromPlan: integer('is_from_plan', { mode: 'boolean' }).notNull(),
    /** Creation order. */
    sortKey: integer('sort_key').notNull(),
  },
  (table) => [
    index('log_entries_date').on(table.date),
    index('log_entries_sort_key').on(table.sortKey),
  ],
);
