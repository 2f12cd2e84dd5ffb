// Builders of API objects. Every name and number is invented.
import { randomUUID } from 'node:crypto';

import type * as Api from '../../src/api/generated/types.gen';

const ACADEMY_ID = '00000000-0000-4000-8000-000000000001';
const STAFF_ID = '00000000-0000-4000-8000-000000000002';

export const TODAY = '2027-01-11';
/** The addressee fields of a contact or a typed number. */
export const NO_STUDENT = { guardianIds: [], studentIds: [], studentNames: [] };

let phoneCount = 0;

function createPhone() {
  phoneCount += 1;
  return `+82105551${String(phoneCount).padStart(4, '0')}`;
}

export function buildAcademy(overrides: Partial<Api.AcademyResponse> = {}): Api.AcademyResponse {
  return {
    id: ACADEMY_ID,
    name: 'Haneul Academy',
    code: 'HANEUL',
    mmsEnabled: true,
    sendWindowStart: '08:00',
    sendWindowEnd: '21:00',
    weekendSending: false,
    senderNumber: '+8225550100',
    timezone: 'Asia/Seoul',
    utcOffset: '+09:00',
    ...overrides,
  };
}

export function buildStaff(overrides: Partial<Api.StaffResponse> = {}): Api.StaffResponse {
  return { id: STAFF_ID, academyId: ACADEMY_ID, displayName: 'Yoon Sera', role: 'staff', ...overrides };
}

export function buildClass(overrides: Partial<Api.ClassResponse> = {}): Api.ClassResponse {
  return { id: randomUUID(), name: 'Math A', ...overrides };
}

export function buildGuardian(overrides: Partial<Api.GuardianResponse> = {}): Api.GuardianResponse {
  return { id: randomUUID(), name: 'Mom', phone: createPhone(), ...overrides };
}

export function buildStudent(overrides: Partial<Api.StudentResponse> = {}): Api.StudentResponse {
  return { id: randomUUID(), name: 'Minji', classIds: [], guardians: [buildGuardian()], ...overrides };
}

export function buildClassSession(
  overrides: Partial<Api.ClassSessionResponse> = {},
): Api.ClassSessionResponse {
  return { id: randomUUID(), classId: randomUUID(), className: 'Math A', startTime: '15:30', ...overrides };
}

export function buildStudentAttendance(
  overrides: Partial<Api.StudentAttendanceResponse> = {},
): Api.StudentAttendanceResponse {
  return {
    studentId: randomUUID(),
    status: 'notPresent',
    changedBy: null,
    changedByName: null,
    changedAt: null,
    version: 0,
    name: 'Minji',
    classIds: [],
    ...overrides,
  };
}

export function buildAttendanceRecord(
  overrides: Partial<Api.AttendanceRecordResponse> = {},
): Api.AttendanceRecordResponse {
  return {
    studentId: randomUUID(),
    date: TODAY,
    status: 'arrived',
    changedBy: STAFF_ID,
    changedByName: 'Yoon Sera',
    changedAt: new Date().toISOString(),
    version: 1,
    ...overrides,
  };
}

export function buildDayAttendance(
  overrides: Partial<Api.DayAttendanceResponse> = {},
): Api.DayAttendanceResponse {
  return { date: TODAY, classes: [], sessions: [], students: [], ...overrides };
}

export function buildBatch(overrides: Partial<Api.BatchResponse> = {}): Api.BatchResponse {
  return {
    id: randomUUID(),
    body: 'Hello [Student] parent',
    title: null,
    type: 'SMS',
    imageKeys: [],
    requestedAt: null,
    scheduledAt: new Date().toISOString(),
    state: 'done',
    createdAt: new Date().toISOString(),
    createdBy: STAFF_ID,
    createdByName: 'Yoon Sera',
    recipientCount: 1,
    counts: { scheduled: 0, sent: 1, failed: 0, cancelled: 0 },
    ...overrides,
  };
}

export function buildAddressee(overrides: Partial<Api.Addressee> = {}): Api.Addressee {
  return {
    phone: createPhone(),
    name: 'Mom',
    source: 'guardian',
    guardianIds: [randomUUID()],
    studentIds: [randomUUID()],
    studentNames: ['Minji'],
    ...overrides,
  };
}

export function buildRecipient(overrides: Partial<Api.RecipientResponse> = {}): Api.RecipientResponse {
  const addressee = buildAddressee(overrides);
  return {
    id: randomUUID(),
    batchId: randomUUID(),
    studentId: addressee.studentIds[0] ?? null,
    renderedBody: 'Hello Minji parent',
    status: 'sent',
    failReason: null,
    updatedAt: new Date().toISOString(),
    ...addressee,
  };
}

export function buildBatchPreview(
  overrides: Partial<Api.BatchPreviewResponse> = {},
): Api.BatchPreviewResponse {
  const recipients = overrides.recipients ?? [buildAddressee()];
  return {
    body: 'Hello [Student] parent',
    title: null,
    type: 'SMS',
    byteCount: 18,
    recipientCount: recipients.length,
    recipients,
    requestedAt: null,
    scheduledAt: new Date().toISOString(),
    adjustmentReason: null,
    duplicatePhones: [],
    ...overrides,
  };
}
