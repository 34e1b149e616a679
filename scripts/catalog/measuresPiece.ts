import pluralize from 'pluralize';

import type { UsdaFood, UsdaMeasure } from './usdaFoods';

export interface Piece {
  label: string;
  grams: number;
}

/** Singular nouns of USDA measures that a person counts. */
const COUNTABLE_NOUNS = new Set(
  `anchovy, artichoke, back, bagel, balsam-pear, bar, bean, beet, berry, biscuit, block,
  breadstick, breast, broadbean, brownie, bulb, bun, burger, burrito, cake, chayote, cherry, chip,
  chop, cone, cookie, corm, crab, cracker, crayfish, crisp, croissant, cruller, crust, cube,
  cucumber, cupcake, cutlet, date, doughnut, drumstick, ear, eclair, egg, egg roll, enchilada,
  fan fillet, fig, fillet, fish, flat fillet, flower, frankfurter, frond, fry, gourd, grape, gumdrop,
  head, heart, hotcake, kidney, leaf, leek, leg, link, liver, lobster, matzo, meatball,
  medallion, melon, mini bagel, muffin, mushroom, neck, nugget, nut, olive, onion, pad, pancake,
  parsnip, pastry, pat, patty, peanut, pepper, pie, pie crust, piece, pita, pizza, plum, pod,
  pomegranate, potato, pretzel, prune, puff, quail, quesadilla, radish, rib, ring, roll, root,
  round waffle, rusk, saltine, sandwich, sapodilla, sausage, seed, shank, sheet, shell, shoot, slice,
  small bagel, spear, sprig, sprout, squab, square, squash, stalk, steak, stem, stick, strip, sundae,
  tablet, taco, tamale, tart, thigh, toast, tomato, tortilla, twist, wafer, waffle, waxgourd, wing,
  wrap, wrapper, yam`.split(/,\s+/),
);

/** USDA's abbreviations, misspellings and brand names for countable nouns. */
const NOUN_SYNONYMS: Record<string, string> = {
  apricot: 'apricot half',
  'arrowroot biscuit': 'biscuit',
  bscuit: 'biscuit',
  corndog: 'corn dog',
  dog: 'corn dog',
  donette: 'mini doughnut',
  donut: 'doughnut',
  filet: 'fillet',
  floweret: 'floret',
  frank: 'frankfurter',
  'gizzard cooked': 'gizzard',
  goldfish: 'cracker',
  'hot pocket': 'sandwich',
  kernel: 'nut',
  'liver cooked': 'liver',
  pattie: 'patty',
  'raw gizzard': 'gizzard',
  'raw liver': 'liver',
  sweetpotato: 'sweet potato',
  waterchestnut: 'water chestnut',
};

/** Nouns for the measures that name none ("1 large", "1 item"), by the food's description. */
const IMPLIED_NOUNS: [RegExp, string | null][] = [
  [
    /juice|shake|frosty|mcflurry|french fries|onion rings|^ice cream|big breakfast|salad|^beverages/,
    null,
  ],
  [/^egg, white/, 'egg white'],
  [/^egg, yolk/, 'egg yolk'],
  [/^pears, asian/, 'pear'],
  [/^carrots, baby/, 'baby carrot'],
  [/^squash, zucchini, baby/, 'baby zucchini'],
  [/^nuts, coconut/, 'coconut'],
  [/^snacks, fruit leather/, 'roll'],
  [/^turkey/, 'slice'],
  [/^bread,/, 'loaf'],
  [/^coffeecake/, 'cake'],
  [
    /mcmuffin|mcgriddles|croissan|english muffin|pockets|sandwich|biscuit.*(with|sausage)/,
    'sandwich',
  ],
  [/(sausage|cheese) biscuit/, 'sandwich'],
  [/burger(?! king)|whopper|big mac|quarter pounder|classic double|double stack/, 'burger'],
];

