import {createRequiredTextSchema, instantSchema} from '@curbmark/domain/fields';
import {SESSION_SOURCES, spaceNumberSchema} from '@curbmark/domain/parkingSession';
import {plateSchema} from '@curbmark/domain/plate';
import {stateSchema} from '@curbmark/domain/states';
import {z} from 'zod';
import {formatIssue} from '../http/errors';
import type {SessionUpdate} from './storeSessions';

const MAX_BATCH_SIZE = 1000;

/** Vendors write a missing value as null, as blank text or not at all. */
function allowBlank(schema: z.ZodType<string, string>) {
  return z
    .string()
    .nullish()
    .transform(text => text?.trim() || null)
    .pipe(schema.nullable());
}

const feedSessionSchema = z
  .object({
    externalId: createRequiredTextSchema(200),
    plate: allowBlank(plateSchema),
    state: allowBlank(stateSchema),
    spaceNumber: allowBlank(spaceNumberSchema),
    zoneCode: createRequiredTextSchema(100),
    source: z.enum(SESSION_SOURCES),
    startAt: instantSchema,
    endAt: allowBlank(instantSchema),
    updatedAt: instantSchema,
    cancelled: z.boolean().nullish(),
  })
  .refine(({cancelled, plate, spaceNumber}) => cancelled || plate || spaceNumber, {
    path: ['plate'],
    error: 'expected a plate, or a spaceNumber in its place',
  })
  .refine(({cancelled, startAt, endAt}) => cancelled || !endAt || startAt <= endAt, {
    path: ['endAt'],
    error: 'endBeforeStart',
  });
export type FeedSession = z.input<typeof feedSessionSchema>;

/** Rows are documented here but validated one by one, so that a bad row does not fail the batch. */
export const sessionBatchSchema = z.object({
  sessions: z
    .array(z.unknown().meta({allOf: [z.toJSONSchema(feedSessionSchema, {io: 'input'})]}))
    .max(MAX_BATCH_SIZE),
});

export const batchResultSchema = z.object({
  acceptedCount: z.int(),
  rejectedSessions: z.array(z.object({index: z.int(), message: z.string()})),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

interface ParsedBatch extends Pick<BatchResult, 'rejectedSessions'> {
  updates: SessionUpdate[];
}

export function parseSessionBatch(rows: unknown[]): ParsedBatch {
  const batch: ParsedBatch = {updates: [], rejectedSessions: []};
  rows.forEach((row, index) => {
    const {data, error} = feedSessionSchema.safeParse(row);
    if (error) {
      const messages = error.issues.map(({path, message}) =>
        formatIssue({instancePath: `/${path.join('/') || 'session'}`, message}),
      );
      batch.rejectedSessions.push({index, message: messages.join('; ')});
    } else {
      const {updatedAt, cancelled, ...fields} = data;
      batch.updates.push({
        ...fields,
        cancelled: cancelled ?? false,
        revision: Date.parse(updatedAt),
      });
    }
  });
  return batch;
}
