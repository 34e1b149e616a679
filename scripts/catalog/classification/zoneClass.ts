import type { CarbZoneClass } from '../../../src/domain/food';
import { applyRules, type NormalizedFood, type Rule } from './rules';
import {
  ADDED_SUGAR,
  ALCOHOL,
  CORN,
  EDIBLE_PODS,
  MEAT_SUBSTITUTES,
  SWEETENERS,
  WHITE_POTATO,
} from './sharedTerms';

export interface ZoneLabel {
  zoneClass: CarbZoneClass;
  zoneReason: string;
}

const labelFavorable = (zoneReason: string): ZoneLabel => ({ zoneClass: 'favorable', zoneReason });
const labelModerate = (zoneReason: string): ZoneLabel => ({ zoneClass: 'moderate', zoneReason });
const labelUnfavorable = (zoneReason: string): ZoneLabel => ({
  zoneClass: 'unfavorable',
  zoneReason,
});

const SWEETENED = labelUnfavorable('sweetened, and the Zone keeps sweetened foods small.');
const DENSE_STARCH = labelUnfavorable('dense in starch, so a block is a small portion.');
const NON_STARCHY = labelFavorable('low in starch and sugar.');
const DENSE_LEGUME = labelModerate('legumes have good fiber but are dense in carbs.');
const GRAIN = labelUnfavorable('grain-based, so a block is a small portion.');
const PREPARED = labelUnfavorable('a prepared food whose carbs tend to be starch or sugar.');

/** An unlisted vegetable with more carbohydrate per 100 g than this is not favorable. */
const MAX_FAVORABLE_VEGETABLE_CARB_GRAMS = 12;

const FAVORABLE_FRUITS = `apple, applesauce, apricot, blackberries, blueberries, boysenberries,
  cantaloupe, carambola, casaba, cherries, clementine, cloudberries, currants red, fruit cocktail,
  fruit salad, gooseberries, grape, grapefruit, honeydew, huckleberries, kiwifruit, lemon, lime,
  loganberries, melon, mulberries, nectarine, orange, peach, pear, pineapple, plum, pummelo,
  raspberries, rhubarb, salmonberries, strawberries, tangerine, watermelon, acerola`;

/** Fruits whose descriptions contain the name of an unrelated favorable fruit. */
const MISLEADING_FRUITS = `custard apple, sugar apple, mammy apple, rose apple, java plum,
  natal plum, prickly pear, groundcherries, guava, mango, peel raw`;

const PRODUCE: Pick<Rule<ZoneLabel>, 'foodGroups'> = { foodGroups: ['vegetable', 'fruit', 'baby'] };

