import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useShift} from '../../../hooks/useShift';
import {joinParts} from '../../../i18n/joinParts';
import type {ChalkTimer} from '../../../services/chalk/chalkTimers';
import {DuePill} from './DuePill';

/** A mark on the result card. It never shows the positions, which would bias the recheck. */
export function ChalkMarkRow({timer, now}: {timer: ChalkTimer; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const navigation = useNavigation();
  const {currentZone} = useShift();
  const {mark, vehicle, zone, dueAt, ticketNumber} = timer;
  const title = t('chalk.chalkedAt', {time: formatRecentTime(mark.markedAt, now)});

  if (zone.id !== currentZone.id) {
    return (
      <ListRow
        icon="tire"
        tone="neutral"
        title={title}
        subtitle={joinParts([zone.name, mark.locationText])}
        trailing={<StatusPill label={t('chalk.otherZone')} tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      icon="tire"
      title={title}
      subtitle={mark.locationText}
      trailing={
        ticketNumber ? (
          <StatusPill label={t('chalk.ticketed')} tone="neutral" />
        ) : (
          <DuePill dueAt={dueAt} now={now} />
        )
      }
      onPress={() => navigation.navigate('Chalk', {vehicle})}
    />
  );
}
