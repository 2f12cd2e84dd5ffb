import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ensureOnline } from '../api/connection';
import { colors } from '../theme';

type PullToRefresh = { refresh: () => Promise<void>; refreshControl: ReactElement<RefreshControlProps> };

/** The spinner shows only for a refresh that the user starts, never for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    if (!ensureOnline()) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    refresh,
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        colors={[colors.action]}
        tintColor={colors.action}
      />
    ),
  };
}
