import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/testing/fakeApi';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';

function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Academy code'), ' HANEUL ');
  fireEvent.changeText(screen.getByLabelText('Username'), 'sera ');
  fireEvent.changeText(screen.getByLabelText('Password'), ' secret ');
}

async function submitForm(user) {
  fillForm();
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens Home after signing in', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitForm(user);

  expect(await screen.findByLabelText(/^Home/)).toBeOnTheScreen();
});

it('offers no sign-up', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByText(/issued by your academy administrator/)).toBeOnTheScreen();
  expect(screen.getAllByRole(/button|link/)).toEqual([
    screen.getByRole('button', { name: 'Show password' }),
    screen.getByRole('button', { name: 'Sign in' }),
  ]);
});

it('trims the academy code and the username, but not the password', async () => {
  const { user, api } = await renderApp({ isSignedIn: false });

  await submitForm(user);

  const [request] = api.getRequests('POST /auth/sign-in');
  expect(request.body).toEqual({ academyCode: 'HANEUL', username: 'sera', password: ' secret ' });
});

it.each([
  [401, 'wrongCredentials', {}, /^Wrong credentials/],
  [403, 'accountDisabled', {}, /^Account disabled/],
  [404, 'academyNotRegistered', {}, /^Academy not registered/],
  [429, 'tooManyAttempts', { retryAfterSeconds: 610 }, 'Too many attempts. Try again in 11 minutes.'],
] as const)('explains the refusal %i %s', async (status, code, details, expected) => {
  const { user, api } = await renderApp({ isSignedIn: false });
  api.on('POST /auth/sign-in').replyWithError(status, code, details);

  await submitForm(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('keeps the typed values when the server is unreachable', async () => {
  const { user, api } = await renderApp({ isSignedIn: false });
  api.on('POST /auth/sign-in').failWithNetworkError();

  await submitForm(user);

  expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(' secret ');
});

it('names each empty field and sends nothing', async () => {
  const { user, api } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  for (const message of ['Enter your academy code.', 'Enter your username.', 'Enter your password.']) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(api.getRequests('POST /auth/sign-in')).toHaveLength(0);
});

it('sends one request when the return key is pressed twice', async () => {
  const api = createFakeApi();
  api.on('POST /auth/sign-in').replyWithError(401, 'wrongCredentials');
  await renderApp({ api, isSignedIn: false });
  fillForm();

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime(0);

  expect(api.getRequests('POST /auth/sign-in')).toHaveLength(1);
});

it('reveals the password on request', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('says why the previous session ended, and fills in its academy code', async () => {
  const api = createFakeApi();
  api.on('POST /auth/refresh').replyWithError(403, 'accountDisabled');

  await renderApp({ api });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Account disabled/);
  expect(screen.getByLabelText('Academy code')).toHaveDisplayValue('HANEUL');
});
