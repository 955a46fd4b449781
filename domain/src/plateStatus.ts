import {z} from 'zod';
import {instantSchema, makeOptional} from './fields';
import {SESSION_SOURCES, type ParkingSession} from './parkingSession';
import type {Permit} from './reference';
import {addCalendarDays, addDuration, DAY_MS, getLocalDate, HOUR_MS} from './time';

export const VERDICTS = ['legal', 'expired', 'unpaid'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const RUNNING_SESSION_LIMIT_MS = DAY_MS;
export const EXPIRED_SESSION_WINDOW_MS = 12 * HOUR_MS;
const EXPIRED_PERMIT_WINDOW_DAYS = 30;

/** The plate check that the officer saw before issuing a ticket. */
export const plateCheckEvidenceSchema = z.object({
  verdict: z.enum(VERDICTS),
  checkedAt: instantSchema,
  /** The time of the downloaded data. Null when the server confirmed the verdict. */
  cachedAt: makeOptional(instantSchema),
  sessionSource: makeOptional(z.enum(SESSION_SOURCES)),
  sessionEndAt: makeOptional(instantSchema),
});
export type PlateCheckEvidence = z.infer<typeof plateCheckEvidenceSchema>;

export type PlateStatus =
  | {verdict: 'legal' | 'expired'; basis: 'session'; session: ParkingSession}
  | {verdict: 'legal' | 'expired'; basis: 'permit'; permit: Permit}
  | {verdict: 'unpaid'; basis: 'none'};

export interface PlateStatusInput {
  sessions: ParkingSession[];
  permits: Permit[];
  zoneId: string;
  timeZone: string;
  now: Date;
}

export function getSessionEnd(session: ParkingSession): string {
  return session.endAt ?? addDuration(session.startAt, RUNNING_SESSION_LIMIT_MS);
}

/** `sessions` and `permits` must already match the vehicle. */
export function evaluatePlateStatus(input: PlateStatusInput): PlateStatus {
  const now = input.now.toISOString();
  const today = getLocalDate(now, input.timeZone);
  const [session] = input.sessions
    .filter(({cancelled, startAt}) => !cancelled && startAt <= now)
    .sort((a, b) => Date.parse(getSessionEnd(b)) - Date.parse(getSessionEnd(a)));
  const [permit] = input.permits
    .filter(({zoneIds, validFrom}) => zoneIds.includes(input.zoneId) && validFrom <= today)
    .sort((a, b) => Date.parse(b.validTo) - Date.parse(a.validTo));

  if (session && now < getSessionEnd(session)) {
    return {verdict: 'legal', basis: 'session', session};
  }
  if (permit && today <= permit.validTo) {
    return {verdict: 'legal', basis: 'permit', permit};
  }
  if (session && addDuration(now, -EXPIRED_SESSION_WINDOW_MS) <= getSessionEnd(session)) {
    return {verdict: 'expired', basis: 'session', session};
  }
  if (permit && addCalendarDays(today, -EXPIRED_PERMIT_WINDOW_DAYS) <= permit.validTo) {
    return {verdict: 'expired', basis: 'permit', permit};
  }
  return {verdict: 'unpaid', basis: 'none'};
}
