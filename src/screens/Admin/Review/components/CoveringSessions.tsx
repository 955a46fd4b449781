import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {Ticket} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {StatusPill} from '../../../../components/StatusPill';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';
import {useListZonesQuery} from '../../../../redux/endpoints/referenceEndpoints';

interface Props {
  sessions: ParkingSession[];
  ticket: Ticket;
}

/** The sessions that were active when the ticket was issued, whenever they reached the server. */
export function CoveringSessions({sessions, ticket}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {data: zones = []} = useListZonesQuery();
  const issuedAt = new Date(ticket.issuedAt);
  return (
    <RowGroup title={t('review.coveringSessions')}>
      {sessions.map(
        ({id, source, startAt, endAt, zoneId, zoneCode, spaceNumber, isStateAssumed}) => (
          <ListRow
            key={id}
            icon="timer-check"
            tone="success"
            title={t(`patrol.sources.${source}`)}
            subtitle={joinParts([
              t(endAt ? 'patrol.session.period' : 'patrol.session.openPeriod', {
                start: formatRecentTime(startAt, issuedAt),
                end: endAt && formatRecentTime(endAt, issuedAt),
              }),
              zones.find(zone => zone.id === zoneId)?.name ??
                t('patrol.session.zoneCode', {zoneCode}),
              spaceNumber && t('common.space', {spaceNumber}),
              isStateAssumed && t('patrol.session.noState'),
            ])}
            trailing={
              zoneId !== null &&
              zoneId !== ticket.zoneId && (
                <StatusPill tone="warning" icon="map-marker-alert" label={t('review.otherZone')} />
              )
            }
          />
        ),
      )}
    </RowGroup>
  );
}
