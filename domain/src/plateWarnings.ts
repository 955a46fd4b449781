import type {ParkingSession, StaleFeed} from './parkingSession';
import type {PlateRecords} from './plateRecords';
import {getSessionEnd, getSessionPhase, type PlateStatus} from './plateStatus';
import type {Zone} from './reference';
import type {TicketSummary} from './ticket';
import {addDuration, getLocalDate, MINUTE_MS} from './time';

interface SimilarPayment {
  /** Why `session` does not count for the vehicle. */
  kind: 'assumedState' | 'similarPlate' | 'unmappedSpace';
  session: ParkingSession;
}

export type PlateWarning =
  | SimilarPayment
  | {kind: 'otherZone' | 'unmappedZone'; session: ParkingSession}
  | {kind: 'gracePeriod'; graceEndAt: string}
  | {kind: 'staleFeed'; feeds: StaleFeed[]}
  | {kind: 'ticketedToday'; ticket: TicketSummary};

export interface PlateWarningInput {
  plate: string;
  records: PlateRecords;
  status: PlateStatus;
  zone: Pick<Zone, 'id' | 'gracePeriodMin'>;
  timeZone: string;
  now: Date;
}

function getSimilarityKind(session: ParkingSession, plate: string): SimilarPayment['kind'] {
  if (session.plate === null) {
    return 'unmappedSpace';
  }
  return session.plate === plate && session.isStateAssumed ? 'assumedState' : 'similarPlate';
}

export function listSimilarPayments(
  records: PlateRecords,
  plate: string,
  now: Date,
): SimilarPayment[] {
  return records.similarSessions
    .filter(session => getSessionPhase(session, now) === 'active')
    .map(session => ({kind: getSimilarityKind(session, plate), session}));
}

function listSessionWarnings({status, zone, now}: PlateWarningInput): PlateWarning[] {
  if (status.basis !== 'session') {
    return [];
  }
  const {session, verdict} = status;
  if (verdict === 'expired') {
    const graceEndAt = addDuration(getSessionEnd(session), zone.gracePeriodMin * MINUTE_MS);
    return now.toISOString() < graceEndAt ? [{kind: 'gracePeriod', graceEndAt}] : [];
  }
  if (session.zoneId === zone.id) {
    return [];
  }
  return [{kind: session.zoneId === null ? 'unmappedZone' : 'otherZone', session}];
}

function listPossiblePayments({plate, records, now}: PlateWarningInput): PlateWarning[] {
  const payments = listSimilarPayments(records, plate, now);
  const feeds = records.staleFeeds;
  return feeds.length > 0 ? [...payments, {kind: 'staleFeed', feeds}] : payments;
}

/** Warnings inform the officer; none changes `status`. */
export function listPlateWarnings(input: PlateWarningInput): PlateWarning[] {
  const {records, status, timeZone, now} = input;
  const ticket = records.tickets.find(candidate => candidate.status === 'issued');
  const isTicketedToday =
    ticket && getLocalDate(ticket.issuedAt, timeZone) === getLocalDate(now, timeZone);
  return [
    ...listSessionWarnings(input),
    ...(status.verdict === 'legal' ? [] : listPossiblePayments(input)),
    ...(isTicketedToday ? [{kind: 'ticketedToday' as const, ticket}] : []),
  ];
}
