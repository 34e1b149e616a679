import { parseMeasures } from './measures';
import { readUsdaFoods, type UsdaFood } from './usdaFoods';

function createFood(description: string, gramsByMeasure: Record<string, number>): UsdaFood {
  return {
    ndbNumber: '00000',
    groupCode: '0100',
    description,
    commonName: '',
    manufacturer: '',
    proteinPer100g: 0,
    carbPer100g: 0,
    fatPer100g: 0,
    fiberPer100g: null,
    sugarPer100g: null,
    measures: Object.entries(gramsByMeasure).map(([measure, grams]) => ({
      description: measure,
      grams,
    })),
  };
}

describe('volumes', () => {
  test.each([
    ['1 cup, chopped', 91, { cup: 91 }],
    ['.5 cup', 78, { cup: 156 }],
    ['8 fl oz', 240, { cup: 240 }],
    ['1 fl oz', 30.5, { cup: 244 }],
    ['1 can,  (12 fl oz)', 360, { cup: 240 }],
    ['1 serving, 1/2 cup', 126, { cup: 252 }],
    ['2 tbsp', 30, { tbsp: 15, tsp: 5 }],
    ['1 tsp, ground', 2, { tbsp: 6, tsp: 2 }],
    ['1 cup,  in shell, edible yield', 46, {}],
    ['1 cup, with pits yields', 138, {}],
    ['1 serving,  (makes about 1 cup prepared)', 56, {}],
    ['1 tsp,  rounded', 1.8, {}],
  ])('"%s" of %d g gives %j', (measure, grams, expected) => {
    expect(parseMeasures(createFood('Food', { [measure]: grams })).unitGrams).toEqual(expected);
  });

  test('a stated teaspoon is not replaced by a third of the tablespoon', () => {
    const food = createFood('Spices, paprika', { '1 tsp': 2.3, '1 tbsp': 6.8 });

    expect(parseMeasures(food).unitGrams).toEqual({ tbsp: 6.8, tsp: 2.3 });
  });

  test('whipping cream is measured as a liquid', () => {
    const food = createFood('Cream, fluid, heavy whipping', {
      '1 cup,  whipped': 120,
      '1 cup, fluid (yields 2 cups whipped)': 238,
    });

    expect(parseMeasures(food).unitGrams).toEqual({ cup: 238 });
  });

  test('a fluid measure of a powder is ignored', () => {
    const food = createFood('Infant formula, powder', { '1 fl oz': 30.5 });

    expect(parseMeasures(food).unitGrams).toEqual({});
  });
});

describe('pieces', () => {
  test.each([
    ['Egg, whole, raw', '1 large', 50, 'large egg', 50],
    ['Egg, white, raw', '1 large', 33, 'large egg white', 33],
    ['Apples, raw', '1 medium,  (3" dia)', 182, 'medium apple', 182],
    ['Mollusks, oyster, eastern', '6 medium', 84, 'medium oyster', 14],
    ['Limes, raw', '1 fruit,  (2" dia)', 67, 'lime', 67],
    ['Pears, dried', '1 half', 18, 'pear half', 18],
    ['Fish, salmon', '.5 fillet', 198, 'fillet', 396],
    ['Chicken, breast', '.5 breast, bone and skin removed', 86, 'breast half', 86],
    ['Cookies, shortbread', '3 cookies', 33, 'cookie', 11],
    ['Bread, raisin', '1 slice,  large', 32, 'large slice', 32],
    ['Beef, top loin', '1 steak,  (yield from 230 g raw meat)', 180, 'steak', 180],
  ])('%s: "%s" of %d g gives one %s of %d g', (description, measure, grams, label, pieceGrams) => {
    expect(parseMeasures(createFood(description, { [measure]: grams }))).toEqual({
      unitGrams: { piece: pieceGrams },
      pieceLabel: label,
    });
  });

  test.each([
    '1 serving',
    '1 NLEA serving',
    '3 oz',
    '1 lb',
    '1 package',
    '1 unit,  (yield from 1 lb ready-to-cook chicken)',
    '1 piece, cooked, excluding refuse (yield from 1 lb raw meat with refuse)',
  ])('"%s" is not a piece', (measure) => {
    expect(parseMeasures(createFood('Beef', { [measure]: 100 }))).toEqual({
      unitGrams: {},
      pieceLabel: null,
    });
  });

  test.each([
    ['Figs, raw', '1 large', '1 medium', 'medium fig'],
    ['Pizza, cheese', '1 pizza', '1 slice', 'slice'],
    ['Bagels, plain', '1 mini bagel', '1 small bagel', 'small bagel'],
  ])('%s: of "%s" and "%s", the piece is a %s', (description, first, second, expected) => {
    const food = createFood(description, { [first]: 100, [second]: 50 });

    expect(parseMeasures(food).pieceLabel).toBe(expected);
  });
});

describe('the whole catalog', () => {
  const measures = readUsdaFoods().map(parseMeasures);

  test('every weight is finite and positive', () => {
    const weights = measures.flatMap(({ unitGrams }) => Object.values(unitGrams));

    expect(weights.filter((grams) => !Number.isFinite(grams) || grams <= 0)).toEqual([]);
  });

  test('a food has a piece label exactly when it has a piece weight', () => {
    const mismatches = measures.filter(
      ({ unitGrams, pieceLabel }) => (unitGrams.piece === undefined) !== (pieceLabel === null),
    );

    expect(mismatches).toEqual([]);
  });

  test('every piece label consists of lowercase words', () => {
    const labels = measures.flatMap(({ pieceLabel }) => pieceLabel ?? []);

    expect(labels.filter((label) => !/^[a-z]+(?:[ -][a-z]+)*$/.test(label))).toEqual([]);
  });
});
