import { and, eq, ne } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { foodColumns, foods } from '../../database/schema/foods';
import type { Food } from '../../domain/food';
import { saveUserFood } from './search/saveUserFood';

export async function getFood(session: Session, id: string): Promise<Food | null> {
  return (await session.select(foodColumns).from(foods).where(eq(foods.id, id)).get()) ?? null;
}

export async function countFoods(session: Session): Promise<number> {
  return session.$count(foods);
}

export async function setFavorite(
  session: Session,
  { id, favorite }: Pick<Food, 'id' | 'favorite'>,
) {
  await session.update(foods).set({ favorite }).where(eq(foods.id, id));
}

/** A food whose `externalId` is already stored replaces that food. Returns the saved food. */
export async function saveFood(session: Session, food: Food): Promise<Food> {
  const stored =
    food.externalId === null
      ? undefined
      : await session
          .select({ id: foods.id, favorite: foods.favorite })
          .from(foods)
          .where(eq(foods.externalId, food.externalId))
          .get();
  const savedFood = { ...food, ...stored };
  await saveUserFood(session, savedFood);
  return savedFood;
}

/** Also removes the food from planned meals. Has no effect on a bundled food. */
export async function deleteFood(session: Session, id: string): Promise<void> {
  await session.delete(foods).where(and(eq(foods.id, id), ne(foods.source, 'bundled')));
}
