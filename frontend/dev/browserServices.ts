import type { Services } from '../src/services';
import { createWebSocketNotifier } from '../src/services/notifier';
import { createFakeServices, type FakeServices } from './fakes/services';

declare global {
  interface Window {
    /** Set by Playwright, so that the exported bundle does not depend on the test server's port. */
    apiUrl?: string;
    /** Scripts the stand-ins from the browser console or from Playwright. */
    fakes: Omit<FakeServices, 'notifier'>;
  }
}

/** Stand-ins for the phone's capabilities, with the real WebSocket notifier. */
export function createBrowserServices(apiUrl: string): Services {
  const services = { ...createFakeServices(apiUrl), notifier: createWebSocketNotifier(apiUrl) };
  window.addEventListener('offline', () => services.connectivity.setConnected(false));
  window.addEventListener('online', () => services.connectivity.setConnected(true));
  window.fakes = services;
  return services;
}
