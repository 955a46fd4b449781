import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchViolationCodesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';
import {useImportAction} from '../Import/useImportAction';
import {ViolationCodeRow} from './ViolationCodeRow';

export function ViolationCodesScreen({navigation}: ScreenProps<'ViolationCodes'>): ReactElement {
  const {t} = useTranslation();
  const search = useSearchInput();
  const query = useSearchViolationCodesInfiniteQuery({search: search.debouncedText});
  const importAction = useImportAction({resource: 'violation-codes'});
  return (
    <PagedListScreen
      title={t('admin.violationCodes.title')}
      search={{...search, placeholder: t('admin.violationCodes.search')}}
      query={query}
      renderRow={violationCode => (
        <ViolationCodeRow
          violationCode={violationCode}
          onPress={() => navigation.navigate('ViolationCodeForm', {violationCode})}
        />
      )}
      emptyState={
        <EmptyState
          icon="gavel"
          title={t('admin.violationCodes.emptyTitle')}
          message={t('admin.violationCodes.emptyMessage')}
        />
      }
      actions={[
        importAction,
        {
          label: t('admin.violationCodes.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ViolationCodeForm', {}),
        },
      ]}
    />
  );
}
