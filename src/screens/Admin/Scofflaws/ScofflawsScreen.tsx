import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchScofflawEntriesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useImportAction} from '../Import/useImportAction';
import {ScofflawRow} from './ScofflawRow';

export function ScofflawsScreen({navigation}: ScreenProps<'Scofflaws'>): ReactElement {
  const {t} = useTranslation();
  const search = useSearchInput();
  const query = useSearchScofflawEntriesInfiniteQuery({search: search.debouncedText});
  const importAction = useImportAction({resource: 'scofflaw-entries'});
  return (
    <PagedListScreen
      title={t('admin.scofflaws.title')}
      search={{...search, placeholder: t('admin.scofflaws.search')}}
      query={query}
      renderRow={entry => (
        <ScofflawRow entry={entry} onPress={() => navigation.navigate('ScofflawForm', {entry})} />
      )}
      emptyState={
        <EmptyState
          icon="alert-octagon"
          tone="danger"
          title={t('admin.scofflaws.emptyTitle')}
          message={t('admin.scofflaws.emptyMessage')}
        />
      }
      actions={[
        importAction,
        {
          label: t('admin.scofflaws.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ScofflawForm', {}),
        },
      ]}
    />
  );
}
