import { createPhraseKey, splitSearchWords } from '../../src/domain/searchTextWords';
import type { CommonFood } from './commonFoods';
import type { UsdaFood } from './usdaFoods';

/** Meat-industry codes, and names that USDA gives to whole classes of foods. */
const UNUSABLE_USDA_NAMES = /URMIS|IMPS|#|Value Cut|family style|\bfood$/i;

function createTitleKey(title: string): string {
  return createPhraseKey(splitSearchWords(title));
}

function listUsdaAliases(food: UsdaFood): string[] {
  const descriptionWords = splitSearchWords(food.description);
  return food.commonName
    .split(',')
    .map((alias) => alias.trim())
    .filter((alias) => !UNUSABLE_USDA_NAMES.test(alias))
    .filter((alias) => splitSearchWords(alias).some((word) => !descriptionWords.includes(word)));
}

/**
 * Returns a function that lists a food's aliases: those of the common foods with the same title,
 * and USDA's other names for it unless it is a common food.
 */
export function createAliasLister(
  commonFoods: CommonFood[],
): (food: UsdaFood, title: string) => string[] {
  const aliasesByTitleKey = new Map<string, string[]>();
  for (const { title, aliases } of commonFoods) {
    const titleKey = createTitleKey(title);
    aliasesByTitleKey.set(titleKey, [...(aliasesByTitleKey.get(titleKey) ?? []), ...aliases]);
  }
  const commonNumbers = new Set(commonFoods.map((food) => food.ndbNumber));
  return (food, title) => {
    // A common food would outrank the proper match: USDA calls the kiwi a "Chinese gooseberry".
    const usdaAliases = commonNumbers.has(food.ndbNumber) ? [] : listUsdaAliases(food);
    return [...new Set([...(aliasesByTitleKey.get(createTitleKey(title)) ?? []), ...usdaAliases])];
  };
}
