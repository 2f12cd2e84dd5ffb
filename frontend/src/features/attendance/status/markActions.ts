import type { QueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { ensureOnline } from '../../../api/connection';
import { isServerUnreachableError, showErrorToast } from '../../../api/errors';
import { updateAttendance, updateAttendanceInBulk } from '../../../api/generated/sdk.gen';
import type { AttendanceStatus } from '../../../api/generated/types.gen';
import { checkServerReachability } from '../../../api/queryClient';
import { confirmAction, showToast, type ToastOptions } from '../../../components';
import { i18n } from '../../../i18n';
import { summarizeSection, type RosterSection, type RosterStudent } from '../roster';
import { applySavedStates, getDayQueryOptions } from './dayQuery';
import { getDisplayedStatuses } from './displayedState';
import { enqueueChange, usePendingChangeStore } from './pendingChanges';
import { isTransitionAllowed } from './statusRules';

/** The day that an action changes, and the cache that holds it. */
export type DayContext = { queryClient: QueryClient; date: string };

type GroupStatus = 'arrived' | 'left' | 'notPresent';
type StudentMove = { studentId: string; previousStatus: AttendanceStatus };

/** Returns the students who can move to `status` from the status that their card displays. */
function findMovableStudents(
  { queryClient, date }: DayContext,
  studentIds: string[],
  status: AttendanceStatus,
): StudentMove[] {
  const statuses = getDisplayedStatuses(queryClient, date);
  return studentIds.flatMap((studentId) => {
    const previousStatus = statuses.get(studentId);
    return previousStatus && isTransitionAllowed(previousStatus, status)
      ? [{ studentId, previousStatus }]
      : [];
  });
}

/** The server may have stored a change whose response was lost, so a failure refetches the day. */
function resyncAfterFailure({ queryClient, date }: DayContext, error: unknown): void {
  if (isServerUnreachableError(error)) checkServerReachability(queryClient);
  void queryClient.invalidateQueries({ queryKey: getDayQueryOptions(date).queryKey });
}

/** Undo is a bulk move, which applies only where a student still has `status`, so it keeps a colleague's later mark. */
function createUndoAction(
  context: DayContext,
  studentIds: string[],
  status: AttendanceStatus,
): ToastOptions['action'] {
  const students = studentIds.map((studentId) => ({ studentId, previousStatus: status }));
  return { label: i18n.t('common.undo'), onPress: () => void markGroup(context, students, 'notPresent') };
}

export async function markStudent(
  context: DayContext,
  student: RosterStudent,
  status: AttendanceStatus,
): Promise<void> {
  const { queryClient, date } = context;
  const [move] = findMovableStudents(context, [student.id], status);
  if (!move || !ensureOnline()) return;
  const { studentId, previousStatus } = move;
  const name = student.displayName;

  void impactAsync(ImpactFeedbackStyle.Light);
  showToast({
    kind: 'success',
    message: i18n.t(`attendance.marked.${status}`, { name }),
    action: previousStatus === 'notPresent' ? createUndoAction(context, [studentId], status) : undefined,
  });

  try {
    await enqueueChange({ date, studentIds: [studentId], status }, async () => {
      const { data } = await updateAttendance({
        path: { studentId },
        body: { date, status, previousStatus },
      });
      applySavedStates(queryClient, date, [data]);
    });
  } catch (error) {
    resyncAfterFailure(context, error);
    // A retry would overwrite the later change that is still pending.
    const isSuperseded = usePendingChangeStore.getState()[studentId] !== undefined;
    const retry = isSuperseded ? undefined : () => void markStudent(context, student, status);
    showErrorToast(error, retry, i18n.t('attendance.saveFailed', { name }));
  }
}

function formatGroupResult(status: GroupStatus, markedCount: number, skippedCount: number): string {
  const marked = i18n.t(`attendance.markedGroup.${status}`, { count: markedCount });
  const skipped = i18n.t('attendance.markedGroup.skipped', { count: skippedCount });
  if (skippedCount === 0) return marked;
  return markedCount === 0 ? skipped : i18n.t('attendance.markedGroup.withSkipped', { marked, skipped });
}

async function markGroup(context: DayContext, students: StudentMove[], status: GroupStatus): Promise<void> {
  const { queryClient, date } = context;
  if (students.length === 0 || !ensureOnline()) return;
  const studentIds = students.map(({ studentId }) => studentId);

  void impactAsync(ImpactFeedbackStyle.Medium);
  try {
    const { updated, skipped } = await enqueueChange({ date, studentIds, status }, async () => {
      const { data } = await updateAttendanceInBulk({ body: { date, status, students } });
      applySavedStates(queryClient, date, [...data.updated, ...data.skipped]);
      return data;
    });
    const skippedCount = skipped.filter((record) => record.status !== status).length;
    const updatedIds = updated.map(({ studentId }) => studentId);
    showToast({
      kind: skippedCount === 0 ? 'success' : 'info',
      message: formatGroupResult(status, students.length - skippedCount, skippedCount),
      action:
        status === 'arrived' && updatedIds.length > 0
          ? createUndoAction(context, updatedIds, status)
          : undefined,
    });
  } catch (error) {
    resyncAfterFailure(context, error);
    const summary = i18n.t('attendance.saveGroupFailed', { count: students.length });
    showErrorToast(error, () => void markGroup(context, students, status), summary);
  }
}

export async function markSectionArrived(context: DayContext, section: RosterSection): Promise<void> {
  const studentIds = section.students.map(({ id }) => id);
  await markGroup(context, findMovableStudents(context, studentIds, 'arrived'), 'arrived');
}

export async function markSectionLeft(context: DayContext, section: RosterSection): Promise<void> {
  if (!ensureOnline()) return;
  const { presentCount, leavingIds } = summarizeSection(
    section,
    getDisplayedStatuses(context.queryClient, context.date),
  );
  const stayingCount = presentCount - leavingIds.length;
  const sentences = [i18n.t('attendance.confirmLeft.message', { count: leavingIds.length })];
  if (stayingCount > 0) sentences.push(i18n.t('attendance.confirmLeft.staying', { count: stayingCount }));

  const isConfirmed = await confirmAction({
    title: i18n.t('attendance.confirmLeft.title', { className: section.session.className }),
    message: sentences.join(' '),
    confirmLabel: i18n.t('attendance.confirmLeft.confirm'),
  });
  if (isConfirmed) await markGroup(context, findMovableStudents(context, leavingIds, 'left'), 'left');
}
