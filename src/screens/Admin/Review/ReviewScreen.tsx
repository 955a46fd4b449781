import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {StatusPill} from '../../../components/StatusPill';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import type {ScreenProps} from '../../../navigation/routes';
import {PagedListScreen} from '../components/PagedListScreen';
import {StoredTicketRow} from './components/StoredTicketRow';
import {TodayCard} from './components/TodayCard';
import {useReviewQueue} from './useReviewQueue';

export function ReviewScreen({navigation}: ScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const {query, countText} = useReviewQueue();

  const listHeader = (
    <>
      <TodayCard />
      <RowGroup>
        <ListRow
          icon="receipt-text"
          title={t('review.search.title')}
          subtitle={t('review.search.subtitle')}
          onPress={() => navigation.navigate('TicketSearch')}
        />
        <ListRow
          icon="tow-truck"
          title={t('review.reports.title')}
          subtitle={t('review.reports.subtitle')}
          onPress={() => navigation.navigate('ReportSearch')}
        />
        <ListRow
          icon="chart-bar"
          title={t('review.summary.title')}
          subtitle={t('review.summary.subtitle')}
          onPress={() => navigation.navigate('TicketStatistics')}
        />
      </RowGroup>
      <Row>
        <AppText variant="bodyStrong" role="heading">
          {t('review.queue.title')}
        </AppText>
        {countText !== undefined && <StatusPill tone="warning" label={countText} />}
      </Row>
    </>
  );

  return (
    <PagedListScreen
      title={t('review.title')}
      query={query}
      listHeader={listHeader}
      renderRow={ticket => <StoredTicketRow ticket={ticket} now={now} />}
      emptyState={
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('review.queue.emptyTitle')}
          message={t('review.queue.emptyMessage')}
        />
      }
    />
  );
}
