import { focusManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { useIsOnline } from '../api/connection';
import type { ServerEvent } from '../api/generated/types.gen';
import {
  BATCH_OPERATIONS,
  checkServerReachability,
  invalidateOperations,
  type OperationName,
} from '../api/queryClient';
import { useServices } from '../services';
import type { NotifierMessage } from '../services/notifier';
import { refreshSession } from './refresh';
import { getAccessToken } from './sessionStore';

const MIN_INVALIDATION_INTERVAL_MS = 500;

const STALE_OPERATIONS: Partial<Record<NotifierMessage['type'], OperationName[]>> = {
  batch: BATCH_OPERATIONS,
  roster: ['listStudents', 'listClasses', 'getAttendance'],
  academy: ['getAcademy'],
};

const useLiveStore = create(() => ({ isLive: false }));

/**
 * A large batch emits many events a second, and each invalidation cancels the refetch in flight. This
 * merges the events that arrive during a refetch into one more refetch.
 */
function createThrottledInvalidator(
  queryClient: QueryClient,
): (operationNames: OperationName[]) => Promise<void> {
  const pendingNames = new Set<OperationName>();
  let isRunning = false;

  return async (operationNames) => {
    operationNames.forEach((name) => pendingNames.add(name));
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (pendingNames.size > 0) {
      const refetch = invalidateOperations(queryClient, [...pendingNames]);
      pendingNames.clear();
      await Promise.all([
        refetch,
        new Promise((resolve) => setTimeout(resolve, MIN_INVALIDATION_INTERVAL_MS)),
      ]);
    }
    isRunning = false;
  };
}

/** Also reports the state to TanStack Query, which refetches on a return to the foreground. */
function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    // iOS is 'inactive' under a permission prompt or the control centre, where the socket stays open.
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  return isForeground;
}

/** Keeps the notifier registered while the app is online and in the foreground, and refetches on its events. */
export function useLiveUpdates(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    const invalidate = createThrottledInvalidator(queryClient);
    const unsubscribe = services.notifier.onMessage((message) => {
      if (message.type === 'ready') {
        useLiveStore.setState({ isLive: true });
        // Changes made before the subscription started produced no event.
        void queryClient.invalidateQueries();
      } else if (message.type === 'disconnected') {
        useLiveStore.setState({ isLive: false });
        checkServerReachability(queryClient);
      } else {
        void invalidate(STALE_OPERATIONS[message.type] ?? []);
      }
    });
    const unregister = services.notifier.register({
      getAccessToken,
      refreshAccessToken: () => refreshSession(services),
    });
    return () => {
      unsubscribe();
      unregister();
      useLiveStore.setState({ isLive: false });
    };
  }, [services, queryClient, isOnline, isForeground]);
}

/** Whether changes made on other phones currently arrive without a refresh. */
export function useIsLive(): boolean {
  return useLiveStore((state) => state.isLive);
}

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: Extract<ServerEvent, { type: Type }>) => void,
): void {
  const { notifier } = useServices();
  const handleMessage = useEffectEvent((message: NotifierMessage) => {
    if (message.type === type) {
      listener(message as Extract<ServerEvent, { type: Type }>);
    }
  });
  useEffect(() => notifier.onMessage((message) => handleMessage(message)), [notifier]);
}
