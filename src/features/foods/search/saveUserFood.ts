import { deriveUserSearchColumns } from '../../../database/catalog/searchColumns';
import type { Session } from '../../../database/database';
import { foods } from '../../../database/schema/foods';
import type { Food } from '../../../domain/food';

/** Inserts a custom or online food, or updates the one with the same id, with its search data. */
export async function saveUserFood(session: Session, food: Food): Promise<void> {
  const row = { ...food, ...deriveUserSearchColumns(food) };
  await session.insert(foods).values(row).onConflictDoUpdate({ target: foods.id, set: row });
}
