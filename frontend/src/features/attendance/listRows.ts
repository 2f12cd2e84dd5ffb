import type { RosterSection, RosterStudent } from './roster';

export type ListRow =
  | { type: 'section'; key: string; section: RosterSection }
  | { type: 'student'; key: string; student: RosterStudent; className: string };

export function buildSectionRows(sections: RosterSection[]): ListRow[] {
  return sections.flatMap((section): ListRow[] => {
    const { id, className } = section.session;
    const studentRows = section.students.map((student): ListRow => ({
      type: 'student',
      key: `${id}:${student.id}`,
      student,
      className,
    }));
    return [{ type: 'section', key: id, section }, ...studentRows];
  });
}

export function buildFlatRows(students: RosterStudent[]): ListRow[] {
  return students.map((student) => ({
    type: 'student',
    key: student.id,
    student,
    className: student.classNames.join(', '),
  }));
}
