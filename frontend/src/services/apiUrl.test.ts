import { parseProductionApiUrl } from './apiUrl';

it.each([
  ['https://api.kkachi.test', 'https://api.kkachi.test'],
  ['https://kkachi.test:8443/api/', 'https://kkachi.test:8443/api'],
])('accepts %s', (value, expected) => {
  expect(parseProductionApiUrl(value)).toBe(expected);
});

it.each([undefined, '', 'http://api.kkachi.test', 'api.kkachi.test', 'https://'])('refuses %p', (value) => {
  expect(() => parseProductionApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
