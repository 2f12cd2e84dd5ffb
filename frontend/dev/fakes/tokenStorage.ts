import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Tokens, TokenStorage } from '../../src/services/tokenStorage';

const STORAGE_KEY = 'fakeKeychain';

/** Stores the tokens unencrypted in AsyncStorage, so that they survive a reload of the browser preview. */
export function createFakeTokenStorage(): TokenStorage {
  return {
    load: async () => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as Tokens | null,
    save: (tokens) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clear: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
