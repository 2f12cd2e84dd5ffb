import {
  queryOptions,
  useQueryClient,
  type DataTag,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { getAttendanceQueryKey } from '../../../api/generated/@tanstack/react-query.gen';
import { getAttendance } from '../../../api/generated/sdk.gen';
import type { DayAttendanceResponse, StudentAttendanceResponse } from '../../../api/generated/types.gen';
import { useServerEvent } from '../../../session/liveUpdates';

export type StudentState = Omit<StudentAttendanceResponse, 'name' | 'classIds'>;

type DayQueryKey = ReturnType<typeof getAttendanceQueryKey>;

type DayQueryOptions = UseQueryOptions<DayAttendanceResponse, Error, DayAttendanceResponse, DayQueryKey> & {
  queryKey: DataTag<DayQueryKey, DayAttendanceResponse, Error>;
};

/** Responses and events arrive in any order, so a state replaces only one with a lower `version`. */
function mergeNewerStates(day: DayAttendanceResponse, states: StudentState[]): DayAttendanceResponse {
  const statesById = new Map(states.map((state) => [state.studentId, state]));
  const students = day.students.map((student) => {
    const state = statesById.get(student.studentId);
    if (!state || state.version <= student.version) return student;
    const { status, changedBy, changedByName, changedAt, version } = state;
    return { ...student, status, changedBy, changedByName, changedAt, version };
  });
  return { ...day, students };
}

/** One query serves both scopes, so the toggle is instant and works offline. It holds saved states only. */
export function getDayQueryOptions(date: string): DayQueryOptions {
  const query = { date, scope: 'all' } as const;
  return queryOptions({
    queryKey: getAttendanceQueryKey({ query }),
    queryFn: async ({ client, queryKey, signal }) => {
      const { data } = await getAttendance({ query, signal });
      return mergeNewerStates(data, client.getQueryData<DayAttendanceResponse>(queryKey)?.students ?? []);
    },
  });
}

export function applySavedStates(queryClient: QueryClient, date: string, states: StudentState[]): void {
  queryClient.setQueryData(getDayQueryOptions(date).queryKey, (day) => day && mergeNewerStates(day, states));
}

export function useAttendanceEvents(date: string): void {
  const queryClient = useQueryClient();

  useServerEvent('attendance', (event) => {
    const records = event.records.filter((record) => record.date === date);
    // The first load may have read the database before this change, so the event waits for it.
    // If that load fails, the screen shows the error and the retry includes the change.
    queryClient.ensureQueryData(getDayQueryOptions(date)).then(
      () => applySavedStates(queryClient, date, records),
      () => undefined,
    );
  });
}
