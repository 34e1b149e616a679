import { readUsdaFoods, type UsdaFood } from '../usdaFoods';
import { classifyFood } from './classifyFood';

const foods = readUsdaFoods();

/** Prefers an exact match, so that "Honey" is not "Honey roll sausage". */
function findFood(descriptionPrefix: string): UsdaFood {
  const food =
    foods.find(({ description }) => description === descriptionPrefix) ??
    foods.find(({ description }) => description.startsWith(descriptionPrefix));
  if (!food) throw new Error(`No description starts with "${descriptionPrefix}"`);
  return food;
}

const classifyByPrefix = (descriptionPrefix: string) => classifyFood(findFood(descriptionPrefix));

test.each([
  ['Egg, whole, raw, fresh', 'protein'],
  ['Fish, salmon, Atlantic, farmed, raw', 'protein'],
  ['Beef, ground, 70% lean meat / 30% fat, raw', 'protein'],
  ['Cheese, cheddar', 'protein'],
  ['Tofu, raw, firm', 'protein'],
  ['Yogurt, Greek, plain, nonfat', 'protein'],
  ['Cheese, cream', 'fat'],
  ['Cream, fluid, half and half', 'fat'],
  ['Avocados, raw', 'fat'],
  ['Olives, ripe', 'fat'],
  ['Seeds, chia seeds', 'fat'],
  ['Pork, fresh, backfat', 'fat'],
  ['Watercress, raw', 'carb'],
  ['Nuts, chestnuts, european, roasted', 'carb'],
  ["McDONALD'S, french fries", 'carb'],
  ['Restaurant, Mexican, refried beans', 'carb'],
  ['Milk, whole, 3.25% milkfat', 'mixed'],
  ['Yogurt, plain, whole milk', 'mixed'],
  ['Tempeh', 'mixed'],
  ["McDONALD'S, Cheeseburger", 'mixed'],
])('the category of %s is %s', (description, expected) => {
  expect(classifyByPrefix(description).category).toBe(expected);
});

test.each([
  ['Broccoli, raw', 'favorable'],
  ['Apples, raw, with skin', 'favorable'],
  ['Applesauce, canned, unsweetened', 'favorable'],
  ['Squash, winter, spaghetti, raw', 'favorable'],
  ['Sweet potato leaves, raw', 'favorable'],
  ['Pepper, banana, raw', 'favorable'],
  ['Lentils, mature seeds, cooked', 'favorable'],
  ['Cereals, oats, regular and quick, unenriched, cooked', 'favorable'],
  ['Carrots, raw', 'moderate'],
  ['Squash, winter, butternut, raw', 'moderate'],
  ['Mangos, raw', 'moderate'],
  ['Guavas, strawberry', 'moderate'],
  ['Sugar-apples', 'moderate'],
  ['Beans, pinto, mature seeds, cooked', 'moderate'],
  ['Sweet potato, raw', 'unfavorable'],
  ['Bananas, raw', 'unfavorable'],
  ['Raisins, seedless', 'unfavorable'],
  ['Orange juice, raw', 'unfavorable'],
  ['Applesauce, canned, sweetened', 'unfavorable'],
  ['Cereals, oats, instant, fortified, plain, dry', 'unfavorable'],
  ['Alcoholic beverage, distilled, vodka', 'unfavorable'],
  ['Beverages, water, tap, drinking', 'none'],
  ['Salt, table', 'none'],
  ['Beverages, coffee, brewed, prepared with tap water', 'none'],
])('the zone class of %s is %s', (description, expected) => {
  expect(classifyByPrefix(description).zoneClass).toBe(expected);
});

test.each([
  ['Squash, winter, butternut, raw', true],
  ['Lettuce, butterhead', true],
  ['Eggplant, raw', true],
  ['Cornsalad, raw', true],
  ['Breadfruit, raw', true],
  ['Yambean (jicama), raw', true],
  ['Sugar-apples', true],
  ['Fish, milkfish, raw', true],
  ['Nuts, almond butter, plain', true],
  ['Nuts, coconut milk, canned', true],
  ['Nuts, coconut meat, dried (desiccated), not sweetened', true],
  ['Apples, dried, sulfured, stewed, without added sugar', true],
  ['Pork, fresh, leg (ham), whole', true],
  ['Fish, tuna, light, canned in water', true],
  ['Fish, tuna, light, canned in oil', false],
  ['Apples, dried, sulfured, stewed, with added sugar', false],
  ['Pork, cured, salt pork', false],
  ['Buckwheat', false],
  ['Bacon, meatless', false],
  ['Oil, corn, peanut, and olive', false],
  ['Mayonnaise, reduced fat, with olive oil', false],
  ['Seeds, sunflower seed butter, without salt', false],
])('the Paleo flag of %s is %s', (description, expected) => {
  expect(classifyByPrefix(description).isPaleo).toBe(expected);
});

test.each([
  ['Butter oil, anhydrous', true],
  ['Honey', true],
  ['Syrups, maple', true],
  ['Vinegar, cider', true],
  ['Salt, table', true],
  ['Beans, snap, green, raw', true],
  ['Peas, edible-podded, raw', true],
  ['Potatoes, flesh and skin, raw', false],
  ['Butter, salted', false],
  ['Pork, cured, bacon, unprepared', false],
  ['Alcoholic beverage, wine, table, red', false],
  ['Chocolate, dark, 70-85% cacao solids', false],
])('the disputed food %s has the flag %s and says that plans differ', (description, isPaleo) => {
  expect(classifyByPrefix(description)).toMatchObject({
    isPaleo,
    paleoReason: expect.stringContaining('Paleo plans differ'),
  });
});

test.each([
  'CRACKER BARREL, grilled sirloin steak',
  'Agutuk, meat-caribou (Alaskan ice cream)',
  'PREGO Pasta, Traditional Italian Sauce',
])('the reason for %s does not take a name for an ingredient', (description) => {
  expect(classifyByPrefix(description).paleoReason).toBe(
    'a prepared food that may contain sugar, grains, dairy or seed oil.',
  );
});

test.each([
  ['Chicken, broilers or fryers, breast, meat only, cooked, roasted', true],
  ['Broccoli, cooked, boiled', true],
  ['Rice, brown, long-grain, cooked', true],
  ['Fish, cod, Atlantic, cooked, dry heat', true],
  ['Pork sausage, link/patty, cooked', true],
  ['Chicken, roasting, meat only, raw', false],
  ['Quinoa, uncooked', false],
  ['Nuts, almonds, dry roasted', false],
  ['Buckwheat groats, roasted, dry', false],
  ['Bread, egg, toasted', false],
  ['Beans, baked, canned', false],
  ['Salami, cooked, beef', false],
])('isCooked of %s is %s', (description, expected) => {
  expect(classifyByPrefix(description).isCooked).toBe(expected);
});

test.each([
  ['Egg, whole, raw, fresh', 'egg'],
  ['Eggnog', 'dairy'],
  ['Cheese, brie', 'cheese'],
  ['Orange juice, raw', 'beverage'],
  ['Peaches, canned, juice pack', 'fruit'],
  ['Peanuts, all types, raw', 'nut'],
  ['Moose, meat, raw', 'meat'],
  ['Sea cucumber', 'seafood'],
])('the food group of %s is %s', (description, expected) => {
  expect(classifyByPrefix(description).foodGroup).toBe(expected);
});

test('an unknown group code throws an error that names it', () => {
  expect(() => classifyFood({ ...findFood('Honey'), groupCode: '9900' })).toThrow(
    'groupCode must be an SR28 food group code, received 9900',
  );
});
