export type RecipientSource = 'guardian' | 'contact' | 'manual';

/** Has the fields of a preview recipient. The three arrays are empty unless `source` is `guardian`. */
export type DraftRecipient = {
  source: RecipientSource;
  /** E.164. */
  phone: string;
  name: string | null;
  guardianIds: string[];
  studentIds: string[];
  /** Parallel to `studentIds`. */
  studentNames: string[];
};

/** Applies after merging. */
export const MAX_RECIPIENTS = 1000;

const SOURCE_PRIORITY: Record<RecipientSource, number> = { guardian: 2, contact: 1, manual: 0 };

function mergeGuardians(first: DraftRecipient, second: DraftRecipient): DraftRecipient {
  const isNewStudent = second.studentIds.map((studentId) => !first.studentIds.includes(studentId));
  return {
    ...first,
    guardianIds: [...new Set([...first.guardianIds, ...second.guardianIds])],
    studentIds: [...first.studentIds, ...second.studentIds.filter((_, index) => isNewStudent[index])],
    studentNames: [...first.studentNames, ...second.studentNames.filter((_, index) => isNewStudent[index])],
  };
}

function mergePair(first: DraftRecipient, second: DraftRecipient): DraftRecipient {
  if (first.source === 'guardian' && second.source === 'guardian') return mergeGuardians(first, second);
  return SOURCE_PRIORITY[second.source] > SOURCE_PRIORITY[first.source] ? second : first;
}

/**
 * Returns one recipient per phone number, in order of first occurrence. Guardian data takes priority over
 * a contact, and a contact over a manual number. Siblings who share a number become one recipient.
 */
export function mergeRecipients(entries: readonly DraftRecipient[]): DraftRecipient[] {
  const recipientsByPhone = new Map<string, DraftRecipient>();
  for (const entry of entries) {
    const existing = recipientsByPhone.get(entry.phone);
    recipientsByPhone.set(entry.phone, existing ? mergePair(existing, entry) : entry);
  }
  return [...recipientsByPhone.values()];
}
