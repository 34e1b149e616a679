import type { Session } from '../../src/database/database';
import { createMeal } from '../../src/features/plan/mealRepository';
import { addPlannedFood } from '../../src/features/plan/plannedFoodRepository';
import { updateProfile } from '../../src/features/profile/profileRepository';

export const FOOD_IDS = {
  almonds: 'usda-12061',
  apple: 'usda-09003',
  avocado: 'usda-09037',
  blueberries: 'usda-09050',
  broccoli: 'usda-11091',
  chickenBreast: 'usda-05064',
  egg: 'usda-01123',
  oliveOil: 'usda-04053',
  salmon: 'usda-15076',
  sweetPotato: 'usda-11508',
  turkeyBreast: 'usda-05220',
  walnuts: 'usda-12155',
  yogurt: 'usda-01116',
};

export interface SampleMeal {
  name: string;
  hour: number;
  blocks: number;
  notes?: string;
  reminderOn?: boolean;
  foods?: Partial<Record<keyof typeof FOOD_IDS, number>>;
}

/** 13 blocks and 15 planned foods. */
export const SAMPLE_MEALS: SampleMeal[] = [
  {
    name: 'Breakfast',
    hour: 7,
    blocks: 4,
    notes: 'Prep the eggs the night before',
    reminderOn: true,
    foods: { egg: 4, apple: 4, almonds: 4 },
  },
  {
    name: 'Morning snack',
    hour: 10,
    blocks: 1,
    reminderOn: true,
    foods: { turkeyBreast: 1, blueberries: 1, walnuts: 1 },
  },
  {
    name: 'Lunch',
    hour: 13,
    blocks: 4,
    foods: { chickenBreast: 4, broccoli: 1, sweetPotato: 2, avocado: 4 },
  },
  { name: 'Afternoon snack', hour: 16, blocks: 1, foods: { yogurt: 1 } },
  {
    name: 'Dinner',
    hour: 19,
    blocks: 3,
    foods: { salmon: 3, broccoli: 2, sweetPotato: 1, oliveOil: 3 },
  },
];

/** An allotment of 14 blocks. */
export function seedProfile(session: Session, now: Date): Promise<void> {
  const bodyData = { sex: 'male', weightKg: 80, bodyFatPct: 20, activityFactor: 0.7 } as const;
  return updateProfile(session, { ...bodyData, allotmentBlocks: 14 }, now);
}

export async function seedMeals(session: Session, sampleMeals: SampleMeal[]): Promise<void> {
  for (const { hour, foods = {}, notes = '', reminderOn = false, ...fields } of sampleMeals) {
    const mealId = await createMeal(session, {
      ...fields,
      notes,
      reminderOn,
      timeMinutes: hour * 60,
    });
    for (const [name, blocks] of Object.entries(foods)) {
      await addPlannedFood(session, {
        mealId,
        foodId: FOOD_IDS[name as keyof typeof FOOD_IDS],
        blocks,
      });
    }
  }
}
