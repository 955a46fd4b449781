import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../../../context/LocaleContext';
import {useToday} from '../../../../hooks/useToday';
import {useGetTicketStatisticsQuery} from '../../../../redux/endpoints/reviewEndpoints';
import {useRefetchOnDownload} from '../../useRefetchOnDownload';
import {TotalsCard} from './TotalsCard';

export function TodayCard(): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const today = useToday();
  const query = useGetTicketStatisticsQuery({from: today, to: today});
  useRefetchOnDownload('tickets', query);
  return <TotalsCard title={t('common.today')} detail={formatDate(today)} totals={query.data} />;
}
