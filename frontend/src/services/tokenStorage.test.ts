import * as SecureStore from 'expo-secure-store';

import { deviceTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

it('loads the saved tokens', async () => {
  await deviceTokenStorage.save(tokens);

  expect(await deviceTokenStorage.load()).toEqual(tokens);
});

it('loads null after clearing', async () => {
  await deviceTokenStorage.save(tokens);

  await deviceTokenStorage.clear();

  expect(await deviceTokenStorage.load()).toBeNull();
});

it('excludes the tokens from backup and device migration', async () => {
  await deviceTokenStorage.save(tokens);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', expect.any(String), {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('rejects a stored value that is not a token pair', async () => {
  await SecureStore.setItemAsync('tokens', '{"accessToken":1}');

  await expect(deviceTokenStorage.load()).rejects.toThrow('refreshToken');
});
