import type {TicketSearch} from '@curbmark/domain/ticketSearch';
import {MINUTE_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useSearchInput} from '../../../hooks/useSearchInput';
import {useSearchTicketsInfiniteQuery} from '../../../redux/endpoints/reviewEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useExportAction} from '../useExportAction';
import {ActiveFilterChips} from './components/ActiveFilterChips';
import {StoredTicketRow} from './components/StoredTicketRow';
import {TicketFilterSheet} from './components/TicketFilterSheet';

export function TicketSearchScreen(): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const search = useSearchInput();
  const [filter, setFilter] = useState<TicketSearch>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const criteria = {...filter, search: search.debouncedText};
  const query = useSearchTicketsInfiniteQuery(criteria);
  const exportAction = useExportAction({resource: 'tickets', criteria});
  const hasFilter = Object.values(filter).some(Boolean);

  const emptyState = hasFilter ? (
    <EmptyState
      icon="filter-variant"
      title={t('common.noMatchesTitle')}
      message={t('review.search.noMatchesMessage')}
      action={{label: t('review.filters.clear'), onPress: () => setFilter({})}}
    />
  ) : (
    <EmptyState
      icon="receipt-text"
      title={t('review.search.emptyTitle')}
      message={t('review.search.emptyMessage')}
    />
  );

  return (
    <PagedListScreen
      title={t('review.search.title')}
      search={{...search, placeholder: t('tickets.search')}}
      query={query}
      renderRow={ticket => <StoredTicketRow ticket={ticket} now={now} />}
      listHeader={
        hasFilter ? <ActiveFilterChips filter={filter} onChange={setFilter} /> : undefined
      }
      emptyState={emptyState}
      actions={[
        {...exportAction, isDisabled: !query.currentData?.pages[0]?.records.length},
        {
          label: t('review.filters.title'),
          icon: 'filter-variant',
          onPress: () => setIsFilterSheetOpen(true),
        },
      ]}>
      {isFilterSheetOpen && (
        <TicketFilterSheet
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </PagedListScreen>
  );
}
