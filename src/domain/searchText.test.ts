import { normalizeSearchText } from './searchText';
import {
  createPhraseKey,
  removeStopWords,
  singularizeWord,
  splitSearchWords,
} from './searchTextWords';

describe('normalizeSearchText', () => {
  test.each([
    ['JALAPEÑO', 'jalapeno'],
    ['Crème fraîche', 'creme fraiche'],
    ["McDonald's", 'mcdonalds'],
    ['McDonald’s', 'mcdonalds'],
    ['  Beef,\tground (raw) ', 'beef ground raw'],
    ['T-bone_steak*', 't bone steak'],
    ['2% milk', '2% milk'],
    ['Smørrebrød, Weißwurst', 'smorrebrod weisswurst'],
    ['БОРЩ', 'борщ'],
    ['豆腐、味噌', '豆腐 味噌'],
    ['🍕 night', '🍕 night'],
    ["'; --", ''],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('singularizeWord', () => {
  test.each([
    ['eggs', 'egg'],
    ['strawberries', 'strawberry'],
    ['tomatoes', 'tomato'],
    ['leaves', 'leaf'],
    ['cookies', 'cookie'],
    ['asparagus', 'asparagus'],
    ['constructor', 'constructor'],
  ])('turns %s into %s', (word, expected) => {
    expect(singularizeWord(word)).toBe(expected);
  });
});

test('splitSearchWords lists a repeated word once', () => {
  expect(splitSearchWords('Half and half')).toEqual(['half', 'and']);
});

test('removeStopWords keeps a query that has only stop words', () => {
  expect(removeStopWords(['the'])).toEqual(['the']);
});

test('createPhraseKey ignores word order, plurals and stop words', () => {
  expect(createPhraseKey(['legs', 'of', 'lamb'])).toBe('lamb leg');
});
