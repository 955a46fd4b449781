import type {z} from 'zod';
import type {OutboxRow} from '../../database/outbox';
import type {Database} from '../../database/schema';
import type {ServiceContext} from '../ServiceContext';

/**
 * Runs in the transaction that removes the outbox row. `isLatestRevision` is false when the record
 * changed during its upload; the row then stays, and the record is sent again.
 */
export type ApplyAcknowledgement = (
  transaction: Database,
  isLatestRevision: boolean,
) => Promise<void>;

/** Sends one outbox row. It resolves only when the server has stored the record. */
export type UploadHandler = (
  context: ServiceContext,
  row: OutboxRow,
) => Promise<ApplyAcknowledgement | void>;

/** Creates a handler that posts the payload and expects the stored record in return. */
export function createRecordUploader(url: string, responseSchema: z.ZodType): UploadHandler {
  return async ({api}, row) => {
    const {data} = await api.post(url, JSON.parse(row.payload));
    responseSchema.parse(data);
  };
}
