import { convertGramsToBlocks, getMacroPer100g, mapMacros, type MacroTotals } from './blocks';
import type { FoodSnapshot } from './food';
import { getMealSnapshot, type MealNote, type MealSnapshot, type PlannedMeal } from './meal';
import { sumBy } from './numbers';
import { convertToGrams, type Quantity } from './units';

export interface LogEntry extends Quantity {
  id: string;
  date: string;
  foodId: string;
  food: FoodSnapshot;
  grams: number;
  blocks: number;
  meal: MealSnapshot | null;
  isFromPlan: boolean;
  sortKey: number;
}

/** The fields that the user edits. */
export interface EntryFields {
  quantity: Quantity;
  date: string;
  meal: MealSnapshot | null;
}

export interface DayEntry extends LogEntry {
  isFoodRemoved: boolean;
}

/** One card of the Log screen. */
export interface MealGroup {
  /** Null for the entries that belong to no meal. */
  meal: MealSnapshot | null;
  /** The meal as it is in the current plan; null after its deletion. */
  plannedMeal: PlannedMeal | null;
  entries: DayEntry[];
  note: string;
}

export function getFoodSnapshot(food: FoodSnapshot): FoodSnapshot {
  const { title, qualifier, foodGroup, category, unitGrams, pieceLabel } = food;
  const { proteinPer100g, carbPer100g, fatPer100g } = food;
  const macros = { proteinPer100g, carbPer100g, fatPer100g };
  return { title, qualifier, foodGroup, category, ...macros, unitGrams, pieceLabel };
}

export function measurePortion(food: FoodSnapshot, { amount, unit }: Quantity) {
  const grams = convertToGrams(food, { amount, unit });
  return { amount, unit, grams, blocks: convertGramsToBlocks(food, grams) };
}

/** Grams of each macro in `entries`, regardless of each food's category. */
export function sumMacroGrams(entries: LogEntry[]): MacroTotals {
  return mapMacros((macro) =>
    sumBy(entries, ({ food, grams }) => (getMacroPer100g(food, macro) * grams) / 100),
  );
}

export function isMealLogged(entries: LogEntry[], mealId: string): boolean {
  return entries.some((entry) => entry.isFromPlan && entry.meal?.id === mealId);
}

/**
 * One group per meal that has entries, has a note or is in the plan, in time order, followed by
 * the entries without a meal. A stored snapshot takes precedence over the current plan.
 */
export function groupEntriesByMeal(
  entries: DayEntry[],
  notes: MealNote[],
  plan: PlannedMeal[],
): MealGroup[] {
  const meals = [...entries, ...notes]
    .flatMap((record) => record.meal ?? [])
    .concat(plan.map(getMealSnapshot))
    .filter((meal, index, all) => all.findIndex(({ id }) => id === meal.id) === index)
    .sort((first, second) => first.timeMinutes - second.timeMinutes);
  const hasUnassignedEntries = entries.some((entry) => entry.meal === null);

  return (hasUnassignedEntries ? [...meals, null] : meals).map((meal) => ({
    meal,
    plannedMeal: plan.find(({ id }) => id === meal?.id) ?? null,
    entries: entries.filter((entry) => entry.meal?.id === meal?.id),
    note: notes.find((note) => note.meal.id === meal?.id)?.text ?? '',
  }));
}
