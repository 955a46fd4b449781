import {z} from 'zod';
import {createTextSchema, idSchema, instantSchema} from './fields';
import {parkingSessionSchema} from './parkingSession';
import {paymentSchema} from './payment';
import {REPORT_STATUSES, reportSchema} from './report';
import {REVIEW_FLAGS, storedTicketSchema} from './ticket';

const reviewFlagsSchema = z.array(z.enum(REVIEW_FLAGS));

export const upholdSchema = z.object({
  reason: createTextSchema(500).optional(),
  /** The flags that the supervisor saw. The request is refused if the ticket has gained another. */
  reviewedFlags: reviewFlagsSchema.max(REVIEW_FLAGS.length).optional(),
});
export type Uphold = z.infer<typeof upholdSchema>;

const historyEntrySchema = z.object({
  id: idSchema,
  action: z.enum(['voidRequested', 'voided', 'upheld', 'paymentRecorded', 'paymentReversed']),
  reason: z.string().nullable(),
  /** Set for a payment and a reversal. */
  amount: z.string().nullable(),
  /** The flags that an uphold removed. */
  clearedFlags: reviewFlagsSchema,
  actorName: z.string(),
  createdAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Everything that a supervisor needs to decide on a ticket. */
export const ticketReviewSchema = z.object({
  ticket: storedTicketSchema,
  officerName: z.string(),
  badgeNo: z.string(),
  /** Null when the server never had the ticket's zone. A deleted zone keeps its name. */
  zoneName: z.string().nullable(),
  /** Oldest first, as is `payments`. */
  history: z.array(historyEntrySchema),
  payments: z.array(paymentSchema),
  coveringSessions: z.array(parkingSessionSchema),
  ticketsWithSameNumber: z.array(storedTicketSchema),
});
export type TicketReview = z.infer<typeof ticketReviewSchema>;

const listedReportSchema = reportSchema.extend({officerName: z.string(), badgeNo: z.string()});
export type ListedReport = z.infer<typeof listedReportSchema>;

export const reportPageSchema = z.object({
  reports: z.array(listedReportSchema),
  /** Null on the last page. */
  cursor: z.string().nullable(),
});
export type ReportPage = z.infer<typeof reportPageSchema>;

export const reportSearchSchema = z
  .object({
    /** The start of a plate. */
    search: createTextSchema(100),
    status: z.enum(REPORT_STATUSES),
  })
  .partial();
export type ReportSearch = z.infer<typeof reportSearchSchema>;
