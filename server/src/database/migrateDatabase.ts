import {Migrator, sql, type Migration} from 'kysely';
import {ACCOUNTS_SQL} from './migrations/001_accounts';
import {REFERENCE_SQL} from './migrations/002_reference';
import {TICKETS_SQL} from './migrations/003_tickets';
import {SESSIONS_SQL} from './migrations/004_sessions';
import {ENTRY_SQL} from './migrations/005_entry';
import {PATROL_SQL} from './migrations/006_patrol';
import {PLATE_READS_SQL} from './migrations/007_plateReads';
import {PHOTOS_SQL} from './migrations/008_photos';
import {TICKET_TOTALS_SQL} from './migrations/009_ticketTotals';
import type {Database} from './schema';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** A released migration never changes; add a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': createMigration(ACCOUNTS_SQL),
  '002_reference': createMigration(REFERENCE_SQL),
  '003_tickets': createMigration(TICKETS_SQL),
  '004_sessions': createMigration(SESSIONS_SQL),
  '005_entry': createMigration(ENTRY_SQL),
  '006_patrol': createMigration(PATROL_SQL),
  '007_plateReads': createMigration(PLATE_READS_SQL),
  '008_photos': createMigration(PHOTOS_SQL),
  '009_ticketTotals': createMigration(TICKET_TOTALS_SQL),
};

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({db: database, provider: {getMigrations: async () => MIGRATIONS}});
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
