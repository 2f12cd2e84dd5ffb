import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listStudentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { findDuplicates } from '../../rules/findDuplicates';
import { buildRoster, selectDayStructure, type Roster } from './roster';
import { getDayQueryOptions } from './status/dayQuery';

type RosterResult = { roster: Roster | undefined; error: Error | null; refetch: () => Promise<void> };

/** Loads the day. Marking a student leaves `roster` unchanged, so it does not re-render the caller. */
export function useRoster(date: string): RosterResult {
  const queryClient = useQueryClient();
  const dayOptions = getDayQueryOptions(date);
  const { data: day, error } = useQuery({ ...dayOptions, select: selectDayStructure });

  const hasDuplicateNames = useMemo(
    () => findDuplicates(day?.students.map(({ name }) => name) ?? []).size > 0,
    [day],
  );
  const { data: students } = useQuery({ ...listStudentsOptions(), enabled: hasDuplicateNames });

  const roster = useMemo(() => day && buildRoster(day, students ?? []), [day, students]);
  return {
    roster,
    error,
    refetch: () => queryClient.refetchQueries({ queryKey: dayOptions.queryKey }, { throwOnError: true }),
  };
}
