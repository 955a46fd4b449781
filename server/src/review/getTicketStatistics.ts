import {sumAmounts} from '@curbmark/domain/money';
import {
  countDays,
  MAX_STATISTICS_DAYS,
  type StatisticsRange,
  type TicketStatistics,
  type Totals,
} from '@curbmark/domain/ticketStatistics';
import {addCalendarDays, DAY_MS, getStartOfDate} from '@curbmark/domain/time';
import {sql, type RawBuilder} from 'kysely';
import {readInSnapshot} from '../database/readInSnapshot';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';
import {getEndOfDate} from './operatorCalendar';

/** Both instants are inclusive. */
interface Interval {
  start: string;
  end: string;
}

const EMPTY_TOTALS: Totals = {ticketCount: 0, fineAmount: '0.00', paidAmount: '0.00'};

const SUMMED_TOTALS = sql`sum(ticket_count) as ticket_count, sum(fine_amount) as fine_amount,
  sum(paid_amount) as paid_amount`;

const KEY_COLUMNS = {officer: sql`officer_id::text`, violation: sql`violation_code`};

/** Whole UTC days come from `ticket_totals`, and the hours before and after them from `tickets`. */
function selectTotalsByKey(
  dimension: keyof typeof KEY_COLUMNS,
  {start, end}: Interval,
): RawBuilder<unknown> {
  const firstMidnight = new Date(Math.ceil(Date.parse(start) / DAY_MS) * DAY_MS);
  const lastMidnight = new Date(Math.floor(Date.parse(end) / DAY_MS) * DAY_MS);
  return sql`select key, ${SUMMED_TOTALS} from (
      select key, ticket_count, fine_amount, paid_amount from ticket_totals
      where dimension = ${dimension}
        and period_start >= ${firstMidnight} and period_start < ${lastMidnight}
      union all
      select ${KEY_COLUMNS[dimension]}, 1, fine_amount, paid_amount from tickets
      where status = 'issued' and (
        (issued_at between ${start} and ${end} and issued_at < ${firstMidnight})
        or issued_at between greatest(${start}::timestamptz, ${lastMidnight}) and ${end})
    ) as parts group by key having sum(ticket_count) > 0`;
}

async function listTotalsByViolation(
  snapshot: Database,
  interval: Interval,
): Promise<TicketStatistics['byViolation']> {
  const {rows} = await sql<TicketStatistics['byViolation'][number]>`
    select totals.*, key as code,
      (select description from violation_codes where code = key limit 1) as description
    from (${selectTotalsByKey('violation', interval)}) as totals
    order by ticket_count desc, key`.execute(snapshot);
  return rows;
}

async function listTotalsByOfficer(
  snapshot: Database,
  interval: Interval,
): Promise<TicketStatistics['byOfficer']> {
  const {rows} = await sql<TicketStatistics['byOfficer'][number]>`
    select totals.*, officers.id as officer_id, name
    from (${selectTotalsByKey('officer', interval)}) as totals
    join officers on officers.id::text = key
    order by ticket_count desc, name`.execute(snapshot);
  return rows;
}

async function listTotalsByDay(
  snapshot: Database,
  range: StatisticsRange,
  timeZone: string,
): Promise<TicketStatistics['byDay']> {
  const dates = Array.from({length: countDays(range)}, (_, index) =>
    addCalendarDays(range.from, index),
  );
  const dayStarts = dates.map(date => getStartOfDate(date, timeZone));
  const {rows} = await sql<Totals & {dayIndex: number}>`
    select width_bucket(period_start, ${dayStarts}::timestamptz[]) - 1 as day_index, ${SUMMED_TOTALS}
    from ticket_totals
    where dimension = 'time'
      and period_start between ${dayStarts[0]} and ${getEndOfDate(range.to, timeZone)}
    group by 1`.execute(snapshot);
  const totalsByIndex = new Map(rows.map(({dayIndex, ...totals}) => [dayIndex, totals]));
  return dates.map((date, index) => ({date, ...(totalsByIndex.get(index) ?? EMPTY_TOTALS)}));
}

export async function getTicketStatistics(
  database: Database,
  range: StatisticsRange,
  timeZone: string,
): Promise<TicketStatistics> {
  if (countDays(range) > MAX_STATISTICS_DAYS) {
    throw new HttpError(
      422,
      'rangeTooLong',
      `from and to may span at most ${MAX_STATISTICS_DAYS} days, received ${countDays(range)}`,
    );
  }
  const interval = {
    start: getStartOfDate(range.from, timeZone),
    end: getEndOfDate(range.to, timeZone),
  };
  return readInSnapshot(database, async snapshot => {
    const byDay = await listTotalsByDay(snapshot, range, timeZone);
    return {
      ticketCount: byDay.reduce((count, day) => count + day.ticketCount, 0),
      fineAmount: sumAmounts(byDay.map(day => day.fineAmount)),
      paidAmount: sumAmounts(byDay.map(day => day.paidAmount)),
      byDay,
      byViolation: await listTotalsByViolation(snapshot, interval),
      byOfficer: await listTotalsByOfficer(snapshot, interval),
    };
  });
}
