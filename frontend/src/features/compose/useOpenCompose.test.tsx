import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton } from '../../../dev/testing/actions';
import { buildAddressee, buildStudent, TODAY } from '../../../dev/testing/builders';
import { createFakeApi, FakeFailure } from '../../../dev/testing/fakeApi';
import { advanceTime, renderWithProviders } from '../../../dev/testing/render';
import { Button } from '../../components';
import { useRecipientStore } from '../recipients/draft/recipientStore';
import { useDraftStore } from './draft/draftStore';
import { useOpenCompose } from './useOpenCompose';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ navigate: mockNavigate }),
}));

const MINJI = buildStudent({ name: 'Minji' });
const YUNA = buildStudent({ name: 'Yuna', guardians: [] });
const ABSENCE = { studentIds: [MINJI.id], status: 'absent', date: TODAY } as const;
const MESSAGE = {
  body: 'Closed on Friday',
  title: 'Closure',
  imageKeys: ['img_1'],
  createdAt: '2027-01-08T15:40:00+09:00',
};

type Action = (actions: ReturnType<typeof useOpenCompose>) => void;

function OpenButton({ action }: { action: Action }) {
  const actions = useOpenCompose();
  return <Button label="Open" onPress={() => void action(actions)} />;
}

async function runAction(action: Action, api = createFakeApi()) {
  api.on('GET /students').reply([MINJI, YUNA, buildStudent({ name: 'Junho' })]);
  const { user, services } = await renderWithProviders(<OpenButton action={action} />, { api });

  await pressButton(user, 'Open');
  return { user, services };
}

function openAbsenceNotice(...studentIds: string[]) {
  return runAction(({ openAttendanceNotice }) =>
    openAttendanceNotice({ studentIds, status: 'absent', date: TODAY }),
  );
}

beforeEach(() => mockNavigate.mockClear());

it('opens the matching notice for the students’ guardians', async () => {
  await openAbsenceNotice(MINJI.id);

  expect(useDraftStore.getState().body).toBe('[Haneul Academy] [Student] missed class on Mon, Jan 11.');
  expect(useRecipientStore.getState().recipients).toMatchObject([{ studentNames: ['Minji'] }]);
  expect(mockNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Compose' }, { pop: true });
});

it('reports a student who is left out for lack of a guardian number', async () => {
  await openAbsenceNotice(MINJI.id, YUNA.id);

  expect(screen.getByText('1 student has no guardian number and was left out.')).toBeOnTheScreen();
});

it('does not open Compose when no student has a guardian number', async () => {
  await openAbsenceNotice(YUNA.id);

  expect(screen.getByText(/^This student has no guardian number/)).toBeOnTheScreen();
  expect(mockNavigate).not.toHaveBeenCalled();
});

it('opens one draft for a double tap', async () => {
  await runAction(({ openAttendanceNotice }) => {
    openAttendanceNotice(ABSENCE);
    openAttendanceNotice(ABSENCE);
  });

  expect(mockNavigate).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Replace your draft?')).not.toBeOnTheScreen();
});

it('does not open a notice later, when a connection lost during its request returns', async () => {
  const api = createFakeApi();
  let failRequest = () => {};
  api
    .once('GET /students')
    .reply(
      () => new Promise((_, reject) => (failRequest = () => reject(new FakeFailure(AxiosError.ERR_NETWORK)))),
    );
  const { services } = await runAction(({ openAttendanceNotice }) => openAttendanceNotice(ABSENCE), api);
  act(() => services.connectivity.setConnected(false));
  failRequest();
  await advanceTime(60_000);

  act(() => services.connectivity.setConnected(true));
  await advanceTime(1000);

  expect(mockNavigate).not.toHaveBeenCalled();
});

it('opens an earlier message with its title, images and recipients', async () => {
  const recipient = buildAddressee();

  await runAction(({ openMessage }) => openMessage(MESSAGE, [recipient]));

  expect(useDraftStore.getState()).toMatchObject({
    body: MESSAGE.body,
    title: 'Closure',
    images: [{ key: 'img_1' }],
  });
  expect(useRecipientStore.getState().recipients).toEqual([recipient]);
});

it.each([
  '[Haneul Academy] [Student] did not arrive on time for class on Fri, Jan 8. Please call us.',
  '[Haneul Academy] [학생] 학생이 1월 8일 (금) 수업 시간에 등원하지 않았습니다.',
])('recognizes the attendance notice in the earlier message "%s", for the review to check', async (body) => {
  await runAction(({ openMessage }) => openMessage({ ...MESSAGE, body }));

  expect(useDraftStore.getState().notice).toMatchObject({ kind: 'attendance', status: 'notPresent' });
});

it.each([
  { answer: 'Keep draft', expectedBody: 'Unsent' },
  { answer: 'Replace', expectedBody: MESSAGE.body },
])('asks before replacing a draft, and honours "$answer"', async ({ answer, expectedBody }) => {
  useDraftStore.setState({ body: 'Unsent' });
  const { user } = await runAction(({ openMessage }) => openMessage(MESSAGE));

  await pressButton(user, answer);

  expect(useDraftStore.getState().body).toBe(expectedBody);
});
