import {z} from 'zod';
import {countSchema, createRequiredTextSchema, dateSchema, idSchema} from './fields';
import {amountSchema} from './money';
import {vehicleSchema} from './plate';

export const violationCodeInputSchema = z.object({
  code: createRequiredTextSchema(40),
  description: createRequiredTextSchema(1000),
  fineAmount: amountSchema,
  active: z.boolean(),
});
export const violationCodeSchema = violationCodeInputSchema.extend({id: idSchema});
export type ViolationCode = z.infer<typeof violationCodeSchema>;

export const zoneInputSchema = z.object({
  name: createRequiredTextSchema(100),
  timeLimitMin: z.int().min(1).max(1440),
  feedCodes: z.array(createRequiredTextSchema(100)).max(500).default([]),
  gracePeriodMin: z.int().min(0).max(1440).default(0),
});
export const zoneSchema = zoneInputSchema.extend({id: idSchema});
export type Zone = z.infer<typeof zoneSchema>;

export const permitInputSchema = vehicleSchema
  .extend({
    zoneIds: z.array(idSchema).max(500),
    validFrom: dateSchema,
    validTo: dateSchema,
    type: createRequiredTextSchema(100),
  })
  .refine(permit => permit.validFrom <= permit.validTo, {
    path: ['validTo'],
    error: 'endBeforeStart',
  });
export const permitSchema = permitInputSchema.safeExtend({id: idSchema});
export type Permit = z.infer<typeof permitSchema>;

export const scofflawEntryInputSchema = vehicleSchema.extend({
  unpaidCount: countSchema,
  amountDue: amountSchema,
  bootEligible: z.boolean(),
});
export const scofflawEntrySchema = scofflawEntryInputSchema.extend({id: idSchema});
export type ScofflawEntry = z.infer<typeof scofflawEntrySchema>;

/** The `{resource}` segment of `/reference/{resource}/{id}`, with its list in a reference page. */
export const REFERENCE_RESOURCES = {
  'violation-codes': 'violationCodes',
  zones: 'zones',
  permits: 'permits',
  'scofflaw-entries': 'scofflawEntries',
  events: 'events',
  passes: 'passes',
} as const;
export type ReferenceResource = keyof typeof REFERENCE_RESOURCES;
export const REFERENCE_RESOURCE_NAMES = Object.keys(REFERENCE_RESOURCES) as ReferenceResource[];
