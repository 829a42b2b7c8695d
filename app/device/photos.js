import { Camera, CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

// The server keeps no more than this, so a larger upload would only spend the user's data.
const MAX_EDGE = 1600;
const JPEG_QUALITY = 0.85;
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Android's system photo picker needs no permission. */
function hasPermissionPrompt(source) {
  return source === 'camera' || Platform.OS === 'ios';
}

const PERMISSIONS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  gallery: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
};

/** `source` is "camera" or "gallery". */
export const photos = {
  /** Calls `onCameraReady`; its ref then has `takePictureAsync()`, which resolves to `{ uri }`. */
  CameraView,

  async isAccessDenied(source) {
    return hasPermissionPrompt(source) && (await PERMISSIONS[source].get()).status === 'denied';
  },

  async requestAccess(source) {
    return !hasPermissionPrompt(source) || (await PERMISSIONS[source].request()).granted;
  },

  openSettings: () => Linking.openSettings(),

  /** Resolves to the chosen images' URIs, or to none when the picker is cancelled. */
  async pickImages(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },

  /** Resolves to a FormData part holding the image as a reduced JPEG, which also converts HEIC. */
  async prepareUpload(uri) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longestSide = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longestSide]: Math.min(original[longestSide], MAX_EDGE) });
    const reduced = await context.renderAsync();
    const file = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds about 50 MB that the garbage collector cannot see.
    [original, reduced, context].forEach((nativeObject) => nativeObject.release());
    return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },

  async erasePrivateData() {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
