import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { useIsSignedIn } from './session/account';

type Props = { services: Services };

function SessionNavigator(): ReactElement {
  return <RootNavigator isSignedIn={useIsSignedIn()} />;
}

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <SessionNavigator />
    </AppProviders>
  );
}

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
