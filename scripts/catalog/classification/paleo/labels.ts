import type { Rule } from '../rules';

export interface PaleoLabel {
  isPaleo: boolean;
  paleoReason: string;
}

export type PaleoRule = Rule<PaleoLabel>;

export function labelPaleo(paleoReason: string): PaleoLabel {
  return { isPaleo: true, paleoReason };
}

export function labelNotPaleo(paleoReason: string): PaleoLabel {
  return { isPaleo: false, paleoReason };
}

export const GRAIN = labelNotPaleo('made from grain, which Paleo leaves out.');
export const CONTAINS_GRAIN = labelNotPaleo('made with grains, which Paleo leaves out.');
export const LEGUME = labelNotPaleo('beans, peas and lentils are legumes, which Paleo leaves out.');
export const SOY = labelNotPaleo('made from soy, a legume.');
export const PEANUT = labelNotPaleo('peanuts are legumes, not true nuts.');
export const DAIRY = labelNotPaleo('a dairy food, which Paleo leaves out.');
export const CONTAINS_DAIRY = labelNotPaleo('made with dairy, which Paleo leaves out.');
export const SUGAR = labelNotPaleo('has added sugar.');
export const SWEETENER = labelNotPaleo('made with sugar or a sugar substitute.');
export const COATED = labelNotPaleo('coated in flour, batter or breadcrumbs.');
export const UNNAMED_FAT = labelNotPaleo(
  'the cooking fat is not named, and it is often a seed oil.',
);
export const UNNAMED_OIL = labelNotPaleo('packed in an unnamed oil, which may be a seed oil.');
export const UNKNOWN_INGREDIENTS = labelNotPaleo(
  'a prepared food that may contain sugar, grains, dairy or seed oil.',
);
export const CURED_MEAT = labelNotPaleo(
  'cured or processed meat, often with sugar or additives; Paleo plans differ on it.',
);
export const POTATO = labelNotPaleo('Paleo plans differ on white potatoes; strict ones skip them.');
export const BUTTER = labelNotPaleo('butter is dairy, though Paleo plans differ on it.');

export const EDIBLE_POD = labelPaleo('more pod than bean, though Paleo plans differ on it.');
export const ANIMAL_FAT = labelPaleo('a natural animal fat.');
export const JUICE = labelPaleo('juice with no added sugar.');
export const WATER = labelPaleo('plain water.');
