import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import type { Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { EMPTY_FOOD_FILTERS, type Food } from '../../src/domain/food';
import { searchFoods } from '../../src/features/foods/search/searchFoods';

/** Opens an in-memory database in the state of the app after its first launch. */
export async function openCatalogDatabase(): Promise<Database> {
  return openDatabase(await openSqlJsConnection());
}

/** Returns the first `limit` foods that the app lists for `query` without filters. */
export async function findFoods(database: Database, query: string, limit: number): Promise<Food[]> {
  const result = await database.read((session) =>
    searchFoods(session, { query, filters: EMPTY_FOOD_FILTERS, offset: 0, limit }),
  );
  return result.foods;
}
