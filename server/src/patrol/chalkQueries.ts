import type {ChalkMark} from '@curbmark/domain/chalk';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Database} from '../database/schema';

export function findChalkMark(database: Database, id: string): Promise<ChalkMark | undefined> {
  return database.selectFrom('chalkMarks').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The first upload fixes the content. */
export async function insertChalkMark(
  database: Database,
  mark: ChalkMark & UploadMetadata,
): Promise<void> {
  await database
    .insertInto('chalkMarks')
    .values(mark)
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}

/** Sets `clearedAt` once. */
export async function clearChalkMark(
  database: Database,
  id: string,
  clearedAt: string,
): Promise<void> {
  await database
    .updateTable('chalkMarks')
    .set({clearedAt})
    .where('id', '=', id)
    .where('clearedAt', 'is', null)
    .execute();
}
