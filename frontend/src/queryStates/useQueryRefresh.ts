import type { UseQueryResult } from '@tanstack/react-query';

import { usePullToRefresh, type PullToRefresh } from './usePullToRefresh';

/** A query without data shows its own error state, so only the failure of one with data is a toast. */
export function useQueryRefresh(queries: Pick<UseQueryResult, 'data' | 'refetch'>[]): PullToRefresh {
  return usePullToRefresh(() =>
    Promise.all(queries.map((query) => query.refetch({ throwOnError: query.data !== undefined }))),
  );
}
