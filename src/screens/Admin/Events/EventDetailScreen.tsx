import {SECOND_MS} from '@curbmark/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useIsScreenActive} from '../../../hooks/useIsScreenActive';
import type {ScreenProps} from '../../../navigation/routes';
import {useDeleteRecordMutation} from '../../../redux/endpoints/adminEndpoints';
import {
  useGetEventSummaryQuery,
  useListConflictsQuery,
} from '../../../redux/endpoints/eventEndpoints';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from '../components/ConnectionGate';
import {DeleteButton} from '../components/DeleteButton';
import {AddPassesSheet} from './components/AddPassesSheet';
import {EventTotalsCard} from './components/EventTotalsCard';
import {GateCounts} from './components/GateCounts';

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

export function EventDetailScreen({navigation, route}: ScreenProps<'EventDetail'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {eventId} = route.params;
  const isOnline = useAppSelector(selectIsOnline);
  const [isAdding, setIsAdding] = useState(false);
  const pollingInterval = useIsScreenActive() ? POLLING_INTERVAL_MS : 0;
  const query = useGetEventSummaryQuery(eventId, {pollingInterval});
  const {data: conflicts} = useListConflictsQuery(eventId, {pollingInterval});
  const [deleteRecord] = useDeleteRecordMutation();

  async function deleteEvent(): Promise<void> {
    await deleteRecord({resource: 'events', id: eventId}).unwrap();
    showToast({tone: 'success', text: t('admin.deleted')});
    navigation.popTo('Events');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('events.detailTitle')} />}
      actions={[
        isOnline && {label: t('events.passes.add'), icon: 'plus', onPress: () => setIsAdding(true)},
      ]}>
      <ConnectionGate>
        <QueryView query={query}>
          {summary => (
            <>
              <EventTotalsCard summary={summary} />
              <RowGroup>
                <ListRow
                  icon="ticket-confirmation"
                  title={t('events.passes.title')}
                  subtitle={t('events.passes.subtitle')}
                  onPress={() => navigation.navigate('Passes', {event: summary.event})}
                />
                <ListRow
                  icon="call-split"
                  tone={conflicts?.length ? 'warning' : 'accent'}
                  title={t('events.conflicts.title')}
                  subtitle={conflicts && t('events.conflicts.count', {count: conflicts.length})}
                  onPress={() => navigation.navigate('EventConflicts', {eventId})}
                />
                <ListRow
                  icon="pencil"
                  title={t('events.editTitle')}
                  onPress={() => navigation.navigate('EventForm', {event: summary.event})}
                />
              </RowGroup>
              <GateCounts gates={summary.gates} />
              <DeleteButton
                title={t('admin.deleteTitle', {name: summary.event.name})}
                message={t('events.deleteMessage')}
                onDelete={deleteEvent}
              />
            </>
          )}
        </QueryView>
        {isAdding && <AddPassesSheet eventId={eventId} onClose={() => setIsAdding(false)} />}
      </ConnectionGate>
    </Screen>
  );
}
