import { applyRules, type NormalizedFood } from '../rules';
import { ANIMAL_RULES } from './animalRules';
import { UNKNOWN_INGREDIENTS, type PaleoLabel } from './labels';
import { PALEO_OVERRIDES } from './overrides';
import { PANTRY_RULES } from './pantryRules';
import { PLANT_RULES } from './plantRules';
import { PREPARED_RULES } from './preparedRules';

const PALEO_RULES = [...ANIMAL_RULES, ...PLANT_RULES, ...PANTRY_RULES, ...PREPARED_RULES];

/** A food that no rule recognizes is not Paleo. */
export function getPaleoLabel(food: NormalizedFood): PaleoLabel {
  return PALEO_OVERRIDES[food.ndbNumber] ?? applyRules(PALEO_RULES, food) ?? UNKNOWN_INGREDIENTS;
}
