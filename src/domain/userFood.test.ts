import { suggestCategory } from './userFood';

test.each([
  ['egg', 12.6, 0.7, 9.5, 'protein'],
  ['almonds', 21, 22, 50, 'fat'],
  ['apple', 0.3, 14, 0.2, 'carb'],
  ['milk', 3.2, 4.8, 3.3, 'mixed'],
])('the macros of %s (%d, %d, %d) suggest %s', (_name, protein, carb, fat, expectedCategory) => {
  expect(suggestCategory({ protein, carb, fat })).toBe(expectedCategory);
});
