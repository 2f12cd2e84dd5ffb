import { NavigationContainer } from '@react-navigation/native';
import { act, cleanupAsync, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useConnectionStore } from '../../src/api/connection';
import { client } from '../../src/api/generated/client.gen';
import type { AcademyResponse, StaffResponse } from '../../src/api/generated/types.gen';
import { AppProviders } from '../../src/AppProviders';
import { ConfirmDialogHost, ToastHost } from '../../src/components';
import type { Services } from '../../src/services';
import { useIsSignedIn } from '../../src/session/account';
import { resetAccountData } from '../../src/session/accountReset';
import { type Account, saveAccount } from '../../src/session/accountStorage';
import { getSession, useSessionStore } from '../../src/session/sessionStore';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { buildAcademy, buildDayAttendance, buildStaff } from './builders';
import { createFakeApi, type FakeApi } from './fakeApi';

export type RenderOptions = {
  api?: FakeApi;
  services?: FakeServices;
  academy?: Partial<AcademyResponse>;
  staff?: Partial<StaffResponse>;
  /** When false, no session is added to the storage before the launch. */
  isSignedIn?: boolean;
};

export const STORED_TOKENS = { accessToken: 'stored-access-token', refreshToken: 'stored-refresh-token' };

export function createTestServices() {
  return createFakeServices('https://api.kkachi.test');
}

function addDefaultReplies(api: FakeApi, { staff, academy }: Account) {
  let tokenCount = 0;
  const issueTokens = () => {
    tokenCount += 1;
    return { accessToken: `access-token-${tokenCount}`, refreshToken: `refresh-token-${tokenCount}`, staff };
  };
  api.byDefault('POST /auth/sign-in').reply(issueTokens);
  api.byDefault('POST /auth/refresh').reply(issueTokens);
  api.byDefault('POST /auth/sign-out').reply(null);
  api.byDefault('GET /academy').reply(academy);
  api.byDefault('GET /students').reply([]);
  api.byDefault('GET /classes').reply([]);
  api.byDefault('GET /batches').reply([]);
  api.byDefault('GET /recipients').reply({ items: [], nextCursor: null });
  api.byDefault('GET /attendance').reply(({ query }) => buildDayAttendance({ date: query.date }));
}

/** Advances the fake clock, and renders the updates that this causes. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') {
        listener(state);
      }
    }
  });
}

/** Discards the in-memory session as the end of the process would, and keeps the storage. */
export async function closeApp() {
  await cleanupAsync();
  // clearAllTimers also rewinds the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.mocked(AppState.addEventListener).mockClear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await resetAccountData(createTestServices());
}

afterEach(closeApp);

/** Renders the element that `createRoot` returns, and waits until the splash screen is gone. */
export async function launchApp(createRoot: (services: Services) => ReactElement, options: RenderOptions) {
  const { api = createFakeApi(), services = createTestServices(), isSignedIn = true } = options;
  const account = { staff: buildStaff(options.staff), academy: buildAcademy(options.academy) };
  addDefaultReplies(api, account);
  client.setConfig({ adapter: api.adapter });
  if (isSignedIn) {
    await services.tokenStorage.save(STORED_TOKENS);
    await saveAccount(account);
  }

  render(createRoot(services));
  await advanceTime(0);
  await waitFor(() => expect(screen.queryByTestId('splash-screen')).not.toBeOnTheScreen(), {
    timeout: 2_000,
  });
  await advanceTime(0);

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { user, api, services, ...account, queryClient: getSession()?.cache.queryClient };
}

function SignedInContent({ children }: { children: ReactElement }) {
  return (
    <NavigationContainer>
      {useIsSignedIn() && children}
      <ToastHost />
      <ConfirmDialogHost />
    </NavigationContainer>
  );
}

/** Renders one component in a signed-in session, without the navigators. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return launchApp(
    (services) => (
      <AppProviders services={services}>
        <SignedInContent>{element}</SignedInContent>
      </AppProviders>
    ),
    options,
  );
}
