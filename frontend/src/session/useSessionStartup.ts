import { useEffect, useState } from 'react';

import { setApiUrl } from '../api/client';
import { isOnline, useConnectionStore } from '../api/connection';
import type { Services } from '../services';
import { installAuthInterceptors } from './authInterceptors';
import { restoreSession } from './lifecycle';
import { refreshSession } from './refresh';
import { getSession } from './sessionStore';

export const SESSION_CHECK_TIMEOUT_MS = 1_500;

async function restoreAndCheckSession(services: Services): Promise<void> {
  const timeout = new Promise((resolve) => setTimeout(resolve, SESSION_CHECK_TIMEOUT_MS));
  await restoreSession(services);
  if (getSession() && isOnline()) {
    // A refusal has ended the session. After any other failure, Home opens from the cache.
    await Promise.race([refreshSession(services).catch(() => undefined), timeout]);
  }
}

/** Connects the API client to `services`, and returns true once the first screen is known. */
export function useSessionStartup(services: Services): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiUrl(services.apiUrl);
    const uninstallInterceptors = installAuthInterceptors(services);
    const unsubscribe = services.connectivity.subscribe((isDeviceConnected) =>
      useConnectionStore.setState({ isDeviceConnected }),
    );
    void restoreAndCheckSession(services).then(() => setIsRestored(true));
    return () => {
      uninstallInterceptors();
      unsubscribe();
    };
  }, [services]);

  return isRestored;
}
