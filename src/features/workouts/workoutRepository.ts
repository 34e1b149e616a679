import { nanoid } from '@reduxjs/toolkit';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Session } from '../../database/database';
import { workoutResults, workouts } from '../../database/schema/workouts';
import { getScoreRank, type WorkoutResult } from '../../domain/score';
import type { Workout } from '../../domain/workout';

export interface WorkoutWithBest extends Workout {
  /** Of equal scores, the earliest. */
  bestResult: Pick<WorkoutResult, 'id' | 'score'> | null;
}

export function listWorkouts(session: Session): Promise<WorkoutWithBest[]> {
  const candidate = alias(workoutResults, 'candidate');
  const bestResultId = session
    .select({ id: candidate.id })
    .from(candidate)
    .where(eq(candidate.workoutId, workouts.id))
    .orderBy(candidate.scoreRank, candidate.date)
    .limit(1);
  return session
    .select({
      ...getTableColumns(workouts),
      bestResult: { id: workoutResults.id, score: workoutResults.score },
    })
    .from(workouts)
    .leftJoin(workoutResults, eq(workoutResults.id, bestResultId))
    .orderBy(workouts.sortKey);
}

/** Newest first. */
export function listResults(session: Session, workoutId: string): Promise<WorkoutResult[]> {
  return session
    .select()
    .from(workoutResults)
    .where(eq(workoutResults.workoutId, workoutId))
    .orderBy(desc(workoutResults.date), desc(sql`rowid`));
}

/** Updates the result with the same `id`, or inserts one. */
export async function saveResult(
  session: Session,
  result: Omit<WorkoutResult, 'id'> & { id?: string },
) {
  const row = { ...result, id: result.id ?? nanoid(), scoreRank: getScoreRank(result.score) };
  await session
    .insert(workoutResults)
    .values(row)
    .onConflictDoUpdate({ target: workoutResults.id, set: row });
}

export async function deleteResult(session: Session, id: string): Promise<void> {
  await session.delete(workoutResults).where(eq(workoutResults.id, id));
}
