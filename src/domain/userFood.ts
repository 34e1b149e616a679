import { MACRO_GRAMS_PER_BLOCK, type MacroTotals } from './blocks';
import { MACROS, type Category } from './food';

export const MAX_FOOD_NAME_LENGTH = 100;

/** Protein and carb block counts within this factor of each other are comparable. */
const MIXED_BLOCK_RATIO = 2;

/** The macro with the most grams, or mixed when protein and carb blocks are comparable. */
export function suggestCategory(gramsPer100g: MacroTotals): Category {
  const proteinBlocks = gramsPer100g.protein / MACRO_GRAMS_PER_BLOCK.protein;
  const carbBlocks = gramsPer100g.carb / MACRO_GRAMS_PER_BLOCK.carb;
  const isComparable =
    Math.max(proteinBlocks, carbBlocks) <= MIXED_BLOCK_RATIO * Math.min(proteinBlocks, carbBlocks);
  if (isComparable && gramsPer100g.fat <= gramsPer100g.protein + gramsPer100g.carb) return 'mixed';
  return MACROS.reduce((largest, macro) =>
    gramsPer100g[macro] > gramsPer100g[largest] ? macro : largest,
  );
}
