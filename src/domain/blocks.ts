import { MACROS, type Macro, type Nutrition } from './food';
import { clampNumber, formatNumber, roundTo, sumBy } from './numbers';

export const MACRO_GRAMS_PER_BLOCK: Record<Macro, number> = { protein: 7, carb: 9, fat: 1.5 };
export const BLOCK_RANGE = { min: 0.5, max: 20 };
export const BLOCK_STEP = 0.5;

/** Below this many grams per 100 g, a macro does not form blocks. */
const MIN_MACRO_PER_100G = 0.5;

export type StepDirection = 1 | -1;
export type MacroTotals = Record<Macro, number>;
export type MacroGrams = Omit<Nutrition, 'category'>;

export function getMacroPer100g(food: MacroGrams, macro: Macro): number {
  return food[`${macro}Per100g`];
}

export function hasMacro(food: MacroGrams, macro: Macro): boolean {
  return getMacroPer100g(food, macro) >= MIN_MACRO_PER_100G;
}

/** Of equal weights, the first in `MACROS`. */
export function getLargestMacro(food: MacroGrams): Macro {
  return MACROS.reduce((largest, macro) =>
    getMacroPer100g(food, macro) > getMacroPer100g(food, largest) ? macro : largest,
  );
}

/** True when the protein and carb block counts are within a factor of `maxRatio` of each other. */
export function hasComparableBlocks(food: MacroGrams, maxRatio: number): boolean {
  const proteinBlocks = food.proteinPer100g / MACRO_GRAMS_PER_BLOCK.protein;
  const carbBlocks = food.carbPer100g / MACRO_GRAMS_PER_BLOCK.carb;
  return Math.max(proteinBlocks, carbBlocks) <= maxRatio * Math.min(proteinBlocks, carbBlocks);
}

/** Grams of `food` that hold one block of `macro`; null when the macro is negligible. */
export function getGramsPerMacroBlock(food: Nutrition, macro: Macro): number | null {
  if (!hasMacro(food, macro)) return null;
  return (MACRO_GRAMS_PER_BLOCK[macro] * 100) / getMacroPer100g(food, macro);
}

/** The macros toward which a block of `food` counts; empty for a food without blocks. */
export function getCountedMacros(food: Nutrition): Macro[] {
  const macros = food.category === 'mixed' ? MACROS : [food.category];
  return macros.filter((macro) => hasMacro(food, macro));
}

export function hasBlocks(food: Nutrition): boolean {
  return getCountedMacros(food).length > 0;
}

/**
 * Grams of `food` per block; null for a food without blocks. A mixed food counts its minimum
 * number of blocks, which corresponds to the maximum grams per block.
 */
export function getGramsPerBlock(food: Nutrition): number | null {
  const gramsByMacro = getCountedMacros(food).map((macro) => getGramsPerMacroBlock(food, macro));
  return gramsByMacro.length === 0 ? null : Math.max(...gramsByMacro.map(Number));
}

export function convertGramsToBlocks(food: Nutrition, grams: number): number {
  const gramsPerBlock = getGramsPerBlock(food);
  return gramsPerBlock === null ? 0 : roundTo(grams / gramsPerBlock, 6);
}

export function convertBlocksToGrams(food: Nutrition, blocks: number): number {
  return blocks * (getGramsPerBlock(food) ?? 0);
}

export function mapMacros(getValue: (macro: Macro) => number): MacroTotals {
  return { protein: getValue('protein'), carb: getValue('carb'), fat: getValue('fat') };
}

/** Blocks per macro, rounded to the displayed precision so that comparisons match the screen. */
export function sumBlocksByMacro(portions: { food: Nutrition; blocks: number }[]): MacroTotals {
  return mapMacros((macro) => {
    const counted = portions.filter(({ food }) => getCountedMacros(food).includes(macro));
    return roundTo(
      sumBy(counted, (portion) => portion.blocks),
      1,
    );
  });
}

export function roundToHalfBlock(blocks: number): number {
  return Math.round(blocks / BLOCK_STEP) * BLOCK_STEP;
}

export function floorToHalfBlock(blocks: number): number {
  return Math.floor(blocks / BLOCK_STEP) * BLOCK_STEP;
}

/** The adjacent multiple of `BLOCK_STEP` in `direction`, within `BLOCK_RANGE`. */
export function stepBlocks(blocks: number, direction: StepDirection): number {
  const stepCount = blocks / BLOCK_STEP;
  const nextCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clampNumber(nextCount * BLOCK_STEP, BLOCK_RANGE);
}

export function getBlockNoun(blocks: number): string {
  return roundTo(blocks, 1) === 1 ? 'block' : 'blocks';
}

/** "1 block", or "2.5 carb blocks" when `kind` is given. */
export function formatBlocks(blocks: number, kind?: string): string {
  return [formatNumber(blocks), kind, getBlockNoun(blocks)].filter(Boolean).join(' ');
}
