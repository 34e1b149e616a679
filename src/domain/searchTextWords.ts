import pluralize from 'pluralize';

import { normalizeSearchText } from './searchText';

const STOP_WORDS = new Set(['and', 'in', 'of', 'organic', 'the', 'with']);

/** Plurals that `pluralize` gets wrong, and the misspelled singulars that plurals suggest. */
const IRREGULAR_SINGULARS = {
  brownies: 'brownie',
  calories: 'calorie',
  chilies: 'chili',
  chillies: 'chilli',
  cookies: 'cookie',
  molasses: 'molasses',
  mousses: 'mousse',
  quiches: 'quiche',
  smoothies: 'smoothie',
  veggies: 'veggie',
  potatoe: 'potato',
  tomatoe: 'tomato',
};

/** A cache: `pluralize` tries dozens of patterns, and the catalog repeats a few thousand words. */
const singularsByWord = new Map(Object.entries(IRREGULAR_SINGULARS));

export function singularizeWord(word: string): string {
  let singular = singularsByWord.get(word);
  if (singular === undefined) {
    singular = word.length > 3 ? pluralize.singular(word) : word;
    singularsByWord.set(word, singular);
  }
  return singular;
}

/** Returns the distinct normalized words of `text`, in order of first occurrence. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).split(' '))].filter(Boolean);
}

/** Returns `words` without stop words, or unchanged if it has only stop words. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns a key that is equal for phrases that differ only in word order, plurals or stop words. */
export function createPhraseKey(words: string[]): string {
  return removeStopWords(words).map(singularizeWord).sort().join(' ');
}
