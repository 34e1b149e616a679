import type { Food } from '../../../src/domain/food';
import type { UsdaFood } from '../usdaFoods';

export type FoodClassification = Pick<
  Food,
  'category' | 'zoneClass' | 'isPaleo' | 'paleoReason' | 'zoneReason' | 'foodGroup' | 'isCooked'
>;

const PALEO_GROUP_CODES = ['0200', '0500', '0900', '1000', '1100', '1200', '1300', '1500', '1700'];

export function classifyFood(food: UsdaFood): FoodClassification {
  const maxGrams = Math.max(food.proteinPer100g, food.carbPer100g, food.fatPer100g);
  const isCarb = food.carbPer100g === maxGrams;
  const isPaleo = PALEO_GROUP_CODES.includes(food.groupCode);
  const otherCategory = food.proteinPer100g === maxGrams ? 'protein' : 'fat';
  return {
    category: isCarb ? 'carb' : otherCategory,
    zoneClass: isCarb ? 'moderate' : 'none',
    zoneReason: isCarb ? 'a source of carbohydrate.' : null,
    isPaleo,
    paleoReason: isPaleo ? 'a whole food.' : 'outside the Paleo food groups.',
    foodGroup: 'other',
    isCooked: /\bcooked\b/.test(food.description),
  };
}
