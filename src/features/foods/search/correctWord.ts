import { distance } from 'fastest-levenshtein';

import { singularizeWord } from '../../../domain/searchTextWords';

/** A shorter word is one edit away from too many others. */
const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 30;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MIN_COMPOUND_PART_LENGTH = 3;

/** A cost is a number of edits, except for these two kinds of single edit. */
const PREFIX_COST = 1.5;
const WRONG_INITIAL_COST = 2.5;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** The Levenshtein distance, except that two swapped letters count as one edit. */
function countEdits(word: string, candidate: string): number {
  const editCount = distance(word, candidate);
  return editCount === 2 && sortLetters(word) === sortLetters(candidate) ? 1 : editCount;
}

/** Returns how unlikely `word` is to be a typo of `candidate`; Infinity if it cannot be one. */
function calculateCost(word: string, candidate: string): number {
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const extraLength = candidate.length - word.length;
  if (Math.abs(extraLength) <= maxEditCount) {
    const editCount = countEdits(word, candidate);
    const hasSameInitial = word[0] === candidate[0];
    if (hasSameInitial && editCount <= maxEditCount) return editCount;
    if (editCount === 1) return WRONG_INITIAL_COST;
  }
  const isUnfinished =
    extraLength > 0 &&
    word[0] === candidate[0] &&
    countEdits(word, candidate.slice(0, word.length)) === 1;
  return isUnfinished ? PREFIX_COST : Infinity;
}

function findClosestWord(word: string, dictionary: string): string | null {
  let closestWord: string | null = null;
  let lowestCost = Infinity;
  for (const candidate of dictionary.split(' ')) {
    const cost = calculateCost(word, candidate);
    if (cost < lowestCost) {
      closestWord = candidate;
      lowestCost = cost;
    }
  }
  return closestWord;
}

/** Splits "peanutbutter" into two words of `dictionary`. */
function splitCompound(word: string, dictionary: string): string[] | null {
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => dictionary.includes(` ${singularizeWord(part)} `))) return parts;
  }
  return null;
}

/**
 * Returns the word or words to search instead of `word`, or `word` itself if some food contains it
 * or nothing is similar. Of equally similar words, the first in `dictionary` wins.
 */
export function correctWord(word: string, dictionary: string): string[] {
  const isKnown = dictionary.includes(word) || dictionary.includes(` ${singularizeWord(word)} `);
  if (isKnown || word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return [word];
  const closestWord = findClosestWord(word, dictionary);
  return closestWord ? [closestWord] : (splitCompound(word, dictionary) ?? [word]);
}
