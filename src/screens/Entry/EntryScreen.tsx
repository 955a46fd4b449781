import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {HomeHeader} from '../../components/HomeHeader';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useEventSchedule} from '../../hooks/useEventSchedule';
import {useToday} from '../../hooks/useToday';
import {useGetEventSelectionQuery} from '../../redux/endpoints/entryEndpoints';
import {selectCachedAt} from '../../redux/slices/syncSlice';
import type {EventSelection} from '../../services/entry/eventSelection';
import {EventOptions} from './components/EventOptions';
import {EventSheet} from './components/EventSheet';
import {Gate} from './components/Gate';
import {PassListBanner} from './components/PassListBanner';

export function EntryScreen(): ReactElement {
  const {t} = useTranslation();
  const formatSchedule = useEventSchedule();
  const query = useGetEventSelectionQuery({today: useToday()});
  const isDownloaded = useAppSelector(state => selectCachedAt(state) !== null);
  const [isChoosingEvent, setIsChoosingEvent] = useState(false);
  const event = query.data?.selectedEvent;
  const hasEvents = Object.values(query.data?.events ?? {}).flat().length > 0;

  function renderContent(selection: EventSelection): ReactElement {
    if (event) {
      return <Gate key={event.id} event={event} isPaused={isChoosingEvent} />;
    }
    if (hasEvents) {
      return <EventOptions selection={selection} />;
    }
    return isDownloaded ? (
      <EmptyState
        icon="calendar-blank"
        title={t('entry.noEventsTitle')}
        message={t('entry.noEventsMessage')}
      />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <Screen
      header={
        event ? (
          <HomeHeader
            title={event.name}
            subtitle={formatSchedule(event)}
            isConnectionShown
            titleAction={{hint: t('entry.chooseEvent'), onPress: () => setIsChoosingEvent(true)}}
          />
        ) : (
          <HomeHeader title={t('entry.title')} subtitle={t('entry.chooseEvent')} />
        )
      }>
      {(!isDownloaded || (hasEvents && !event)) && <PassListBanner />}
      <QueryView query={query}>{renderContent}</QueryView>
      {isChoosingEvent && query.data && (
        <EventSheet selection={query.data} onClose={() => setIsChoosingEvent(false)} />
      )}
    </Screen>
  );
}
