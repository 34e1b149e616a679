import type { UsdaFood } from '../usdaFoods';

const USDA_GROUPS_BY_CODE = {
  '0100': 'dairyAndEggs',
  '0200': 'spices',
  '0300': 'babyFoods',
  '0400': 'fats',
  '0500': 'poultry',
  '0600': 'soupsAndSauces',
  '0700': 'sausages',
  '0800': 'breakfastCereals',
  '0900': 'fruits',
  '1000': 'pork',
  '1100': 'vegetables',
  '1200': 'nutsAndSeeds',
  '1300': 'beef',
  '1400': 'beverages',
  '1500': 'seafood',
  '1600': 'legumes',
  '1700': 'lambAndGame',
  '1800': 'bakedProducts',
  '1900': 'sweets',
  '2000': 'grains',
  '2100': 'fastFoods',
  '2200': 'entrees',
  '2500': 'snacks',
  '3500': 'nativeFoods',
  '3600': 'restaurantFoods',
} as const;

export type UsdaGroup = (typeof USDA_GROUPS_BY_CODE)[keyof typeof USDA_GROUPS_BY_CODE];

const usdaGroupsByCode = new Map(Object.entries(USDA_GROUPS_BY_CODE));

export function getUsdaGroup(food: UsdaFood): UsdaGroup {
  const usdaGroup = usdaGroupsByCode.get(food.groupCode);
  if (!usdaGroup) {
    throw new Error(`groupCode must be an SR28 food group code, received ${food.groupCode}`);
  }
  return usdaGroup;
}
