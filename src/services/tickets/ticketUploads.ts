import {storedTicketSchema, type StoredTicket, type Ticket} from '@curbmark/domain/ticket';
import {markTicketSynced, updateLocalTicket} from '../../database/localTickets';
import {enqueueRecord} from '../../database/outbox';
import type {Database} from '../../database/schema';
import type {UploadHandler} from '../sync/UploadHandler';

export function enqueueTicket(transaction: Database, ticket: Ticket): Promise<void> {
  return enqueueRecord(transaction, {
    kind: 'ticket',
    recordId: ticket.id,
    authorId: ticket.officerId,
    label: ticket.number,
    payload: ticket,
    createdAt: ticket.issuedAt,
  });
}

/** The server's status replaces the local one. */
export async function applyServerStatus(
  database: Database,
  {id, status, voidReason}: StoredTicket,
): Promise<void> {
  await updateLocalTicket(database, id, {status, voidReason});
}

export const uploadTicket: UploadHandler = async ({api}, row) => {
  const {data} = await api.post('/tickets', JSON.parse(row.payload));
  const storedTicket = storedTicketSchema.parse(data);
  return async (transaction, isLatestRevision) => {
    await markTicketSynced(transaction, storedTicket);
    if (isLatestRevision) {
      await applyServerStatus(transaction, storedTicket);
    }
  };
};

export const uploadVoidRequest: UploadHandler = async ({api}, row) => {
  const {data} = await api.post(`/tickets/${row.recordId}/void-request`, JSON.parse(row.payload));
  const storedTicket = storedTicketSchema.parse(data);
  return transaction => markTicketSynced(transaction, storedTicket);
};
