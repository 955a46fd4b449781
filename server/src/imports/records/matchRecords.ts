import type {ImportResource, ImportRow} from '@curbmark/domain/imports';

export type StoredRecord = ImportRow & {id: string};

type Matcher = (row: ImportRow, record: StoredRecord) => boolean;

/** A row without a type matches a permit of any type. */
const hasSameType: Matcher = (row, record) =>
  row.type === undefined || row.type.toLowerCase() === record.type?.toLowerCase();

const hasSameZones: Matcher = ({zoneIds = []}, record) =>
  zoneIds.length === record.zoneIds?.length && record.zoneIds.every(id => zoneIds.includes(id));

const hasSameDates: Matcher = (row, record) =>
  row.validFrom === record.validFrom && row.validTo === record.validTo;

const hasSameStartOrEnd: Matcher = (row, record) =>
  row.validFrom === record.validFrom || row.validTo === record.validTo;

/**
 * Conditions under which a row updates one of its vehicle's permits, strictest first. Each needs
 * an equal date: a renewal can overlap the permit in force, and must not replace it.
 */
const PERMIT_CONDITIONS: Matcher[][] = [
  [hasSameDates, hasSameType, hasSameZones],
  [hasSameStartOrEnd, hasSameType, hasSameZones],
  [hasSameStartOrEnd, hasSameType],
  [hasSameDates, hasSameZones],
];

/** Pairs the rows of one key with the stored records of that key, one to one. */
export function matchRecords(
  resource: ImportResource,
  rows: ImportRow[],
  records: StoredRecord[],
): Map<ImportRow, StoredRecord> {
  const recordsByRow = new Map<ImportRow, StoredRecord>();
  let unmatchedRecords = records;
  // For the other resources, an equal key is the only condition.
  for (const matchers of resource === 'permits' ? PERMIT_CONDITIONS : [[]]) {
    for (const row of rows.filter(candidate => !recordsByRow.has(candidate))) {
      const match = unmatchedRecords.find(record =>
        matchers.every(isMatch => isMatch(row, record)),
      );
      if (match) {
        recordsByRow.set(row, match);
        unmatchedRecords = unmatchedRecords.filter(record => record !== match);
      }
    }
  }
  return recordsByRow;
}
