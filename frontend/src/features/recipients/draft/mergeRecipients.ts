import type { Addressee, RecipientSource } from '../../../api/generated/types.gen';

/** `phone` is E.164. The three arrays have one item per selected sibling, and are empty for other sources. */
export type DraftRecipient = Addressee;

/** Applies after merging. */
export const MAX_RECIPIENTS = 1000;

const SOURCE_PRIORITY: Record<RecipientSource, number> = { guardian: 2, contact: 1, manual: 0 };

function mergeGuardians(first: DraftRecipient, second: DraftRecipient): DraftRecipient {
  if (second.studentIds.every((studentId) => first.studentIds.includes(studentId))) return first;
  return {
    ...first,
    guardianIds: [...first.guardianIds, ...second.guardianIds],
    studentIds: [...first.studentIds, ...second.studentIds],
    studentNames: [...first.studentNames, ...second.studentNames],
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

/** Returns how many recipients exceed `MAX_RECIPIENTS` once `entries` are merged. */
export function countExcessRecipients(entries: readonly DraftRecipient[]): number {
  return Math.max(0, countPhones(entries) - MAX_RECIPIENTS);
}

export function countPhones(entries: readonly DraftRecipient[]): number {
  return new Set(entries.map(({ phone }) => phone)).size;
}

/** Identifies a guardian by id, which stays the same when the number is corrected, and others by number. */
export function listRecipientKeys({ source, guardianIds, phone }: DraftRecipient): string[] {
  return source === 'guardian' ? guardianIds : [phone];
}
