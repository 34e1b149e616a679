import type { FoodGroup } from '../../../src/domain/food';
import { applyRules, type NormalizedFood, type Rule } from './rules';
import type { UsdaGroup } from './usdaGroups';

const DEFAULT_FOOD_GROUPS: Record<UsdaGroup, FoodGroup> = {
  dairyAndEggs: 'dairy',
  spices: 'spice',
  babyFoods: 'baby',
  fats: 'oil',
  poultry: 'poultry',
  soupsAndSauces: 'soup',
  sausages: 'sausage',
  breakfastCereals: 'grain',
  fruits: 'fruit',
  pork: 'meat',
  vegetables: 'vegetable',
  nutsAndSeeds: 'nut',
  beef: 'meat',
  beverages: 'beverage',
  seafood: 'seafood',
  legumes: 'legume',
  lambAndGame: 'meat',
  bakedProducts: 'baked',
  sweets: 'sweet',
  grains: 'grain',
  fastFoods: 'dish',
  entrees: 'dish',
  snacks: 'snack',
  nativeFoods: 'other',
  restaurantFoods: 'dish',
};

/** USDA groups these foods by origin. Terms are matched at the start of the description. */
const NATIVE_FOOD_TERMS: [FoodGroup, string][] = [
  ['soup', 'stew, soup, acorn stew'],
  ['dish', 'agutuk, tamales, corned beef'],
  ['oil', 'oil'],
  ['beverage', 'tea, chilchen'],
  ['baked', 'bread, frybread, tortilla, tennis bread, piki bread'],
  ['grain', 'corn, cornmeal, mush'],
  ['nut', 'pinon nuts, hazelnuts, wocas dried seeds'],
  ['poultry', 'owl, duck'],
  [
    'seafood',
    `fish, salmon, steelhead, smelt, ascidians, chiton, cockles, octopus, oopah, sea cucumber`,
  ],
  [
    'meat',
    `bear, whale, caribou, moose, seal, squirrel, walrus, deer, mutton, elk, buffalo, sea lion`,
  ],
  [
    'fruit',
    `blackberries, blueberries, cloudberries, cranberries, cranberry, huckleberries, salmonberries,
    chokecherries, raspberries, plums, prickly pears, rose hips, melon`,
  ],
  [
    'vegetable',
    `fireweed, mashu roots, mouse nuts, rhubarb, sourdock, willow, squash, agave, cattail,
    lambsquarters, prairie turnips, stinging nettles, wocas`,
  ],
];

const FOOD_GROUP_RULES: Rule<FoodGroup>[] = [
  ...NATIVE_FOOD_TERMS.map(([result, startsWith]): Rule<FoodGroup> => ({
    usdaGroups: ['nativeFoods'],
    startsWith,
    result,
  })),
  { usdaGroups: ['dairyAndEggs'], startsWith: 'egg', result: 'egg' },
  { usdaGroups: ['dairyAndEggs'], contains: 'cheese', result: 'cheese' },
  {
    usdaGroups: ['dairyAndEggs', 'fastFoods', 'restaurantFoods'],
    contains: `ice cream, sundae, mcflurry, frosty, shake, dessert, dulce de leche, flan, parfait,
      arroz con leche, cookie, apple pie`,
    excludes: 'for sundaes',
    result: 'sweet',
  },
  { usdaGroups: ['fruits', 'vegetables'], contains: 'smoothie, nectar', result: 'beverage' },
  {
    usdaGroups: ['fruits', 'vegetables'],
    contains: 'juice',
    excludes: 'juice pack, packed in tomato juice',
    result: 'beverage',
  },
  {
    usdaGroups: ['vegetables'],
    contains: 'potato salad, souffle, corn pudding, pancakes, au gratin, scalloped',
    result: 'dish',
  },
  { usdaGroups: ['vegetables'], startsWith: 'catsup, pickle relish, yeast', result: 'spice' },
  { usdaGroups: ['nutsAndSeeds'], contains: 'coconut water', result: 'beverage' },
  { usdaGroups: ['legumes'], startsWith: 'soy sauce', result: 'spice' },
  { usdaGroups: ['legumes'], contains: 'soymilk', result: 'beverage' },
  { usdaGroups: ['legumes'], contains: 'peanut', excludes: 'flour', result: 'nut' },
  {
    usdaGroups: ['legumes'],
    contains: 'entree, lasagna, breakfast sandwich, breakfast biscuit, chili',
    result: 'dish',
  },
  {
    usdaGroups: ['soupsAndSauces'],
    contains: 'sauce, salsa, gravy, dip, wasabi, pico de gallo',
    excludes: 'soup',
    result: 'spice',
  },
  {
    usdaGroups: ['fastFoods'],
    startsWith: 'mcdonalds',
    contains: 'sauce, dressing, vinaigrette',
    excludes: 'without, big mac',
    result: 'spice',
  },
  { usdaGroups: ['bakedProducts'], startsWith: 'leavening agents', result: 'other' },
];

export function getFoodGroup(food: NormalizedFood): FoodGroup {
  return applyRules(FOOD_GROUP_RULES, food) ?? DEFAULT_FOOD_GROUPS[food.usdaGroup];
}
