// Prints `[{ query, foods }]` as JSON, with the first ten foods for each command-line argument.
import { findFoods, openCatalogDatabase } from './catalog/openCatalogDatabase';

const RESULT_COUNT = 10;

async function printSearchResults(queries: string[]): Promise<void> {
  const database = await openCatalogDatabase();
  const results = await Promise.all(
    queries.map(async (query) => ({
      query,
      foods: await findFoods(database, query, RESULT_COUNT),
    })),
  );
  console.log(JSON.stringify(results, null, 2));
}

void printSearchResults(process.argv.slice(2));
