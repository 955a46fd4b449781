import {plateReadSchema} from '@curbmark/domain/plateRead';
import {shiftSchema} from '@curbmark/domain/shift';
import type {OutboxKind} from '../../database/outbox';
import {uploadTicket, uploadVoidRequest} from '../tickets/ticketUploads';
import {createRecordUploader, type UploadHandler} from './UploadHandler';

export const UPLOAD_HANDLERS: Record<OutboxKind, UploadHandler> = {
  plateRead: createRecordUploader('/plate-reads', plateReadSchema),
  shift: createRecordUploader('/shifts', shiftSchema),
  ticket: uploadTicket,
  voidRequest: uploadVoidRequest,
};

export interface UploadQueue {
  kinds: OutboxKind[];
  /** How many requests are in flight at once. */
  concurrency: number;
}

/** Queues upload independently, so a slow one never delays another. */
export const UPLOAD_QUEUES: UploadQueue[] = [
  {kinds: ['shift', 'ticket', 'voidRequest'], concurrency: 4},
  {kinds: ['plateRead'], concurrency: 2},
];
