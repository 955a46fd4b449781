import {getLookupKeys} from '@curbmark/domain/passCode';
import type {PassCandidate} from '@curbmark/domain/passScan';
import {findLocalAdmissions} from '../../database/localScans';
import {findPasses} from '../../database/passes';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';

/**
 * Merges the downloaded passes that can match `code` with this phone's admissions. An admission
 * counts until the download includes it; from then on the server's row decides, so an undo applies.
 */
export async function listLocalCandidates(
  database: Database,
  code: string,
  deviceId: string,
): Promise<PassCandidate[]> {
  const lookupKeys = getLookupKeys(code);
  const passes: (PassCandidate & {version: number})[] = await findPasses(database, lookupKeys);

  for (const admission of await findLocalAdmissions(database, lookupKeys)) {
    const use = {usedAt: admission.usedAt, usedByDeviceId: deviceId};
    const pass = passes.find(
      candidate => candidate.event.id === admission.eventId && candidate.code === admission.code,
    );
    if (!pass) {
      // The server admitted a pass that this phone has not downloaded.
      const [event] = await findReferenceRecords(database, 'events', 'id', [admission.eventId]);
      if (event) {
        passes.push({...use, code: admission.code, event, revokedAt: null, version: 0});
      }
    } else if (!pass.usedAt && (admission.version === null || admission.version > pass.version)) {
      Object.assign(pass, use);
    }
  }
  return passes;
}
