import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import '../i18n';
import { BottomSheet, Button, confirmAction, ConfirmDialogHost, useModal } from '.';

const DIALOG_OPTIONS = { title: 'Cancel this message?', confirmLabel: 'Cancel message' };

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

function ExampleSheet({ onAction }: { onAction: () => void }) {
  const sheet = useModal();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <BottomSheet {...sheet.props} title="Options">
        <Button label="Continue" onPress={() => sheet.closeThen(onAction)} />
      </BottomSheet>
    </>
  );
}

async function openSheet() {
  const onAction = jest.fn();
  render(<ExampleSheet onAction={onAction} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await finishAnimations();
  return onAction;
}

async function openDialog() {
  const onResult = jest.fn();
  render(<ConfirmDialogHost />);
  act(() => void confirmAction(DIALOG_OPTIONS).then(onResult));
  await finishAnimations();
  return onResult;
}

describe('BottomSheet', () => {
  it('runs the closeThen action only after it has hidden', async () => {
    const onAction = await openSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect(onAction).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onAction).toHaveBeenCalledTimes(1);
  });

  it('closes with the Android back button', async () => {
    await openSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await finishAnimations();

    expect(screen.queryByText('Options')).toBeNull();
  });
});

describe('confirmAction', () => {
  it.each([
    ['Cancel message', true],
    ['Cancel', false],
  ])('resolves the button "%s" to %s', async (name, expected) => {
    const onResult = await openDialog();

    fireEvent.press(screen.getByRole('button', { name }));
    await finishAnimations();

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it('resolves a second call to false while a dialog is open', async () => {
    await openDialog();

    await expect(confirmAction(DIALOG_OPTIONS)).resolves.toBe(false);
  });

  it('resolves to false when its host unmounts', async () => {
    const onResult = await openDialog();

    screen.unmount();
    await finishAnimations();

    expect(onResult).toHaveBeenCalledWith(false);
  });
});
