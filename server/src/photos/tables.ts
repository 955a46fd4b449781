import type {UploadMetadata} from '../auth/authorizeUpload';

export interface Photo {
  id: string;
  content: Buffer;
  contentType: string;
}

export interface PhotoTables {
  photos: Photo & UploadMetadata;
}
