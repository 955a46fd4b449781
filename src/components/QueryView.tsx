import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getFailureMessage} from '../i18n/getFailureMessage';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './ListSkeleton';

interface Props<Data> {
  query: {
    data?: Data;
    error?: {code?: string; message?: string};
    isFetching: boolean;
    refetch(): unknown;
  };
  children(data: Data): ReactNode;
}

/** Shows the loading and error states of an RTK Query result. */
export function QueryView<Data>({query, children}: Props<Data>): ReactNode {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.loadFailed')}
        message={getFailureMessage(t, query.error)}
        action={{label: t('common.tryAgain'), onPress: query.refetch, isLoading: query.isFetching}}
      />
    );
  }
  return query.data === undefined ? <ListSkeleton /> : children(query.data);
}
