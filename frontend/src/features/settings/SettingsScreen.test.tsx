import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';

import { buildAcademy } from '../../../dev/testing/builders';
import { advanceTime, closeApp } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';

const route = { name: 'Settings' } as const;

async function chooseKorean(user) {
  await user.press(screen.getByRole('button', { name: /Language/ }));
  await user.press(await screen.findByRole('radio', { name: '한국어' }));
  await advanceTime(1_000);
}

async function answerSignOutDialog(user, answer) {
  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(within(await screen.findByTestId('confirm-dialog')).getByRole('button', { name: answer }));
  await advanceTime(1_000);
}

it('shows the staff member and the academy settings', async () => {
  await renderApp({ route, staff: { role: 'admin' }, academy: { mmsEnabled: false } });

  for (const text of [
    'Yoon Sera',
    'Haneul Academy',
    'Admin',
    '08:00 – 21:00',
    'Not subscribed',
    '02-555-0100',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a changed setting after an academy event', async () => {
  const { api, services } = await renderApp({ route });
  api.on('GET /academy').reply(buildAcademy({ sendWindowEnd: '22:00' }));

  await act(async () => services.notifier.emit({ type: 'academy' }));

  expect(await screen.findByText('08:00 – 22:00')).toBeOnTheScreen();
});

it('follows the language of the phone by default', async () => {
  const { user } = await renderApp({ route });

  await user.press(screen.getByRole('button', { name: /Language/ }));

  expect(await screen.findByRole('radio', { name: 'Same as phone' })).toBeChecked();
});

it('keeps the chosen language after a relaunch', async () => {
  const { user } = await renderApp({ route });
  await chooseKorean(user);
  await closeApp();

  await renderApp({ route });

  expect(screen.getByText('발송 가능 시간')).toBeOnTheScreen();
});

it('returns to Sign-in after a confirmed sign-out', async () => {
  const { user } = await renderApp({ route });

  await answerSignOutDialog(user, 'Sign out');

  expect(await screen.findByText('Sign in to Kkachi')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('account')).toBeNull();
});

it('keeps the session when the sign-out is cancelled', async () => {
  const { user, api } = await renderApp({ route });

  await answerSignOutDialog(user, 'Cancel');

  expect(screen.getByText('Sending window')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/sign-out')).toHaveLength(0);
});
