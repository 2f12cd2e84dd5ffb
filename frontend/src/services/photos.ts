import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { convertToJpeg, type JpegPhoto } from './jpegConversion';

export type PickedPhoto = { uri: string; mimeType: string };

/** React Native's FormData reads a file from `uri`; a browser's takes a Blob. */
type UploadPart = Blob | { uri: string; name: string; type: string };

export type PhotosService = {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Prompts if the user has not decided yet, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Resolves to an empty array on cancel. `selectionLimit` must be at least 1: 0 means unlimited. */
  pickPhotos: (selectionLimit: number) => Promise<PickedPhoto[]>;
  /** Resolves to an upright JPEG within the MMS limits, and rejects if `photo` cannot be decoded. */
  convertToJpeg: (photo: PickedPhoto) => Promise<JpegPhoto>;
  createUploadPart: (photo: JpegPhoto) => Promise<UploadPart>;
  /** Deletes the app's copies of picked, converted and downloaded images. */
  clearCache: () => Promise<void>;
};

/** Where the picker and the manipulator write, inside the cache directory, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** `asset.mimeType` is optional, and the extension of the picker's copy then names the format. */
function getMimeType(asset: ImagePickerAsset): string {
  const extension = asset.uri.slice(asset.uri.lastIndexOf('.') + 1);
  return (asset.mimeType ?? `image/${extension}`).toLowerCase();
}

export const devicePhotos: PhotosService = {
  async hasPermission(): Promise<boolean> {
    const { granted } = await getMediaLibraryPermissionsAsync();
    return granted;
  },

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

  convertToJpeg: (photo) => convertToJpeg(photo, (uri) => new File(uri).bytes()),

  async createUploadPart(photo: JpegPhoto): Promise<UploadPart> {
    return { uri: photo.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },

  async clearCache(): Promise<void> {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
