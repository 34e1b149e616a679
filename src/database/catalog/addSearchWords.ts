import { sql } from 'drizzle-orm';

import type { Session } from '../database';
import { searchWords } from '../schema/foods';
import type { SearchColumns } from './searchColumns';

/** Adds the words of `rows`, which is ordered by `searchRank`, to the typo dictionary. */
export async function addSearchWords(session: Session, rows: SearchColumns[]): Promise<void> {
  const ranksByWord = new Map<string, number>();
  for (const row of rows) {
    for (const word of row.searchText.split(' ')) {
      if (word && !ranksByWord.has(word)) ranksByWord.set(word, row.searchRank);
    }
  }
  const entries = JSON.stringify([...ranksByWord]);
  await session
    .insert(searchWords)
    // `WHERE true` stops SQLite from parsing `ON CONFLICT` as a join constraint.
    .select(sql`SELECT value ->> 0, value ->> 1 FROM json_each(${entries}) WHERE true`)
    .onConflictDoUpdate({
      target: searchWords.word,
      set: { searchRank: sql`min(${searchWords.searchRank}, excluded.search_rank)` },
    });
}
