import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Sex } from '../../domain/allotment';
import type { UnitSystem } from '../../domain/bodyWeight';

/** Holds at most one row. */
export const profile = sqliteTable('profile', {
  id: integer('id').primaryKey(),
  sex: text('sex').$type<Sex>(),
  weightKg: real('weight_kg'),
  bodyFatPct: real('body_fat_pct'),
  activityFactor: real('activity_factor'),
  unitSystem: text('unit_system').$type<UnitSystem>().notNull().default('metric'),
  updatedAt: integer('updated_at').notNull(),
});

/** Each row applies from `startDate` until the next row. The last row is the current allotment. */
export const allotments = sqliteTable('allotments', {
  startDate: text('start_date').primaryKey(),
  blocks: real('blocks').notNull(),
});
