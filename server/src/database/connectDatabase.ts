import {CamelCasePlugin, Kysely, PostgresDialect, sql} from 'kysely';
import {Client, Pool, TypeOverrides, types} from 'pg';
import {enablePreparedStatements} from './preparedStatements';
import type {Database} from './schema';

/** Instants and dates leave the database in their wire format. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  parsers.setTypeParser(types.builtins.DATE, text => text);
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}

export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    connectionTimeoutMillis: 10_000,
    // An idle transaction could hold the reference lock and block every writer.
    idle_in_transaction_session_timeout: 15_000,
  });
  // A lost connection rejects its pending query and the pool replaces it. Without these listeners
  // the accompanying 'error' event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const database: Database = new Kysely({
    dialect: new PostgresDialect({pool: enablePreparedStatements(pool)}),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    await database.destroy();
    const {user, host, port} = new Client(databaseUrl);
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${user}@${host}:${port} (${message || code}); set DATABASE_URL to a running server.`,
      {cause: error},
    );
  }
  return database;
}
