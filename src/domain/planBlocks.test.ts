import * as fc from 'fast-check';

import { createDefaultMeals, rebalanceBlocks, suggestMealBlocks } from './planBlocks';

const generateHalfBlocks = (min, max) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((halfCount) => halfCount / 2);

function expectValidSplit(shares, allotmentBlocks) {
  expect(shares.reduce((total, share) => total + share)).toBe(allotmentBlocks);
  expect(shares.filter((share) => share < 0.5 || share > 20 || share % 0.5 !== 0)).toEqual([]);
}

test('the default plan sums to any allotment within bounds', () => {
  fc.assert(
    fc.property(generateHalfBlocks(8, 30), (allotmentBlocks) => {
      expectValidSplit(
        createDefaultMeals(allotmentBlocks).map((meal) => meal.blocks),
        allotmentBlocks,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [[4, 1, 4, 1, 3], 14, [4.5, 1, 4.5, 1, 3]],
  [[4, 2.5, 2.5, 2.5, 2.5], 11, [3, 2, 2, 2, 2]],
  [[1, 1, 1], 8, [3, 2.5, 2.5]],
  [[19, 1, 1], 30, [20, 5, 5]],
  [[20, 0.5, 0.5], 8, [7, 0.5, 0.5]],
])('%j rebalanced to %d is %j', (mealBlocks, allotmentBlocks, expectedBlocks) => {
  expect(rebalanceBlocks(mealBlocks, allotmentBlocks)).toEqual(expectedBlocks);
});

test('a rebalance of 2 to 16 meals sums to any allotment within bounds', () => {
  const plans = fc.array(fc.oneof(generateHalfBlocks(0.5, 20), generateHalfBlocks(0.5, 1)), {
    minLength: 2,
    maxLength: 16,
    size: 'max',
  });
  fc.assert(
    fc.property(plans, generateHalfBlocks(8, 30), (mealBlocks, allotmentBlocks) => {
      expectValidSplit(rebalanceBlocks(mealBlocks, allotmentBlocks), allotmentBlocks);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a rebalance without a valid split explains why', () => {
  expect(() => rebalanceBlocks([4], 25)).toThrow(
    expect.objectContaining({
      userMessage:
        '25 blocks don’t fit in 1 meal: a meal holds at most 20 blocks. Add another meal.',
    }),
  );
});

test.each([
  [2.5, 2.5],
  [9, 5],
  [0, 1],
  [-2, 1],
])('with %d blocks remaining, a new meal gets %d', (remainingBlocks, expectedBlocks) => {
  expect(suggestMealBlocks(remainingBlocks)).toBe(expectedBlocks);
});
