import { useMemo, useState } from 'react';

import type { AttendanceScope, AttendanceStatus } from '../../api/generated/types.gen';
import { createNameMatcher } from '../../rules/nameSearch';
import { buildFlatRows, buildSectionRows, type ListRow } from './listRows';
import type { Roster, RosterStudent } from './roster';
import { useDisplayedStatuses } from './status/displayedState';

type ListCriteria = { scope: AttendanceScope; status: AttendanceStatus | null; query: string };

export type ListView = {
  criteria: ListCriteria;
  /** Also removes the cards that no longer have the filtered status. */
  updateCriteria: (changes: Partial<ListCriteria>) => void;
  rows: ListRow[];
  /** The listed students who currently have the filtered status. */
  filteredIds: string[];
};

const NO_STUDENTS: RosterStudent[] = [];

/**
 * Applies the scope, status filter and search. While a filter is on, a card whose status changes keeps its
 * position and a new match is appended, so no card moves during a tap.
 */
export function useListView(date: string, roster: Roster | undefined): ListView {
  const [criteria, setCriteria] = useState<ListCriteria>({ scope: 'today', status: null, query: '' });
  const [retainedIds, setRetainedIds] = useState(new Set<string>());
  const { scope, status, query } = criteria;
  const statuses = useDisplayedStatuses(date, status !== null);

  const students = useMemo(() => {
    const matchesQuery = createNameMatcher(query);
    return (roster?.[scope] ?? NO_STUDENTS).filter((student) => matchesQuery(student.name));
  }, [roster, scope, query]);

  const filteredIds =
    status === null ? [] : students.map(({ id }) => id).filter((id) => statuses.get(id) === status);
  if (filteredIds.some((id) => !retainedIds.has(id))) {
    setRetainedIds(new Set([...retainedIds, ...filteredIds]));
  }

  const rows = useMemo(() => {
    if (status !== null) {
      const studentsById = new Map(students.map((student) => [student.id, student]));
      return buildFlatRows([...retainedIds].flatMap((id) => studentsById.get(id) ?? []));
    }
    // A section's action marks the whole class, so sections appear only when the whole class is listed.
    const isSectioned = scope === 'today' && query.trim() === '';
    return isSectioned ? buildSectionRows(roster?.sections ?? []) : buildFlatRows(students);
  }, [roster, students, retainedIds, scope, status, query]);

  function updateCriteria(changes: Partial<ListCriteria>): void {
    setCriteria((current) => ({ ...current, ...changes }));
    setRetainedIds(new Set());
  }

  return { criteria, updateCriteria, rows, filteredIds };
}
