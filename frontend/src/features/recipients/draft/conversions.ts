import type { BatchRequest, StudentResponse } from '../../../api/generated/types.gen';
import type { DraftRecipient } from './mergeRecipients';

type RequestRecipient = BatchRequest['recipients'][number];

/** The server's limit, in code points. An address book has none. */
const MAX_NAME_LENGTH = 200;

/** Returns one unmerged entry per guardian. A student without guardians contributes none. */
export function convertStudentsToRecipients(students: readonly StudentResponse[]): DraftRecipient[] {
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

/** Returns unmerged entries: a row that named several siblings yields one entry for each. */
export function convertHistoryRowsToRecipients(rows: readonly DraftRecipient[]): DraftRecipient[] {
  return rows.flatMap(({ source, phone, name, guardianIds, studentIds, studentNames }) => {
    if (source !== 'guardian') return [{ source, phone, name, guardianIds, studentIds, studentNames }];
    return guardianIds.map((guardianId, index): DraftRecipient => ({
      source,
      phone,
      name,
      guardianIds: [guardianId],
      studentIds: studentIds.slice(index, index + 1),
      studentNames: studentNames.slice(index, index + 1),
    }));
  });
}

/** A merged sibling recipient expands to one item per guardian id, which the server merges again. */
export function convertToRequestRecipients(recipients: readonly DraftRecipient[]): RequestRecipient[] {
  return recipients.flatMap(({ source, phone, name, guardianIds }): RequestRecipient[] => {
    if (source === 'guardian') return guardianIds.map((guardianId) => ({ source, guardianId }));
    return [name ? { source, phone, name } : { source, phone }];
  });
}

export function createContactRecipient(phone: string, name: string): DraftRecipient {
  const storedName = [...name].slice(0, MAX_NAME_LENGTH).join('') || null;
  return { source: 'contact', phone, name: storedName, guardianIds: [], studentIds: [], studentNames: [] };
}

export function createManualRecipient(phone: string): DraftRecipient {
  return { source: 'manual', phone, name: null, guardianIds: [], studentIds: [], studentNames: [] };
}
