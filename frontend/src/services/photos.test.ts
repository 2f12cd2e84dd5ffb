import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotos } from './photos';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const picker = jest.mocked(ImagePicker);

function buildPermission(granted: boolean) {
  const status = granted ? ImagePicker.PermissionStatus.GRANTED : ImagePicker.PermissionStatus.DENIED;
  return { granted, status, canAskAgain: granted, expires: 'never' as const };
}

beforeEach(() => jest.clearAllMocks());

it.each([true, false])('resolves requestPermission to granted=%s', async (granted) => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(buildPermission(granted));

  expect(await devicePhotos.requestPermission()).toBe(granted);
});

it('reads the permission without prompting', async () => {
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(buildPermission(true));

  expect(await devicePhotos.hasPermission()).toBe(true);
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('asks the picker for original images, up to selectionLimit', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await devicePhotos.pickPhotos(2);

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 2,
      quality: 1,
    }),
  );
});

it('returns no photos when the picker is cancelled', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotos.pickPhotos(3)).toEqual([]);
});

it.each([
  { uri: 'file:///cache/a.jpeg', mimeType: 'image/heic', expected: 'image/heic' },
  { uri: 'file:///cache/a.HEIC', mimeType: undefined, expected: 'image/heic' },
  { uri: 'file:///cache/a.gif', mimeType: undefined, expected: 'image/gif' },
])('reports $expected for uri=$uri and mimeType=$mimeType', async ({ uri, mimeType, expected }) => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, mimeType, width: 1, height: 1 }],
  });

  expect(await devicePhotos.pickPhotos(3)).toEqual([{ uri, mimeType: expected }]);
});

it('deletes picked and converted files when clearing the cache', async () => {
  const files = ['ImagePicker', 'ImageManipulator'].map((name) => {
    const directory = new Directory(Paths.cache, name);
    directory.create({ intermediates: true });
    const file = new File(directory, 'photo.jpg');
    file.create();
    return file;
  });

  await devicePhotos.clearCache();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

it('drops downloaded images when clearing the cache', async () => {
  await devicePhotos.clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

it('describes an upload as the file part that React Native reads from disk', async () => {
  const part = await devicePhotos.createUploadPart({
    uri: 'file:///cache/a.jpg',
    width: 1,
    height: 1,
    byteCount: 1,
  });

  expect(part).toEqual({ uri: 'file:///cache/a.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});
