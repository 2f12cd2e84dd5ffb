import type { StudentResponse } from '../../../api/generated/types.gen';
import { appendLastDigits } from '../../../rules/phone';
import { convertStudentsToRecipients } from '../draft/conversions';
import type { DraftRecipient } from '../draft/mergeRecipients';

/** Guardian ids, not student ids: removing one parent's chip leaves the student partly selected. */
export type GuardianSelection = ReadonlySet<string>;

export type SelectionState = boolean | 'mixed';

function listGuardianIds(students: readonly StudentResponse[]): string[] {
  return students.flatMap(({ guardians }) => guardians.map(({ id }) => id));
}

export function getSelectionState(
  selection: GuardianSelection,
  students: readonly StudentResponse[],
): SelectionState {
  const guardianIds = listGuardianIds(students);
  const selectedCount = guardianIds.filter((id) => selection.has(id)).length;
  if (selectedCount === 0) return false;
  return selectedCount === guardianIds.length ? true : 'mixed';
}

export function countSelectedStudents(
  selection: GuardianSelection,
  students: readonly StudentResponse[],
): number {
  return students.filter(({ guardians }) => guardians.some(({ id }) => selection.has(id))).length;
}

/** Deselects the guardians of `students` if all are selected, and otherwise selects all of them. */
export function toggleStudents(
  selection: GuardianSelection,
  students: readonly StudentResponse[],
): GuardianSelection {
  const guardianIds = new Set(listGuardianIds(students));
  return getSelectionState(selection, students) === true
    ? new Set([...selection].filter((id) => !guardianIds.has(id)))
    : new Set([...selection, ...guardianIds]);
}

/** Reads names and numbers from `students`, so an id that is no longer on the roster yields no entry. */
export function convertSelectionToRecipients(
  selection: GuardianSelection,
  students: readonly StudentResponse[],
): DraftRecipient[] {
  return convertStudentsToRecipients(students).filter(({ guardianIds }) =>
    guardianIds.some((id) => selection.has(id)),
  );
}

/** Names the selected guardians of `student`, or all of them while none is selected. */
export function formatGuardianNames(
  selection: GuardianSelection,
  student: StudentResponse,
  hasDuplicateName: boolean,
): string {
  const selectedGuardians = student.guardians.filter(({ id }) => selection.has(id));
  return (selectedGuardians.length > 0 ? selectedGuardians : student.guardians)
    .map(({ name, phone }) => (hasDuplicateName ? appendLastDigits(name, phone) : name))
    .join(', ');
}
