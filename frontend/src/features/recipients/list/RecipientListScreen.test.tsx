import { screen, within } from '@testing-library/react-native';

import { getButton } from '../../../../dev/testing/actions';
import { buildManualRecipients, getDraftRecipients } from '../../../../dev/testing/recipients';
import { advanceTime } from '../../../../dev/testing/render';
import { renderApp } from '../../../../dev/testing/renderApp';
import * as cardRow from '../../../components/CardRow';
import { createContactRecipient } from '../draft/conversions';
import type { DraftRecipient } from '../draft/mergeRecipients';
import { useRecipientStore } from '../draft/recipientStore';

const busDriver = createContactRecipient('+821023456789', 'Bus driver');

function renderList(entries: DraftRecipient[]) {
  useRecipientStore.getState().replaceRecipients(entries);
  return renderApp({ route: { name: 'RecipientList' } });
}

it.each(['bus', '2345-6789'])('finds one of 1,000 recipients with the query "%s"', async (query) => {
  const { user } = await renderList([...buildManualRecipients(999), busDriver]);

  await user.paste(screen.getByLabelText('Search names or numbers'), query);

  expect(screen.getByText('010-2345-6789 · Contact')).toBeOnTheScreen();
});

it('shows the empty state after the last recipient is removed', async () => {
  const { user } = await renderList([busDriver]);

  await user.press(getButton('Remove Bus driver'));

  expect(screen.getByText('No recipients')).toBeOnTheScreen();
});

it('restores a removed recipient at its index on undo', async () => {
  const entries = [busDriver, ...buildManualRecipients(2)];
  const { user } = await renderList(entries);
  await user.press(getButton('Remove Bus driver'));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(getDraftRecipients()).toEqual(entries);
});

it.each([
  ['Remove all', 0],
  ['Cancel', 3],
])('after "%s" in the confirmation has %i recipients', async (label, expected) => {
  const { user } = await renderList(buildManualRecipients(3));
  await user.press(getButton('Remove all'));
  await advanceTime(1000);

  await user.press(within(screen.getByTestId('confirm-dialog')).getByRole('button', { name: label }));
  await advanceTime(1000);

  expect(getDraftRecipients()).toHaveLength(expected);
});

it('mounts fewer than 50 rows for 1,000 recipients', async () => {
  await renderList(buildManualRecipients(1000));

  expect(screen.getAllByRole('button', { name: /^Remove 010/ }).length).toBeLessThan(50);
});

it('renders only the row that moves into view when one of 1,000 recipients is removed', async () => {
  const renderSpy = jest.spyOn(cardRow, 'CardRow');
  const { user } = await renderList(buildManualRecipients(1000));
  await advanceTime(1000);
  renderSpy.mockClear();

  await user.press(getButton('Remove 010-5570-0001'));

  expect(renderSpy).toHaveBeenCalledTimes(1);
});
