// An unlisted zone is one that no row of a permit file names. A row that would remove such a zone
// from a permit is ambiguous: the vehicle has moved, or each zone has a file of its own.
import type {ImportRow} from '@curbmark/domain/imports';
import type {ImportJob} from '../ImportJob';
import {Problem} from '../problems';
import type {ZoneName} from '../values/zones';
import type {Change} from './planChanges';

export function getUnlistedZones({resource, zones}: ImportJob, rows: ImportRow[]): ZoneName[] {
  if (resource !== 'permits') {
    return [];
  }
  const listedZoneIds = new Set(rows.flatMap(row => row.zoneIds));
  return zones.filter(({id}) => !listedZoneIds.has(id));
}

/** Returns the first of `zones` in which `permit` is valid. */
export function findPermitZone(permit: ImportRow, zones: ZoneName[]): ZoneName | undefined {
  return zones.find(({id}) => permit.zoneIds?.includes(id));
}

export function findZoneRemoval(changes: Change[], unlistedZones: ZoneName[]): Problem | undefined {
  for (const {storedRecord} of changes) {
    const zone = storedRecord && findPermitZone(storedRecord, unlistedZones);
    if (zone) {
      return new Problem('unlistedZone', {value: storedRecord.plate ?? '', zoneName: zone.name});
    }
  }
  return undefined;
}
