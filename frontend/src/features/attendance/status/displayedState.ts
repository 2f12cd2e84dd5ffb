import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { AttendanceStatus, DayAttendanceResponse } from '../../../api/generated/types.gen';
import { getDayQueryOptions, type StudentState } from './dayQuery';
import { getPendingChange, usePendingChangeStore, type PendingChanges } from './pendingChanges';

/** By student id: the status of the pending change if there is one, otherwise the saved status. */
export type DisplayedStatuses = Map<string, AttendanceStatus>;

type DisplayedState = Pick<StudentState, 'status' | 'changedAt' | 'changedByName'>;

const UNMARKED_STATE: DisplayedState = { status: 'notPresent', changedAt: null, changedByName: null };
const NO_CHANGES: PendingChanges = {};

function combineStatuses(day: DayAttendanceResponse | undefined, changes: PendingChanges): DisplayedStatuses {
  return new Map(
    day?.students.map(({ studentId, status }) => [
      studentId,
      getPendingChange(changes, day.date, studentId)?.status ?? status,
    ]),
  );
}

export function getDisplayedStatuses(queryClient: QueryClient, date: string): DisplayedStatuses {
  return combineStatuses(
    queryClient.getQueryData(getDayQueryOptions(date).queryKey),
    usePendingChangeStore.getState(),
  );
}

/** Re-renders on every status change while `isSubscribed`, and never fetches. */
export function useDisplayedStatuses(date: string, isSubscribed = true): DisplayedStatuses {
  const { data } = useQuery({ ...getDayQueryOptions(date), enabled: false, subscribed: isSubscribed });
  const changes = usePendingChangeStore((state) => (isSubscribed ? state : NO_CHANGES));
  return useMemo(() => combineStatuses(data, changes), [data, changes]);
}

/** Re-renders only when this student's state changes, and never fetches. */
export function useDisplayedState(date: string, studentId: string): DisplayedState {
  const select = useCallback(
    (day: DayAttendanceResponse) => day.students.find((student) => student.studentId === studentId),
    [studentId],
  );
  const { data = UNMARKED_STATE } = useQuery({ ...getDayQueryOptions(date), enabled: false, select });
  const change = usePendingChangeStore((changes) => getPendingChange(changes, date, studentId));
  return useMemo(
    () => (change ? { status: change.status, changedAt: change.changedAt, changedByName: null } : data),
    [change, data],
  );
}
