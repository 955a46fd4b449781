import {parseCents} from '@curbmark/domain/money';
import type {TicketStatistics} from '@curbmark/domain/ticketStatistics';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {EmptyState} from '../../../../components/EmptyState';
import {SegmentedField} from '../../../../components/fields/SegmentedField';
import {useFormatter} from '../../../../context/LocaleContext';
import {joinParts} from '../../../../i18n/joinParts';
import {TotalsCard} from '../components/TotalsCard';
import {BreakdownChart} from './BreakdownChart';
import {DailyChart} from './DailyChart';
import {LabelledBar} from './LabelledBar';
import {METRICS, type Metric} from './metrics';

export function StatisticsCharts({statistics}: {statistics: TicketStatistics}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const [metric, setMetric] = useState<Metric>('ticketCount');

  if (statistics.ticketCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('tickets.emptyTitles.dates')}
        message={t('review.summary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <TotalsCard
        title={t('review.summary.totals')}
        detail={t('review.summary.withoutVoided')}
        totals={statistics}
      />
      <Card>
        <LabelledBar
          label={t('review.summary.paid')}
          valueText={formatAmount(statistics.paidAmount)}
          value={parseCents(statistics.paidAmount)}
          maxValue={parseCents(statistics.fineAmount)}
          color="success"
        />
      </Card>
      <SegmentedField<Metric>
        label={t('review.summary.metric')}
        isLabelHidden
        options={METRICS.map(value => ({value, label: t(`review.summary.metrics.${value}`)}))}
        value={metric}
        onChange={setMetric}
      />
      <DailyChart days={statistics.byDay} metric={metric} />
      <BreakdownChart
        title={t('review.summary.byViolation')}
        metric={metric}
        groups={statistics.byViolation.map(({code, description, ...totals}) => ({
          ...totals,
          id: code,
          label: joinParts([code, description], ' '),
        }))}
      />
      <BreakdownChart
        title={t('review.summary.byOfficer')}
        metric={metric}
        groups={statistics.byOfficer.map(({officerId, name, ...totals}) => ({
          ...totals,
          id: officerId,
          label: name,
        }))}
      />
    </>
  );
}
