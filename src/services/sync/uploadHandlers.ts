import {chalkMarkSchema} from '@curbmark/domain/chalk';
import {plateReadSchema} from '@curbmark/domain/plateRead';
import {reportSchema} from '@curbmark/domain/report';
import {shiftSchema} from '@curbmark/domain/shift';
import type {OutboxKind} from '../../database/outbox';
import {uploadScan} from '../entry/scanRequests';
import {uploadPhoto} from '../photos/photoUploads';
import {uploadTicket, uploadVoidRequest} from '../tickets/ticketUploads';
import {createRecordUploader, type UploadHandler} from './UploadHandler';

export const UPLOAD_HANDLERS: Record<OutboxKind, UploadHandler> = {
  chalkMark: createRecordUploader('/chalks', chalkMarkSchema),
  photo: uploadPhoto,
  plateRead: createRecordUploader('/plate-reads', plateReadSchema),
  report: createRecordUploader('/reports', reportSchema),
  scan: uploadScan,
  shift: createRecordUploader('/shifts', shiftSchema),
  ticket: uploadTicket,
  voidRequest: uploadVoidRequest,
};

export interface UploadQueue {
  kinds: OutboxKind[];
  /** How many requests are in flight at once. */
  concurrency: number;
  /** A low-priority queue starts after the high-priority ones, and the download does not wait for it. */
  priority: 'high' | 'low';
}

/** Queues upload independently, so a slow one never delays another. */
export const UPLOAD_QUEUES: UploadQueue[] = [
  {
    kinds: ['shift', 'ticket', 'voidRequest', 'chalkMark', 'report'],
    concurrency: 4,
    priority: 'high',
  },
  {kinds: ['photo'], concurrency: 2, priority: 'low'},
  {kinds: ['plateRead'], concurrency: 2, priority: 'low'},
  {kinds: ['scan'], concurrency: 2, priority: 'high'},
];
