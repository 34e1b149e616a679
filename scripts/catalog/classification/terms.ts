/**
 * A comma-separated list of words and phrases, such as "rice, half and half". A term matches whole
 * words only, with an optional plural "s" or "es". Case and punctuation are ignored, so
 * "cheese cream" matches "Cheese, cream".
 */
export type Terms = string;

/** Phrases that name an ingredient or a process that is absent from the food. */
const NEGATED_PHRASE =
  /\b(?:without|no|not|non) (?:added )?(?:sugar|sweetened|breaded|peanuts|tapioca|alcoholic|alcohol|dairy|milk|cheese|pasta|cavatappi pasta)\b|\bsugar free\b/g;

const patternsByTerms = new Map<Terms, RegExp>();

/** Returns lowercase words separated by single spaces, with negated phrases removed. */
export function normalizeDescription(description: string): string {
  return description
    .toLowerCase()
    .replace(/'/g, '')
    .replace(/[^a-z0-9%]+/g, ' ')
    .replace(NEGATED_PHRASE, '')
    .replace(/ +/g, ' ')
    .trim();
}

function getPattern(terms: Terms): RegExp {
  const cachedPattern = patternsByTerms.get(terms);
  if (cachedPattern) return cachedPattern;

  const alternatives = terms.split(',').map((term) => term.trim().replace(/\s+/g, ' '));
  const pattern = new RegExp(`(?<=^| )(?:${alternatives.join('|')})(?:e?s)?(?= |$)`);
  patternsByTerms.set(terms, pattern);
  return pattern;
}

/** `text` is a result of `normalizeDescription`. */
export function containsTerm(text: string, terms: Terms): boolean {
  return getPattern(terms).test(text);
}

/** `text` is a result of `normalizeDescription`. */
export function startsWithTerm(text: string, terms: Terms): boolean {
  return text.search(getPattern(terms)) === 0;
}
