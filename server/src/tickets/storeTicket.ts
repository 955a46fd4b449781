import {calculateDueDate} from '@curbmark/domain/payment';
import type {StoredTicket, Ticket} from '@curbmark/domain/ticket';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {UserPrincipal} from '../auth/principals';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {flagPaidTicket} from '../feeds/storeSessions';
import {getSettings} from '../settings/queries';
import {addHistoryEntry, getTicket} from './queries';
import {requestVoid, voidTicket, type TicketAction} from './voidTicket';

type TicketUpload = Ticket & UploadMetadata;

/** The action takes the ticket's `id`, so a repeated upload is recorded once. */
async function createUploadedVoid(
  transaction: Database,
  upload: TicketUpload,
): Promise<TicketAction> {
  const author = await transaction
    .selectFrom('officers')
    .select('name')
    .where('id', '=', upload.officerId)
    .executeTakeFirstOrThrow();
  return {
    id: upload.id,
    ticketId: upload.id,
    reason: upload.voidReason,
    actorId: upload.officerId,
    actorName: author.name,
    createdAt: upload.receivedAt,
  };
}

async function insertTicket(transaction: Database, upload: TicketUpload): Promise<void> {
  const ticketWithSameNumber = await transaction
    .selectFrom('tickets')
    .select('id')
    .where('number', '=', upload.number)
    .limit(1)
    .executeTakeFirst();
  const dueDate =
    upload.dueDate ?? calculateDueDate(upload.issuedAt, await getSettings(transaction));
  await transaction
    .insertInto('tickets')
    .values({...upload, dueDate, reviewFlags: ticketWithSameNumber ? ['duplicateNumber'] : []})
    .execute();
  await flagPaidTicket(transaction, upload.id);
  if (upload.status === 'voided') {
    const action = await createUploadedVoid(transaction, upload);
    await addHistoryEntry(transaction, {...action, action: 'voided'});
  }
}

async function applyRepeatedUpload(
  transaction: Database,
  upload: TicketUpload,
  uploader: UserPrincipal,
): Promise<void> {
  await transaction
    .updateTable('tickets')
    .set({printCount: upload.printCount})
    .where('id', '=', upload.id)
    .where('printCount', '<', upload.printCount)
    .execute();
  if (upload.status !== 'voided') {
    return;
  }
  const action = await createUploadedVoid(transaction, upload);
  // A supervisor who uploads an officer's outbox on a shared device has not approved its voids.
  if (uploader.role === 'supervisor' && uploader.id === upload.officerId) {
    await voidTicket(transaction, action);
  } else {
    await requestVoid(transaction, action);
  }
}

/** The first upload fixes the content. A later one can raise `printCount` or ask for a void. */
export function storeTicket(
  database: Database,
  upload: TicketUpload,
  uploader: UserPrincipal,
): Promise<StoredTicket> {
  return runReferenceTransaction(database, async transaction => {
    const storedTicket = await transaction
      .selectFrom('tickets')
      .select('id')
      .where('id', '=', upload.id)
      .executeTakeFirst();
    if (storedTicket) {
      await applyRepeatedUpload(transaction, upload, uploader);
    } else {
      await insertTicket(transaction, upload);
    }
    return getTicket(transaction, upload.id);
  });
}
