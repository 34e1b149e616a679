import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Session } from '../../../database/database';
import { foodColumns, foods, SEARCH_TIERS } from '../../../database/schema/foods';
import type { Food, FoodFilters } from '../../../domain/food';
import { removeStopWords, splitSearchWords } from '../../../domain/searchTextWords';
import { correctWord } from './correctWord';
import { readDictionary } from './readDictionary';
import { buildContains, buildWordSearch, type SearchClauses } from './wordSearch';

export interface FoodSearchRequest {
  query: string;
  filters: FoodFilters;
  offset: number;
  limit: number;
}

export interface FoodSearchResult {
  foods: Food[];
  /** The text that was searched instead of `query`; null if `query` was searched as typed. */
  correctedQuery: string | null;
}

/** Further words are ignored, which keeps the statement within SQLite's expression depth limit. */
const MAX_WORD_COUNT = 32;

const isCommonTier = eq(foods.searchTier, SEARCH_TIERS.common);

/** Favorites, user foods, common Paleo foods, other common foods, then each tier by title. */
const BROWSE_ORDER = [
  desc(foods.favorite),
  asc(foods.searchTier),
  asc(eq(foods.source, 'bundled')),
  desc(sql`${isCommonTier} AND ${foods.isPaleo}`),
  sql`CASE WHEN ${isCommonTier} THEN ${foods.searchRank} END`,
  sql`${foods.title} COLLATE NOCASE`,
  asc(foods.searchRank),
];

function buildFilterCondition(filters: FoodFilters): SQL | undefined {
  return and(
    filters.isPaleoOnly ? eq(foods.isPaleo, true) : undefined,
    filters.zoneClass ? eq(foods.zoneClass, filters.zoneClass) : undefined,
    filters.macro ? eq(foods.category, filters.macro) : undefined,
  );
}

function selectPage(
  session: Session,
  request: FoodSearchRequest,
  clauses: SearchClauses,
): Promise<Food[]> {
  return session
    .select(foodColumns)
    .from(foods)
    .where(and(clauses.condition, buildFilterCondition(request.filters)))
    .orderBy(...clauses.order, asc(foods.id))
    .limit(request.limit)
    .offset(request.offset);
}

async function hasMatch(session: Session, condition: SQL | undefined): Promise<boolean> {
  const rows = await session.select({ id: foods.id }).from(foods).where(condition).limit(1);
  return rows.length > 0;
}

/** Returns one page of the foods that match `request`. The order is total, so pages never overlap. */
export async function searchFoods(
  session: Session,
  request: FoodSearchRequest,
): Promise<FoodSearchResult> {
  const words = splitSearchWords(request.query).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    // A query of punctuation only has no words, and is matched literally against the name.
    const punctuation = request.query.trim();
    const condition = punctuation ? buildContains(foods.name, punctuation) : undefined;
    const page = await selectPage(session, request, { condition, order: BROWSE_ORDER });
    return { foods: page, correctedQuery: null };
  }

  const search = buildWordSearch(removeStopWords(words));
  const result = { foods: await selectPage(session, request, search), correctedQuery: null };
  if (result.foods.length > 0) return result;

  const dictionary = await readDictionary(session);
  const correctedWords = words.flatMap((word) => correctWord(word, dictionary));
  const correctedQuery = correctedWords.join(' ');
  if (correctedQuery === words.join(' ')) return result;

  const correctedSearch = buildWordSearch(removeStopWords(correctedWords));
  const correctedPage = await selectPage(session, request, correctedSearch);
  const isCorrectionValid =
    correctedPage.length > 0 || (await hasMatch(session, correctedSearch.condition));
  return isCorrectionValid ? { foods: correctedPage, correctedQuery } : result;
}
