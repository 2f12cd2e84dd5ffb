import type { DraftRecipient } from './mergeRecipients';

type StudentWithGuardians = {
  id: string;
  name: string;
  guardians: readonly { id: string; name: string; phone: string }[];
};

type RequestRecipient =
  { source: 'guardian'; guardianId: string } | { source: 'contact' | 'manual'; phone: string; name?: string };

/** Returns one unmerged entry per guardian. A student without guardians contributes none. */
export function convertStudentsToRecipients(students: readonly StudentWithGuardians[]): DraftRecipient[] {
  return students.flatMap((student) =>
    student.guardians.map((guardian) => ({
      source: 'guardian',
      phone: guardian.phone,
      name: guardian.name,
      guardianIds: [guardian.id],
      studentIds: [student.id],
      studentNames: [student.name],
    })),
  );
}

/** Drops the delivery fields of history rows, for sending to the same people again. */
export function convertHistoryRowsToRecipients(rows: readonly DraftRecipient[]): DraftRecipient[] {
  return rows.map(({ source, phone, name, guardianIds, studentIds, studentNames }) => ({
    source,
    phone,
    name,
    guardianIds,
    studentIds,
    studentNames,
  }));
}

/** A merged sibling recipient expands to one item per guardian id, which the server merges again. */
export function convertToRequestRecipients(recipients: readonly DraftRecipient[]): RequestRecipient[] {
  return recipients.flatMap(({ source, phone, name, guardianIds }): RequestRecipient[] => {
    if (source === 'guardian') return guardianIds.map((guardianId) => ({ source, guardianId }));
    return [name ? { source, phone, name } : { source, phone }];
  });
}

export function createContactRecipient(phone: string, name: string): DraftRecipient {
  return { source: 'contact', phone, name: name || null, guardianIds: [], studentIds: [], studentNames: [] };
}

export function createManualRecipient(phone: string): DraftRecipient {
  return { source: 'manual', phone, name: null, guardianIds: [], studentIds: [], studentNames: [] };
}
