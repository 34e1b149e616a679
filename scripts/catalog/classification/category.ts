import { getLargestMacro, hasComparableBlocks, hasMacro } from '../../../src/domain/blocks';
import type { Category } from '../../../src/domain/food';
import type { UsdaFood } from '../usdaFoods';
import { applyRules, type NormalizedFood, type Rule } from './rules';
import { ALCOHOL, MEAT_SUBSTITUTES } from './sharedTerms';
import { containsTerm } from './terms';

/** Largest ratio between protein and carb blocks at which a food is mixed. */
const MAX_MILK_BLOCK_RATIO = 2.2;
const MAX_DISH_BLOCK_RATIO = 4;

/** Meat or cheese with more fat or carbohydrate than this per gram of protein is not a protein. */
const MAX_GRAMS_PER_PROTEIN_GRAM = 3.5;

/** Chia and flax are fats although much of their weight is fiber, which counts as carbohydrate. */
const MIN_NUT_FAT_GRAMS = 25;

function isProteinSource(food: UsdaFood): boolean {
  const otherGrams = Math.max(food.fatPer100g, food.carbPer100g);
  return otherGrams <= food.proteinPer100g * MAX_GRAMS_PER_PROTEIN_GRAM;
}

function isMixed(food: UsdaFood, maxRatio: number): boolean {
  return hasMacro(food, 'protein') && hasMacro(food, 'carb') && hasComparableBlocks(food, maxRatio);
}

const CATEGORY_RULES: Rule<Category>[] = [
  {
    usdaGroups: ['legumes', 'vegetables'],
    startsWith: 'soybeans, edamame, tempeh, natto',
    excludes: 'sprouted',
    result: 'mixed',
  },
  {
    foodGroups: ['dairy', 'beverage', 'legume'],
    contains: 'milk, buttermilk, yogurt, kefir, soymilk, silk, shake',
    excludes: 'almond milk, coconut milk, cream, creamer, topping',
    when: (food) => isMixed(food, MAX_MILK_BLOCK_RATIO),
    result: 'mixed',
  },
  {
    foodGroups: ['dish', 'soup'],
    excludes: 'broth, bouillon, stock, potatoes, refried beans',
    when: (food) => isMixed(food, MAX_DISH_BLOCK_RATIO),
    result: 'mixed',
  },
  { startsWith: 'babyfood meat', excludes: 'vegetables', result: 'protein' },
  {
    foodGroups: ['baby'],
    contains: 'dinner, macaroni, ravioli, beef, ham, turkey',
    when: (food) => isMixed(food, MAX_DISH_BLOCK_RATIO),
    result: 'mixed',
  },
  { contains: 'bacon bits', result: 'fat' },
  { usdaGroups: ['spices'], contains: 'fresh', result: 'carb' },
  {
    foodGroups: ['meat', 'poultry', 'sausage', 'seafood', 'egg', 'cheese'],
    excludes: 'cheese cream, cream cheese, neufchatel',
    when: isProteinSource,
    result: 'protein',
  },
  {
    foodGroups: ['dish'],
    contains: 'chicken, steak, egg',
    when: (food) => isProteinSource(food) && food.proteinPer100g > food.carbPer100g,
    result: 'protein',
  },
  {
    usdaGroups: ['legumes'],
    contains: `tofu, curd cheese, ${MEAT_SUBSTITUTES}`,
    when: (food) => isProteinSource(food) && food.proteinPer100g > food.carbPer100g / 2,
    result: 'protein',
  },
  {
    usdaGroups: ['legumes'],
    contains: MEAT_SUBSTITUTES,
    when: (food) => isMixed(food, MAX_DISH_BLOCK_RATIO),
    result: 'mixed',
  },
  { foodGroups: ['nut'], when: (food) => food.fatPer100g >= MIN_NUT_FAT_GRAMS, result: 'fat' },
  {
    foodGroups: ['vegetable', 'fruit'],
    excludes: 'avocado, olive, spirulina, leaves in oil',
    result: 'carb',
  },
];

export function getCategory(food: NormalizedFood): Category {
  // Zone charts list spirits as carbs although they contain no carbohydrate.
  if (containsTerm(food.text, ALCOHOL)) return 'carb';

  // Water, salt and black coffee: `mixed` is the only category that no macro or zone filter selects.
  const largestMacro = getLargestMacro(food);
  if (!hasMacro(food, largestMacro)) return 'mixed';

  const category = applyRules(CATEGORY_RULES, food) ?? largestMacro;
  const hasBlocks = category === 'mixed' || hasMacro(food, category);
  return hasBlocks ? category : largestMacro;
}
