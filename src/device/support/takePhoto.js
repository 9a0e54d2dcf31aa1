import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import Cropper from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { deviceError, failingAs, ignoreFailure } from './deviceError.js';
import { pathToUri, removeIfPresent, uriToPath } from './localFiles.js';
import { PHOTO_EDGE, PHOTO_QUALITY, centredSquare } from './photoFormat.js';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Room to crop, without holding a 50-megapixel picture in memory.
  maxWidth: PHOTO_EDGE * 3,
  maxHeight: PHOTO_EDGE * 3,
  assetRepresentationMode: 'compatible',
};
const ANDROID_10 = 29;
const IOS_DISMISSAL_MS = 500;

// Up to Android 10 the cropper insists on the storage permission, which the app does without.
const hasCropper = () =>
  Platform.OS !== 'android' || Platform.Version > ANDROID_10;

const removeUri = uri => removeIfPresent(uriToPath(uri)).catch(ignoreFailure);

async function pickOriginal(source) {
  const isCamera = source === 'camera';
  // The picker does not ask: it fails on Android and shows black on iOS.
  if (isCamera && !(await VisionCamera.requestCameraPermission())) {
    throw deviceError('cameraDenied');
  }
  const launch = isCamera ? launchCamera : launchImageLibrary;
  const { didCancel, errorCode, errorMessage, assets } =
    await launch(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (errorCode === 'camera_unavailable') {
    throw deviceError('cameraUnavailable');
  }
  if (errorCode === 'permission') {
    throw deviceError(isCamera ? 'cameraDenied' : 'galleryDenied');
  }
  if (!assets?.[0]?.uri) {
    throw deviceError('photoNotRead', errorMessage);
  }
  if (Platform.OS === 'ios' && !isCamera) {
    // The gallery answers while it is still closing, when the cropper could fail to appear.
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
  }
  return assets[0].uri;
}

async function cropByHand(uri, { cropTitle, chooseText, cancelText }) {
  try {
    const { path } = await Cropper.openCropper({
      path: uri,
      mediaType: 'photo',
      width: PHOTO_EDGE,
      height: PHOTO_EDGE,
      cropperToolbarTitle: cropTitle,
      cropperChooseText: chooseText,
      cropperCancelText: cancelText,
    });
    // A URI on Android, a plain path on iOS.
    return pathToUri(uriToPath(path));
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}

/** Encodes the pixels afresh, which turns them upright and leaves all EXIF data behind. */
async function saveSquareJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const { left, top, side, edge } = centredSquare(upright);
    const square = await context
      .crop({ originX: left, originY: top, width: side, height: side })
      .resize({ width: edge, height: edge })
      .renderAsync();
    held.push(square);
    const saved = await square.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_QUALITY,
    });
    return { uri: saved.uri };
  } finally {
    held.forEach(nativeObject => nativeObject.release());
  }
}

async function cropAndSave(uri, texts) {
  const cropped = await cropByHand(uri, texts);
  if (!cropped) {
    return null;
  }
  try {
    return await saveSquareJpeg(cropped);
  } finally {
    await removeUri(cropped);
    // Android's cropper also keeps a full-size copy in a folder of its own.
    await Cropper.clean().catch(ignoreFailure);
  }
}

/** Resolves to a draft in the cache folder, or null if the user backs out. */
export async function pickPhoto(source, texts) {
  const original = await pickOriginal(source);
  if (!original) {
    return null;
  }
  try {
    return await failingAs('photoNotRead', () =>
      hasCropper() ? cropAndSave(original, texts) : saveSquareJpeg(original),
    );
  } finally {
    await removeUri(original);
  }
}

export const discardPhoto = draft => removeUri(draft.uri);
