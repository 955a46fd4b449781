import {z} from 'zod';
import {
  createRequiredTextSchema,
  deviceIdSchema,
  idSchema,
  instantSchema,
  makeOptional,
} from './fields';

export const eventInputSchema = z
  .object({name: createRequiredTextSchema(100), startsAt: instantSchema, endsAt: instantSchema})
  .refine(event => event.startsAt <= event.endsAt, {path: ['endsAt'], error: 'endBeforeStart'});
export const eventSchema = eventInputSchema.safeExtend({id: idSchema});
export type Event = z.infer<typeof eventSchema>;

export const passInputSchema = z.object({
  code: createRequiredTextSchema(512),
  eventId: idSchema,
  revokedAt: makeOptional(instantSchema),
});

export const passSchema = passInputSchema.extend({
  id: idSchema,
  status: z.enum(['unused', 'used']),
  usedAt: instantSchema.nullable(),
  usedByDeviceId: deviceIdSchema.nullable(),
});
export type Pass = z.infer<typeof passSchema>;
