import { scalePlannedFoods } from './plannedFoods';

const createFood = (category) => ({
  category,
  proteinPer100g: 10,
  carbPer100g: 10,
  fatPer100g: 10,
});
const [protein, carb, mixed] = ['protein', 'carb', 'mixed'].map(createFood);

test('foods that already match the meal need no change', () => {
  expect(scalePlannedFoods([{ food: protein, blocks: 4 }], 4)).toEqual([]);
});

test('a meal without foods needs no change', () => {
  expect(scalePlannedFoods([], 4)).toEqual([]);
});

test('mixed foods keep their proportion, and other foods fill the remainder', () => {
  const plannedFoods = [
    { food: mixed, blocks: 1 },
    { food: protein, blocks: 3 },
    { food: carb, blocks: 1 },
  ];
  expect(scalePlannedFoods(plannedFoods, 8)).toEqual([
    { food: mixed, blocks: 2 },
    { food: protein, blocks: 6 },
    { food: carb, blocks: 6 },
  ]);
});

test('no food is scaled below half a block', () => {
  const plannedFoods = [carb, createFood('carb')].map((food) => ({ food, blocks: 2 }));
  expect(scalePlannedFoods(plannedFoods, 0.5).map(({ blocks }) => blocks)).toEqual([0.5, 0.5]);
});
