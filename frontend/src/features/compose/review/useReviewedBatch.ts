import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { previewBatch } from '../../../api/generated/sdk.gen';
import type { BatchPreviewResponse, BatchRequest } from '../../../api/generated/types.gen';
import { convertToRequestRecipients } from '../../recipients/conversions';
import { useRecipientStore } from '../../recipients/recipientStore';
import { classifyDraft, findLongestNames, getEffectiveTitle } from '../draftRules';
import { useDraftStore } from '../draftStore';

/** A request together with the server's account of what it would send. */
export type PreviewedRequest = { request: BatchRequest; preview: BatchPreviewResponse };

export type ReviewedBatch = {
  withDuplicates: PreviewedRequest;
  /** Null when every recipient already gets this text that day. */
  withoutDuplicates: PreviewedRequest | null;
};

async function previewRequest(request: BatchRequest, idempotencyKey: string): Promise<PreviewedRequest> {
  const { data } = await previewBatch({ body: request, headers: { 'Idempotency-Key': idempotencyKey } });
  return { request, preview: data };
}

async function fetchReviewedBatch(request: BatchRequest, idempotencyKey: string): Promise<ReviewedBatch> {
  const withDuplicates = await previewRequest(request, idempotencyKey);
  const duplicatePhones = new Set(withDuplicates.preview.duplicatePhones);
  if (duplicatePhones.size === 0) return { withDuplicates, withoutDuplicates: withDuplicates };

  const remaining = withDuplicates.preview.recipients.filter(({ phone }) => !duplicatePhones.has(phone));
  if (remaining.length === 0) return { withDuplicates, withoutDuplicates: null };

  // Leaving out the longest name can turn an LMS into an SMS, so the rest need their own preview.
  const reducedRequest = { ...request, recipients: convertToRequestRecipients(remaining) };
  return { withDuplicates, withoutDuplicates: await previewRequest(reducedRequest, idempotencyKey) };
}

/** Previews the draft on the server, and again whenever the draft or `requestedAt` changes. */
export function useReviewedBatch(
  requestedAt: string | null,
  isEnabled: boolean,
): UseQueryResult<ReviewedBatch> {
  const draft = useDraftStore();
  const recipients = useRecipientStore((state) => state.recipients);
  const request = useMemo(
    (): BatchRequest => ({
      body: draft.body,
      title: getEffectiveTitle(draft.title, classifyDraft(draft, findLongestNames(recipients))),
      recipients: convertToRequestRecipients(recipients),
      imageKeys: draft.images.flatMap(({ key }) => key ?? []),
      requestedAt,
    }),
    [draft, recipients, requestedAt],
  );

  return useQuery({
    queryKey: ['reviewedBatch', request],
    queryFn: () => fetchReviewedBatch(request, draft.idempotencyKey),
    enabled: isEnabled,
    // The review must not change while the user reads it, and a retry must repeat the same request.
    staleTime: 'static',
    gcTime: 0,
  });
}
