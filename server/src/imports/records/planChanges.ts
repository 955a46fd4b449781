import {randomUUID} from 'node:crypto';
import type {ImportResource, ImportRow} from '@curbmark/domain/imports';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import {RESOURCE_RULES} from '../resources';
import {matchRecords, type StoredRecord} from './matchRecords';

export interface Changes {
  createdRecords: StoredRecord[];
  updatedRecords: StoredRecord[];
}

function applyRow(record: StoredRecord, row: ImportRow): StoredRecord {
  // A revoked pass keeps the time of its first revocation.
  return {...record, ...row, ...(record.revokedAt && {revokedAt: record.revokedAt})};
}

/** An unchanged record is left out, so that phones do not download it again. */
export function planChanges(
  resource: ImportResource,
  rows: ImportRow[],
  storedRecords: StoredRecord[],
): Changes {
  const {defaults, getKey} = RESOURCE_RULES[resource];
  const recordsByKey = new Map(Object.entries(groupBy(storedRecords, getKey)));
  const changes: Changes = {createdRecords: [], updatedRecords: []};

  for (const [key, keyRows] of Object.entries(groupBy(rows, getKey))) {
    const recordsByRow = matchRecords(resource, keyRows, recordsByKey.get(key) ?? []);
    for (const row of keyRows) {
      const record = recordsByRow.get(row);
      if (!record) {
        changes.createdRecords.push({id: randomUUID(), ...defaults, ...row});
      } else if (!isEqual(record, applyRow(record, row))) {
        changes.updatedRecords.push(applyRow(record, row));
      }
    }
  }
  return changes;
}
