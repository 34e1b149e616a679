import { ALLOTMENT_RULE, BODY_FAT_RULE } from './allotment';
import { BODY_WEIGHT_RULES } from './bodyWeight';
import { parseNameField, parseNumberField } from './fieldSchemas';

test.each([
  ['80 kg', BODY_WEIGHT_RULES.metric, 80],
  ['80KG', BODY_WEIGHT_RULES.metric, 80],
  ['20%', BODY_FAT_RULE, 20],
])('"%s" with the unit of its field is accepted', (text, rule, value) => {
  expect(parseNumberField(text, rule)).toEqual({ value });
});

test('a number with another unit is refused', () => {
  expect(parseNumberField('180 lb', BODY_WEIGHT_RULES.metric)).toEqual({
    message: 'Enter between 20 and 400 kg.',
  });
});

test.each(['', '0', '7.5', '30.5', '14.2'])(
  'the allotment "%s" is refused with its range',
  (text) => {
    expect(parseNumberField(text, ALLOTMENT_RULE)).toEqual({
      message: 'Enter between 8 and 30 blocks, in halves.',
    });
  },
);

test('an emoji counts as one character of a name', () => {
  expect(parseNameField('🥑'.repeat(40), 40)).toEqual({ value: '🥑'.repeat(40) });
});
