import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {useSearchInput} from '../../../hooks/useSearchInput';
import {joinParts} from '../../../i18n/joinParts';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchZonesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';

export function ZonesScreen({navigation}: ScreenProps<'Zones'>): ReactElement {
  const {t} = useTranslation();
  const search = useSearchInput();
  const query = useSearchZonesInfiniteQuery({search: search.debouncedText});
  return (
    <PagedListScreen
      title={t('admin.zones.title')}
      search={{...search, placeholder: t('admin.zones.search')}}
      query={query}
      renderRow={zone => (
        <ListRow
          icon="map-marker-radius"
          title={zone.name}
          subtitle={joinParts([
            t('admin.zones.limit', {minutes: zone.timeLimitMin}),
            zone.feedCodes.length > 0 &&
              t('admin.zones.feedCodeCount', {count: zone.feedCodes.length}),
          ])}
          onPress={() => navigation.navigate('ZoneForm', {zone})}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-marker-radius"
          title={t('admin.zones.emptyTitle')}
          message={t('admin.zones.emptyMessage')}
        />
      }
      actions={[
        {
          label: t('admin.zones.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ZoneForm', {}),
        },
      ]}
    />
  );
}