const ZONE_RULES: Rule<ZoneLabel>[] = [
  { contains: ALCOHOL, result: labelUnfavorable('the Zone treats alcohol as a carb to limit.') },
  {
    foodGroups: ['sweet'],
    excludes: 'cocoa dry powder',
    result: labelUnfavorable('sweets and sweeteners are fast-digesting carbs.'),
  },
  { contains: `${ADDED_SUGAR}, ${SWEETENERS}, beans baked, baked beans`, result: SWEETENED },
  {
    foodGroups: ['beverage', 'baby'],
    contains: 'juice, smoothie',
    excludes: 'drink, treats',
    result: labelUnfavorable('juice has little fiber to slow its sugar down.'),
  },
  {
    foodGroups: ['grain'],
    startsWith: 'oats, cereals oats regular, cereals quaker quick oats',
    result: labelFavorable('plain oats digest slowly, thanks to their soluble fiber.'),
  },
  { foodGroups: ['grain'], contains: 'arrowroot, tapioca pearl', result: DENSE_STARCH },
  { foodGroups: ['grain'], result: GRAIN },
  { foodGroups: ['baked'], result: labelUnfavorable('baked goods are dense in starch or sugar.') },
  {
    foodGroups: ['baby'],
    contains: `formula, cereal, dinner, dessert, cookie, cracker, snack, rice, tapioca, yogurt,
      cobbler, beverage, creamed, treats, tutti frutti`,
    result: PREPARED,
  },

  // Vegetables and fruit
  {
    foodGroups: ['vegetable'],
    contains: 'leaves, leafy tips, shoots, greens, flowers, taro tahitian',
    excludes: 'and turnips',
    result: NON_STARCHY,
  },
  {
    foodGroups: ['vegetable'],
    startsWith: 'vegetables mixed',
    result: labelModerate('a mix of starchy and non-starchy vegetables.'),
  },
  {
    ...PRODUCE,
    contains: `${WHITE_POTATO}, ${CORN}, yam, taro, poi, cassava, yautia, plantain, breadfruit,
      arrowhead, eppaw, tuber, mashu, prairie turnip`,
    result: DENSE_STARCH,
  },
  { ...PRODUCE, contains: 'breaded, guava sauce', result: PREPARED },
  {
    foodGroups: ['fruit'],
    startsWith: 'date, tamarind',
    result: labelUnfavorable('far denser in sugar than most fresh fruit.'),
  },
  {
    ...PRODUCE,
    contains: 'banana',
    excludes: 'pepper, melon',
    result: labelUnfavorable('bananas are denser in sugar and starch than most fresh fruit.'),
  },
  {
    foodGroups: ['fruit', 'baby'],
    contains: 'dried, dehydrated, raisin, prune',
    result: labelUnfavorable('drying concentrates the sugar of fruit.'),
  },
  {
    foodGroups: ['vegetable'],
    contains: 'dried, dehydrated, dry, powder, paste',
    result: labelModerate('a concentrated vegetable, so a block is a small portion.'),
  },
  {
    ...PRODUCE,
    contains: `${EDIBLE_PODS}, spaghetti, artichokes globe, leek, mung beans, beans mung, fava,
      broadbean, dill, seaweed, garlic, parsley, mushroom`,
    result: labelFavorable('a vegetable with few fast-digesting carbs in a normal portion.'),
  },
  {
    ...PRODUCE,
    contains: `carrot, beet, squash winter, vegetables squash, pumpkin, turnip, parsnip, rutabaga,
      pea, cowpea, lima, pinto, shellie, immature seeds, mix vegetables, garden vegetable`,
    result: labelModerate('higher in starch or sugar than leafy vegetables.'),
  },
  {
    foodGroups: ['vegetable'],
    when: (food) => food.carbPer100g <= MAX_FAVORABLE_VEGETABLE_CARB_GRAMS,
    result: NON_STARCHY,
  },
  { foodGroups: ['vegetable'], result: labelModerate('denser in carbs than leafy vegetables.') },
  {
    foodGroups: ['fruit', 'baby'],
    contains: FAVORABLE_FRUITS,
    excludes: MISLEADING_FRUITS,
    result: labelFavorable('an everyday fruit in the Zone, with no added sugar.'),
  },
  {
    foodGroups: ['fruit'],
    result: labelModerate('unsweetened fruit that is best kept to measured portions.'),
  },

  // Legumes, nuts and seasonings
  {
    foodGroups: ['legume'],
    contains: 'flour, noodles, vermicelli, papad, falafel',
    excludes: 'soy flour, carob',
    result: DENSE_STARCH,
  },
  { usdaGroups: ['legumes'], contains: 'silk, soymilk, yogurt, pork and beans', result: SWEETENED },
  {
    foodGroups: ['legume'],
    startsWith: 'beans black, beans kidney, chickpeas, lentils, broadbeans, hummus',
    result: labelFavorable('rich in fiber, so it digests slowly.'),
  },
  { foodGroups: ['legume'], excludes: MEAT_SUBSTITUTES, result: DENSE_LEGUME },
  { contains: 'refried beans', result: DENSE_LEGUME },
  {
    foodGroups: ['nut'],
    contains: 'chestnut, acorn, ginkgo, lotus, breadfruit, breadnut',
    result: DENSE_STARCH,
  },
  { foodGroups: ['nut'], result: labelModerate('a seed with more carbohydrate than fat.') },
  {
    foodGroups: ['spice'],
    contains: 'salsa, pico de gallo, picante',
    excludes: 'queso, cheese',
    result: NON_STARCHY,
  },
  { usdaGroups: ['spices'], contains: 'fresh', result: NON_STARCHY },
  {
    usdaGroups: ['spices'],
    excludes: 'mix',
    result: labelModerate('a seasoning, so a normal portion adds few carbs.'),
  },
  {
    contains: 'pepper or hot, peppers hot, soy sauce made, leavening agents',
    result: labelModerate('used in small amounts, so a normal portion adds few carbs.'),
  },
  {
    foodGroups: ['beverage', 'sweet'],
    contains: `coconut water, almond milk unsweetened, espresso, coffee instant regular,
      coffee instant decaffeinated, chicory, tea instant unsweetened, decaffeinated unsweetened,
      lemon unsweetened, cocoa dry powder`,
    result: labelModerate('has no added sugar, and a normal portion adds few carbs.'),
  },

  {
    foodGroups: ['dairy', 'cheese'],
    result: labelUnfavorable('its carbs are mostly milk sugar or added sugar.'),
  },
  {
    foodGroups: ['beverage'],
    result: labelUnfavorable('carbs in a drink digest quickly and do little to fill you up.'),
  },
];

export function getZoneLabel(food: NormalizedFood): ZoneLabel {
  return applyRules(ZONE_RULES, food) ?? PREPARED;
}
