// Writes foods.json and version.json in src/database/catalog.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildCatalog } from './catalog/buildCatalog';
import { CATALOG_DIRECTORY, formatCatalogFiles } from './catalog/catalogFiles';

for (const [fileName, text] of Object.entries(formatCatalogFiles(buildCatalog()))) {
  writeFileSync(join(CATALOG_DIRECTORY, fileName), text);
  console.log(`Wrote ${fileName} (${Buffer.byteLength(text)} bytes)`);
}
