import { screen } from '@testing-library/react-native';

import { buildPickedPhotos, renderCompose } from '../../../../dev/testing/compose';
import { setAppState } from '../../../../dev/testing/render';

function queryThumbnails() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ });
}

it('requests no permission until Attach image is pressed', async () => {
  const { services } = await renderCompose();

  expect(services.photos.getPermissionRequestCount()).toBe(0);
});

it('makes the message an MMS', async () => {
  const { attachPhotos } = await renderCompose();

  await attachPhotos(buildPickedPhotos(1));

  expect(screen.getByTestId('message-type')).toHaveTextContent('MMS');
});

it('shows progress while a photo uploads', async () => {
  const { api, attachPhotos } = await renderCompose();
  api.on('POST /media').reply(() => new Promise(() => undefined));

  await attachPhotos(buildPickedPhotos(1));

  expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
});

it('removes a photo', async () => {
  const { attachPhotos, pressButton } = await renderCompose();
  await attachPhotos(buildPickedPhotos(2));

  await pressButton('Remove photo 1');

  expect(queryThumbnails()).toHaveLength(1);
});

it('refuses a fourth photo without opening the picker', async () => {
  const { attachPhotos, pressButton, services } = await renderCompose();
  await attachPhotos(buildPickedPhotos(3));
  const pickPhotos = jest.spyOn(services.photos, 'pickPhotos');

  await pressButton('Attach image');

  expect(screen.getByText(/up to 3 photos/)).toBeOnTheScreen();
  expect(pickPhotos).not.toHaveBeenCalled();
});

it('keeps three photos when the picker returns more', async () => {
  const { attachPhotos } = await renderCompose();

  await attachPhotos(buildPickedPhotos(5));

  expect(queryThumbnails()).toHaveLength(3);
  expect(screen.getByText(/up to 3 photos/)).toBeOnTheScreen();
});

it('refuses another format and keeps the supported photo', async () => {
  const { attachPhotos } = await renderCompose();

  await attachPhotos([...buildPickedPhotos(1, 'image/gif'), ...buildPickedPhotos(1, 'image/png')]);

  expect(screen.getByText('Only JPEG, PNG and HEIC photos can be attached.')).toBeOnTheScreen();
  expect(queryThumbnails()).toHaveLength(1);
});

it('reports a photo that cannot be decoded', async () => {
  const { attachPhotos, services } = await renderCompose();
  services.photos.convertToJpeg = () => Promise.reject(new Error('Decoding failed'));

  await attachPhotos(buildPickedPhotos(1));

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  expect(queryThumbnails()).toHaveLength(0);
});

describe('after a failed upload', () => {
  async function renderWithFailedUpload() {
    const rendered = await renderCompose({ draft: { body: 'Hello' } });
    rendered.api.once('POST /media').replyWithStatus(500);
    await rendered.attachPhotos(buildPickedPhotos(2));
    return rendered;
  }

  it('blocks the send and keeps the thumbnails', async () => {
    const { pressButton } = await renderWithFailedUpload();

    await pressButton('Send now');

    expect(screen.queryByText('Review')).toBeNull();
    expect(queryThumbnails()).toHaveLength(2);
  });

  it('uploads only the failed photo again', async () => {
    const { api, pressButton } = await renderWithFailedUpload();

    await pressButton('Try again');

    expect(api.getRequests('POST /media')).toHaveLength(3);
    expect(screen.queryByText(/didn’t upload/)).toBeNull();
  });
});

describe('when photo access is denied', () => {
  async function renderWithDeniedPermission() {
    const rendered = await renderCompose();
    rendered.services.photos.setPermissionGranted(false);
    await rendered.pressButton('Attach image');
    return rendered;
  }

  it('links to the system settings', async () => {
    const { pressButton, services } = await renderWithDeniedPermission();
    const openSettings = jest.spyOn(services.systemSettings, 'open');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('removes the explanation on returning with access granted', async () => {
    const { services } = await renderWithDeniedPermission();
    expect(screen.getByText(/Photo access is off/)).toBeOnTheScreen();

    services.photos.setPermissionGranted(true);
    await setAppState('active');

    expect(screen.queryByText(/Photo access is off/)).toBeNull();
  });
});
