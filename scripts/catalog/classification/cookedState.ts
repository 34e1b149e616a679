import { applyRules, type NormalizedFood, type Rule } from './rules';
import { containsTerm } from './terms';

const COOKING_METHODS = `cooked, boiled, roasted, baked, broiled, braised, grilled, fried, steamed,
  stewed, simmered, microwaved, sauteed, poached, rotisserie, oven heated, heated in oven`;

const COOKED_RULES: Rule<boolean>[] = [
  {
    contains: `unprepared, uncooked, unheated, as purchased, as packaged, canned, restaurant,
      fully cooked, pre cooked`,
    result: false,
  },
  // Sold ready to eat.
  {
    startsWith: 'beans baked, tofu, soybeans mature seeds roasted, soy flour, guava sauce',
    result: false,
  },
  { contains: 'dry roasted, roasted dry', result: false },
  {
    foodGroups: ['meat', 'poultry', 'seafood', 'egg', 'vegetable', 'fruit', 'legume', 'grain'],
    contains: COOKING_METHODS,
    excludes: 'ready to eat, campbells, morningstar, gardenburger',
    result: true,
  },
  { foodGroups: ['grain', 'vegetable'], contains: 'prepared', result: true },
  {
    foodGroups: ['sausage'],
    contains: 'cooked, microwaved',
    excludes: 'salami, smoked, frankfurter, yachtwurst',
    result: true,
  },
  { foodGroups: ['nut'], contains: 'boiled', result: true },
  {
    foodGroups: ['dish'],
    contains: 'mix',
    when: (food) => containsTerm(food.text, 'prepared'),
    result: true,
  },
];

/** True when the figures describe the cooked form of a food that is bought raw or dry. */
export function isCookedForm(food: NormalizedFood): boolean {
  return applyRules(COOKED_RULES, food) ?? false;
}
