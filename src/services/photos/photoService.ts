import {Buffer} from 'buffer';
import {defineStoredValue} from '../../database/appState';
import {ServiceError} from '../errors';
import {generateId} from '../generateId';
import type {ServiceContext} from '../ServiceContext';
import {getPhotoFileName} from './getPhotoFileName';
import {PHOTO_TIMEOUT_MS} from './photoUploads';

/** The form for which the camera is open. It stays set when Android ends the process meanwhile. */
const storedCameraFormId = defineStoredValue<string | null>('cameraFormId', null);

/** The first three methods resolve to the IDs of new photos, which are in permanent storage. */
export interface PhotoService {
  takePhoto(formId: string): Promise<string[]>;
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Finds the photo that was being taken for `formId` when the process ended. */
  recoverPhoto(formId: string): Promise<string[]>;
  /** Prefers this device's file, and otherwise downloads the photo. */
  getPhotoUri(photoId: string): Promise<string>;
}

export function createPhotoService({api, capabilities, database}: ServiceContext): PhotoService {
  const {fileStore, photoPicker} = capabilities;

  async function storePhoto(temporaryUri: string): Promise<string> {
    const photoId = generateId();
    await fileStore.moveFile(temporaryUri, getPhotoFileName(photoId));
    return photoId;
  }

  async function storePhotos(getUris: () => Promise<(string | null)[]>): Promise<string[]> {
    try {
      const uris = await getUris();
      return await Promise.all(uris.filter(uri => uri !== null).map(storePhoto));
    } catch (error) {
      throw new ServiceError('photoFailed', String(error));
    }
  }

  return {
    async takePhoto(formId) {
      await storedCameraFormId.writeValue(database, formId);
      try {
        return await storePhotos(async () => [await photoPicker.takePhoto()]);
      } finally {
        await storedCameraFormId.writeValue(database, null);
      }
    },
    // Without the system photo picker, Android's file chooser ignores `maxCount`.
    pickPhotos: maxCount =>
      storePhotos(async () => (await photoPicker.pickPhotos(maxCount)).slice(0, maxCount)),
    async recoverPhoto(formId) {
      if ((await storedCameraFormId.readValue(database)) !== formId) {
        return [];
      }
      await storedCameraFormId.writeValue(database, null);
      return storePhotos(async () => [await photoPicker.recoverPhoto()]);
    },
    async getPhotoUri(photoId) {
      const fileUri = await fileStore.findFileUri(getPhotoFileName(photoId));
      if (fileUri) {
        return fileUri;
      }
      const {data, headers} = await api
        .get<ArrayBuffer>(`/photos/${photoId}`, {
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        })
        .catch(error => {
          throw error.status === 404
            ? new ServiceError('photoNotUploaded', `The server has no photo with id ${photoId}`)
            : error;
        });
      return `data:${headers['content-type']};base64,${Buffer.from(data).toString('base64')}`;
    },
  };
}
