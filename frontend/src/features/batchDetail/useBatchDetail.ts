import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getBatchOptions, listBatchRecipientsOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { BatchResponse, RecipientResponse } from '../../api/generated/types.gen';
import { createOperationFilter } from '../../api/queryClient';
import { sortFailuresFirst } from '../batches/batchRules';

type BatchDetailQueries = {
  batchQuery: UseQueryResult<BatchResponse>;
  recipientsQuery: UseQueryResult<RecipientResponse[]>;
};

function findBatchInMonthLists(queryClient: QueryClient, batchId: string): BatchResponse | undefined {
  return queryClient
    .getQueriesData<BatchResponse[]>(createOperationFilter(['listBatches']))
    .flatMap(([, monthBatches]) => monthBatches ?? [])
    .find(({ id }) => id === batchId);
}

function hasSameCounts(recipients: readonly RecipientResponse[], batch: BatchResponse): boolean {
  return Object.entries(batch.counts).every(
    ([status, count]) => recipients.filter((recipient) => recipient.status === status).length === count,
  );
}

export function useBatchDetail(batchId: string): BatchDetailQueries {
  const queryClient = useQueryClient();
  const batchQuery = useQuery({
    ...getBatchOptions({ path: { batchId } }),
    placeholderData: () => findBatchInMonthLists(queryClient, batchId),
  });
  const batch = batchQuery.data;
  const recipientsQuery = useQuery({
    ...listBatchRecipientsOptions({ path: { batchId } }),
    select: sortFailuresFirst,
    // Every batch event invalidates this query. Its up to 1,000 rows reload only when the counts change.
    enabled: ({ state }) => !state.data || (batch !== undefined && !hasSameCounts(state.data, batch)),
  });
  return { batchQuery, recipientsQuery };
}
