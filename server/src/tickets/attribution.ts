import type {Principal} from '../auth/principals';
import type {TicketHistoryEntry} from './tables';

/** Who changed which ticket, and when. */
export type TicketAttribution = Pick<
  TicketHistoryEntry,
  'ticketId' | 'actorId' | 'actorName' | 'createdAt'
>;

export function createAttribution(
  {params, principal}: {params: {id: string}; principal: Principal},
  now: Date,
): TicketAttribution {
  return {
    ticketId: params.id,
    actorId: principal.id,
    actorName: principal.name,
    createdAt: now.toISOString(),
  };
}
