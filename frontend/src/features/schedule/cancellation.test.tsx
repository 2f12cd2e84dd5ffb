import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';

const route = { name: 'Schedule' } as const;

async function renderTwoBatches() {
  const { api, addScheduledBatch } = createBatchApi();
  const exam = addScheduledBatch('Exam', '2027-01-11T17:00:00+09:00');
  const tuition = addScheduledBatch('Tuition', '2027-01-11T18:00:00+09:00');
  const app = await renderApp({ api, route });
  await screen.findByText('Exam');
  const getCancelledIds = () => api.getRequests('POST /batches/cancel').map(({ body }) => body.batchIds);
  return { ...app, exam, tuition, getCancelledIds };
}

async function renderWithAllSelected() {
  const app = await renderTwoBatches();
  await pressButton(app.user, 'Select');
  await pressButton(app.user, 'Select all');
  return app;
}

async function triggerCancelAction(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'cancel' },
  });
  await advanceTime(1_000);
}

describe('one batch', () => {
  it('is cancelled by its swipe button after confirmation', async () => {
    const { user, exam, getCancelledIds } = await renderTwoBatches();

    await user.press(screen.getAllByTestId('swipe-action', { includeHiddenElements: true })[0]!);
    await pressButton(user, 'Cancel message', 'confirm-dialog');

    expect(getCancelledIds()).toEqual([[exam.id]]);
  });

  it('is cancelled by its accessibility action after confirmation', async () => {
    const { user } = await renderTwoBatches();

    await triggerCancelAction(/Tuition/);
    await pressButton(user, 'Cancel message', 'confirm-dialog');

    expect(screen.getByRole('button', { name: /Tuition/ })).toHaveTextContent(/Cancelled/);
  });

  it('is kept when the user declines', async () => {
    const { user, getCancelledIds } = await renderTwoBatches();

    await triggerCancelAction(/Exam/);
    await pressButton(user, 'Keep scheduled');

    expect(getCancelledIds()).toEqual([]);
  });

  it('is not cancelled offline', async () => {
    const { services } = await renderTwoBatches();
    await setConnected(services, false);

    await triggerCancelAction(/Exam/);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  });
});

describe('selection mode', () => {
  it('starts with the long-pressed batch selected', async () => {
    const { user } = await renderTwoBatches();

    await user.longPress(screen.getByRole('button', { name: /Exam/ }));

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Exam/);
  });

  it('disables the cancel button while nothing is selected', async () => {
    const { user } = await renderTwoBatches();

    await pressButton(user, 'Select');

    expect(screen.getByRole('button', { name: 'Cancel selected' })).toBeDisabled();
  });

  it('ends on the Android back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderTwoBatches();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton(user, 'Select');
    platform.restore();
    const [, handleBackPress] = addEventListener.mock.lastCall!;

    act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('cancels only the selected batches', async () => {
    const { user, tuition, getCancelledIds } = await renderWithAllSelected();
    await user.press(screen.getByRole('checkbox', { name: /Exam/ }));

    await pressButton(user, 'Cancel selected');
    await pressButton(user, 'Cancel message', 'confirm-dialog');

    expect(getCancelledIds()).toEqual([[tuition.id]]);
  });

  it.each([
    ['starts sending', { state: 'sending' }],
    ['moves to another day', { scheduledAt: '2027-01-12T08:00:00+09:00' }],
  ])('drops a selected batch that %s', async (_description, change) => {
    const { user, services, exam, tuition, getCancelledIds } = await renderWithAllSelected();
    await emitBatchEvent(services, Object.assign(exam, change));

    await pressButton(user, 'Cancel selected');
    await pressButton(user, 'Cancel message', 'confirm-dialog');

    expect(getCancelledIds()).toEqual([[tuition.id]]);
  });

  it('names the batch that a bulk cancel skipped because it was sending', async () => {
    const { user, exam } = await renderWithAllSelected();
    await pressButton(user, 'Cancel selected');
    exam.state = 'sending';

    await pressButton(user, 'Cancel 2 messages');

    const summary = within(screen.getByTestId('cancel-summary'));
    expect(summary.getByText('1 message cancelled')).toBeOnTheScreen();
    expect(summary.getByText('Exam')).toBeOnTheScreen();
    expect(summary.queryByText('Tuition')).toBeNull();
  });

  it('shows the batches as cancelled even if the refetch fails', async () => {
    const { user, api } = await renderWithAllSelected();
    api.on('GET /batches').replyWithStatus(500);

    await pressButton(user, 'Cancel selected');
    await pressButton(user, 'Cancel 2 messages');

    expect(screen.getAllByText('Cancelled')).toHaveLength(2);
  });

  it('keeps the selection and offers a retry when the request fails', async () => {
    const { user, api } = await renderWithAllSelected();
    api.once('POST /batches/cancel').replyWithStatus(500);

    await pressButton(user, 'Cancel selected');
    await pressButton(user, 'Cancel 2 messages');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
