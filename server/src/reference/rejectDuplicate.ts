import {REFERENCE_RESOURCES, type ReferenceResource} from '@curbmark/domain/reference';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';

const UNIQUE_KEYS: Partial<Record<ReferenceResource, {fields: string[]; errorCode: string}>> = {
  'violation-codes': {fields: ['code'], errorCode: 'duplicateCode'},
  zones: {fields: ['name'], errorCode: 'duplicateName'},
  'scofflaw-entries': {fields: ['plate', 'state'], errorCode: 'duplicateVehicle'},
};

/**
 * Throws when `record` would take a key that another record has. This is no table constraint,
 * because a management system may keep, say, two versions of one code under its own IDs.
 */
export async function rejectDuplicate(
  database: Database,
  resource: ReferenceResource,
  record: Record<string, unknown>,
): Promise<void> {
  const key = UNIQUE_KEYS[resource];
  if (!key) {
    return;
  }
  const conditions = key.fields.map(
    field => sql`lower(${sql.ref(field)}) = lower(${record[field]})`,
  );
  const {rows} = await sql<{id: string}>`
    select id from ${sql.table(REFERENCE_RESOURCES[resource])}
    where ${sql.join(conditions, sql` and `)}`.execute(database);
  if (rows.length > 0 && !rows.some(({id}) => id === record.id)) {
    const message = `${key.fields.join(', ')}: another record in ${resource} has this value`;
    throw new HttpError(409, key.errorCode, message);
  }
}
