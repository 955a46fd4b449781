import {REFERENCE_LIST_NAMES} from '@curbmark/domain/referencePage';
import type {ApiClient} from '../api/apiClient';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import type {NetworkType} from '../capabilities/Network';
import type {Database} from '../database/schema';
import type {SessionStore} from './auth/sessionStore';
import type {Emitter, ReadonlyObservable} from './observableValue';
import type {ServerClock} from './sync/serverClock';

/** What a write changed. Each topic is also an RTK Query tag. */
export const CHANGE_TOPICS = [
  ...REFERENCE_LIST_NAMES,
  'alerts',
  'drafts',
  'localChalkMarks',
  'localScans',
  'localReports',
  'localTickets',
  'outbox',
  'plateChecks',
  'shifts',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** What every service is built from. */
export interface ServiceContext {
  api: ApiClient;
  capabilities: DeviceCapabilities;
  /** Emit after a commit, so that screens read again. */
  changes: Emitter<ChangeTopic[]>;
  /** The server's time. Use it instead of `capabilities.clock` for every record and rule. */
  clock: ServerClock;
  database: Database;
  networkType: ReadonlyObservable<NetworkType>;
  sessionStore: SessionStore;
}
