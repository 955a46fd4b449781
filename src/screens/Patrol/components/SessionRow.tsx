import type {ParkingSession} from '@curbmark/domain/parkingSession';
import {getSessionEnd, getSessionPhase} from '@curbmark/domain/plateStatus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {usePlateCheckText} from '../../../components/plateCheck/usePlateCheckText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useShift} from '../../../hooks/useShift';
import {joinParts} from '../../../i18n/joinParts';
import {PHASE_TONES} from './phaseTones';

const SOURCE_ICONS = {
  permit: 'card-account-details',
  payByCell: 'cellphone-check',
  payStation: 'cash-register',
  smartMeter: 'timer-outline',
} as const;

export function SessionRow({session, now}: {session: ParkingSession; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {describeSessionZone} = usePlateCheckText(now);
  const {currentZone} = useShift();
  const {source, spaceNumber} = session;
  const phase = getSessionPhase(session, now);
  const isOpenEnded = session.endAt === null && phase !== 'expired';

  return (
    <ListRow
      icon={SOURCE_ICONS[source]}
      tone={PHASE_TONES[phase]}
      title={t(`patrol.sources.${source}`)}
      subtitle={joinParts([
        t(isOpenEnded ? 'patrol.session.openPeriod' : 'patrol.session.period', {
          start: formatRecentTime(session.startAt, now),
          end: formatRecentTime(getSessionEnd(session), now),
        }),
        session.zoneId !== currentZone.id && describeSessionZone(session),
        spaceNumber && t('common.space', {spaceNumber}),
        session.isStateAssumed && t('patrol.session.noState'),
      ])}
      trailing={<StatusPill label={t(`patrol.phases.${phase}`)} tone={PHASE_TONES[phase]} />}
    />
  );
}
