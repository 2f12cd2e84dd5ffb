import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildStaff, buildStudent } from '../../dev/testing/builders';
import { createFakeApi } from '../../dev/testing/fakeApi';
import {
  advanceTime,
  createTestServices,
  renderWithProviders,
  STORED_TOKENS,
} from '../../dev/testing/render';
import { StudentListProbe } from '../../dev/testing/StudentListProbe';
import { onAccountReset } from './accountReset';
import { signIn, signOut } from './lifecycle';
import { refreshSession } from './refresh';
import { SESSION_CHECK_TIMEOUT_MS } from './useSessionStartup';

const credentials = { academyCode: 'HANEUL', username: 'sera', password: 'secret' };

let draft = '';
onAccountReset(() => {
  draft = '';
});

async function renderWithDraftAndCache() {
  const api = createFakeApi();
  api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);
  const result = await renderWithProviders(<StudentListProbe />, { api });
  await advanceTime(2_000);
  draft = 'Closed tomorrow';
  return result;
}

async function expireSession({ api, services }) {
  api.once('POST /auth/refresh').replyWithError(401, 'unauthorized');
  await act(() => refreshSession(services).catch(() => undefined));
}

describe('launch', () => {
  it('is signed out without a stored session', async () => {
    await renderWithProviders(<StudentListProbe />, { isSignedIn: false });

    expect(screen.queryByText('Signed in')).toBeNull();
  });

  it('is signed out when the server refuses the stored session', async () => {
    const api = createFakeApi();
    api.on('POST /auth/refresh').replyWithError(401, 'unauthorized');

    await renderWithProviders(<StudentListProbe />, { api });

    expect(screen.queryByText('Signed in')).toBeNull();
  });

  it('waits at most 1.5 s for the session check', async () => {
    const api = createFakeApi();
    api.on('POST /auth/refresh').reply(() => new Promise(() => {}));
    const launchedAt = Date.now();

    await renderWithProviders(<StudentListProbe />, { api });

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(Date.now() - launchedAt).toBeLessThanOrEqual(SESSION_CHECK_TIMEOUT_MS + 100);
  });

  it('deletes the tokens that the iOS keychain kept across a reinstall', async () => {
    const services = createTestServices();
    await services.tokenStorage.save(STORED_TOKENS);

    await renderWithProviders(<StudentListProbe />, { services, isSignedIn: false });

    expect(screen.queryByText('Signed in')).toBeNull();
    expect(await services.tokenStorage.load()).toBeNull();
  });

  it('is signed out when the token storage is unreadable', async () => {
    const services = createTestServices();
    jest.spyOn(services.tokenStorage, 'load').mockRejectedValue(new Error('Could not decrypt the value'));

    await renderWithProviders(<StudentListProbe />, { services });

    expect(screen.queryByText('Signed in')).toBeNull();
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { api, services } = await renderWithDraftAndCache();

    await act(() => signOut(services));

    expect(api.getRequests('POST /auth/sign-out')[0].body).toEqual({ refreshToken: 'refresh-token-1' });
  });

  it('clears the tokens, the account, the cache and the draft', async () => {
    const { services } = await renderWithDraftAndCache();

    await act(() => signOut(services));
    await advanceTime(2_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(draft).toBe('');
  });

  it('works offline', async () => {
    const { api, services } = await renderWithDraftAndCache();
    api.on('POST /auth/sign-out').failWithNetworkError();
    act(() => services.connectivity.setConnected(false));

    await act(() => signOut(services));

    expect(screen.queryByText('Signed in')).toBeNull();
    expect(await services.tokenStorage.load()).toBeNull();
  });
});

describe('expired session', () => {
  it('clears the stored data', async () => {
    const app = await renderWithDraftAndCache();

    await expireSession(app);
    await advanceTime(2_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the draft when the same account signs in', async () => {
    const app = await renderWithDraftAndCache();
    await expireSession(app);

    await act(() => signIn(app.services, credentials));

    expect(draft).toBe('Closed tomorrow');
  });

  it('discards the draft when another account signs in', async () => {
    const app = await renderWithDraftAndCache();
    await expireSession(app);
    const staff = buildStaff({ id: '00000000-0000-4000-8000-0000000000ff' });
    app.api.on('POST /auth/sign-in').reply({ ...STORED_TOKENS, staff });

    await act(() => signIn(app.services, credentials));

    expect(draft).toBe('');
  });
});
