import { FAILING_PHONE, type AcademyDescription } from '../../support/academy';

// Every name and number in this file is invented.
const ENGLISH = {
  academyName: 'Haneul Academy',
  classNames: ['Math A', 'English B', 'Science Lab'],
  studentNames: [
    'Kim Minji',
    'Lee Junho',
    'Park Seoyeon',
    'Choi Hajun',
    'Jung Yuna',
    'Han Jiwoo',
    'Oh Siwoo',
  ],
  guardianNames: ['Mom', 'Dad'],
  longAcademyName: 'Haneul International Language Academy',
  longClassName: 'Advanced Reading and Essay Writing II',
  longStudentName: 'Alexandria Montgomery-Featherstone',
  longGuardianName: 'Maternal grandmother (weekdays)',
  shortBody: 'We are closed today because of heavy snow.',
  title: 'Monthly test',
  longBody:
    'The monthly test for [Student] is on Friday at 16:00. Please bring a pencil case and the workbook.',
};

export type Sample = typeof ENGLISH;

const KOREAN: Sample = {
  academyName: '하늘학원',
  classNames: ['수학 A', '영어 B', '과학 실험'],
  studentNames: ['김민지', '이준호', '박서연', '최하준', '정유나', '한지우', '오시우'],
  guardianNames: ['어머니', '아버지'],
  longAcademyName: '하늘 국제 어학원 분당 정자 제2캠퍼스 초중등관',
  longClassName: '중등 심화 독해와 논술 특별 대비반 (화목)',
  longStudentName: '박하늘별님구름햇님보다사랑스러우리',
  longGuardianName: '외할머니 (평일 오후 연락)',
  shortBody: '폭설로 오늘 하루 휴원합니다.',
  title: '월말 평가 안내',
  longBody:
    '[학생] 학생의 월말 평가가 금요일 오후 4시에 있습니다. 필기구와 교재를 꼭 챙겨 보내 주세요. 감사합니다.',
};

export const SAMPLES = { en: ENGLISH, ko: KOREAN };

/** Five students in the first class, of whom one has a failing number and one has none, and two others. */
export function describeAcademy(sample: Sample): AcademyDescription {
  const [math, english, science] = sample.classNames;
  const [mother, father] = sample.guardianNames.map((name) => ({ name }));
  const students = [
    { classes: [math], guardians: [mother, father] },
    { classes: [math], guardians: [mother] },
    { classes: [math], guardians: [mother] },
    { classes: [math], guardians: [mother, { ...father, phone: FAILING_PHONE }] },
    { classes: [math], guardians: [] },
    { classes: [english], guardians: [mother] },
    { classes: [science], guardians: [father] },
  ];
  return {
    name: sample.academyName,
    classes: [
      { name: math, startTime: '15:00' },
      { name: english, startTime: '17:00' },
      { name: science, weekdays: [] },
    ],
    students: students.map((student, index) => ({ ...student, name: sample.studentNames[index] })),
  };
}

/** Two namesakes in one class, with every name close to the length limit. */
export function describeLongNameAcademy(sample: Sample): AcademyDescription {
  const student = {
    name: sample.longStudentName,
    classes: [sample.longClassName],
    guardians: [{ name: sample.longGuardianName }],
  };
  return {
    name: sample.longAcademyName,
    classes: [{ name: sample.longClassName }],
    students: [student, student],
  };
}
