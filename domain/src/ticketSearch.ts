import {z} from 'zod';
import {createTextSchema, dateSchema, idSchema, instantSchema} from './fields';
import {PAYMENT_STATUSES} from './payment';
import {normalizePlate} from './plate';
import {stateSchema} from './states';
import {REVIEW_FLAGS, storedTicketSchema} from './ticket';

const rangeBoundSchema = z.union([dateSchema, instantSchema], 'dateOrInstant');

export const ticketSearchSchema = z
  .object({
    plate: createTextSchema(100).overwrite(normalizePlate),
    state: stateSchema,
    number: createTextSchema(100),
    /** The start of a plate or of a ticket number. */
    search: createTextSchema(100),
    /** Both bounds are inclusive. A date is a whole day in the operator's time zone. */
    from: rangeBoundSchema,
    to: rangeBoundSchema,
    officerId: idSchema,
    zoneId: idSchema,
    status: storedTicketSchema.shape.status,
    paymentStatus: z.enum(PAYMENT_STATUSES),
    flag: z.enum(['any', ...REVIEW_FLAGS]),
  })
  .partial();
export type TicketSearch = z.infer<typeof ticketSearchSchema>;

/** The tickets that wait for a supervisor's decision. A voided ticket keeps its flags. */
export const REVIEW_QUEUE_SEARCH: TicketSearch = {status: 'issued', flag: 'any'};

export const ticketPageSchema = z.object({
  tickets: z.array(storedTicketSchema),
  /** Null on the last page. */
  cursor: z.string().nullable(),
});
export type TicketPage = z.infer<typeof ticketPageSchema>;
