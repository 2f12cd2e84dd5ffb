import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildAddressee, NO_STUDENT } from '../../../dev/testing/builders';
import { getBodyInput, renderCompose } from '../../../dev/testing/compose';
import { advanceTime } from '../../../dev/testing/render';
import * as chips from '../../components/Chip';
import * as messageRules from '../../rules/message';

const MANUAL_RECIPIENT = buildAddressee({ ...NO_STUDENT, source: 'manual', name: null });

function buildRecipients(count: number) {
  return Array.from({ length: count }, (_, index) => buildAddressee({ studentNames: [`Student ${index}`] }));
}

describe('byte counter', () => {
  it('counts the longest rendered body', async () => {
    const recipients = [['Jo'], ['김민지', '김민준'], ['Alexander']].map((studentNames) =>
      buildAddressee({ studentNames }),
    );

    await renderCompose({ draft: { body: 'Hi [Student]' }, recipients });

    expect(screen.getByLabelText('17 of 90 bytes')).toBeOnTheScreen();
  });

  it('counts the literal body when there is no recipient', async () => {
    await renderCompose({ draft: { body: 'Hi [Student]' }, recipients: [] });

    expect(screen.getByLabelText('12 of 90 bytes')).toBeOnTheScreen();
  });

  it('says by how many bytes the body is over the limit', async () => {
    await renderCompose({ draft: { body: '가'.repeat(1002) } });

    expect(screen.getByText(/4 bytes over the limit/)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('moves the byte counter out of the scrolling content while the keyboard is open', async () => {
    const mockKeyboardState = jest.mocked(useKeyboardState);
    const defaultImplementation = mockKeyboardState.getMockImplementation();
    mockKeyboardState.mockReturnValue(true);

    await renderCompose();
    mockKeyboardState.mockImplementation(defaultImplementation);

    expect(screen.getByLabelText('0 of 90 bytes')).toBeOnTheScreen();
    expect(within(screen.getByTestId('screen-content')).queryByLabelText('0 of 90 bytes')).toBeNull();
  });

  it('offers a title once the message becomes an LMS', async () => {
    await renderCompose({ draft: { body: 'a'.repeat(90) } });
    expect(screen.queryByLabelText('Title')).toBeNull();

    fireEvent.changeText(getBodyInput(), 'a'.repeat(91));

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('leaves typed text as it is, without normalizing it', async () => {
    await renderCompose();

    fireEvent.changeText(getBodyInput(), '\u1106\u1175 — •');

    expect(getBodyInput().props.value).toBe('\u1106\u1175 — •');
  });

  it('inserts the placeholder in place of the selection', async () => {
    const { pressButton } = await renderCompose({ draft: { body: 'Hello NAME parent' } });
    fireEvent(getBodyInput(), 'selectionChange', { nativeEvent: { selection: { start: 6, end: 10 } } });

    await pressButton('Insert [Student]');

    expect(getBodyInput()).toHaveDisplayValue('Hello [Student] parent');
  });

  it('inserts the placeholder at the end when the field has had no cursor', async () => {
    const { pressButton } = await renderCompose({ draft: { body: 'Hello ' } });

    await pressButton('Insert [Student]');

    expect(getBodyInput()).toHaveDisplayValue('Hello [Student]');
  });

  it('clears the text and the recipients after a confirmation', async () => {
    const { pressButton, user } = await renderCompose({ draft: { body: 'Hello' } });

    await pressButton('Clear');
    await user.press(within(screen.getByTestId('confirm-dialog')).getByRole('button', { name: 'Clear' }));
    await advanceTime(1000);

    expect(getBodyInput()).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });
});

describe('with 1,000 recipients', () => {
  async function typeOneCharacter(spy: jest.SpyInstance) {
    await renderCompose({ draft: { body: 'Hello [Student]' }, recipients: buildRecipients(1000) });
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
    fireEvent.changeText(getBodyInput(), 'Hello [Student]!');
  }

  it('re-renders no recipient chip on a keystroke', async () => {
    const renderChip = jest.spyOn(chips, 'RemovableChip');

    await typeOneCharacter(renderChip);

    expect(renderChip).not.toHaveBeenCalled();
  });

  it('renders only the longest body on a keystroke', async () => {
    const renderBody = jest.spyOn(messageRules, 'renderBody');

    await typeOneCharacter(renderBody);

    // Once for the editor and once for its toolbar.
    expect(renderBody).toHaveBeenCalledTimes(2);
  });
});

describe('Send now', () => {
  it.each([
    { draft: { body: 'Hello' }, recipients: [], expected: 'Add at least one recipient.' },
    { draft: { body: 'Hello' }, recipients: buildRecipients(1001), expected: /1,000 recipients at most/ },
    { draft: { body: ' \n' }, expected: 'Write a message first.' },
    { draft: { body: '[Student]' }, recipients: [MANUAL_RECIPIENT], expected: /would get an empty text/ },
    { draft: { body: 'a'.repeat(2001) }, expected: /over 2,000 bytes/ },
    { draft: { body: 'a'.repeat(91), title: '가'.repeat(21) }, expected: /title is over 40 bytes/ },
  ])('shows the validation error $expected', async ({ expected, ...options }) => {
    const { pressButton } = await renderCompose(options);

    await pressButton('Send now');

    expect(within(screen.getByTestId('toast')).getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Review')).toBeNull();
  });

  it('is blocked while offline', async () => {
    const { pressButton, services } = await renderCompose({ draft: { body: 'Hello' } });
    act(() => services.connectivity.setConnected(false));

    await pressButton('Send now');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Review')).toBeNull();
  });
});

describe('Schedule', () => {
  it.each([
    { field: 'Time', value: '15:45', expected: 'Choose a time at least 5 minutes from now.' },
    { field: 'Date', value: '2027-04-12', expected: 'Choose a time within the next 90 days.' },
  ])('refuses $field $value', async ({ field, value, expected }) => {
    const { pressButton } = await renderCompose({ draft: { body: 'Hello' } });
    await pressButton('Schedule');

    fireEvent(screen.getByLabelText(field), 'change', { target: { value } });
    await pressButton('Continue');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('writes an exam notice with the chosen date and time', async () => {
    const { pressButton } = await renderCompose();
    await pressButton('Exam schedule');

    fireEvent(screen.getByLabelText('Date'), 'change', { target: { value: '2027-01-22' } });
    fireEvent(screen.getByLabelText('Time'), 'change', { target: { value: '16:00' } });
    await pressButton('Use this text');

    expect(getBodyInput()).toHaveDisplayValue(
      '[Haneul Academy] The exam for [Student] is on Fri, Jan 22 at 16:00.',
    );
  });

  it('writes a notice in Korean while the app is in English', async () => {
    const { pressButton, user } = await renderCompose();
    await pressButton('Attendance');

    await user.press(screen.getByText('한국어'));
    await pressButton('Use this text');

    expect(getBodyInput()).toHaveDisplayValue(
      '[Haneul Academy] [학생] 학생이 1월 11일 (월) 수업에 결석했습니다.',
    );
  });

  it('offers no announcement until it has details', async () => {
    const { pressButton } = await renderCompose();

    await pressButton('Announcement');

    expect(screen.getByRole('button', { name: 'Use this text' })).toBeDisabled();
  });

  it('says that a notice replaces existing text', async () => {
    const { pressButton } = await renderCompose({ draft: { body: 'My own words' } });

    await pressButton('Closure');

    expect(screen.getByRole('button', { name: 'Replace my text with this' })).toBeOnTheScreen();
  });
});
