// Prints every food as a JSON array, in the order of the app's list.
import { findFoods, openCatalogDatabase } from './catalog/openCatalogDatabase';

async function printCatalog(): Promise<void> {
  const foods = await findFoods(await openCatalogDatabase(), '', Number.MAX_SAFE_INTEGER);
  console.log(JSON.stringify(foods, null, 2));
}

void printCatalog();
