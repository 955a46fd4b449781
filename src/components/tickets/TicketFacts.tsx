import type {IssueContext, Ticket} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/LocaleContext';
import {formatCoordinates} from '../../i18n/formatCoordinates';
import {joinParts} from '../../i18n/joinParts';
import {ListRow} from '../ListRow';
import {PlateCheckEvidenceRow} from '../plateCheck/PlateCheckEvidenceRow';
import {RowGroup} from '../RowGroup';
import {ChalkEvidenceRow} from './ChalkEvidenceRow';

const VEHICLE_FIELDS = ['vin', 'registrationExpiry', 'bodyType', 'plateType'] as const;

interface Props {
  ticket: Ticket;
  origin: Omit<IssueContext, 'settings'>;
}

export function TicketFacts({ticket, origin}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {spaceNumber} = ticket;
  const vehicleName = joinParts([ticket.colour, ticket.make], ' ');
  const vehicleDetails = joinParts(
    VEHICLE_FIELDS.map(name => ticket[name] && `${t(`tickets.fields.${name}`)}: ${ticket[name]}`),
    '\n',
  );

  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={formatDateTime(ticket.issuedAt)}
        subtitle={joinParts([
          t('common.badge', {badgeNo: origin.badgeNo}),
          t('common.device', {deviceId: origin.deviceId}),
        ])}
      />
      <ListRow
        icon="map-marker"
        title={ticket.locationText}
        subtitle={joinParts([
          origin.zoneName,
          spaceNumber && t('common.space', {spaceNumber}),
          formatCoordinates(ticket),
        ])}
      />
      {vehicleName || vehicleDetails ? (
        <ListRow icon="car" title={vehicleName || t('tickets.vehicle')} subtitle={vehicleDetails} />
      ) : null}
      {ticket.plateCheck && <PlateCheckEvidenceRow evidence={ticket.plateCheck} />}
      {ticket.chalkEvidence && <ChalkEvidenceRow evidence={ticket.chalkEvidence} />}
      {ticket.notes ? (
        <ListRow icon="note-text" title={t('common.notes')} subtitle={ticket.notes} />
      ) : null}
    </RowGroup>
  );
}
