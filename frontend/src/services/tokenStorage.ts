import * as SecureStore from 'expo-secure-store';
import { z } from 'zod/v3';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

export type TokenStorage = {
  /** Resolves to null when nothing is stored, and rejects when the stored value is unreadable. */
  load: () => Promise<Tokens | null>;
  save: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
};

const STORAGE_KEY = 'tokens';

// THIS_DEVICE_ONLY excludes the item from iOS backups and device migration.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : tokensSchema.parse(JSON.parse(json));
  },
  save: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
