import {classifySessions, type PlateRecords} from '@curbmark/domain/plateRecords';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import type {PlateCheckRecord} from '../../database/plateChecks';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';
import {selectScofflawEntry} from '../plateCheck/readLocalRecords';

export interface CheckedRecords {
  check: PlateCheckRecord;
  records: Pick<PlateRecords, 'sessions' | 'permits' | 'scofflawEntry'>;
}

/** Reads the downloaded records behind any number of `checks` in four queries. */
export async function readCheckedRecords(
  database: Database,
  checks: PlateCheckRecord[],
  now: Date,
): Promise<CheckedRecords[]> {
  const plates = checks.map(({plate}) => plate);
  const spaceNumbers = compact(checks.map(({spaceNumber}) => spaceNumber));
  const spaceSessions = await findReferenceRecords(
    database,
    'sessions',
    'spaceNumber',
    spaceNumbers,
  );
  const sessions = await findReferenceRecords(database, 'sessions', 'plate', plates);
  const permits = await findReferenceRecords(database, 'permits', 'plate', plates);
  const entries = await findReferenceRecords(database, 'scofflawEntries', 'plate', plates);
  const sessionsBySpace = groupBy(spaceSessions, 'spaceNumber');
  const sessionsByPlate = groupBy(sessions, 'plate');
  const permitsByPlate = groupBy(permits, 'plate');
  const entriesByPlate = groupBy(entries, 'plate');

  return checks.map(check => {
    const {plate, state, spaceNumber} = check;
    const candidateSessions = [
      ...(sessionsByPlate[plate] ?? []),
      ...((spaceNumber && sessionsBySpace[spaceNumber]) || []),
    ];
    const records = {
      sessions: classifySessions(candidateSessions, check, now).sessions,
      permits: (permitsByPlate[plate] ?? []).filter(permit => permit.state === state),
      scofflawEntry: selectScofflawEntry(entriesByPlate[plate] ?? [], state),
    };
    return {check, records};
  });
}
