import type {
  ClassSessionResponse,
  DayAttendanceResponse,
  StudentResponse,
} from '../../api/generated/types.gen';
import { findDuplicates } from '../../rules/findDuplicates';
import { appendLastDigits } from '../../rules/phone';
import type { DisplayedStatuses } from './status/displayedState';
import { isPresent } from './status/statusRules';

/** A day without its statuses, so that marking a student does not change it. */
type DayStructure = Pick<DayAttendanceResponse, 'classes' | 'sessions'> & {
  students: Pick<DayAttendanceResponse['students'][number], 'studentId' | 'name' | 'classIds'>[];
};

export type RosterStudent = {
  id: string;
  name: string;
  /** The name, followed by a guardian's last four digits if another student has the same name. */
  displayName: string;
  /** The day's classes, or every class of a student who has none that day. */
  classNames: string[];
  /** The day's sessions, by start time. */
  sessions: ClassSessionResponse[];
};

export type RosterSection = { session: ClassSessionResponse; students: RosterStudent[] };

export type Roster = { all: RosterStudent[]; today: RosterStudent[]; sections: RosterSection[] };

export function selectDayStructure({ classes, sessions, students }: DayAttendanceResponse): DayStructure {
  return {
    classes,
    sessions,
    students: students.map(({ studentId, name, classIds }) => ({ studentId, name, classIds })),
  };
}

export function buildRoster(day: DayStructure, studentsWithGuardians: StudentResponse[]): Roster {
  const duplicateNames = findDuplicates(day.students.map(({ name }) => name));
  const phonesById = new Map(studentsWithGuardians.map(({ id, guardians }) => [id, guardians[0]?.phone]));
  const daySessions = [...day.sessions].sort((first, second) =>
    first.startTime.localeCompare(second.startTime),
  );

  const all = day.students.map(({ studentId, name, classIds }): RosterStudent => {
    const phone = duplicateNames.has(name) ? phonesById.get(studentId) : undefined;
    const sessions = daySessions.filter((session) => classIds.includes(session.classId));
    const classNames =
      sessions.length > 0
        ? [...new Set(sessions.map((session) => session.className))]
        : day.classes.filter(({ id }) => classIds.includes(id)).map((dayClass) => dayClass.name);
    return {
      id: studentId,
      name,
      displayName: phone ? appendLastDigits(name, phone) : name,
      classNames,
      sessions,
    };
  });

  const today = all.filter((student) => student.sessions.length > 0);
  const sections = daySessions
    .map((session) => ({ session, students: today.filter((student) => student.sessions.includes(session)) }))
    .filter((section) => section.students.length > 0);
  return { all, today, sections };
}

type SectionSummary = {
  presentCount: number;
  unmarkedIds: string[];
  /** The present students who have no later class. */
  leavingIds: string[];
};

export function summarizeSection(
  { session, students }: RosterSection,
  statuses: DisplayedStatuses,
): SectionSummary {
  const presentStudents = students.filter(({ id }) => isPresent(statuses.get(id)));
  return {
    presentCount: presentStudents.length,
    unmarkedIds: students.filter(({ id }) => statuses.get(id) === 'notPresent').map(({ id }) => id),
    leavingIds: presentStudents
      .filter(({ sessions }) => sessions.every(({ startTime }) => startTime <= session.startTime))
      .map(({ id }) => id),
  };
}
