import {countDays, MAX_STATISTICS_DAYS} from '@curbmark/domain/ticketStatistics';
import {addCalendarDays} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {DateRangeField} from '../../../components/fields/DateRangeField';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useToday} from '../../../hooks/useToday';
import {useGetTicketStatisticsQuery} from '../../../redux/endpoints/reviewEndpoints';
import {ConnectionGate} from '../components/ConnectionGate';
import {StatisticsCharts} from './charts/StatisticsCharts';

/** A number of days that ends today, or chosen dates. */
type Period = 7 | 30 | 'dates';

export function TicketStatisticsScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>(7);
  const [chosenRange, setChosenRange] = useState({from: addCalendarDays(today, -89), to: today});
  const range =
    period === 'dates' ? chosenRange : {from: addCalendarDays(today, 1 - period), to: today};
  const isRangeTooLong = countDays(range) > MAX_STATISTICS_DAYS;
  const query = useGetTicketStatisticsQuery(range, {skip: isRangeTooLong});

  return (
    <Screen header={<ScreenHeader title={t('review.summary.title')} />}>
      <ConnectionGate>
        <SegmentedField<Period>
          label={t('tickets.period')}
          isLabelHidden
          options={[
            {value: 7, label: t('review.summary.days', {days: 7})},
            {value: 30, label: t('review.summary.days', {days: 30})},
            {value: 'dates', label: t('tickets.dates'), icon: 'calendar'},
          ]}
          value={period}
          onChange={setPeriod}
        />
        {period === 'dates' && <DateRangeField range={chosenRange} onChange={setChosenRange} />}
        {isRangeTooLong ? (
          <EmptyState
            icon="calendar-alert"
            tone="warning"
            title={t('review.summary.tooLongTitle')}
            message={t('review.summary.tooLongMessage')}
          />
        ) : (
          <QueryView query={{...query, data: query.currentData}}>
            {statistics => <StatisticsCharts statistics={statistics} />}
          </QueryView>
        )}
      </ConnectionGate>
    </Screen>
  );
}
