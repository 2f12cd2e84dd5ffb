import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

import { isRetryableError, isServerUnreachableError, isTimeoutError, showErrorToast } from './errors';
import { getAcademyQueryKey } from './generated/@tanstack/react-query.gen';
import type * as sdk from './generated/sdk.gen';

export type OperationName = keyof typeof sdk;

export const BATCH_OPERATIONS: OperationName[] = [
  'listBatches',
  'getBatch',
  'listBatchRecipients',
  'listDayRecipients',
];

const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

/** A generated query key is `[{ _id: operationName, ...parameters }]`. */
export function getOperationName(queryKey: QueryKey): OperationName | undefined {
  return (queryKey[0] as { _id?: OperationName } | undefined)?._id;
}

export function createOperationFilter(operationNames: OperationName[]): QueryFilters {
  return { predicate: ({ queryKey }) => operationNames.some((name) => name === getOperationName(queryKey)) };
}

export function invalidateOperations(
  queryClient: QueryClient,
  operationNames: OperationName[],
): Promise<void> {
  return queryClient.invalidateQueries(createOperationFilter(operationNames));
}

export function invalidateBatchQueries(queryClient: QueryClient): Promise<void> {
  return invalidateOperations(queryClient, BATCH_OPERATIONS);
}

/** The academy query is also the reachability check: see `useAcademySync`. */
export function checkServerReachability(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ queryKey: getAcademyQueryKey() }, { cancelRefetch: false });
}

export function createQueryClient(): QueryClient {
  function handleRequestError(error: Error): void {
    if (isServerUnreachableError(error)) {
      checkServerReachability(queryClient);
    }
  }

  function retryFailedQueries(): void {
    void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (getOperationName(query.queryKey) === 'getAcademy') {
          return;
        }
        handleRequestError(error);
        if (isTimeoutError(error) && query.isActive()) {
          showErrorToast(error, retryFailedQueries);
        }
      },
    }),
    mutationCache: new MutationCache({ onError: handleRequestError }),
    defaultOptions: {
      queries: {
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        // A timeout has already taken 15 s, so the user decides whether to retry it.
        retry: (failureCount, error) =>
          failureCount === 0 && isRetryableError(error) && !isTimeoutError(error),
        retryDelay: 500,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // The default mode would queue a write while offline and send it later without the user's confirmation.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
