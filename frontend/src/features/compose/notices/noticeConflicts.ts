import { getAttendance } from '../../../api/generated/sdk.gen';
import type { AttendanceStatus, DayAttendanceResponse } from '../../../api/generated/types.gen';
import { combineDateAndTime, toAcademyDate } from '../../../i18n/dates';
import type { Draft } from '../draft/draftStore';
import { containsNoticeDate, type NoticeStatus } from './buildNotice';

/** A student for whom the saved attendance does not support an attendance notice. */
export type NoticeConflict = { studentId: string; name: string; status: AttendanceStatus } & (
  { reason: 'status' | 'noClass' } | { reason: 'laterClass'; startTime: string }
);

/** The saved statuses with which each notice is true: a student who has left did arrive, perhaps late. */
const SUPPORTING_STATUSES: Record<NoticeStatus, AttendanceStatus[]> = {
  arrived: ['arrived', 'late', 'left'],
  late: ['late', 'left'],
  left: ['left'],
  absent: ['absent'],
  notPresent: ['notPresent', 'absent'],
};

export function findNoticeConflicts(
  noticeStatus: NoticeStatus,
  day: DayAttendanceResponse,
  { now, utcOffset }: { now: Date; utcOffset: string },
): NoticeConflict[] {
  return day.students.flatMap(({ studentId, name, status, classIds }): NoticeConflict[] => {
    const student = { studentId, name, status };
    if (!SUPPORTING_STATUSES[noticeStatus].includes(status)) return [{ ...student, reason: 'status' }];
    if (status !== 'notPresent') return [];

    // notPresent is the default, so it means "did not arrive" only once the student's first class has started.
    const [startTime] = day.sessions
      .filter(({ classId }) => classIds.includes(classId))
      .map((session) => session.startTime)
      .sort();
    if (startTime === undefined) return [{ ...student, reason: 'noClass' }];
    const hasStarted = combineDateAndTime(day.date, startTime, utcOffset) <= now;
    return hasStarted ? [] : [{ ...student, reason: 'laterClass', startTime }];
  });
}

/** An acceptance applies only while the student keeps the status that the user saw. */
export function excludeAcceptedConflicts(
  conflicts: readonly NoticeConflict[],
  acceptedConflicts: readonly NoticeConflict[],
): NoticeConflict[] {
  return conflicts.filter(
    ({ studentId, status }) =>
      !acceptedConflicts.some((accepted) => accepted.studentId === studentId && accepted.status === status),
  );
}

/** Compares an attendance notice with the server's records of `studentIds`. Any other draft has no conflict. */
export async function fetchNoticeConflicts(
  { notice, body }: Pick<Draft, 'notice' | 'body'>,
  studentIds: readonly string[],
  utcOffset: string,
): Promise<NoticeConflict[]> {
  // A body without the notice's date has been rewritten into another message.
  if (notice?.kind !== 'attendance' || !containsNoticeDate(body, notice.date, utcOffset)) return [];

  const date = toAcademyDate(notice.date, utcOffset);
  const { data: day } = await getAttendance({ query: { date, scope: 'all' } });
  const addressedIds = new Set(studentIds);
  const students = day.students.filter(({ studentId }) => addressedIds.has(studentId));
  return findNoticeConflicts(notice.status, { ...day, students }, { now: new Date(), utcOffset });
}
