import {randomUUID} from 'node:crypto';
import type {StoredTicket} from '@curbmark/domain/ticket';
import type {Uphold} from '@curbmark/domain/ticketReview';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';
import {addHistoryEntry, getTicket} from '../tickets/queries';
import type {TicketAttribution} from '../tickets/attribution';

/** Lets a flagged ticket stand. A ticket without flags is left as it is, so a repeat is harmless. */
export function upholdTicket(
  database: Database,
  {reason, reviewedFlags}: Uphold,
  attribution: TicketAttribution,
): Promise<StoredTicket> {
  return runReferenceTransaction(database, async transaction => {
    const {id, status, reviewFlags} = await getTicket(transaction, attribution.ticketId);
    if (status === 'voided') {
      throw new HttpError(409, 'ticketVoided', `Ticket ${id} is voided and cannot be upheld`);
    }
    const unreviewedFlag = reviewedFlags && reviewFlags.find(flag => !reviewedFlags.includes(flag));
    if (unreviewedFlag) {
      throw new HttpError(409, 'flagsChanged', `reviewedFlags does not list ${unreviewedFlag}`);
    }
    if (reviewFlags.length > 0) {
      await transaction
        .updateTable('tickets')
        .set({reviewFlags: [], upheldAt: attribution.createdAt})
        .where('id', '=', id)
        .execute();
      await addHistoryEntry(transaction, {
        ...attribution,
        id: randomUUID(),
        action: 'upheld',
        reason: reason || null,
        clearedFlags: reviewFlags,
      });
    }
    return getTicket(transaction, id);
  });
}
