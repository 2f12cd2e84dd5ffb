import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getApiError } from '../../../api/errors';
import { previewBatch } from '../../../api/generated/sdk.gen';
import type { BatchPreviewResponse, BatchRequest } from '../../../api/generated/types.gen';
import { useAcademy } from '../../../session/account';
import { convertToRequestRecipients } from '../../recipients/draft/conversions';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import { classifyDraft, findLongestNames, getEffectiveTitle } from '../draft/draftRules';
import { useDraftStore } from '../draft/draftStore';
import { fetchNoticeConflicts, type NoticeConflict } from '../notices/noticeConflicts';

/** A request and the server's preview of it. */
export type PreviewedRequest = { request: BatchRequest; preview: BatchPreviewResponse };

type Previews = {
  withDuplicates: PreviewedRequest;
  /** Null when every recipient already gets this text that day. */
  withoutDuplicates: PreviewedRequest | null;
};

type ReviewedBatch = Previews & { noticeConflicts: NoticeConflict[] };

type Review = {
  query: UseQueryResult<ReviewedBatch>;
  /** Fetches the review again. If it differs from the displayed one, displays it and resolves to false. */
  verifyReview: () => Promise<boolean>;
};

async function previewRequest(request: BatchRequest, idempotencyKey: string): Promise<PreviewedRequest> {
  const { data } = await previewBatch({ body: request, headers: { 'Idempotency-Key': idempotencyKey } });
  return { request, preview: data };
}

async function fetchPreviews(request: BatchRequest, idempotencyKey: string): Promise<Previews> {
  const withDuplicates = await previewRequest(request, idempotencyKey);
  const duplicatePhones = new Set(withDuplicates.preview.duplicatePhones);
  if (duplicatePhones.size === 0) return { withDuplicates, withoutDuplicates: withDuplicates };

  const remaining = withDuplicates.preview.recipients.filter(({ phone }) => !duplicatePhones.has(phone));
  if (remaining.length === 0) return { withDuplicates, withoutDuplicates: null };

  // Leaving out the longest name can turn an LMS into an SMS, so the rest need their own preview.
  const reducedRequest = { ...request, recipients: convertToRequestRecipients(remaining) };
  return { withDuplicates, withoutDuplicates: await previewRequest(reducedRequest, idempotencyKey) };
}

/** Omits the timestamps that follow the server's clock, so that two fetches of an unchanged review compare equal. */
function serializeReview({ withDuplicates, noticeConflicts }: ReviewedBatch): string {
  const { requestedAt, scheduledAt, ...preview } = withDuplicates.preview;
  return JSON.stringify({ preview, sendTime: requestedAt && scheduledAt, noticeConflicts });
}

/** Previews the draft on the server, and again whenever the draft or `requestedAt` changes. */
export function useReviewedBatch(requestedAt: string | null, isEnabled: boolean): Review {
  const queryClient = useQueryClient();
  const { utcOffset } = useAcademy();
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

  async function fetchReview(): Promise<ReviewedBatch> {
    const previews = await fetchPreviews(request, draft.idempotencyKey);
    const studentIds = previews.withDuplicates.preview.recipients.flatMap(
      (recipient) => recipient.studentIds,
    );
    return { ...previews, noticeConflicts: await fetchNoticeConflicts(draft, studentIds, utcOffset) };
  }

  const queryKey = ['reviewedBatch', request, draft.notice];
  const query = useQuery({
    queryKey,
    queryFn: fetchReview,
    enabled: isEnabled,
    // The review must not change while the user reads it, and a retry must repeat the same request.
    staleTime: 'static',
    gcTime: 0,
  });

  async function verifyReview(): Promise<boolean> {
    try {
      const currentReview = await fetchReview();
      if (query.data && serializeReview(currentReview) === serializeReview(query.data)) return true;
      queryClient.setQueryData(queryKey, currentReview);
      return false;
    } catch (error) {
      // An unconfirmed attempt has created the batch, which repeating the request returns.
      if (getApiError(error)?.code === 'idempotencyKeyReused') return true;
      throw error;
    }
  }

  return { query, verifyReview };
}
