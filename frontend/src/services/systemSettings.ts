import { openSettings } from 'expo-linking';

export type SystemSettingsService = {
  /** Opens this app's page in the phone's settings, where permissions are changed. */
  open: () => Promise<void>;
};

export const deviceSystemSettings: SystemSettingsService = { open: openSettings };
