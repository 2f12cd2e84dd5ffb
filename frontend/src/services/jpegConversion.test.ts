import { ImageManipulator } from 'expo-image-manipulator';

import { buildPng } from '../../dev/testing/png';
import { convertToJpeg } from './jpegConversion';
import { compositeOverWhite } from './transparency';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('./transparency', () => ({ compositeOverWhite: jest.fn(() => null) }));

type Size = { width: number; height: number };

const PHOTO = { uri: 'file:///cache/photo.heic', mimeType: 'image/heic' };

/** Replaces the native module with one whose JPEG size is proportional to the pixel count. */
function stubManipulator(sourceSize: Size, bytesPerPixel = 0.1) {
  const unreleasedObjects = new Set<object>();
  const savedOptions: object[] = [];

  function track<Value extends object>(value: Value) {
    unreleasedObjects.add(value);
    return Object.assign(value, { release: () => unreleasedObjects.delete(value) });
  }

  function createImage({ width, height }: Size) {
    async function saveAsync(options: object) {
      savedOptions.push(options);
      const base64 = btoa('x'.repeat(Math.round(width * height * bytesPerPixel)));
      return { uri: 'file:///cache/converted.jpg', width, height, base64 };
    }
    return track({ width, height, saveAsync });
  }

  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() => {
    let size = sourceSize;
    const context: object = track({
      resize(newSize: Size) {
        size = newSize;
        return context;
      },
      renderAsync: async () => createImage(size),
    });
    return context;
  });
  return { unreleasedObjects, savedOptions };
}

it.each([
  { source: { width: 4032, height: 3024 }, expected: { width: 1280, height: 960 } },
  { source: { width: 3024, height: 4032 }, expected: { width: 960, height: 1280 } },
  { source: { width: 640, height: 480 }, expected: { width: 640, height: 480 } },
  { source: { width: 9000, height: 2 }, expected: { width: 1280, height: 1 } },
])('converts $source to $expected', async ({ source, expected }) => {
  stubManipulator(source);

  expect(await convertToJpeg(PHOTO, jest.fn())).toMatchObject(expected);
});

it('saves a JPEG at quality 0.7', async () => {
  const { savedOptions } = stubManipulator({ width: 4032, height: 3024 });

  await convertToJpeg(PHOTO, jest.fn());

  expect(savedOptions).toEqual([expect.objectContaining({ format: 'jpeg', compress: 0.7 })]);
});

it('keeps an image of exactly 307,200 bytes', async () => {
  stubManipulator({ width: 1280, height: 960 }, 0.25);

  expect(await convertToJpeg(PHOTO, jest.fn())).toMatchObject({ width: 1280, byteCount: 307_200 });
});

it('reduces an image further until it fits in 307,200 bytes', async () => {
  stubManipulator({ width: 4032, height: 3024 }, 0.7);

  const photo = await convertToJpeg(PHOTO, jest.fn());

  expect(photo.byteCount).toBeLessThanOrEqual(307_200);
});

it('releases every native image and context', async () => {
  const { unreleasedObjects } = stubManipulator({ width: 4032, height: 3024 }, 0.7);

  await convertToJpeg(PHOTO, jest.fn());

  expect(unreleasedObjects.size).toBe(0);
});

it.each([
  { name: 'RGB', colorType: 2, expectedCount: 0 },
  { name: 'RGBA', colorType: 6, expectedCount: 1 },
])('decodes an $name PNG in JavaScript $expectedCount times', async ({ colorType, expectedCount }) => {
  stubManipulator({ width: 640, height: 480 });
  jest.mocked(compositeOverWhite).mockClear();

  await convertToJpeg({ uri: 'file:///cache/photo.png', mimeType: 'image/png' }, async () =>
    buildPng(colorType),
  );

  expect(compositeOverWhite).toHaveBeenCalledTimes(expectedCount);
});
