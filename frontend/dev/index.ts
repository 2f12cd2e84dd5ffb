import Constants from 'expo-constants';
import { LogBox, Platform } from 'react-native';

import { registerApp } from '../src/App';
import { createDeviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browserServices';

// react-native-modal uses this deprecated API.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

const isBrowser = Platform.OS === 'web';

// The development server runs on the computer that serves the bundle.
const host = isBrowser
  ? window.location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

registerApp(isBrowser ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl));
