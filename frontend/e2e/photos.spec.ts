import type { APIRequestContext, Page } from '@playwright/test';

import { createAcademy, listReceivedTexts, ONE_STUDENT, signInToApi } from './support/academy';
import { pressButton } from './support/buttons';
import { openReview, writeToClass } from './support/compose';
import { API_URL } from './support/environment';
import { expect, openTab, signIn, test } from './support/fixtures';
import { addPortraitOrientation, drawImage, type ImageFile, inspectImage } from './support/images';

const MAX_JPEG_BYTES = 307_200;
const JPEG_SIGNATURE = 'ffd8ff';
const CONVERSION_TIMEOUT_MS = 60_000;
const CAMERA_SIZE = { width: 4032, height: 3024 };

/** Attaches `files` to a draft, and returns the images as the server has stored them. */
async function attachFiles(page: Page, request: APIRequestContext, files: ImageFile[]) {
  const academy = await createAcademy(request, ONE_STUDENT);
  await signIn(page, academy);
  await writeToClass(page, 'Math A', 'The timetable is attached.');

  const keys: string[] = [];
  page.on('response', async (response) => {
    if (response.url() === `${API_URL}/media`) keys.push((await response.json()).key);
  });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach image');
  await (await fileChooser).setFiles(files);
  await expect.poll(() => keys, { timeout: CONVERSION_TIMEOUT_MS }).toHaveLength(files.length);

  const headers = await signInToApi(request, academy);
  const downloadImage = async (key: string) =>
    (await request.get(`${API_URL}/media/${key}`, { headers, failOnStatusCode: true })).body();
  return { academy, images: await Promise.all(keys.map(downloadImage)) };
}

// Chromium cannot decode HEIC, so these files have the HEIC name and MIME type and PNG content. The test
// shows that the type is accepted, converted, compressed and limited to three. Decoding needs a phone.
test('acceptance check 8: three photos typed as HEIC become JPEG thumbnails of at most 300 KB, and a fourth is refused', async ({
  page,
  request,
}) => {
  const { buffer } = await drawImage(page, { width: 1600, height: 1200, format: 'png', content: 'noise' });
  const files = [1, 2, 3].map((number) => ({ name: `IMG_${number}.heic`, mimeType: 'image/heic', buffer }));

  const { images } = await attachFiles(page, request, files);
  await pressButton(page, 'Attach image');

  await expect(page.getByText('You can attach up to 3 photos.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(3);
  for (const image of images) {
    expect(image.toString('hex', 0, 3)).toBe(JPEG_SIGNATURE);
    expect(image.length).toBeLessThanOrEqual(MAX_JPEG_BYTES);
  }
});

test('acceptance check 9: without MMS the attach button is disabled with a hint', async ({
  page,
  request,
}) => {
  await signIn(page, await createAcademy(request, { mmsEnabled: false }));

  await openTab(page, 'Compose');

  await expect(page.getByRole('button', { name: 'Attach image' })).toBeDisabled();
  await expect(page.getByText('Photos need an MMS subscription.')).toBeVisible();
});

test('a noisy 4032×3024 photo is reduced below 1280 px to fit in 300 KB', async ({ page, request }) => {
  const file = await drawImage(page, { ...CAMERA_SIZE, format: 'jpeg', content: 'noise' });

  const [image] = (await attachFiles(page, request, [file])).images;

  const { width, height } = await inspectImage(page, image!);
  expect(image!.length).toBeLessThanOrEqual(MAX_JPEG_BYTES);
  expect(width).toBeLessThan(1280);
  expect(width / height).toBeCloseTo(4 / 3);
});

test('a portrait photo stays upright', async ({ page, request }) => {
  const landscape = await drawImage(page, { ...CAMERA_SIZE, format: 'jpeg', content: 'redLeftHalf' });

  const [image] = (await attachFiles(page, request, [addPortraitOrientation(landscape)])).images;

  expect(await inspectImage(page, image!)).toEqual({
    width: 960,
    height: 1280,
    topRight: 'red',
    bottomLeft: 'black',
  });
});

test('a small transparent PNG gets a white background and keeps its size', async ({ page, request }) => {
  const file = await drawImage(page, { width: 301, height: 200, format: 'png', content: 'redLeftHalf' });

  const [image] = (await attachFiles(page, request, [file])).images;

  expect(await inspectImage(page, image!)).toEqual({
    width: 301,
    height: 200,
    topRight: 'white',
    bottomLeft: 'red',
  });
});

test('an MMS reaches the gateway with its title and photo', async ({ page, request }) => {
  const file = await drawImage(page, { width: 400, height: 300, format: 'jpeg', content: 'noise' });
  const { academy } = await attachFiles(page, request, [file]);
  await page.getByLabel('Title').fill('1월 시험');

  await (await openReview(page)).click();

  await expect
    .poll(() => listReceivedTexts(request, academy))
    .toMatchObject([{ title: '1월 시험', imageCount: 1 }]);
});
