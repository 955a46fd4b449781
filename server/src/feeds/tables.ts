import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {Generated} from 'kysely';
import type {Versioned} from '../database/schema';

interface SessionTable extends Omit<ParkingSession, 'id'>, Versioned {
  id: Generated<string>;
  feedId: string;
  externalId: string;
  revision: Generated<number>;
}

export interface FeedTables {
  sessions: SessionTable;
}
