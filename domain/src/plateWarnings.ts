import type {ParkingSession, StaleFeed} from './parkingSession';
import type {PlateRecords} from './plateRecords';
import {getSessionEnd, type PlateStatus} from './plateStatus';
import type {Zone} from './reference';
import type {TicketSummary} from './ticket';
import {addDuration, getLocalDate, MINUTE_MS} from './time';

type SimilarSessionKind = 'assumedState' | 'similarPlate' | 'unmappedSpace';

export type PlateWarning =
  | {kind: 'otherZone' | 'unmappedZone' | SimilarSessionKind; session: ParkingSession}
  | {kind: 'gracePeriod'; graceEndAt: string}
  | {kind: 'staleFeed'; feed: StaleFeed}
  | {kind: 'ticketedToday'; ticket: TicketSummary};

export interface PlateWarningInput {
  plate: string;
  records: PlateRecords;
  status: PlateStatus;
  zone: Pick<Zone, 'id' | 'gracePeriodMin'>;
  timeZone: string;
  now: Date;
}

/** Says why `session`, one of `similarSessions`, does not count for `plate`. */
export function getSimilarSessionKind(session: ParkingSession, plate: string): SimilarSessionKind {
  if (session.plate === null) {
    return 'unmappedSpace';
  }
  return session.plate === plate && session.isStateAssumed ? 'assumedState' : 'similarPlate';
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

function listPossiblePayments({plate, records}: PlateWarningInput): PlateWarning[] {
  return [
    ...records.similarSessions.map(session => ({
      kind: getSimilarSessionKind(session, plate),
      session,
    })),
    ...records.staleFeeds.map(feed => ({kind: 'staleFeed' as const, feed})),
  ];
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
