import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ensureOnline, useIsOnline } from '../api/connection';
import { showErrorToast } from '../api/errors';
import { colors } from '../theme';

type PullToRefresh = { refresh: () => Promise<void>; refreshControl: ReactElement<RefreshControlProps> };

/** The spinner shows only for a refresh that the user starts, never for a background refetch. */
export function usePullToRefresh(queries: Pick<UseQueryResult, 'refetch'>[]): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refresh(): Promise<void> {
    if (!ensureOnline()) return;
    setIsRefreshing(true);
    const results = await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
    // A query without data shows its own error state.
    const failedResult = results.find((result) => result.isRefetchError);
    if (failedResult) showErrorToast(failedResult.error, refresh);
  }

  return {
    refresh,
    refreshControl: (
      <RefreshControl
        // A refetch pauses, and does not settle, if the connection drops.
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        colors={[colors.action]}
        tintColor={colors.action}
      />
    ),
  };
}
