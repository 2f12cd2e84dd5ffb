import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { showToast } from '../components';
import { i18n } from '../i18n';

type ConnectionState = { isDeviceConnected: boolean; isServerReachable: boolean };

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

function selectIsOnline(state: ConnectionState): boolean {
  return state.isDeviceConnected && state.isServerReachable;
}

// Queries pause while offline, and refetch when the connection returns.
useConnectionStore.subscribe((state) => onlineManager.setOnline(selectIsOnline(state)));

export function isOnline(): boolean {
  return selectIsOnline(useConnectionStore.getState());
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline);
}

/** Guards an action that needs the server. When offline, shows "No connection" and returns false. */
export function ensureOnline(): boolean {
  if (!isOnline()) {
    showToast({ message: i18n.t('common.noConnection'), kind: 'offline' });
  }
  return isOnline();
}
