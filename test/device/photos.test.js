import { Camera } from 'expo-camera';
import { Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { photos } from '../../app/device/photos';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'cache' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function mockImage(size) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///reduced.jpg' }));
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('a HEIC photo is uploaded as a JPEG part', async () => {
  const { image } = mockImage({ width: 4032, height: 3024 });

  const part = await photos.prepareUpload('file:///IMG_1.HEIC');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(part).toEqual({ uri: 'file:///reduced.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 1600 }],
  [{ width: 3024, height: 4032 }, { height: 1600 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])('an image of %j is resized to %j', async (size, expectedSize) => {
  const { context } = mockImage(size);

  await photos.prepareUpload('file:///photo.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('the picker is limited to the free slots', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  expect(await photos.pickImages(3)).toEqual(['file:///a.jpg']);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 3 }),
  );
});

test('a cancelled picker gives no image', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickImages(10)).toEqual([]);
});

test.each([
  ['undetermined', false],
  ['granted', false],
  ['denied', true],
])('camera permission %s is reported as denied: %s', async (status, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status });

  expect(await photos.isAccessDenied('camera')).toBe(expected);
});

test('only iOS needs a permission for the gallery', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photos.requestAccess('gallery')).toBe({ ios: false, android: true }[Platform.OS]);
});

test('erasing private data deletes the cached photos that exist', async () => {
  const deletedNames = [];
  Directory.mockImplementation((_, name) => ({
    exists: name !== 'Camera',
    delete: () => deletedNames.push(name),
  }));

  await photos.erasePrivateData();

  expect(deletedNames).toEqual(['ImagePicker', 'ImageManipulator']);
});
