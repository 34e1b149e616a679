import { between, sql } from 'drizzle-orm';
import { distance } from 'fastest-levenshtein';

import type { Session } from '../../../database/database';
import { searchWords } from '../../../database/schema/foods';

export async function correctWords(session: Session, words: string[]): Promise<string[]> {
  const correctedWords: string[] = [];
  for (const word of words) {
    const rows = await session
      .select({ word: searchWords.word })
      .from(searchWords)
      .where(between(sql`length(${searchWords.word})`, word.length - 1, word.length + 1))
      .orderBy(searchWords.searchRank);
    const candidates = rows.map((row) => row.word).filter((other) => distance(word, other) <= 1);
    correctedWords.push(
      word.length < 4 || candidates.includes(word) ? word : (candidates[0] ?? word),
    );
  }
  return correctedWords;
}
