import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

export const SESSION_SOURCES = ['permit', 'payByCell', 'payStation', 'smartMeter'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const parkingSessionSchema = z.object({
  id: idSchema,
  plate: z.string().nullable(),
  state: z.string().nullable(),
  isStateAssumed: z.boolean(),
  spaceNumber: z.string().nullable(),
  /** Null while no zone lists `zoneCode` in its `feedCodes`. */
  zoneId: idSchema.nullable(),
  zoneCode: z.string(),
  source: z.enum(SESSION_SOURCES),
  startAt: instantSchema,
  /** Null while the session is running. */
  endAt: instantSchema.nullable(),
  cancelled: z.boolean(),
});
export type ParkingSession = z.infer<typeof parkingSessionSchema>;
