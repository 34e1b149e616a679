import { SEARCH_TIERS, type SearchTier } from '../../src/database/schema/foods';
import { hasBrand } from './naming/brands';
import type { FoodName } from './naming/foodName';
import type { UsdaFood } from './usdaFoods';

/** Baby foods, fast foods, American Indian and Alaska Native foods, and restaurant foods. */
const SPECIALTY_GROUP_CODES = ['0300', '2100', '3500', '3600'];

/** Forms that someone who types only the name of a food is unlikely to mean. */
const UNUSUAL_FORMS =
  /\b(canned|frozen|dried|dehydrated|dry mix|powder|condensed|unprepared|dough|imitation|meatless|with salt|added|syrup|imported|sodium|fat.free|nonfat|low.?fat|reduced|low calorie|unenriched|dietary|separable fat|sprouted|leaves|toasted)\b/gi;

/** One unusual form weighs as much as this many characters of the name. */
const UNUSUAL_FORM_WEIGHT = 20;

/** Returns the tier of a food that is not in commonFoods.csv. */
export function getSearchTier(food: UsdaFood): SearchTier {
  const isSpecialty =
    SPECIALTY_GROUP_CODES.includes(food.groupCode) ||
    hasBrand(food.description) ||
    /industrial|^USDA Commodity/.test(food.description);
  return isSpecialty ? SEARCH_TIERS.specialty : SEARCH_TIERS.generic;
}

/** Returns a score that is lowest for the plainest food: a short name and no unusual form. */
export function calculateComplexity(food: UsdaFood, name: FoodName): number {
  const unusualFormCount = food.description.match(UNUSUAL_FORMS)?.length ?? 0;
  return name.title.length + name.qualifier.length + unusualFormCount * UNUSUAL_FORM_WEIGHT;
}
