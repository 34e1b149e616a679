import type { FoodGroup } from '../../../../src/domain/food';
import { CORN, EDIBLE_PODS, LEGUMES, WHITE_POTATO } from '../sharedTerms';
import {
  COATED,
  CONTAINS_DAIRY,
  CONTAINS_GRAIN,
  EDIBLE_POD,
  JUICE,
  labelNotPaleo,
  labelPaleo,
  POTATO,
  UNKNOWN_INGREDIENTS,
  WATER,
  type PaleoRule,
} from './labels';

const PREPARED: FoodGroup[] = ['dish', 'soup', 'snack', 'spice', 'baby'];

const GRAIN_INGREDIENTS = `${CORN}, wheat, rice, arroz, barley, oat, oatmeal, cereal, granola, grain,
  multigrain, bread, breadstick, biscuit, croissant, muffin, bagel, cracker, cookie, pretzel,
  popcorn, cornnuts, zwieback, pizza, sandwich, sub, hamburger, cheeseburger, whopper, big mac,
  burrito, taco with, taquito, tortilla, quesadilla, tamale, nachos, pasta, noodle, macaroni,
  spaghetti, spaghettios, lasagna, lasagne, ravioli, tortellini, dumpling, pot pie, egg roll,
  turnover, hotcakes, french toast, mcgriddles, mcmuffin, pockets`;

/** Finds the clearest reason for a dish, soup, sauce, snack or baby food that is not Paleo. */
const INGREDIENT_RULES: PaleoRule[] = [
  {
    foodGroups: ['baby'],
    contains: 'formula',
    result: labelNotPaleo(
      'made with dairy, soy or corn syrup. This is not advice on feeding a baby.',
    ),
  },
  { foodGroups: ['baked'], result: labelNotPaleo('baked goods rely on grain flour or sugar.') },
  {
    foodGroups: PREPARED,
    contains: GRAIN_INGREDIENTS,
    excludes: 'prego, p rego, sauce pasta, sauce pizza, spaghetti sauce, cracker barrel',
    result: CONTAINS_GRAIN,
  },
  {
    foodGroups: PREPARED,
    contains: 'breaded, battered, breading, nuggets, mcnuggets, onion rings',
    excludes: 'removed',
    result: COATED,
  },
  {
    foodGroups: PREPARED,
    contains: `cheese, cheddar, mozzarella, parmesan, queso, milk, yogurt, cream, creamed, alfredo`,
    excludes: 'agutuk',
    result: CONTAINS_DAIRY,
  },
  {
    foodGroups: ['dish', 'snack'],
    contains: 'fries, hash brown, chips, potato sticks',
    excludes: 'chocolate chips, fat free',
    result: labelNotPaleo('usually cooked in a seed oil.'),
  },
  {
    foodGroups: PREPARED,
    contains: `${LEGUMES}, peanut, soy`,
    excludes: 'green bean, no beans',
    result: labelNotPaleo('made with legumes, which Paleo leaves out.'),
  },

  { foodGroups: PREPARED, contains: WHITE_POTATO, excludes: 'sweet potato', result: POTATO },
  {
    foodGroups: PREPARED,
    contains: 'ham, bacon, sausage',
    excludes: 'flavor',
    result: labelNotPaleo('made with cured meat; Paleo plans differ on it.'),
  },
];

const BABY_FOOD_RULES: PaleoRule[] = [
  {
    foodGroups: ['baby'],
    contains: `dinner, dessert, snack, sticks, treats, bar, tapioca, cobbler, punch, beverage,
      tutti frutti, mix vegetables, garden vegetable, with vegetables, fluid replacement`,
    result: UNKNOWN_INGREDIENTS,
  },
  { foodGroups: ['baby'], contains: 'water bottled', result: WATER },
  { foodGroups: ['baby'], contains: 'juice', result: JUICE },
  { foodGroups: ['baby'], contains: EDIBLE_PODS, result: EDIBLE_POD },
  {
    foodGroups: ['baby'],
    startsWith: 'babyfood',
    result: labelPaleo('made from plain fruit, vegetables or meat.'),
  },
];

export const PREPARED_RULES = [...INGREDIENT_RULES, ...BABY_FOOD_RULES];
