import type {Shift} from '@curbmark/domain/shift';
import type {ReviewFlag, Ticket} from '@curbmark/domain/ticket';
import type {Generated, GeneratedAlways} from 'kysely';
import type {UploadMetadata} from '../auth/authorizeUpload';
import type {Versioned} from '../database/schema';

interface TicketTable extends Ticket, UploadMetadata, Versioned {
  paidAmount: Generated<string>;
  balance: GeneratedAlways<string>;
  reviewFlags: Generated<ReviewFlag[]>;
  upheldAt: string | null;
}

export interface TicketHistoryEntry {
  id: string;
  ticketId: string;
  action: 'voidRequested' | 'voided';
  reason: string | null;
  /** An officer or an API key. */
  actorId: string;
  actorName: string;
  createdAt: string;
}

export interface TicketTables {
  shifts: Shift & UploadMetadata;
  tickets: TicketTable;
  ticketHistory: TicketHistoryEntry;
}
