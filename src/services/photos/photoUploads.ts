import {storedPhotoSchema} from '@curbmark/domain/photo';
import {MINUTE_MS} from '@curbmark/domain/time';
import {enqueueRecord, type OutboxEntry} from '../../database/outbox';
import type {Database} from '../../database/schema';
import {ServiceError} from '../errors';
import type {UploadHandler} from '../sync/UploadHandler';
import {getPhotoFileName} from './getPhotoFileName';

/** Android applies a timeout to the whole transfer, which takes over 15 s on a weak signal. */
export const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

/** Call this in the transaction that writes the record, which `owner` describes. */
export async function enqueuePhotos(
  transaction: Database,
  photoIds: string[],
  owner: Pick<OutboxEntry, 'authorId' | 'label' | 'createdAt'>,
): Promise<void> {
  for (const photoId of photoIds) {
    await enqueueRecord(transaction, {...owner, kind: 'photo', recordId: photoId, payload: {}});
  }
}

export const uploadPhoto: UploadHandler = async ({api, capabilities: {fileStore}}, row) => {
  const fileName = getPhotoFileName(row.recordId);
  // Android reports a missing file as a network error, which would hide the cause.
  if (!(await fileStore.findFileUri(fileName))) {
    throw new ServiceError('photoMissing', `The file store has no ${fileName}`);
  }
  const form = new FormData();
  form.append('id', row.recordId);
  await fileStore.appendToForm(form, 'file', fileName);
  const {data} = await api.postForm('/photos', form, {timeout: PHOTO_TIMEOUT_MS});
  storedPhotoSchema.parse(data);
};
