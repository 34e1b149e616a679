import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { HOUSEHOLD_UNITS, type Measures } from '../../src/domain/food';

/** The measures replace those parsed from USDA's data, unit by unit. */
export interface CommonFood extends Measures {
  ndbNumber: string;
  title: string;
  qualifier: string;
  aliases: string[];
}

/** Trailing empty fields may be omitted from a line. */
type CommonFoodRow = Record<'ndbNumber' | 'title', string> & Partial<Record<string, string>>;

/** Reads commonFoods.csv. Its line order is the order in which the foods are listed and ranked. */
export function readCommonFoods(): CommonFood[] {
  const rows = parse<CommonFoodRow>(readFileSync(join(__dirname, 'commonFoods.csv')), {
    columns: true,
    comment: '#',
    comment_no_infix: true,
    relax_column_count_less: true,
    skip_empty_lines: true,
  });
  return rows.map((row) => ({
    ndbNumber: row.ndbNumber,
    title: row.title,
    qualifier: row.qualifier ?? '',
    aliases: row.aliases ? row.aliases.split('|') : [],
    unitGrams: Object.fromEntries(
      HOUSEHOLD_UNITS.filter((unit) => row[`${unit}Grams`]).map((unit) => [
        unit,
        Number(row[`${unit}Grams`]),
      ]),
    ),
    pieceLabel: row.pieceLabel || null,
  }));
}
