import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateRecords} from '@curbmark/domain/plateRecords';
import {getPermitPhase} from '@curbmark/domain/plateStatus';
import {getLocalDate} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {joinParts} from '../../../i18n/joinParts';
import {preventLineBreaks} from '../../../i18n/preventLineBreaks';
import {useListVehicleTimersQuery} from '../../../redux/endpoints/chalkEndpoints';
import {useListVehicleReportsQuery} from '../../../redux/endpoints/reportEndpoints';
import {ChalkMarkRow} from '../ChalkTimers/ChalkMarkRow';
import {PermitRow} from './PermitRow';
import {PriorTicketsRow} from './PriorTicketsRow';
import {SessionRow} from './SessionRow';
import {VehicleReportRow} from './VehicleReportRow';

interface Props {
  vehicle: Vehicle;
  records: PlateRecords;
  now: Date;
}

/** One row per record, then a line that names the records that the vehicle does not have. */
export function VehicleRecords({vehicle, records, now}: Props): ReactElement {
  const {t} = useTranslation();
  const {sessions, scofflawEntry} = records;
  const today = getLocalDate(now, useTimeZone());
  const permits = records.permits.filter(permit => getPermitPhase(permit, today) !== 'obsolete');
  const {data: reports = []} = useListVehicleReportsQuery(vehicle);
  const {data: chalkTimers} = useListVehicleTimersQuery(vehicle);
  const tickets = records.tickets.filter(ticket => ticket.status === 'issued');

  const rows = [
    ...reports.map(report => <VehicleReportRow key={report.id} report={report} now={now} />),
    ...sessions.map(session => <SessionRow key={session.id} session={session} now={now} />),
    ...permits.map(permit => <PermitRow key={permit.id} permit={permit} now={now} />),
    ...(chalkTimers ?? []).map(timer => <ChalkMarkRow key={timer.id} timer={timer} now={now} />),
    ...(tickets.length > 0 ? [<PriorTicketsRow key="tickets" tickets={tickets} />] : []),
  ];
  const absentRecords = joinParts([
    !scofflawEntry && t('patrol.noScofflawRecord'),
    chalkTimers?.length === 0 && t('patrol.noChalkMark'),
    tickets.length === 0 && preventLineBreaks(t('patrol.noPriorTickets')),
  ]);

  return (
    <>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      {absentRecords !== '' && (
        <AppText variant="caption" color="textMuted" isCentered>
          {absentRecords}
        </AppText>
      )}
    </>
  );
}
