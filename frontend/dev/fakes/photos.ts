import { convertToJpeg, type JpegPhoto } from '../../src/services/jpegConversion';
import { devicePhotos, type PhotosService, type PickedPhoto } from '../../src/services/photos';

export type FakePhotos = PhotosService & {
  setPermissionGranted: (isGranted: boolean) => void;
  /** Sets the result of the next `pickPhotos` call, which otherwise opens the browser's file dialog. */
  setNextSelection: (photos: PickedPhoto[]) => void;
  getPermissionRequestCount: () => number;
};

async function readObjectUrl(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Stands in for the photo library and its permission. The conversion is the production one. */
export function createFakePhotos(): FakePhotos {
  let isPermissionGranted = true;
  let permissionRequestCount = 0;
  let nextSelection: PickedPhoto[] | null = null;

  return {
    hasPermission: async () => isPermissionGranted,
    async requestPermission(): Promise<boolean> {
      permissionRequestCount += 1;
      return isPermissionGranted;
    },
    async pickPhotos(selectionLimit: number): Promise<PickedPhoto[]> {
      const selection = nextSelection;
      nextSelection = null;
      return selection ?? devicePhotos.pickPhotos(selectionLimit);
    },
    convertToJpeg: (photo) => convertToJpeg(photo, readObjectUrl),
    async createUploadPart(photo: JpegPhoto): Promise<Blob> {
      const response = await fetch(photo.uri);
      return response.blob();
    },
    // A browser holds these images as in-memory blobs only.
    clearCache: async () => undefined,
    setPermissionGranted(isGranted: boolean): void {
      isPermissionGranted = isGranted;
    },
    setNextSelection(photos: PickedPhoto[]): void {
      nextSelection = photos;
    },
    getPermissionRequestCount: () => permissionRequestCount,
  };
}
