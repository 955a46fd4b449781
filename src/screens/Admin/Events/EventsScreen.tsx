import type {Event} from '@curbmark/domain/event';
import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {useFormatter} from '../../../context/LocaleContext';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useEventSchedule} from '../../../hooks/useEventSchedule';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchEventsInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';

export function EventsScreen({navigation}: ScreenProps<'Events'>): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const formatSchedule = useEventSchedule();
  const now = useCurrentTime(MINUTE_MS).toISOString();
  const search = useSearchInput();
  const query = useSearchEventsInfiniteQuery({search: search.debouncedText});

  function renderEvent(event: Event): ReactElement {
    const hasEnded = event.endsAt <= now;
    return (
      <ListRow
        icon={hasEnded ? 'flag-checkered' : 'calendar-star'}
        tone={hasEnded ? 'neutral' : 'accent'}
        title={event.name}
        subtitle={
          hasEnded ? t('events.ended', {time: formatDateTime(event.endsAt)}) : formatSchedule(event)
        }
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      />
    );
  }

  return (
    <PagedListScreen
      title={t('events.title')}
      search={{...search, placeholder: t('events.search')}}
      query={query}
      renderRow={renderEvent}
      emptyState={
        <EmptyState
          icon="calendar-star"
          title={t('entry.noEventsTitle')}
          message={t('events.emptyMessage')}
        />
      }
      actions={[
        {label: t('events.add'), icon: 'plus', onPress: () => navigation.navigate('EventForm', {})},
      ]}
    />
  );
}
