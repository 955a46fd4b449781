import truncate from 'lodash/truncate';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchPassesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {AddPassesSheet} from './components/AddPassesSheet';
import {PassStatusPill} from './components/PassStatusPill';

export function PassesScreen({navigation, route}: ScreenProps<'Passes'>): ReactElement {
  const {t} = useTranslation();
  const {event} = route.params;
  const search = useSearchInput();
  const query = useSearchPassesInfiniteQuery({search: search.debouncedText, eventId: event.id});
  const [isAdding, setIsAdding] = useState(false);
  return (
    <PagedListScreen
      title={t('events.passes.title')}
      search={{...search, placeholder: t('events.passes.search')}}
      query={query}
      renderRow={pass => (
        <ListRow
          title={truncate(pass.code, {length: 44})}
          titleVariant="mono"
          trailing={<PassStatusPill pass={pass} />}
          onPress={() => navigation.navigate('PassDetail', {event, passId: pass.id})}
        />
      )}
      emptyState={
        <EmptyState
          icon="ticket-confirmation"
          title={t('events.passes.emptyTitle')}
          message={t('events.passes.emptyMessage', {name: event.name})}
        />
      }
      actions={[{label: t('events.passes.add'), icon: 'plus', onPress: () => setIsAdding(true)}]}>
      {isAdding && <AddPassesSheet eventId={event.id} onClose={() => setIsAdding(false)} />}
    </PagedListScreen>
  );
}
