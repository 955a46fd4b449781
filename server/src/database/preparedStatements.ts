import {sql, type PostgresPool, type PostgresPoolClient} from 'kysely';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import type {Pool} from 'pg';

const MARKER = '/* prepared */';

/**
 * A statement that ends with this is parsed and planned once per connection. Use it for a frequent
 * query whose text is fixed and whose best plan does not depend on its parameters.
 */
export const PREPARED = sql.raw(MARKER);

const getStatementName = memoize<(text: string) => string>(() => uniqueId('statement'));

/** Kysely passes no statement name, and pg prepares only a statement that has one. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      function executeQuery(text: string, values: unknown[]): Promise<unknown> {
        const name = text.endsWith(MARKER) ? getStatementName(text) : undefined;
        return client.query({name, text, values});
      }
      return {query: executeQuery, release: client.release} as PostgresPoolClient;
    },
  };
}
