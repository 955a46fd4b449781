import type {PlateRecords} from '@curbmark/domain/plateRecords';
import type {TicketSummary} from '@curbmark/domain/ticket';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

export interface PlateSnapshot extends PlateRecords {
  /** The server's time when it read these records. */
  cachedAt: string;
}

/** Returns each ticket once, latest first. A void is final, so a voided copy takes precedence. */
export function mergeTickets(tickets: TicketSummary[]): TicketSummary[] {
  const voidedTickets = tickets.filter(ticket => ticket.status === 'voided');
  return orderBy(uniqBy([...voidedTickets, ...tickets], 'id'), 'issuedAt', 'desc');
}

/**
 * Returns the newer snapshot with the tickets of both: only the phone has unsent tickets, and only
 * the server has old ones.
 */
export function mergeSnapshots(
  local: PlateSnapshot | undefined,
  server: PlateSnapshot | undefined,
): PlateSnapshot | undefined {
  if (!local || !server) {
    return local ?? server;
  }
  return {
    ...(local.cachedAt > server.cachedAt ? local : server),
    tickets: mergeTickets([...server.tickets, ...local.tickets]),
  };
}
