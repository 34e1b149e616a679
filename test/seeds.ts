import { seedMeals, seedProfile, type SampleMeal } from '../dev/scenarios/samplePlan';
import type { Food } from '../src/domain/food';
import { saveUserFood } from '../src/features/foods/search/saveUserFood';

/** 20 g of protein per 100 g, so one block is 35 g. */
const TEST_FOOD: Food = {
  id: 'user-test',
  name: 'Test jerky',
  title: 'Test jerky',
  qualifier: '',
  foodGroup: 'other',
  category: 'protein',
  zoneClass: 'none',
  isPaleo: true,
  paleoReason: null,
  zoneReason: null,
  isCooked: false,
  proteinPer100g: 20,
  carbPer100g: 0,
  fatPer100g: 5,
  unitGrams: { cup: 200, piece: 50 },
  pieceLabel: null,
  source: 'custom',
  externalId: null,
  favorite: false,
};

export function seedTestFood(session) {
  return saveUserFood(session, TEST_FOOD);
}

export const LUNCH: SampleMeal = {
  name: 'Lunch',
  hour: 13,
  blocks: 4,
  foods: { chickenBreast: 4, broccoli: 1, sweetPotato: 2, avocado: 4 },
};

/** A seed of an allotment of 14, `meals` and `TEST_FOOD`. */
export function createPlanSeed(...meals: SampleMeal[]) {
  return async (session, now) => {
    await seedProfile(session, now);
    await seedMeals(session, meals);
    await seedTestFood(session);
  };
}

/** Meals named "Meal 1", "Meal 2" and so on, hourly from 06:00. */
export function createMeals(...blockCounts: number[]): SampleMeal[] {
  return blockCounts.map((blocks, index) => ({
    name: `Meal ${index + 1}`,
    hour: 6 + index,
    blocks,
  }));
}
