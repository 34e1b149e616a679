import { and, eq, ne } from 'drizzle-orm';

import type { Session } from '../../../database/database';
import { foods, SEARCH_TIERS, searchDictionary } from '../../../database/schema/foods';

/** Returns the words of all foods, best ranked first, each with a space on both sides. */
export async function readDictionary(session: Session): Promise<string> {
  const userRows = await session
    .select({ words: foods.searchText })
    .from(foods)
    // The tier condition lets SQLite use the index instead of scanning the table.
    .where(and(eq(foods.searchTier, SEARCH_TIERS.common), ne(foods.source, 'bundled')));
  const bundledRows = await session.select().from(searchDictionary);
  return [...userRows, ...bundledRows].map((row) => row.words).join('');
}
