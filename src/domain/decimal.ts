export type DecimalResult =
  | { status: 'valid'; value: number }
  | { status: 'invalid' }
  | { status: 'ambiguous'; asInteger: number; asDecimal: number };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;

/**
 * A separator that may group thousands: "1,250", or "1.250", whose trailing zero would be
 * redundant in a decimal. "1.125" is a decimal, so that every value has an accepted spelling.
 */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}(,\d{3}|\.\d{2}0)$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}( \d{3})+$/;

/** Converts full-width, Arabic-Indic and vulgar-fraction characters to their ASCII forms. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .trim();
}

/** Parses a non-negative number as typed: "82.5", "82,5", ",5", "1/2", "1½" or "1 000". */
export function parseDecimal(input: string): DecimalResult {
  const text = normalizeDigits(input);
  const asDecimal = Number(text.replace(',', '.'));
  const asInteger = Number(text.replace(/\D/g, ''));
  if (AMBIGUOUS_PATTERN.test(text)) return { status: 'ambiguous', asInteger, asDecimal };
  if (DECIMAL_PATTERN.test(text)) return { status: 'valid', value: asDecimal };
  if (SPACE_GROUPED_PATTERN.test(text)) return { status: 'valid', value: asInteger };

  const fraction = FRACTION_PATTERN.exec(text);
  if (!fraction) return { status: 'invalid' };
  const [, whole = '0', numerator, denominator] = fraction;
  return { status: 'valid', value: Number(whole) + Number(numerator) / Number(denominator) };
}
