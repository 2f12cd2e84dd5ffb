import { create } from 'zustand';

import { type DraftRecipient, mergeRecipients } from './mergeRecipients';

type RecipientLists = {
  /** Everything that was added, unmerged, so that a contact outlives the guardian it was merged into. */
  entries: DraftRecipient[];
  /** One recipient per phone number, derived from `entries`. */
  recipients: DraftRecipient[];
};

type RecipientState = RecipientLists & {
  addRecipients: (entries: readonly DraftRecipient[]) => void;
  replaceRecipients: (entries: readonly DraftRecipient[]) => void;
  /** Removes every entry with one of these numbers, whatever its source. */
  removeRecipients: (phones: readonly string[]) => void;
  clearRecipients: () => void;
};

function buildLists(entries: readonly DraftRecipient[]): RecipientLists {
  return { entries: [...entries], recipients: mergeRecipients(entries) };
}

export const useRecipientStore = create<RecipientState>()((set) => ({
  ...buildLists([]),
  addRecipients: (added) => set(({ entries }) => buildLists([...entries, ...added])),
  replaceRecipients: (entries) => set(buildLists(entries)),
  removeRecipients: (phones) => {
    const removedPhones = new Set(phones);
    set(({ entries }) => buildLists(entries.filter(({ phone }) => !removedPhones.has(phone))));
  },
  clearRecipients: () => set(buildLists([])),
}));
