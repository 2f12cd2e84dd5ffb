import type { ClassResponse, StudentResponse } from '../../../api/generated/types.gen';
import { createNameMatcher } from '../../../rules/nameSearch';

export type StudentGroup = { id: string; name: string; students: StudentResponse[] };

export type GuardianRow =
  | { type: 'group'; key: string; group: StudentGroup; isExpanded: boolean }
  | { type: 'student'; key: string; student: StudentResponse; isLast: boolean };

const NO_CLASS_GROUP_ID = 'no-class';

/** Returns one group per class that has students, then one for the students who are in none of `classes`. */
export function groupStudents(
  students: readonly StudentResponse[],
  classes: readonly ClassResponse[],
  noClassName: string,
): StudentGroup[] {
  const groupsById = new Map<string, StudentGroup>(
    classes.map(({ id, name }) => [id, { id, name, students: [] }]),
  );
  const noClassGroup: StudentGroup = { id: NO_CLASS_GROUP_ID, name: noClassName, students: [] };
  for (const student of students) {
    const groups = student.classIds.flatMap((classId) => groupsById.get(classId) ?? []);
    for (const group of groups.length > 0 ? groups : [noClassGroup]) group.students.push(student);
  }
  return [...groupsById.values(), noClassGroup].filter((group) => group.students.length > 0);
}

/** A group whose name matches `query` keeps all its students; any other keeps only the matching ones. */
export function filterGroups(groups: readonly StudentGroup[], query: string): StudentGroup[] {
  const matchesName = createNameMatcher(query);
  return groups
    .map((group) =>
      matchesName(group.name)
        ? group
        : { ...group, students: group.students.filter(({ name }) => matchesName(name)) },
    )
    .filter((group) => group.students.length > 0);
}

/** Flattens the groups, so that one virtualized list can render both classes and students. */
export function buildGuardianRows(
  groups: readonly StudentGroup[],
  isGroupExpanded: (groupId: string) => boolean,
): GuardianRow[] {
  return groups.flatMap((group) => {
    const isExpanded = isGroupExpanded(group.id);
    const studentRows = (isExpanded ? group.students : []).map((student, index): GuardianRow => ({
      type: 'student',
      key: `${group.id}/${student.id}`,
      student,
      isLast: index === group.students.length - 1,
    }));
    return [{ type: 'group', key: group.id, group, isExpanded }, ...studentRows];
  });
}
