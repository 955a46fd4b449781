import type {ScanCounts} from '@curbmark/domain/event';
import type {ScanResult} from '@curbmark/domain/passScan';
import {getLocalDate, getStartOfDate} from '@curbmark/domain/time';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import {countScansAfter} from '../../database/localScans';
import {countRemainingPasses} from '../../database/passes';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';

export interface DayCounts extends ScanCounts {
  remainingCount: number;
}

/** Adds the downloaded counts of all gates to this phone's scans that they do not include yet. */
export async function getDayCounts(
  transaction: Database,
  eventId: string,
  now: Date,
  timeZone: string,
): Promise<DayCounts> {
  const today = getLocalDate(now, timeZone);
  const gateCounts = await findReferenceRecords(transaction, 'gateCounts', 'eventId', [eventId]);
  const downloadedVersion = Math.max(0, ...gateCounts.map(({version}) => version));
  const dayStart = getStartOfDate(today, timeZone);
  const localCounts = keyBy(
    await countScansAfter(transaction, eventId, downloadedVersion, dayStart),
    'result',
  );
  const remainingCount = await countRemainingPasses(transaction, eventId);

  function countScans(result: ScanResult): number {
    const downloadedCount = sumBy(
      gateCounts.filter(({date}) => date === today),
      `${result}Count`,
    );
    return downloadedCount + (localCounts[result]?.todayCount ?? 0);
  }

  return {
    admitCount: countScans('admit'),
    alreadyUsedCount: countScans('alreadyUsed'),
    invalidCount: countScans('invalid'),
    remainingCount: Math.max(0, remainingCount - (localCounts.admit?.totalCount ?? 0)),
  };
}
