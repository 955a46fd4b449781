import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useFormatter} from '../../../context/LocaleContext';
import {joinParts} from '../../../i18n/joinParts';
import type {CompletedRecheck} from '../../../services/chalk/chalkService';

export function RecheckBanner({recheck}: {recheck: CompletedRecheck}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatRecentTime} = useFormatter();
  const {result, timer, observation} = recheck;

  if (result.kind === 'moved') {
    return (
      <Banner
        tone="success"
        icon="car-arrow-right"
        title={t('chalk.movedTitle')}
        message={t('chalk.movedMessage')}
      />
    );
  }

  const now = new Date(observation.observedAt);
  const duration = formatDuration(result.elapsedMin * MINUTE_MS);
  if (result.kind === 'withinLimit') {
    return (
      <Banner
        tone="accent"
        icon="timer-sand"
        title={t('chalk.withinLimitTitle')}
        message={t('chalk.withinLimitMessage', {
          duration,
          time: formatRecentTime(timer.dueAt, now),
        })}
      />
    );
  }

  const details = joinParts([
    t('patrol.timeLimit', {minutes: timer.zone.timeLimitMin}),
    timer.mark.locationText,
    formatRecentTime(timer.mark.markedAt, now),
  ]);
  const ticketNote = timer.ticketNumber && t('chalk.alreadyTicketed', {number: timer.ticketNumber});
  return (
    <Banner
      tone="danger"
      icon="timer-alert"
      title={t('chalk.notMoved', {duration})}
      message={joinParts([details, ticketNote], '\n')}
    />
  );
}
