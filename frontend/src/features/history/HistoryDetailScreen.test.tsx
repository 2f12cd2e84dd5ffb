import { screen, within } from '@testing-library/react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { NO_STUDENT, TODAY } from '../../../dev/testing/builders';
import { renderApp } from '../../../dev/testing/renderApp';

const route = { name: 'HistoryDetail', params: { date: TODAY } } as const;

async function renderDay() {
  const batchApi = createBatchApi();
  const snow = batchApi.addBatch(
    { body: 'Hello [Student]', title: 'Snow', type: 'MMS', imageKeys: ['img_01'], state: 'sending' },
    [
      { studentNames: ['Minji'], phone: '+821055500111', status: 'sent', renderedBody: 'Hello Minji' },
      { ...NO_STUDENT, source: 'contact', name: 'Bus driver', phone: '+821055500190' },
      {
        ...NO_STUDENT,
        source: 'manual',
        name: null,
        phone: '+821055500142',
        status: 'failed',
        failReason: 'unreachable',
      },
    ],
  );
  batchApi.addBatch({ body: 'Exam', state: 'cancelled', scheduledAt: '2027-01-11T09:00:00+09:00' }, [
    { studentNames: ['Hajun'] },
  ]);
  const app = await renderApp({ api: batchApi.api, route });
  await screen.findByText('Bus driver');
  return { ...app, ...batchApi, snow };
}

function getNames() {
  return screen.queryAllByText(/^(\w+’s Mom|Bus driver|010-5550-0142)$/).map((name) => name.props.children);
}

it('lists every row under All, with the failures of a batch first', async () => {
  await renderDay();

  expect(getNames()).toEqual(['010-5550-0142', 'Minji’s Mom', 'Bus driver', 'Hajun’s Mom']);
});

it.each([
  ['Success 1', ['Minji’s Mom']],
  ['Failed 1', ['010-5550-0142']],
  ['Scheduled 1', ['Bus driver']],
])('filters by the chip "%s"', async (chip, expectedNames) => {
  const { user } = await renderDay();

  await pressButton(user, chip);

  expect(getNames()).toEqual(expectedNames);
});

it.each([
  [/Minji’s Mom/, /010-5550-0111 · Guardian.?Sent$/],
  [/Bus driver/, /010-5550-0190 · Contact.?Scheduled$/],
  [/010-5550-0142/, /Typed numberPhone off or out of reach.?Failed$/],
])('shows the status, number, source and reason of %s', async (name, expectedText) => {
  await renderDay();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

it('shows the rendered message with its title and images when a row is tapped', async () => {
  const { user } = await renderDay();

  await pressButton(user, /Minji’s Mom/);

  const bubble = screen.getByTestId('message-bubble');
  expect(bubble).toHaveTextContent('SnowHello Minji');
  expect(within(bubble).getByLabelText(/Photo 1/)).toBeOnTheScreen();
});

it('updates a row when its report arrives', async () => {
  const { services, snow } = await renderDay();
  snow.rows[1]!.status = 'sent';

  await emitBatchEvent(services, snow.batch);

  expect(screen.getByRole('button', { name: /Bus driver/ })).toHaveTextContent(/Sent/);
});

it('offers All when no row matches the filter', async () => {
  const { api, addBatch } = createBatchApi();
  addBatch();
  const { user } = await renderApp({ api, route });

  await pressButton(user, 'Failed 0');

  expect(screen.getByText('No failed texts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show all' })).toBeOnTheScreen();
});

it('shows the empty state for a day without messages', async () => {
  await renderApp({ route });

  expect(await screen.findByText('No messages on this day')).toBeOnTheScreen();
});

it('loads the rows on retry after an error', async () => {
  const { api, addBatch } = createBatchApi();
  addBatch();
  api.once('GET /recipients').replyWithStatus(400);
  const { user } = await renderApp({ api, route });
  await screen.findByText('Couldn’t load this');

  await pressButton(user, 'Try again');

  expect(getNames()).toEqual(['Minji’s Mom']);
});

it('filters the cached rows offline', async () => {
  const { user, services } = await renderDay();
  await setConnected(services, false);

  await pressButton(user, 'Failed 1');

  expect(getNames()).toEqual(['010-5550-0142']);
});
