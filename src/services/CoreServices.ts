import type {PreferenceService} from './preferences/preferenceService';
import type {ReferenceService} from './reference/referenceService';
import type {ServiceContext} from './ServiceContext';
import type {ShiftStore} from './shifts/shiftStore';
import type {SyncService} from './sync/syncService';

/** What a feature's service is built from. */
export interface CoreServices extends ServiceContext {
  preferenceService: PreferenceService;
  referenceService: ReferenceService;
  shiftStore: ShiftStore;
  syncService: SyncService;
}
