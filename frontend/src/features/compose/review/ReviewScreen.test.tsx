import { fireEvent, screen } from '@testing-library/react-native';

import { buildAddressee, buildBatchPreview, NO_STUDENT } from '../../../../dev/testing/builders';
import {
  buildPickedPhotos,
  getBodyInput,
  renderCompose,
  renderReview,
} from '../../../../dev/testing/compose';
import { createFakeApi } from '../../../../dev/testing/fakeApi';

const MINJI = buildAddressee({ studentNames: ['Minji'] });
const JUNHO = buildAddressee({ studentNames: ['Junho'] });
const BUS_DRIVER = buildAddressee({ ...NO_STUDENT, source: 'contact', name: 'Bus driver' });
const MOVED_TO_MONDAY = {
  requestedAt: '2027-01-16T07:00:00+09:00',
  scheduledAt: '2027-01-18T08:00:00+09:00',
  adjustmentReason: 'weekend',
} as const;

function getBubble() {
  return screen.getByTestId('message-bubble');
}

describe('preview', () => {
  it('renders the server’s text and names, not the draft’s', async () => {
    await renderReview({
      draft: { body: 'Hi [Student] — bye' },
      recipients: [MINJI],
      preview: { body: 'Hi [Student] - bye', recipients: [{ ...MINJI, studentNames: ['Kim Minji'] }] },
    });

    expect(getBubble()).toHaveTextContent('Hi Kim Minji - bye');
  });

  it('pages through the recipients', async () => {
    const { pressButton } = await renderReview({ recipients: [MINJI, JUNHO] });

    await pressButton('Next recipient');

    expect(getBubble()).toHaveTextContent('Hello Junho parent');
  });

  it('warns that the placeholder is blank for someone who is not a guardian', async () => {
    await renderReview({ recipients: [MINJI, BUS_DRIVER] });

    expect(screen.getByText(/^1 recipient isn’t a guardian/)).toBeOnTheScreen();
  });

  it('leaves the hidden title of an SMS out of the request', async () => {
    const { api } = await renderReview({ draft: { body: 'Hello', title: 'Left over' } });

    expect(api.getRequests('POST /batches/preview')[0]?.body.title).toBeNull();
  });

  it('waits for an upload that is still in flight', async () => {
    const { api, attachPhotos, pressButton } = await renderCompose({ draft: { body: 'Hello' } });
    api.on('POST /media').reply(() => new Promise(() => undefined));
    await attachPhotos(buildPickedPhotos(1));

    await pressButton('Send now');

    expect(screen.getByText('Uploading photos…')).toBeOnTheScreen();
    expect(api.getRequests('POST /batches/preview')).toHaveLength(0);
  });

  it('offers a retry when the preview fails', async () => {
    const api = createFakeApi();
    api.once('POST /batches/preview').replyWithStatus(500);
    api.once('POST /batches/preview').replyWithStatus(500);
    const { pressButton } = await renderReview({ api });

    await pressButton('Try again');

    expect(getBubble()).toHaveTextContent('Hello Minji parent');
  });
});

