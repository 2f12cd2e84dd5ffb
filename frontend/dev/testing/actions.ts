import { act, screen, within, type userEvent } from '@testing-library/react-native';

import type { BatchResponse } from '../../src/api/generated/types.gen';
import type { FakeServices } from '../fakes/services';
import { advanceTime } from './render';

type User = ReturnType<typeof userEvent.setup>;

// Covers a modal's animation, the live-update throttle and one query retry.
const SETTLE_TIME_MS = 1_000;

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

/** Presses a button, inside the element with `containerTestId` if given, and waits for its effects. */
export async function pressButton(user: User, name: string | RegExp, containerTestId?: string) {
  const container = containerTestId ? within(screen.getByTestId(containerTestId)) : screen;
  await user.press(container.getByRole('button', { name }));
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

export async function emitBatchEvent(services: FakeServices, batch: BatchResponse) {
  act(() => services.notifier.emit({ type: 'batch', batchIds: [batch.id] }));
  await advanceTime(SETTLE_TIME_MS);
}

export async function setConnected(services: FakeServices, isConnected: boolean) {
  act(() => services.connectivity.setConnected(isConnected));
  await advanceTime(SETTLE_TIME_MS);
}
