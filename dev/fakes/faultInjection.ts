import type { SqlConnection } from '../../src/database/database';

/** A connection that rejects each statement for which `shouldFail` returns true. */
export function injectFaults(
  connection: SqlConnection,
  shouldFail: (statement: string) => boolean,
): SqlConnection {
  return {
    executeScript: (script) => connection.executeScript(script),
    queryRows: (statement, parameters) =>
      shouldFail(statement)
        ? Promise.reject(new Error('injected fault: database or disk is full'))
        : connection.queryRows(statement, parameters),
  };
}
