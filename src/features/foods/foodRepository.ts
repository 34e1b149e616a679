import { and, eq, ne } from 'drizzle-orm';

import type { Session } from '../../database/database';
import { foodColumns, foods } from '../../database/schema/foods';
import type { Food } from '../../domain/food';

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

export async function findOnlineFood(session: Session, externalId: string): Promise<Food | null> {
  return (
    (await session.select(foodColumns).from(foods).where(eq(foods.externalId, externalId)).get()) ??
    null
  );
}

/** Also removes the food from planned meals. Has no effect on a bundled food. */
export async function deleteFood(session: Session, id: string): Promise<void> {
  await session.delete(foods).where(and(eq(foods.id, id), ne(foods.source, 'bundled')));
}
