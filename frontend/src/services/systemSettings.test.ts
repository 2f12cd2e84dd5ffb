import { Linking } from 'react-native';

import { deviceSystemSettings } from './systemSettings';

it('opens the app’s page in the phone’s settings', async () => {
  await deviceSystemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
