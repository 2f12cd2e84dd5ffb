import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { getApiError } from '../../../api/errors';
import type { RootScreenProps } from '../../../navigation/routes';
import { discardDraft, renewIdempotencyKey } from '../draft/draftStore';
import type { SentBatch } from './useSendBatch';

type ReviewState = { isSending: boolean; sentBatch: SentBatch | undefined; errors: (Error | null)[] };

/** Blocks back navigation during a send, and replaces the review with the result once the server has a batch. */
export function useResultNavigation({ isSending, sentBatch, errors }: ReviewState): void {
  const navigation = useNavigation<RootScreenProps<'Review'>['navigation']>();
  const keyConflict = errors.map(getApiError).find((apiError) => apiError?.code === 'idempotencyKeyReused');
  const earlierBatchId = keyConflict?.details.batchId;

  // Otherwise the user could edit the draft during the send, and the confirmation would discard the edit.
  usePreventRemove(isSending, () => undefined);

  useEffect(() => {
    if (!sentBatch) return;
    navigation.replace('SendResult', sentBatch);
    discardDraft();
  }, [navigation, sentBatch]);

  useEffect(() => {
    if (!earlierBatchId) return;
    navigation.replace('SendResult', {
      batchId: earlierBatchId,
      reviewedScheduledAt: null,
      isEarlierSubmission: true,
    });
    // The draft may hold edits that the earlier batch lacks, so it is kept.
    renewIdempotencyKey();
  }, [navigation, earlierBatchId]);
}
