import { KG_PER_POUND, type UnitSystem } from './bodyWeight';
import { normalizeSearchText } from './searchText';

export type WorkoutKind = 'benchmark' | 'bodyweight';
export type ScoreType = 'time' | 'amrap' | 'rounds' | 'reps' | 'load';
export type WorkoutGroup = 'girls' | 'heroes' | 'classics' | 'beginner' | 'intermediate' | 'hard';

export interface Workout {
  id: string;
  name: string;
  kind: WorkoutKind;
  group: WorkoutGroup;
  scoreType: ScoreType;
  /** The repetition scheme, such as "21-15-9 reps". */
  format: string;
  /** Loads are written in pounds as men/women, such as "Thrusters (95/65 lb)". */
  movements: string[];
}

/** Dumbbells and empty bars, whose metric versions are not the nearest whole kilogram. */
const METRIC_EQUIPMENT: Record<string, string> = {
  '50/35 lb': '22.5/15 kg',
  '45/35 lb': '20/15 kg',
};

function convertLoadToKg(pounds: string): number {
  return Math.round(Number(pounds) * KG_PER_POUND);
}

/** Rewrites each "95/65 lb" in `text` for `unitSystem`, such as "43/29 kg". */
export function localizeLoads(text: string, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial') return text;
  return text.replace(
    /(\d+)\/(\d+) lb/g,
    (load, men: string, women: string) =>
      METRIC_EQUIPMENT[load] ?? `${convertLoadToKg(men)}/${convertLoadToKg(women)} kg`,
  );
}

/** Splits "Thrusters (95/65 lb)" into its name and its parenthesized detail. */
export function splitMovement(movement: string): { name: string; detail: string | null } {
  const [, name = movement, detail = null] = /^(.+) \((.+)\)$/.exec(movement) ?? [];
  return { name, detail };
}

/** The distinct movements without their counts and loads, such as "Run" for "400 m Run". */
export function listMovementNames(workout: Workout): string[] {
  const names = workout.movements.map((movement) =>
    splitMovement(movement).name.replace(/^([\d,]+|Max)( (m|mile|min|s))? /, ''),
  );
  return [...new Set(names)];
}

/**
 * The workouts whose name or movements contain every word of `query`, name matches first.
 * Spaces, hyphens and a plural "s" are ignored, so "pullups" and "pull up" find "Pull-ups".
 */
export function searchWorkouts<Item extends Workout>(workouts: Item[], query: string): Item[] {
  const words = normalizeSearchText(query)
    .split(' ')
    .map((word) => word.replace(/(..)s$/, '$1'));
  const containsWords = (texts: string[]) => {
    const compactTexts = texts.map((text) => normalizeSearchText(text).replace(/ /g, ''));
    return words.every((word) => compactTexts.some((text) => text.includes(word)));
  };
  const nameMatches = workouts.filter(({ name }) => containsWords([name]));
  const movementMatches = workouts.filter(
    (workout) =>
      !nameMatches.includes(workout) && containsWords([workout.name, ...workout.movements]),
  );
  return [...nameMatches, ...movementMatches];
}

export function getShareText(workout: Workout, unitSystem: UnitSystem, result: string | null) {
  const movements = localizeLoads(`${workout.format}: ${workout.movements.join(', ')}`, unitSystem);
  const text = `Today's workout: ${workout.name} – ${movements}`;
  return result === null ? text : `${text} – my result ${result}`;
}
