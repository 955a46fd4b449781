import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Database} from '../database/schema';
import {createNotFoundError} from '../http/errors';
import type {Photo} from './tables';

/** The first upload fixes the content, so evidence cannot be replaced. */
export async function storePhoto(database: Database, photo: Photo & UploadMetadata): Promise<void> {
  await database
    .insertInto('photos')
    .values(photo)
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}

export function getPhoto(database: Database, id: string): Promise<Photo> {
  return database
    .selectFrom('photos')
    .select(['id', 'content', 'contentType'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo', id));
}
