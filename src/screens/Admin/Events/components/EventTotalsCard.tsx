import type {EventSummary} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../../../components/SummaryCard';
import {useFormatter} from '../../../../context/LocaleContext';
import {useEventSchedule} from '../../../../hooks/useEventSchedule';

const TOTALS = ['passCount', 'usedCount', 'remainingCount'] as const;

export function EventTotalsCard({summary}: {summary: EventSummary}): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormatter();
  const formatSchedule = useEventSchedule();
  return (
    <SummaryCard
      title={summary.event.name}
      detail={formatSchedule(summary.event)}
      counters={TOTALS.map(name => ({
        label: t(`events.totals.${name}`),
        value: formatCount(summary[name]),
      }))}
    />
  );
}
