import type {Payment} from '@curbmark/domain/payment';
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
  action: 'voidRequested' | 'voided' | 'upheld';
  reason: string | null;
  /** The flags that an uphold removed. */
  clearedFlags?: ReviewFlag[];
  /** An officer or an API key. */
  actorId: string;
  actorName: string;
  createdAt: string;
}

export interface TicketTables {
  payments: Payment & Versioned;
  shifts: Shift & UploadMetadata;
  tickets: TicketTable;
  ticketHistory: Omit<TicketHistoryEntry, 'clearedFlags'> & {clearedFlags: Generated<ReviewFlag[]>};
  zoneNames: {id: string; name: string};
}
