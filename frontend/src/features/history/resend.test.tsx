import { screen } from '@testing-library/react-native';

import { pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { buildGuardian, buildStudent, TODAY } from '../../../dev/testing/builders';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';
import type {
  BatchResponse,
  FailReason,
  RecipientResponse,
  StudentResponse,
} from '../../api/generated/types.gen';
import { useDraftStore } from '../compose/draft/draftStore';
import { useRecipientStore } from '../recipients/draft/recipientStore';

const minji = buildStudent({ name: 'Minji', guardians: [buildGuardian({ phone: '+821055500111' })] });
const hajun = buildStudent({ name: 'Hajun', guardians: [buildGuardian({ phone: '+821055500122' })] });

function buildRow(student: StudentResponse, failReason: FailReason | null): Partial<RecipientResponse> {
  return {
    phone: student.guardians[0]!.phone,
    guardianIds: student.guardians.map(({ id }) => id),
    studentIds: [student.id],
    studentNames: [student.name],
    status: failReason ? 'failed' : 'sent',
    failReason,
  };
}

async function renderBatch(rowOverrides: Partial<RecipientResponse>[]) {
  const { api, addBatch } = createBatchApi();
  const { rows } = addBatch({ body: 'Hello [Student]', title: 'Snow', type: 'LMS' }, rowOverrides);
  api.on('GET /students').reply([minji, hajun]);
  const app = await renderApp({ api, route: { name: 'HistoryDetail', params: { date: TODAY } } });
  await screen.findAllByTestId('recipient-row');
  return { ...app, rows, addBatch };
}

function getDraftPhones() {
  return useRecipientStore.getState().recipients.map(({ phone }) => phone);
}

it('opens Compose with the same message and only the failed recipients', async () => {
  const { user } = await renderBatch([buildRow(minji, 'unreachable'), buildRow(hajun, null)]);

  await pressButton(user, 'Resend 1');

  expect(screen.getByDisplayValue('Hello [Student]')).toBeOnTheScreen();
  expect(getDraftPhones()).toEqual(['+821055500111']);
});

it('resends to the corrected number of a guardian', async () => {
  const { user } = await renderBatch([{ ...buildRow(minji, 'invalidNumber'), phone: '+821055500177' }]);

  await pressButton(user, 'Resend 1');

  expect(getDraftPhones()).toEqual(['+821055500111']);
});

it.each(['outcomeUnknown', 'noDeliveryReport'] as const)(
  'warns before it drafts a resend of a text that failed as %s',
  async (failReason) => {
    const { user } = await renderBatch([buildRow(minji, failReason)]);

    await pressButton(user, 'Resend 1');

    expect(screen.getByText(/could text them twice: Minji’s Mom/)).toBeOnTheScreen();
    expect(getDraftPhones()).toEqual([]);
  },
);

it.each([
  ['Resend only the 1 that didn’t arrive', ['+821055500122']],
  ['Resend all 2 anyway', ['+821055500122', '+821055500111']],
  ['Close', []],
])('applies the choice "%s" after the warning', async (choice, expectedPhones) => {
  const { user } = await renderBatch([buildRow(minji, 'outcomeUnknown'), buildRow(hajun, 'blocked')]);
  await pressButton(user, 'Resend 2');

  await user.press(screen.getByText(choice));
  await advanceTime(1_000);

  expect(getDraftPhones()).toEqual(expectedPhones);
});

it('names a guardian who is no longer on the roster', async () => {
  const { user } = await renderBatch([buildRow(buildStudent({ name: 'Yuna' }), 'guardianInactive')]);

  await pressButton(user, 'Resend 1');

  expect(screen.getByText(/no longer on the student list: Yuna’s Mom/)).toBeOnTheScreen();
});

it('does not resend a text that a late report has confirmed', async () => {
  const { user, rows } = await renderBatch([buildRow(minji, 'noDeliveryReport')]);
  Object.assign(rows[0]!, { status: 'sent', failReason: null });

  await pressButton(user, 'Resend 1');

  expect(screen.getByText('No failed texts are left to resend.')).toBeOnTheScreen();
});

describe('after a later batch', () => {
  async function resendAfter(laterBatch: Partial<BatchResponse>, laterRow: Partial<RecipientResponse> = {}) {
    const { user, addBatch } = await renderBatch([buildRow(minji, 'unreachable')]);
    const time = '2027-01-12T09:00:00+09:00';
    addBatch({ body: 'Hello [Student]', createdAt: time, scheduledAt: time, ...laterBatch }, [
      { ...buildRow(minji, null), ...laterRow },
    ]);
    await pressButton(user, 'Resend 1');
  }

  it.each(['sent', 'scheduled'] as const)('leaves out a guardian whose resend is %s', async (status) => {
    await resendAfter({}, { status });

    expect(screen.getByText(/already has this text for them: Minji’s Mom/)).toBeOnTheScreen();
    expect(getDraftPhones()).toEqual([]);
  });

  it('warns when the outcome of the resend is unknown', async () => {
    await resendAfter({}, { status: 'failed', failReason: 'outcomeUnknown' });

    expect(screen.getByText(/could text them twice: Minji’s Mom/)).toBeOnTheScreen();
  });

  it.each([
    ['was cancelled', { state: 'cancelled' }, { status: 'cancelled' }],
    ['failed too', {}, { status: 'failed', failReason: 'unreachable' }],
    ['has another text', { body: 'Closed on Friday' }, {}],
  ] as const)('drafts the resend when that batch %s', async (_, laterBatch, laterRow) => {
    await resendAfter(laterBatch, laterRow);

    expect(getDraftPhones()).toEqual(['+821055500111']);
  });
});

it('does not resend from cached rows offline', async () => {
  const { user, services } = await renderBatch([buildRow(minji, 'unreachable')]);
  await setConnected(services, false);

  await pressButton(user, 'Resend 1');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(getDraftPhones()).toEqual([]);
});

it('opens Compose with the message alone for "Use again"', async () => {
  const { user } = await renderBatch([buildRow(minji, null)]);

  await pressButton(user, 'Use again');

  expect(useDraftStore.getState()).toMatchObject({ body: 'Hello [Student]', title: 'Snow' });
  expect(getDraftPhones()).toEqual([]);
});
