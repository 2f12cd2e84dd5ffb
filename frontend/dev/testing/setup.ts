import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo's mocks of these modules return undefined, and its fonts never load.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders no row until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2_400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2_400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

setUpTests();

const START_TIME = new Date('2027-01-11T15:42:00+09:00');

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]) {
  const message = format(...args);
  // react-native-modal uses this deprecated API.
  if (!message.startsWith('InteractionManager has been deprecated')) {
    consoleMessages.push(message);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  await AsyncStorage.clear();
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n\n')}`);
  }
});
