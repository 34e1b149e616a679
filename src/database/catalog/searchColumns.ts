import type { Food } from '../../domain/food';
import { createPhraseKey, singularizeWord, splitSearchWords } from '../../domain/searchTextWords';
import { SEARCH_TIERS, type foods } from '../schema/foods';

type FoodNames = Pick<Food, 'name' | 'title' | 'qualifier' | 'pieceLabel'>;

export type SearchColumns = Pick<
  typeof foods.$inferSelect,
  'searchText' | 'searchTitle' | 'searchKeys' | 'searchTier' | 'searchRank'
>;

/** British, alternative and everyday words that find every food with USDA's word. */
const SYNONYMS = new Map([
  ['baked', ['roasted']],
  ['boiled', ['steamed']],
  ['broiled', ['grilled']],
  ['canned', ['tinned']],
  ['chili', ['chilli']],
  ['doughnut', ['donut']],
  ['ground', ['mince', 'minced']],
  ['lowfat', ['low', 'fat']],
  ['nonfat', ['fat', 'free']],
  ['raw', ['fresh']],
  ['roasted', ['baked']],
  ['skim', ['skimmed']],
  ['soy', ['soya']],
  ['yogurt', ['yoghurt']],
]);

/** USDA describes fish cooked in any of these ways as "dry heat". */
const DRY_HEAT_METHODS = 'baked broiled';

function joinWordForms(words: string[]): string {
  const singulars = words.map(singularizeWord);
  const synonyms = singulars.flatMap((word) => SYNONYMS.get(word) ?? []);
  const wordForms = new Set([...words, ...singulars, ...synonyms]);
  return ` ${[...wordForms].join(' ')} `;
}

/** The search inputs that are not fields of a `Food`. */
interface SearchSettings extends Pick<SearchColumns, 'searchTier' | 'searchRank'> {
  aliases: string[];
}

export function deriveSearchColumns(
  food: FoodNames,
  { aliases, searchTier, searchRank }: SearchSettings,
): SearchColumns {
  const phrases = [food.title, ...aliases].map(splitSearchWords);
  const methods = food.name.includes('dry heat') ? DRY_HEAT_METHODS : '';
  const otherWords = splitSearchWords(
    [food.qualifier, food.name, food.pieceLabel, methods].join(' '),
  );
  return {
    searchText: joinWordForms([...phrases.flat(), ...otherWords]),
    searchTitle: joinWordForms(splitSearchWords(food.title)),
    searchKeys: `|${phrases.map(createPhraseKey).join('|')}|`,
    searchTier,
    searchRank,
  };
}

export function deriveUserSearchColumns(food: FoodNames): SearchColumns {
  return deriveSearchColumns(food, {
    aliases: [],
    searchTier: SEARCH_TIERS.common,
    searchRank: 0,
  });
}
