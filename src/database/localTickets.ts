import {formatCents} from '@curbmark/domain/money';
import {normalizePlate, type Vehicle} from '@curbmark/domain/plate';
import type {IssueContext, ReviewFlag, Ticket} from '@curbmark/domain/ticket';
import {sql, type Generated, type GeneratedAlways} from 'kysely';
import {parseJson, serializeJson, type Json} from './json';
import type {SyncState} from './outbox';
import type {Database} from './schema';

type GeneratedField =
  | 'number'
  | 'plate'
  | 'state'
  | 'officerId'
  | 'shiftId'
  | 'issuedAt'
  | 'status'
  | 'fineAmount'
  | 'printCount';

/** Tickets issued on this device. */
export type LocalTicketTable = {
  id: string;
  data: Json<Ticket>;
  issueContext: Json<IssueContext>;
  firstSyncedAt: string | null;
  /** From the last acknowledgement. A downloaded summary takes precedence. */
  reviewFlags: Generated<Json<ReviewFlag[]>>;
} & {[Field in GeneratedField]: GeneratedAlways<Ticket[Field]>};

/** A ticket from this device, merged with the server's decisions. */
export interface LocalTicket extends Ticket {
  issueContext: IssueContext;
  syncState: SyncState;
  firstSyncedAt: string | null;
  isVoidRequested: boolean;
  upheldAt: string | null;
}

export interface TicketFilter {
  id?: string;
  shiftId?: string;
  officerId?: string;
  vehicle?: Vehicle;
  issuedFrom?: string;
  issuedBefore?: string;
  isUnprinted?: boolean;
  /** Part of a plate or of a ticket number. */
  searchText?: string;
}

export interface TicketTotals {
  issuedCount: number;
  totalFines: string;
}

export async function insertLocalTicket(
  database: Database,
  ticket: Ticket,
  issueContext: IssueContext,
): Promise<void> {
  await database
    .insertInto('localTickets')
    .values({id: ticket.id, data: serializeJson(ticket), issueContext: serializeJson(issueContext)})
    .execute();
}

export async function updateLocalTicket(
  database: Database,
  id: string,
  changes: Partial<Pick<Ticket, 'status' | 'voidReason' | 'printCount'>>,
): Promise<Ticket> {
  const {data} = await database
    .selectFrom('localTickets')
    .select('data')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const ticket = {...parseJson(data), ...changes};
  await database
    .updateTable('localTickets')
    .set({data: serializeJson(ticket)})
    .where('id', '=', id)
    .execute();
  return ticket;
}

export async function markTicketSynced(
  database: Database,
  {id, reviewFlags, receivedAt}: {id: string; reviewFlags: ReviewFlag[]; receivedAt: string},
): Promise<void> {
  await database
    .updateTable('localTickets')
    .set({firstSyncedAt: receivedAt, reviewFlags: serializeJson(reviewFlags)})
    .where('id', '=', id)
    .execute();
}

function selectTickets(database: Database, filter: TicketFilter) {
  let query = database
    .selectFrom('localTickets as local')
    .leftJoin('tickets as summary', 'summary.id', 'local.id');
  if (filter.id) {
    query = query.where('local.id', '=', filter.id);
  }
  if (filter.shiftId) {
    query = query.where('local.shiftId', '=', filter.shiftId);
  }
  if (filter.officerId) {
    query = query.where('local.officerId', '=', filter.officerId);
  }
  if (filter.vehicle) {
    query = query
      .where('local.plate', '=', filter.vehicle.plate)
      .where('local.state', '=', filter.vehicle.state);
  }
  if (filter.issuedFrom) {
    query = query.where('local.issuedAt', '>=', filter.issuedFrom);
  }
  if (filter.issuedBefore) {
    query = query.where('local.issuedAt', '<', filter.issuedBefore);
  }
  if (filter.isUnprinted) {
    query = query.where('local.printCount', '=', 0);
  }
  if (filter.searchText) {
    const text = normalizePlate(filter.searchText);
    query = query.where(
      sql<boolean>`(instr(local.plate, ${text}) or instr(replace(number, '-', ''), ${text}))`,
    );
  }
  return query;
}

/** Newest first. */
export async function listLocalTickets(
  database: Database,
  filter: TicketFilter,
  limit: number,
): Promise<LocalTicket[]> {
  const rows = await selectTickets(database, filter)
    .leftJoin('outbox as upload', join =>
      join.onRef('upload.recordId', '=', 'local.id').on('upload.kind', '=', 'ticket'),
    )
    .leftJoin('outbox as voidRequest', join =>
      join
        .onRef('voidRequest.recordId', '=', 'local.id')
        .on('voidRequest.kind', '=', 'voidRequest'),
    )
    .select([
      'local.data',
      'issueContext',
      'firstSyncedAt',
      'reviewFlags',
      'summary.data as summary',
      'upload.state as uploadState',
      'voidRequest.state as voidRequestState',
    ])
    .orderBy('local.issuedAt', 'desc')
    .limit(limit)
    .execute();

  return rows.map(row => {
    const ticket = parseJson(row.data);
    const summary = row.summary === null ? null : parseJson(row.summary);
    // A void is final on the server, so it applies whatever is still queued here.
    const {status, voidReason} = summary?.status === 'voided' ? summary : ticket;
    const reviewFlags = summary?.reviewFlags ?? parseJson(row.reviewFlags);
    return {
      ...ticket,
      status,
      voidReason,
      issueContext: parseJson(row.issueContext),
      syncState: row.uploadState ?? row.voidRequestState ?? 'synced',
      firstSyncedAt: row.firstSyncedAt,
      isVoidRequested:
        status === 'issued' &&
        (row.voidRequestState !== null || reviewFlags.includes('voidRequested')),
      upheldAt: summary?.upheldAt ?? null,
    };
  });
}

export async function findLocalTicket(
  database: Database,
  filter: TicketFilter,
): Promise<LocalTicket | null> {
  const [ticket] = await listLocalTickets(database, filter, 1);
  return ticket ?? null;
}

export async function getLocalTicket(database: Database, id: string): Promise<LocalTicket> {
  const ticket = await findLocalTicket(database, {id});
  if (!ticket) {
    throw new Error(`No local ticket has id ${id}`);
  }
  return ticket;
}

/** Voided tickets are excluded. */
export async function getTicketTotals(
  database: Database,
  filter: TicketFilter,
): Promise<TicketTotals> {
  const {issuedCount, totalCents} = await selectTickets(database, filter)
    .where('local.status', '=', 'issued')
    .where(sql<boolean>`summary.data ->> 'status' is not 'voided'`)
    .select([
      sql<number>`count(*)`.as('issuedCount'),
      sql<number>`coalesce(sum(cast(replace(fineAmount, '.', '') as integer)), 0)`.as('totalCents'),
    ])
    .executeTakeFirstOrThrow();
  return {issuedCount, totalFines: formatCents(totalCents)};
}
