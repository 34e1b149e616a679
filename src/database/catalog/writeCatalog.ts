import { eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { Session } from '../database';
import { foodColumns, foods, searchDictionary } from '../schema/foods';
import type { Catalog } from './catalogFormat';
import { decodeCatalog, type CatalogRow } from './decodeCatalog';
import { deriveUserSearchColumns } from './searchColumns';

const { favorite: _favorite, externalId: _externalId, ...CATALOG_COLUMNS } = getTableColumns(foods);

async function upsertCatalogRows(session: Session, rows: CatalogRow[]): Promise<void> {
  const fieldNames = Object.keys(CATALOG_COLUMNS) as (keyof typeof CATALOG_COLUMNS)[];
  const columnNames = fieldNames.map((fieldName) => CATALOG_COLUMNS[fieldName].name);
  const valueRows = rows.map((row) => fieldNames.map((fieldName) => row[fieldName]));
  const values = columnNames.map((_, index) => `value ->> ${index}`);
  const assignments = columnNames
    .filter((columnName) => columnName !== foods.id.name)
    .map((columnName) => `${columnName} = excluded.${columnName}`);

  // `WHERE true` stops SQLite from parsing `ON CONFLICT` as a join constraint.
  await session.run(sql`
    INSERT INTO ${foods} (${sql.raw(columnNames.join(', '))})
    SELECT ${sql.raw(values.join(', '))} FROM json_each(${JSON.stringify(valueRows)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(assignments.join(', '))}`);
}

async function replaceDictionary(session: Session, rows: CatalogRow[]): Promise<void> {
  const words = new Set(rows.flatMap((row) => row.searchText.trim().split(' ')));
  await session.delete(searchDictionary);
  await session.insert(searchDictionary).values({ words: ` ${[...words].join(' ')} ` });
}

async function refreshUserSearchColumns(session: Session): Promise<void> {
  const userFoods = await session
    .select(foodColumns)
    .from(foods)
    .where(ne(foods.source, 'bundled'));
  for (const food of userFoods) {
    await session.update(foods).set(deriveUserSearchColumns(food)).where(eq(foods.id, food.id));
  }
}

/**
 * Upserts the foods of `catalog` and derives all search data again. No food is deleted, so
 * favorites, user foods and rows that reference a food are kept.
 */
export async function writeCatalog(session: Session, catalog: Catalog): Promise<void> {
  const rows = decodeCatalog(catalog);
  await upsertCatalogRows(session, rows);
  await replaceDictionary(session, rows);
  await refreshUserSearchColumns(session);
}
