/** One page of a server list. */
export interface ServerPage<Item> {
  records: Item[];
  /** Null on the last page. */
  cursor: string | null;
  totalCount?: number;
}

/** The `infiniteQueryOptions` of an endpoint that returns ServerPages. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: ServerPage<unknown>): string | null => lastPage.cursor,
};
