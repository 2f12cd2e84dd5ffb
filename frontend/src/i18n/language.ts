import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n, type Language } from '.';

export type LanguagePreference = Language | 'system';

type LanguageState = {
  preference: LanguagePreference;
  setPreference: (preference: LanguagePreference) => void;
};

const storedStateSchema = z
  .object({ preference: z.enum(['system', 'en', 'ko']) })
  .catch({ preference: 'system' });

export const useLanguageStore = create<LanguageState>()(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'language',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored, current) => ({ ...current, ...storedStateSchema.parse(stored) }),
  }),
);

/** `deviceLanguageCodes` is in the order of the phone's language settings. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'ko') ?? 'en';
}

/** Keeps i18next on the chosen language. Returns true once the stored preference has been read. */
export function useLanguageSync(): boolean {
  const [isHydrated, setIsHydrated] = useState(false);
  const preference = useLanguageStore((state) => state.preference);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, deviceLanguageCodes);

  useEffect(() => {
    void Promise.resolve(useLanguageStore.persist.rehydrate()).then(() => setIsHydrated(true));
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return isHydrated;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
