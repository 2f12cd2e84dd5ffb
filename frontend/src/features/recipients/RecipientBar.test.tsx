import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getButton } from '../../../dev/testing/actions';
import { buildGuardian, buildStudent } from '../../../dev/testing/builders';
import { buildManualRecipients, getDraftRecipients } from '../../../dev/testing/recipients';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  convertStudentsToRecipients,
  createContactRecipient,
  createManualRecipient,
} from './draft/conversions';
import type { DraftRecipient } from './draft/mergeRecipients';
import { useRecipientStore } from './draft/recipientStore';

const PHONE = '+821023456789';

function renderBar(entries: DraftRecipient[] = []) {
  useRecipientStore.getState().replaceRecipients(entries);
  return renderApp({ route: { name: 'Compose' } });
}

function buildGuardianEntries(studentName: string, phone: string) {
  return convertStudentsToRecipients([
    buildStudent({ name: studentName, guardians: [buildGuardian({ phone })] }),
  ]);
}

async function submitNumbers(text: string, entries: DraftRecipient[] = []) {
  const { user } = await renderBar(entries);
  await user.press(getButton('Number'));
  await advanceTime(1000);
  await user.paste(screen.getByLabelText('Mobile number'), text);
  await user.press(getButton('Add'));
  await advanceTime(1000);
  return user;
}

describe('chips', () => {
  it.each([
    ['Minji’s Mom', buildGuardianEntries('Minji', PHONE)],
    [
      'Minji, Minjun’s Mom',
      [...buildGuardianEntries('Minji', PHONE), ...buildGuardianEntries('Minjun', PHONE)],
    ],
    [
      'Minji’s Mom (6789)',
      [...buildGuardianEntries('Minji', PHONE), ...buildGuardianEntries('Minji', '+821055500001')],
    ],
    ['Bus driver', [createContactRecipient(PHONE, 'Bus driver')]],
    ['010-2345-6789', [createManualRecipient(PHONE)]],
  ])('labels a chip "%s"', async (label, entries) => {
    await renderBar(entries);

    expect(getButton(`Remove ${label}`)).toBeOnTheScreen();
  });

  it('removes the recipient of a pressed chip', async () => {
    const { user } = await renderBar(buildManualRecipients(2));

    await user.press(getButton('Remove 010-5570-0000'));

    expect(getDraftRecipients()).toMatchObject([{ phone: '+821055700001' }]);
  });

  it('renders three chips for 1,000 recipients', async () => {
    await renderBar(buildManualRecipients(1000));

    expect(screen.getAllByRole('button', { name: /^Remove 010/ })).toHaveLength(3);
  });

  it('opens the full list from the overflow chip', async () => {
    const { user } = await renderBar(buildManualRecipients(24));

    await user.press(getButton('+21 more'));

    expect(await screen.findByRole('heading', { name: '24 recipients' })).toBeOnTheScreen();
  });

  it.each([
    [1000, 0],
    [1001, 1],
  ])('with %i recipients shows %i limit notices', async (count, expected) => {
    await renderBar(buildManualRecipients(count));

    expect(screen.queryAllByText(/1,000 people at most/)).toHaveLength(expected);
  });
});

describe('contacts permission', () => {
  it('is not requested on entering Compose', async () => {
    const { services } = await renderBar();

    expect(services.contacts.getRequestCount()).toBe(0);
  });

  it('is requested when "Contacts" is pressed', async () => {
    const { user } = await renderBar();

    await user.press(getButton('Contacts'));

    expect(await screen.findByText('Bus driver')).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it('adds a valid number and closes the sheet', async () => {
    await submitNumbers('010 2345 6789');

    expect(getButton('Remove 010-2345-6789')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mobile number')).toBeNull();
  });

  it('focuses the field once the sheet has opened', async () => {
    const { user } = await renderBar();
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await user.press(getButton('Number'));
    await advanceTime(1000);
    await advanceTime(0);

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('refuses a landline and says what to enter', async () => {
    await submitNumbers('02-555-0100');

    expect(screen.getByText(/starts with 010/)).toBeOnTheScreen();
    expect(getDraftRecipients()).toEqual([]);
  });

  it('adds the valid entries of a pasted list and keeps the others in the field', async () => {
    await submitNumbers('010-2345-6789, 010-2345-67\n010-3456-7890, 02-555-0100');

    expect(getDraftRecipients()).toMatchObject([{ phone: PHONE }, { phone: '+821034567890' }]);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010-2345-67\n02-555-0100');
  });

  it('explains the entries that remain in the field', async () => {
    await submitNumbers('010-2345-6789, 010-2345-67');

    expect(screen.getByText(/starts with 010/)).toBeOnTheScreen();
  });

  it('keeps the typed text when the sheet is closed', async () => {
    const user = await submitNumbers('010-2345');

    await user.press(getButton('Close'));
    await advanceTime(1000);
    await user.press(getButton('Number'));

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010-2345');
  });

  it('reports a duplicate that was merged', async () => {
    await submitNumbers('01023456789', buildGuardianEntries('Minji', PHONE));

    expect(screen.getByText('1 duplicate number merged.')).toBeOnTheScreen();
  });

  it.each([999, 1000])('ends with 1,000 recipients when a number is added to %i', async (count) => {
    await submitNumbers('01023456789', buildManualRecipients(count));

    expect(getDraftRecipients()).toHaveLength(1000);
  });
});
