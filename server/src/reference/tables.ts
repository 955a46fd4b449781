import type {
  Permit,
  ReferenceResource,
  ScofflawEntry,
  ViolationCode,
  Zone,
} from '@curbmark/domain/reference';
import type {Settings} from '@curbmark/domain/settings';
import type {Generated} from 'kysely';
import type {Versioned} from '../database/schema';

export interface ReferenceTables {
  settings: Settings;
  violationCodes: ViolationCode & Versioned;
  zones: Zone & Versioned;
  permits: Permit & Versioned;
  scofflawEntries: ScofflawEntry & Versioned;
  tombstones: Versioned & {resource: ReferenceResource; id: string; deletedAt: Generated<string>};
  /** One row: the highest version among the tombstones that retention has deleted. */
  tombstoneRetention: {prunedVersion: number};
}
