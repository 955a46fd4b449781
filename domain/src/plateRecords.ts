import {z} from 'zod';
import {chalkMarkSchema} from './chalk';
import {idSchema, instantSchema, makeOptional} from './fields';
import {
  parkingSessionSchema,
  spaceNumberSchema,
  staleFeedSchema,
  type ParkingSession,
} from './parkingSession';
import {vehicleSchema, type Vehicle} from './plate';
import {getSessionPhase, VERDICTS} from './plateStatus';
import {permitSchema, scofflawEntrySchema} from './reference';
import {listSimilarPlates} from './similarPlates';
import {ticketSummarySchema} from './ticket';

export const MAX_PRIOR_TICKETS = 50;

export const plateQuerySchema = vehicleSchema.extend({
  zoneId: idSchema,
  spaceNumber: makeOptional(spaceNumberSchema),
});
export type PlateQuery = z.infer<typeof plateQuerySchema>;

/** Without `zoneId` and `spaceNumber`, sessions match by plate only. */
export type PlateLookup = Vehicle & Partial<PlateQuery>;

/** What is on record for one vehicle. The server and the phone's lists give the same shape. */
export const plateRecordsSchema = z.object({
  /** The sessions that count for the vehicle, latest first. */
  sessions: z.array(parkingSessionSchema),
  /** Active sessions that do not count, but that the driver may have meant for this vehicle. */
  similarSessions: z.array(parkingSessionSchema),
  permits: z.array(permitSchema),
  scofflawEntry: scofflawEntrySchema.nullable(),
  chalkMarks: z.array(chalkMarkSchema),
  /** Latest first, voided ones included. */
  tickets: z.array(ticketSummarySchema),
  staleFeeds: z.array(staleFeedSchema),
});
export type PlateRecords = z.infer<typeof plateRecordsSchema>;

export const plateStatusResponseSchema = plateRecordsSchema.extend({
  verdict: z.enum(VERDICTS),
  similarPlates: z.array(parkingSessionSchema.pick({plate: true, state: true})),
  serverTime: instantSchema,
});
export type PlateStatusResponse = z.infer<typeof plateStatusResponseSchema>;

function matchSession(session: ParkingSession, lookup: PlateLookup): 'exact' | 'similar' | 'none' {
  if (session.plate === lookup.plate) {
    return session.state === lookup.state ? 'exact' : 'similar';
  }
  if (session.plate !== null) {
    const couldBeSameState = session.state === lookup.state || session.isStateAssumed;
    return couldBeSameState && listSimilarPlates(lookup.plate).includes(session.plate)
      ? 'similar'
      : 'none';
  }
  if (!lookup.spaceNumber || session.spaceNumber !== lookup.spaceNumber) {
    return 'none';
  }
  // Space numbers repeat across zones.
  if (session.zoneId === null) {
    return 'similar';
  }
  return session.zoneId === lookup.zoneId ? 'exact' : 'none';
}

/** Sorts `candidates`, the sessions of the plate, of similar plates and of the space, by relevance. */
export function classifySessions(
  candidates: ParkingSession[],
  lookup: PlateLookup,
  now: Date,
): Pick<PlateRecords, 'sessions' | 'similarSessions'> {
  const latestFirst = [...candidates].sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
  return {
    sessions: latestFirst.filter(
      session =>
        matchSession(session, lookup) === 'exact' && getSessionPhase(session, now) !== 'obsolete',
    ),
    similarSessions: latestFirst.filter(
      session =>
        getSessionPhase(session, now) === 'active' && matchSession(session, lookup) === 'similar',
    ),
  };
}
