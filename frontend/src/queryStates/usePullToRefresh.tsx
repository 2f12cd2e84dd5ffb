import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { ensureOnline, useIsOnline } from '../api/connection';
import { showErrorToast } from '../api/errors';
import { colors } from '../theme';

export type PullToRefresh = {
  refresh: () => Promise<void>;
  refreshControl: ReactElement<RefreshControlProps>;
};

/** Shows a spinner only for a refresh that the user starts, and a toast if `refetch` rejects. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function refresh(): Promise<void> {
    if (!ensureOnline()) return;
    setIsRefreshing(true);
    await refetch().catch((error: unknown) => showErrorToast(error, refresh));
    setIsRefreshing(false);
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
