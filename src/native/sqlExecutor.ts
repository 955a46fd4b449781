import {open, type DB} from '@op-engineering/op-sqlite';
import type {SqlExecutor} from '../capabilities/SqlExecutor';

export function createSqlExecutor(): SqlExecutor {
  let connection: DB | undefined;
  return {
    async executeSql(statement, parameters) {
      // Opened on first use, so that a failure reaches the start-up error screen.
      connection ??= open({name: 'curbmark.sqlite'});
      return (await connection.execute(statement, parameters)).rows;
    },
  };
}
