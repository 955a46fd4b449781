import {z} from 'zod';
import {dateSchema, idSchema} from './fields';
import {DAY_MS} from './time';

export const MAX_STATISTICS_DAYS = 366;

export function countDays({from, to}: {from: string; to: string}): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** Both dates are inclusive, in the operator's time zone. */
export const statisticsRangeSchema = z
  .object({from: dateSchema, to: dateSchema})
  .refine(({from, to}) => from <= to, {path: ['to'], error: 'endBeforeStart'});
export type StatisticsRange = z.infer<typeof statisticsRangeSchema>;

const totalsSchema = z.object({
  ticketCount: z.int(),
  fineAmount: z.string(),
  /** What has been paid on these tickets, whenever it was paid. */
  paidAmount: z.string(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** Voided tickets are left out. */
export const ticketStatisticsSchema = totalsSchema.extend({
  /** Every date of the range, in order. */
  byDay: z.array(totalsSchema.extend({date: dateSchema})),
  /** `description` is null for a deleted code. */
  byViolation: z.array(totalsSchema.extend({code: z.string(), description: z.string().nullable()})),
  byOfficer: z.array(totalsSchema.extend({officerId: idSchema, name: z.string()})),
});
export type TicketStatistics = z.infer<typeof ticketStatisticsSchema>;
