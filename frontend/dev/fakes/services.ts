import type { Services } from '../../src/services';
import { createFakeConnectivity, type FakeConnectivity } from './connectivity';
import { createFakeContacts, type FakeContacts } from './contacts';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakePhotos, type FakePhotos } from './photos';
import { createFakeSystemSettings, type FakeSystemSettings } from './systemSettings';
import { createFakeTimePicker } from './timePicker';
import { createFakeTokenStorage } from './tokenStorage';

export type FakeServices = Services & {
  connectivity: FakeConnectivity;
  systemSettings: FakeSystemSettings;
  notifier: FakeNotifier;
  contacts: FakeContacts;
  photos: FakePhotos;
};

export function createFakeServices(apiUrl: string): FakeServices {
  return {
    apiUrl,
    tokenStorage: createFakeTokenStorage(),
    connectivity: createFakeConnectivity(),
    systemSettings: createFakeSystemSettings(),
    notifier: createFakeNotifier(),
    contacts: createFakeContacts(),
    photos: createFakePhotos(),
    timePicker: createFakeTimePicker(),
  };
}
