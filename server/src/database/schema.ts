import type {Generated, Kysely} from 'kysely';
import type {ApiKeyTables} from '../apiKeys/tables';
import type {AuthTables} from '../auth/tables';
import type {EntryTables} from '../entry/tables';
import type {FeedTables} from '../feeds/tables';
import type {PasskeyTables} from '../passkeys/tables';
import type {PatrolTables} from '../patrol/tables';
import type {PhotoTables} from '../photos/tables';
import type {PlateReadTables} from '../plateReads/tables';
import type {ReferenceTables} from '../reference/tables';
import type {TicketTables} from '../tickets/tables';

/** A table that phones download. A trigger sets `version` in commit order. */
export interface Versioned {
  version: Generated<number>;
}

export interface Tables
  extends
    ApiKeyTables,
    AuthTables,
    EntryTables,
    FeedTables,
    PasskeyTables,
    PatrolTables,
    PhotoTables,
    PlateReadTables,
    ReferenceTables,
    TicketTables {}

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;
