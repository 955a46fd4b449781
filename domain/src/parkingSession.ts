import {z} from 'zod';
import {createTextSchema, idSchema, instantSchema} from './fields';

export const SESSION_SOURCES = ['permit', 'payByCell', 'payStation', 'smartMeter'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

/**
 * Makes "#007" equal "7", and "a-12" equal "A12". A hyphen between digits stays, because "1-12" and
 * "11-2" are different spaces.
 */
export function normalizeSpaceNumber(spaceNumber: string): string {
  return spaceNumber
    .toUpperCase()
    .replace(/[\s#]/g, '')
    .replace(/(?<!\d)-|-(?!\d)/g, '')
    .replace(/(?<!\d)0+(?=\d)/g, '');
}

/** May be empty. Uppercasing can lengthen text, so the length is checked again. */
export const spaceNumberSchema = createTextSchema(50).overwrite(normalizeSpaceNumber).max(50);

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

/** A feed that has made no request within its `staleAfterMin`. */
export const staleFeedSchema = z.object({
  name: z.string(),
  /** The feed's last request or, before its first, the creation of its key. */
  lastActiveAt: instantSchema,
});
export type StaleFeed = z.infer<typeof staleFeedSchema>;
