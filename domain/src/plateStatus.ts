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

/** An expired record still gives the verdict Expired. An obsolete one counts as none. */
export type Phase = 'upcoming' | 'active' | 'expired' | 'obsolete';

export function getSessionPhase(session: ParkingSession, now: Date): Phase {
  const elapsedSinceEndMs = now.getTime() - Date.parse(getSessionEnd(session));
  if (session.cancelled || elapsedSinceEndMs > EXPIRED_SESSION_WINDOW_MS) {
    return 'obsolete';
  }
  if (now.getTime() < Date.parse(session.startAt)) {
    return 'upcoming';
  }
  return elapsedSinceEndMs < 0 ? 'active' : 'expired';
}

/** `today` is the date in the operator's time zone. */
export function getPermitPhase(
  {validFrom, validTo}: Pick<Permit, 'validFrom' | 'validTo'>,
  today: string,
): Phase {
  if (today < validFrom) {
    return 'upcoming';
  }
  if (today <= validTo) {
    return 'active';
  }
  return addCalendarDays(today, -EXPIRED_PERMIT_WINDOW_DAYS) <= validTo ? 'expired' : 'obsolete';
}

/** `sessions` and `permits` must already match the vehicle. */
export function evaluatePlateStatus(input: PlateStatusInput): PlateStatus {
  const {zoneId, now} = input;
  const sessions = [...input.sessions].sort(
    (a, b) => Date.parse(getSessionEnd(b)) - Date.parse(getSessionEnd(a)),
  );
  const activeSessions = sessions.filter(session => getSessionPhase(session, now) === 'active');
  const permits = input.permits
    .filter(permit => permit.zoneIds.includes(zoneId))
    .sort((a, b) => Date.parse(b.validTo) - Date.parse(a.validTo));

  function findPermit(phase: Phase): Permit | undefined {
    return permits.find(
      permit => getPermitPhase(permit, getLocalDate(now, input.timeZone)) === phase,
    );
  }

  // A session in another zone is the basis only when nothing covers this zone.
  const activePermit = findPermit('active');
  const activeSession =
    activeSessions.find(session => session.zoneId === zoneId) ??
    (activePermit ? undefined : activeSessions[0]);
  if (activeSession) {
    return {verdict: 'legal', basis: 'session', session: activeSession};
  }
  if (activePermit) {
    return {verdict: 'legal', basis: 'permit', permit: activePermit};
  }

  const expiredSession = sessions.find(session => getSessionPhase(session, now) === 'expired');
  if (expiredSession) {
    return {verdict: 'expired', basis: 'session', session: expiredSession};
  }
  const expiredPermit = findPermit('expired');
  if (expiredPermit) {
    return {verdict: 'expired', basis: 'permit', permit: expiredPermit};
  }
  return {verdict: 'unpaid', basis: 'none'};
}
