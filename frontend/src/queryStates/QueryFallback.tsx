import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '../api/connection';
import { getErrorMessage } from '../api/errors';
import { ErrorState, SkeletonList } from '../components';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'>;
  skeletonRowCount: number;
  onRetry: () => void;
};

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeletonRowCount, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) return <ErrorState isOffline onRetry={onRetry} />;
  if (query.error && !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={onRetry} />;
  }
  return <SkeletonList rowCount={skeletonRowCount} />;
}
