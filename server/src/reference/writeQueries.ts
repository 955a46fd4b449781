import {eventInputSchema, eventSchema, passInputSchema, passSchema} from '@curbmark/domain/event';
import {
  permitInputSchema,
  permitSchema,
  REFERENCE_RESOURCES,
  scofflawEntryInputSchema,
  scofflawEntrySchema,
  violationCodeInputSchema,
  violationCodeSchema,
  zoneInputSchema,
  zoneSchema,
  type ReferenceResource,
} from '@curbmark/domain/reference';
import {sql} from 'kysely';
import type {z} from 'zod';
import {createBatchDeletion, repeatDeletion} from '../database/batchDeletion';
import {isForeignKeyViolation, isUniqueViolation} from '../database/constraintErrors';
import type {Database} from '../database/schema';
import {HttpError} from '../http/errors';

export const RESOURCE_SCHEMAS = {
  'violation-codes': {input: violationCodeInputSchema, output: violationCodeSchema},
  zones: {input: zoneInputSchema, output: zoneSchema},
  permits: {input: permitInputSchema, output: permitSchema},
  'scofflaw-entries': {input: scofflawEntryInputSchema, output: scofflawEntrySchema},
  events: {input: eventInputSchema, output: eventSchema},
  passes: {input: passInputSchema, output: passSchema},
};

type ResourceSchemas = (typeof RESOURCE_SCHEMAS)[ReferenceResource];

/** Columns that `record` does not name, such as a pass's use, keep their values. */
export async function saveReferenceRecord(
  database: Database,
  resource: ReferenceResource,
  record: z.infer<ResourceSchemas['input']> & {id: string},
): Promise<z.infer<ResourceSchemas['output']>> {
  try {
    return await database
      .insertInto(REFERENCE_RESOURCES[resource])
      .values(record)
      .onConflict(conflict => conflict.column('id').doUpdateSet(record))
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new HttpError(
        409,
        'duplicateCode',
        `code: another record in ${resource} has this code`,
      );
    }
    if (isForeignKeyViolation(error)) {
      throw new HttpError(422, 'invalid', 'eventId: no event has this id');
    }
    throw error;
  }
}

export async function deleteReferenceRecord(
  database: Database,
  resource: ReferenceResource,
  id: string,
): Promise<void> {
  if (resource === 'events') {
    // One cascade over a large event would hold the reference lock for seconds.
    for (const table of ['passes', 'passScans'] as const) {
      await repeatDeletion(database, createBatchDeletion(table, sql`event_id = ${id}`));
    }
  }
  await database.deleteFrom(REFERENCE_RESOURCES[resource]).where('id', '=', id).execute();
}
