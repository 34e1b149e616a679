import { BLOCK_RANGE, floorToHalfBlock, formatBlocks } from './blocks';
import { distributeBlocks } from './distributeBlocks';
import type { MealFields } from './meal';
import { clampNumber, formatCount, formatNumber, sumBy } from './numbers';
import { UserFacingError } from './userFacingError';

const DEFAULT_MEALS = [
  { name: 'Breakfast', timeMinutes: 7 * 60 },
  { name: 'Morning snack', timeMinutes: 10 * 60 },
  { name: 'Lunch', timeMinutes: 13 * 60 },
  { name: 'Afternoon snack', timeMinutes: 16 * 60 },
  { name: 'Dinner', timeMinutes: 19 * 60 },
];

const MAX_SUGGESTED_BLOCKS = 5;

export function sumBlocks(items: { blocks: number }[]): number {
  return sumBy(items, (item) => item.blocks);
}

/** Each share is rounded down to a half block; the first meal takes the remainder. */
export function createDefaultMeals(allotmentBlocks: number): MealFields[] {
  const share = floorToHalfBlock(allotmentBlocks / DEFAULT_MEALS.length);
  const remainder = allotmentBlocks - share * DEFAULT_MEALS.length;
  return DEFAULT_MEALS.map((meal, index) => ({
    ...meal,
    blocks: index === 0 ? share + remainder : share,
    notes: '',
    reminderOn: false,
  }));
}

/** Scales `mealBlocks` to sum to `allotmentBlocks`. Throws when no split is within bounds. */
export function rebalanceBlocks(mealBlocks: number[], allotmentBlocks: number): number[] {
  const shares = distributeBlocks(mealBlocks, allotmentBlocks);
  const shareSum = sumBy(shares, Number);
  if (shareSum === allotmentBlocks) return shares;

  const cause =
    shareSum < allotmentBlocks
      ? `a meal holds at most ${formatBlocks(BLOCK_RANGE.max)}. Add another meal.`
      : `a meal needs at least ${formatBlocks(BLOCK_RANGE.min)}. Delete a meal.`;
  throw new UserFacingError(
    `allotmentBlocks ${allotmentBlocks} has no split over ${shares.length} meals within BLOCK_RANGE`,
    `${formatNumber(allotmentBlocks)} blocks don’t fit in ${formatCount(shares.length, 'meal')}: ${cause}`,
  );
}

export function suggestMealBlocks(remainingBlocks: number): number {
  if (remainingBlocks <= 0) return 1;
  return clampNumber(remainingBlocks, { min: BLOCK_RANGE.min, max: MAX_SUGGESTED_BLOCKS });
}
