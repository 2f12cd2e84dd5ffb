import type { TFunction } from 'i18next';

import type { DraftRecipient } from '../../recipients/draft/mergeRecipients';
import { formatRecipientLabel } from '../../recipients/formatRecipientLabel';

export const SHORT_NAME_LIST_LENGTH = 3;

/** Names the first `maxNameCount` recipients and counts the rest. */
export function formatNameList(
  recipients: readonly DraftRecipient[],
  t: TFunction,
  maxNameCount = SHORT_NAME_LIST_LENGTH,
): string {
  const names = recipients
    .slice(0, maxNameCount)
    .map((recipient) => formatRecipientLabel(recipient, t))
    .join(', ');
  const remaining = recipients.length - maxNameCount;
  return remaining > 0 ? t('compose.review.moreNames', { names, remaining }) : names;
}
