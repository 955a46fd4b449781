import {z} from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  deviceIdSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from './fields';
import {MAX_PASS_CODE_LENGTH} from './passCode';

export const eventInputSchema = z
  .object({name: createRequiredTextSchema(100), startsAt: instantSchema, endsAt: instantSchema})
  .refine(event => event.startsAt <= event.endsAt, {path: ['endsAt'], error: 'endBeforeStart'});
export const eventSchema = eventInputSchema.safeExtend({id: idSchema});
export type Event = z.infer<typeof eventSchema>;

export const passInputSchema = z.object({
  code: createRequiredTextSchema(MAX_PASS_CODE_LENGTH),
  eventId: idSchema,
  revokedAt: makeOptional(instantSchema),
});

export const passSchema = passInputSchema.extend({
  id: idSchema,
  status: z.enum(['unused', 'used']),
  usedAt: instantSchema.nullable(),
  usedByDeviceId: deviceIdSchema.nullable(),
  version: z.int(),
});
export type Pass = z.infer<typeof passSchema>;

export const passBatchSchema = z.object({
  /** Makes a repeat harmless. Without it, each request is a new batch. */
  id: idSchema.optional(),
  count: z.int().min(1).max(1000),
  prefix: createTextSchema(12).default(''),
});
export type PassBatch = z.infer<typeof passBatchSchema>;

const scanCountsSchema = z.object({
  admitCount: z.int(),
  alreadyUsedCount: z.int(),
  invalidCount: z.int(),
});
export type ScanCounts = z.infer<typeof scanCountsSchema>;

/** The results that one device showed for one event on one date in the operator's time zone. */
export const gateCountSchema = scanCountsSchema.extend({
  id: idSchema,
  eventId: idSchema,
  deviceId: deviceIdSchema,
  date: z.string(),
  version: z.int(),
});
export type GateCount = z.infer<typeof gateCountSchema>;

export const eventSummarySchema = z.object({
  event: eventSchema,
  passCount: z.int(),
  usedCount: z.int(),
  /** Passes that are neither used nor revoked. */
  remainingCount: z.int(),
  gates: z.array(scanCountsSchema.extend({deviceId: deviceIdSchema})),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;
