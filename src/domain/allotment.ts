import { MACRO_GRAMS_PER_BLOCK, roundToHalfBlock } from './blocks';
import { KG_PER_POUND, type UnitSystem } from './bodyWeight';
import type { NumberRule } from './fieldSchemas';
import { clampNumber } from './numbers';

export type Sex = 'female' | 'male';

export interface BodyData {
  weightKg: number;
  bodyFatPct: number;
  activityFactor: number;
}

/** A field is null until the user has provided it. */
export interface Profile {
  sex: Sex | null;
  weightKg: number | null;
  bodyFatPct: number | null;
  activityFactor: number | null;
  allotmentBlocks: number | null;
  unitSystem: UnitSystem;
}

export const EMPTY_PROFILE: Profile = {
  sex: null,
  weightKg: null,
  bodyFatPct: null,
  activityFactor: null,
  allotmentBlocks: null,
  unitSystem: 'metric',
};

export const ALLOTMENT_RULE: NumberRule = { min: 8, max: 30, unit: 'blocks', step: 0.5 };
export const BODY_FAT_RULE: NumberRule = { min: 3, max: 60, unit: '%' };
export const DEFAULT_ALLOTMENTS: Record<Sex, number> = { female: 11, male: 14 };
export const DEFAULT_ACTIVITY_FACTOR = 0.7;

export const ACTIVITY_LEVELS = [
  { factor: 0.5, name: 'Sedentary', description: 'Little or no exercise' },
  { factor: 0.6, name: 'Light', description: 'Walking most days' },
  { factor: 0.7, name: 'Moderate', description: 'About three workouts a week' },
  { factor: 0.8, name: 'Active', description: 'An hour, five times a week' },
  { factor: 0.9, name: 'Very active', description: 'Two hours, five times a week' },
  { factor: 1, name: 'Athlete', description: 'Heavy lifting or twice a day' },
];

export function calculateAllotment({ weightKg, bodyFatPct, activityFactor }: BodyData) {
  const leanMassKg = weightKg * (1 - bodyFatPct / 100);
  const proteinGrams = (leanMassKg / KG_PER_POUND) * activityFactor;
  const unclampedBlocks = roundToHalfBlock(proteinGrams / MACRO_GRAMS_PER_BLOCK.protein);
  const blocks = clampNumber(unclampedBlocks, ALLOTMENT_RULE);
  return { leanMassKg, proteinGrams, blocks, isClamped: blocks !== unclampedBlocks };
}

/** The calculated allotment or, without a body fat percentage, the default for `sex`. */
export function suggestAllotment(
  data: Pick<Profile, 'sex' | 'weightKg' | 'bodyFatPct' | 'activityFactor'>,
): number | null {
  const { sex, weightKg, bodyFatPct, activityFactor } = data;
  if (bodyFatPct === null) return sex && DEFAULT_ALLOTMENTS[sex];
  if (weightKg === null || activityFactor === null) return null;
  return calculateAllotment({ weightKg, bodyFatPct, activityFactor }).blocks;
}
