import type {ScanCounts} from '@curbmark/domain/event';
import type {ScanResult} from '@curbmark/domain/passScan';
import {getLocalDate, getStartOfDate} from '@curbmark/domain/time';
import sumBy from 'lodash/sumBy';
import {selectScansAfter} from '../../database/localScans';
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
  const localCounts = await selectScansAfter(transaction, eventId, downloadedVersion)
    .select(eb => ['result', eb.fn.countAll<number>().as('scanCount')])
    .where('usedAt', '>=', getStartOfDate(today, timeZone))
    .groupBy('result')
    .execute();

  function countScans(result: ScanResult): number {
    const downloadedCount = sumBy(
      gateCounts.filter(({date}) => date === today),
      `${result}Count`,
    );
    return downloadedCount + (localCounts.find(row => row.result === result)?.scanCount ?? 0);
  }

  return {
    admitCount: countScans('admit'),
    alreadyUsedCount: countScans('alreadyUsed'),
    invalidCount: countScans('invalid'),
    remainingCount: await countRemainingPasses(transaction, eventId, downloadedVersion),
  };
}
