import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '../domain/taskQueue';

export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(script: string): Promise<void>;
  queryRows(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

/** Exclusive access to the connection, valid until the operation that received it settles. */
export type Session = SqliteRemoteDatabase;

type Operation<Result> = (session: Session) => Promise<Result>;

/** Operations run serially, so calling `read` or `write` inside an operation deadlocks. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction and rolls back if it rejects. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const session = drizzle(async (statement, parameters, method) => {
    const rows = await connection.queryRows(statement, parameters);
    // For `get`, Drizzle expects the first row, or undefined for an empty result.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  async function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await operation(session);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR the transaction may already be rolled back, in which
      // case ROLLBACK rejects and would replace the original error.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (operation) => enqueueTask(() => operation(session)),
    write: (operation) => enqueueTask(() => runTransaction(operation)),
  };
}
