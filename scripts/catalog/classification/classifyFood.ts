import type { Food } from '../../../src/domain/food';
import type { UsdaFood } from '../usdaFoods';
import { getCategory } from './category';
import { isCookedForm } from './cookedState';
import { getFoodGroup } from './foodGroup';
import { getPaleoLabel } from './paleo/paleoLabel';
import { normalizeDescription } from './terms';
import { getUsdaGroup } from './usdaGroups';
import { getZoneLabel } from './zoneClass';

export type FoodClassification = Pick<
  Food,
  'category' | 'zoneClass' | 'isPaleo' | 'paleoReason' | 'zoneReason' | 'foodGroup' | 'isCooked'
>;

const NO_ZONE_LABEL = { zoneClass: 'none', zoneReason: null } as const;

export function classifyFood(usdaFood: UsdaFood): FoodClassification {
  const ungroupedFood = {
    ...usdaFood,
    text: normalizeDescription(usdaFood.description),
    usdaGroup: getUsdaGroup(usdaFood),
  };
  const food = { ...ungroupedFood, foodGroup: getFoodGroup(ungroupedFood) };
  const category = getCategory(food);

  return {
    category,
    foodGroup: food.foodGroup,
    isCooked: isCookedForm(food),
    ...getPaleoLabel(food),
    ...(category === 'carb' ? getZoneLabel(food) : NO_ZONE_LABEL),
  };
}
