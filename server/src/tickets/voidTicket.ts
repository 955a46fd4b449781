import type {StoredTicket} from '@curbmark/domain/ticket';
import type {Database} from '../database/schema';
import {addHistoryEntry, addReviewFlag, getTicket} from './queries';
import type {TicketHistoryEntry} from './tables';

export type TicketAction = Omit<TicketHistoryEntry, 'action'>;

/** Keeps the first reason when the ticket is already voided. Needs a reference transaction. */
export async function voidTicket(
  transaction: Database,
  action: TicketAction,
): Promise<StoredTicket> {
  const {id, status} = await getTicket(transaction, action.ticketId);
  if (status === 'issued') {
    await transaction
      .updateTable('tickets')
      .set({status: 'voided', voidReason: action.reason})
      .where('id', '=', id)
      .execute();
    await addHistoryEntry(transaction, {...action, action: 'voided'});
  }
  return getTicket(transaction, id);
}

/** A repeat of `action.id` changes nothing. Needs a reference transaction. */
export async function requestVoid(
  transaction: Database,
  action: TicketAction,
): Promise<StoredTicket> {
  const {id, status} = await getTicket(transaction, action.ticketId);
  if (
    status === 'issued' &&
    (await addHistoryEntry(transaction, {...action, action: 'voidRequested'}))
  ) {
    await addReviewFlag(transaction, id, 'voidRequested');
  }
  return getTicket(transaction, id);
}
