import {
  countExcessRecipients,
  countPhones,
  listRecipientKeys,
  type DraftRecipient,
} from '../draft/mergeRecipients';

export type PickerSource = 'guardian' | 'contact';

type PickerChange = {
  /** The draft's entries after the change. */
  entries: DraftRecipient[];
  /** Counts numbers, so the shared guardian of two siblings counts once. */
  addedCount: number;
  hasRemovals: boolean;
  excessCount: number;
};

/** Describes the result of replacing the draft's entries of `source` with `selectedEntries`. */
export function buildPickerChange(
  currentEntries: readonly DraftRecipient[],
  source: PickerSource,
  selectedEntries: readonly DraftRecipient[],
): PickerChange {
  const currentKeys = new Set(
    currentEntries.filter((entry) => entry.source === source).flatMap(listRecipientKeys),
  );
  const selectedKeys = new Set(selectedEntries.flatMap(listRecipientKeys));
  const addedEntries = selectedEntries.filter(
    (entry) => !listRecipientKeys(entry).some((key) => currentKeys.has(key)),
  );
  const otherEntries = currentEntries.filter((entry) => entry.source !== source);
  // Guardians come first, so that the review opens on a text with the student's name filled in.
  const entries =
    source === 'guardian' ? [...selectedEntries, ...otherEntries] : [...otherEntries, ...selectedEntries];
  return {
    entries,
    addedCount: countPhones(addedEntries),
    hasRemovals: [...currentKeys].some((key) => !selectedKeys.has(key)),
    excessCount: countExcessRecipients(entries),
  };
}
