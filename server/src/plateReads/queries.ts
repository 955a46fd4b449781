import type {PlateRead} from '@curbmark/domain/plateRead';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Database} from '../database/schema';

/** The first upload fixes the content. The no-op update makes a repeat return the stored row. */
export function storePlateRead(
  database: Database,
  plateRead: PlateRead & UploadMetadata,
): Promise<PlateRead> {
  return database
    .insertInto('plateReads')
    .values(plateRead)
    .onConflict(conflict => conflict.column('id').doUpdateSet({id: plateRead.id}))
    .returningAll()
    .executeTakeFirstOrThrow();
}
