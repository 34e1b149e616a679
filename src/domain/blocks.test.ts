import {
  formatBlocks,
  getCountedMacros,
  getGramsPerBlock,
  stepBlocks,
  sumBlocksByMacro,
} from './blocks';

const createFood = (category, proteinPer100g, carbPer100g, fatPer100g) => ({
  category,
  proteinPer100g,
  carbPer100g,
  fatPer100g,
});

test.each([
  ['protein', createFood('protein', 20, 0, 13), 35],
  ['carb', createFood('carb', 2, 9, 0), 100],
  ['fat', createFood('fat', 21, 22, 50), 3],
  ['mixed, by its smallest block count', createFood('mixed', 3.5, 9, 3), 200],
  ['mixed, ignoring a negligible macro', createFood('mixed', 7, 9, 0.4), 100],
  ['exactly 0.5 g per 100 g', createFood('carb', 0, 0.5, 0), 1800],
  ['a category whose macro is negligible', createFood('carb', 5, 0.49, 0), null],
  ['no macros', createFood('mixed', 0, 0, 0), null],
])('grams per block: %s', (_description, food, expectedGrams) => {
  expect(getGramsPerBlock(food)).toBe(expectedGrams);
});

test('a mixed food counts toward each macro of 0.5 g per 100 g or more', () => {
  expect(getCountedMacros(createFood('mixed', 7, 9, 0.4))).toEqual(['protein', 'carb']);
});

test('totals are kept per macro', () => {
  const portions = [
    { food: createFood('protein', 20, 0, 13), blocks: 3 },
    { food: createFood('mixed', 4, 5, 3), blocks: 1 },
  ];
  expect(sumBlocksByMacro(portions)).toEqual({ protein: 4, carb: 1, fat: 1 });
});

test.each([
  [3, 1, 3.5],
  [3.24, 1, 3.5],
  [3.24, -1, 3],
  [0.5, -1, 0.5],
  [20, 1, 20],
  [40, -1, 20],
])('a step from %d in direction %d gives %d', (blocks, direction, expectedBlocks) => {
  expect(stepBlocks(blocks, direction)).toBe(expectedBlocks);
});

test.each([
  [1, '1 block'],
  [1.02, '1 block'],
  [2.5000001, '2.5 blocks'],
  [0.01, '<0.1 blocks'],
])('%d reads "%s"', (blocks, expectedText) => {
  expect(formatBlocks(blocks)).toBe(expectedText);
});
