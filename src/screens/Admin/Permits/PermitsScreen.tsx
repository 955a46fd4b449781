import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchPermitsInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useImportAction} from '../Import/useImportAction';
import {PermitRow} from './PermitRow';

export function PermitsScreen({navigation}: ScreenProps<'Permits'>): ReactElement {
  const {t} = useTranslation();
  const search = useSearchInput();
  const query = useSearchPermitsInfiniteQuery({search: search.debouncedText});
  const importAction = useImportAction({resource: 'permits'});
  return (
    <PagedListScreen
      title={t('admin.permits.title')}
      search={{...search, placeholder: t('admin.permits.search')}}
      query={query}
      renderRow={permit => (
        <PermitRow permit={permit} onPress={() => navigation.navigate('PermitForm', {permit})} />
      )}
      emptyState={
        <EmptyState
          icon="card-account-details"
          tone="success"
          title={t('admin.permits.emptyTitle')}
          message={t('admin.permits.emptyMessage')}
        />
      }
      actions={[
        importAction,
        {
          label: t('admin.permits.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('PermitForm', {}),
        },
      ]}
    />
  );
}
