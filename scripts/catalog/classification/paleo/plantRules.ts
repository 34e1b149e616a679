import type { FoodGroup } from '../../../../src/domain/food';
import type { UsdaGroup } from '../usdaGroups';
import {
  ADDED_SUGAR,
  CORN,
  EDIBLE_PODS,
  LEGUMES,
  MEAT_SUBSTITUTES,
  SWEETENERS,
  WHITE_POTATO,
} from '../sharedTerms';
import {
  COATED,
  CONTAINS_DAIRY,
  EDIBLE_POD,
  GRAIN,
  JUICE,
  labelNotPaleo,
  labelPaleo,
  LEGUME,
  PEANUT,
  POTATO,
  SOY,
  SUGAR,
  SWEETENER,
  UNKNOWN_INGREDIENTS,
  UNNAMED_FAT,
  UNNAMED_OIL,
  type PaleoRule,
} from './labels';

const PRODUCE: FoodGroup[] = ['vegetable', 'fruit'];
const WHOLE_PLANT_GROUPS: UsdaGroup[] = ['vegetables', 'fruits', 'nutsAndSeeds'];

const PLAIN_VEGETABLE = labelPaleo('a plain vegetable.');

const ADDED_INGREDIENT_RULES: PaleoRule[] = [
  { usdaGroups: WHOLE_PLANT_GROUPS, contains: SWEETENERS, result: SWEETENER },
  { usdaGroups: WHOLE_PLANT_GROUPS, contains: ADDED_SUGAR, result: SUGAR },
  { usdaGroups: WHOLE_PLANT_GROUPS, contains: 'breaded', result: COATED },
  { usdaGroups: WHOLE_PLANT_GROUPS, contains: 'cheese, souffle', result: CONTAINS_DAIRY },
  { foodGroups: PRODUCE, contains: 'in oil', result: UNNAMED_OIL },
];

const PRODUCE_RULES: PaleoRule[] = [
  { foodGroups: ['vegetable'], contains: 'leaves, leafy tips, tuber', result: PLAIN_VEGETABLE },
  {
    usdaGroups: ['vegetables'],
    contains: WHITE_POTATO,
    excludes: 'sweet potato',
    result: POTATO,
  },
  {
    usdaGroups: ['vegetables'],
    contains: CORN,
    result: labelNotPaleo('corn is a grain, which Paleo leaves out.'),
  },
  {
    foodGroups: ['vegetable'],
    startsWith: 'vegetables mixed',
    result: labelNotPaleo('this mix usually includes corn, peas or lima beans.'),
  },
  { foodGroups: ['vegetable'], contains: 'seasoned', result: UNKNOWN_INGREDIENTS },
  { foodGroups: ['vegetable'], contains: EDIBLE_PODS, result: EDIBLE_POD },
  { foodGroups: ['vegetable'], startsWith: 'soybeans, edamame', result: SOY },
  { foodGroups: ['vegetable'], contains: LEGUMES, result: LEGUME },
  {
    foodGroups: ['vegetable'],
    startsWith: 'alfalfa',
    result: labelNotPaleo('alfalfa is a legume, though Paleo plans differ on its sprouts.'),
  },
  { foodGroups: PRODUCE, contains: 'fried, sauteed, puffs', result: UNNAMED_FAT },
  {
    foodGroups: ['fruit'],
    startsWith: 'olives',
    result: labelPaleo('a fruit rich in healthy fat.'),
  },
  {
    foodGroups: ['vegetable'],
    contains: 'pickled, kimchi, nacho',
    result: labelNotPaleo('often pickled with sugar; one made without it is Paleo.'),
  },
  {
    foodGroups: ['vegetable'],
    contains: 'sauce, stewed, italian style',
    result: labelNotPaleo('often made with sugar or starch; one made without them is Paleo.'),
  },
  {
    usdaGroups: ['vegetables', 'fruits'],
    contains: 'smoothie, v lite, high fiber, guava sauce, yeast extract',
    result: UNKNOWN_INGREDIENTS,
  },
  {
    foodGroups: ['vegetable'],
    startsWith: 'pickles, sauerkraut',
    result: labelPaleo('a vegetable preserved in brine.'),
  },
  { usdaGroups: ['vegetables', 'fruits'], foodGroups: ['beverage'], result: JUICE },
  {
    foodGroups: ['vegetable'],
    contains: 'mushroom, fungi, pepeao',
    result: labelPaleo('a plain mushroom.'),
  },
  { foodGroups: ['vegetable'], result: PLAIN_VEGETABLE },
  { foodGroups: ['fruit'], result: labelPaleo('fruit with no added sugar.') },
];

const NUT_RULES: PaleoRule[] = [
  { foodGroups: ['nut'], contains: 'peanut', result: PEANUT },
  { foodGroups: ['nut'], contains: 'wheat', result: GRAIN },
  {
    foodGroups: ['nut'],
    contains: 'oil roasted',
    result: labelNotPaleo('roasted in an unnamed oil; raw and dry-roasted ones are Paleo.'),
  },
  {
    foodGroups: ['nut'],
    contains: 'cottonseed, safflower seed meal',
    result: labelNotPaleo('a product of the seed oil industry.'),
  },
  {
    usdaGroups: ['nutsAndSeeds'],
    contains: 'coconut',
    result: labelPaleo('coconut with no added sugar.'),
  },
  { foodGroups: ['nut'], contains: 'seed, flaxseed', result: labelPaleo('just seeds.') },
  { foodGroups: ['nut'], result: labelPaleo('just nuts.') },
];

const LEGUME_AND_GRAIN_RULES: PaleoRule[] = [
  {
    usdaGroups: ['legumes'],
    contains: MEAT_SUBSTITUTES,
    result: labelNotPaleo('meat substitutes are made from soy, other legumes or grains.'),
  },
  {
    usdaGroups: ['legumes'],
    contains: 'soy, soybean, soymilk, silk, tofu, tempeh, miso, natto, okara',
    result: SOY,
  },
  { usdaGroups: ['legumes'], contains: 'peanut', result: PEANUT },
  { usdaGroups: ['legumes'], result: labelNotPaleo('made from legumes, which Paleo leaves out.') },
  {
    startsWith: 'arrowroot flour, tapioca pearl',
    result: labelPaleo('a starch from a root, not a grain.'),
  },
  {
    usdaGroups: ['grains'],
    startsWith: 'amaranth, buckwheat, quinoa',
    result: labelNotPaleo('a grain-like seed, which Paleo treats as a grain.'),
  },
  { foodGroups: ['grain'], result: GRAIN },
];

export const PLANT_RULES = [
  ...ADDED_INGREDIENT_RULES,
  ...PRODUCE_RULES,
  ...NUT_RULES,
  ...LEGUME_AND_GRAIN_RULES,
];
