import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAddressee, buildBatchPreview } from '../../../../dev/testing/builders';
import { getBodyInput, renderReview } from '../../../../dev/testing/compose';
import type { FakeApi } from '../../../../dev/testing/fakeApi';
import { advanceTime } from '../../../../dev/testing/render';
import type { BatchPreviewResponse } from '../../../api/generated/types.gen';
import { useDraftStore } from '../draft/draftStore';

const CONFIRM = 'Send to 1 recipient';
const BODY = 'Hello [Student] parent';

function getIdempotencyKeys(api: FakeApi) {
  return api.getRequests('POST /batches').map(({ headers }) => headers['Idempotency-Key']);
}

async function renderAfterTimeout() {
  const rendered = await renderReview();
  rendered.api.once('POST /batches').failWithTimeout();
  await rendered.pressButton(CONFIRM);
  return rendered;
}

it('makes one request for two taps before a re-render', async () => {
  const { api } = await renderReview();
  const button = screen.getByRole('button', { name: CONFIRM });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1000);

  expect(api.getRequests('POST /batches')).toHaveLength(1);
});

it('clears the draft once the server confirms', async () => {
  const { pressButton } = await renderReview();

  await pressButton(CONFIRM);
  await pressButton('Done');

  expect(getBodyInput()).toHaveDisplayValue('');
});

it('gives the next draft a new idempotency key', async () => {
  const { api, pressButton } = await renderReview();

  await pressButton(CONFIRM);

  expect(useDraftStore.getState().idempotencyKey).not.toBe(getIdempotencyKeys(api)[0]);
});

it('stays on the review while the request is in flight', async () => {
  const { api, pressButton } = await renderReview();
  api.on('POST /batches').reply(() => new Promise(() => undefined));
  await pressButton(CONFIRM);

  await pressButton('Back');

  expect(screen.getByText('Review')).toBeOnTheScreen();
});

it('sends nothing while offline', async () => {
  const { api, pressButton, services } = await renderReview();
  act(() => services.connectivity.setConnected(false));

  await pressButton(CONFIRM);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(api.getRequests('POST /batches')).toHaveLength(0);
});

it('keeps the draft when the session has expired', async () => {
  const { api, pressButton } = await renderReview();
  api.on('POST /batches').replyWithError(401, 'unauthorized');
  api.on('POST /auth/refresh').replyWithError(401, 'unauthorized');

  await pressButton(CONFIRM);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(useDraftStore.getState().body).toBe(BODY);
});

describe('when the review has changed since it opened', () => {
  const recipient = buildAddressee();
  const movedToMorning = {
    requestedAt: '2027-01-11T21:01:00+09:00',
    scheduledAt: '2027-01-12T08:00:00+09:00',
    adjustmentReason: 'outsideWindow',
  } as const;

  async function confirmAfterChange(changes: Partial<BatchPreviewResponse>) {
    const rendered = await renderReview({ recipients: [recipient] });
    rendered.api
      .on('POST /batches/preview')
      .reply(buildBatchPreview({ recipients: [recipient], ...changes }));
    await rendered.pressButton(CONFIRM);
    return rendered;
  }

  it.each([
    ['a colleague has sent the same text', { duplicatePhones: [recipient.phone] }],
    ['a student was renamed', { recipients: [{ ...recipient, studentNames: ['Minjee'] }] }],
    ['the sending window has closed', movedToMorning],
  ])('sends nothing if %s', async (_, changes) => {
    const { api } = await confirmAfterChange(changes);

    expect(screen.getByText(/^Not sent yet/)).toBeOnTheScreen();
    expect(api.getRequests('POST /batches')).toHaveLength(0);
  });

  it('sends the new review on a second confirmation', async () => {
    const { api, pressButton } = await confirmAfterChange(movedToMorning);

    await pressButton('Schedule for Tue, Jan 12 · 08:00');

    expect(api.getRequests('POST /batches')).toHaveLength(1);
  });
});

describe('after a timeout', () => {
  it('says that trying again is safe', async () => {
    await renderAfterTimeout();

    expect(screen.getByText(/safe to try again/)).toBeOnTheScreen();
  });

  it.each([CONFIRM, 'Try again'])('repeats the same request and key from %s', async (buttonName) => {
    const { api, pressButton } = await renderAfterTimeout();

    await pressButton(buttonName);

    const [first, second] = api.getRequests('POST /batches');
    expect(first?.headers['Idempotency-Key']).toEqual(expect.any(String));
    expect(second).toEqual(first);
  });

  it('hides the retry toast when the review closes', async () => {
    const { pressButton } = await renderAfterTimeout();

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  it('keeps the key across an edit', async () => {
    const { api, pressButton } = await renderAfterTimeout();
    await pressButton('Back');
    fireEvent.changeText(getBodyInput(), 'Edited');

    await pressButton('Send now');
    await pressButton(CONFIRM);

    const [firstKey, secondKey] = getIdempotencyKeys(api);
    expect(secondKey).toBe(firstKey);
  });

  describe.each(['POST /batches/preview', 'POST /batches'] as const)(
    'when %s finds the first batch',
    (route) => {
      async function sendEditedDraft() {
        const rendered = await renderAfterTimeout();
        const { api, batch, pressButton } = rendered;
        api.once(route).replyWithError(409, 'idempotencyKeyReused', { batchId: batch.id });
        await pressButton('Back');
        fireEvent.changeText(getBodyInput(), 'Edited');
        await pressButton('Send now');
        if (route === 'POST /batches') await pressButton(CONFIRM);
        return rendered;
      }

      it('shows that batch', async () => {
        await sendEditedDraft();

        expect(screen.getByText(/earlier attempt .* Message sent\./)).toBeOnTheScreen();
        expect(screen.getByText(BODY)).toBeOnTheScreen();
      });

      it('does not report the edited draft as sent', async () => {
        await sendEditedDraft();

        expect(screen.getByRole('heading', { name: 'Nothing new was sent' })).toBeOnTheScreen();
      });

      it('keeps the edited draft under a new key', async () => {
        const { api, pressButton } = await sendEditedDraft();

        await pressButton('Done');

        expect(getBodyInput()).toHaveDisplayValue('Edited');
        expect(useDraftStore.getState().idempotencyKey).not.toBe(getIdempotencyKeys(api)[0]);
      });
    },
  );
});
