import {
  BLOCK_RANGE,
  convertBlocksToGrams,
  hasBlocks,
  roundToHalfBlock,
  sumBlocksByMacro,
} from './blocks';
import { distributeBlocks } from './distributeBlocks';
import { MACROS, type Food } from './food';
import type { PlannedFood } from './meal';
import { sumBlocks } from './planBlocks';
import { getPreferredQuantity, type Quantity } from './units';

export interface FoodPortion {
  food: Food;
  quantity: Quantity;
}

/** Omits foods without blocks, for which a block count defines no amount. */
export function listPlannedPortions(plannedFoods: PlannedFood[]): FoodPortion[] {
  return plannedFoods
    .filter(({ food }) => hasBlocks(food))
    .map(({ food, blocks }) => ({
      food,
      quantity: getPreferredQuantity(food, convertBlocksToGrams(food, blocks)),
    }));
}

function scaleGroup(group: PlannedFood[], totalBlocks: number): PlannedFood[] {
  const weights = group.map((plannedFood) => plannedFood.blocks);
  const shares = distributeBlocks(weights, roundToHalfBlock(totalBlocks));
  return group.map(({ food }, index) => ({ food, blocks: shares[index] ?? BLOCK_RANGE.min }));
}

/**
 * The foods whose block count must change for each macro that has foods to total `mealBlocks`.
 * Mixed foods keep their proportion of the meal; single-macro foods fill the remainder.
 */
export function scalePlannedFoods(plannedFoods: PlannedFood[], mealBlocks: number): PlannedFood[] {
  const countedFoods = plannedFoods.filter(({ food }) => hasBlocks(food));
  const listCategory = (category: Food['category']) =>
    countedFoods.filter(({ food }) => food.category === category);

  const scale = mealBlocks / Math.max(...Object.values(sumBlocksByMacro(countedFoods)));
  const mixedFoods = scaleGroup(listCategory('mixed'), sumBlocks(listCategory('mixed')) * scale);
  const mixedTotals = sumBlocksByMacro(mixedFoods);
  const singleMacroFoods = MACROS.flatMap((macro) =>
    scaleGroup(listCategory(macro), mealBlocks - mixedTotals[macro]),
  );
  return [...mixedFoods, ...singleMacroFoods].filter((scaled) =>
    plannedFoods.some(({ food, blocks }) => food === scaled.food && blocks !== scaled.blocks),
  );
}
