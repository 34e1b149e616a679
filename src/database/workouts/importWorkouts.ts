import type { Workout, WorkoutKind } from '../../domain/workout';
import type { Database } from '../database';
import { importContent } from '../importContent';
import { workouts } from '../schema/workouts';
import benchmarks from './benchmarks.json';
import bodyweight from './bodyweight.json';

/** Increment after editing either JSON file, so that installed apps import it again. */
const CONTENT_VERSION = '1';

function addKind(records: typeof benchmarks, kind: WorkoutKind) {
  // TypeScript widens the string literals of a JSON module; importWorkouts.test.ts checks them.
  return records.map((record) => ({ ...record, kind }) as Workout);
}

/** Updates the built-in workouts in place, which keeps the results that reference them. */
export function importWorkouts(database: Database): Promise<void> {
  return importContent(
    database,
    { name: 'workouts', version: CONTENT_VERSION },
    async (session) => {
      const builtInWorkouts = [
        ...addKind(benchmarks, 'benchmark'),
        ...addKind(bodyweight, 'bodyweight'),
      ];
      for (const [sortKey, workout] of builtInWorkouts.entries()) {
        const row = { ...workout, isBuiltIn: true, sortKey };
        await session
          .insert(workouts)
          .values(row)
          .onConflictDoUpdate({ target: workouts.id, set: row });
      }
    },
  );
}
