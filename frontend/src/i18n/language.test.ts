import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

import { i18n } from '.';
import { resolveLanguage, useLanguageSync } from './language';

async function renderLanguageSync() {
  const { result } = renderHook(useLanguageSync);
  await waitFor(() => expect(result.current).toBe(true));
}

describe('resolveLanguage', () => {
  it.each([
    ['system', ['ko', 'en'], 'ko'],
    ['system', ['ja', 'ko'], 'ko'],
    ['system', ['ja', null], 'en'],
    ['en', ['ko'], 'en'],
  ] as const)('resolves preference %s with device languages %j to %s', (preference, codes, expected) => {
    expect(resolveLanguage(preference, [...codes])).toBe(expected);
  });
});

describe('useLanguageSync', () => {
  it('applies the stored preference', async () => {
    await AsyncStorage.setItem('language', JSON.stringify({ state: { preference: 'ko' }, version: 0 }));

    await renderLanguageSync();

    expect(i18n.language).toBe('ko');
  });

  it('follows the phone when the stored preference is unknown', async () => {
    await AsyncStorage.setItem('language', JSON.stringify({ state: { preference: 'fr' }, version: 0 }));

    await renderLanguageSync();

    expect(i18n.language).toBe('en');
  });

  it('finishes when the stored value is not JSON', async () => {
    await AsyncStorage.setItem('language', '{');

    await renderLanguageSync();

    expect(i18n.language).toBe('en');
  });
});
