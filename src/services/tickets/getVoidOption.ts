import type {Role} from '@curbmark/domain/officer';
import type {LocalTicket} from '../../database/localTickets';

export type VoidOption = 'void' | 'requestVoid';

/** It depends on `firstSyncedAt`, not `syncState`, because a reprint queues a synced ticket again. */
export function getVoidOption(ticket: LocalTicket, role: Role): VoidOption | null {
  if (ticket.status === 'voided') {
    return null;
  }
  if (ticket.firstSyncedAt === null || role === 'supervisor') {
    return 'void';
  }
  return ticket.isVoidRequested ? null : 'requestVoid';
}
