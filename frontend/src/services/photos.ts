import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { convertToJpeg, type JpegPhoto } from './jpegConversion';

export type PickedPhoto = { uri: string; mimeType: string };

/** React Native's FormData reads a file from `uri`; a browser's takes a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type PhotosService = {
  /** Prompts if the user has not decided yet, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to an empty array on cancel. `selectionLimit` must be at least 1: 0 means unlimited. */
  pickPhotos: (selectionLimit: number) => Promise<PickedPhoto[]>;
  /** Resolves to an upright JPEG within the MMS limits, and rejects if `photo` cannot be decoded. */
  convertToJpeg: (photo: PickedPhoto) => Promise<JpegPhoto>;
  createUploadPart: (photo: JpegPhoto) => Promise<UploadPart>;
};

/** `asset.mimeType` is optional, and the extension of the picker's copy then names the format. */
function getMimeType(asset: ImagePickerAsset): string {
  const extension = asset.uri.slice(asset.uri.lastIndexOf('.') + 1);
  return (asset.mimeType ?? `image/${extension}`).toLowerCase();
}

export const devicePhotos: PhotosService = {
  async requestPermission(): Promise<boolean> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    return granted;
  },

  async pickPhotos(selectionLimit: number): Promise<PickedPhoto[]> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      // These two make the picker copy the original file, so that it is compressed only once.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => ({ uri: asset.uri, mimeType: getMimeType(asset) }));
  },

  convertToJpeg,

  async createUploadPart(photo: JpegPhoto): Promise<UploadPart> {
    return { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
