import './browser.css';

import Constants from 'expo-constants';
import { LogBox, Platform } from 'react-native';

import { registerApp } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browserServices';

// react-native-modal uses this deprecated API.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

/** The development server runs on the computer that serves the bundle. */
function getApiUrl(bundleHost: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`
  );
}

if (Platform.OS === 'web') {
  registerApp(createBrowserServices(window.apiUrl ?? getApiUrl(window.location.hostname)));
} else {
  registerApp(createDeviceServices(getApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname)));
}
