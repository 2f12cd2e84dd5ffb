import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

export const MAX_JPEG_BYTES = 307_200;
const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.7;
const REDUCTION_FACTOR = 0.85;

export type JpegPhoto = { uri: string; width: number; height: number; byteCount: number };

function countDecodedBytes(base64: string): number {
  return Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
}

/** Decodes `source` upright and scales it down, never up, to a longest side of `maxSide` pixels. */
async function renderWithin(source: ImageRef, maxSide: number): Promise<ImageRef> {
  const scale = Math.min(1, maxSide / Math.max(source.width, source.height));
  const context = ImageManipulator.manipulate(source).resize({
    width: Math.max(1, Math.round(source.width * scale)),
    height: Math.max(1, Math.round(source.height * scale)),
  });
  return context.renderAsync().finally(() => context.release());
}

/** The manipulator applies the EXIF orientation while decoding and keeps no other metadata. */
async function decodeImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  return context.renderAsync().finally(() => context.release());
}

async function encodeJpeg(image: ImageRef, maxSide: number): Promise<JpegPhoto> {
  const resized = await renderWithin(image, maxSide);
  const { uri, width, height, base64 } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => resized.release());
  const byteCount = countDecodedBytes(base64 ?? '');
  if (byteCount <= MAX_JPEG_BYTES) return { uri, width, height, byteCount };
  return encodeJpeg(image, Math.floor(Math.max(width, height) * REDUCTION_FACTOR));
}

export async function convertToJpeg(photo: { uri: string; mimeType: string }): Promise<JpegPhoto> {
  const image = await decodeImage(photo.uri);
  return encodeJpeg(image, MAX_SIDE_PIXELS).finally(() => image.release());
}
