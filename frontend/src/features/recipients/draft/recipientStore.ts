import { create } from 'zustand';

import { onAccountReset } from '../../../session/accountReset';
import { type DraftRecipient, mergeRecipients } from './mergeRecipients';

type RecipientLists = {
  /** One entry per added guardian, contact or number, so that removing one leaves the others intact. */
  entries: DraftRecipient[];
  /** One recipient per phone number, derived from `entries`. */
  recipients: DraftRecipient[];
};

type RecipientState = RecipientLists & {
  addRecipients: (entries: readonly DraftRecipient[]) => void;
  replaceRecipients: (entries: readonly DraftRecipient[]) => void;
  /** Removes every entry with one of these numbers, whatever its source. */
  removeRecipients: (phones: readonly string[]) => void;
  /** Removes only these guardians, so a number shared by siblings stays for the other sibling. */
  removeGuardians: (guardianIds: readonly string[]) => void;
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
  removeGuardians: (guardianIds) => {
    const removedIds = new Set(guardianIds);
    set(({ entries }) =>
      buildLists(entries.filter((entry) => !entry.guardianIds.some((id) => removedIds.has(id)))),
    );
  },
  clearRecipients: () => set(buildLists([])),
}));

onAccountReset(() => useRecipientStore.getState().clearRecipients());
