import { create } from 'zustand';

import type { AttendanceStatus } from '../../../api/generated/types.gen';
import { onAccountReset } from '../../../session/accountReset';

type PendingChange = {
  date: string;
  status: AttendanceStatus;
  changedAt: string;
  request: Promise<unknown>;
};

/** Each student's latest unsaved change, by student id. Removing an entry rolls its card back. */
export type PendingChanges = Partial<Record<string, PendingChange>>;

export const usePendingChangeStore = create<PendingChanges>(() => ({}));

onAccountReset(() => usePendingChangeStore.setState({}, true));

export function getPendingChange(
  changes: PendingChanges,
  date: string,
  studentId: string,
): PendingChange | undefined {
  const change = changes[studentId];
  return change?.date === date ? change : undefined;
}

/**
 * Displays `status` for the students until `sendRequest` settles. The request starts after their earlier
 * requests have settled, so each student's changes reach the server in order.
 */
export async function enqueueChange<Result>(
  { date, studentIds, status }: { date: string; studentIds: string[]; status: AttendanceStatus },
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const earlierRequests = studentIds.map((studentId) => usePendingChangeStore.getState()[studentId]?.request);
  const request = Promise.allSettled(earlierRequests).then(sendRequest);
  const change = { date, status, changedAt: new Date().toISOString(), request };
  usePendingChangeStore.setState(Object.fromEntries(studentIds.map((studentId) => [studentId, change])));

  try {
    return await request;
  } finally {
    usePendingChangeStore.setState(
      (changes) => Object.fromEntries(Object.entries(changes).filter(([, other]) => other !== change)),
      true,
    );
  }
}
