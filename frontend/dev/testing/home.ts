import { act, screen, within } from '@testing-library/react-native';

import type {
  AttendanceRecordResponse,
  AttendanceStatus,
  DayAttendanceResponse,
  StudentAttendanceResponse,
} from '../../src/api/generated/types.gen';
import {
  buildAttendanceRecord,
  buildClassSession,
  buildDayAttendance,
  buildStudentAttendance,
} from './builders';
import { createFakeApi, type FakeApi } from './fakeApi';
import { advanceTime } from './render';
import { renderApp } from './renderApp';

const MODAL_ANIMATION_MS = 500;

export const MATH = buildClassSession({ className: 'Math A', startTime: '15:30' });
export const ENGLISH = buildClassSession({ className: 'English B', startTime: '17:00' });

export function buildMathStudent(name: string, overrides: Partial<StudentAttendanceResponse> = {}) {
  return buildStudentAttendance({ name, classIds: [MATH.classId], ...overrides });
}

/** Replies with a day of Math A and English B, and stores every change with the next version. */
export function createAttendanceApi(
  students: StudentAttendanceResponse[],
  overrides: Partial<DayAttendanceResponse> = {},
) {
  const api = createFakeApi();
  const storedStudents = new Map(students.map((student) => [student.studentId, student]));

  function saveStatus(studentId: string, status: AttendanceStatus) {
    const student = storedStudents.get(studentId)!;
    const record = buildAttendanceRecord({ studentId, status, version: student.version + 1 });
    storedStudents.set(studentId, { ...student, ...record });
    return record;
  }

  api
    .on('GET /attendance')
    .reply(() =>
      buildDayAttendance({ sessions: [MATH, ENGLISH], students: [...storedStudents.values()], ...overrides }),
    );
  api.on('PUT /attendance/{studentId}').reply(({ path, body }) => saveStatus(path.studentId!, body.status));
  api.on('POST /attendance/bulk').reply(({ body }) => ({
    updated: body.students.map(({ studentId }: { studentId: string }) => saveStatus(studentId, body.status)),
    skipped: [],
  }));
  return api;
}

/** Defers the next response of `route`. The returned function sends it. */
export function deferResponse(api: FakeApi, route: Parameters<FakeApi['once']>[0]) {
  let resolveResponse: (response: object) => void;
  const promise = new Promise((resolve) => (resolveResponse = resolve));
  api.once(route).reply(() => promise);
  return async (response: object) => {
    resolveResponse(response);
    await advanceTime(0);
  };
}

export async function renderHomeScreen(api: FakeApi) {
  const result = await renderApp({ api });
  const { user, services } = result;

  async function pressButton(name: string | RegExp) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(MODAL_ANIMATION_MS);
  }

  async function selectStatus(studentName: string, statusLabel: string) {
    await pressButton(new RegExp(`^${studentName}, `));
    await user.press(
      within(screen.getByTestId('status-sheet')).getByRole('button', { name: new RegExp(`^${statusLabel}`) }),
    );
    await advanceTime(MODAL_ANIMATION_MS);
  }

  async function emitRecord(overrides: Partial<AttendanceRecordResponse>) {
    act(() => services.notifier.emit({ type: 'attendance', records: [buildAttendanceRecord(overrides)] }));
    await advanceTime(0);
  }

  return { ...result, pressButton, selectStatus, emitRecord };
}

export function getCardLabels(): string[] {
  return screen.queryAllByTestId('student-card').map((card) => card.props.accessibilityLabel);
}

export async function pullToRefresh() {
  act(() => void screen.getByTestId('attendance-list').props.refreshControl.props.onRefresh());
  await advanceTime(0);
}
