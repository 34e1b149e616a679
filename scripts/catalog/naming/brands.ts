import type { NameParts } from './foodName';
import { isDetail } from './segments';

/** Capitals that are not a brand. */
const GENERIC_ACRONYMS = ['USDA', 'BBQ', 'BLT', 'ARA', 'DHA', 'VPP', 'NFS', 'NFSMI', 'USA', 'US'];
const BRAND_ACRONYMS = [
  'KFC',
  'TLC',
  'EAS',
  'NOS',
  'PBM',
  'PM',
  'KC',
  'PB',
  'AR',
  'LS',
  'AA',
  'II',
];
const ACRONYMS = new Set([...GENERIC_ACRONYMS, ...BRAND_ACRONYMS]);
const MINOR_WORDS = new Set(['AND', 'OF', 'WITH', 'TO', 'BY', 'DE']);

/** Brands that USDA does not write in capitals. */
const MIXED_CASE_BRANDS =
  /\b(Campbell's|Vitasoy|Reddi Wip|Lean Pockets|Post|Monster|Powerade|Propel|Muscle Milk|Natreon|V8|M&M's)\b/;

/** Companies that USDA names before the brand that is on the package. */
const PARENT_COMPANIES =
  /^(MARS SNACKFOOD US|M&M MARS|The COCA-COLA company|PEPSICO( QUAKER)?|UNILEVER|MEAD JOHNSON|ABBOTT( NUTRITION)?|GEORGE WESTON BAKERIES|CONTINENTAL MILLS|MCKEE BAKING|MARTHA WHITE FOODS|MISSION FOODS|KRAFT FOODS|INTERSTATE BRANDS CORP|Vitasoy USA|SCHIFF)$/i;

/** Product lines that say nothing about the food, reduced to their brand. */
const PRODUCT_LINES =
  /^(CAMPBELL'S(?: CHUNKY)?|PREGO|ARCHWAY) (Red and White.*|Soups?\b.*|Microwavable Bowls|Pasta|Home Style Cookies)$/;

const MAX_TITLE_LENGTH = 44;

export function hasBrand(text: string): boolean {
  const capitalWords = text.match(/[A-Z]{3,}/g) ?? [];
  return (
    MIXED_CASE_BRANDS.test(text) || capitalWords.some((word) => !GENERIC_ACRONYMS.includes(word))
  );
}

/** Rewrites words in capitals in title case: "McDONALD'S BIG MAC" becomes "McDonald's Big Mac". */
export function recaseBrands(text: string): string {
  return text
    .replace(/[A-Z]{2,}(?:'[A-Z]+)?/g, (word) => {
      if (ACRONYMS.has(word)) return word;
      if (MINOR_WORDS.has(word)) return word.toLowerCase();
      return word.charAt(0) + word.slice(1).toLowerCase();
    })
    .replace(/'S\b/g, "'s");
}

function isBrandOnly(segment: string): boolean {
  return segment === 'Post' || (hasBrand(segment) && !/[a-z]{2}/.test(segment));
}

function isProductName(segment: string): boolean {
  return /^[A-Z\d]/.test(segment) || !isDetail(segment);
}

function removeCompanyPrefix(segments: string[]): string[] {
  const [first = '', second, ...rest] = segments;
  if (second === undefined) return segments;
  const isRepeated = second.toLowerCase().startsWith(first.toLowerCase());
  return isRepeated || PARENT_COMPANIES.test(first) ? [second, ...rest] : segments;
}

/** Joins the brand segments at the start of `segments` with the product that follows them. */
export function nameBrandedFood(segments: string[]): NameParts {
  const [first = '', ...rest] = removeCompanyPrefix(segments);
  const [, brand = first, productLine] = PRODUCT_LINES.exec(first) ?? [];
  const titleSegments = [brand];
  while (rest[0] !== undefined && isProductName(rest[0]) && titleSegments.every(isBrandOnly)) {
    const isTooLong = [...titleSegments, rest[0]].join(' ').length > MAX_TITLE_LENGTH;
    if (isTooLong && titleSegments.length > 1) break;
    titleSegments.push(...rest.splice(0, 1));
  }
  return { title: titleSegments.join(' '), segments: productLine ? [...rest, productLine] : rest };
}
