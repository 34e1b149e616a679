import { ALCOHOL, SWEETENERS } from '../sharedTerms';
import {
  ANIMAL_FAT,
  CONTAINS_DAIRY,
  CONTAINS_GRAIN,
  CURED_MEAT,
  JUICE,
  labelNotPaleo,
  labelPaleo,
  SOY,
  SUGAR,
  SWEETENER,
  UNKNOWN_INGREDIENTS,
  WATER,
  type PaleoRule,
} from './labels';

/** A ready-to-drink tea or a soft drink with this much carbohydrate per 100 g is sweetened. */
const MIN_SWEETENED_DRINK_CARB_GRAMS = 2;

const FAT_RULES: PaleoRule[] = [
  {
    foodGroups: ['oil'],
    contains: 'dressing, mayonnaise, sandwich spread',
    result: labelNotPaleo('dressings and spreads are usually made with seed oil or sugar.'),
  },
  {
    foodGroups: ['oil'],
    contains: 'margarine, shortening, spread',
    result: labelNotPaleo('made with refined vegetable oils.'),
  },
  { foodGroups: ['oil'], contains: 'butter replacement', result: UNKNOWN_INGREDIENTS },
  {
    foodGroups: ['oil'],
    contains: 'industrial, hydrogenated',
    result: labelNotPaleo('an industrially processed oil.'),
  },
  {
    foodGroups: ['oil'],
    contains: 'bacon',
    result: labelNotPaleo('rendered from cured meat; Paleo plans differ on it.'),
  },
  {
    foodGroups: ['oil'],
    contains: 'lard, tallow, fish oil, whale, seal, walrus, chicken, duck, turkey, goose',
    result: ANIMAL_FAT,
  },
  {
    foodGroups: ['oil'],
    contains: `olive, avocado, coconut, walnut, almond, hazelnut, sheanut, babassu, flaxseed,
      oil palm, cocoa butter`,
    excludes: 'corn, canola, peanut',
    result: labelPaleo('one of the fruit, nut and flax oils that Paleo allows.'),
  },
  { foodGroups: ['oil'], result: labelNotPaleo('an oil from seeds, grains or legumes.') },
];

const SEASONING_RULES: PaleoRule[] = [
  {
    startsWith: 'salt table',
    result: labelPaleo('fine in moderation, though Paleo plans differ on salt.'),
  },
  {
    startsWith: 'vinegar',
    result: labelPaleo('widely used in Paleo cooking, though Paleo plans differ on it.'),
  },
  {
    startsWith: 'vanilla extract',
    result: labelNotPaleo('made with alcohol or imitation flavoring.'),
  },
  { usdaGroups: ['spices'], contains: 'mix, horseradish', result: UNKNOWN_INGREDIENTS },
  {
    usdaGroups: ['spices'],
    startsWith: 'mustard, capers',
    result: labelPaleo('a simple condiment made with vinegar and salt.'),
  },
  { usdaGroups: ['spices'], result: labelPaleo('herbs and spices are all welcome.') },
  {
    usdaGroups: ['soupsAndSauces'],
    contains: 'salsa, pico de gallo, tabasco, pepper or hot',
    excludes: 'queso, cheese, tequila, soup',
    result: labelPaleo('made from vegetables and seasonings; check the label for sugar.'),
  },
  {
    startsWith: 'soup stock',
    result: labelPaleo('homemade from bones, vegetables and water.'),
  },
  {
    contains: 'baking soda, cream of tartar',
    result: labelPaleo('a simple leavener with no grain in it.'),
  },
  {
    contains: 'baking powder',
    result: labelNotPaleo('usually blended with corn or potato starch.'),
  },
  {
    contains: 'yeast bakers',
    result: labelNotPaleo('a bread ingredient that Paleo does without.'),
  },
];

const BEVERAGE_RULES: PaleoRule[] = [
  {
    startsWith: 'alcoholic beverage wine, alcoholic beverages wine',
    result: labelNotPaleo('contains alcohol, though Paleo plans differ on wine.'),
  },
  { contains: ALCOHOL, result: labelNotPaleo('contains alcohol, which Paleo leaves out.') },
  { foodGroups: ['beverage'], contains: SWEETENERS, result: SWEETENER },
  { foodGroups: ['beverage'], contains: 'sweetened, syrup', result: SUGAR },
  {
    foodGroups: ['beverage'],
    contains: 'almond milk unsweetened, coconut water',
    excludes: 'chocolate',
    result: labelPaleo('a dairy-free drink with no added sugar.'),
  },
  {
    foodGroups: ['beverage'],
    contains: 'cereal grain, malt, malted, rice milk',
    result: CONTAINS_GRAIN,
  },
  {
    foodGroups: ['beverage'],
    contains: 'milk, whey, dairy, shake fast food',
    excludes: 'almond milk, for milk',
    result: CONTAINS_DAIRY,
  },
  { foodGroups: ['beverage'], contains: 'soy', result: SOY },
  { foodGroups: ['beverage'], contains: '100% juice', result: JUICE },
  {
    foodGroups: ['beverage'],
    contains: 'tea',
    excludes: 'lemon',
    when: (food) =>
      food.carbPer100g < MIN_SWEETENED_DRINK_CARB_GRAMS || food.text.includes('unsweetened'),
    result: labelPaleo('unsweetened tea.'),
  },
  {
    foodGroups: ['beverage'],
    contains: 'coffee',
    excludes: 'cocoa, mocha, vanilla, whitener',
    result: labelPaleo('black coffee, with no milk or sugar.'),
  },
  {
    foodGroups: ['beverage'],
    contains: 'water bottled, bottled water, water tap, mineral water, spring water, club soda',
    excludes: 'pomegranate',
    result: WATER,
  },
  {
    foodGroups: ['beverage'],
    result: labelNotPaleo('drinks like this usually have added sugar, sweeteners or flavorings.'),
  },
];

const SWEET_AND_SNACK_RULES: PaleoRule[] = [
  {
    usdaGroups: ['sweets'],
    startsWith: 'honey, syrup maple, syrups maple',
    result: labelPaleo('a natural sweetener to use sparingly; Paleo plans differ on it.'),
  },
  {
    usdaGroups: ['sweets'],
    contains: 'chocolate dark, dove dark, special dark',
    result: labelNotPaleo('has added sugar, though Paleo plans differ on dark chocolate.'),
  },
  {
    startsWith: `cocoa dry powder, baking chocolate unsweetened squares`,
    result: labelPaleo('pure cocoa with no added sugar.'),
  },
  {
    startsWith: 'gelatins dry powder unsweetened',
    result: labelPaleo('plain animal protein with no added sugar.'),
  },
  {
    usdaGroups: ['sweets'],
    startsWith: 'sugar, syrup, sweetener, molasses',
    result: labelNotPaleo('Paleo leaves out added sugar and sweeteners.'),
  },
  {
    usdaGroups: ['sweets'],
    contains: 'unsweetened, pectin, gums seed',
    result: labelNotPaleo('a processed ingredient that may contain additives.'),
  },
  { foodGroups: ['sweet'], result: SWEETENER },
  { startsWith: 'snacks pork skins plain', result: labelPaleo('pork rind cooked in its own fat.') },
  { foodGroups: ['snack'], contains: 'jerky, beef sticks', result: CURED_MEAT },
];

export const PANTRY_RULES = [
  ...FAT_RULES,
  ...SEASONING_RULES,
  ...BEVERAGE_RULES,
  ...SWEET_AND_SNACK_RULES,
];
