import type {ParkingSession} from '@curbmark/domain/parkingSession';
import {getSessionEnd, type PlateStatus} from '@curbmark/domain/plateStatus';
import type {Permit} from '@curbmark/domain/reference';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {useShift} from '../../hooks/useShift';
import {joinParts} from '../../i18n/joinParts';
import {preventLineBreaks} from '../../i18n/preventLineBreaks';
import {useListZonesQuery} from '../../redux/endpoints/referenceEndpoints';

interface PlateCheckText {
  /** Undefined for a zone that has been deleted. */
  getZoneName(zoneId: string | null): string | undefined;
  /** The zone's name, or the feed's code while no zone lists it. */
  describeSessionZone(session: ParkingSession): string;
  /** Pay-by-cell until 2:00 PM */
  describeActiveSession(session: ParkingSession): string;
  /** Resident permit */
  getPermitName(permit: Permit): string;
  /** The reason for the verdict, with a countdown. */
  describeStatus(status: PlateStatus): string;
}

export function usePlateCheckText(now: Date): PlateCheckText {
  const {t} = useTranslation();
  const {formatDate, formatDuration, formatRecentTime} = useFormatter();
  const {currentZone} = useShift();
  const {data: zones = [currentZone]} = useListZonesQuery();

  function getZoneName(zoneId: string | null): string | undefined {
    return zones.find(zone => zone.id === zoneId)?.name;
  }

  function getPermitName({type}: Permit): string {
    // `type` is free text, and an operator may have put the word in it.
    return /permit|permiso/i.test(type) ? type : t('patrol.permit.name', {type});
  }

  function describeActiveSession({source, startAt, endAt}: ParkingSession): string {
    return t(endAt ? 'patrol.session.until' : 'patrol.session.runningSince', {
      source: t(`patrol.sources.${source}`),
      time: preventLineBreaks(formatRecentTime(endAt ?? startAt, now)),
    });
  }

  function describeTimeLeft(endAt: string): string {
    const remainingMin = Math.ceil((Date.parse(endAt) - now.getTime()) / MINUTE_MS);
    const duration = formatDuration(remainingMin * MINUTE_MS);
    return preventLineBreaks(t('patrol.session.timeLeft', {duration}));
  }

  function describeEndedSession(session: ParkingSession): string {
    const elapsedMs = now.getTime() - Date.parse(getSessionEnd(session));
    return t(elapsedMs < MINUTE_MS ? 'patrol.session.justEnded' : 'patrol.session.endedAgo', {
      source: t(`patrol.sources.${session.source}`),
      duration: formatDuration(elapsedMs),
    });
  }

  function describeStatus(status: PlateStatus): string {
    if (status.basis === 'none') {
      return t('patrol.nothingPaid', {zone: currentZone.name});
    }
    if (status.basis === 'permit') {
      return t(
        status.verdict === 'legal' ? 'patrol.permit.validThrough' : 'patrol.permit.endedOn',
        {
          name: getPermitName(status.permit),
          date: preventLineBreaks(formatDate(status.permit.validTo)),
        },
      );
    }
    const {session} = status;
    return status.verdict === 'legal'
      ? joinParts([
          describeActiveSession(session),
          session.endAt && describeTimeLeft(session.endAt),
        ])
      : describeEndedSession(session);
  }

  return {
    getZoneName,
    getPermitName,
    describeActiveSession,
    describeStatus,
    describeSessionZone: ({zoneId, zoneCode}) =>
      getZoneName(zoneId) ??
      t(zoneCode ? 'patrol.session.zoneCode' : 'patrol.session.noZone', {zoneCode}),
  };
}
