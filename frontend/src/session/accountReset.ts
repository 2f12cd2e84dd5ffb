import type { Services } from '../services';

type AccountResetListener = (services: Services) => void | Promise<void>;

const listeners = new Set<AccountResetListener>();

/**
 * Registers a feature's cleanup of its in-memory data, such as the draft. It runs on sign-out and when
 * another account signs in, but not when a session expires.
 */
export function onAccountReset(listener: AccountResetListener): void {
  listeners.add(listener);
}

/** Runs every listener, even if one of them fails. */
export async function resetAccountData(services: Services): Promise<void> {
  await Promise.allSettled([...listeners].map(async (listener) => listener(services)));
}
