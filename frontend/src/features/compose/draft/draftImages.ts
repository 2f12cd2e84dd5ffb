import { randomUUID } from 'expo-crypto';

import { uploadMedia } from '../../../api/generated/sdk.gen';
import type { JpegPhoto } from '../../../services/jpegConversion';
import type { PhotosService, PickedPhoto } from '../../../services/photos';
import type { MessageImageSource } from '../MessageImage';
import { useDraftStore, type DraftImage } from './draftStore';

function updateImage(imageId: string, changes: Partial<DraftImage>): void {
  useDraftStore.setState(({ images }) => ({
    images: images.map((image) => (image.id === imageId ? { ...image, ...changes } : image)),
  }));
}

export function removeImage(imageId: string): void {
  useDraftStore.setState(({ images }) => ({ images: images.filter((image) => image.id !== imageId) }));
}

export function createUploadedImage(key: string): DraftImage {
  return { id: randomUUID(), status: 'uploaded', photo: null, key, uploadProgress: 1 };
}

function createConvertingImage(id: string): DraftImage {
  return { id, status: 'converting', photo: null, key: null, uploadProgress: 0 };
}

/** Returns null while `image` is being converted. */
export function getImageSource({ photo, key }: DraftImage): MessageImageSource | null {
  if (photo) return { uri: photo.uri };
  return key ? { key } : null;
}

/** Never rejects: a failure sets the image's status to `failed` and keeps its photo for a retry. */
async function uploadImage(photos: PhotosService, imageId: string, photo: JpegPhoto): Promise<void> {
  updateImage(imageId, { status: 'uploading', photo, key: null, uploadProgress: 0 });
  try {
    // The generated types and serializer know only Blob parts, and JSON-encode a `{ uri }` part.
    const file = (await photos.createUploadPart(photo)) as Blob;
    const formData = new FormData();
    formData.append('file', file);
    const { data } = await uploadMedia({
      body: { file },
      bodySerializer: () => formData,
      onUploadProgress: ({ progress = 0 }) => updateImage(imageId, { uploadProgress: progress }),
    });
    updateImage(imageId, { status: 'uploaded', key: data.key });
  } catch {
    updateImage(imageId, { status: 'failed' });
  }
}

/** Uploads `images` again. One without a local photo cannot be uploaded and is removed. */
export function reuploadImages(photos: PhotosService, images: readonly DraftImage[]): void {
  for (const { id, photo } of images) {
    if (photo) void uploadImage(photos, id, photo);
    else removeImage(id);
  }
}

export function retryFailedUploads(photos: PhotosService): void {
  const failedImages = useDraftStore.getState().images.filter((image) => image.status === 'failed');
  reuploadImages(photos, failedImages);
}

/** Adds `pickedPhotos` to the draft, converts them and starts their uploads. */
export async function attachPhotos(
  photos: PhotosService,
  pickedPhotos: readonly PickedPhoto[],
): Promise<{ unreadableCount: number }> {
  const additions = pickedPhotos.map((pickedPhoto) => ({ pickedPhoto, imageId: randomUUID() }));
  const newImages = additions.map(({ imageId }) => createConvertingImage(imageId));
  useDraftStore.setState(({ images }) => ({ images: [...images, ...newImages] }));

  let unreadableCount = 0;
  // Sequential, because one decoded 12-megapixel photo takes 48 MB.
  for (const { pickedPhoto, imageId } of additions) {
    try {
      const photo = await photos.convertToJpeg(pickedPhoto);
      const isStillAttached = useDraftStore.getState().images.some((image) => image.id === imageId);
      if (isStillAttached) void uploadImage(photos, imageId, photo);
    } catch {
      removeImage(imageId);
      unreadableCount += 1;
    }
  }
  return { unreadableCount };
}
