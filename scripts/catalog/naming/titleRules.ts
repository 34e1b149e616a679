import { hasBrand, nameBrandedFood } from './brands';
import type { NameParts } from './foodName';
import { nameCuredMeat, nameMeatCut } from './meatNames';
import { isDetail } from './segments';

const MEAT_GROUP_CODES = ['0500', '1000', '1300', '1700'];

/** Leading segments that name a class of foods, and the note that each leaves in the qualifier. */
const CLASS_PREFIXES: [pattern: RegExp, note: string | null][] = [
  [/^(Fish|Crustaceans|Mollusks|Nuts|Seeds|Spices|Game meat|Leavening agents)$/, null],
  [/^(Alcoholic beverages?|Beverages?|Snacks?|Desserts|Side dishes|Margarine-like)$/i, null],
  [/^Candies$/, 'candy'],
  [/^Cereals( ready-to-eat)?$/, 'cereal'],
  [/^Frozen novelties$/, 'frozen dessert'],
  [/^Formulated bar$/i, 'nutrition bar'],
  [/^Fast foods?$/i, 'fast food'],
  [/^(Restaurant|family style)$/, 'restaurant'],
  [/^(Chinese|Italian|Latino|Mexican)$/, '$1'],
  [/^School Lunch$/, 'school lunch'],
  [/^USDA Commodity( Food)?$/, 'USDA commodity'],
  [/^(Infant|Child|Toddler) formula$/i, 'formula'],
];

/** Nouns that follow their variety in everyday speech: "Cheese, gouda" becomes "Gouda cheese". */
const INVERTED_NOUNS =
  /^(Cheese|Oil|Fat|Vinegar|Soup|Sauce|Gravy|Dip|Salad dressing|Bread|Bagels|Muffins|Rolls|Cake|Coffeecake|Cookies?|Crackers|Pie|Pie fillings|Puddings|Frostings|Ice creams?|Frozen yogurts|Syrups?|Sugars|Toppings?|Beans|Squash|Peppers|Mushrooms|Lettuce|Cabbage|Melons|Seaweed|Rice|Noodles|Sausage|Tea|Wine|Stew|Egg|Danish pastry|Stock|Croissants|Doughnuts|Tortillas|Pepper)$/i;

/** Segments between a noun and its variety that only classify: "Squash, winter, acorn". */
const SUBCLASSES = /^(summer|winter|table|snack cakes)$/;
/** Varieties that need no noun after them. */
const COMPLETE_NAMES =
  /\b(broth|stock|chowder|bisque|gumbo|stew|queso|salsa|mayonnaise|tallow|pesto|brownies|wafers|bars|gingersnaps|crackers|ladyfingers|saltines|biscuits?|matzo|toast|crispbread|shortbread|gingerbread|pie)\b/;
const BABY_FOOD_CLASSES = /^(meat|dinner|fruit|vegetables?|dessert|snack)$/;

const MAX_VARIETY_LENGTH = 32;

function removeClassPrefixes(segments: string[]): { segments: string[]; notes: string[] } {
  const [head = '', ...rest] = segments;
  const prefix = CLASS_PREFIXES.find(([pattern]) => pattern.test(head));
  const nameIndex = rest.findIndex((segment) => !isDetail(segment));
  const name = rest[nameIndex];
  if (!prefix || name === undefined) return { segments, notes: [] };

  const [pattern, note] = prefix;
  const remainder = removeClassPrefixes([name, ...rest.toSpliced(nameIndex, 1)]);
  const notes = note === null ? [] : [head.replace(pattern, note)];
  return { segments: remainder.segments, notes: [...remainder.notes, ...notes] };
}

function nameBabyFood([head, ...rest]: string[]): NameParts | null {
  if (head !== 'Babyfood') return null;
  const hasClass = BABY_FOOD_CLASSES.test(rest[0] ?? '') && !isDetail(rest[1] ?? 'raw');
  const [name, ...segments] = hasClass ? rest.slice(1) : rest;
  return { title: `Baby food: ${name}`, segments };
}

function nameVariety([head = '', ...rest]: string[]): NameParts | null {
  if (!INVERTED_NOUNS.test(head)) return null;
  const hasSubclass = SUBCLASSES.test(rest[0] ?? '') && !isDetail(rest[1] ?? 'raw');
  const [variety, ...segments] = hasSubclass ? rest.slice(1) : rest;
  if (!variety || isDetail(variety) || hasBrand(variety)) return null;
  const [, name = variety, suffix = ''] = /^(.+?)( (?:with|without|\().*)?$/.exec(variety) ?? [];
  if (name.length > MAX_VARIETY_LENGTH) return null;

  const noun = head
    .toLowerCase()
    .replace(/^salad /, '')
    .replace(/(?<=ing|cream|yogurt|syrup|sugar|melon)s$/, '');
  const hasNoun = variety.includes(noun) || COMPLETE_NAMES.test(variety);
  return { title: hasNoun ? variety : `${name} ${noun}${suffix}`, segments };
}

function nameFood(segments: string[], groupCode: string): NameParts {
  const [head = '', ...rest] = segments;
  if (hasBrand(head)) return nameBrandedFood(segments);
  const meatName = MEAT_GROUP_CODES.includes(groupCode) ? nameMeatCut(segments) : null;
  return (
    nameCuredMeat(segments) ??
    meatName ??
    nameBabyFood(segments) ??
    nameVariety(segments) ?? { title: head, segments: rest }
  );
}

/** Chooses a title from the segments of a USDA description. */
export function chooseTitle(descriptionSegments: string[], groupCode: string): NameParts {
  const { segments, notes } = removeClassPrefixes(descriptionSegments);
  const parts = nameFood(segments, groupCode);
  const newNotes = notes.filter((note) => !parts.title.toLowerCase().includes(note));
  return { title: parts.title, segments: [...parts.segments, ...new Set(newNotes)] };
}
