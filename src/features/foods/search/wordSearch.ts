import { asc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foods, SEARCH_TIERS } from '../../../database/schema/foods';
import { createPhraseKey, singularizeWord } from '../../../domain/searchTextWords';

/** The WHERE and ORDER BY clauses of one search. */
export interface SearchClauses {
  condition: SQL | undefined;
  order: SQL[];
}

/** Unlike LIKE, `instr` gives no character a special meaning. */
export function buildContains(column: SQLiteColumn, text: string): SQL {
  return sql`instr(${column}, ${text})`;
}

function joinConditions(conditions: SQL[], operator: 'AND' | 'OR'): SQL {
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

/** True if `column` has `prefix` followed by `word`, or has the singular of `word` as a word. */
function buildWordMatch(column: SQLiteColumn, word: string, prefix: '' | ' '): SQL {
  const singular = singularizeWord(word);
  const patterns = singular === word ? [prefix + word] : [prefix + word, ` ${singular} `];
  return joinConditions(
    patterns.map((pattern) => buildContains(column, pattern)),
    'OR',
  );
}

/** Evaluates to the number of the ranking group of a matching food; see docs/food-search.md. */
function buildRankingGroup(words: string[]): SQL {
  const allStartWords = joinConditions(
    words.map((word) => buildWordMatch(foods.searchText, word, ' ')),
    'AND',
  );
  const someStartsTitleWord = joinConditions(
    words.map((word) => buildWordMatch(foods.searchTitle, word, ' ')),
    'OR',
  );
  const allAreTitleWords = joinConditions(
    words.map((word) => buildContains(foods.searchTitle, ` ${singularizeWord(word)} `)),
    'AND',
  );
  const equalsTitle = buildContains(foods.searchKeys, `|${createPhraseKey(words)}|`);
  const startsTitle = sql`${buildContains(foods.searchTitle, ` ${words.join(' ')}`)} = 1`;

  return sql`CASE
    WHEN NOT ${allStartWords} THEN 14
    WHEN ${foods.searchTier} = ${SEARCH_TIERS.common} THEN CASE
      WHEN NOT ${someStartsTitleWord} THEN 8
      WHEN ${equalsTitle} THEN 1
      WHEN ${allAreTitleWords} THEN 2
      WHEN ${startsTitle} THEN 4
      ELSE 5 END
    WHEN ${foods.searchTier} = ${SEARCH_TIERS.generic} THEN CASE
      WHEN NOT ${someStartsTitleWord} THEN 9
      WHEN ${equalsTitle} THEN 3
      WHEN ${allAreTitleWords} THEN 6
      ELSE 7 END
    WHEN NOT ${someStartsTitleWord} THEN 13
    WHEN ${equalsTitle} THEN 10
    WHEN ${allAreTitleWords} THEN 11
    ELSE 12 END`;
}

/** Matches the foods that contain each of `words`, which must not be empty, best match first. */
export function buildWordSearch(words: string[]): SearchClauses {
  return {
    condition: joinConditions(
      words.map((word) => buildWordMatch(foods.searchText, word, '')),
      'AND',
    ),
    order: [buildRankingGroup(words), asc(foods.searchRank)],
  };
}
