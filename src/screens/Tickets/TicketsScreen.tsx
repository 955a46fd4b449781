import {addCalendarDays, getLocalDate, getStartOfDate, MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {DateRangeField, type DateRange} from '../../components/fields/DateRangeField';
import {SearchField} from '../../components/fields/SearchField';
import {SegmentedField} from '../../components/fields/SegmentedField';
import {HomeHeader} from '../../components/HomeHeader';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {TicketRow} from '../../components/tickets/TicketRow';
import {useFormatter} from '../../context/LocaleContext';
import type {TicketFilter} from '../../database/localTickets';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useShift} from '../../hooks/useShift';
import {useTimeZone} from '../../hooks/useTimeZone';
import type {TabProps} from '../../navigation/routes';
import {useGetTicketTotalsQuery, useListTicketsQuery} from '../../redux/endpoints/ticketEndpoints';
import {TicketStatusPill} from './components/TicketStatusPill';

const PAGE_SIZE = 50;

type Period = 'shift' | 'today' | 'dates';

function createDateFilter({from, to}: DateRange, timeZone: string): TicketFilter {
  return {
    issuedFrom: getStartOfDate(from, timeZone),
    issuedBefore: getStartOfDate(addCalendarDays(to, 1), timeZone),
  };
}

export function TicketsScreen({navigation}: TabProps<'Tickets'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const shift = useShift();
  const timeZone = useTimeZone();
  const now = useCurrentTime(MINUTE_MS);
  const today = getLocalDate(now, timeZone);
  const [searchText, setSearchText] = useState('');
  const [period, setPeriod] = useState<Period>('shift');
  const [range, setRange] = useState({from: addCalendarDays(today, -7), to: today});
  const [limit, setLimit] = useState(PAGE_SIZE);

  const periodFilter =
    period === 'shift'
      ? {shiftId: shift.id}
      : createDateFilter(period === 'today' ? {from: today, to: today} : range, timeZone);
  const filter = {...periodFilter, searchText};
  const query = useListTicketsQuery({filter, limit});
  const {data: totals} = useGetTicketTotalsQuery(filter);
  const subtitle = totals
    ? t('tickets.totals', {count: totals.issuedCount, amount: formatAmount(totals.totalFines)})
    : t('common.loading');

  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatchesTitle')}
      message={t('tickets.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="receipt-text"
      title={t(`tickets.emptyTitles.${period}`)}
      message={t('tickets.emptyMessage')}
    />
  );

  return (
    <Screen
      header={<HomeHeader title={t('tickets.title')} subtitle={subtitle} />}
      isScrollable={false}>
      <SearchField
        placeholder={t('tickets.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SegmentedField<Period>
        label={t('tickets.period')}
        isLabelHidden
        options={[
          {value: 'shift', label: t('shift.thisShift')},
          {value: 'today', label: t('common.today')},
          {value: 'dates', label: t('tickets.dates'), icon: 'calendar'},
        ]}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query}>
        {tickets => (
          <CardList
            header={
              period === 'dates' ? <DateRangeField range={range} onChange={setRange} /> : undefined
            }
            items={tickets}
            renderRow={ticket => (
              <TicketRow
                ticket={ticket}
                pill={<TicketStatusPill ticket={ticket} />}
                now={now}
                onPress={() => navigation.navigate('TicketDetail', {ticketId: ticket.id})}
              />
            )}
            emptyState={emptyState}
            onEndReached={() => setLimit(tickets.length + PAGE_SIZE)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
