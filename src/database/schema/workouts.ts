import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Score } from '../../domain/score';
import type { ScoreType, WorkoutGroup, WorkoutKind } from '../../domain/workout';

export const workouts = sqliteTable('workouts', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  kind: text('kind').$type<WorkoutKind>().notNull(),
  group: text('group_name').$type<WorkoutGroup>().notNull(),
  scoreType: text('score_type').$type<ScoreType>().notNull(),
  format: text('format').notNull(),
  movements: text('movements', { mode: 'json' }).$type<string[]>().notNull(),
  isBuiltIn: integer('is_built_in', { mode: 'boolean' }).notNull(),
  sortKey: integer('sort_key').notNull(),
});

export const workoutResults = sqliteTable(
  'workout_results',
  {
    id: text('id').primaryKey(),
    workoutId: text('workout_id')
      .notNull()
      .references(() => workouts.id),
    date: text('date').notNull(),
    score: text('score', { mode: 'json' }).$type<Score>().notNull(),
    /** Derived from `score`; the lowest value is the best result. */
    scoreRank: real('score_rank').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [index('workout_results_rank').on(table.workoutId, table.scoreRank, table.date)],
);
