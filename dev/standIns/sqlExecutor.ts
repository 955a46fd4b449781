import type {Database} from 'sql.js';
import type {SqlExecutor} from '../../src/capabilities/SqlExecutor';

export function createSqlJsExecutor(database: Database): SqlExecutor {
  return {
    async executeSql(statementText, parameters) {
      const statement = database.prepare(statementText, parameters);
      try {
        const rows = [];
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
