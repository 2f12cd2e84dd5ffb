import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import {
  listDayRecipientsInfiniteOptions,
  listDayRecipientsInfiniteQueryKey,
  listDayRecipientsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import type { RecipientPageResponse, RecipientResponse } from '../../api/generated/types.gen';
import { sortFailuresFirstPerBatch, type DayFilter } from './historyRules';

/** Half of the server's page, so that a page starting at a multiple of it covers the whole viewport. */
const WINDOW_STEP = 100;

type RecipientPages = InfiniteData<RecipientPageResponse>;

type DayRecipients = {
  /** Undefined until the first rows are available. */
  recipients: RecipientResponse[] | undefined;
  pagesQuery: UseInfiniteQueryResult<RecipientPages>;
  setFirstVisibleRecipient: (recipientId: string) => void;
};

function flattenPages({ pages }: RecipientPages): RecipientResponse[] {
  return pages.flatMap((page) => page.items);
}

function filterPages(
  data: RecipientPages | undefined,
  filter: DayFilter,
): InfiniteData<RecipientPageResponse, never> | undefined {
  const items = data ? flattenPages(data).filter(({ status }) => status === filter) : [];
  return items.length > 0 ? { pages: [{ items, nextCursor: null }], pageParams: [] } : undefined;
}

/**
 * Loads a day's rows page by page as the list scrolls. A server event refetches one page, however many
 * are loaded: near the top, the first page, which drops the others; further down, the page-sized window
 * around the viewport, whose statuses replace the loaded ones without moving any row.
 */
export function useDayRecipients(date: string, filter: DayFilter): DayRecipients {
  const queryClient = useQueryClient();
  const [windowStart, setWindowStart] = useState(0);
  const isNearTop = windowStart === 0;
  const status = filter === 'all' ? undefined : filter;
  const { queryKey, queryFn } = listDayRecipientsInfiniteOptions({ query: { date, status } });
  const unfilteredKey = listDayRecipientsInfiniteQueryKey({ query: { date } });

  const pagesQuery = useInfiniteQuery({
    queryKey,
    queryFn,
    initialPageParam: { query: { date } },
    getNextPageParam: (page: RecipientPageResponse) => (isNearTop ? null : page.nextCursor),
    enabled: isNearTop,
    // Lets a filter that was never fetched show rows at once, and offline.
    placeholderData: () => filterPages(queryClient.getQueryData<RecipientPages>(unfilteredKey), filter),
  });
  const { data, hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = pagesQuery;
  const loadedRows = useMemo(() => data && flattenPages(data), [data]);
  const isSinglePage = !data?.pages[0]?.nextCursor;

  // The window has no status filter, so it also updates the rows that no longer match the filter.
  const windowCursor = loadedRows?.[windowStart - 1]?.id;
  const { data: windowPage } = useQuery({
    ...listDayRecipientsOptions({ query: { date, cursor: windowCursor } }),
    enabled: windowCursor !== undefined,
    placeholderData: (previousPage) => (isNearTop ? undefined : previousPage),
    gcTime: 0,
  });

  const isNearEnd = (loadedRows?.length ?? 0) <= windowStart + WINDOW_STEP;
  const shouldFetchNextPage = isNearEnd && hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage]);

  const recipients = useMemo(() => {
    if (!loadedRows) return undefined;
    // Sorting a partly loaded day would move rows whenever a page arrives.
    if (isSinglePage) return sortFailuresFirstPerBatch(loadedRows);
    const windowRows = new Map(windowPage?.items.map((row) => [row.id, row]));
    return loadedRows.map((row) => windowRows.get(row.id) ?? row);
  }, [loadedRows, isSinglePage, windowPage]);

  function setFirstVisibleRecipient(recipientId: string): void {
    const index = isSinglePage ? 0 : (loadedRows?.findIndex(({ id }) => id === recipientId) ?? 0);
    setWindowStart(Math.floor(Math.max(index, 0) / WINDOW_STEP) * WINDOW_STEP);
  }

  return { recipients, pagesQuery, setFirstVisibleRecipient };
}