const DISH_NOUN = /\b(burrito|quesadilla|sundae|cone|roll|taco(?! bell))s?\b/;
const CLASS_NAME = /^(?:crustaceans|mollusks|candies), /;

const SIZE = /^(?:extra large|jumbo|large|medium|small|mini)$/;
const SIZE_QUALIFIER = /^[^,]+, +(large|medium|small|mini|thin|fun size|snack size|king size)\b/;
const UNNAMED_ITEM = /^(?:fruit|item|each|individual)$/;
const MEASURE = /^([\d.]+) ([^,(]+)/;

/** A share of a pound of raw meat, or a rack ("1 ribs"), is not a thing that is counted. */
const UNCOUNTED_PORTION = /^[\d.]+ (?:piece|breast|drumstick|wing)\b.*yield from [\d.]+ lb|^1 ribs/;

/** NDB numbers of foods whose measure names another food, or the food after it is prepared. */
const MISDESCRIBED_FOODS = new Set(['06481', '11428']);

/** Anything heavier, such as a rack of ribs or a layer cake, is portioned instead of counted. */
const MAX_PIECE_GRAMS = 1000;

/** `pluralize.singular` returns "cooky" and "rutabagas" for these regular plurals. */
function getSingular(noun: string): string {
  return /(?:cookie|brownie|rutabaga)s$/.test(noun) ? noun.slice(0, -1) : pluralize.singular(noun);
}

function getImpliedNoun(food: UsdaFood): string | null {
  const description = food.description.toLowerCase();
  const impliedNoun = IMPLIED_NOUNS.find(([pattern]) => pattern.test(description));
  if (impliedNoun) return impliedNoun[1];
  if (food.groupCode === '2100') return DISH_NOUN.exec(description)?.[1] ?? null;

  const [foodName = ''] = description.replace(CLASS_NAME, '').split(/,| \(/);
  return getSingular(foodName);
}

function getLabel(measureName: string, description: string, food: UsdaFood): string | null {
  const noun = getSingular(measureName);
  if (SIZE.test(noun) || UNNAMED_ITEM.test(noun) || noun === 'half') {
    const impliedNoun = getImpliedNoun(food);
    if (!impliedNoun || UNNAMED_ITEM.test(noun)) return impliedNoun;
    return noun === 'half' ? `${impliedNoun} half` : `${noun} ${impliedNoun}`;
  }

  if (noun === 'enchilada' && food.description.startsWith('Tortillas')) return 'tortilla';
  const label = COUNTABLE_NOUNS.has(noun) ? noun : NOUN_SYNONYMS[noun];
  if (!label) return null;
  const size = SIZE_QUALIFIER.exec(description)?.[1];
  return size ? `${size} ${label}` : label;
}

function parseMeasure(measure: UsdaMeasure, food: UsdaFood): Piece[] {
  const description = measure.description.toLowerCase();
  const [, countText, measureName] = MEASURE.exec(description) ?? [];
  if (!measureName || UNCOUNTED_PORTION.test(description)) return [];

  const label = getLabel(measureName.trim(), description, food);
  if (!label) return [];

  const count = Number(countText);
  // USDA's "breast" is both sides of the bird; shops sell one side as a breast.
  if (label === 'breast' && count === 0.5) return [{ label: 'breast half', grams: measure.grams }];
  const grams = measure.grams / count;
  return grams <= MAX_PIECE_GRAMS ? [{ label, grams }] : [];
}

/** Lower is better: a medium size, then USDA's order, then a whole dish or a miniature. */
function getRank({ label }: Piece): number {
  if (label.startsWith('medium ')) return 0;
  return /^mini |^(?:pizza|pie|cake|crust)$/.test(label) ? 2 : 1;
}

export function parsePiece(food: UsdaFood): Piece | null {
  if (MISDESCRIBED_FOODS.has(food.ndbNumber)) return null;
  const pieces = food.measures.flatMap((measure) => parseMeasure(measure, food));
  return pieces.sort((first, second) => getRank(first) - getRank(second))[0] ?? null;
}
