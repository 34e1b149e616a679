import * as fc from 'fast-check';

import { formatAmountInput, formatQuantity, getPreferredQuantity, parseAmountField } from './units';

test.each([
  [22.566, 'g', '23 g'],
  [3.04, 'g', '3 g'],
  [6.88, 'g', '6.9 g'],
  [1.2345, 'oz', '1.2 oz'],
  [0.7999, 'cup', '¾ cup'],
  [0.3, 'cup', '0.3 cup'],
  [0.5, 'cup', '½ cup'],
  [0.0213, 'cup', '0.02 cup'],
  [0.0001, 'cup', '<0.01 cup'],
  [0.9876, 'cup', '1 cup'],
  [1.6123, 'cup', '1⅔ cups'],
  [4.4586, 'piece', '4½ large eggs'],
  [12.517, 'piece', '13 large eggs'],
  [2, 'tbsp', '2 tbsp'],
])('%d %s reads "%s"', (amount, unit, expectedText) => {
  expect(formatQuantity({ amount, unit }, 'large egg')).toBe(expectedText);
});

test.each([
  ['a large piece', { cup: 136, piece: 50 }, 200, { amount: 4, unit: 'piece' }],
  ['a cup of small pieces', { cup: 148, piece: 1.4 }, 74, { amount: 0.5, unit: 'cup' }],
  ['a few small pieces', { cup: 143, piece: 1.5 }, 12, { amount: 8, unit: 'piece' }],
  ['a spoonful', { cup: 216, tbsp: 13.5, tsp: 4.5 }, 4.5, { amount: 1, unit: 'tsp' }],
  ['no household unit', {}, 90, { amount: 90, unit: 'g' }],
])('the preferred quantity for %s', (_description, unitGrams, grams, expectedQuantity) => {
  expect(getPreferredQuantity({ unitGrams, pieceLabel: null }, grams)).toEqual(expectedQuantity);
});

test('an unedited amount field parses to the exact amount', () => {
  const amounts = fc.double({ min: 0.001, max: 9999, noNaN: true });
  fc.assert(
    fc.property(amounts, fc.constantFrom('g', 'oz', 'cup'), (amount, unit) => {
      const exact = { amount, unit };
      expect(parseAmountField(formatAmountInput(exact), { unit, max: 10_000, exact })).toEqual({
        value: amount,
      });
    }),
    { seed: 1 },
  );
});
