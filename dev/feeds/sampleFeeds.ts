import type {SessionSource} from '@curbmark/domain/parkingSession';
import {API_KEY_PREFIX} from '../../server/src/auth/tokens';
import type {BatchResult, FeedSession} from '../../server/src/feeds/sessionBatch';
import {createHttpClient} from '../backend/clients';
import type {Backend} from '../backend/startBackend';
import {createSeedId} from '../seed/seedIds';

export interface SampleFeed {
  id: string;
  name: string;
  source: SessionSource;
  key: string;
}

function createSampleFeed(index: number, name: string, source: SessionSource): SampleFeed {
  return {id: createSeedId(40, index), name, source, key: `${API_KEY_PREFIX}dev-${source}`};
}

export const PAY_BY_CELL_FEED = createSampleFeed(1, 'Harbor Mobile Pay', 'payByCell');
export const PAY_STATION_FEED = createSampleFeed(2, 'Town pay stations', 'payStation');
export const SMART_METER_FEED = createSampleFeed(3, 'Main St meters', 'smartMeter');
export const SAMPLE_FEEDS = [PAY_BY_CELL_FEED, PAY_STATION_FEED, SMART_METER_FEED];

export type SampleSession = Omit<FeedSession, 'source' | 'updatedAt'>;

/** Posts through the real route. Throws unless every session is accepted. */
export async function postSessions(
  backend: Pick<Backend, 'apiUrl'>,
  {name, source, key}: SampleFeed,
  sessions: SampleSession[],
): Promise<void> {
  // The system's time, because the backend's clock moves back when it restarts after an advance.
  const updatedAt = new Date().toISOString();
  const {status, data} = await createHttpClient(backend, key).post<BatchResult>('/feeds/sessions', {
    sessions: sessions.map(session => ({...session, source, updatedAt})),
  });
  if (data.acceptedCount !== sessions.length) {
    throw new Error(`Feed "${name}" received status ${status}: ${JSON.stringify(data)}`);
  }
}
