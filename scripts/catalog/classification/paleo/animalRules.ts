import type { FoodGroup } from '../../../../src/domain/food';
import { ADDED_SUGAR } from '../sharedTerms';
import {
  ANIMAL_FAT,
  BUTTER,
  COATED,
  CURED_MEAT,
  DAIRY,
  labelNotPaleo,
  labelPaleo,
  SUGAR,
  UNNAMED_OIL,
  UNKNOWN_INGREDIENTS,
  UNNAMED_FAT,
  type PaleoRule,
} from './labels';

/** A cut with this much fat per 100 g is described as fat, not as meat. */
const MIN_ANIMAL_FAT_GRAMS = 50;

const MEAT: FoodGroup[] = ['meat', 'poultry'];
const MEAT_AND_SEAFOOD: FoodGroup[] = [...MEAT, 'seafood'];

const MEAT_AND_SEAFOOD_RULES: PaleoRule[] = [
  { foodGroups: ['sausage'], result: CURED_MEAT },
  {
    foodGroups: MEAT_AND_SEAFOOD,
    contains: 'breaded, batter, battered, flour, nuggets, fish sticks, chicken patty',
    result: COATED,
  },
  {
    foodGroups: ['seafood'],
    contains: 'imitation, surimi',
    result: labelNotPaleo('fish paste bound with starch and sugar.'),
  },
  { foodGroups: MEAT, contains: 'vpp', result: labelNotPaleo('mixed with soy protein.') },
  {
    foodGroups: MEAT,
    contains: 'cured, cure 81, bacon, ham, pickled, smoked, oriental style',
    excludes: 'pork fresh',
    result: CURED_MEAT,
  },
  {
    foodGroups: MEAT_AND_SEAFOOD,
    contains: 'added solution, brined, enhanced, pre basted, always tender',
    result: labelNotPaleo('treated with a brine or marinade that may contain sugar or additives.'),
  },
  {
    foodGroups: MEAT_AND_SEAFOOD,
    contains: `seasoned, seasoning, bbq, barbecue, gravy, fajita, taco, pate, sauce, salad, cakes,
      gefiltefish, pickled`,
    result: UNKNOWN_INGREDIENTS,
  },

  { foodGroups: MEAT_AND_SEAFOOD, contains: 'in oil', result: UNNAMED_OIL },
  {
    foodGroups: MEAT_AND_SEAFOOD,
    contains: 'fried',
    excludes: 'pan fried, fast fried',
    result: UNNAMED_FAT,
  },
  {
    foodGroups: ['seafood'],
    contains: 'smoked, kippered',
    result: labelPaleo('fish preserved with salt and smoke; check the label for sugar.'),
  },
  { foodGroups: ['seafood'], contains: 'frog, turtle', result: labelPaleo('plain meat.') },
  { foodGroups: ['seafood'], result: labelPaleo('plain fish or seafood.') },
  {
    foodGroups: MEAT,
    excludes: 'belly, jowl',
    when: (food) => food.fatPer100g >= MIN_ANIMAL_FAT_GRAMS,
    result: ANIMAL_FAT,
  },
  { foodGroups: ['poultry'], result: labelPaleo('plain poultry.') },
  { foodGroups: ['meat'], result: labelPaleo('plain meat.') },
];

const EGG_RULES: PaleoRule[] = [
  { foodGroups: ['egg'], contains: ADDED_SUGAR, result: SUGAR },
  { foodGroups: ['egg'], contains: 'substitute, mix, mixture', result: UNKNOWN_INGREDIENTS },
  {
    foodGroups: ['egg'],
    contains: 'scrambled, omelet',
    result: labelNotPaleo('often made with milk or margarine; without them, eggs are Paleo.'),
  },
  { foodGroups: ['egg'], contains: 'fried', result: UNNAMED_FAT },
  { foodGroups: ['egg'], result: labelPaleo('plain egg.') },
];

const DAIRY_RULES: PaleoRule[] = [
  {
    startsWith: 'butter oil',
    result: labelPaleo('ghee is butter with its milk solids removed; Paleo plans differ on it.'),
  },
  { startsWith: 'butter', excludes: 'replacement', result: BUTTER },

  {
    usdaGroups: ['dairyAndEggs'],
    contains: `imitation, substitute, dessert topping, whipped topping, sour dressing, supplement`,
    result: labelNotPaleo('a processed product based on dairy, refined oil or sweeteners.'),
  },
  { usdaGroups: ['dairyAndEggs'], result: DAIRY },
];

export const ANIMAL_RULES = [...MEAT_AND_SEAFOOD_RULES, ...EGG_RULES, ...DAIRY_RULES];
