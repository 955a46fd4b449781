import {randomUUID} from 'node:crypto';
import type {ImportResource, ImportRow} from '@curbmark/domain/imports';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {RESOURCE_RULES} from '../resources';
import {matchRecords, type StoredRecord} from './matchRecords';

export interface Change {
  action: 'create' | 'update' | 'none';
  /** The record before the import, if the row matches one. */
  storedRecord?: StoredRecord;
  /** The record after the import. */
  record: StoredRecord;
}

function planUpdate(storedRecord: StoredRecord, row: ImportRow): Change {
  // A code keeps its letter case, and a revoked pass the time of its first revocation.
  const {code, revokedAt} = storedRecord;
  const record = {...storedRecord, ...row, ...(code && {code}), ...(revokedAt && {revokedAt})};
  return {action: isEqual(record, storedRecord) ? 'none' : 'update', storedRecord, record};
}

/** Returns one change per row. */
export function planChanges(
  resource: ImportResource,
  rows: ImportRow[],
  storedRecords: StoredRecord[],
): Change[] {
  const {defaults, getKey} = RESOURCE_RULES[resource];
  // A Map, because a code such as "constructor" would find a property of Object.prototype.
  const recordsByKey = new Map(Object.entries(groupBy(storedRecords, getKey)));

  return Object.entries(groupBy(rows, getKey)).flatMap(([key, keyRows]) => {
    const recordsByRow = matchRecords(resource, keyRows, recordsByKey.get(key) ?? []);
    return keyRows.map((row): Change => {
      const storedRecord = recordsByRow.get(row);
      return storedRecord
        ? planUpdate(storedRecord, row)
        : {action: 'create', record: {id: randomUUID(), ...defaults, ...row}};
    });
  });
}
