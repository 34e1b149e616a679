import type { Terms } from './terms';

export const ADDED_SUGAR: Terms = `sweetened, sugared, with sugar, added sugar, brown sugar, syrup,
  candied, glazed, honey roasted, nectar, maraschino, cranberry sauce, relish, catsup, harvard,
  cucumber sweet, chowchow, pie mix, almond paste, cream style, sweet recipe, yokan`;

export const SWEETENERS: Terms = `sweetener, aspartame, saccharin, sucralose, stevia, diet`;

export const ALCOHOL: Terms = `alcoholic beverage, hard cider, malt liquor`;

export const WHITE_POTATO: Terms = `potato, hash brown, french fries, steak fries`;

/** Legumes that are eaten as immature pods. */
export const EDIBLE_PODS: Terms = `beans snap, green bean, edible podded, yardlong bean raw,
  yardlong bean cooked`;

export const LEGUMES: Terms = `bean, pea, lentil, chickpea, cowpea, pigeonpea, broadbean, soybean,
  edamame`;

export const CORN: Terms = `corn, succotash, hominy`;

export const MEAT_SUBSTITUTES: Terms = `meatless, veggie, vegetarian fillets, vegetarian meatloaf,
  loma linda, worthington, morningstar, gardenburger, meat extender`;
