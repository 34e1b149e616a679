import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../database/database';

export async function openExpoConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: (script) => database.execAsync(script),
    async queryRows(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed step, `finalizeAsync` rejects and would replace the original error.
        await preparedStatement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
