import initSqlJs from 'sql.js';

import type { SqlConnection } from '../../src/database/database';

export interface SqlJsConnection extends SqlConnection {
  /** Serializes the database. sql.js reopens it afterwards, which resets connection PRAGMAs. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database for Node, as a copy of `bytes` when given. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(bytes?.slice());
  return {
    async executeScript(script) {
      database.run(script);
    },
    async queryRows(statement, parameters) {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const rows: unknown[][] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.get());
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
