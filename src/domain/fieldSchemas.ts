import * as z from 'zod/mini';

import { parseDecimal } from './decimal';
import { formatInteger, type NumberRange } from './numbers';

export interface NumberRule extends NumberRange {
  /** Follows the range in the message. The user may also type it after the number. */
  unit: string;
  step?: 0.5 | 1;
}

export type FieldResult<Value = number> = { value: Value } | { message: string };

function getRangeMessage({ min, max, unit, step }: NumberRule): string {
  const range = `between ${min} and ${max}${unit === '%' ? '' : ' '}${unit}`;
  if (step === 1) return `Enter a whole number ${range}.`;
  return step === 0.5 ? `Enter ${range}, in halves.` : `Enter ${range}.`;
}

/** Parses a number field. `message` is user-facing and names the allowed range. */
export function parseNumberField(input: string, rule: NumberRule): FieldResult {
  const text = input.trim().toLowerCase();
  const result = parseDecimal(text.endsWith(rule.unit) ? text.slice(0, -rule.unit.length) : text);
  if (result.status === 'ambiguous') {
    return { message: `Do you mean ${result.asInteger} or ${result.asDecimal}? Type one of them.` };
  }
  const isValid =
    result.status === 'valid' &&
    result.value >= rule.min &&
    result.value <= rule.max &&
    (rule.step === undefined || result.value % rule.step === 0);
  return isValid ? { value: result.value } : { message: getRangeMessage(rule) };
}

/**
 * Returns the value of `result`, or reports its message for `fieldName`. After a report the
 * schema fails, so the placeholder that is returned never reaches the form's submit handler.
 */
export type ReadField<Values> = <Value>(
  fieldName: keyof Values & string,
  result: FieldResult<Value>,
) => Value;

/** A schema from a form's field values to the record that `parseValues` builds from them. */
export function createFormSchema<Values, Output>(
  parseValues: (values: Values, readField: ReadField<Values>) => Output,
) {
  return z.pipe(
    z.custom<Values>(),
    z.transform((values: Values, context) =>
      parseValues(values, (fieldName, result) => {
        if ('value' in result) return result.value;
        context.issues.push({ code: 'custom', input: values, path: [fieldName], ...result });
        return z.NEVER;
      }),
    ),
  );
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function parseNameField(text: string, maxLength: number): FieldResult<string> {
  const name = text.trim();
  return name !== '' && countCharacters(name) <= maxLength
    ? { value: name }
    : { message: `Enter a name of 1 to ${maxLength} characters.` };
}

export const MAX_NOTE_LENGTH = 2000;

export function parseNoteField(text: string): FieldResult<string> {
  return countCharacters(text) <= MAX_NOTE_LENGTH
    ? { value: text }
    : { message: `Shorten this to ${formatInteger(MAX_NOTE_LENGTH)} characters or fewer.` };
}

/** Like `parseNumberField`, with `blankValue` as the result for a blank field. */
export function parseOptionalNumberField<Blank>(
  text: string,
  rule: NumberRule,
  blankValue: Blank,
): FieldResult<number | Blank> {
  return text.trim() === '' ? { value: blankValue } : parseNumberField(text, rule);
}

export function parsePastDateField(date: string, today: string): FieldResult<string> {
  return date <= today ? { value: date } : { message: 'Choose today or an earlier date.' };
}
