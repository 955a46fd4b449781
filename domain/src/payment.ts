import {z} from 'zod';
import {createTextSchema, idSchema, instantSchema, makeOptional} from './fields';
import {amountSchema, parseCents} from './money';
import type {Settings} from './settings';
import type {StoredTicket} from './ticket';
import {addCalendarDays, getLocalDate} from './time';

export const PAYMENT_METHODS = ['cash', 'check', 'card', 'other'] as const;

export const PAYMENT_STATUSES = ['unpaid', 'overdue', 'paid'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const paymentInputSchema = z.object({
  id: idSchema,
  amount: amountSchema.refine(amount => amount !== '0.00', 'positiveAmount'),
  method: z.enum(PAYMENT_METHODS),
  paidAt: instantSchema,
  /** A receipt or check number. On a reversal, its reason. */
  note: makeOptional(createTextSchema(500)),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

/** A ledger entry. A reversal has a negative `amount` and names the payment that it cancels. */
export const paymentSchema = paymentInputSchema.extend({
  ticketId: idSchema,
  amount: z.string(),
  reversedPaymentId: idSchema.nullable(),
  /** An officer or an API key. */
  actorId: idSchema,
  actorName: z.string(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export function calculateDueDate(
  issuedAt: Date | string,
  {timeZone, paymentDueDays}: Settings,
): string {
  return addCalendarDays(getLocalDate(issuedAt, timeZone ?? 'UTC'), paymentDueDays);
}

/** Returns null for a voided ticket. `today` is the date in the operator's time zone. */
export function getPaymentStatus(
  {status, balance, dueDate}: Pick<StoredTicket, 'status' | 'balance' | 'dueDate'>,
  today: string,
): PaymentStatus | null {
  if (status === 'voided') {
    return null;
  }
  if (parseCents(balance) <= 0) {
    return 'paid';
  }
  return dueDate !== null && dueDate < today ? 'overdue' : 'unpaid';
}
