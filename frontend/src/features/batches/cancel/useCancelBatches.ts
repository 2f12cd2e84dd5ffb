import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ensureOnline } from '../../../api/connection';
import { showErrorToast } from '../../../api/errors';
import { cancelBatchesMutation, getBatchQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import type { BatchResponse, BulkCancelResponse } from '../../../api/generated/types.gen';
import { createOperationFilter, invalidateBatchQueries } from '../../../api/queryClient';
import { confirmAction, showToast, useModal, type ModalProps } from '../../../components';
import { getFirstLine, sumRecipientCounts } from '../batchRules';

export type CancelSummaryProps = ModalProps & { result: BulkCancelResponse | undefined };

type CancelBatches = {
  confirmCancel: (batches: readonly BatchResponse[]) => Promise<void>;
  isCancelling: boolean;
  summaryProps: CancelSummaryProps;
};

/** Updates the cache from the response, in case the connection drops before the refetch. */
function storeBatches(queryClient: QueryClient, batches: BatchResponse[]): void {
  const batchesById = new Map(batches.map((batch) => [batch.id, batch]));
  queryClient.setQueriesData<BatchResponse[]>(createOperationFilter(['listBatches']), (monthBatches) =>
    monthBatches?.some(({ id }) => batchesById.has(id))
      ? monthBatches.map((batch) => batchesById.get(batch.id) ?? batch)
      : undefined,
  );
  for (const batch of batches) {
    queryClient.setQueryData(getBatchQueryKey({ path: { batchId: batch.id } }), batch);
  }
}

/** `onFinished` runs after a successful response, whether the batches were cancelled or skipped. */
export function useCancelBatches(onFinished?: () => void): CancelBatches {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const summary = useModal();
  const { mutate, isPending, data } = useMutation({
    ...cancelBatchesMutation(),
    onSuccess: ({ cancelled, skipped }) => {
      storeBatches(queryClient, [...cancelled, ...skipped]);
      onFinished?.();
      if (skipped.length > 0) {
        summary.open();
      } else {
        showToast({ kind: 'success', message: t('schedule.cancel.done', { count: cancelled.length }) });
      }
    },
    // A retry is idempotent: the server counts a batch that it cancelled earlier as cancelled.
    onError: (error, request): void => showErrorToast(error, () => mutate(request)),
    onSettled: () => void invalidateBatchQueries(queryClient),
  });

  async function confirmCancel(batches: readonly BatchResponse[]): Promise<void> {
    if (isPending || !ensureOnline()) return;
    const count = batches.length;
    const quotedLines = count === 1 ? batches.map((batch) => `“${getFirstLine(batch)}”`) : [];
    const consequence = t('schedule.cancel.message', { count: sumRecipientCounts(batches) });
    const isConfirmed = await confirmAction({
      title: t('schedule.cancel.title', { count }),
      message: [consequence, ...quotedLines].join('\n\n'),
      confirmLabel: t('schedule.cancel.confirm', { count }),
      cancelLabel: t('schedule.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ body: { batchIds: batches.map(({ id }) => id) } });
  }

  return { confirmCancel, isCancelling: isPending, summaryProps: { ...summary.props, result: data } };
}
