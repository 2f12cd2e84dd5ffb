import { useMemo } from 'react';

import type { MessageClassification } from '../../../rules/message';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import { classifyDraft, findLongestNames } from '../draft/draftRules';
import { useDraftStore } from '../draft/draftStore';

export function useDraftClassification(): MessageClassification {
  const draft = useDraftStore();
  const recipients = useRecipientStore((state) => state.recipients);
  const longestNames = useMemo(() => findLongestNames(recipients), [recipients]);

  return classifyDraft(draft, longestNames);
}
