import type { Food } from './food';

export const MAX_MEAL_COUNT = 16;
export const MAX_MEAL_NAME_LENGTH = 40;

/** The fields that the user edits. */
export interface MealFields {
  name: string;
  timeMinutes: number;
  blocks: number;
  notes: string;
  reminderOn: boolean;
}

export interface Meal extends MealFields {
  id: string;
  sortKey: number;
}

export interface PlannedFood {
  food: Food;
  blocks: number;
}

export interface PlannedMeal extends Meal {
  foods: PlannedFood[];
}

/** The fields that log entries and notes copy, so that they outlive the meal. */
export type MealSnapshot = Pick<Meal, 'id' | 'name' | 'timeMinutes'>;

/** One meal's note on one date. */
export interface MealNote {
  date: string;
  meal: MealSnapshot;
  text: string;
}

export function getMealSnapshot({ id, name, timeMinutes }: MealSnapshot): MealSnapshot {
  return { id, name, timeMinutes };
}

export function formatFoodTitles(meal: PlannedMeal): string {
  return meal.foods.map(({ food }) => food.title).join(', ');
}
