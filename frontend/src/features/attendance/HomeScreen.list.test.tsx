import { act, screen } from '@testing-library/react-native';

import { buildClass, buildDayAttendance, buildGuardian, buildStudent } from '../../../dev/testing/builders';
import {
  buildMathStudent,
  createAttendanceApi,
  deferResponse,
  ENGLISH,
  getCardLabels,
  MATH,
  pullToRefresh,
  renderHomeScreen,
} from '../../../dev/testing/home';
import { advanceTime } from '../../../dev/testing/render';

const minji = buildMathStudent('Minji');
const junho = buildMathStudent('Junho');
const absentHajun = buildMathStudent('Hajun', { status: 'absent', version: 1 });
const studentWithoutClass = buildMathStudent('Yuna', { classIds: [] });

describe('Home list', () => {
  it('is headed by the academy’s date', async () => {
    await renderHomeScreen(createAttendanceApi([minji]));

    expect(screen.getByText('Monday, Jan 11')).toBeOnTheScreen();
  });

  it('shows the name, class, time of the last change and status on a card', async () => {
    const student = buildMathStudent('Yuna', { status: 'late', changedAt: '2027-01-11T06:38:00Z' });

    await renderHomeScreen(createAttendanceApi([student]));

    expect(screen.getByTestId('student-card')).toHaveTextContent(/Yuna.*Math A · 15:38.*Late/);
  });

  it('orders the classes by start time', async () => {
    const englishStudent = buildMathStudent('Jiwoo', { classIds: [ENGLISH.classId] });

    await renderHomeScreen(createAttendanceApi([englishStudent, minji], { sessions: [ENGLISH, MATH] }));

    expect(getCardLabels()).toEqual(['Minji, Not present', 'Jiwoo, Not present']);
  });

  it('lists a student under each class and counts the student once', async () => {
    const student = buildMathStudent('Minji', { classIds: [MATH.classId, ENGLISH.classId] });

    await renderHomeScreen(createAttendanceApi([student]));

    expect(getCardLabels()).toHaveLength(2);
    expect(screen.getByLabelText('Not present, 1')).toBeOnTheScreen();
  });

  it('adds the students without a class today under All students', async () => {
    const { user } = await renderHomeScreen(createAttendanceApi([minji, studentWithoutClass]));

    await user.press(screen.getByRole('radio', { name: 'All students' }));

    expect(getCardLabels()).toEqual(['Minji, Not present', 'Yuna, Not present']);
  });

  it('shows the enrolled classes of a student without a class today', async () => {
    const piano = buildClass({ name: 'Piano' });
    const api = createAttendanceApi([{ ...studentWithoutClass, classIds: [piano.id] }], { classes: [piano] });
    const { pressButton } = await renderHomeScreen(api);

    await pressButton('Show all students');

    expect(screen.getByText('Piano')).toBeOnTheScreen();
  });

  it('distinguishes students with the same name by a guardian’s last four digits', async () => {
    const secondMinji = buildMathStudent('Minji');
    const api = createAttendanceApi([minji, secondMinji, junho]);
    api
      .on('GET /students')
      .reply([
        buildStudent({ id: minji.studentId, guardians: [buildGuardian({ phone: '+821055500111' })] }),
        buildStudent({ id: secondMinji.studentId, guardians: [buildGuardian({ phone: '+821055500222' })] }),
        buildStudent({ id: junho.studentId, name: 'Junho' }),
      ]);

    await renderHomeScreen(api);

    await screen.findByText('Minji (0111)');
    expect(getCardLabels()).toEqual([
      'Minji (0111), Not present',
      'Minji (0222), Not present',
      'Junho, Not present',
    ]);
  });

  it('reloads on pull to refresh', async () => {
    const api = createAttendanceApi([minji]);
    await renderHomeScreen(api);
    api.on('GET /attendance').reply(buildDayAttendance({ sessions: [MATH], students: [minji, junho] }));

    await pullToRefresh();

    expect(await screen.findByLabelText('Junho, Not present')).toBeOnTheScreen();
  });

  it('keeps the list and offers a retry when a refresh fails', async () => {
    const { api } = await renderHomeScreen(createAttendanceApi([minji]));
    api.on('GET /attendance').replyWithStatus(500);

    await pullToRefresh();
    await advanceTime(1_000);

    expect(screen.getByTestId('toast')).toHaveTextContent(/Try again$/);
    expect(getCardLabels()).toEqual(['Minji, Not present']);
  });
});

