import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnectionStore } from '../api/connection';
import { isServerUnreachableError } from '../api/errors';
import { getAcademyOptions } from '../api/generated/@tanstack/react-query.gen';
import type { AcademyResponse } from '../api/generated/types.gen';
import { useAcademy } from './account';
import { saveAccount } from './accountStorage';
import { getSession, useSessionStore } from './sessionStore';

export const REACHABILITY_POLL_INTERVAL_MS = 3_000;

function updateAcademy(academy: AcademyResponse): void {
  const session = getSession();
  if (session && session.account.academy !== academy) {
    const account = { ...session.account, academy };
    useSessionStore.setState({ session: { ...session, account } });
    // After a failed write, the next launch starts with the previous settings and fetches these again.
    saveAccount(account).catch(() => undefined);
  }
}

/**
 * Keeps the session's academy current. Its request is also the reachability check: while it gets no
 * response the app is offline, and the request is repeated.
 */
export function useAcademySync(): void {
  const isDeviceConnected = useConnectionStore((state) => state.isDeviceConnected);
  const { data: academy, error } = useQuery({
    ...getAcademyOptions(),
    initialData: useAcademy(),
    initialDataUpdatedAt: 0,
    enabled: isDeviceConnected,
    networkMode: 'always',
    refetchOnReconnect: false,
    refetchInterval: (query) => isServerUnreachableError(query.state.error) && REACHABILITY_POLL_INTERVAL_MS,
  });
  const isServerReachable = !isServerUnreachableError(error);

  useEffect(() => useConnectionStore.setState({ isServerReachable }), [isServerReachable]);
  useEffect(() => updateAcademy(academy), [academy]);
}
