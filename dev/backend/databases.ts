import {randomBytes} from 'node:crypto';
import {sql, type RawBuilder} from 'kysely';
import {connectDatabase} from '../../server/src/database/connectDatabase';

/** Names the PostgreSQL server. Dev tools and tests create their own databases on it. */
const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface ScratchDatabase {
  databaseUrl: string;
  dropDatabase(): Promise<unknown>;
}

async function executeOnServer(statement: RawBuilder<unknown>): Promise<unknown[]> {
  const database = await connectDatabase(SERVER_URL);
  try {
    return (await statement.execute(database)).rows;
  } finally {
    await database.destroy();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const existingRows = await executeOnServer(sql`select from pg_database where datname = ${name}`);
  if (existingRows.length === 0) {
    await executeOnServer(sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`);
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `curbmark_scratch_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: await ensureDatabase(name),
    dropDatabase: () => executeOnServer(sql`drop database ${sql.id(name)} with (force)`),
  };
}
