import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';

export function DuePill({dueAt, now}: {dueAt: string; now: Date}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const remainingMin = Math.ceil((Date.parse(dueAt) - now.getTime()) / MINUTE_MS);
  return remainingMin > 0 ? (
    <StatusPill
      label={t('chalk.dueIn', {duration: formatDuration(remainingMin * MINUTE_MS)})}
      tone="accent"
    />
  ) : (
    <StatusPill label={t('chalk.dueNow')} tone="danger" />
  );
}
