import type { Notifier, NotifierMessage } from '../../src/services/notifier';

export type FakeNotifier = Notifier & {
  emit: (message: NotifierMessage) => void;
  isRegistered: () => boolean;
};

/** Delivers only the messages passed to `emit`, including `ready`. */
export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (message) => listeners.forEach((listener) => listener(message)),
    isRegistered: () => isRegistered,
  };
}
