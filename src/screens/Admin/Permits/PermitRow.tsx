import {getPermitPhase} from '@curbmark/domain/plateStatus';
import type {Permit} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useToday} from '../../../hooks/useToday';
import {joinParts} from '../../../i18n/joinParts';
import {useListZonesQuery} from '../../../redux/endpoints/referenceEndpoints';

const MAX_NAMED_ZONES = 2;

const VALIDITY_PILLS = {
  upcoming: {tone: 'accent', icon: 'clock-outline'},
  active: {tone: 'success', icon: 'check-circle'},
  expired: {tone: 'neutral', icon: 'calendar-remove'},
} as const;

interface Props {
  permit: Omit<Permit, 'id'>;
  onPress?(): void;
}

export function PermitRow({permit, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const phase = getPermitPhase(permit, useToday());
  const validity = phase === 'obsolete' ? 'expired' : phase;
  const {data: zones} = useListZonesQuery();
  const zoneNames = zones?.filter(({id}) => permit.zoneIds.includes(id)).map(({name}) => name);
  const zoneText =
    zoneNames && (zoneNames.length === 0 || zoneNames.length > MAX_NAMED_ZONES)
      ? t('admin.permits.zoneCount', {count: zoneNames.length})
      : zoneNames?.join(', ');
  const date = formatDate(validity === 'upcoming' ? permit.validFrom : permit.validTo);
  return (
    <ListRow
      title={<PlateText plate={permit.plate} state={permit.state} />}
      subtitle={`${joinParts([permit.type, zoneText])}\n${t(`admin.permits.dates.${validity}`, {date})}`}
      trailing={
        <StatusPill
          {...VALIDITY_PILLS[validity]}
          label={t(`admin.permits.validities.${validity}`)}
        />
      }
      onPress={onPress}
    />
  );
}
