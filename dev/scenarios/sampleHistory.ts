import { sql } from 'drizzle-orm';

import type { Session } from '../../src/database/database';
import { weightEntries } from '../../src/database/schema/weightEntries';
import { shiftDate } from '../../src/domain/dates';
import { roundTo } from '../../src/domain/numbers';
import { logPlannedMeal } from '../../src/features/log/logRepository';
import { saveNote } from '../../src/features/notes/noteRepository';
import { listMeals } from '../../src/features/plan/mealRepository';
import { listWorkouts, saveResult } from '../../src/features/workouts/workoutRepository';

const RESULTS_PER_DAY = 1500 / 3650;
const TIMED_WORKOUT_COUNT = 10;

/** Logs the whole plan and one note on each of the `dayCount` days before `today`. */
export async function seedLog(session: Session, today: string, dayCount: number): Promise<void> {
  const date = shiftDate(today, -1);
  const meals = await listMeals(session);
  for (const meal of meals) await logPlannedMeal(session, { mealId: meal.id, date });
  for (const meal of meals.slice(-1)) {
    await saveNote(session, { date, meal, text: 'Full until bedtime. More broccoli next time.' });
  }

  // Yesterday's rows are copied in SQL, because ten years of them take too long one at a time.
  const offsets = sql`WITH RECURSIVE offsets(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM offsets WHERE n < ${dayCount - 1})`;
  const copiedKeys = sql`id || '-' || n, date(date, -n || ' days')`;
  await session.run(sql`${offsets} INSERT INTO log_entries
    (id, date, sort_key, food_id, food_snapshot, amount, unit, grams, blocks, meal_id, meal_name, meal_time_minutes, is_from_plan)
    SELECT ${copiedKeys}, sort_key - 100 * n, food_id, food_snapshot, amount, unit, grams, blocks,
      meal_id, meal_name, meal_time_minutes, is_from_plan
    FROM offsets, log_entries`);
  await session.run(sql`${offsets} INSERT INTO meal_notes (id, date, meal_id, meal_name, meal_time_minutes, text)
    SELECT ${copiedKeys}, meal_id, meal_name, meal_time_minutes, text FROM offsets, meal_notes`);
}

/** One weight on each of `daysAgoList`, trending down to 80 kg today. */
export async function seedWeights(
  session: Session,
  today: string,
  daysAgoList: number[],
): Promise<void> {
  const rows = daysAgoList.map((daysAgo) => ({
    id: `weight-${daysAgo}`,
    date: shiftDate(today, -daysAgo),
    weightKg: roundTo(
      80 + 1.4 * Math.log1p(daysAgo / 9) + 0.25 * Math.sin(daysAgo * 1.7) + Math.sin(daysAgo / 90),
      1,
    ),
  }));
  await session.insert(weightEntries).values(rows);
}

/** About three results a week over the `dayCount` days before `today`. */
export async function seedResults(
  session: Session,
  today: string,
  dayCount: number,
): Promise<void> {
  const workouts = (await listWorkouts(session)).filter(({ scoreType }) => scoreType === 'time');
  for (let index = 0; index < Math.round(dayCount * RESULTS_PER_DAY); index++) {
    const workoutId =
      index % 4 === 0 ? 'benchmark-fran' : workouts[index % TIMED_WORKOUT_COUNT]?.id;
    await saveResult(session, {
      workoutId: String(workoutId),
      date: shiftDate(today, -2 - Math.floor(index / RESULTS_PER_DAY)),
      score: { type: 'time', totalSeconds: 348 + ((index * 11) % 400) + (index % 4) * 240 },
      notes: ['Unbroken first set', 'Grip gave out', 'Banded pull-ups'][index % 3] ?? '',
    });
  }
}
