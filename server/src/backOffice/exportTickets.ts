import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import type {Database} from '../database/schema';
import type {OperatorCalendar} from '../review/operatorCalendar';
import type {PagePosition} from '../review/pagination';
import {selectTickets} from '../review/searchTickets';
import {formatCsvHeader, formatCsvRows} from './csv';
import {TICKET_COLUMNS} from './ticketColumns';

export const EXPORT_BATCH_SIZE = 500;

/** Yields CSV text. Each batch is its own query, so a slow client holds no database connection. */
export async function* exportTickets(
  database: Database,
  criteria: TicketSearch,
  calendar: OperatorCalendar,
): AsyncGenerator<string> {
  yield formatCsvHeader(TICKET_COLUMNS);
  let cursor: PagePosition | undefined;
  while (true) {
    const request = {...criteria, cursor, limit: EXPORT_BATCH_SIZE};
    const tickets = await database
      .selectFrom(selectTickets(database, request, calendar).as('batch'))
      .innerJoin('officers', 'officers.id', 'batch.officerId')
      .leftJoin('zoneNames', 'zoneNames.id', 'batch.zoneId')
      .selectAll('batch')
      .select(['officers.name as officerName', 'badgeNo', 'zoneNames.name as zoneName'])
      .orderBy('batch.issuedAt', 'desc')
      .orderBy('batch.id', 'desc')
      .execute();
    const lastTicket = tickets.at(-1);
    if (!lastTicket) {
      return;
    }
    yield formatCsvRows(TICKET_COLUMNS, tickets, calendar);
    cursor = {instant: lastTicket.issuedAt, id: lastTicket.id};
  }
}
