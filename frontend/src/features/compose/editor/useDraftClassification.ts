import { useMemo } from 'react';

import type { MessageClassification } from '../../../rules/message';
import { useRecipientStore } from '../../recipients/recipientStore';
import { classifyDraft, findLongestNames } from '../draftRules';
import { useDraftStore } from '../draftStore';

export function useDraftClassification(): MessageClassification {
  const draft = useDraftStore();
  const recipients = useRecipientStore((state) => state.recipients);
  const longestNames = useMemo(() => findLongestNames(recipients), [recipients]);

  return classifyDraft(draft, longestNames);
}
