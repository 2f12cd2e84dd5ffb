import { createContext, useContext } from 'react';

import type { ConnectivityService } from './connectivity';
import type { ContactsService } from './contacts';
import type { Notifier } from './notifier';
import type { PhotosService } from './photos';
import type { SystemSettingsService } from './systemSettings';
import type { TimePickerService } from './timePicker';
import type { TokenStorage } from './tokenStorage';

/** Everything that depends on the device. The entry point chooses the implementations. */
export type Services = {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  connectivity: ConnectivityService;
  systemSettings: SystemSettingsService;
  notifier: Notifier;
  contacts: ContactsService;
  photos: PhotosService;
  timePicker: TimePickerService;
};

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
