import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { TODAY } from '../../../dev/testing/builders';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';
import type { DayListItem } from './historyRules';

// The height that the Jest setup reports for every list cell.
const ROW_HEIGHT = 80;

async function renderLargeDay(rowCount: number) {
  const { api, addBatch } = createBatchApi();
  const { batch, rows } = addBatch(
    { state: 'sending' },
    Array.from({ length: rowCount }, () => ({})),
  );
  const app = await renderApp({ api, route: { name: 'HistoryDetail', params: { date: TODAY } } });
  await screen.findAllByTestId('recipient-row');
  return { ...app, addBatch, batch, rows };
}

function getListProps() {
  return screen.UNSAFE_getAllByType(FlashList).at(-1)!.props;
}

function getLoadedRows() {
  const items: DayListItem[] = getListProps().data;
  return items.filter((item) => item.type === 'recipient');
}

async function scrollToRows(...indexes: number[]) {
  for (const index of indexes) {
    const contentOffset = { x: 0, y: (index + 1) * ROW_HEIGHT };
    const size = { width: 400, height: getListProps().data.length * ROW_HEIGHT };
    fireEvent.scroll(screen.getByTestId('day-recipient-list'), {
      nativeEvent: { contentOffset, contentSize: size, layoutMeasurement: size },
    });
    await advanceTime(1_000);
    await advanceTime(1_000);
  }
}

it('fetches one page and renders only the viewport of a day with 5,000 rows', async () => {
  await renderLargeDay(5_000);

  expect(getLoadedRows()).toHaveLength(200);
  expect(screen.getAllByTestId('recipient-row').length).toBeLessThan(60);
});

it('loads every row once, in order, while scrolling to the end', async () => {
  const { rows } = await renderLargeDay(500);

  await scrollToRows(150, 350, 450);

  expect(getLoadedRows().map(({ id }) => id)).toEqual(rows.map(({ id }) => id));
});

it('refetches one page for a batch event, however many are loaded', async () => {
  const { api, services, batch } = await renderLargeDay(1_000);
  await scrollToRows(150, 350, 550, 750);
  const requestCount = api.getRequests('GET /recipients').length;

  await emitBatchEvent(services, batch);

  expect(api.getRequests('GET /recipients')).toHaveLength(requestCount + 1);
});

it('updates a visible row far down the list', async () => {
  const { services, batch, rows } = await renderLargeDay(1_000);
  await scrollToRows(150, 350, 550);
  rows[555]!.status = 'sent';

  await emitBatchEvent(services, batch);

  expect(getLoadedRows()[555]?.recipient.status).toBe('sent');
});

it('reloads only the first page, with new batches, on returning to the top', async () => {
  const { services, addBatch } = await renderLargeDay(1_000);
  await scrollToRows(150, 350);
  const added = addBatch({ scheduledAt: '2027-01-11T20:00:00+09:00' });
  await emitBatchEvent(services, added.batch);

  await scrollToRows(0);

  expect(getLoadedRows()).toHaveLength(200);
  expect(getLoadedRows()[0]?.id).toBe(added.rows[0]?.id);
});

it('loads a failed page on retry', async () => {
  const { user, api } = await renderLargeDay(300);
  api.once('GET /recipients').replyWithStatus(400);
  api.once('GET /recipients').replyWithStatus(400);
  await scrollToRows(150);

  await pressButton(user, 'Try again');

  expect(getLoadedRows()).toHaveLength(300);
});

it('says that rows are missing when only the first page is cached offline', async () => {
  const { services } = await renderLargeDay(300);

  await setConnected(services, false);

  expect(screen.getByText('You’re offline. Reconnect to see the rest.')).toBeOnTheScreen();
});
