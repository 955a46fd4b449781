import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {Generated} from 'kysely';
import type {Versioned} from '../database/schema';

export interface FeedTables {
  sessions: Omit<ParkingSession, 'id'> &
    Versioned & {id: Generated<string>; feedId: string; externalId: string};
}
