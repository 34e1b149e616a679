import { nanoid } from '@reduxjs/toolkit';
import { eq, inArray } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { foodColumns, foods } from '../../database/schema/foods';
import { meals, plannedFoods } from '../../database/schema/meals';
import { getNextSortKey } from '../../database/sortKey';
import { stepBlocks, type StepDirection } from '../../domain/blocks';
import {
  MAX_MEAL_COUNT,
  type MealFields,
  type PlannedFood,
  type PlannedMeal,
} from '../../domain/meal';
import { createDefaultMeals, rebalanceBlocks } from '../../domain/planBlocks';
import { getShiftRange } from '../../domain/planTimes';
import { UserFacingError } from '../../domain/userFacingError';
import { getProfile } from '../profile/profileRepository';

export type MealChange = { id: string } & Partial<MealFields>;

export const FULL_PLAN_MESSAGE = `A plan holds up to ${MAX_MEAL_COUNT} meals. Delete one to add another.`;

/** The plan in time order, each meal with its foods in the order they were added. */
export async function listMeals(session: Session): Promise<PlannedMeal[]> {
  const { id, name, timeMinutes, blocks, notes, reminderOn, sortKey } = meals;
  const mealRows = await session
    .select({ id, name, timeMinutes, blocks, notes, reminderOn, sortKey })
    .from(meals)
    .orderBy(timeMinutes, sortKey, id);
  const foodRows = await session
    .select({ mealId: plannedFoods.mealId, blocks: plannedFoods.blocks, food: foodColumns })
    .from(plannedFoods)
    .innerJoin(foods, eq(foods.id, plannedFoods.foodId))
    .orderBy(plannedFoods.sortKey);
  return mealRows.map((meal) => ({
    ...meal,
    foods: foodRows
      .filter((row) => row.mealId === meal.id)
      .map((row) => ({ food: row.food, blocks: row.blocks })),
  }));
}

export async function getMeal(session: Session, mealId: string): Promise<PlannedMeal> {
  const meal = (await listMeals(session)).find(({ id }) => id === mealId);
  if (meal) return meal;
  throw new UserFacingError(`no meal has mealId ${mealId}`, 'That meal is no longer in your plan.');
}

/** Inserts `meal` with its id and sort key. Omits foods that have been deleted. */
export async function insertMeal(session: Session, { foods: mealFoods, ...meal }: PlannedMeal) {
  const mealCount = await session.$count(meals);
  if (mealCount >= MAX_MEAL_COUNT) {
    throw new UserFacingError(
      `mealCount must be below ${MAX_MEAL_COUNT}, received ${mealCount}`,
      FULL_PLAN_MESSAGE,
    );
  }
  await session.insert(meals).values(meal);

  const rows = mealFoods.map(({ food, blocks }, sortKey) => ({
    mealId: meal.id,
    foodId: food.id,
    blocks,
    sortKey,
  }));
  const storedFoods = await session
    .select({ id: foods.id })
    .from(foods)
    .where(
      inArray(
        foods.id,
        rows.map((row) => row.foodId),
      ),
    );
  const validRows = rows.filter((row) => storedFoods.some(({ id }) => id === row.foodId));
  if (validRows.length > 0) await session.insert(plannedFoods).values(validRows);
}

/** Returns the id of the new meal. */
export async function createMeal(session: Session, meal: MealFields & { foods?: PlannedFood[] }) {
  const sortKey = await getNextSortKey(session, meals.sortKey);
  const id = nanoid();
  await insertMeal(session, { foods: [], ...meal, id, sortKey });
  return id;
}

async function getAllotmentBlocks(session: Session): Promise<number> {
  const { allotmentBlocks } = await getProfile(session);
  if (allotmentBlocks === null) throw new Error('profile.allotmentBlocks is null');
  return allotmentBlocks;
}

/** Has no effect on a plan that already has meals. */
export async function createDefaultPlan(session: Session): Promise<void> {
  if ((await session.$count(meals)) > 0) return;
  for (const meal of createDefaultMeals(await getAllotmentBlocks(session))) {
    await createMeal(session, meal);
  }
}

export async function updateMeals(session: Session, changes: MealChange[]): Promise<void> {
  for (const { id, ...fields } of changes) {
    await session.update(meals).set(fields).where(eq(meals.id, id));
  }
}

export async function stepMealBlocks(
  session: Session,
  step: { id: string; direction: StepDirection },
) {
  const { id, blocks } = await getMeal(session, step.id);
  await updateMeals(session, [{ id, blocks: stepBlocks(blocks, step.direction) }]);
}

/** Returns the deleted meal, which `insertMeal` restores. */
export async function deleteMeal(session: Session, mealId: string): Promise<PlannedMeal> {
  const meal = await getMeal(session, mealId);
  await session.delete(meals).where(eq(meals.id, mealId));
  return meal;
}

/** Returns the changes that undo the operation. */
export async function rebalancePlan(session: Session): Promise<MealChange[]> {
  const previous = (await listMeals(session)).map(({ id, blocks }) => ({ id, blocks }));
  const shares = rebalanceBlocks(
    previous.map((meal) => meal.blocks),
    await getAllotmentBlocks(session),
  );
  await updateMeals(
    session,
    previous.map(({ id }, index) => ({ id, blocks: shares[index] })),
  );
  return previous;
}

/** Returns the changes that undo the operation. */
export async function shiftMealTimes(
  session: Session,
  offsetMinutes: number,
): Promise<MealChange[]> {
  const previous = (await listMeals(session)).map(({ id, timeMinutes }) => ({ id, timeMinutes }));
  const { min, max } = getShiftRange(previous);
  if (offsetMinutes < min || offsetMinutes > max) {
    throw new UserFacingError(
      `offsetMinutes must be between ${min} and ${max}, received ${offsetMinutes}`,
      'That would move a meal past midnight.',
    );
  }
  await updateMeals(
    session,
    previous.map(({ id, timeMinutes }) => ({ id, timeMinutes: timeMinutes + offsetMinutes })),
  );
  return previous;
}
