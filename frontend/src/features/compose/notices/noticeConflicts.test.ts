import { buildDayAttendance } from '../../../../dev/testing/builders';
import { buildMathStudent, ENGLISH, MATH } from '../../../../dev/testing/home';
import type { StudentAttendanceResponse } from '../../../api/generated/types.gen';
import type { NoticeStatus } from './buildNotice';
import { findNoticeConflicts } from './noticeConflicts';

// Math A (15:30) has started, and English B (17:00) has not.
const CLOCK = { now: new Date('2027-01-11T15:42:00+09:00'), utcOffset: '+09:00' };

function findConflicts(
  noticeStatus: NoticeStatus,
  student: Partial<StudentAttendanceResponse>,
  date = '2027-01-11',
) {
  const day = buildDayAttendance({
    date,
    sessions: [ENGLISH, MATH],
    students: [buildMathStudent('Minji', student)],
  });
  return findNoticeConflicts(noticeStatus, day, CLOCK);
}

it.each([
  ['absent', 'absent'],
  ['arrived', 'late'],
  ['arrived', 'left'],
  ['late', 'left'],
  ['notPresent', 'absent'],
] as const)('accepts the %s notice for a student who is %s', (noticeStatus, status) => {
  expect(findConflicts(noticeStatus, { status })).toEqual([]);
});

it.each([
  ['absent', 'arrived'],
  ['absent', 'notPresent'],
  ['arrived', 'notPresent'],
  ['late', 'arrived'],
  ['left', 'arrived'],
  ['notPresent', 'late'],
] as const)('reports the %s notice for a student who is %s', (noticeStatus, status) => {
  expect(findConflicts(noticeStatus, { status })).toMatchObject([{ reason: 'status', status }]);
});

describe('the notPresent notice', () => {
  it('is accepted once the student’s first class has started', () => {
    expect(findConflicts('notPresent', { classIds: [ENGLISH.classId, MATH.classId] })).toEqual([]);
  });

  it('is reported before the student’s first class', () => {
    const conflicts = findConflicts('notPresent', { classIds: [ENGLISH.classId] });

    expect(conflicts).toMatchObject([{ reason: 'laterClass', startTime: '17:00' }]);
  });

  it('is accepted for an evening class of an earlier day', () => {
    expect(findConflicts('notPresent', { classIds: [ENGLISH.classId] }, '2027-01-08')).toEqual([]);
  });

  it('is reported for a student without a class that day', () => {
    expect(findConflicts('notPresent', { classIds: [] })).toMatchObject([{ reason: 'noClass' }]);
  });
});
