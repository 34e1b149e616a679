import type { Database } from '../database';
import { importContent } from '../importContent';
import catalogVersion from './version.json';
import { writeCatalog } from './writeCatalog';

/** Imports the bundled foods on first launch and whenever version.json changes. */
export function importFoodCatalog(database: Database): Promise<void> {
  return importContent(database, { name: 'foods', version: catalogVersion.hash }, (session) =>
    // Required here so that launches with an up-to-date database do not evaluate the catalog.
    writeCatalog(session, require('./foods.json')),
  );
}
