import type {PlateRead} from '@curbmark/domain/plateRead';
import type {UploadMetadata} from '../auth/authorizeUpload';

export interface PlateReadTables {
  plateReads: PlateRead & UploadMetadata;
}
