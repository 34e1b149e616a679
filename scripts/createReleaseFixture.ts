// Writes a database of the current schema version with rows in every table, for later releases to open.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { openSqlJsConnection } from '../dev/fakes/sqlJsConnection';
import { FOOD_IDS } from '../dev/scenarios/samplePlan';
import { getScenario } from '../dev/scenarios/scenarios';
import migrations from '../src/database/migrations/statements.json';
import { openDatabase } from '../src/database/openDatabase';
import { createFoodSchema, getFoodValues } from '../src/features/foods/foodForm';
import { setFavorite } from '../src/features/foods/foodRepository';
import { saveUserFood } from '../src/features/foods/search/saveUserFood';

const NOW = new Date(2027, 0, 10, 12);
const CUSTOM_FOOD = {
  id: 'user-fixture',
  name: 'Home jerky 🥩',
  proteinPer100g: 20,
  unitGrams: { piece: 12 },
};

async function createReleaseFixture(): Promise<void> {
  const connection = await openSqlJsConnection();
  const database = await openDatabase(connection);
  await database.write(async (session) => {
    await getScenario('sample')(session, NOW);
    await setFavorite(session, { id: FOOD_IDS.egg, favorite: true });
    await saveUserFood(session, createFoodSchema(CUSTOM_FOOD).parse(getFoodValues(CUSTOM_FOOD)));
  });
  // The `wx` flag refuses to overwrite the fixture of a released version.
  writeFileSync(
    `test/fixtures/schema-${migrations.length}.db.gz`,
    gzipSync(connection.exportBytes()),
    { flag: 'wx' },
  );
}

void createReleaseFixture();
