import type {Shift} from '@curbmark/domain/shift';
import {sql} from 'kysely';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Database} from '../database/schema';

/** The first upload fixes the content. A later one can set `endedAt` once. */
export function storeShift(database: Database, shift: Shift & UploadMetadata): Promise<Shift> {
  return database
    .insertInto('shifts')
    .values(shift)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({endedAt: sql`coalesce(shifts.ended_at, excluded.ended_at)`}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
