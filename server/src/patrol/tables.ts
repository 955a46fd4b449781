import type {ChalkMark} from '@curbmark/domain/chalk';
import type {TowBootReport} from '@curbmark/domain/report';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Versioned} from '../database/schema';

export interface PatrolTables {
  chalkMarks: ChalkMark & UploadMetadata & Versioned;
  reports: TowBootReport & UploadMetadata & Versioned;
}
