import { act, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { HomeScreen } from '../../src/features/attendance/HomeScreen';
import type { RootStackParamList, TabParamList } from '../../src/navigation/routes';
import { advanceTime, launchApp, type RenderOptions } from './render';

type Route = { name: keyof TabParamList | keyof RootStackParamList; params?: object };

/** Launches the whole app, then navigates from Home to `route`. */
export async function renderApp({ route, ...options }: RenderOptions & { route?: Route } = {}) {
  const result = await launchApp((services) => <App services={services} />, options);
  if (route) {
    const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
    await act(async () => navigation.navigate(route.name, route.params));
    await advanceTime(0);
  }
  return result;
}
