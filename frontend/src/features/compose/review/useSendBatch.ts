import { useMutation, useQueryClient } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useImperativeHandle, useRef } from 'react';

import { ensureOnline } from '../../../api/connection';
import { getApiError, isRetryableError, showErrorToast } from '../../../api/errors';
import { getBatchQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { createBatch } from '../../../api/generated/sdk.gen';
import { invalidateBatchQueries } from '../../../api/queryClient';
import { hideToast } from '../../../components';
import { useDraftStore } from '../draft/draftStore';
import type { PreviewedRequest } from './useReviewedBatch';

/** `reviewedScheduledAt` is null for an immediate send. */
export type SentBatch = { batchId: string; reviewedScheduledAt: string | null };

type BatchSender = {
  send: () => void;
  isSending: boolean;
  sentBatch: SentBatch | undefined;
  /** The last attempt sent nothing, because the review had changed. */
  isOutdated: boolean;
  error: Error | null;
};

type ReviewCallbacks = { verifyReview: () => Promise<boolean>; onValidationError: () => void };

/**
 * Sends `previewed` as it is, provided that `verifyReview` resolves to true: a colleague's message, the roster,
 * attendance or the clock may have changed since the review opened. `onValidationError` runs when the request is invalid.
 */
export function useSendBatch(
  previewed: PreviewedRequest | null | undefined,
  { verifyReview, onValidationError }: ReviewCallbacks,
): BatchSender {
  const queryClient = useQueryClient();
  // `isPending` changes only on the next render, which is too late for the second tap of a double tap.
  const isSubmittedRef = useRef(false);
  const sendRef = useRef<() => void>(null);

  const mutation = useMutation({
    async mutationFn({ request, preview }: PreviewedRequest): Promise<SentBatch | null> {
      if (!(await verifyReview())) return null;

      const headers = { 'Idempotency-Key': useDraftStore.getState().idempotencyKey };
      const { data: batch } = await createBatch({ body: request, headers });
      queryClient.setQueryData(getBatchQueryKey({ path: { batchId: batch.id } }), batch);
      return { batchId: batch.id, reviewedScheduledAt: preview.requestedAt ? preview.scheduledAt : null };
    },
    onSuccess(sentBatch): void {
      if (!sentBatch) {
        isSubmittedRef.current = false;
        void notificationAsync(NotificationFeedbackType.Warning);
        return;
      }
      void notificationAsync(NotificationFeedbackType.Success);
      void invalidateBatchQueries(queryClient);
    },
    onError(error): void {
      isSubmittedRef.current = false;
      // The review shows the earlier batch instead of an error.
      if (getApiError(error)?.code === 'idempotencyKeyReused') return;
      if (getApiError(error) && !isRetryableError(error)) onValidationError();
      showErrorToast(error, () => sendRef.current?.());
    },
  });

  function send(): void {
    if (!previewed || isSubmittedRef.current || !ensureOnline()) return;
    isSubmittedRef.current = true;
    hideToast();
    mutation.mutate(previewed);
  }

  // The toast's Retry outlives renders: it must send what the review shows now, and close with the review.
  useImperativeHandle(sendRef, () => send);
  useEffect(() => hideToast, []);

  return {
    send,
    isSending: mutation.isPending,
    sentBatch: mutation.data ?? undefined,
    isOutdated: mutation.data === null,
    error: mutation.error,
  };
}
