import truncate from 'lodash/truncate';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchPassesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useExportAction} from '../useExportAction';
import {useRefetchOnDownload} from '../useRefetchOnDownload';
import {AddPassesSheet} from './components/AddPassesSheet';
import {PassStatusPill} from './components/PassStatusPill';

const MAX_CODE_LENGTH = 44;

export function PassesScreen({navigation, route}: ScreenProps<'Passes'>): ReactElement {
  const {t} = useTranslation();
  const {event} = route.params;
  const search = useSearchInput();
  const query = useSearchPassesInfiniteQuery({search: search.debouncedText, eventId: event.id});
  useRefetchOnDownload('passes', query);
  const [isAdding, setIsAdding] = useState(false);
  const exportAction = useExportAction({resource: 'passes', criteria: {eventId: event.id}});
  const isEventEmpty = !search.debouncedText && query.currentData?.pages[0]?.totalCount === 0;
  return (
    <PagedListScreen
      title={t('events.passes.title')}
      search={{...search, placeholder: t('events.passes.search')}}
      query={query}
      listHeader={<AppText variant="label">{event.name}</AppText>}
      renderRow={pass => (
        <ListRow
          title={truncate(pass.code, {length: MAX_CODE_LENGTH, omission: '…'})}
          titleVariant="mono"
          trailing={<PassStatusPill pass={pass} />}
          onPress={() => navigation.navigate('PassDetail', {event, passId: pass.id})}
        />
      )}
      emptyState={
        <EmptyState
          icon="ticket-confirmation"
          title={t('events.passes.emptyTitle')}
          message={t('events.passes.emptyMessage')}
        />
      }
      actions={[
        !isEventEmpty && exportAction,
        {label: t('events.passes.addShort'), icon: 'plus', onPress: () => setIsAdding(true)},
      ]}>
      {isAdding && <AddPassesSheet eventId={event.id} onClose={() => setIsAdding(false)} />}
    </PagedListScreen>
  );
}
