import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {Payment} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import type {HistoryEntry, TicketReview} from '@curbmark/domain/ticketReview';
import {sql} from 'kysely';
import sortBy from 'lodash/sortBy';
import {readInSnapshot} from '../database/readInSnapshot';
import type {Database} from '../database/schema';
import {listPayments} from '../payments/ledger';
import {getTicket} from '../tickets/queries';

const MAX_RELATED_RECORDS = 20;

function convertToHistoryEntry(payment: Payment): HistoryEntry {
  return {
    id: payment.id,
    action: payment.reversedPaymentId ? 'paymentReversed' : 'paymentRecorded',
    reason: payment.note,
    amount: payment.amount,
    clearedFlags: [],
    actorName: payment.actorName,
    createdAt: payment.createdAt,
  };
}

function listDecisions(snapshot: Database, ticketId: string): Promise<HistoryEntry[]> {
  return snapshot
    .selectFrom('ticketHistory')
    .selectAll()
    .select(sql<null>`null`.as('amount'))
    .where('ticketId', '=', ticketId)
    .execute();
}

function listCoveringSessions(snapshot: Database, ticketId: string): Promise<ParkingSession[]> {
  return snapshot
    .selectFrom('sessions')
    .selectAll()
    .where(
      sql<boolean>`id in (select session_id from covering_sessions where ticket_id = ${ticketId})`,
    )
    .orderBy('startAt')
    .limit(MAX_RELATED_RECORDS)
    .execute();
}

function listTicketsWithSameNumber(
  snapshot: Database,
  {id, number}: StoredTicket,
): Promise<StoredTicket[]> {
  return snapshot
    .selectFrom('tickets')
    .selectAll()
    .where('number', '=', number)
    .where('id', '<>', id)
    .orderBy('issuedAt')
    .limit(MAX_RELATED_RECORDS)
    .execute();
}

async function readSnapshot(snapshot: Database, id: string): Promise<TicketReview> {
  const ticket = await getTicket(snapshot, id);
  const names = await snapshot
    .selectFrom('officers')
    .leftJoin('zoneNames', join => join.on('zoneNames.id', '=', ticket.zoneId))
    .select(['officers.name as officerName', 'badgeNo', 'zoneNames.name as zoneName'])
    .where('officers.id', '=', ticket.officerId)
    .executeTakeFirstOrThrow();
  const payments = await listPayments(snapshot, id);
  const decisions = await listDecisions(snapshot, id);
  return {
    ...names,
    ticket,
    payments,
    history: sortBy([...decisions, ...payments.map(convertToHistoryEntry)], 'createdAt'),
    coveringSessions: await listCoveringSessions(snapshot, id),
    ticketsWithSameNumber: await listTicketsWithSameNumber(snapshot, ticket),
  };
}

export function getTicketReview(database: Database, id: string): Promise<TicketReview> {
  return readInSnapshot(database, snapshot => readSnapshot(snapshot, id));
}
