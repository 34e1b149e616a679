import type { Food } from '../../domain/food';
import { createPhraseKey, singularizeWord, splitSearchWords } from '../../domain/searchTextWords';
import { SEARCH_TIERS, type foods } from '../schema/foods';

type FoodNames = Pick<Food, 'name' | 'title' | 'qualifier'>;

export type SearchColumns = Pick<
  typeof foods.$inferSelect,
  'searchText' | 'searchTitle' | 'searchKeys' | 'searchTier' | 'searchRank'
>;

/** British and alternative spellings that find every food with USDA's word. */
const SYNONYMS = new Map([
  ['broiled', ['grilled']],
  ['canned', ['tinned']],
  ['chili', ['chilli']],
  ['doughnut', ['donut']],
  ['ground', ['mince', 'minced']],
  ['skim', ['skimmed']],
  ['soy', ['soya']],
  ['yogurt', ['yoghurt']],
]);

function joinWordForms(words: string[]): string {
  const singulars = words.map(singularizeWord);
  const synonyms = singulars.flatMap((word) => SYNONYMS.get(word) ?? []);
  const wordForms = new Set([...words, ...singulars, ...synonyms]);
  return ` ${[...wordForms].join(' ')} `;
}

export function deriveSearchColumns(
  food: FoodNames & Pick<SearchColumns, 'searchTier' | 'searchRank'> & { aliases: string[] },
): SearchColumns {
  const phrases = [food.title, ...food.aliases].map(splitSearchWords);
  const titleWords = phrases.flat();
  const otherWords = splitSearchWords(`${food.qualifier} ${food.name}`);
  return {
    searchText: joinWordForms([...titleWords, ...otherWords]),
    searchTitle: joinWordForms(titleWords),
    searchKeys: `|${phrases.map(createPhraseKey).join('|')}|`,
    searchTier: food.searchTier,
    searchRank: food.searchRank,
  };
}

export function deriveUserSearchColumns(food: FoodNames): SearchColumns {
  return deriveSearchColumns({
    ...food,
    aliases: [],
    searchTier: SEARCH_TIERS.common,
    searchRank: 0,
  });
}
