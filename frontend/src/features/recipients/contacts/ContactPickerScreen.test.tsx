import { screen } from '@testing-library/react-native';

import { getButton } from '../../../../dev/testing/actions';
import { buildGuardian, buildStudent } from '../../../../dev/testing/builders';
import { getDraftRecipients, getRequestRecipients } from '../../../../dev/testing/recipients';
import { advanceTime, createTestServices, setAppState } from '../../../../dev/testing/render';
import { renderApp } from '../../../../dev/testing/renderApp';
import * as cardRow from '../../../components/CardRow';
import type { ContactsPermission } from '../../../services/contacts';
import { convertStudentsToRecipients, createContactRecipient } from '../draft/conversions';
import { useRecipientStore } from '../draft/recipientStore';

const route = { name: 'ContactPicker' } as const;
const BUS_DRIVER = 'Bus driver, 010-5550-7101';

function createServices(permission: ContactsPermission = 'granted') {
  const services = createTestServices();
  services.contacts.setPermission(permission);
  return services;
}

function renderPicker(services = createServices()) {
  return renderApp({ services, route });
}

function findCheckbox(name: string | RegExp) {
  return screen.findByRole('checkbox', { name });
}

describe('selection', () => {
  it('adds a contact with its name', async () => {
    const { user } = await renderPicker();

    await user.press(await findCheckbox(BUS_DRIVER));
    await user.press(getButton('Add 1 contact'));

    expect(getRequestRecipients()).toEqual([
      { source: 'contact', phone: '+821055507101', name: 'Bus driver' },
    ]);
  });

  it('adds only the chosen number of a contact with several', async () => {
    const { user } = await renderPicker();

    await user.press(await findCheckbox('박정호 실장, 010-5550-7104'));
    await user.press(getButton('Add 1 contact'));

    expect(getDraftRecipients()).toMatchObject([{ phone: '+821055507104' }]);
  });

  it('removes a contact that is deselected', async () => {
    useRecipientStore.getState().addRecipients([createContactRecipient('+821055507101', 'Bus driver')]);
    const { user } = await renderPicker();

    await user.press(await findCheckbox(BUS_DRIVER));
    await user.press(getButton('Update recipients'));

    expect(getDraftRecipients()).toEqual([]);
  });

  it('disables a number that is not mobile and gives the reason', async () => {
    await renderPicker();

    expect(await findCheckbox('Emily Carter, +1 202 555 0106, Not a 010 mobile number')).toBeDisabled();
  });

  it('merges a number with bidirectional marks into the guardian with that number', async () => {
    const guardian = buildGuardian({ phone: '+821023456789' });
    useRecipientStore
      .getState()
      .addRecipients(convertStudentsToRecipients([buildStudent({ guardians: [guardian] })]));
    const services = createServices();
    services.contacts.setContacts([{ id: '1', name: 'Mrs Kim', numbers: ['\u202d+82 10-2345-6789\u202c'] }]);
    const { user } = await renderPicker(services);

    await user.press(await findCheckbox('Mrs Kim, 010-2345-6789'));
    await user.press(getButton('Add 1 contact'));

    expect(getRequestRecipients()).toEqual([{ source: 'guardian', guardianId: guardian.id }]);
  });

  it.each(['bus', '7101', '010-5550-7101', '+82 10 5550 7101'])(
    'finds a contact with the query "%s"',
    async (query) => {
      const { user } = await renderPicker();

      await user.paste(await screen.findByLabelText('Search names or numbers'), query);

      expect(screen.getByRole('checkbox')).toHaveAccessibleName(BUS_DRIVER);
    },
  );
});

describe('permission', () => {
  it('does not request the permission on entering the screen', async () => {
    const { services } = await renderPicker(createTestServices());

    await screen.findByText('Contacts access is off');

    expect(services.contacts.getRequestCount()).toBe(0);
  });

  it('links to the system settings after a denial', async () => {
    const { user, services } = await renderPicker(createServices('denied'));

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  it('lists the contacts on return from granting access in the system settings', async () => {
    const { services } = await renderPicker(createServices('denied'));
    await screen.findByText('Contacts access is off');

    await setAppState('background');
    services.contacts.setPermission('granted');
    await setAppState('active');

    expect(await findCheckbox(BUS_DRIVER)).toBeOnTheScreen();
  });

  it('adds a typed number after a denial', async () => {
    const { user } = await renderPicker(createServices('denied'));
    await user.press(await screen.findByRole('button', { name: 'Number' }));

    await user.paste(screen.getByLabelText('Mobile number'), '01023456789');
    await user.press(getButton('Add'));
    await advanceTime(1000);

    expect(getRequestRecipients()).toEqual([{ source: 'manual', phone: '+821023456789' }]);
  });

  it('lists more contacts after limited access is extended', async () => {
    const { user } = await renderPicker(createServices('limited'));
    await findCheckbox(BUS_DRIVER);
    expect(screen.queryByText('한빛서점')).toBeNull();

    await user.press(getButton('Share more'));

    expect(await screen.findByText('한빛서점')).toBeOnTheScreen();
  });

  it('offers to share more when limited access includes no contact', async () => {
    const services = createServices('limited');
    services.contacts.setContacts([]);

    await renderPicker(services);

    expect(await screen.findByRole('button', { name: 'Share more' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('explains an empty address book', async () => {
    const services = createServices();
    services.contacts.setContacts([]);

    await renderPicker(services);

    expect(await screen.findByText('No contacts with a number')).toBeOnTheScreen();
  });

  it('reads the address book again on retry', async () => {
    const services = createServices();
    services.contacts.setReadFailure(true);
    const { user } = await renderPicker(services);
    await screen.findByText(/couldn’t read your address book/);
    services.contacts.setReadFailure(false);

    await user.press(getButton('Try again'));

    expect(await findCheckbox(BUS_DRIVER)).toBeOnTheScreen();
  });

  it('lists the contacts while offline', async () => {
    const services = createServices();
    services.connectivity.setConnected(false);

    await renderPicker(services);

    expect(await findCheckbox(BUS_DRIVER)).toBeOnTheScreen();
  });
});

describe('5,000 contacts', () => {
  function renderLargePicker() {
    const services = createServices();
    services.contacts.generateContacts(5000);
    return renderPicker(services);
  }

  it('mounts fewer than 50 rows', async () => {
    await renderLargePicker();

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });

  it('renders one row when a contact is selected', async () => {
    const renderSpy = jest.spyOn(cardRow, 'CardRow');
    const { user } = await renderLargePicker();
    const [checkbox] = await screen.findAllByRole('checkbox');
    await advanceTime(1000);
    renderSpy.mockClear();

    await user.press(checkbox);

    expect(renderSpy).toHaveBeenCalledTimes(1);
  });

  it('finds the last contact', async () => {
    const { user } = await renderLargePicker();

    await user.paste(await screen.findByLabelText('Search names or numbers'), '5560-4999');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/010-5560-4999$/);
  });
});
