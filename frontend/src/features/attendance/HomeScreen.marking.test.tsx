import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildAttendanceRecord, TODAY } from '../../../dev/testing/builders';
import {
  buildMathStudent,
  createAttendanceApi,
  deferResponse,
  ENGLISH,
  getCardLabels,
  MATH,
  renderHomeScreen,
} from '../../../dev/testing/home';
import { advanceTime } from '../../../dev/testing/render';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const UPDATE_ROUTE = 'PUT /attendance/{studentId}';
const BULK_ROUTE = 'POST /attendance/bulk';

const minji = buildMathStudent('Minji');
const junho = buildMathStudent('Junho');
const lateYuna = buildMathStudent('Yuna', {
  status: 'late',
  changedAt: '2027-01-11T06:38:00Z',
  changedByName: 'Kang Dohyun',
  version: 1,
});

describe('status sheet', () => {
  it('offers only the allowed moves', async () => {
    const { pressButton } = await renderHomeScreen(createAttendanceApi([lateYuna]));

    await pressButton('Yuna, Late');

    const sheet = within(screen.getByTestId('status-sheet'));
    expect(sheet.getAllByRole('button', { name: /^(Left|Not present)/ })).toHaveLength(2);
    expect(sheet.queryByRole('button', { name: /^(Arrived|Late|Absent)/ })).toBeNull();
  });

  it('shows who changed the status, and when', async () => {
    const { pressButton } = await renderHomeScreen(createAttendanceApi([lateYuna]));

    await pressButton('Yuna, Late');

    expect(screen.getByText('Marked by Kang Dohyun at 15:38')).toBeOnTheScreen();
  });

  it('follows a colleague’s change while it is open', async () => {
    const { pressButton, emitRecord } = await renderHomeScreen(createAttendanceApi([minji]));
    await pressButton('Minji, Not present');

    await emitRecord({ studentId: minji.studentId, status: 'arrived' });

    expect(
      within(screen.getByTestId('status-sheet')).getByRole('button', { name: 'Left' }),
    ).toBeOnTheScreen();
  });
});

