import { Platform } from 'react-native';

import { deviceContacts } from './contacts';

// Only the native module is replaced, so the JavaScript layer of expo-contacts runs. As on a device,
// the class is named ContactNext on iOS and Contact on Android.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  const contactClass = Object.assign(function Contact() {}, {
    getAllDetails: jest.fn(),
    presentAccessPicker: jest.fn(),
  });
  const contactsModule = {
    [actual.Platform.OS === 'ios' ? 'ContactNext' : 'Contact']: contactClass,
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  };
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'ExpoContactsNext' ? contactsModule : actual.requireNativeModule(name),
  };
});

const nativeModule = jest.requireMock('expo-modules-core').requireNativeModule('ExpoContactsNext');

const PERMISSION_CASES =
  Platform.OS === 'ios'
    ? [
        { response: { status: 'granted', granted: true, accessPrivileges: 'all' }, expected: 'granted' },
        { response: { status: 'granted', granted: true, accessPrivileges: 'limited' }, expected: 'limited' },
        { response: { status: 'denied', granted: false, accessPrivileges: 'none' }, expected: 'denied' },
        {
          response: { status: 'undetermined', granted: false, accessPrivileges: 'none' },
          expected: 'denied',
        },
      ]
    : [
        { response: { status: 'granted', granted: true }, expected: 'granted' },
        { response: { status: 'denied', granted: false }, expected: 'denied' },
        { response: { status: 'undetermined', granted: false }, expected: 'denied' },
      ];

beforeEach(() => {
  jest.clearAllMocks();
});

it.each(PERMISSION_CASES)('reads the permission $response as $expected', async ({ response, expected }) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceContacts.getPermission()).toBe(expected);
});

it.each(PERMISSION_CASES)(
  'reads the prompt result $response as $expected',
  async ({ response, expected }) => {
    nativeModule.requestPermissionsAsync.mockResolvedValue(response);

    expect(await deviceContacts.requestPermission()).toBe(expected);
  },
);

it('does not prompt when it reads the permission', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });

  await deviceContacts.getPermission();

  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reads only names and numbers, in one call', async () => {
  nativeModule.Contact.getAllDetails.mockResolvedValue([]);

  await deviceContacts.listContacts();

  expect(nativeModule.Contact.getAllDetails.mock.calls).toEqual([[['fullName', 'phones']]]);
});

it('returns the name and numbers of a contact', async () => {
  nativeModule.Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: 'Bus driver', phones: [{ id: '2', label: 'mobile', number: '010 5550 7101' }] },
  ]);

  expect(await deviceContacts.listContacts()).toEqual([
    { id: '1', name: 'Bus driver', numbers: ['010 5550 7101'] },
  ]);
});

it('accepts a null name and skips a null number', async () => {
  nativeModule.Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, phones: [{ id: '2', label: null, number: null }] },
  ]);

  expect(await deviceContacts.listContacts()).toEqual([{ id: '1', name: '', numbers: [] }]);
});

it('presents the native access picker', async () => {
  await deviceContacts.presentAccessPicker();

  expect(nativeModule.Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});
