import type { NameParts } from './foodName';

const ANIMALS =
  /^(beef|pork|lamb|veal|chicken|turkey|duck|goose|pheasant|quail|emu|ostrich|bison|elk|venison)(?: (?!and\b)(.+))?$/i;

/** The first pattern that matches the description names the cut. Null keeps the matched text. */
const CUTS: [pattern: RegExp, cut: string | null][] = [
  [/(external|seam|intermuscular|subcutaneous|rendered) fat|\bfat only/, 'fat'],
  [/composite|mixed cuts|carcass|meat and skin and giblets/, ''],
  [
    /\b(liver|heart|kidneys?|brains?|tongue|tripe|spleen|lungs|pancreas|thymus|sweetbread|suet|giblets|gizzard|feet|ears|tail|jowl|stomach|chitterlings|testes|leaf fat)\b/,
    null,
  ],
  [/for stew/, 'for stew'],
  [/rib(,? )?eye( cap| petite)?/, 'ribeye$2'],
  [/short ?ribs/, 'short ribs'],
  [/back ?ribs/, 'back ribs'],
  [
    /country-style ribs|spareribs|breakfast strips|t-bone|porterhouse|tri-tip|mock tender|petite tender|shoulder tender/,
    null,
  ],
  [/(inside|outside) skirt/, null],
  [
    /tenderloin|top sirloin( cap(?!-)| petite)?|sirloin tip|top loin( petite)?|striploin|center (loin|rib)/,
    null,
  ],
  [/eye (of )?round|(top|bottom|tip) round|tip (center|side)/, null],
  [/top blade|under blade|chuck eye|(bolar|oyster) blade|cube roll/, null],
  [/brisket|flank|belly|backfat|rump(?! half)|chump|knuckle|flap|shin\b/, null],
  [/drumstick(?!s)|thigh(?!s)|\bwing|(inside|outside) (leg|strip|drum)|(fan|flat) fillet/, null],
  [/\b(shoulder|leg|chuck)\b/, null],
  [/sirloin|strip\b/, null],
  [/(fore|hind)?shank|\b(loin|rack|rib|round|breast|neck|back)\b/, null],
  [/(?<!and |or )(light|dark) meat|^skin\b/, null],
];

const CUT_FORMS = /\b(pot roast|steak|chop|roast|filet|cutlet)s?\b/;
const PROCESSED =
  /bacon|\bham\b(?!\))|corned|salt pork|canned|nuggets|patt(y|ies)|tenders|sticks|sandwich|deli|sliced/i;

/** Primal cuts, which add nothing to the name of a retail cut. */
const PRIMAL_CUTS =
  /^(chuck|round|shoulder top blade steak|loin|short loin|rib|plate( steak)?|shoulder clod|dark meat|bottom sirloin( butt)?|knuckle)$/i;
const PREPARATIONS =
  /\b(raw|cooked|(un)?heated|boiled|roasted|braised|broil(ed)?|grilled|fried|baked|stewed|simmered|browned|microwaved|batter|flour|(not )?breaded)\b/;
const ORIGINS = /^(Australian|New Zealand|Wagyu|marbling .+|grass-fed)$/;

function findCut(segments: string[]): string | undefined {
  const text = segments.join(', ').toLowerCase();
  for (const [pattern, cut] of CUTS) {
    const matchedText = pattern.exec(text)?.[0];
    if (matchedText === undefined) continue;
    const name = cut === null ? matchedText : matchedText.replace(pattern, cut);
    const form = name === '' || name === 'fat' ? undefined : CUT_FORMS.exec(text)?.[1];
    return form ? `${name} ${form}` : name;
  }
  return undefined;
}

function toLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

/** True if every word of `segment` is part of `title`. "steak/roast" counts as either word. */
function isCoveredBy(title: string, segment: string): boolean {
  const words = segment.replace(/(\/| or )(roast|steak|filet)s?/, '').split(' ');
  return words.every(
    (word) => toLetters(title).includes(toLetters(word).replace(/s$/, '')) && /[a-z]/i.test(word),
  );
}

/** Preparation and origin come first, since they tell the foods of one cut apart. */
function orderSegments(segments: string[]): string[] {
  const getPriority = (segment: string) =>
    [
      PREPARATIONS,
      ORIGINS,
      /^lean |^meat |% lean/,
      / trim$|^(choice|select|prime|brined|bone-in)$/,
      /./,
    ].findIndex((pattern) => pattern.test(segment));
  return segments.toSorted((first, second) => getPriority(first) - getPriority(second));
}

/** Names a cut of meat or poultry, such as "Beef ribeye steak". Null for any other food. */
export function nameMeatCut([head = '', ...tail]: string[]): NameParts | null {
  const [, animal, headRemainder] = ANIMALS.exec(head) ?? [];
  if (!animal) return null;
  const segments = headRemainder ? [headRemainder, ...tail] : tail;
  if (segments.some((segment) => /^ground\b/.test(segment))) {
    const title = `Ground ${animal.toLowerCase()}`;
    return { title, segments: segments.filter((segment) => !isCoveredBy(title, segment)) };
  }
  if (PROCESSED.test([head, ...tail].join(', '))) return null;

  const cut = findCut(segments);
  if (cut === undefined && headRemainder) return null;
  const title = `${animal} ${cut ?? ''}`.trim();
  const details = segments.filter(
    (segment) => !isCoveredBy(title, segment) && !PRIMAL_CUTS.test(segment),
  );
  return { title, segments: orderSegments(details) };
}

/** Names the cured meats that USDA lists under the animal: "Pork, cured, ham" becomes "Ham". */
export function nameCuredMeat([head, cured, product = '', ...rest]: string[]): NameParts | null {
  if (cured !== 'cured' || !/^(ham|bacon|salt pork|corned beef)/.test(product)) return null;
  const title = head === 'Pork' || product.includes('beef') ? product : `${head} ${product}`;
  return { title, segments: orderSegments(rest) };
}
