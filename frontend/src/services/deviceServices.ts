import type { Services } from '.';
import { deviceConnectivity } from './connectivity';
import { deviceContacts } from './contacts';
import { createWebSocketNotifier } from './notifier';
import { devicePhotos } from './photos';
import { deviceSystemSettings } from './systemSettings';
import { deviceTimePicker } from './timePicker';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: deviceTokenStorage,
    connectivity: deviceConnectivity,
    systemSettings: deviceSystemSettings,
    notifier: createWebSocketNotifier(apiUrl),
    contacts: deviceContacts,
    photos: devicePhotos,
    timePicker: deviceTimePicker,
  };
}
