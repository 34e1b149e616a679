import type { Session } from '../../src/database/database';
import { toCalendarDate } from '../../src/domain/dates';
import { listShoppingPortions } from '../../src/domain/shopping';
import { logPlannedMeal } from '../../src/features/log/logRepository';
import { listMeals } from '../../src/features/plan/mealRepository';
import {
  addPortions,
  addTypedItem,
  listItems,
  setItemChecked,
} from '../../src/features/shopping/shoppingRepository';
import { seedLog, seedResults, seedWeights } from './sampleHistory';
import { SAMPLE_MEALS, seedMeals, seedProfile, type SampleMeal } from './samplePlan';

type Scenario = (session: Session, now: Date) => Promise<void>;

const OVER_MEALS: SampleMeal[] = [
  {
    name: 'Breakfast',
    hour: 7,
    blocks: 4,
    reminderOn: true,
    foods: { egg: 6, apple: 4, almonds: 5, yogurt: 1 },
  },
  { name: 'Lunch', hour: 13, blocks: 4, notes: 'Leftovers from dinner' },
  { name: 'Snack', hour: 16, blocks: 2 },
  { name: 'Dinner', hour: 19, blocks: 5.5, foods: { salmon: 11, sweetPotato: 5.5, oliveOil: 5.5 } },
];

const CROWDED_MEALS: SampleMeal[] = Array.from({ length: 16 }, (_, index) => ({
  name: index === 0 ? 'Second breakfast after my long trail run' : `Meal ${index + 1}`,
  hour: 6 + index,
  blocks: index < 12 ? 1 : 0.5,
  notes: index === 0 ? 'Pack it the night before. '.repeat(77).slice(0, 2000) : '',
}));

async function logMealsToday(session: Session, now: Date, mealCount: number) {
  for (const meal of (await listMeals(session)).slice(0, mealCount)) {
    await logPlannedMeal(session, { mealId: meal.id, date: toCalendarDate(now) });
  }
}

async function seedShoppingList(session: Session, now: Date) {
  const plannedFoods = (await listMeals(session)).slice(0, 3).flatMap((meal) => meal.foods);
  await addPortions(session, listShoppingPortions(plannedFoods.slice(0, 8), 3), now);
  await addTypedItem(session, { name: 'Coffee beans', amount: 500, unit: 'g' }, now);
  for (const { id } of (await listItems(session)).slice(1, 3)) {
    await setItemChecked(session, { id, checked: true });
  }
}

function definePlan(meals: SampleMeal[], loggedMealCount = 0): Scenario {
  return async (session, now) => {
    await seedProfile(session, now);
    await seedMeals(session, meals);
    await logMealsToday(session, now, loggedMealCount);
  };
}

function defineHistory(dayCount: number, weightDaysAgo = [...Array(dayCount).keys()]): Scenario {
  return async (session, now) => {
    const today = toCalendarDate(now);
    await definePlan(SAMPLE_MEALS)(session, now);
    await seedLog(session, today, dayCount);
    await logMealsToday(session, now, 2);
    await seedWeights(session, today, weightDaysAgo);
    await seedResults(session, today, dayCount);
    await seedShoppingList(session, now);
  };
}

const SCENARIOS: Record<string, Scenario> = {
  sample: defineHistory(30, [0, 3, 5, 9, 14, 15, 21, 23, 27, 28, 29]),
  month: defineHistory(30),
  decade: defineHistory(3667),
  allotment: definePlan([]),
  over: definePlan(OVER_MEALS, OVER_MEALS.length),
  crowded: definePlan(CROWDED_MEALS),
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  return scenario;
}
