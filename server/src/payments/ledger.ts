import {randomUUID} from 'node:crypto';
import type {Payment, PaymentInput} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import {sql} from 'kysely';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';
import {createNotFoundError, HttpError} from '../http/errors';
import type {TicketAttribution} from '../tickets/attribution';
import {getTicket} from '../tickets/queries';

/** Returns a ticket's ledger in the order of entry. */
export function listPayments(database: Database, ticketId: string): Promise<Payment[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .orderBy('version')
    .execute();
}

async function appendEntry(transaction: Database, entry: Payment): Promise<void> {
  await transaction
    .updateTable('tickets')
    .set({paidAmount: sql`paid_amount + ${entry.amount}`})
    .where('id', '=', entry.ticketId)
    .execute();
  await transaction.insertInto('payments').values(entry).execute();
}

/**
 * The money has already been received, so an overpayment and a payment on a voided ticket are
 * recorded too. They leave a negative balance.
 */
export function recordPayment(
  database: Database,
  payment: PaymentInput,
  attribution: TicketAttribution,
): Promise<StoredTicket> {
  return runReferenceTransaction(database, async transaction => {
    const ticket = await getTicket(transaction, attribution.ticketId);
    const storedPayment = await transaction
      .selectFrom('payments')
      .select(['ticketId', 'amount'])
      .where('id', '=', payment.id)
      .executeTakeFirst();
    if (!storedPayment) {
      await appendEntry(transaction, {...payment, ...attribution, reversedPaymentId: null});
    } else if (storedPayment.ticketId !== ticket.id || storedPayment.amount !== payment.amount) {
      throw new HttpError(
        409,
        'paymentIdInUse',
        `id ${payment.id} already records ${storedPayment.amount} on ticket ${storedPayment.ticketId}`,
      );
    }
    return getTicket(transaction, ticket.id);
  });
}

/** Appends the opposite of a payment. A payment is reversed once, so a repeat is harmless. */
export function reversePayment(
  database: Database,
  {paymentId, reason}: {paymentId: string; reason: string},
  attribution: TicketAttribution,
): Promise<StoredTicket> {
  return runReferenceTransaction(database, async transaction => {
    const entries = await listPayments(transaction, attribution.ticketId);
    const payment = entries.find(entry => entry.id === paymentId);
    if (!payment) {
      throw createNotFoundError('payment of this ticket', paymentId);
    }
    if (payment.reversedPaymentId) {
      throw new HttpError(422, 'invalid', `paymentId: ${paymentId} is itself a reversal`);
    }
    if (!entries.some(entry => entry.reversedPaymentId === paymentId)) {
      await appendEntry(transaction, {
        ...attribution,
        id: randomUUID(),
        amount: `-${payment.amount}`,
        method: payment.method,
        paidAt: attribution.createdAt,
        note: reason,
        reversedPaymentId: paymentId,
      });
    }
    return getTicket(transaction, attribution.ticketId);
  });
}
