import type {Totals} from '@curbmark/domain/ticketStatistics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../../../components/SummaryCard';
import {useFormatter} from '../../../../context/LocaleContext';

const UNKNOWN_VALUE = '–';

interface Props {
  title: string;
  detail: string;
  totals: Totals | undefined;
}

export function TotalsCard({title, detail, totals}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatCount} = useFormatter();
  return (
    <SummaryCard
      title={title}
      detail={detail}
      counters={[
        {
          label: t('review.summary.metrics.ticketCount'),
          value: totals ? formatCount(totals.ticketCount) : UNKNOWN_VALUE,
        },
        {
          label: t('review.summary.metrics.fineAmount'),
          value: totals ? formatAmount(totals.fineAmount) : UNKNOWN_VALUE,
        },
      ]}
    />
  );
}
