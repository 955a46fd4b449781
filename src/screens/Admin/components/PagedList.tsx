import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {QueryView} from '../../../components/QueryView';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import type {ServerPage} from '../../../redux/serverPages';
import {SIZES} from '../../../theme/sizes';

export interface PagedListProps<Item> {
  /** The result of an infinite query hook whose endpoint uses CURSOR_PAGING. */
  query: {
    data?: {pages: ServerPage<Item>[]};
    error?: {code?: string; message?: string};
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  /** Returns a ListRow. */
  renderRow(item: Item): ReactElement;
  /** Scrolls with the rows. */
  listHeader?: ReactElement;
  emptyState: ReactElement;
}

/** A server list that loads its next page near the end. A failed page keeps the loaded rows. */
export function PagedList<Item extends {id: string}>({
  query,
  renderRow,
  listHeader,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {error, hasNextPage, isFetching, isFetchNextPageError} = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching && !isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  const footer = (
    <View style={styles.footer}>
      {error && (
        <AppText variant="caption" color="danger" role="alert" isCentered>
          {getFailureMessage(t, error)}
        </AppText>
      )}
      <Button
        variant="secondary"
        label={t('admin.loadMore')}
        isLoading={isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  );

  return (
    <QueryView query={{...query, error: isFetchNextPageError || isFetching ? undefined : error}}>
      {({pages}) => (
        <CardList
          items={pages.flatMap(page => page.records)}
          renderRow={renderRow}
          header={listHeader}
          footer={hasNextPage ? footer : undefined}
          emptyState={emptyState}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SIZES.smallGap, marginTop: SIZES.gap},
});
