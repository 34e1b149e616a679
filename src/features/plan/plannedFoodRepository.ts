import { and, eq } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { plannedFoods } from '../../database/schema/meals';
import { getNextSortKey } from '../../database/sortKey';
import { BLOCK_RANGE, stepBlocks, type StepDirection } from '../../domain/blocks';
import { roundTo } from '../../domain/numbers';
import { scalePlannedFoods } from '../../domain/plannedFoods';
import { UserFacingError } from '../../domain/userFacingError';
import { getMeal } from './mealRepository';

interface PlannedFoodKey {
  mealId: string;
  foodId: string;
}

export interface PlannedBlocks extends PlannedFoodKey {
  blocks: number;
}

function matchKey({ mealId, foodId }: PlannedFoodKey) {
  return and(eq(plannedFoods.mealId, mealId), eq(plannedFoods.foodId, foodId));
}

async function getPlannedBlocks(session: Session, key: PlannedFoodKey): Promise<number> {
  const row = await session.select().from(plannedFoods).where(matchKey(key)).get();
  return row?.blocks ?? 0;
}

/** Adds to the block count if the meal already has the food. */
export async function addPlannedFood(session: Session, addition: PlannedBlocks): Promise<void> {
  const blocks = roundTo((await getPlannedBlocks(session, addition)) + addition.blocks, 6);
  const { min, max } = BLOCK_RANGE;
  if (blocks < min || blocks > max) {
    throw new UserFacingError(
      `blocks must be between ${min} and ${max}, received ${blocks}`,
      `A meal holds between ${min} and ${max} blocks of one food.`,
    );
  }
  const sortKey = await getNextSortKey(session, plannedFoods.sortKey);
  await session
    .insert(plannedFoods)
    .values({ ...addition, blocks, sortKey })
    .onConflictDoUpdate({ target: [plannedFoods.mealId, plannedFoods.foodId], set: { blocks } });
}

export async function updatePlannedFoods(session: Session, changes: PlannedBlocks[]) {
  for (const change of changes) {
    await session.update(plannedFoods).set({ blocks: change.blocks }).where(matchKey(change));
  }
}

export async function stepPlannedFood(
  session: Session,
  step: PlannedFoodKey & { direction: StepDirection },
) {
  const blocks = stepBlocks(await getPlannedBlocks(session, step), step.direction);
  await updatePlannedFoods(session, [{ ...step, blocks }]);
}

export async function removePlannedFood(session: Session, key: PlannedFoodKey): Promise<void> {
  await session.delete(plannedFoods).where(matchKey(key));
}

/** Returns the changes that undo the operation. */
export async function scaleMealFoods(session: Session, mealId: string): Promise<PlannedBlocks[]> {
  const meal = await getMeal(session, mealId);
  const toChanges = (mealFoods: typeof meal.foods) =>
    mealFoods.map(({ food, blocks }) => ({ mealId, foodId: food.id, blocks }));
  await updatePlannedFoods(session, toChanges(scalePlannedFoods(meal.foods, meal.blocks)));
  return toChanges(meal.foods);
}
