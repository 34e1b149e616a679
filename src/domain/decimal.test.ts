import * as fc from 'fast-check';

import { parseDecimal } from './decimal';

test.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' 82.5 ', 82.5],
  [',5', 0.5],
  ['82.', 82],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1 000', 1000],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['８２．５', 82.5],
  ['٨٢٫٥', 82.5],
])('"%s" is %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value });
});

test.each(['', ' ', '8,2,5', '1e3', '-5', 'abc', '.', '1/0', '0x10', 'Infinity', '8 2'])(
  '"%s" is invalid',
  (text) => {
    expect(parseDecimal(text)).toEqual({ status: 'invalid' });
  },
);

test.each([
  ['1,000', 1000, 1],
  ['1,125', 1125, 1.125],
  ['1.500', 1500, 1.5],
])('"%s" is ambiguous between %d and %d', (text, asInteger, asDecimal) => {
  expect(parseDecimal(text)).toEqual({ status: 'ambiguous', asInteger, asDecimal });
});

test('a number with up to two decimals parses back with either separator', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;
      expect(parseDecimal(String(value).replace('.', separator))).toEqual({
        status: 'valid',
        value,
      });
    }),
    { seed: 1 },
  );
});

test('no text parses to a negative or non-finite value', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -e½') });
  fc.assert(
    fc.property(numberLikeText, (text) => {
      const { value = 0 } = parseDecimal(text);
      expect(Number.isFinite(value) && value >= 0).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
