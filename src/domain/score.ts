import { formatWeight, type UnitSystem } from './bodyWeight';
import type { NumberRule } from './fieldSchemas';
import { formatCount } from './numbers';
import type { ScoreType } from './workout';

export type Score =
  | { type: 'time'; totalSeconds: number }
  | { type: 'rounds'; roundCount: number; repCount: number }
  | { type: 'reps'; repCount: number }
  | { type: 'load'; loadKg: number };

export interface WorkoutResult {
  id: string;
  workoutId: string;
  date: string;
  score: Score;
  notes: string;
}

export const SCORE_RULES = {
  minutes: { min: 0, max: 599, unit: 'min', step: 1 },
  seconds: { min: 0, max: 59, unit: 's', step: 1 },
  rounds: { min: 0, max: 999, unit: 'rounds', step: 1 },
  extraReps: { min: 0, max: 999, unit: 'reps', step: 1 },
  reps: { min: 1, max: 9999, unit: 'reps', step: 1 },
} satisfies Record<string, NumberRule>;

export const LOAD_RULES: Record<UnitSystem, NumberRule> = {
  metric: { min: 1, max: 1500, unit: 'kg' },
  imperial: { min: 2.2, max: 3307, unit: 'lb' },
};

/** AMRAP and Rounds workouts are both scored as rounds plus reps. */
export function getScoreKind(scoreType: ScoreType): Score['type'] {
  return scoreType === 'amrap' ? 'rounds' : scoreType;
}

/** A sort key among scores of one type; the lowest value is the best. */
export function getScoreRank(score: Score): number {
  switch (score.type) {
    case 'time':
      return score.totalSeconds;
    case 'rounds':
      return -(score.roundCount * (SCORE_RULES.extraReps.max + 1) + score.repCount);
    case 'reps':
      return -score.repCount;
    case 'load':
      return -score.loadKg;
  }
}

function formatElapsedTime(totalSeconds: number): string {
  const padPart = (part: number) => String(part).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padPart(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padPart(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatScore(score: Score, unitSystem: UnitSystem): string {
  switch (score.type) {
    case 'time':
      return formatElapsedTime(score.totalSeconds);
    case 'rounds':
      return score.repCount === 0
        ? formatCount(score.roundCount, 'round')
        : `${score.roundCount} + ${score.repCount}`;
    case 'reps':
      return formatCount(score.repCount, 'rep');
    case 'load':
      return formatWeight(score.loadKg, unitSystem);
  }
}
