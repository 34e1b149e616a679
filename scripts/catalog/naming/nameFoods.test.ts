import { readUsdaFoods, type UsdaFood } from '../usdaFoods';
import { createFoodNamer } from './nameFoods';

const usdaFoods = readUsdaFoods();

function getUsdaFood(ndbNumber: string): UsdaFood {
  const food = usdaFoods.find((candidate) => candidate.ndbNumber === ndbNumber);
  if (!food) throw new Error(`No food has ndbNumber ${ndbNumber}`);
  return food;
}

test.each([
  ['15076', 'Salmon', 'Atlantic, wild, raw'],
  ['15145', 'Crayfish', 'wild, raw'],
  ['01022', 'Gouda cheese', ''],
  ['11483', 'Acorn squash', 'baked, no salt'],
  ['23227', 'Beef ribeye steak', 'grilled, lean and fat, 0" trim, boneless'],
  ['10038', 'Pork center loin chop', 'broiled, lean and fat, bone-in'],
  ['05098', 'Chicken thigh', 'roasted, meat only'],
  ['23572', 'Ground beef', '80% lean, raw'],
  ['17164', 'Venison', 'raw'],
  ['21237', "McDonald's Big Mac", ''],
  ['08020', "Kellogg's Corn Flakes", 'cereal'],
  ['36602', 'Fried rice', 'without meat, Chinese, restaurant'],
  ['03099', 'Baby food: carrots', 'strained'],
])('names food %s %j, %j', (ndbNumber, title, qualifier) => {
  expect(createFoodNamer([])(getUsdaFood(ndbNumber))).toEqual({ title, qualifier });
});

test('keeps boilerplate when the shorter name is reserved', () => {
  const nameFood = createFoodNamer([{ title: 'Crayfish', qualifier: 'wild, raw' }]);

  expect(nameFood(getUsdaFood('15145')).qualifier).toBe('wild, raw, mixed species');
});
