export const MACROS = ['protein', 'carb', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

export const CATEGORIES = [...MACROS, 'mixed'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CARB_ZONE_CLASSES = ['favorable', 'moderate', 'unfavorable'] as const;
export type CarbZoneClass = (typeof CARB_ZONE_CLASSES)[number];
export type ZoneClass = CarbZoneClass | 'none';

export const HOUSEHOLD_UNITS = ['cup', 'piece', 'tbsp', 'tsp'] as const;
export type HouseholdUnit = (typeof HOUSEHOLD_UNITS)[number];
export type FoodUnit = 'g' | 'oz' | HouseholdUnit;

/** Grams in one household unit. `g` and `oz` apply to every food and are not listed. */
export type UnitGrams = Partial<Record<HouseholdUnit, number>>;

/** Selects the glyph of a food's icon. */
export type FoodGroup =
  | 'poultry'
  | 'meat'
  | 'sausage'
  | 'seafood'
  | 'egg'
  | 'dairy'
  | 'cheese'
  | 'vegetable'
  | 'fruit'
  | 'nut'
  | 'legume'
  | 'grain'
  | 'baked'
  | 'oil'
  | 'spice'
  | 'beverage'
  | 'sweet'
  | 'snack'
  | 'soup'
  | 'dish'
  | 'baby'
  | 'other';

export interface Nutrition {
  category: Category;
  proteinPer100g: number;
  carbPer100g: number;
  fatPer100g: number;
}

export interface Measures {
  unitGrams: UnitGrams;
  /** Singular noun phrase for one `piece`, such as "large egg". */
  pieceLabel: string | null;
}

/** The fields that a log entry copies, so that it is independent of later changes to the food. */
export interface FoodSnapshot extends Nutrition, Measures {
  /** Short display name, such as "Salmon". */
  title: string;
  /** Distinguishes foods that share a title, such as "Atlantic, wild, raw". May be empty. */
  qualifier: string;
  foodGroup: FoodGroup;
}

export interface Food extends FoodSnapshot {
  id: string;
  /** USDA's full description for a bundled food; equal to `title` otherwise. */
  name: string;
  zoneClass: ZoneClass;
  isPaleo: boolean;
  /** One-line explanation of `isPaleo`; null when the user set the flag. */
  paleoReason: string | null;
  /** One-line explanation of `zoneClass`; null when it is `none` or the user set it. */
  zoneReason: string | null;
  /** True when macros and weights describe the food after cooking. */
  isCooked: boolean;
  source: 'bundled' | 'online' | 'custom';
  externalId: string | null;
  favorite: boolean;
}

/** Conditions combine with AND; null and false match every food. */
export interface FoodFilters {
  isPaleoOnly: boolean;
  zoneClass: CarbZoneClass | null;
  macro: Macro | null;
}

export const EMPTY_FOOD_FILTERS: FoodFilters = { isPaleoOnly: false, zoneClass: null, macro: null };

export function hasFilters({ isPaleoOnly, zoneClass, macro }: FoodFilters): boolean {
  return isPaleoOnly || zoneClass !== null || macro !== null;
}

/** The qualifier with an initial capital, for use on a line of its own. */
export function formatQualifier({ qualifier }: FoodSnapshot): string {
  return qualifier.charAt(0).toUpperCase() + qualifier.slice(1);
}
