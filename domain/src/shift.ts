import {z} from 'zod';
import {deviceIdSchema, idSchema, instantSchema, makeOptional} from './fields';

export const SYNC_MODES = ['live', 'returnToBase'] as const;
export type SyncMode = (typeof SYNC_MODES)[number];

export const shiftSchema = z.object({
  id: idSchema,
  officerId: idSchema,
  deviceId: deviceIdSchema,
  zoneId: idSchema,
  syncMode: z.enum(SYNC_MODES),
  startedAt: instantSchema,
  endedAt: makeOptional(instantSchema),
});
export type Shift = z.infer<typeof shiftSchema>;
