import { createHash } from 'node:crypto';
import { join } from 'node:path';

import type { Catalog } from '../../src/database/catalog/catalogFormat';
import { decodeCatalog } from '../../src/database/catalog/decodeCatalog';

export const CATALOG_DIRECTORY = join(__dirname, '../../src/database/catalog');

function formatLines(values: unknown[]): string {
  return `[\n${values.map((value) => JSON.stringify(value)).join(',\n')}\n]`;
}

/** Returns the text of each generated file by file name. */
export function formatCatalogFiles(catalog: Catalog) {
  // Hashing the decoded rows makes a change to the derivation of search columns a new version.
  const hash = createHash('sha256')
    .update(JSON.stringify(decodeCatalog(catalog)))
    .digest('hex');
  const classifications = formatLines(catalog.classifications);
  return {
    'foods.json': `{"classifications":${classifications},"foods":${formatLines(catalog.foods)}}\n`,
    'version.json': `${JSON.stringify({ hash })}\n`,
  };
}
