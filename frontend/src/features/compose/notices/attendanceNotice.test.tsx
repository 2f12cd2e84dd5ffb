import { fireEvent, screen } from '@testing-library/react-native';

import { buildAddressee } from '../../../../dev/testing/builders';
import { getBodyInput, renderCompose, renderReview } from '../../../../dev/testing/compose';
import { buildMathStudent, createAttendanceApi } from '../../../../dev/testing/home';
import type { AttendanceStatus } from '../../../api/generated/types.gen';
import type { Draft } from '../draft/draftStore';
import { buildNotice, type NoticeStatus } from './buildNotice';

const MINJI = buildAddressee({ studentNames: ['Minji'] });

function buildDraft(status: NoticeStatus) {
  return buildNotice(
    { kind: 'attendance', status, date: new Date('2027-01-08T15:00:00+09:00') },
    { academy: { name: 'Haneul Academy', utcOffset: '+09:00' }, language: 'en' },
  );
}

function reviewAbsenceNotice(savedStatus: AttendanceStatus, edits: Partial<Draft> = {}) {
  const api = createAttendanceApi([
    buildMathStudent('Minji', { studentId: MINJI.studentIds[0], status: savedStatus }),
    buildMathStudent('Junho', { status: 'arrived' }),
  ]);
  return renderReview({ api, draft: { ...buildDraft('absent'), ...edits }, recipients: [MINJI] });
}

describe('in Compose', () => {
  it('keeps its status and date when it is reopened to change the language', async () => {
    const { pressButton, user } = await renderCompose({ draft: buildDraft('arrived') });
    await pressButton('Attendance');

    await user.press(screen.getByRole('radio', { name: '한국어' }));
    await pressButton('Replace my text with this');

    expect(getBodyInput()).toHaveDisplayValue(/1월 8일 \(금\).*등원했습니다/);
  });

  it('leaves no title on the next message once its text is erased', async () => {
    await renderCompose({ draft: buildDraft('absent') });

    fireEvent.changeText(getBodyInput(), '');
    fireEvent.changeText(getBodyInput(), '가'.repeat(120));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('starts from the new date after Compose has stayed open overnight', async () => {
    const { pressButton } = await renderCompose();
    await pressButton('Attendance');
    await pressButton('Use this text');
    fireEvent.changeText(getBodyInput(), '');
    jest.setSystemTime(new Date('2027-01-12T09:00:00+09:00'));

    await pressButton('Attendance');

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/Tue, Jan 12/);
  });

  it('offers no date after today', async () => {
    const { pressButton } = await renderCompose();

    await pressButton('Attendance');

    expect(screen.getAllByLabelText('Date').at(-1)).toHaveProp('max', '2027-01-11');
  });
});

describe('in the review', () => {
  it('is compared with the attendance of its own date', async () => {
    const { api } = await reviewAbsenceNotice('absent');

    expect(api.getRequests('GET /attendance').at(-1)?.query.date).toBe('2027-01-08');
  });

  it('can be sent when every addressed student has its status', async () => {
    await reviewAbsenceNotice('absent');

    expect(screen.getByRole('button', { name: 'Send to 1 recipient' })).toBeOnTheScreen();
  });

  it('needs a decision about a student with another status', async () => {
    await reviewAbsenceNotice('late');

    expect(screen.getByText('This attendance notice may not be true for 1 student.')).toBeOnTheScreen();
    expect(screen.queryByTestId('confirm-send')).not.toBeOnTheScreen();
  });

  it('is not compared once it has been rewritten into another message', async () => {
    await reviewAbsenceNotice('late', { body: '[Student] left an umbrella here.' });

    expect(screen.getByRole('button', { name: 'Send to 1 recipient' })).toBeOnTheScreen();
  });

  it('is sent for that student when the user includes them', async () => {
    const { api, pressButton } = await reviewAbsenceNotice('notPresent');

    await pressButton('Include them anyway');
    await pressButton('Send to 1 recipient');

    expect(api.getRequests('POST /batches')).toHaveLength(1);
  });
});
