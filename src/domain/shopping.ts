import { convertBlocksToGrams } from './blocks';
import type { Food, FoodGroup } from './food';
import type { PlannedFood } from './meal';
import { sumBlocks } from './planBlocks';
import type { FoodPortion } from './plannedFoods';
import { convertFromGrams, type Quantity, type Unit } from './units';

export interface ShoppingItem extends Quantity<Unit> {
  id: string;
  name: string;
  qualifier: string;
  foodId: string | null;
  pieceLabel: string | null;
  isCooked: boolean;
  checked: boolean;
  createdAt: number;
}

export const SHOPPING_UNITS: Unit[] = ['piece', 'g', 'kg', 'oz', 'lb', 'cup', 'tbsp', 'tsp'];
export const MAX_SHOPPING_AMOUNT = 100_000;
export const MAX_ITEM_NAME_LENGTH = 100;

const GROUPS_SOLD_BY_PIECE: FoodGroup[] = ['egg', 'fruit'];
const MIN_SOLD_PIECE_GRAMS = 30;

/** Depends on the food alone, so that additions from different meals merge into one row. */
function getShoppingUnit(food: Food): 'piece' | 'g' {
  const isSoldByPiece =
    GROUPS_SOLD_BY_PIECE.includes(food.foodGroup) &&
    (food.unitGrams.piece ?? 0) >= MIN_SOLD_PIECE_GRAMS;
  return isSoldByPiece ? 'piece' : 'g';
}

/** One portion per distinct food, holding its total over `dayCount` days. */
export function listShoppingPortions(plannedFoods: PlannedFood[], dayCount: number): FoodPortion[] {
  const foodsById = new Map(plannedFoods.map(({ food }) => [food.id, food]));
  return [...foodsById.values()]
    .map((food) => {
      const dailyBlocks = sumBlocks(plannedFoods.filter((planned) => planned.food.id === food.id));
      const grams = convertBlocksToGrams(food, dailyBlocks * dayCount);
      return { food, quantity: convertFromGrams(food, grams, getShoppingUnit(food)) };
    })
    .filter(({ quantity }) => quantity.amount > 0);
}

/** Equal for items that are summed: the same unit, and the same food or the same typed name. */
export function getMergeKey({ foodId, name, unit }: ShoppingItem): string {
  const typedName = name.normalize().toLowerCase().replace(/\s+/g, ' ');
  return JSON.stringify([unit, foodId, foodId === null ? typedName : null]);
}
