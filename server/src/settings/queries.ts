import type {Settings} from '@curbmark/domain/settings';
import type {Database} from '../database/schema';

export function getSettings(database: Database): Promise<Settings> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export function updateSettings(database: Database, patch: Partial<Settings>): Promise<Settings> {
  if (Object.keys(patch).length === 0) {
    return getSettings(database);
  }
  return database.updateTable('settings').set(patch).returningAll().executeTakeFirstOrThrow();
}
