import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findDuplicates } from '../../../rules/findDuplicates';
import { appendLastDigits } from '../../../rules/phone';
import { formatRecipientLabel } from '../formatRecipientLabel';
import type { DraftRecipient } from './mergeRecipients';
import { useRecipientStore } from './recipientStore';

export type LabelledRecipient = DraftRecipient & { label: string };

/** Returns the draft's recipients with labels. Equal labels also get the last digits of their numbers. */
export function useLabelledRecipients(): LabelledRecipient[] {
  const { t } = useTranslation();
  const recipients = useRecipientStore((state) => state.recipients);

  return useMemo(() => {
    const labelled = recipients.map((recipient) => ({
      ...recipient,
      label: formatRecipientLabel(recipient, t),
    }));
    const duplicateLabels = findDuplicates(labelled.map(({ label }) => label));
    return labelled.map((recipient) =>
      duplicateLabels.has(recipient.label)
        ? { ...recipient, label: appendLastDigits(recipient.label, recipient.phone) }
        : recipient,
    );
  }, [recipients, t]);
}
