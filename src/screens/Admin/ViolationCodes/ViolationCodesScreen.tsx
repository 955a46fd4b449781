import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import {useSearchInput} from '../../../hooks/useSearchInput';
import type {ScreenProps} from '../../../navigation/routes';
import {useSearchViolationCodesInfiniteQuery} from '../../../redux/endpoints/adminEndpoints';
import {PagedListScreen} from '../components/PagedListScreen';

export function ViolationCodesScreen({navigation}: ScreenProps<'ViolationCodes'>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const search = useSearchInput();
  const query = useSearchViolationCodesInfiniteQuery({search: search.debouncedText});
  return (
    <PagedListScreen
      title={t('admin.violationCodes.title')}
      search={{...search, placeholder: t('admin.violationCodes.search')}}
      query={query}
      renderRow={violationCode => (
        <ListRow
          title={violationCode.code}
          titleVariant="mono"
          subtitle={violationCode.description}
          trailing={
            <>
              <AppText variant="bodyStrong">{formatAmount(violationCode.fineAmount)}</AppText>
              {!violationCode.active && (
                <StatusPill
                  tone="neutral"
                  icon="pause-circle"
                  label={t('admin.violationCodes.inactive')}
                />
              )}
            </>
          }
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
        {
          label: t('admin.import'),
          icon: 'file-upload-outline',
          variant: 'secondary',
          onPress: () => navigation.navigate('Import', {resource: 'violation-codes'}),
        },
        {
          label: t('admin.violationCodes.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ViolationCodeForm', {}),
        },
      ]}
    />
  );
}
