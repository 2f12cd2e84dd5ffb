import { screen } from '@testing-library/react-native';

import type { Addressee, BatchPreviewResponse, BatchResponse } from '../../src/api/generated/types.gen';
import { type Draft, useDraftStore } from '../../src/features/compose/draft/draftStore';
import { useRecipientStore } from '../../src/features/recipients/draft/recipientStore';
import type { PickedPhoto } from '../../src/services/photos';
import { buildAddressee, buildBatch, buildBatchPreview } from './builders';
import { createFakeApi } from './fakeApi';
import { advanceTime, createTestServices, type RenderOptions } from './render';
import { renderApp } from './renderApp';

type ComposeOptions = RenderOptions & { draft?: Partial<Draft>; recipients?: Addressee[] };

export function buildPickedPhotos(count: number, mimeType = 'image/heic'): PickedPhoto[] {
  return Array.from({ length: count }, (_, index) => ({ uri: `file:///library/${index}`, mimeType }));
}

/** Opens the Compose tab with a prepared draft. Jest has no image codec, so conversion is stubbed. */
export async function renderCompose({
  draft = {},
  recipients = [buildAddressee()],
  ...options
}: ComposeOptions = {}) {
  const { api = createFakeApi(), services = createTestServices() } = options;
  let uploadCount = 0;
  api.byDefault('POST /media').reply(() => ({ key: `img_${(uploadCount += 1)}` }));
  services.photos.convertToJpeg = async ({ uri }) => ({
    uri: `${uri}.jpg`,
    width: 1280,
    height: 960,
    byteCount: 1000,
  });
  services.photos.createUploadPart = async () => new Blob(['jpeg'], { type: 'image/jpeg' });
  useDraftStore.setState(draft);
  useRecipientStore.getState().replaceRecipients(recipients);

  const rendered = await renderApp({ ...options, api, services, route: { name: 'Compose' } });

  /** Presses a button, then lets requests and sheet animations finish. */
  async function pressButton(name: string | RegExp) {
    // "Schedule" also names a tab, which comes later in the tree.
    const [button] = await screen.findAllByRole('button', { name });
    await rendered.user.press(button!);
    await advanceTime(1000);
  }

  async function attachPhotos(photos: PickedPhoto[]) {
    services.photos.setNextSelection(photos);
    await pressButton('Attach image');
  }

  return { ...rendered, pressButton, attachPhotos };
}

export function getBodyInput() {
  return screen.getByLabelText('Message');
}

type ReviewOptions = ComposeOptions & {
  preview?: Partial<BatchPreviewResponse>;
  batch?: Partial<BatchResponse>;
};

/** Presses "Send now" on a prepared draft. By default the server accepts it and creates `batch`. */
export async function renderReview({ preview, ...options }: ReviewOptions = {}) {
  const {
    api = createFakeApi(),
    draft = { body: 'Hello [Student] parent' },
    recipients = [buildAddressee()],
  } = options;
  const batch = buildBatch(options.batch);
  api
    .byDefault('POST /batches/preview')
    .reply(({ body: request }) => buildBatchPreview({ body: request.body, recipients, ...preview }));
  api.byDefault('POST /batches').reply(batch);
  api.byDefault('GET /batches/{batchId}').reply(batch);

  const rendered = await renderCompose({ ...options, api, draft, recipients });
  await rendered.pressButton('Send now');
  return { ...rendered, batch };
}
