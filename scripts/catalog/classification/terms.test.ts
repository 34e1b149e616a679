import { containsTerm, normalizeDescription, startsWithTerm } from './terms';

test.each([
  ['Squash, winter, butternut', 'butter', false],
  ['Eggplant, raw', 'egg', false],
  ['Applesauce, unsweetened', 'sweetened', false],
  ['Coconut, not sweetened', 'sweetened', false],
  ['Pears, stewed, without added sugar', 'added sugar', false],
  ['Pears, stewed, with added sugar', 'added sugar', true],
  ['Eggs, scrambled', 'egg', true],
  ['Potatoes, raw', 'yam, potato', true],
  ['Cheese, CREAM', 'cheese cream', true],
])('containsTerm(%j, %j) is %s', (description, terms, expected) => {
  expect(containsTerm(normalizeDescription(description), terms)).toBe(expected);
});

test.each([
  ['Butter, salted', true],
  ['Peanut butter', false],
])('startsWithTerm(%j, "butter") is %s', (description, expected) => {
  expect(startsWithTerm(normalizeDescription(description), 'butter')).toBe(expected);
});
