import { asc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { foods, SEARCH_TIERS } from '../../../database/schema/foods';
import { createPhraseKey, singularizeWord } from '../../../domain/searchTextWords';

/** The WHERE and ORDER BY clauses of one search. */
export interface SearchClauses {
  condition: SQL | undefined;
  order: SQL[];
}

/** How a query whose words all start words of a food relates to its title. */
type TitleMatch =
  /** "breast chicken" and Chicken breast; also a whole alias, "courgette" and Zucchini. */
  | 'EqualsTitle'
  /** "breast" and Chicken breast. */
  | 'InTitle'
  /** "chicken br" and Chicken breast. */
  | 'StartsTitle'
  /** "baked potato" and Potato. */
  | 'NamesTitle'
  /** "baked potato" and Sweet potato. */
  | 'PartlyInTitle'
  /** "baked" and Potato. */
  | 'InDescription';

/** The groups in which matching foods are listed, first to last, named by tier and match. */
const RANKING_GROUPS = [
  'commonEqualsTitle',
  'commonInTitle',
  'genericEqualsTitle',
  'commonStartsTitle',
  'commonNamesTitle',
  'commonPartlyInTitle',
  'genericInTitle',
  'genericStartsTitle',
  'specialtyEqualsTitle',
  'genericNamesTitle',
  'genericPartlyInTitle',
  'commonInDescription',
  'genericInDescription',
  'specialtyInTitle',
  'specialtyStartsTitle',
  'specialtyNamesTitle',
  'specialtyPartlyInTitle',
  'specialtyInDescription',
  'insideWord',
] as const;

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

/** Evaluates to the group index of the food's tier for one kind of match. */
function buildGroupIndex(match: TitleMatch): SQL {
  const branches = (['common', 'generic', 'specialty'] as const).map(
    (tier) => `WHEN ${SEARCH_TIERS[tier]} THEN ${RANKING_GROUPS.indexOf(`${tier}${match}`)}`,
  );
  return sql`CASE ${foods.searchTier} ${sql.raw(branches.join(' '))} END`;
}

/** Evaluates to the index in `RANKING_GROUPS` of a food that contains every word. */
function buildRankingGroup(words: string[]): SQL {
  const allStartAWord = joinConditions(
    words.map((word) => buildWordMatch(foods.searchText, word, ' ')),
    'AND',
  );
  const someStartsATitleWord = joinConditions(
    words.map((word) => buildWordMatch(foods.searchTitle, word, ' ')),
    'OR',
  );
  const allAreTitleWords = joinConditions(
    words.map((word) => buildContains(foods.searchTitle, ` ${singularizeWord(word)} `)),
    'AND',
  );
  const someEqualsTitle = joinConditions(
    words.map((word) => buildContains(foods.searchKeys, `|${singularizeWord(word)}|`)),
    'OR',
  );
  const equalsTitle = buildContains(foods.searchKeys, `|${createPhraseKey(words)}|`);
  const startsTitle = sql`${buildContains(foods.searchTitle, ` ${words.join(' ')}`)} = 1`;

  return sql`CASE
    WHEN NOT ${allStartAWord} THEN ${RANKING_GROUPS.indexOf('insideWord')}
    WHEN ${equalsTitle} THEN ${buildGroupIndex('EqualsTitle')}
    WHEN NOT ${someStartsATitleWord} THEN ${buildGroupIndex('InDescription')}
    WHEN ${allAreTitleWords} THEN ${buildGroupIndex('InTitle')}
    WHEN ${startsTitle} THEN ${buildGroupIndex('StartsTitle')}
    WHEN ${someEqualsTitle} THEN ${buildGroupIndex('NamesTitle')}
    ELSE ${buildGroupIndex('PartlyInTitle')} END`;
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
