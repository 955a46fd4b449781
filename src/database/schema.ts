import type {Kysely} from 'kysely';
import type {AlertTable} from './alerts';
import type {AppStateTable} from './appState';
import type {LocalChalkMarkTable} from './chalkMarks';
import type {LocalScanTable} from './localScans';
import type {DraftTable} from './drafts';
import type {LocalReportTable} from './localReports';
import type {LocalTicketTable} from './localTickets';
import type {OutboxTable} from './outbox';
import type {PlateCheckTable} from './plateChecks';
import type {ReferenceTables} from './referenceTables';
import type {ShiftTable} from './shifts';

export interface Tables extends ReferenceTables {
  alerts: AlertTable;
  appState: AppStateTable;
  drafts: DraftTable;
  localChalkMarks: LocalChalkMarkTable;
  localScans: LocalScanTable;
  localReports: LocalReportTable;
  localTickets: LocalTicketTable;
  outbox: OutboxTable;
  plateChecks: PlateCheckTable;
  shifts: ShiftTable;
}

/** The database or an open transaction. Inside a transaction, using the database would deadlock. */
export type Database = Kysely<Tables>;
