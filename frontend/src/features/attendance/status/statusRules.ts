import type { AttendanceStatus } from '../../../api/generated/types.gen';

/** In the order of the count boxes. */
export const ATTENDANCE_STATUSES: AttendanceStatus[] = ['arrived', 'left', 'late', 'absent', 'notPresent'];

export const STATUS_TRANSITIONS: Record<AttendanceStatus, AttendanceStatus[]> = {
  notPresent: ['arrived', 'late', 'absent'],
  arrived: ['left', 'notPresent'],
  late: ['left', 'notPresent'],
  left: ['notPresent'],
  absent: ['notPresent'],
};

export function isTransitionAllowed(previousStatus: AttendanceStatus, status: AttendanceStatus): boolean {
  return STATUS_TRANSITIONS[previousStatus].includes(status);
}

export function isPresent(status: AttendanceStatus | undefined): boolean {
  return status === 'arrived' || status === 'late';
}

/** The move that a swipe makes, or null when only a correction remains. */
export function getLikelyNextStatus(status: AttendanceStatus): 'arrived' | 'left' | null {
  if (status === 'notPresent') return 'arrived';
  return isPresent(status) ? 'left' : null;
}
