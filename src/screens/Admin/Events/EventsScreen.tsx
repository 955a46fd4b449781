import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useEventSchedule} from '../../../hooks/useEventSchedule';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchEventsInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';

export function EventsScreen({navigation}: ScreenProps<'Events'>): ReactElement {
  const {t} = useTranslation();
  const formatSchedule = useEventSchedule();
  const now = useCurrentTime(MINUTE_MS).toISOString();
  const search = useSearchInput();
  const query = useSearchEventsInfiniteQuery({search: search.debouncedText});
  return (
    <PagedListScreen
      title={t('events.title')}
      search={{...search, placeholder: t('events.search')}}
      query={query}
      renderRow={event => (
        <ListRow
          icon="calendar-star"
          tone={event.endsAt <= now ? 'neutral' : 'accent'}
          title={event.name}
          subtitle={formatSchedule(event)}
          trailing={
            event.endsAt <= now && (
              <StatusPill tone="neutral" icon="flag-checkered" label={t('events.ended')} />
            )
          }
          onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        />
      )}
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
