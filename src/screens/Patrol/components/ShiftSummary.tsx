import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../../components/SummaryCard';
import {useFormatter} from '../../../context/LocaleContext';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useShift} from '../../../hooks/useShift';
import {useGetShiftCountersQuery} from '../../../redux/endpoints/shiftEndpoints';

const COUNTER_NAMES = ['checkCount', 'ticketCount', 'chalkCount', 'reportCount'] as const;

export function ShiftSummary(): ReactElement {
  const {t} = useTranslation();
  const {formatCount, formatRecentTime} = useFormatter();
  const shift = useShift();
  const now = useCurrentTime(MINUTE_MS);
  const {data: counters} = useGetShiftCountersQuery(shift.id);
  return (
    <SummaryCard
      title={t('shift.thisShift')}
      detail={t('shift.since', {time: formatRecentTime(shift.startedAt, now)})}
      counters={COUNTER_NAMES.map(name => ({
        label: t(`shift.counters.${name}`),
        value: counters ? formatCount(counters[name]) : '–',
      }))}
    />
  );
}
