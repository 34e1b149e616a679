import { readUsdaFoods } from '../usdaFoods';
import { classifyFood } from './classifyFood';
import { PALEO_OVERRIDES } from './paleo/overrides';

const foods = readUsdaFoods().map((food) => ({ ...food, ...classifyFood(food) }));

type ClassifiedFood = (typeof foods)[number];

const REASON_FORMAT = /^(?:[a-z]|Paleo ).{5,85}\.$/;

function findDescriptions(predicate: (food: ClassifiedFood) => boolean): string[] {
  return foods.filter(predicate).map((food) => food.description);
}

function hasMacros(food: ClassifiedFood): boolean {
  return Math.max(food.proteinPer100g, food.carbPer100g, food.fatPer100g) >= 0.5;
}

test('every food has a one-line Paleo reason', () => {
  expect(findDescriptions((food) => !REASON_FORMAT.test(food.paleoReason ?? ''))).toEqual([]);
});

test('every carb has a zone class and a one-line zone reason', () => {
  const descriptions = findDescriptions(
    ({ category, zoneClass, zoneReason }) =>
      category === 'carb' && (zoneClass === 'none' || !REASON_FORMAT.test(zoneReason ?? '')),
  );

  expect(descriptions).toEqual([]);
});

test('no other category has a zone class or a zone reason', () => {
  const descriptions = findDescriptions(
    ({ category, zoneClass, zoneReason }) =>
      category !== 'carb' && (zoneClass !== 'none' || zoneReason !== null),
  );

  expect(descriptions).toEqual([]);
});

test('every food with macros has blocks in its category, except one beer with a trace of protein', () => {
  const descriptions = findDescriptions(
    (food) => hasMacros(food) && food.category !== 'mixed' && food[`${food.category}Per100g`] < 0.5,
  );

  expect(descriptions).toEqual(['Alcoholic beverages, beer, higher alcohol']);
});

test('no food without macros is favorable', () => {
  expect(findDescriptions((food) => !hasMacros(food) && food.zoneClass === 'favorable')).toEqual(
    [],
  );
});

test('no sweetened food is Paleo or favorable', () => {
  const descriptions = findDescriptions(
    (food) =>
      /(?<!not )\bsweetened|(?:heavy|light) syrup|with added sugar/.test(food.description) &&
      (food.isPaleo || food.zoneClass === 'favorable'),
  );

  expect(descriptions).toEqual([]);
});

test.each([
  ['sausages', '0700'],
  ['breakfast cereals', '0800'],
  ['legumes', '1600'],
  ['fast foods', '2100'],
])('no food in the USDA group of %s is Paleo', (_name, groupCode) => {
  expect(findDescriptions((food) => food.groupCode === groupCode && food.isPaleo)).toEqual([]);
});

test('every override names an existing food', () => {
  const ndbNumbers = foods.map((food) => food.ndbNumber);

  expect(ndbNumbers).toEqual(expect.arrayContaining(Object.keys(PALEO_OVERRIDES)));
});