describe('Home filter', () => {
  it('lists only the students of the selected count', async () => {
    const { pressButton } = await renderHomeScreen(createAttendanceApi([minji, absentHajun]));

    await pressButton('Absent, 1');

    expect(getCardLabels()).toEqual(['Hajun, Absent']);
  });

  it('keeps a marked card in its position', async () => {
    const { pressButton, selectStatus } = await renderHomeScreen(createAttendanceApi([minji, junho]));
    await pressButton('Not present, 2');

    await selectStatus('Minji', 'Arrived');

    expect(getCardLabels()).toEqual(['Minji, Arrived', 'Junho, Not present']);
  });

  it('removes a marked card on refresh', async () => {
    const { pressButton, selectStatus } = await renderHomeScreen(createAttendanceApi([minji, junho]));
    await pressButton('Not present, 2');
    await selectStatus('Minji', 'Arrived');

    await pullToRefresh();

    expect(getCardLabels()).toEqual(['Junho, Not present']);
  });

  it('appends a student whom a colleague gives the filtered status', async () => {
    const { pressButton, emitRecord } = await renderHomeScreen(createAttendanceApi([minji, absentHajun]));
    await pressButton('Absent, 1');

    await emitRecord({ studentId: minji.studentId, status: 'absent' });

    expect(getCardLabels()).toEqual(['Hajun, Absent', 'Minji, Absent']);
  });

  it('offers to clear a filter that matches no one', async () => {
    const { pressButton } = await renderHomeScreen(createAttendanceApi([minji]));
    await pressButton('Late, 0');

    await pressButton('Clear filter');

    expect(getCardLabels()).toEqual(['Minji, Not present']);
  });
});

describe('Home search', () => {
  it('finds a student by initial consonants', async () => {
    const { user } = await renderHomeScreen(
      createAttendanceApi([buildMathStudent('김민지'), buildMathStudent('이준호')]),
    );

    await user.type(screen.getByLabelText('Search by name'), 'ㄱㅁㅈ');

    expect(getCardLabels()).toEqual(['김민지, Not present']);
  });

  it('offers all students when the only match has no class today', async () => {
    const { user, pressButton } = await renderHomeScreen(createAttendanceApi([minji, studentWithoutClass]));
    await user.type(screen.getByLabelText('Search by name'), 'yu');

    await pressButton('Search all students');

    expect(getCardLabels()).toEqual(['Yuna, Not present']);
  });

  it('shows the no-results state when nothing matches', async () => {
    const { user } = await renderHomeScreen(createAttendanceApi([minji]));

    await user.type(screen.getByLabelText('Search by name'), 'z');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('Home states', () => {
  it('shows a skeleton and no counts while loading', async () => {
    const api = createAttendanceApi([minji]);
    deferResponse(api, 'GET /attendance');

    await renderHomeScreen(api);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByLabelText('Arrived, –')).toBeOnTheScreen();
  });

  it('shows the empty state when no students have class today', async () => {
    await renderHomeScreen(createAttendanceApi([studentWithoutClass]));

    expect(screen.getByText('No students have class today.')).toBeOnTheScreen();
  });

  it('shows the empty state when the academy has no students', async () => {
    await renderHomeScreen(createAttendanceApi([]));

    expect(screen.getByText('No students yet')).toBeOnTheScreen();
  });

  it('loads the list on a retry after an error', async () => {
    const api = createAttendanceApi([minji]);
    api.once('GET /attendance').replyWithStatus(500);
    api.once('GET /attendance').replyWithStatus(500);
    const { pressButton } = await renderHomeScreen(api);
    await advanceTime(1_000);

    await pressButton('Try again');

    expect(getCardLabels()).toEqual(['Minji, Not present']);
  });

  it('keeps the list under a banner while offline', async () => {
    const { services } = await renderHomeScreen(createAttendanceApi([minji]));

    act(() => services.connectivity.setConnected(false));

    expect(screen.getByText('Offline · showing the list from 15:42')).toBeOnTheScreen();
    expect(getCardLabels()).toEqual(['Minji, Not present']);
  });
});
