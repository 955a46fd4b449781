import {ROLES} from '@curbmark/domain/officer';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Database} from '../database/schema';

const cursorSchema = z.object({
  historyId: z.string(),
  role: z.enum(ROLES),
  /** The client has every change up to this version. */
  version: z.coerce.number().int().min(0),
  /** The newest version when the full download began. Older rows are filtered by age. */
  baseVersion: z.coerce.number().int().min(0),
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface DatabaseHistory {
  /** Changes when a dump is restored (new OID), or on point-in-time recovery (new timeline). */
  historyId: string;
  lastAssignedVersion: number;
  prunedVersion: number;
}

export function getDatabaseHistory(database: Database): Promise<DatabaseHistory> {
  return database
    .selectFrom('tombstoneRetention')
    .select([
      'prunedVersion',
      sql<number>`(select last_value from reference_version)`.as('lastAssignedVersion'),
      sql<string>`left(md5(concat_ws(':',
        (pg_control_system()).system_identifier,
        (pg_control_checkpoint()).timeline_id,
        (select oid from pg_database where datname = current_database()),
        'reference_version'::regclass::oid)), 16)`.as('historyId'),
    ])
    .executeTakeFirstOrThrow();
}

export function formatCursor({historyId, role, version, baseVersion}: Cursor): string {
  return [historyId, role, version, baseVersion].join('.');
}

/** Returns undefined when a download cannot continue from `text`. */
export function parseUsableCursor(
  text: string,
  expectedRole: Cursor['role'],
  history: DatabaseHistory,
): Cursor | undefined {
  const [historyId, role, version, baseVersion] = text.split('.');
  const cursor = cursorSchema.safeParse({historyId, role, version, baseVersion}).data;
  if (cursor?.historyId !== history.historyId || cursor.role !== expectedRole) {
    return undefined;
  }
  const newestVersion = Math.max(cursor.version, cursor.baseVersion);
  const isInHistory =
    history.prunedVersion <= newestVersion && newestVersion <= history.lastAssignedVersion;
  return isInHistory ? cursor : undefined;
}
