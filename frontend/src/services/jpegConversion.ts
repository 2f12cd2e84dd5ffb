import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

import { isOpaquePng } from './pngHeader';
import { compositeOverWhite } from './transparency';

const MAX_JPEG_BYTES = 307_200;
const MAX_SIDE_PIXELS = 1280;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.7 };
const REDUCTION_FACTOR = 0.85;

export type JpegPhoto = { uri: string; width: number; height: number; byteCount: number };

function countDecodedBytes(base64: string): number {
  return Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
}

/** The manipulator applies the EXIF orientation while decoding, and keeps no other metadata. */
async function runWithDecodedImage<Result>(
  uri: string,
  action: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  return action(image).finally(() => image.release());
}

/** Saves `image` scaled down, never up, to a longest side of `maxSide` pixels. */
async function saveScaled(
  image: ImageRef,
  maxSide: number,
  options: SaveOptions,
): Promise<Required<ImageResult>> {
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const context = ImageManipulator.manipulate(image).resize({
    width: Math.max(1, Math.round(image.width * scale)),
    height: Math.max(1, Math.round(image.height * scale)),
  });
  const scaledImage = await context.renderAsync().finally(() => context.release());
  const result = await scaledImage
    .saveAsync({ ...options, base64: true })
    .finally(() => scaledImage.release());
  return result as Required<ImageResult>;
}

async function saveJpegWithinLimits(image: ImageRef, maxSide = MAX_SIDE_PIXELS): Promise<JpegPhoto> {
  const { uri, width, height, base64 } = await saveScaled(image, maxSide, JPEG_OPTIONS);
  const byteCount = countDecodedBytes(base64);
  if (byteCount <= MAX_JPEG_BYTES) return { uri, width, height, byteCount };
  return saveJpegWithinLimits(image, Math.floor(Math.max(width, height) * REDUCTION_FACTOR));
}

/** Android's JPEG encoder writes transparent pixels as black, and the manipulator has no native background fill. */
async function removeTransparency(pngUri: string): Promise<string> {
  const scaledPng = await runWithDecodedImage(pngUri, (image) =>
    saveScaled(image, MAX_SIDE_PIXELS, { format: SaveFormat.PNG }),
  );
  return compositeOverWhite(scaledPng.base64) ?? scaledPng.uri;
}

export async function convertToJpeg(
  { uri, mimeType }: { uri: string; mimeType: string },
  readFile: (uri: string) => Promise<Uint8Array>,
): Promise<JpegPhoto> {
  // `removeTransparency` decodes every pixel on the JavaScript thread, so an opaque PNG skips it.
  const mayBeTransparent = mimeType === 'image/png' && !isOpaquePng(await readFile(uri));
  return runWithDecodedImage(mayBeTransparent ? await removeTransparency(uri) : uri, saveJpegWithinLimits);
}
