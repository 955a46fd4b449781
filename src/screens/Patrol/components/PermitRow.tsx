import {getPermitPhase} from '@curbmark/domain/plateStatus';
import type {Permit} from '@curbmark/domain/reference';
import {getLocalDate} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {usePlateCheckText} from '../../../components/plateCheck/usePlateCheckText';
import {PlateText} from '../../../components/PlateText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useShift} from '../../../hooks/useShift';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {joinParts} from '../../../i18n/joinParts';
import {PHASE_TONES} from './phaseTones';

interface Props {
  permit: Permit;
  now: Date;
  /** For a list that holds several vehicles. */
  isPlateShown?: boolean;
  onPress?(): void;
}

export function PermitRow({permit, now, isPlateShown, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {getPermitName, getZoneName} = usePlateCheckText(now);
  const {currentZone} = useShift();
  const phase = getPermitPhase(permit, getLocalDate(now, useTimeZone()));
  const isForOtherZone = phase === 'active' && !permit.zoneIds.includes(currentZone.id);
  const tone = isForOtherZone ? 'neutral' : PHASE_TONES[phase];
  const label = isForOtherZone ? t('patrol.permit.otherZone') : t(`patrol.phases.${phase}`);

  return (
    <ListRow
      icon="card-account-details"
      tone={tone}
      title={
        isPlateShown ? (
          <PlateText plate={permit.plate} state={permit.state} />
        ) : (
          getPermitName(permit)
        )
      }
      subtitle={joinParts([
        isPlateShown && getPermitName(permit),
        joinParts(permit.zoneIds.map(getZoneName), ', '),
        phase === 'upcoming' && t('patrol.permit.from', {date: formatDate(permit.validFrom)}),
        phase !== 'upcoming' &&
          !isForOtherZone &&
          t('patrol.permit.through', {date: formatDate(permit.validTo)}),
      ])}
      trailing={<StatusPill label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
