import { act, screen } from '@testing-library/react-native';

import { getButton } from '../../../../dev/testing/actions';
import { buildStudent } from '../../../../dev/testing/builders';
import { createFakeApi } from '../../../../dev/testing/fakeApi';
import { findCheckbox, math, renderPicker } from '../../../../dev/testing/guardianPicker';
import { getDraftRecipients } from '../../../../dev/testing/recipients';
import { advanceTime, createTestServices } from '../../../../dev/testing/render';
import { renderApp } from '../../../../dev/testing/renderApp';
import * as cardRow from '../../../components/CardRow';

const route = { name: 'GuardianPicker' } as const;
const minji = buildStudent({ name: 'Minji', classIds: [math.id] });

function buildStudents(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildStudent({ name: `Student ${index}`, classIds: [math.id] }),
  );
}

describe('states', () => {
  it('shows a skeleton while the roster loads', async () => {
    const api = createFakeApi();
    api.on('GET /students').reply(() => new Promise(() => {}));

    await renderApp({ api, route });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('explains an empty roster', async () => {
    await renderPicker([]);

    expect(await screen.findByText('No students yet')).toBeOnTheScreen();
  });

  it('loads the roster on retry after a server error', async () => {
    const api = createFakeApi();
    api.on('GET /students').replyWithStatus(500);
    const { user } = await renderApp({ api, route });
    await advanceTime(1000);
    api.on('GET /students').reply([minji]);

    await user.press(getButton('Try again'));

    expect(await findCheckbox('Minji')).toBeOnTheScreen();
  });

  it('explains that it is offline when no roster is cached', async () => {
    const services = createTestServices();
    services.connectivity.setConnected(false);

    await renderApp({ services, route });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  it('adds guardians from the cached roster while offline', async () => {
    const { user, services } = await renderPicker([minji]);
    await findCheckbox('Minji');
    act(() => services.connectivity.setConnected(false));

    await user.press(await findCheckbox('Minji'));
    await user.press(getButton('Add 1 guardian'));

    expect(getDraftRecipients()).toHaveLength(1);
  });
});

describe('large rosters', () => {
  it('accepts 1,000 guardians', async () => {
    const { user } = await renderPicker(buildStudents(1000));

    await user.press(await findCheckbox('Math A'));
    await user.press(getButton('Add 1,000 guardians'));

    expect(getDraftRecipients()).toHaveLength(1000);
  });

  it('refuses 1,001 guardians and says how many to remove', async () => {
    const { user } = await renderPicker(buildStudents(1001));

    await user.press(await findCheckbox('Math A'));

    expect(getButton('Add 1,001 guardians')).toBeDisabled();
    expect(screen.getByText(/1,000 people at most\. Remove 1 to continue/)).toBeOnTheScreen();
  });

  it('mounts fewer than 50 rows for 2,000 students', async () => {
    await renderPicker(buildStudents(2000));
    await findCheckbox('Student 0');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('renders only the student and the class when one of 2,000 students is selected', async () => {
    const renderSpy = jest.spyOn(cardRow, 'CardRow');
    const { user } = await renderPicker(buildStudents(2000));
    const checkbox = await findCheckbox('Student 1');
    await advanceTime(1000);
    renderSpy.mockClear();

    await user.press(checkbox);

    expect(renderSpy).toHaveBeenCalledTimes(2);
  });
});