describe('marking a student', () => {
  it('changes the card and the counts before the server answers', async () => {
    const api = createAttendanceApi([minji]);
    deferResponse(api, UPDATE_ROUTE);
    const { selectStatus } = await renderHomeScreen(api);

    await selectStatus('Minji', 'Arrived');

    expect(getCardLabels()).toEqual(['Minji, Arrived']);
    expect(screen.getByLabelText('Arrived, 1')).toBeOnTheScreen();
  });

  it('is confirmed by haptic feedback', async () => {
    const { selectStatus } = await renderHomeScreen(createAttendanceApi([minji]));
    jest.mocked(impactAsync).mockClear();

    await selectStatus('Minji', 'Arrived');

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('sends the date and the displayed status', async () => {
    const { api, selectStatus } = await renderHomeScreen(createAttendanceApi([minji]));

    await selectStatus('Minji', 'Late');

    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      {
        path: { studentId: minji.studentId },
        body: { date: TODAY, status: 'late', previousStatus: 'notPresent' },
      },
    ]);
  });

  it('offers the swipe’s move as an accessibility action', async () => {
    await renderHomeScreen(createAttendanceApi([lateYuna]));

    fireEvent(screen.getByLabelText('Yuna, Late'), 'accessibilityAction');
    await advanceTime(0);

    expect(getCardLabels()).toEqual(['Yuna, Left']);
  });

  it('rolls back only the card whose save fails, and names it', async () => {
    const api = createAttendanceApi([minji, junho]);
    deferResponse(api, UPDATE_ROUTE);
    api.once(UPDATE_ROUTE).replyWithStatus(500);
    const { selectStatus } = await renderHomeScreen(api);

    await selectStatus('Minji', 'Arrived');
    await selectStatus('Junho', 'Arrived');

    expect(getCardLabels()).toEqual(['Minji, Arrived', 'Junho, Not present']);
    expect(screen.getByText(/^Couldn’t save Junho\./)).toBeOnTheScreen();
  });

  it('saves on a retry after a timeout', async () => {
    const api = createAttendanceApi([minji]);
    api.once(UPDATE_ROUTE).failWithTimeout();
    const { selectStatus, pressButton } = await renderHomeScreen(api);
    await selectStatus('Minji', 'Arrived');

    await pressButton('Try again');

    expect(getCardLabels()).toEqual(['Minji, Arrived']);
  });

  it('is blocked while offline, and is not sent on reconnection', async () => {
    const { api, services, selectStatus } = await renderHomeScreen(createAttendanceApi([minji]));
    act(() => services.connectivity.setConnected(false));

    await selectStatus('Minji', 'Arrived');
    act(() => services.connectivity.setConnected(true));
    await advanceTime(1_000);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('is undone from the toast', async () => {
    const { selectStatus, pressButton } = await renderHomeScreen(createAttendanceApi([minji]));
    await selectStatus('Minji', 'Absent');

    await pressButton('Undo');

    expect(getCardLabels()).toEqual(['Minji, Not present']);
  });

  it('keeps a colleague’s later mark on undo', async () => {
    const api = createAttendanceApi([minji]);
    const colleagueRecord = buildAttendanceRecord({ studentId: minji.studentId, status: 'left', version: 2 });
    api.on(BULK_ROUTE).reply({ updated: [], skipped: [colleagueRecord] });
    const { selectStatus, pressButton } = await renderHomeScreen(api);
    await selectStatus('Minji', 'Arrived');

    await pressButton('Undo');

    expect(getCardLabels()).toEqual(['Minji, Left']);
  });
});

describe('marking a class', () => {
  it('marks the remaining students arrived in one request', async () => {
    const { api, pressButton } = await renderHomeScreen(createAttendanceApi([minji, junho, lateYuna]));

    await pressButton('Mark all arrived, Math A');

    expect(getCardLabels()).toEqual(['Minji, Arrived', 'Junho, Arrived', 'Yuna, Late']);
    expect(api.getRequests(BULK_ROUTE)).toHaveLength(1);
  });

  it('shows and reports a mark that a colleague made first', async () => {
    const api = createAttendanceApi([minji, junho]);
    api.once(BULK_ROUTE).reply({
      updated: [buildAttendanceRecord({ studentId: minji.studentId })],
      skipped: [buildAttendanceRecord({ studentId: junho.studentId, status: 'absent' })],
    });
    const { pressButton } = await renderHomeScreen(api);

    await pressButton('Mark all arrived, Math A');

    expect(getCardLabels()).toEqual(['Minji, Arrived', 'Junho, Absent']);
    expect(
      screen.getByText('1 student marked arrived. Kept a colleague’s mark for 1 student.'),
    ).toBeOnTheScreen();
  });

  it('undoes only the students that it marked', async () => {
    const { pressButton } = await renderHomeScreen(createAttendanceApi([minji, lateYuna]));
    await pressButton('Mark all arrived, Math A');

    await pressButton('Undo');

    expect(getCardLabels()).toEqual(['Minji, Not present', 'Yuna, Late']);
  });

  it('rolls every card back when the request fails', async () => {
    const api = createAttendanceApi([minji, junho]);
    api.once(BULK_ROUTE).replyWithStatus(500);
    const { pressButton } = await renderHomeScreen(api);

    await pressButton('Mark all arrived, Math A');

    expect(getCardLabels()).toEqual(['Minji, Not present', 'Junho, Not present']);
  });

  it('marks the present students left, except those with a later class', async () => {
    const staying = buildMathStudent('Hajun', {
      status: 'arrived',
      classIds: [MATH.classId, ENGLISH.classId],
    });
    const { pressButton } = await renderHomeScreen(createAttendanceApi([lateYuna, staying, minji]));
    await pressButton('Mark all left, Math A');

    await pressButton('Mark left');

    expect(getCardLabels()).toEqual(['Yuna, Left', 'Hajun, Arrived', 'Minji, Not present', 'Hajun, Arrived']);
  });

  it('marks no one left when the dialog is cancelled', async () => {
    const { api, pressButton } = await renderHomeScreen(createAttendanceApi([lateYuna]));
    await pressButton('Mark all left, Math A');

    await pressButton('Cancel');

    expect(api.getRequests(BULK_ROUTE)).toEqual([]);
  });
});
