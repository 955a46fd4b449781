import type {PaymentStatus} from '@curbmark/domain/payment';
import {normalizePlate} from '@curbmark/domain/plate';
import type {TicketPage, TicketSearch} from '@curbmark/domain/ticketSearch';
import {getStartOfDate} from '@curbmark/domain/time';
import {sql, type RawBuilder, type Selectable, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../database/schema';
import {getEndOfDate, type OperatorCalendar} from './operatorCalendar';
import {createPage, type PageRequest} from './pagination';

function isDate(bound: string): boolean {
  return !bound.includes('T');
}

/** The SQL form of `getPaymentStatus`. A voided ticket never has a positive balance. */
function createPaymentCondition(status: PaymentStatus, today: string): RawBuilder<boolean> {
  switch (status) {
    case 'paid':
      return sql`status = 'issued' and balance <= 0`;
    case 'overdue':
      return sql`balance > 0 and due_date < ${today}`;
    case 'unpaid':
      return sql`balance > 0 and (due_date >= ${today} or due_date is null)`;
  }
}

function createSearchCondition(
  criteria: TicketSearch,
  {timeZone, today}: OperatorCalendar,
): RawBuilder<boolean> {
  const {plate, state, number, search, from, to, officerId, zoneId, status, paymentStatus, flag} =
    criteria;
  const conditions = [
    sql`true`,
    plate !== undefined && sql`plate = ${plate}`,
    state && sql`state = ${state}`,
    number !== undefined && sql`number in (${number}, ${number.toUpperCase()})`,
    search &&
      sql`(starts_with(plate, ${normalizePlate(search)})
        or starts_with(number, ${search.toUpperCase()}))`,
    from && sql`issued_at >= ${isDate(from) ? getStartOfDate(from, timeZone) : from}`,
    to && sql`issued_at <= ${isDate(to) ? getEndOfDate(to, timeZone) : to}`,
    officerId && sql`officer_id = ${officerId}`,
    zoneId && sql`zone_id = ${zoneId}`,
    status && sql`status = ${status}`,
    paymentStatus && createPaymentCondition(paymentStatus, today),
    flag && sql`review_flags <> '{}'`,
    flag && flag !== 'any' && sql`${flag} = any(review_flags)`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/**
 * The planner assumes that matches are spread over time, and scans the `issued_at` index until it
 * has a page. But a number prefix names a device, whose tickets can all be old. No index provides
 * the order of `issued_at + interval '0'`, so that expression makes it use the prefix indexes. A
 * `search` of one character has too many matches for that.
 */
function getSortExpression(search = ''): RawBuilder<unknown> {
  return search.length > 1 ? sql`issued_at + interval '0'` : sql`issued_at`;
}

/** Selects up to `limit` matching tickets after `cursor`, newest first. */
export function selectTickets(
  database: Database,
  {cursor, limit, ...criteria}: TicketSearch & PageRequest,
  calendar: OperatorCalendar,
): SelectQueryBuilder<Tables, 'tickets', Selectable<Tables['tickets']>> {
  const query = database
    .selectFrom('tickets')
    .selectAll()
    .where(createSearchCondition(criteria, calendar))
    .orderBy(getSortExpression(criteria.search), 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  return cursor
    ? query.where(sql<boolean>`(issued_at, id) < (${cursor.instant}, ${cursor.id})`)
    : query;
}

export async function searchTickets(
  database: Database,
  request: TicketSearch & PageRequest,
  calendar: OperatorCalendar,
): Promise<TicketPage> {
  const {limit} = request;
  const tickets = await selectTickets(database, {...request, limit: limit + 1}, calendar).execute();
  const {rows, cursor} = createPage(tickets, limit, ticket => ticket.issuedAt);
  return {tickets: rows, cursor};
}
