import { getLargestMacro, hasComparableBlocks, type MacroTotals } from './blocks';
import type { Category } from './food';

export const MAX_FOOD_NAME_LENGTH = 100;

/** Protein and carb block counts within this factor of each other are comparable. */
const MIXED_BLOCK_RATIO = 2;

/** The macro with the most grams, or mixed when protein and carb blocks are comparable. */
export function suggestCategory({ protein, carb, fat }: MacroTotals): Category {
  const food = { proteinPer100g: protein, carbPer100g: carb, fatPer100g: fat };
  const isMixed = hasComparableBlocks(food, MIXED_BLOCK_RATIO) && fat <= protein + carb;
  return isMixed ? 'mixed' : getLargestMacro(food);
}