describe('send time', () => {
  it('explains a moved "Send now" and names the new time on the button', async () => {
    await renderReview({ preview: MOVED_TO_MONDAY });

    expect(
      screen.getByText(/doesn’t send on weekends, so this goes out on Monday at 08:00/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Schedule for Mon, Jan 18 · 08:00' })).toBeOnTheScreen();
  });

  it('previews again with a changed time, read in the academy’s zone', async () => {
    const { api, pressButton } = await renderReview();

    await pressButton('Change the send time');
    fireEvent(screen.getByLabelText('Time'), 'change', { target: { value: '18:30' } });
    await pressButton('Continue');

    expect(api.getRequests('POST /batches/preview').at(-1)?.body.requestedAt).toBe(
      '2027-01-11T09:30:00.000Z',
    );
  });
});

describe('recipients who already get the text that day', () => {
  function renderWithDuplicate() {
    const api = createFakeApi();
    const recipients = [MINJI, JUNHO];
    api
      .on('POST /batches/preview')
      .reply(({ body }) =>
        body.recipients.length === 2
          ? buildBatchPreview({ recipients, duplicatePhones: [MINJI.phone], type: 'LMS', byteCount: 91 })
          : buildBatchPreview({ recipients: [JUNHO], type: 'SMS', byteCount: 90 }),
      );
    return renderReview({ api, recipients });
  }

  it('are named', async () => {
    await renderWithDuplicate();

    expect(screen.getByText(/^Minji’s/)).toBeOnTheScreen();
  });

  it('are left out of the send', async () => {
    const { api, pressButton } = await renderWithDuplicate();

    await pressButton('Send to 1 recipient');

    expect(api.getRequests('POST /batches')[0]?.body.recipients).toEqual([
      { source: 'guardian', guardianId: JUNHO.guardianIds[0] },
    ]);
  });

  it('do not count towards the message type', async () => {
    await renderWithDuplicate();

    expect(screen.getByText('SMS · 90 bytes')).toBeOnTheScreen();
  });

  it('are sent to when the user includes them', async () => {
    const { api, pressButton, user } = await renderWithDuplicate();

    await user.press(screen.getByRole('checkbox', { name: 'Send to them again' }));
    await pressButton('Send to 2 recipients');

    expect(api.getRequests('POST /batches')[0]?.body.recipients).toHaveLength(2);
  });

  it('disable the send when no one else is left', async () => {
    await renderReview({ recipients: [MINJI], preview: { duplicatePhones: [MINJI.phone] } });

    expect(screen.getByRole('button', { name: 'No one left to send to' })).toBeDisabled();
  });
});

describe('a refused draft', () => {
  function renderWithEmoji() {
    const api = createFakeApi();
    api
      .once('POST /batches/preview')
      .replyWithError(422, 'unsupportedCharacters', { characters: ['😊', '✅'] });
    return renderReview({ api, draft: { body: '휴원😊✅😊' } });
  }

  it('has its unsupported characters named', async () => {
    await renderWithEmoji();

    expect(screen.getByText('Texts can’t carry 😊 ✅')).toBeOnTheScreen();
  });

  it('has its unsupported characters removed on request', async () => {
    const { pressButton } = await renderWithEmoji();

    await pressButton('Remove them');

    expect(getBubble()).toHaveTextContent('휴원');
  });

  it('says so when the unsupported character is in a student’s name', async () => {
    const api = createFakeApi();
    api.on('POST /batches/preview').replyWithError(422, 'unsupportedCharacters', { characters: ['é'] });

    await renderReview({ api, recipients: [buildAddressee({ studentNames: ['José'] })] });

    expect(screen.getByText(/in a student’s name/)).toBeOnTheScreen();
  });

  it('is previewed without a guardian who was removed after the review', async () => {
    const { api, pressButton } = await renderReview({ recipients: [MINJI, JUNHO] });
    const details = { guardianIds: MINJI.guardianIds };
    api.on('POST /batches/preview').replyWithError(404, 'guardianNotFound', details);
    await pressButton('Send to 2 recipients');

    await pressButton('Leave them out');

    expect(api.getRequests('POST /batches/preview').at(-1)?.body.recipients).toEqual([
      { source: 'guardian', guardianId: JUNHO.guardianIds[0] },
    ]);
  });

  it('uploads an expired photo again', async () => {
    const { api, attachPhotos, pressButton } = await renderCompose({ draft: { body: 'Hello' } });
    api.on('POST /batches/preview').reply(buildBatchPreview());
    api.once('POST /batches/preview').replyWithError(404, 'imageNotFound', { imageKeys: ['img_1'] });
    await attachPhotos(buildPickedPhotos(2));
    await pressButton('Send now');

    await pressButton('Upload again');

    expect(api.getRequests('POST /batches/preview').at(-1)?.body.imageKeys).toEqual(['img_3', 'img_2']);
  });

  it('asks for another time when the lead time is below the minimum', async () => {
    const api = createFakeApi();
    api.on('POST /batches/preview').replyWithError(422, 'leadTimeBelowMinimum');

    await renderReview({ api });

    expect(screen.getByRole('button', { name: 'Change time' })).toBeOnTheScreen();
  });

  it('is intact on returning to Compose', async () => {
    const api = createFakeApi();
    api.on('POST /batches/preview').replyWithError(422, 'placeholderInTitle');
    const { pressButton } = await renderReview({ api });

    await pressButton('Edit message');

    expect(getBodyInput()).toHaveDisplayValue('Hello [Student] parent');
  });
});
