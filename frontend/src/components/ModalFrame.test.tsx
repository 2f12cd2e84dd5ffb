import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { ModalFrame } from './ModalFrame';

// The preset's mock emits no native event, so that each test controls their order.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

afterEach(() => jest.restoreAllMocks());

function Frame({ name, ...props }: { name: string; isVisible: boolean; onHidden?: () => void }) {
  return (
    <ModalFrame placement="center" onClose={jest.fn()} {...props}>
      <Text>{name}</Text>
    </ModalFrame>
  );
}

function TwoFrames({ visibleNames }: { visibleNames: string[] }) {
  return ['Sheet', 'Dialog'].map((name) => (
    <Frame key={name} name={name} isVisible={visibleNames.includes(name)} />
  ));
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1_000));
}

function emitFromFirstModal(eventName: 'show' | 'dismiss') {
  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], eventName);
}

async function openAndCloseFrame() {
  const onHidden = jest.fn();
  render(<Frame name="Sheet" isVisible onHidden={onHidden} />);
  await finishAnimations();
  screen.rerender(<Frame name="Sheet" isVisible={false} onHidden={onHidden} />);
  await finishAnimations();
  return onHidden;
}

async function requestDialogOverSheet() {
  render(<TwoFrames visibleNames={['Sheet']} />);
  emitFromFirstModal('show');
  screen.rerender(<TwoFrames visibleNames={['Sheet', 'Dialog']} />);
  await finishAnimations();
}

it('calls onHidden on iOS only after the native dismissal', async () => {
  const onHidden = await openAndCloseFrame();
  expect(onHidden).not.toHaveBeenCalled();

  emitFromFirstModal('dismiss');

  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('calls onHidden on Android after the exit animation', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const onHidden = await openAndCloseFrame();

  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('does not present a modal while another is presented', async () => {
  await requestDialogOverSheet();

  expect(screen.queryByText('Dialog')).toBeNull();
});

it('presents a waiting modal once the other is dismissed', async () => {
  await requestDialogOverSheet();

  screen.rerender(<TwoFrames visibleNames={['Dialog']} />);
  await finishAnimations();
  emitFromFirstModal('dismiss');
  await finishAnimations();

  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});
