import type {StoredTicket} from '@curbmark/domain/ticket';
import {REVIEW_QUEUE_SEARCH} from '@curbmark/domain/ticketSearch';
import {useSearchTicketsInfiniteQuery} from '../../../redux/endpoints/reviewEndpoints';
import type {PagedListProps} from '../components/PagedList';
import {useRefetchOnDownload} from '../useRefetchOnDownload';

interface ReviewQueue {
  query: PagedListProps<StoredTicket>['query'];
  /** Such as "3", or "50+" when more pages follow. Undefined while the queue is empty or unknown. */
  countText: string | undefined;
}

/** The flagged tickets that wait for a decision. */
export function useReviewQueue(): ReviewQueue {
  const query = useSearchTicketsInfiniteQuery(REVIEW_QUEUE_SEARCH, {
    refetchOnMountOrArgChange: true,
  });
  useRefetchOnDownload('tickets', query);
  const loadedCount = query.data?.pages.flatMap(page => page.records).length ?? 0;
  return {
    query,
    countText: loadedCount > 0 ? `${loadedCount}${query.hasNextPage ? '+' : ''}` : undefined,
  };
}
